import analytics from "./analytics.json";
import backup from "./backup.json";
import common from "./common.json";
import csvExport from "./csvExport.json";
import csvImport from "./csvImport.json";
import documents from "./documents.json";
import expenses from "./expenses.json";
import fuel from "./fuel.json";
import garage from "./garage.json";
import guidance from "./guidance.json";
import intercom from "./intercom.json";
import map from "./map.json";
import mileage from "./mileage.json";
import odometer from "./odometer.json";
import periods from "./periods.json";
import photos from "./photos.json";
import receipts from "./receipts.json";
import reminders from "./reminders.json";
import reports from "./reports.json";
import service from "./service.json";
import settings from "./settings.json";
import stations from "./stations.json";
import trips from "./trips.json";
import units from "./units.json";
import vehicles from "./vehicles.json";
import weather from "./weather.json";

export const en = {
  analytics,
  backup,
  common,
  csvExport,
  csvImport,
  documents,
  expenses,
  fuel,
  garage,
  guidance,
  intercom,
  map,
  mileage,
  odometer,
  periods,
  photos,
  reminders,
  reports,
  receipts,
  service,
  settings,
  stations,
  trips,
  units,
  vehicles,
  weather,
};

import analytics from "./analytics.json";
import backup from "./backup.json";
import common from "./common.json";
import documents from "./documents.json";
import expenses from "./expenses.json";
import fuel from "./fuel.json";
import garage from "./garage.json";
import intercom from "./intercom.json";
import odometer from "./odometer.json";
import periods from "./periods.json";
import photos from "./photos.json";
import receipts from "./receipts.json";
import reminders from "./reminders.json";
import reports from "./reports.json";
import service from "./service.json";
import settings from "./settings.json";
import units from "./units.json";
import vehicles from "./vehicles.json";

export const en = {
  analytics,
  backup,
  common,
  documents,
  expenses,
  fuel,
  garage,
  intercom,
  odometer,
  periods,
  photos,
  reminders,
  reports,
  receipts,
  service,
  settings,
  units,
  vehicles,
};

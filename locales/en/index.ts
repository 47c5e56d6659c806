import common from "./common.json";
import fuel from "./fuel.json";
import garage from "./garage.json";
import odometer from "./odometer.json";
import photos from "./photos.json";
import service from "./service.json";
import settings from "./settings.json";
import units from "./units.json";
import vehicles from "./vehicles.json";

export const en = {
  common,
  fuel,
  garage,
  odometer,
  photos,
  service,
  settings,
  units,
  vehicles,
};

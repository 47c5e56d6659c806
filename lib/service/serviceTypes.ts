import { type FuelSystem, listTanks } from "@/lib/fuel/fuelTypes";
import { normalizeText } from "@/lib/text/search";
import { isTwoWheeler, type VehicleType } from "@/lib/vehicles/vehicleTypes";
import type { Translate } from "@/locales";

export const BUILT_IN_SERVICE_TYPES = [
  "oilChange",
  "tireRotation",
  "brakeCheck",
  "batteryInspection",
  "chain",
  "generalService",
  "oilFilter",
  "airFilter",
  "cabinFilter",
  "fuelFilter",
  "tires",
  "wheelAlignment",
  "brakeFluid",
  "coolant",
  "sparkPlugs",
  "transmission",
  "belt",
  "wipers",
  "inspection",
  "repair",
] as const;

export type BuiltInServiceType = (typeof BUILT_IN_SERVICE_TYPES)[number];

/** A built-in type's key, or the name that the user gave a custom type. */
export type ServiceType = string;

export type ServicedVehicle = FuelSystem & { type: VehicleType };

export function isBuiltInServiceType(type: ServiceType): type is BuiltInServiceType {
  return BUILT_IN_SERVICE_TYPES.some((builtInType) => builtInType === type);
}

export function getServiceTypeLabel(type: ServiceType, translate: Translate): string {
  return isBuiltInServiceType(type) ? translate(`service.types.${type}`) : type;
}

/** Maps a typed `name` to the built-in or custom type with that label, so both match one reminder. */
export function resolveServiceType(
  name: string,
  customTypes: readonly ServiceType[],
  translate: Translate,
): ServiceType {
  const existingType = [...BUILT_IN_SERVICE_TYPES, ...customTypes].find(
    (type) => normalizeText(getServiceTypeLabel(type, translate)) === normalizeText(name),
  );
  return existingType ?? name.trim();
}

export function appliesToVehicle(type: BuiltInServiceType, vehicle: ServicedVehicle): boolean {
  const tanks = listTanks(vehicle).map(({ tank }) => tank);
  switch (type) {
    case "oilChange":
    case "oilFilter":
    case "airFilter":
    case "fuelFilter":
    case "transmission":
    case "belt":
      return tanks.some((tank) => tank !== "electric");
    case "sparkPlugs":
      return tanks.some((tank) => tank !== "electric" && tank !== "diesel");
    case "chain":
      return vehicle.type === "motorcycle";
    case "tireRotation":
    case "cabinFilter":
    case "wheelAlignment":
    case "wipers":
      return !isTwoWheeler(vehicle.type);
    default:
      return true;
  }
}

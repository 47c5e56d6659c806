import {
  appliesToVehicle,
  type BuiltInServiceType,
  type ServicedVehicle,
  type ServiceType,
} from "@/lib/service/serviceTypes";
import { type DistanceUnit, KM_PER_UNIT } from "@/lib/units/units";
import { isTwoWheeler } from "@/lib/vehicles/vehicleTypes";

import type { ServiceInterval } from "./status";

interface TypicalInterval {
  type: BuiltInServiceType;
  /** A round figure in each unit. */
  distance?: Record<DistanceUnit, number>;
  months?: number;
}

const CAR_INTERVALS: TypicalInterval[] = [
  { type: "oilChange", distance: { km: 10_000, mi: 6000 }, months: 12 },
  { type: "tireRotation", distance: { km: 10_000, mi: 6000 } },
  { type: "brakeCheck", months: 12 },
  { type: "batteryInspection", months: 12 },
];

const TWO_WHEELER_INTERVALS: TypicalInterval[] = [
  { type: "oilChange", distance: { km: 5000, mi: 3000 }, months: 12 },
  { type: "chain", distance: { km: 1000, mi: 600 } },
  { type: "brakeCheck", months: 6 },
  { type: "batteryInspection", months: 12 },
];

export interface SuggestedReminder extends ServiceInterval {
  type: ServiceType;
}

export function listSuggestedReminders(
  vehicle: ServicedVehicle,
  distanceUnit: DistanceUnit,
): SuggestedReminder[] {
  return (isTwoWheeler(vehicle.type) ? TWO_WHEELER_INTERVALS : CAR_INTERVALS)
    .filter(({ type }) => appliesToVehicle(type, vehicle))
    .map(({ type, distance, months }) => ({
      type,
      everyKm: distance ? distance[distanceUnit] * KM_PER_UNIT[distanceUnit] : null,
      everyMonths: months ?? null,
    }));
}

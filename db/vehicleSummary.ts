import { sumRunningCosts } from "@/lib/costs/costs";
import { ALL_TIME } from "@/lib/dates/period";
import { listTanks, type VehicleTank } from "@/lib/fuel/fuelTypes";
import type { Efficiency } from "@/lib/units/efficiency";

import { getCosts } from "./costs";
import type { Database } from "./database";
import { findAverageEfficiency } from "./efficiency";
import { getCurrentOdometerKm, getDistanceKm } from "./odometer";
import type { Vehicle } from "./schema/vehicles";
import { getVehicle } from "./vehicles";

export interface TankSummary extends VehicleTank {
  average: Efficiency | null;
}

/** A vehicle's all-time figures. */
export interface VehicleSummary {
  vehicle: Vehicle;
  odometerKm: number;
  distanceKm: number;
  runningCostMilli: number;
  tanks: TankSummary[];
}

export function getVehicleSummary(database: Database, vehicleId: string): VehicleSummary {
  const vehicle = getVehicle(database, vehicleId);
  const scope = { vehicleId, period: ALL_TIME };
  return {
    vehicle,
    odometerKm: getCurrentOdometerKm(database, vehicleId),
    distanceKm: getDistanceKm(database, scope),
    runningCostMilli: sumRunningCosts(getCosts(database, scope)),
    tanks: listTanks(vehicle).map((tank) => ({
      ...tank,
      average: findAverageEfficiency(database, vehicleId, tank),
    })),
  };
}

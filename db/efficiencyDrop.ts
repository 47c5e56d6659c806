import { and, isNotNull, sql } from "drizzle-orm";

import { listTanks, type Tank } from "@/lib/fuel/fuelTypes";
import type { UnitSettings } from "@/lib/settings/unitSettings";
import { computeImprovement, type Efficiency, getEfficiencyUnit } from "@/lib/units/efficiency";

import type { Database } from "./database";
import { findAverageEfficiency } from "./efficiency";
import { matchChain, NEWEST_FIRST } from "./fuelChain";
import { fuelEntries } from "./schema/fuel";
import { listVehicles } from "./vehicles";

const RECENT_INTERVAL_COUNT = 3;
const MIN_DECLINE = 0.1;

export interface EfficiencyDrop {
  tank: Tank;
  recent: Efficiency;
  average: Efficiency;
  /** How much worse `recent` is, as read in the user's unit. */
  decline: number;
}

/** The tanks whose last three intervals are together over 10% worse than their all-time average. */
export function listEfficiencyDrops(
  database: Database,
  vehicleId: string,
  settings: UnitSettings,
): EfficiencyDrop[] {
  // A tab that regains focus reads once more for a vehicle that was deleted meanwhile.
  const tanks = listVehicles(database, vehicleId).flatMap(listTanks);
  return tanks.flatMap((vehicleTank) => {
    const { tank, amountUnit } = vehicleTank;
    const average = findAverageEfficiency(database, vehicleId, vehicleTank);
    if (!average || average.isEstimate) return [];

    const recentIntervals = database
      .select({ km: fuelEntries.intervalKm, amount: fuelEntries.intervalAmount })
      .from(fuelEntries)
      .where(and(matchChain({ vehicleId, tank }), isNotNull(fuelEntries.intervalKm)))
      .orderBy(...NEWEST_FIRST)
      .limit(RECENT_INTERVAL_COUNT);
    const sums = database.get<{ distanceKm: number; amount: number }>(
      sql`select total(interval_km) as distanceKm, total(interval_amount) as amount from ${recentIntervals}`,
    );
    const decline = -computeImprovement(sums, average, getEfficiencyUnit(amountUnit, settings));
    return decline > MIN_DECLINE ? { tank, recent: { ...average, ...sums }, average, decline } : [];
  });
}

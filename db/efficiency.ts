import { and, count, eq, gte, isNotNull, lt, or, sql } from "drizzle-orm";

import { ALL_TIME, type Period } from "@/lib/dates/period";
import { estimateConsumption } from "@/lib/fuel/estimate";
import type { VehicleTank } from "@/lib/fuel/fuelTypes";
import type { Efficiency } from "@/lib/units/efficiency";

import { cacheQuery, type Database } from "./database";
import { matchScope, selectTotal } from "./filters";
import { type Chain, matchChain, NEWEST_FIRST, OLDEST_FIRST } from "./fuelChain";
import { countRows } from "./rows";
import { fuelEntries } from "./schema/fuel";

function matchTankInPeriod(vehicleId: string, { tank }: VehicleTank, period: Period) {
  return and(matchScope(fuelEntries, { vehicleId, period }), eq(fuelEntries.tank, tank));
}

/** The estimate from the latest entries in `period` that neither close an interval nor follow a missed fill-up. */
export function findEstimatedEfficiency(
  database: Database,
  vehicleId: string,
  vehicleTank: VehicleTank,
  period: Period = ALL_TIME,
): Efficiency | null {
  const { id, date, odometerKm, amount, needsReview, intervalKm, missedPrevious } = fuelEntries;
  const inScope = matchTankInPeriod(vehicleId, vehicleTank, period);
  const boundary = database
    .select({ id, date })
    .from(fuelEntries)
    .where(and(inScope, or(isNotNull(intervalKm), eq(missedPrevious, true))))
    .orderBy(...NEWEST_FIRST)
    .limit(1)
    .get();
  const entries = database
    .select({ id, odometerKm, amount, needsReview })
    .from(fuelEntries)
    .where(and(inScope, boundary && gte(date, boundary.date)))
    .orderBy(...OLDEST_FIRST)
    .all();

  const boundaryIndex = entries.findIndex((entry) => entry.id === boundary?.id);
  const estimate = estimateConsumption(entries.slice(boundaryIndex + 1));
  return estimate && { ...estimate, amountUnit: vehicleTank.amountUnit, isEstimate: true };
}

const getSumsQuery = cacheQuery((database) =>
  database
    .select({
      entryCount: count(),
      distanceKm: selectTotal(fuelEntries.intervalKm),
      amount: selectTotal(fuelEntries.intervalAmount),
    })
    .from(fuelEntries)
    .where(
      and(
        matchChain({ vehicleId: sql.placeholder("vehicleId"), tank: sql.placeholder("tank") }),
        gte(fuelEntries.date, sql.placeholder("start")),
        lt(fuelEntries.date, sql.placeholder("end")),
      ),
    )
    .prepare(),
);

/** Total distance over total amount of the intervals closed in `period`; with none, the estimate. */
export function findAverageEfficiency(
  database: Database,
  vehicleId: string,
  vehicleTank: VehicleTank,
  period: Period = ALL_TIME,
): Efficiency | null {
  const { tank, amountUnit } = vehicleTank;
  const sums = getSumsQuery(database).get({ vehicleId, tank, ...period });
  if (!sums?.entryCount) return null;
  const { distanceKm, amount } = sums;
  return distanceKm > 0
    ? { distanceKm, amount, amountUnit, isEstimate: false }
    : findEstimatedEfficiency(database, vehicleId, vehicleTank, period);
}

/** The median kilometres per stored unit over the closed intervals of `chain`. */
export function findMedianKmPerAmount(database: Database, chain: Chain): number | null {
  const isClosed = and(matchChain(chain), isNotNull(fuelEntries.intervalKm));
  const intervalCount = countRows(database, fuelEntries, isClosed);
  if (!intervalCount) return null;

  const ratio = sql<number>`${fuelEntries.intervalKm} / ${fuelEntries.intervalAmount}`;
  const middleRows = database
    .select({ ratio })
    .from(fuelEntries)
    .where(isClosed)
    .orderBy(ratio)
    .limit(intervalCount % 2 === 0 ? 2 : 1)
    .offset(Math.floor((intervalCount - 1) / 2))
    .all();
  return middleRows.reduce((sum, row) => sum + row.ratio, 0) / middleRows.length;
}

import { and, eq, gt, ne, sql } from "drizzle-orm";

import { addDays, getDatePart, type LocalDate } from "@/lib/dates/localDate";
import type { Tank } from "@/lib/fuel/fuelTypes";
import {
  type OdometerConflict,
  OdometerConflictError,
  type Reading,
  type ReadingSource,
} from "@/lib/odometer/readings";

import { cacheQuery, type Database } from "./database";
import { READING_TABLES } from "./odometer";
import { HAS_USABLE_READING } from "./schema/columns";
import { fuelEntries } from "./schema/fuel";
import { vehicles } from "./schema/vehicles";
import { getVehicle } from "./vehicles";

/** Where a new or edited record lies in a vehicle's history. */
export interface ReadingPosition {
  /** The record being edited, which is not compared with itself. */
  id?: string;
  vehicleId: string;
  date: Reading["date"];
}

export interface ReadingCandidate extends ReadingPosition {
  odometerKm: number;
  /** Set for a fill-up. */
  tank?: Tank;
}

const { placeholder } = sql;

function prepareAdjacentQuery(
  database: Database,
  comparison: "<" | ">",
  direction: "asc" | "desc",
) {
  const lookups = READING_TABLES.map(
    ({ source, table, hasTime }) => sql`select * from (
      select ${source} as source, date, odometer_km from ${table}
      where vehicle_id = ${placeholder("vehicleId")} and id <> ${placeholder("id")} and ${HAS_USABLE_READING}
        and date ${sql.raw(comparison)} ${placeholder(hasTime ? "timeBoundary" : "dayBoundary")}
      order by ${sql.raw(`date ${direction}, odometer_km ${direction}`)} limit 1
    )`,
  );
  return database
    .select({
      source: sql<ReadingSource>`source`,
      date: sql<string>`date`,
      odometerKm: sql<number>`odometer_km`,
    })
    .from(sql`(${sql.join(lookups, sql` union all `)})`)
    .orderBy(sql.raw(`odometer_km ${direction}, date ${direction}`))
    .limit(1)
    .prepare();
}

const getQueries = cacheQuery((database) => ({
  previous: prepareAdjacentQuery(database, "<", "desc"),
  next: prepareAdjacentQuery(database, ">", "asc"),
  duplicate: database
    .select({ date: fuelEntries.date })
    .from(fuelEntries)
    .where(
      and(
        eq(fuelEntries.vehicleId, placeholder("vehicleId")),
        eq(fuelEntries.tank, placeholder("tank")),
        eq(fuelEntries.odometerKm, placeholder("odometerKm")),
        eq(fuelEntries.needsReview, false),
        ne(fuelEntries.id, placeholder("id")),
      ),
    )
    .prepare(),
}));

/**
 * The nearest reading before or after `position`.
 * Two readings of one day are ordered only when both have a time.
 */
export function findAdjacentReading(
  database: Database,
  { id = "", vehicleId, date }: ReadingPosition,
  side: "previous" | "next",
): Reading | null {
  const day = getDatePart(date);
  const dayBoundary = side === "previous" ? day : `${day}T24`;
  const timeBoundary = date === day ? dayBoundary : date;
  return getQueries(database)[side].get({ id, vehicleId, dayBoundary, timeBoundary }) ?? null;
}

/** The last reading up to the end of `date`; with none, the starting odometer. */
export function getOdometerKmOn(database: Database, vehicleId: string, date: LocalDate): number {
  const reading = findAdjacentReading(database, { vehicleId, date: addDays(date, 1) }, "previous");
  return reading?.odometerKm ?? getVehicle(database, vehicleId).startOdometerKm;
}

/** Two charges, or fill-ups of different tanks, may share a reading. */
function findDuplicateFillUp(
  database: Database,
  { id = "", vehicleId, tank, odometerKm }: ReadingCandidate,
): Reading | null {
  if (tank === undefined || tank === "electric") return null;
  const row = getQueries(database).duplicate.get({ id, vehicleId, tank, odometerKm });
  return row ? { source: "fuel", date: row.date, odometerKm } : null;
}

export function findOdometerConflict(
  database: Database,
  candidate: ReadingCandidate,
): OdometerConflict | null {
  const previous = findAdjacentReading(database, candidate, "previous");
  if (previous && candidate.odometerKm < previous.odometerKm) {
    return { kind: "belowPrevious", reading: previous };
  }
  const next = findAdjacentReading(database, candidate, "next");
  if (next && candidate.odometerKm > next.odometerKm) return { kind: "aboveNext", reading: next };

  const duplicate = findDuplicateFillUp(database, candidate);
  return duplicate && { kind: "duplicate", reading: duplicate };
}

/**
 * Call this in the transaction that writes `candidate`. It throws OdometerConflictError when the
 * reading is out of order, and lowers a starting odometer that is above the reading.
 */
export function admitReading(database: Database, candidate: ReadingCandidate): void {
  const conflict = findOdometerConflict(database, candidate);
  if (conflict) throw new OdometerConflictError(conflict);
  database
    .update(vehicles)
    .set({ startOdometerKm: candidate.odometerKm })
    .where(
      and(eq(vehicles.id, candidate.vehicleId), gt(vehicles.startOdometerKm, candidate.odometerKm)),
    )
    .run();
}

import { and, count, desc, eq, gt, isNotNull, max, type SQL, sql } from "drizzle-orm";

import { getMonthPart, type LocalDate } from "@/lib/dates/localDate";
import { ALL_TIME, getMonthSpan } from "@/lib/dates/period";
import { listTanks } from "@/lib/fuel/fuelTypes";
import type { ConsumptionRate } from "@/lib/trips/estimate";
import type { TripPurpose } from "@/lib/trips/trip";

import type { Database } from "./database";
import { findAverageEfficiency } from "./efficiency";
import { matchScope, matchVehicle, type Scope, selectMonth, selectTotal } from "./filters";
import { findLastPaidUnitPrice, findLastUsedVehicleId } from "./fuelSuggestions";
import { selectEdgeReading } from "./odometer";
import { type Page, requireRow } from "./rows";
import { type Trip, trips } from "./schema/trips";
import { vehicles } from "./schema/vehicles";
import { getVehicle } from "./vehicles";

/** How many of the newest trips supply the regular trips and the recent destinations. */
export const RECENT_TRIP_COUNT = 100;
const MAX_REGULAR_TRIP_COUNT = 4;

export const IS_SAVED_TRIP = eq(trips.state, "saved");
const HAS_ACTIVE_VEHICLE = sql`not (select is_archived from ${vehicles} where id = trips.vehicle_id)`;

/** Selects saved trips. A null `purpose` means all purposes. */
export interface TripFilter extends Scope {
  purpose: TripPurpose | null;
}

function matchFilter({ purpose, ...scope }: TripFilter) {
  return and(
    IS_SAVED_TRIP,
    matchScope(trips, scope),
    purpose === null ? undefined : eq(trips.purpose, purpose),
  );
}

export function getTrip(database: Database, id: string): Trip {
  return requireRow(database.select().from(trips).where(eq(trips.id, id)).get(), "trips", id);
}

export function updateTrip(database: Database, id: string, changes: Partial<Trip>): void {
  database.update(trips).set(changes).where(eq(trips.id, id)).run();
}

export function hasSavedTrips(database: Database): boolean {
  return (
    database.select({ id: trips.id }).from(trips).where(IS_SAVED_TRIP).limit(1).get() !== undefined
  );
}

/** Every trip that matches `filter`, oldest first, without tracks. */
export function listTrips(database: Database, filter: TripFilter): Trip[] {
  return database
    .select()
    .from(trips)
    .where(matchFilter(filter))
    .orderBy(trips.date, trips.id)
    .all();
}

export interface TripListItem extends Trip {
  /** The distance of the matching trips in this trip's month, including those on other pages. */
  monthDistanceKm: number;
}

/** One page of the trips that match `filter`, newest first, without tracks. */
export function listTripPage(database: Database, filter: TripFilter, page: Page): TripListItem[] {
  const rows = database
    .select()
    .from(trips)
    .where(matchFilter(filter))
    .orderBy(desc(trips.date), desc(trips.id))
    .limit(page.limit)
    .offset(page.offset)
    .all();
  const newest = rows[0];
  const oldest = rows.at(-1);
  if (!newest || !oldest) return [];

  const months = getMonthSpan(oldest.date, newest.date);
  const period = {
    start: months.start > filter.period.start ? months.start : filter.period.start,
    end: months.end < filter.period.end ? months.end : filter.period.end,
  };
  const month = selectMonth(trips.date);
  const monthTotals = database
    .select({ month, distanceKm: selectTotal(trips.distanceKm) })
    .from(trips)
    .where(matchFilter({ ...filter, period }))
    .groupBy(month)
    .all();
  const distancesByMonth = new Map(monthTotals.map((total) => [total.month, total.distanceKm]));
  return rows.map((trip) => ({
    ...trip,
    monthDistanceKm: distancesByMonth.get(getMonthPart(trip.date)) ?? 0,
  }));
}

export interface TripTotals {
  tripCount: number;
  distanceKm: number;
  durationMs: number;
  /** Null when no trip has an estimate. */
  estimatedCostMilli: number | null;
}

export function getTripTotals(database: Database, filter: TripFilter): TripTotals {
  return database.get<TripTotals>(sql`
    select count(*) as tripCount, total(distance_km) as distanceKm, total(duration_ms) as durationMs,
      sum(estimated_cost_milli) as estimatedCostMilli
    from ${trips} where ${matchFilter(filter)}
  `);
}

/** The distance of each day, oldest first, with every trip rounded to a multiple of `precisionKm`. */
export function listDailyDistances(database: Database, filter: TripFilter, precisionKm: number) {
  const date = sql<LocalDate>`substr(${trips.date}, 1, 10)`;
  return database
    .select({
      date,
      tripCount: count(),
      distanceKm: selectTotal(sql`round(${trips.distanceKm} / ${precisionKm}) * ${precisionKm}`),
    })
    .from(trips)
    .where(matchFilter(filter))
    .groupBy(date)
    .orderBy(date)
    .all();
}

/** The newest instance of each named trip that was made more than once lately, most frequent first. */
export function listRegularTrips(database: Database, vehicleId: string | null): Trip[] {
  const { id, date, origin, destination } = trips;
  const recent = database
    .select({ id, date, origin, destination })
    .from(trips)
    .where(and(IS_SAVED_TRIP, HAS_ACTIVE_VEHICLE, matchVehicle(trips.vehicleId, vehicleId)))
    .orderBy(desc(date))
    .limit(RECENT_TRIP_COUNT)
    .as("recent");
  // Beside max(), SQLite takes a bare column from the row that has the maximum.
  return database
    .select({ id: recent.id, date: max(recent.date) })
    .from(recent)
    .where(and(isNotNull(recent.origin), isNotNull(recent.destination)))
    .groupBy(recent.origin, recent.destination)
    .having(gt(count(), 1))
    .orderBy(desc(count()))
    .limit(MAX_REGULAR_TRIP_COUNT)
    .all()
    .map((trip) => getTrip(database, trip.id));
}

export type TripDefaults = Pick<Trip, "vehicleId" | "purpose">;

/** The vehicle and purpose of the newest trip, of `vehicleId` if given. Null without an active vehicle. */
export function findTripDefaults(database: Database, vehicleId?: string): TripDefaults | null {
  const newest = database
    .select({ vehicleId: trips.vehicleId, purpose: trips.purpose })
    .from(trips)
    .where(and(IS_SAVED_TRIP, vehicleId ? eq(trips.vehicleId, vehicleId) : HAS_ACTIVE_VEHICLE))
    .orderBy(desc(trips.date))
    .limit(1)
    .get();
  if (newest) return newest;
  const defaultVehicleId = vehicleId ?? findLastUsedVehicleId(database);
  return defaultVehicleId === null ? null : { vehicleId: defaultVehicleId, purpose: "business" };
}

/**
 * The distance of the trips that the enclosing query's `vehicles` row started after its last
 * odometer reading or, without one, after it was added.
 */
export function selectTripKmSinceReading(): SQL<number> {
  const creationDate = sql`strftime('%Y-%m-%dT%H:%M:%S', vehicles.created_at / 1000, 'unixepoch', 'localtime')`;
  return sql`(
    select total(distance_km) from trips
    where vehicle_id = vehicles.id and state = 'saved'
      and date >= coalesce(${selectEdgeReading("date", "last", ALL_TIME)}, ${creationDate})
  )`;
}

/** One rate for each tank of the vehicle that has an average. */
export function listConsumptionRates(database: Database, vehicleId: string): ConsumptionRate[] {
  return listTanks(getVehicle(database, vehicleId)).flatMap((tank) => {
    const average = findAverageEfficiency(database, vehicleId, tank);
    if (!average) return [];
    return {
      amountPerKm: average.amount / average.distanceKm,
      amountUnit: average.amountUnit,
      unitPrice: findLastPaidUnitPrice(database, { vehicleId, tank: tank.tank }) ?? 0,
    };
  });
}

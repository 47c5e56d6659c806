import { sql } from "drizzle-orm";

import { addDays, countDaysBetween, type LocalDate } from "@/lib/dates/localDate";

import type { Database } from "./database";
import { matchVehicle } from "./filters";
import { selectDistanceKm, selectEdgeReading, selectStartReading } from "./odometer";
import { vehicles } from "./schema/vehicles";

const RECENT_DAY_COUNT = 90;
/** Readings closer together than this say little about habits. */
const MIN_DAY_COUNT = 7;

/** The recent daily distance by vehicle id. Vehicles without enough recent readings are absent. */
export function getRecentKmPerDay(
  database: Database,
  today: LocalDate,
  vehicleId: string | null,
): Map<string | null, number> {
  const period = { start: addDays(today, -RECENT_DAY_COUNT), end: addDays(today, 1) };
  const rows = database
    .select({
      id: vehicles.id,
      distanceKm: selectDistanceKm(period),
      startDate: sql<string | null>`${selectStartReading("date", period)}`,
      endDate: sql<string | null>`${selectEdgeReading("date", "last", period)}`,
    })
    .from(vehicles)
    .where(matchVehicle(vehicles.id, vehicleId))
    .all();

  const kmPerDay = new Map<string | null, number>();
  for (const { id, distanceKm, startDate, endDate } of rows) {
    const dayCount = startDate && endDate ? countDaysBetween(startDate, endDate) : 0;
    if (dayCount >= MIN_DAY_COUNT) kmPerDay.set(id, distanceKm / dayCount);
  }
  return kmPerDay;
}

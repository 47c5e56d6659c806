import { and, eq, getTableColumns, ne } from "drizzle-orm";

import { INITIAL_PROGRESS } from "@/lib/guidance/progress";
import type { Route } from "@/lib/guidance/route";
import type { Recording } from "@/lib/trips/recording";
import { EMPTY_TRACE } from "@/lib/trips/trace";

import type { Database } from "./database";
import { requireRow } from "./rows";
import { type Trip, tripRecordings, tripRoutes, trips } from "./schema/trips";
import { findLastFix } from "./tripFixes";

type RecordingRow = typeof tripRecordings.$inferSelect;

export type OpenTrip = RecordingRow & Recording & Pick<Trip, "vehicleId" | "purpose" | "state">;

/** The trip that is recording or paused. */
export function findOpenTrip(database: Database): OpenTrip | null {
  const { vehicleId, purpose, state } = trips;
  // A cross join fixes the join order, so SQLite starts from the nearly empty table.
  const row = database
    .select({ ...getTableColumns(tripRecordings), vehicleId, purpose, state })
    .from(tripRecordings)
    .crossJoin(trips)
    .where(and(eq(trips.id, tripRecordings.tripId), ne(state, "saved")))
    .get();
  if (!row) return null;
  const lastFix = findLastFix(database, row.tripId);
  return { ...row, lastFix, trace: lastFix?.trace ?? EMPTY_TRACE };
}

export function updateRecording(
  database: Database,
  tripId: string,
  changes: Partial<RecordingRow>,
): void {
  database.update(tripRecordings).set(changes).where(eq(tripRecordings.tripId, tripId)).run();
}

/** Gives the open trip its route, which never changes afterwards. Call it inside a transaction. */
export function insertTripRoute(database: Database, tripId: string, route: Route): void {
  database.insert(tripRoutes).values({ tripId, route }).run();
  updateRecording(database, tripId, { progress: INITIAL_PROGRESS });
}

export function getTripRoute(database: Database, tripId: string): Route {
  const row = database.select().from(tripRoutes).where(eq(tripRoutes.tripId, tripId)).get();
  return requireRow(row, "trip_routes", tripId).route;
}

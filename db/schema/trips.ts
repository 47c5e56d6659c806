import { index, integer, primaryKey, real, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { Cue } from "@/lib/guidance/cues";
import type { RouteProgress } from "@/lib/guidance/progress";
import type { Route } from "@/lib/guidance/route";
import type { TripEstimate } from "@/lib/trips/estimate";
import type { RecordingInterval } from "@/lib/trips/recording";
import type { Trace } from "@/lib/trips/trace";
import type { Destination, TripPurpose, TripState } from "@/lib/trips/trip";

import { defineVehicleId } from "./columns";

/** At most one trip is open. Its figures are written when it is saved. */
export const trips = sqliteTable(
  "trips",
  {
    id: text("id").primaryKey(),
    vehicleId: defineVehicleId().notNull(),
    state: text("state").$type<TripState>().notNull(),
    purpose: text("purpose").$type<TripPurpose>().notNull(),
    /** The start, as a LocalDateTime. */
    date: text("date").notNull(),
    /** Without pauses. Optional on a trip that was added by hand. */
    durationMs: integer("duration_ms"),
    distanceKm: real("distance_km").notNull(),
    estimatedFuel: text("estimated_fuel", { mode: "json" })
      .$type<TripEstimate["estimatedFuel"]>()
      .notNull(),
    estimatedCostMilli: integer("estimated_cost_milli"),
    origin: text("origin"),
    destination: text("destination"),
    note: text("note"),
    /** An encoded outline of the track with its exact ends, so that lists need not read the track. */
    previewPath: text("preview_path"),
  },
  (table) => {
    // These trailing columns let SQLite filter and sum without reading the table.
    const totals = [table.purpose, table.distanceKm, table.durationMs, table.estimatedCostMilli];
    return [
      index("trips_date").on(table.state, table.date, ...totals),
      index("trips_vehicle_date").on(table.vehicleId, table.state, table.date, ...totals),
    ];
  },
);

export type Trip = typeof trips.$inferSelect;

function defineTripId() {
  return text("trip_id")
    .notNull()
    .references(() => trips.id, { onDelete: "cascade" });
}

/** The track of a saved trip: one row for each stretch between pauses. */
export const tripSegments = sqliteTable(
  "trip_segments",
  {
    tripId: defineTripId(),
    /** Milliseconds since the epoch. */
    startMs: integer("start_ms").notNull(),
    /** An encoded polyline. */
    path: text("path").notNull(),
    /** For each point of `path`, the time since `startMs`. */
    elapsedSeconds: text("elapsed_seconds", { mode: "json" }).$type<number[]>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.tripId, table.startMs] })],
);

/** The working state of the open trip. Saving the trip deletes it, with its fixes and route. */
export const tripRecordings = sqliteTable("trip_recordings", {
  tripId: defineTripId().primaryKey(),
  intervals: text("intervals", { mode: "json" }).$type<RecordingInterval[]>().notNull(),
  /** True when the trip is paused because the app was killed. */
  wasInterrupted: integer("was_interrupted", { mode: "boolean" }).notNull().default(false),
  target: text("target", { mode: "json" }).$type<Destination>(),
  /** Null while the trip has no route. */
  progress: text("progress", { mode: "json" }).$type<RouteProgress>(),
  lastCue: text("last_cue", { mode: "json" }).$type<Cue>(),
});

function defineRecordingId() {
  return text("trip_id")
    .notNull()
    .references(() => tripRecordings.tripId, { onDelete: "cascade" });
}

/** Apart from `tripRecordings`, whose row is rewritten at every fix. */
export const tripRoutes = sqliteTable("trip_routes", {
  tripId: defineRecordingId().primaryKey(),
  route: text("route", { mode: "json" }).$type<Route>().notNull(),
});

/** Every fix of the open trip, including those that the distance filter rejected. */
export const tripFixes = sqliteTable(
  "trip_fixes",
  {
    tripId: defineRecordingId(),
    timeMs: integer("time_ms").notNull(),
    latitude: real("latitude").notNull(),
    longitude: real("longitude").notNull(),
    accuracyM: real("accuracy_m"),
    speedMps: real("speed_mps"),
    /** The filter's state after this fix, from which a late batch is replayed. */
    trace: text("trace", { mode: "json" }).$type<Trace>().notNull(),
    segmentIndex: integer("segment_index").notNull(),
    /** The index in the track. Null for a rejected fix. */
    pointIndex: integer("point_index"),
  },
  (table) => [
    primaryKey({ columns: [table.tripId, table.timeMs] }),
    index("trip_fixes_point").on(table.tripId, table.pointIndex),
  ],
);

/** The names that the user typed for the ends of recorded trips. */
export const namedLocations = sqliteTable(
  "named_locations",
  {
    latitude: real("latitude").notNull(),
    longitude: real("longitude").notNull(),
    name: text("name").notNull(),
  },
  (table) => [primaryKey({ columns: [table.latitude, table.longitude] })],
);

export type NamedLocation = typeof namedLocations.$inferSelect;

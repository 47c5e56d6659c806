import { and, desc, eq, inArray, isNotNull } from "drizzle-orm";

import { yieldToEventLoop } from "@/lib/async/yieldToEventLoop";
import { decodePath, encodePath, simplifyPath, simplifyPathInSlices } from "@/lib/geo/paths";
import type { TrackPoint } from "@/lib/trips/trace";

import type { Database } from "./database";
import { insertRows } from "./rows";
import { trips, tripSegments } from "./schema/trips";
import { IS_SAVED_TRIP, updateTrip } from "./trips";

const TRACK_TOLERANCE_M = 2;
const PREVIEW_TOLERANCE_M_PER_KM = 8;
const ROAD_TRIP_COUNT = 40;

/** Reduces recorded `segments` to the points worth storing, without blocking the event loop. */
export async function simplifyTrack(segments: TrackPoint[][]): Promise<TrackPoint[][]> {
  const simplifiedSegments: TrackPoint[][] = [];
  for (const points of segments) {
    if (simplifiedSegments.length > 0) await yieldToEventLoop();
    simplifiedSegments.push(await simplifyPathInSlices(points, TRACK_TOLERANCE_M));
  }
  return simplifiedSegments;
}

/** Stores `segments` as the track of `trip`, and its outline on the trip. Call it inside a transaction. */
export function insertTrack(
  database: Database,
  trip: { id: string; distanceKm: number },
  segments: TrackPoint[][],
): void {
  if (segments.length === 0) return;
  const rows = segments.map((points) => {
    const startMs = points[0]?.timeMs ?? 0;
    const elapsedSeconds = points.map(({ timeMs }) => Math.round((timeMs - startMs) / 1000));
    return { tripId: trip.id, startMs, path: encodePath(points), elapsedSeconds };
  });
  insertRows(database, tripSegments, rows);

  const outline = simplifyPath(segments.flat(), trip.distanceKm * PREVIEW_TOLERANCE_M_PER_KM);
  updateTrip(database, trip.id, { previewPath: encodePath(outline) });
}

/** The track of a saved trip. Empty for one that was added by hand. */
export function listTrackSegments(database: Database, tripId: string): TrackPoint[][] {
  return database
    .select()
    .from(tripSegments)
    .where(eq(tripSegments.tripId, tripId))
    .orderBy(tripSegments.startMs)
    .all()
    .map(({ startMs, path, elapsedSeconds }) =>
      decodePath(path).map((point, index) => ({
        ...point,
        timeMs: startMs + (elapsedSeconds[index] ?? 0) * 1000,
      })),
    );
}

/** The encoded tracks of the newest recorded trips. */
export function listRecentPaths(database: Database): string[] {
  const recentTripIds = database
    .select({ id: trips.id })
    .from(trips)
    .where(and(IS_SAVED_TRIP, isNotNull(trips.previewPath)))
    .orderBy(desc(trips.date))
    .limit(ROAD_TRIP_COUNT);
  return database
    .select({ path: tripSegments.path })
    .from(tripSegments)
    .where(inArray(tripSegments.tripId, recentTripIds))
    .all()
    .map(({ path }) => path);
}

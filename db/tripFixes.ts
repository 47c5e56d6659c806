import { and, between, desc, eq, gte, type SQL, sql } from "drizzle-orm";

import { forEachSlice } from "@/lib/async/slices";
import { findInterval, type Recording } from "@/lib/trips/recording";
import {
  advanceTrace,
  breakTrace,
  EMPTY_TRACE,
  type Fix,
  orderFixes,
  type Trace,
  type TrackPoint,
} from "@/lib/trips/trace";

import { type Database, runTransaction } from "./database";
import { countRows, insertRows } from "./rows";
import { tripFixes, tripRecordings, trips } from "./schema/trips";

/** The live track has this many of the newest points, and at most as many of the older ones. */
const LIVE_POINT_COUNT = 200;
const FIXES_PER_STATEMENT = 500;

export type StoredFix = typeof tripFixes.$inferSelect;
type TripRecording = Recording & { tripId: string };

function matchFixes(tripId: string, condition?: SQL) {
  return and(eq(tripFixes.tripId, tripId), condition);
}

export function findLastFix(database: Database, tripId: string): StoredFix | null {
  return (
    database
      .select()
      .from(tripFixes)
      .where(matchFixes(tripId))
      .orderBy(desc(tripFixes.timeMs))
      .limit(1)
      .get() ?? null
  );
}

/** Runs the distance filter from `initialTrace` over the ordered `fixes`, and stores them. */
function appendFixes(
  database: Database,
  { tripId, intervals }: TripRecording,
  initialTrace: Trace,
  fixes: Fix[],
): StoredFix[] {
  let trace = initialTrace;
  const rows = fixes.map((fix) => {
    const intervalStartMs = findInterval(intervals, fix.timeMs)?.startMs ?? 0;
    const followsPause = (trace.lastFixAtMs ?? 0) < intervalStartMs;
    const { pointCount } = trace;
    trace = advanceTrace(followsPause ? breakTrace(trace) : trace, fix);
    const pointIndex = trace.pointCount > pointCount ? pointCount : null;
    return { ...fix, tripId, trace, pointIndex, segmentIndex: trace.segmentCount - 1 };
  });
  insertRows(database, tripFixes, rows);
  return rows;
}

/** Inserts the ordered `fixes` among the stored ones, and filters again from the first new one. */
function mergeFixes(database: Database, recording: TripRecording, fixes: Fix[]): StoredFix[] {
  const { tripId } = recording;
  const { timeMs } = tripFixes;
  const isInBatchSpan = between(timeMs, fixes[0]?.timeMs ?? 0, fixes.at(-1)?.timeMs ?? 0);
  const storedRows = database
    .select({ timeMs })
    .from(tripFixes)
    .where(matchFixes(tripId, isInBatchSpan))
    .all();
  const storedTimes = new Set(storedRows.map((row) => row.timeMs));
  const newFixes = fixes.filter((fix) => !storedTimes.has(fix.timeMs));
  if (!newFixes[0]) return [];

  const startMs = newFixes[0].timeMs;
  const laterFixes = database
    .delete(tripFixes)
    .where(matchFixes(tripId, gte(timeMs, startMs)))
    .returning()
    .all();
  const trace = findLastFix(database, tripId)?.trace ?? EMPTY_TRACE;
  return appendFixes(database, recording, trace, orderFixes([...newFixes, ...laterFixes]));
}

/**
 * Stores a batch that can repeat or precede earlier ones. Fixes from a pause are dropped.
 * Returns the rows that it wrote, oldest first.
 */
export function storeFixes(
  database: Database,
  recording: TripRecording,
  batch: readonly Fix[],
): StoredFix[] {
  const fixes = orderFixes(batch).filter((fix) => findInterval(recording.intervals, fix.timeMs));
  if (!fixes[0]) return [];
  const isInOrder = fixes[0].timeMs > (recording.lastFix?.timeMs ?? 0);
  return runTransaction(database, () =>
    isInOrder
      ? appendFixes(database, recording, recording.trace, fixes)
      : mergeFixes(database, recording, fixes),
  );
}

type PointsBySegment = Map<number, TrackPoint[]>;

/** Appends the track points that match `condition` to their segments. */
function readPoints(
  database: Database,
  tripId: string,
  condition: SQL,
  segments: PointsBySegment,
): void {
  const rows = database.values<[number, number, number, number]>(sql`
    select segment_index, latitude, longitude, time_ms from ${tripFixes}
    where ${matchFixes(tripId, condition)} order by point_index
  `);
  for (const [segmentIndex, latitude, longitude, timeMs] of rows) {
    const points = segments.get(segmentIndex) ?? [];
    points.push({ latitude, longitude, timeMs });
    segments.set(segmentIndex, points);
  }
}

function listDrawableSegments(segments: PointsBySegment): TrackPoint[][] {
  return [...segments.values()].filter((points) => points.length > 1);
}

/** The whole track of the open trip, as its stretches between pauses. It does not block the event loop. */
export async function listRecordedSegments(
  database: Database,
  tripId: string,
): Promise<TrackPoint[][]> {
  const segments: PointsBySegment = new Map();
  const pointCount = findLastFix(database, tripId)?.trace.pointCount ?? 0;
  await forEachSlice(pointCount, FIXES_PER_STATEMENT, (startIndex, endIndex) =>
    readPoints(database, tripId, between(tripFixes.pointIndex, startIndex, endIndex - 1), segments),
  );
  return listDrawableSegments(segments);
}

/** The track of the open trip with its older part thinned out, so its size has an upper bound. */
export function listLiveSegments(
  database: Database,
  { tripId, trace }: TripRecording,
): TrackPoint[][] {
  const olderCount = Math.max(0, trace.pointCount - LIVE_POINT_COUNT);
  const stride = Math.ceil(olderCount / LIVE_POINT_COUNT);
  const indices: number[] = [];
  for (let index = 0; index < olderCount; index += stride) indices.push(index);
  for (let index = olderCount; index < trace.pointCount; index++) indices.push(index);
  const segments: PointsBySegment = new Map();
  readPoints(
    database,
    tripId,
    sql`point_index in (select value from json_each(${JSON.stringify(indices)}))`,
    segments,
  );
  return listDrawableSegments(segments);
}

/** Deletes the recordings of saved trips with their fixes, without blocking the event loop. */
export async function deleteClosedRecordings(database: Database): Promise<void> {
  const recordings = database
    .select({ tripId: tripRecordings.tripId })
    .from(tripRecordings)
    .crossJoin(trips)
    .where(and(eq(trips.id, tripRecordings.tripId), eq(trips.state, "saved")))
    .all();
  for (const { tripId } of recordings) {
    const isOfTrip = matchFixes(tripId);
    const isInSlice = sql`rowid in (select rowid from ${tripFixes} where ${isOfTrip} limit ${FIXES_PER_STATEMENT})`;
    await forEachSlice(countRows(database, tripFixes, isOfTrip), FIXES_PER_STATEMENT, () =>
      database.delete(tripFixes).where(isInSlice).run(),
    );
    database.delete(tripRecordings).where(eq(tripRecordings.tripId, tripId)).run();
  }
}

import { type Database, runTransaction } from "@/db/database";
import { findLocationName } from "@/db/namedLocations";
import { findOpenTrip, insertTripRoute, type OpenTrip, updateRecording } from "@/db/openTrip";
import { tripRecordings, trips } from "@/db/schema/trips";
import { deleteClosedRecordings, listRecordedSegments } from "@/db/tripFixes";
import { listConsumptionRates, type TripDefaults, updateTrip } from "@/db/trips";
import { insertTrack, simplifyTrack } from "@/db/tripTracks";
import { toLocalDateTime } from "@/lib/dates/localDate";
import { UserFacingError } from "@/lib/errors";
import { type Coordinates, getDistanceM } from "@/lib/geo/coordinates";
import type { Route } from "@/lib/guidance/route";
import { estimateTrip } from "@/lib/trips/estimate";
import { closeIntervals, getRecordedDurationMs } from "@/lib/trips/recording";
import type { TrackPoint } from "@/lib/trips/trace";
import { type Destination, NAMED_LOCATION_RADIUS_M } from "@/lib/trips/trip";

import type { CommandContext } from "./context";
import { syncVehicleReminders } from "./reminderSync";
import { syncTracking } from "./tripTracking";

/** At launch, a recording with no fix for this long is taken to have stopped with the app. */
const INTERRUPTION_TIMEOUT_MS = 5 * 60_000;

export interface TripPlan extends TripDefaults {
  target: Destination | null;
  route: Route | null;
}

/** Opens a trip and returns its id. If the receiver fails to start, the trip stays open for a typed distance. */
export async function startTrip(
  context: CommandContext,
  { vehicleId, purpose, target, route }: TripPlan,
): Promise<string> {
  const { database, clock, generateId, translate } = context;
  if (findOpenTrip(database)) throw new UserFacingError(translate("trips.recorder.alreadyOpen"));
  const id = generateId();
  const startMs = clock.getNow().getTime();
  const date = toLocalDateTime(startMs);
  runTransaction(database, () => {
    database
      .insert(trips)
      .values({
        id,
        vehicleId,
        purpose,
        date,
        state: "recording",
        distanceKm: 0,
        estimatedFuel: [],
      })
      .run();
    database
      .insert(tripRecordings)
      .values({ tripId: id, target, intervals: [{ startMs, endMs: null }] })
      .run();
    if (route) insertTripRoute(database, id, route);
  });
  await syncTracking(context);
  return id;
}

function markPaused(
  database: Database,
  { tripId, intervals }: OpenTrip,
  pause: { timeMs: number; wasInterrupted: boolean },
): void {
  runTransaction(database, () => {
    updateTrip(database, tripId, { state: "paused" });
    updateRecording(database, tripId, {
      intervals: closeIntervals(intervals, pause.timeMs),
      wasInterrupted: pause.wasInterrupted,
    });
  });
}

export async function pauseTrip(context: CommandContext): Promise<void> {
  const { database, clock } = context;
  const trip = findOpenTrip(database);
  if (trip?.state !== "recording") return;
  markPaused(database, trip, { timeMs: clock.getNow().getTime(), wasInterrupted: false });
  await syncTracking(context);
}

export async function resumeTrip(context: CommandContext): Promise<void> {
  const { database, clock } = context;
  const trip = findOpenTrip(database);
  if (trip?.state !== "paused") return;
  const intervals = [...trip.intervals, { startMs: clock.getNow().getTime(), endMs: null }];
  runTransaction(database, () => {
    updateTrip(database, trip.tripId, { state: "recording" });
    updateRecording(database, trip.tripId, { intervals, wasInterrupted: false });
  });
  await syncTracking(context);
}

/** Call at launch. Pauses, as of its last fix, a trip whose recording stopped when the app was killed. */
export function recoverOpenTrip({
  database,
  clock,
}: Pick<CommandContext, "database" | "clock">): void {
  const trip = findOpenTrip(database);
  // A trip without any fix is only being timed, which needs no running app.
  if (trip?.state !== "recording" || !trip.lastFix) return;
  const lastActiveMs = Math.max(trip.lastFix.timeMs, trip.intervals.at(-1)?.startMs ?? 0);
  if (clock.getNow().getTime() - lastActiveMs > INTERRUPTION_TIMEOUT_MS) {
    markPaused(database, trip, { timeMs: lastActiveMs, wasInterrupted: true });
  }
}

/** The user's name for `end`; failing that, the name of `target` unless the trip ended elsewhere. */
function suggestDestination(
  database: Database,
  end: Coordinates | undefined,
  target: Destination | null,
): string | null {
  if (!end) return target?.name ?? null;
  const isAtTarget = target !== null && getDistanceM(end, target) <= NAMED_LOCATION_RADIUS_M;
  return findLocationName(database, end) ?? (isAtTarget ? target.name : null);
}

/** The track to pass to `closeRecording`. Empty unless `tripId` is the open trip. */
export async function prepareTrack(database: Database, tripId: string): Promise<TrackPoint[][]> {
  return simplifyTrack(await listRecordedSegments(database, tripId));
}

/** Turns the open `trip` into a saved one with its recorded figures, `segments` and suggested names. */
export function closeRecording(
  { database, clock }: CommandContext,
  trip: OpenTrip,
  segments: TrackPoint[][],
): void {
  const { tripId, vehicleId, trace, target } = trip;
  const start = segments[0]?.[0];
  const distanceKm = trace.distanceM / 1000;
  runTransaction(database, () => {
    updateTrip(database, tripId, {
      ...estimateTrip(listConsumptionRates(database, vehicleId), distanceKm),
      state: "saved",
      distanceKm,
      durationMs: getRecordedDurationMs(trip, clock.getNow().getTime()),
      origin: start ? findLocationName(database, start) : null,
      destination: suggestDestination(database, segments.at(-1)?.at(-1), target),
    });
    insertTrack(database, { id: tripId, distanceKm }, segments);
  });
}

/** Brings the receiver, the reminders and the stored fixes up to date after a trip was saved or deleted. */
export async function syncAfterTripChange(
  context: CommandContext,
  vehicleIds: string[],
): Promise<void> {
  // The change is already committed, so a failure of the receiver must not report it as failed.
  await syncTracking(context).catch(context.logError);
  for (const vehicleId of new Set(vehicleIds)) await syncVehicleReminders(context, vehicleId);
  await deleteClosedRecordings(context.database).catch(context.logError);
}

/** Saves the open trip as it was recorded. */
export async function finishTrip(context: CommandContext): Promise<void> {
  const { database, clock } = context;
  const stoppedTrip = findOpenTrip(database);
  if (!stoppedTrip) return;
  // The pause keeps new fixes from extending the track while it is prepared.
  markPaused(database, stoppedTrip, { timeMs: clock.getNow().getTime(), wasInterrupted: false });
  const segments = await prepareTrack(database, stoppedTrip.tripId);

  // Another command can have saved or deleted the trip during the await.
  const trip = findOpenTrip(database);
  if (trip?.tripId !== stoppedTrip.tripId) return;
  closeRecording(context, trip, segments);
  await syncAfterTripChange(context, [trip.vehicleId]);
}

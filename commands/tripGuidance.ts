import { runTransaction } from "@/db/database";
import { findOpenTrip, getTripRoute, insertTripRoute, updateRecording } from "@/db/openTrip";
import { findDueCue } from "@/lib/guidance/cues";
import { formatCue } from "@/lib/guidance/guidanceText";
import { advanceProgress, INITIAL_PROGRESS } from "@/lib/guidance/progress";
import type { Route } from "@/lib/guidance/route";
import type { Fix } from "@/lib/trips/trace";
import type { Services } from "@/services/services";

import type { CommandContext } from "./context";
import { type RecordedBatch, recordFixes } from "./tripTracking";

type GuidanceContext = CommandContext & Pick<Services, "routePlanner" | "speech">;

function followRoute(
  context: GuidanceContext,
  route: Route,
  { trip, newPoints }: RecordedBatch,
): void {
  const { database, settings, speech } = context;
  const progress = newPoints.reduce(
    (previous, { latitude, longitude }) =>
      advanceProgress(route, previous, { latitude, longitude }),
    trip.progress ?? INITIAL_PROGRESS,
  );
  const cue = findDueCue(route, progress, newPoints.at(-1)?.speedMps ?? 0, trip.lastCue);
  updateRecording(database, trip.tripId, { progress, lastCue: cue ?? trip.lastCue });
  if (cue && !settings.isGuidanceMuted)
    speech.speakText(formatCue(context, settings.distanceUnit, cue));
}

/** Plans the route of a trip that was started before its origin was known. */
async function planMissingRoute(
  { database, routePlanner }: GuidanceContext,
  { trip, newPoints }: RecordedBatch,
): Promise<void> {
  const origin = newPoints.at(-1);
  if (!routePlanner || !origin || !trip.target) return;
  const route = await routePlanner.planRoute(origin, trip.target);
  if (route && findOpenTrip(database)?.tripId === trip.tripId) {
    runTransaction(database, () => insertTripRoute(database, trip.tripId, route));
  }
}

/**
 * Returns the command that records a batch of fixes and gives guidance along the trip's route.
 * It reads each route once, and asks the planner once for each trip.
 */
export function createFixHandler() {
  let loaded: { tripId: string; route: Route } | null = null;
  let plannedTripId: string | null = null;

  return async function handleFixes(context: GuidanceContext, fixes: Fix[]): Promise<void> {
    const batch = await recordFixes(context, fixes);
    if (!batch || batch.newPoints.length === 0) return;
    const { tripId, progress } = batch.trip;
    if (progress) {
      if (loaded?.tripId !== tripId)
        loaded = { tripId, route: getTripRoute(context.database, tripId) };
      followRoute(context, loaded.route, batch);
    } else if (plannedTripId !== tripId) {
      plannedTripId = tripId;
      await planMissingRoute(context, batch);
    }
  };
}

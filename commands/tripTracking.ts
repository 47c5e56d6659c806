import { findOpenTrip, type OpenTrip } from "@/db/openTrip";
import { storeFixes } from "@/db/tripFixes";
import type { Fix } from "@/lib/trips/trace";
import type { PermissionStatus } from "@/services/permission";

import type { CommandContext } from "./context";

/** Runs the receiver exactly while a trip is recording and location is allowed. */
export async function syncTracking({
  database,
  location,
  translate,
}: CommandContext): Promise<void> {
  const isGranted = (await location.getPermissionStatus()) === "granted";
  if (isGranted && findOpenTrip(database)?.state === "recording") {
    await location.startTracking({
      title: translate("trips.notification.title"),
      body: translate("trips.notification.body"),
    });
  } else {
    await location.stopTracking();
  }
}

export interface RecordedBatch {
  /** As it was before the batch. */
  trip: OpenTrip;
  /** The fixes that extended the track, oldest first. */
  newPoints: Fix[];
}

/** Adds `fixes` to the open trip. When no trip is recording, stops the receiver and resolves to null. */
export async function recordFixes(
  { database, location }: Pick<CommandContext, "database" | "location">,
  fixes: readonly Fix[],
): Promise<RecordedBatch | null> {
  const trip = findOpenTrip(database);
  // A batch from before a pause can arrive after it, so a paused trip stores fixes too.
  const rows = trip ? storeFixes(database, trip, fixes) : [];
  if (trip?.state !== "recording") {
    await location.stopTracking();
    return null;
  }
  const previousTimeMs = trip.lastFix?.timeMs ?? 0;
  return {
    trip,
    newPoints: rows.filter((row) => row.pointIndex !== null && row.timeMs > previousTimeMs),
  };
}

/** Shows the system's prompt. A trip that was only being timed then starts to record. */
export async function requestLocationPermission(
  context: CommandContext,
): Promise<PermissionStatus> {
  const status = await context.location.requestPermission();
  await syncTracking(context);
  return status;
}

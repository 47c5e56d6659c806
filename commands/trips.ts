import { eq } from "drizzle-orm";

import { type Database, runTransaction } from "@/db/database";
import { setLocationName } from "@/db/namedLocations";
import { findOpenTrip } from "@/db/openTrip";
import { upsertRow } from "@/db/rows";
import { type Trip, trips } from "@/db/schema/trips";
import { getTrip, listConsumptionRates } from "@/db/trips";
import { toLocalDateTime } from "@/lib/dates/localDate";
import { decodePath } from "@/lib/geo/paths";
import { estimateEditedTrip } from "@/lib/trips/estimate";
import type { TripInput } from "@/lib/trips/tripForm";

import type { CommandContext } from "./context";
import { closeRecording, prepareTrack, syncAfterTripChange } from "./tripRecording";

/** Only changed names are remembered: storing suggested ones would spread a name 200 m per trip. */
function rememberLocationNames(database: Database, input: TripInput, previous: Trip): void {
  const outline = decodePath(previous.previewPath ?? "");
  const start = outline[0];
  const end = outline.at(-1);
  if (start && input.origin !== previous.origin) setLocationName(database, start, input.origin);
  if (end && input.destination !== previous.destination)
    setLocationName(database, end, input.destination);
}

/** Creates a trip, or updates the one with `input.id`, and returns its id. An open trip is finished. */
export async function saveTrip(
  context: CommandContext,
  input: TripInput & { id?: string },
): Promise<string> {
  const { database, generateId } = context;
  const id = input.id ?? generateId();
  const previous = input.id === undefined ? null : getTrip(database, id);
  const estimate = estimateEditedTrip(
    listConsumptionRates(database, input.vehicleId),
    input,
    previous,
  );
  const segments = await prepareTrack(database, id);
  runTransaction(database, () => {
    const openTrip = findOpenTrip(database);
    if (openTrip?.tripId === id) closeRecording(context, openTrip, segments);
    if (previous) rememberLocationNames(database, input, previous);
    upsertRow(database, trips, { ...input, ...estimate, id, state: "saved" });
  });
  await syncAfterTripChange(context, [input.vehicleId, (previous ?? input).vehicleId]);
  return id;
}

/** Adds a copy of a trip, dated now and without the track, and returns the copy's id. */
export function repeatTrip(context: CommandContext, id: string): Promise<string> {
  const { vehicleId, purpose, distanceKm, durationMs, origin, destination, note } = getTrip(
    context.database,
    id,
  );
  const date = toLocalDateTime(context.clock.getNow());
  return saveTrip(context, {
    vehicleId,
    purpose,
    distanceKm,
    durationMs,
    origin,
    destination,
    note,
    date,
  });
}

/** Deletes a saved trip, or discards the open one. */
export async function deleteTrip(context: CommandContext, id: string): Promise<void> {
  const { vehicleId } = getTrip(context.database, id);
  context.database.delete(trips).where(eq(trips.id, id)).run();
  await syncAfterTripChange(context, [vehicleId]);
}

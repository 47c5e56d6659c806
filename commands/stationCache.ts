import { z } from "zod";

import { DISPENSED_FUELS } from "@/lib/fuel/fuelTypes";
import type { Coordinates } from "@/lib/geo/coordinates";
import { compareDistance, type NearbyStation } from "@/lib/stations/station";
import type { Services } from "@/services/services";

const CACHE_KEY = "stationCache";
const MAX_CACHED_STATION_COUNT = 200;

const coordinatesSchema = z.object({ latitude: z.number(), longitude: z.number() });
const cacheSchema = z.object({
  center: coordinatesSchema,
  stations: z.array(
    coordinatesSchema.extend({
      id: z.string(),
      name: z.string().nullable(),
      kinds: z.array(z.enum(DISPENSED_FUELS)),
      address: z.string().nullable(),
    }),
  ),
});

type CacheContext = Pick<Services, "keyValueStore" | "logError">;

/** The last search of the map that found bundled stations. Null when it is missing or unreadable. */
export async function loadStationCache({ keyValueStore, logError }: CacheContext) {
  try {
    const json = await keyValueStore.getItem(CACHE_KEY);
    return json === null ? null : cacheSchema.parse(JSON.parse(json));
  } catch (error) {
    logError(error);
    return null;
  }
}

/** A failure is only logged: a full disk must not hide the stations that were found. */
export async function saveStationCache(
  { keyValueStore, logError }: CacheContext,
  center: Coordinates,
  results: readonly NearbyStation[],
): Promise<void> {
  if (results.length === 0) return;
  const stations = [...results].sort(compareDistance).slice(0, MAX_CACHED_STATION_COUNT);
  await keyValueStore.setItem(CACHE_KEY, JSON.stringify({ center, stations })).catch(logError);
}

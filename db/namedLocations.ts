import { and, between, desc, eq } from "drizzle-orm";

import { type Coordinates, getDistanceM, METRES_PER_DEGREE } from "@/lib/geo/coordinates";
import { decodePath } from "@/lib/geo/paths";
import { NAMED_LOCATION_RADIUS_M } from "@/lib/trips/trip";

import type { Database } from "./database";
import { type NamedLocation, namedLocations, trips } from "./schema/trips";
import { IS_SAVED_TRIP, RECENT_TRIP_COUNT } from "./trips";

/** A new name replaces those this close. One further away belongs to a neighbouring address. */
const RENAME_RADIUS_M = 50;

/** Nearest first. */
function listLocationsWithin(
  database: Database,
  position: Coordinates,
  radiusM: number,
): NamedLocation[] {
  const radiusDeg = radiusM / METRES_PER_DEGREE;
  return database
    .select()
    .from(namedLocations)
    .where(
      between(
        namedLocations.latitude,
        position.latitude - radiusDeg,
        position.latitude + radiusDeg,
      ),
    )
    .all()
    .filter((location) => getDistanceM(position, location) <= radiusM)
    .sort((first, second) => getDistanceM(position, first) - getDistanceM(position, second));
}

export function findLocationName(database: Database, position: Coordinates): string | null {
  return listLocationsWithin(database, position, NAMED_LOCATION_RADIUS_M)[0]?.name ?? null;
}

/** Remembers `name` for `position`. A null `name` forgets the location. */
export function setLocationName(
  database: Database,
  position: Coordinates,
  name: string | null,
): void {
  for (const { latitude, longitude } of listLocationsWithin(database, position, RENAME_RADIUS_M)) {
    database
      .delete(namedLocations)
      .where(and(eq(namedLocations.latitude, latitude), eq(namedLocations.longitude, longitude)))
      .run();
  }
  if (name !== null)
    database
      .insert(namedLocations)
      .values({ ...position, name })
      .run();
}

/** The named ends of the newest recorded trips, most recent first. */
export function listRecentDestinations(database: Database): NamedLocation[] {
  const recentTrips = database
    .select({ name: trips.destination, previewPath: trips.previewPath })
    .from(trips)
    .where(IS_SAVED_TRIP)
    .orderBy(desc(trips.date))
    .limit(RECENT_TRIP_COUNT)
    .all();
  const destinations = new Map<string, NamedLocation>();
  for (const { name, previewPath } of recentTrips) {
    if (name === null || previewPath === null || destinations.has(name)) continue;
    const end = decodePath(previewPath).at(-1);
    if (end) destinations.set(name, { ...end, name });
  }
  return [...destinations.values()];
}

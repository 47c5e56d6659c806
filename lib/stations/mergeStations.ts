import { getDistanceM, METRES_PER_DEGREE } from "@/lib/geo/coordinates";

import { compareDistance, isCharger, type NearbyStation, type Station } from "./station";

const DUPLICATE_RADIUS_M = 30;

function getLatitudeBucket({ latitude }: Station): number {
  return Math.floor((latitude * METRES_PER_DEGREE) / DUPLICATE_RADIUS_M);
}

/** Returns a predicate that is true for a station of the same type and site as one of `stations`. */
function createDuplicateCheck(stations: readonly Station[]): (station: Station) => boolean {
  const buckets = new Map<number, Station[]>();
  for (const station of stations) {
    const bucket = getLatitudeBucket(station);
    for (const key of [bucket - 1, bucket, bucket + 1]) {
      const members = buckets.get(key) ?? [];
      members.push(station);
      buckets.set(key, members);
    }
  }
  return (station) =>
    (buckets.get(getLatitudeBucket(station)) ?? []).some(
      (other) =>
        isCharger(other) === isCharger(station) &&
        getDistanceM(other, station) <= DUPLICATE_RADIUS_M,
    );
}

/**
 * Joins the stations of the user's database with those of the bundled set, nearest first.
 * For a shared id the set has the newer details. Under different ids the stored station
 * replaces the set's, since reports refer to its id.
 */
export function mergeStations(
  stored: readonly NearbyStation[],
  bundled: readonly NearbyStation[],
): NearbyStation[] {
  const storedIds = new Set(stored.map(({ id }) => id));
  const bundledIds = new Set(bundled.map(({ id }) => id));
  const storedOnly = stored.filter(({ id }) => !bundledIds.has(id));
  const isDuplicate = createDuplicateCheck(storedOnly);
  return bundled
    .filter((station) => storedIds.has(station.id) || !isDuplicate(station))
    .concat(storedOnly)
    .sort(compareDistance);
}

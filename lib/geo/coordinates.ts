import { earthRadius, getDistance, getGreatCircleBearing } from "geolib";

/** WGS 84 degrees. */
export interface Coordinates {
  latitude: number;
  longitude: number;
}

/** Along a meridian. */
export const METRES_PER_DEGREE = 111_195;

/** geolib's sphere has the equatorial radius; the mean radius is more accurate on average. */
const RADIUS_CORRECTION = 6_371_009 / earthRadius;
const DISTANCE_PRECISION_M = 0.001;
const COMPASS_POINTS = ["n", "ne", "e", "se", "s", "sw", "w", "nw"] as const;

export function getDistanceM(start: Coordinates, end: Coordinates): number {
  return getDistance(start, end, DISTANCE_PRECISION_M) * RADIUS_CORRECTION;
}

/** Clockwise from north. */
export function getBearingDeg(start: Coordinates, end: Coordinates): number {
  return getGreatCircleBearing(start, end);
}

/** The equivalent angle from -180 up to 180. */
export function wrapAngleDeg(angleDeg: number): number {
  return angleDeg - 360 * Math.round(angleDeg / 360);
}

export function getCompassPoint(bearingDeg: number) {
  return COMPASS_POINTS[Math.round(bearingDeg / 45)] ?? "n";
}

/** The length of a degree of longitude at `latitude`, relative to a degree of latitude. */
export function getLongitudeScale(latitude: number): number {
  return Math.cos((latitude * Math.PI) / 180);
}

export function interpolatePoint(start: Coordinates, end: Coordinates, ratio: number): Coordinates {
  const longitudeChange = wrapAngleDeg(end.longitude - start.longitude);
  return {
    latitude: start.latitude + (end.latitude - start.latitude) * ratio,
    longitude: wrapAngleDeg(start.longitude + longitudeChange * ratio),
  };
}

/** Returns a function that gives metres east (`x`) and north (`y`) of `origin`, accurate near it. */
export function createLocalProjection(origin: Coordinates) {
  const metresPerLongitude = METRES_PER_DEGREE * getLongitudeScale(origin.latitude);
  return ({ latitude, longitude }: Coordinates) => ({
    x: wrapAngleDeg(longitude - origin.longitude) * metresPerLongitude,
    y: (latitude - origin.latitude) * METRES_PER_DEGREE,
  });
}

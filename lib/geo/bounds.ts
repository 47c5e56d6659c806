import {
  type Coordinates,
  getDistanceM,
  getLongitudeScale,
  METRES_PER_DEGREE,
  wrapAngleDeg,
} from "./coordinates";

/** Covers the rounding of METRES_PER_DEGREE. */
const RADIUS_MARGIN = 1.001;

/** In degrees. `west` exceeds `east` across the antimeridian. */
export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export interface Circle {
  center: Coordinates;
  radiusM: number;
}

export function getEnclosingBounds({ center, radiusM }: Circle): Bounds {
  const radiusDeg = (radiusM * RADIUS_MARGIN) / METRES_PER_DEGREE;
  const south = center.latitude - radiusDeg;
  const north = center.latitude + radiusDeg;
  const containsPole = south <= -90 || north >= 90;
  if (containsPole) return { west: -180, south, east: 180, north };

  const sine = Math.sin((radiusDeg * Math.PI) / 180) / getLongitudeScale(center.latitude);
  const halfWidthDeg = (Math.asin(sine) * 180) / Math.PI;
  return {
    west: wrapAngleDeg(center.longitude - halfWidthDeg),
    south,
    east: wrapAngleDeg(center.longitude + halfWidthDeg),
    north,
  };
}

export function getEnclosingCircle({ west, south, east, north }: Bounds): Circle {
  const widthDeg = east - west + (west > east ? 360 : 0);
  const center = { latitude: (south + north) / 2, longitude: wrapAngleDeg(west + widthDeg / 2) };
  const cornerDistancesM = [south, north].map((latitude) =>
    getDistanceM(center, { latitude, longitude: west }),
  );
  return { center, radiusM: Math.max(...cornerDistancesM) };
}

export function containsPoint(bounds: Bounds, { latitude, longitude }: Coordinates): boolean {
  const { west, south, east, north } = bounds;
  if (latitude < south || latitude > north) return false;
  return west > east
    ? longitude >= west || longitude <= east
    : longitude >= west && longitude <= east;
}

import {
  type Coordinates,
  createLocalProjection,
  getBearingDeg,
  getDistanceM,
  interpolatePoint,
} from "@/lib/geo/coordinates";

export type Maneuver =
  | "straight"
  | "slightLeft"
  | "left"
  | "sharpLeft"
  | "keepLeft"
  | "slightRight"
  | "right"
  | "sharpRight"
  | "keepRight"
  | "uTurn"
  | "roundabout"
  | "arrive";

export interface RoutePoint extends Coordinates {
  /** The distance along the route from its start. */
  offsetM: number;
}

export interface RouteStep {
  offsetM: number;
  maneuver: Maneuver;
  /** The planner's own wording. */
  instruction: string | null;
}

export interface RouteGeometry {
  points: RoutePoint[];
  /** True when `points` are only junctions, between which the road can leave the straight line. */
  isSparse: boolean;
}

export interface Route extends RouteGeometry {
  name: string | null;
  /** In order. The last is the arrival. */
  steps: RouteStep[];
}

/** The point of one route segment that is nearest to a position. */
export interface RouteMatch {
  offsetM: number;
  deviationM: number;
  bearingDeg: number;
}

const DETAILED_POINT_COUNT = 400;
const MAX_DEVIATION_M = 50;
/** The deviation allowed on a sparse route, relative to the segment's length. */
const SPARSE_DEVIATION_RATIO = 0.4;

/** With `previous`, the offsets continue from that point. */
export function measurePoints(points: readonly Coordinates[], previous?: RoutePoint): RoutePoint[] {
  let offsetM = previous?.offsetM ?? 0;
  return points.map((point, index) => {
    offsetM += getDistanceM(points[index - 1] ?? previous ?? point, point);
    return { latitude: point.latitude, longitude: point.longitude, offsetM };
  });
}

export function getLengthM(points: readonly RoutePoint[]): number {
  return points.at(-1)?.offsetM ?? 0;
}

/** The index of the first of `items` past `offsetM`, or their count when there is none. */
export function findIndexAfter(items: readonly { offsetM: number }[], offsetM: number): number {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if ((items[middle]?.offsetM ?? Infinity) > offsetM) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** The position at `offsetM`, which is clamped to the route. */
export function getPointAt(points: readonly RoutePoint[], offsetM: number): Coordinates {
  const index = findIndexAfter(points, offsetM);
  const start = points[index - 1];
  const end = points[index];
  if (start && end)
    return interpolatePoint(start, end, (offsetM - start.offsetM) / (end.offsetM - start.offsetM));
  const endpoint = start ?? end;
  if (!endpoint) throw new Error("points is empty");
  return { latitude: endpoint.latitude, longitude: endpoint.longitude };
}

/** The route past `offsetM` with its far part thinned out, so its size has an upper bound. */
export function listPointsAhead(points: readonly RoutePoint[], offsetM: number): Coordinates[] {
  const remaining = points.slice(findIndexAfter(points, offsetM));
  const stride = Math.ceil(remaining.length / DETAILED_POINT_COUNT);
  const isKept = (index: number) =>
    index < DETAILED_POINT_COUNT || (remaining.length - 1 - index) % stride === 0;
  return [getPointAt(points, offsetM), ...remaining.filter((_, index) => isKept(index))];
}

/** One match for every segment that passes close to `position`, in route order. */
export function listMatches(
  { points, isSparse }: RouteGeometry,
  position: Coordinates,
): RouteMatch[] {
  const projectPoint = createLocalProjection(position);
  const matches: RouteMatch[] = [];
  let index = 1;
  while (true) {
    const start = points[index - 1];
    const end = points[index];
    if (!start || !end) return matches;

    const { x, y } = projectPoint(start);
    const endVertex = projectPoint(end);
    const changeX = endVertex.x - x;
    const changeY = endVertex.y - y;
    const unclampedRatio = -(x * changeX + y * changeY) / (changeX ** 2 + changeY ** 2 || 1);
    const ratio = Math.min(Math.max(unclampedRatio, 0), 1);
    const deviationM = Math.hypot(x + changeX * ratio, y + changeY * ratio);
    const lengthM = end.offsetM - start.offsetM;
    if (
      deviationM <= MAX_DEVIATION_M ||
      (isSparse && deviationM <= lengthM * SPARSE_DEVIATION_RATIO)
    ) {
      matches.push({
        offsetM: start.offsetM + lengthM * ratio,
        deviationM,
        bearingDeg: getBearingDeg(start, end),
      });
    }

    // The route needs at least this distance to come back into range, so that stretch is skipped.
    const skippedM = isSparse ? 0 : Math.hypot(endVertex.x, endVertex.y) / 2 - MAX_DEVIATION_M;
    index = skippedM > 0 ? findIndexAfter(points, end.offsetM + skippedM) : index + 1;
  }
}

/** The match that is best in both deviation and closeness to `expectedOffsetM`. */
export function findBestMatch(
  matches: readonly RouteMatch[],
  expectedOffsetM: number,
): RouteMatch | undefined {
  const getCost = ({ deviationM, offsetM }: RouteMatch) =>
    deviationM + Math.abs(offsetM - expectedOffsetM) / 4;
  return [...matches].sort((first, second) => getCost(first) - getCost(second))[0];
}

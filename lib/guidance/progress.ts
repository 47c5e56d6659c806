import { type Coordinates, getBearingDeg, getDistanceM, wrapAngleDeg } from "@/lib/geo/coordinates";

import { findBestMatch, findIndexAfter, getLengthM, listMatches, type Route } from "./route";

export interface RouteProgress {
  /** "approaching" lasts until the route is first reached. */
  status: "approaching" | "onRoute" | "offRoute" | "arrived";
  /** The last known distance along the route. */
  offsetM: number;
  position: Coordinates | null;
  /** The distance moved since the last position that continued the route. */
  unmatchedM: number;
}

export const INITIAL_PROGRESS: RouteProgress = {
  status: "approaching",
  offsetM: 0,
  position: null,
  unmatchedM: 0,
};

export const ARRIVAL_DISTANCE_M = 40;
const MIN_HEADING_STEP_M = 3;
const MAX_HEADING_ERROR_DEG = 100;
const MAX_OFFSET_ERROR_M = 100;
/** A shorter detour, such as turning on a forecourt, does not change the progress. */
const MAX_UNMATCHED_M = 60;

/**
 * Moves `previous` to `position`. Where the route passes a point several times, the direction of
 * travel and the previous offset decide which pass it is.
 */
export function advanceProgress(
  route: Route,
  previous: RouteProgress,
  position: Coordinates,
): RouteProgress {
  const lastPosition = previous.position ?? position;
  const stepM = getDistanceM(lastPosition, position);
  const headingDeg = getBearingDeg(lastPosition, position);
  const isHeadingUsable = stepM >= MIN_HEADING_STEP_M && !route.isSparse;
  const matches = listMatches(route, position).filter(
    ({ bearingDeg }) =>
      !isHeadingUsable || Math.abs(wrapAngleDeg(bearingDeg - headingDeg)) <= MAX_HEADING_ERROR_DEG,
  );

  const wasOnRoute = previous.status === "onRoute";
  const expectedOffsetM = previous.offsetM + (wasOnRoute ? stepM : 0);
  const match = findBestMatch(matches, expectedOffsetM);
  const isContinuous = match && Math.abs(match.offsetM - expectedOffsetM) <= MAX_OFFSET_ERROR_M;
  const unmatched = { ...previous, position, unmatchedM: previous.unmatchedM + stepM };
  if (!isContinuous && previous.status !== "approaching" && unmatched.unmatchedM < MAX_UNMATCHED_M)
    return unmatched;
  if (!match) return { ...unmatched, status: wasOnRoute ? "offRoute" : previous.status };

  const remainingM = getLengthM(route.points) - match.offsetM;
  const hasArrived = remainingM + (route.isSparse ? match.deviationM : 0) <= ARRIVAL_DISTANCE_M;
  return {
    status: hasArrived ? "arrived" : "onRoute",
    offsetM: match.offsetM,
    position,
    unmatchedM: 0,
  };
}

/** The first step past `offsetM` and the distance to it. Null at the end of the route. */
export function findNextStep({ steps }: Route, offsetM: number) {
  const stepIndex = findIndexAfter(steps, offsetM);
  const step = steps[stepIndex];
  return step ? { step, stepIndex, distanceM: step.offsetM - offsetM } : null;
}

import { type Coordinates, getDistanceM } from "@/lib/geo/coordinates";

export interface TrackPoint extends Coordinates {
  /** Milliseconds since the epoch. */
  timeMs: number;
}

/** One position report of the receiver. */
export interface Fix extends TrackPoint {
  accuracyM: number | null;
  speedMps: number | null;
}

/** The state of the distance filter after some fixes, taken in time order. */
export interface Trace {
  distanceM: number;
  /** The newest track point, from which the next step is measured. */
  anchor: TrackPoint | null;
  /** The time of the last fix that agreed with `anchor`. */
  confirmedAtMs: number;
  lastFixAtMs: number | null;
  /** Consecutive fixes that were impossibly far from `anchor`. */
  outlierCount: number;
  pointCount: number;
  segmentCount: number;
  /** The total length of the gaps that were too long to bridge. */
  gapDurationMs: number;
}

export const EMPTY_TRACE: Trace = {
  distanceM: 0,
  anchor: null,
  confirmedAtMs: 0,
  lastFixAtMs: null,
  outlierCount: 0,
  pointCount: 0,
  segmentCount: 0,
  gapDurationMs: 0,
};

const MAX_ACCURACY_M = 50;
const MAX_SPEED_MPS = 70;
const JUMP_TOLERANCE_M = 30;
const MAX_OUTLIER_COUNT = 3;
/** Longer than a drive through any road tunnel. */
const MAX_BRIDGED_GAP_MS = 30 * 60_000;

const MAX_PARKED_SPEED_MPS = 0.5;
const MIN_DRIVING_SPEED_MPS = 2;
const MIN_STEPS_M = { driving: 5, uncertain: 35, parked: 100 };

export function isFixAccurate({ accuracyM }: Fix): boolean {
  return accuracyM === null || accuracyM <= MAX_ACCURACY_M;
}

/** The less the reported speed confirms movement, the longer a step must be to count. */
function getMinStepM({ speedMps, accuracyM }: Fix): number {
  const errorM = accuracyM ?? 0;
  if (speedMps !== null && speedMps >= MIN_DRIVING_SPEED_MPS)
    return Math.max(MIN_STEPS_M.driving, errorM);
  const isParked = speedMps !== null && speedMps < MAX_PARKED_SPEED_MPS;
  return Math.max(isParked ? MIN_STEPS_M.parked : MIN_STEPS_M.uncertain, 3 * errorM);
}

/** Ends the current segment, so that the way to the next fix is not counted. */
export function breakTrace(trace: Trace): Trace {
  return { ...trace, anchor: null, lastFixAtMs: null };
}

function addPoint(trace: Trace, { latitude, longitude, timeMs }: Fix, stepM: number): Trace {
  return {
    ...trace,
    distanceM: trace.distanceM + stepM,
    anchor: { latitude, longitude, timeMs },
    confirmedAtMs: timeMs,
    outlierCount: 0,
    pointCount: trace.pointCount + 1,
    segmentCount: trace.segmentCount + (trace.anchor ? 0 : 1),
  };
}

function filterFix(trace: Trace, fix: Fix): Trace {
  if (!isFixAccurate(fix)) return trace;
  if (!trace.anchor) return addPoint(trace, fix, 0);

  const stepM = getDistanceM(trace.anchor, fix);
  const elapsedSeconds = (fix.timeMs - trace.confirmedAtMs) / 1000;
  if (stepM > MAX_SPEED_MPS * elapsedSeconds + JUMP_TOLERANCE_M) {
    if (trace.outlierCount < MAX_OUTLIER_COUNT)
      return { ...trace, outlierCount: trace.outlierCount + 1 };
    // The jump persists, so the track restarts there. The reported speed replaces the lost steps.
    const speedMps = Math.min(fix.speedMps ?? 0, MAX_SPEED_MPS);
    return addPoint(breakTrace(trace), fix, speedMps * elapsedSeconds);
  }
  if (stepM < getMinStepM(fix)) return { ...trace, confirmedAtMs: fix.timeMs, outlierCount: 0 };
  return addPoint(trace, fix, stepM);
}

/** Applies `fix`, which must be newer than every fix in `trace`. */
export function advanceTrace(trace: Trace, fix: Fix): Trace {
  const gapMs = fix.timeMs - (trace.lastFixAtMs ?? fix.timeMs);
  const current =
    gapMs > MAX_BRIDGED_GAP_MS
      ? { ...breakTrace(trace), gapDurationMs: trace.gapDurationMs + gapMs }
      : trace;
  return { ...filterFix(current, fix), lastFixAtMs: fix.timeMs };
}

/** Sorts `fixes` by time and keeps one for each instant. */
export function orderFixes(fixes: readonly Fix[]): Fix[] {
  const fixesByTime = new Map(fixes.map((fix) => [fix.timeMs, fix]));
  return [...fixesByTime.values()].sort((first, second) => first.timeMs - second.timeMs);
}

export function measureDistanceKm(fixes: readonly Fix[]): number {
  return orderFixes(fixes).reduce(advanceTrace, EMPTY_TRACE).distanceM / 1000;
}

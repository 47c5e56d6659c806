import { findNextStep, type RouteProgress } from "./progress";
import type { Route, RouteStep } from "./route";

/** Something to say. Each step is announced ahead ("prepare") and again at the junction ("turn"). */
export type Cue =
  | { kind: "offRoute" | "arrived" }
  | { kind: "prepare" | "turn"; step: RouteStep; stepIndex: number; distanceM: number };

/** A cue is due at the longer of a distance and a travel time before its step. */
const CUE_LEADS = {
  prepare: { distanceM: 400, seconds: 30 },
  turn: { distanceM: 60, seconds: 6 },
};

/** The cue that is due at `progress`, unless `lastCue` has already covered it. */
export function findDueCue(
  route: Route,
  progress: RouteProgress,
  speedMps: number,
  lastCue: Cue | null,
): Cue | null {
  const { status } = progress;
  if (status === "approaching") return null;
  if (status !== "onRoute") return lastCue?.kind === status ? null : { kind: status };

  const next = findNextStep(route, progress.offsetM);
  if (!next) return null;
  const isWithin = (lead: typeof CUE_LEADS.turn) =>
    next.distanceM <= Math.max(lead.distanceM, lead.seconds * speedMps);
  const spokenKind =
    lastCue && "step" in lastCue && lastCue.stepIndex === next.stepIndex ? lastCue.kind : null;

  if (isWithin(CUE_LEADS.turn)) {
    return spokenKind === "turn" || next.step.maneuver === "arrive"
      ? null
      : { ...next, kind: "turn" };
  }
  const hasRejoined = lastCue?.kind === "offRoute";
  return spokenKind === null && (hasRejoined || isWithin(CUE_LEADS.prepare))
    ? { ...next, kind: "prepare" }
    : null;
}

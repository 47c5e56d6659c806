import { forEachInSlices } from "@/lib/async/slices";
import { getBearingDeg, wrapAngleDeg } from "@/lib/geo/coordinates";

import { getLengthM, getPointAt, type Maneuver, type RoutePoint, type RouteStep } from "./route";

/** A junction changes the direction within this distance on each side; a bend takes longer. */
const TURN_ARM_M = 15;
const MIN_TURN_SPACING_M = 2 * TURN_ARM_M;
const MIN_ANGLES_DEG = { slight: 40, normal: 55, sharp: 125, uTurn: 165 };

function classifyTurn(angleDeg: number): Maneuver {
  const magnitudeDeg = Math.abs(angleDeg);
  const isRight = angleDeg > 0;
  if (magnitudeDeg >= MIN_ANGLES_DEG.uTurn) return "uTurn";
  if (magnitudeDeg >= MIN_ANGLES_DEG.sharp) return isRight ? "sharpRight" : "sharpLeft";
  if (magnitudeDeg >= MIN_ANGLES_DEG.normal) return isRight ? "right" : "left";
  return isRight ? "slightRight" : "slightLeft";
}

interface Turn {
  offsetM: number;
  angleDeg: number;
}

/** Adds `point` to `turns` if the direction changes there. Of several close together, the sharpest counts. */
function collectTurn(turns: Turn[], points: readonly RoutePoint[], point: RoutePoint): void {
  const { offsetM } = point;
  if (offsetM < TURN_ARM_M || offsetM > getLengthM(points) - TURN_ARM_M) return;
  const angleDeg = wrapAngleDeg(
    getBearingDeg(point, getPointAt(points, offsetM + TURN_ARM_M)) -
      getBearingDeg(getPointAt(points, offsetM - TURN_ARM_M), point),
  );
  if (Math.abs(angleDeg) < MIN_ANGLES_DEG.slight) return;

  const previous = turns.at(-1);
  if (!previous || offsetM - previous.offsetM >= MIN_TURN_SPACING_M) {
    turns.push({ offsetM, angleDeg });
  } else if (Math.abs(angleDeg) > Math.abs(previous.angleDeg)) {
    turns[turns.length - 1] = { offsetM, angleDeg };
  }
}

function toRouteStep({ offsetM, angleDeg }: Turn): RouteStep {
  return { offsetM, maneuver: classifyTurn(angleDeg), instruction: null };
}

/** The abrupt changes of direction along `points`. */
export function deriveTurns(points: readonly RoutePoint[]): RouteStep[] {
  const turns: Turn[] = [];
  for (const point of points) collectTurn(turns, points, point);
  return turns.map(toRouteStep);
}

/** Like `deriveTurns`, for a long route: it examines only `candidates`, and does not block the event loop. */
export async function deriveTurnsInSlices(
  points: readonly RoutePoint[],
  candidates: readonly RoutePoint[],
): Promise<RouteStep[]> {
  const turns: Turn[] = [];
  await forEachInSlices(candidates, (point) => collectTurn(turns, points, point));
  return turns.map(toRouteStep);
}

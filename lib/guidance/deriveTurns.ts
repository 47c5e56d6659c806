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

/**
 * The abrupt changes of direction along `points`, of which only `candidates` are examined.
 * Of several close together, the sharpest counts.
 */
export function deriveTurns(points: readonly RoutePoint[], candidates = points): RouteStep[] {
  const lengthM = getLengthM(points);
  const turns: { offsetM: number; angleDeg: number }[] = [];
  for (const point of candidates) {
    const { offsetM } = point;
    if (offsetM < TURN_ARM_M || offsetM > lengthM - TURN_ARM_M) continue;
    const angleDeg = wrapAngleDeg(
      getBearingDeg(point, getPointAt(points, offsetM + TURN_ARM_M)) -
        getBearingDeg(getPointAt(points, offsetM - TURN_ARM_M), point),
    );
    if (Math.abs(angleDeg) < MIN_ANGLES_DEG.slight) continue;

    const previous = turns.at(-1);
    if (!previous || offsetM - previous.offsetM >= MIN_TURN_SPACING_M) {
      turns.push({ offsetM, angleDeg });
    } else if (Math.abs(angleDeg) > Math.abs(previous.angleDeg)) {
      turns[turns.length - 1] = { offsetM, angleDeg };
    }
  }
  return turns.map(({ offsetM, angleDeg }) => ({
    offsetM,
    maneuver: classifyTurn(angleDeg),
    instruction: null,
  }));
}

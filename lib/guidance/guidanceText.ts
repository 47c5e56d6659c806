import type { Localization } from "@/lib/format/localization";
import { roundDistance } from "@/lib/geo/shortDistance";
import type { DistanceUnit } from "@/lib/units/units";

import type { Cue } from "./cues";
import type { RouteStep } from "./route";

const SPOKEN_INCREMENT_M = 50;

export function formatInstruction(
  { translate }: Localization,
  { instruction, maneuver }: RouteStep,
): string {
  return instruction ?? translate(`guidance.maneuvers.${maneuver}`);
}

export function formatCue(
  localization: Localization,
  distanceUnit: DistanceUnit,
  cue: Cue,
): string {
  const { translate } = localization;
  if (!("step" in cue)) return translate(`guidance.spoken.${cue.kind}`);
  const instruction = formatInstruction(localization, cue.step);
  if (cue.kind === "turn") return instruction;

  const distanceM = Math.round(cue.distanceM / SPOKEN_INCREMENT_M) * SPOKEN_INCREMENT_M;
  const { value, unit } = roundDistance(distanceM, distanceUnit);
  return translate(`guidance.spoken.${unit}`, { count: value, instruction });
}

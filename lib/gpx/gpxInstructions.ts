import { forEachInSlices } from "@/lib/async/slices";
import type { Coordinates } from "@/lib/geo/coordinates";
import type { Maneuver } from "@/lib/guidance/route";

import {
  type GpxDocument,
  type GpxPoint,
  type GpxTrackSegment,
  toGpxCoordinates,
} from "./gpxDocument";

export interface GpxInstruction {
  position: Coordinates;
  maneuver: Maneuver;
  instruction: string | null;
}

const MAX_INSTRUCTION_LENGTH = 160;

/** GraphHopper's numbers, OsmAnd's and BRouter's abbreviations, and the words of cue sheets. */
const CODE_PATTERNS: [Maneuver, RegExp][] = [
  ["straight", /^(0|C|straight)$/i],
  ["slightLeft", /^(-1|TSLL|slight.?left|left.?slight)$/i],
  ["left", /^(-2|TL|left)$/i],
  ["sharpLeft", /^(-3|TSHL|sharp.?left|left.?sharp)$/i],
  ["keepLeft", /^(-7|KL|keep.?left)$/i],
  ["slightRight", /^(1|TSLR|slight.?right|right.?slight)$/i],
  ["right", /^(2|TR|right)$/i],
  ["sharpRight", /^(3|TSHR|sharp.?right|right.?sharp)$/i],
  ["keepRight", /^(7|KR|keep.?right)$/i],
  ["uTurn", /^(-98|-?8|TR?U|u.?turn)$/i],
  ["roundabout", /^(-?6|RN[DL]B-?\d*)$/i],
];

/** Words of written instructions in English, German, French, Spanish, Italian and Dutch. */
const WORD_PATTERNS: [Maneuver, RegExp][] = [
  ["roundabout", /\b(roundabout|kreisverkehr|rond-point|rotonda|rotatoria|rotonde)\b/i],
  ["uTurn", /\b(u-turn|wenden|demi-tour)\b/i],
  ["straight", /\b(straight|continue onto|geradeaus|tout droit|recto|dritto|rechtdoor)\b/i],
  ["slightLeft", /\b((slight|keep|bear) left|(halb|leicht) links|links halten)\b/i],
  ["slightRight", /\b((slight|keep|bear) right|(halb|leicht) rechts|rechts halten)\b/i],
  ["left", /\b(left|links|linksaf|gauche|izquierda|sinistra)\b/i],
  ["right", /\b(right|rechts|rechtsaf|droite|derecha|destra)\b/i],
];

function findCodedManeuver(codes: string[]): Maneuver | undefined {
  return CODE_PATTERNS.find(([, pattern]) => codes.some((code) => pattern.test(code)))?.[0];
}

/** The earliest word decides, since a later one can belong to a street name. */
function findWrittenManeuver(text: string): Maneuver | undefined {
  return WORD_PATTERNS.map(([maneuver, pattern]) => ({ maneuver, index: text.search(pattern) }))
    .filter(({ index }) => index >= 0)
    .sort((first, second) => first.index - second.index)[0]?.maneuver;
}

function readPointInstruction(
  point: GpxPoint,
  acceptsWrittenManeuver: boolean,
): GpxInstruction | null {
  const text = (point.desc || point.cmt).slice(0, MAX_INSTRUCTION_LENGTH);
  // Via points are often named "1" or "C", which are not turn codes there.
  const labels = [point.type, point.sym, point.name].filter((label) => label.length > 3);
  const maneuver =
    findCodedManeuver([point.extensions.sign, point.extensions.turn, ...labels]) ??
    (acceptsWrittenManeuver ? findWrittenManeuver(text) : undefined);
  if (!maneuver) return null;

  const isSentence = text !== "" && !findCodedManeuver([text]);
  return {
    position: toGpxCoordinates(point),
    maneuver,
    instruction: isSentence ? text.charAt(0).toUpperCase() + text.slice(1) : null,
  };
}

/** Empty unless most of `points` are instructions: "Café on the left" does not make a cue sheet. */
async function listPointInstructions(
  points: GpxPoint[],
  acceptsWrittenManeuver: boolean,
): Promise<GpxInstruction[]> {
  const instructions: GpxInstruction[] = [];
  await forEachInSlices(points, (point) => {
    const instruction = readPointInstruction(point, acceptsWrittenManeuver);
    if (instruction) instructions.push(instruction);
  });
  return instructions.length * 2 >= points.length ? instructions : [];
}

/**
 * Consecutive OsmAnd roads share a track point, but legs can each have their own copy of it.
 * The `startTrkptIdx` attribute does not always count those copies, so the indices are computed.
 */
function listRoadInstructions(
  { trkpt, extensions }: GpxTrackSegment,
  viaPoints: GpxPoint[],
): GpxInstruction[] {
  const roads = extensions.route.segment;
  const hasCopies = roads.reduce((sum, road) => sum + Number(road.length) - 1, 1) < trkpt.length;
  const legStartIndices = new Set(viaPoints.map((point) => Number(point.extensions.trkpt_idx)));
  const instructions: GpxInstruction[] = [];
  let pointIndex = 0;
  for (const road of roads) {
    const maneuver = findCodedManeuver([road.turnType]);
    const point = trkpt[pointIndex];
    if (maneuver && point)
      instructions.push({ position: toGpxCoordinates(point), maneuver, instruction: null });
    pointIndex += Number(road.length) - 1;
    if (hasCopies && legStartIndices.has(pointIndex + 1)) pointIndex++;
  }
  return instructions;
}

/** The file's own turn instructions in order, from the first source that has any. */
export async function listGpxInstructions(document: GpxDocument): Promise<GpxInstruction[]> {
  const routePoints = document.rte.flatMap(({ rtept }) => rtept);
  const sources = [
    await listPointInstructions(routePoints, true),
    document.trk
      .flatMap(({ trkseg }) => trkseg)
      .flatMap((segment, index) => listRoadInstructions(segment, document.rte[index]?.rtept ?? [])),
    await listPointInstructions(document.wpt, false),
  ];
  return sources.find((instructions) => instructions.length > 0) ?? [];
}

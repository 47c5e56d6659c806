import { decode, encode } from "@googlemaps/polyline-codec";
import simplify from "simplify-js";

import { forEachSlice } from "@/lib/async/slices";

import { type Coordinates, createLocalProjection } from "./coordinates";

/** Douglas-Peucker is recursive and quadratic at worst, so a long path is simplified in chunks. */
const CHUNK_SIZE = 1000;

/** The encoded polyline format, precise to about a metre. */
export function encodePath(points: readonly Coordinates[]): string {
  return encode(points.map(({ latitude, longitude }) => [latitude, longitude]));
}

export function decodePath(encodedPath: string): Coordinates[] {
  return decode(encodedPath).map(([latitude, longitude]) => ({ latitude, longitude }));
}

/** The subset of `points` whose line stays within `toleranceM` of the original. */
export function simplifyPath<Point extends Coordinates>(
  points: readonly Point[],
  toleranceM: number,
): Point[] {
  const [origin] = points;
  if (!origin) return [];
  const projectPoint = createLocalProjection(origin);
  const keptPoints = [origin];
  for (let startIndex = 0; startIndex < points.length - 1; startIndex += CHUNK_SIZE) {
    const chunk = points
      .slice(startIndex, startIndex + CHUNK_SIZE + 1)
      .map((point) => ({ point, vertex: projectPoint(point) }));
    const vertices = chunk.map(({ vertex }) => vertex);
    const keptVertices = new Set(simplify(vertices, toleranceM, true));
    for (const { point, vertex } of chunk.slice(1)) {
      if (keptVertices.has(vertex)) keptPoints.push(point);
    }
  }
  return keptPoints;
}

/** Like `simplifyPath`, without blocking the event loop. */
export async function simplifyPathInSlices<Point extends Coordinates>(
  points: readonly Point[],
  toleranceM: number,
): Promise<Point[]> {
  const keptPoints = points.slice(0, 1);
  await forEachSlice(points.length - 1, CHUNK_SIZE, (startIndex, endIndex) =>
    keptPoints.push(...simplifyPath(points.slice(startIndex, endIndex + 1), toleranceM).slice(1)),
  );
  return keptPoints;
}

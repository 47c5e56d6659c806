import type { Coordinates } from "@/lib/geo/coordinates";
import { createPoint } from "@/test/drives";

/** A junction of the generated town's street grid. */
export type Junction = [column: number, row: number];

const BLOCK_LENGTH_M = 420;
const POINTS_PER_BLOCK = 6;

/** Skews and bends the grid, so that its streets look like real ones. */
export function locateGridPoint(column: number, row: number): Coordinates {
  return createPoint(
    BLOCK_LENGTH_M * (column - 0.12 * row + 0.22 * Math.sin(row * 0.9 + column * 0.5)),
    BLOCK_LENGTH_M * (row + 0.16 * column + 0.22 * Math.sin(column * 0.8 - row * 0.4)),
  );
}

/** The streets through `junctions`, each of which shares a row or a column with the one before. */
export function traceStreets(junctions: readonly Junction[]): Coordinates[] {
  return junctions.flatMap(([column, row], index) => {
    const [nextColumn, nextRow] = junctions[index + 1] ?? [column, row];
    const pointCount = Math.max(
      1,
      Math.hypot(nextColumn - column, nextRow - row) * POINTS_PER_BLOCK,
    );
    return Array.from({ length: pointCount }, (_, pointIndex) => {
      const ratio = pointIndex / pointCount;
      return locateGridPoint(column + (nextColumn - column) * ratio, row + (nextRow - row) * ratio);
    });
  });
}

/** From Home to the Office: the fake planner's route, and the drive that the browser replays. */
export const COMMUTE_PATH = traceStreets([
  [0, 0],
  [0, 2],
  [1, 2],
  [1, 5],
  [5, 5],
  [5, 9],
  [9, 9],
]);

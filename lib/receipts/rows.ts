import type { ReceiptRow } from "./receiptFields";

/** A run of text and its box, in pixels from the top left corner of the image. */
export interface RecognizedLine extends ReceiptRow {
  left: number;
  top: number;
  right: number;
  bottom: number;
  /** Pixels down per pixel to the right. Absent when the recognizer reports no baseline. */
  slope?: number;
}

function getMedianSlope(lines: readonly RecognizedLine[]): number {
  const slopes = lines.map(({ slope = 0 }) => slope).sort((first, second) => first - second);
  return slopes[Math.floor(slopes.length / 2)] ?? 0;
}

/** `line` with the vertical position and text height that it has once `slope` is removed. */
function deskewLine(line: RecognizedLine, slope: number) {
  const { left, top, right, bottom } = line;
  return {
    ...line,
    centerY: (top + bottom - slope * (left + right)) / 2,
    height: bottom - top - Math.abs(slope) * (right - left),
  };
}

type DeskewedLine = ReturnType<typeof deskewLine>;

function areSideBySide(first: DeskewedLine, second: DeskewedLine): boolean {
  const tolerance = Math.max(first.height, second.height) / 2;
  const overlapWidth = Math.min(first.right, second.right) - Math.max(first.left, second.left);
  return Math.abs(first.centerY - second.centerY) <= tolerance && overlapWidth <= tolerance;
}

/** Joins lines that are printed side by side, such as a label and its value, top row first. */
export function buildRows(lines: readonly RecognizedLine[]): ReceiptRow[] {
  const slope = getMedianSlope(lines);
  const sortedLines = lines
    .map((line) => deskewLine(line, slope))
    .sort((first, second) => first.centerY - second.centerY);

  const rows: DeskewedLine[][] = [];
  for (const line of sortedLines) {
    const lastRow = rows.at(-1);
    if (lastRow?.every((other) => areSideBySide(line, other))) lastRow.push(line);
    else rows.push([line]);
  }
  return rows.map((row) => ({
    text: row
      .sort((first, second) => first.left - second.left)
      .map(({ text }) => text.trim())
      .join(" "),
    confidence: Math.min(...row.map(({ confidence }) => confidence)),
  }));
}

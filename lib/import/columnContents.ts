import { findRecordKind } from "./cells/costNames";
import { isFillLevel } from "./cells/flags";
import { findFuelType } from "./cells/fuelNames";
import { isBlank } from "./cells/keywords";
import { parseNumberCell } from "./cells/numbers";
import { countReversals, findMedian, groupItems } from "./collections";
import type { CsvRow } from "./csvRows";
import { getCell } from "./source";

const MAX_ODOMETER_REVERSAL_RATIO = 0.2;
/** Fewer rows do not show whether a column stays level. */
export const MIN_SPREAD_ROW_COUNT = 5;

export function hasMostly(
  rows: CsvRow[],
  index: number | undefined,
  isMatch: (cell: string) => boolean,
) {
  const cells = rows.map((row) => getCell(row, index)).filter((cell) => !isBlank(cell));
  return cells.filter(isMatch).length > cells.length / 2;
}

/** Both values of a cell, since the decimal separator is not known yet. Zero when it is no number. */
function listCellValues(row: CsvRow, index: number | undefined): number[] {
  const cell = getCell(row, index);
  return [parseNumberCell(cell, "point") ?? 0, parseNumberCell(cell, "comma") ?? 0];
}

/** Each vehicle's odometer moves one way through the file; trip distances go up and down. */
function isOdometerColumn(rows: CsvRow[], index?: number, vehicleIndex?: number): boolean {
  let reversalCount = 0;
  for (const vehicleRows of groupItems(rows, (row) => getCell(row, vehicleIndex)).values()) {
    const values = vehicleRows.map((row) => Math.max(...listCellValues(row, index)));
    reversalCount += countReversals(values.filter((value) => value > 0));
  }
  return reversalCount <= rows.length * MAX_ODOMETER_REVERSAL_RATIO;
}

/** "Mileage" and "km" can each be the odometer, a trip distance or an efficiency. The odometer is the largest. */
export function findOdometerColumn(
  rows: CsvRow[],
  candidates: (number | undefined)[],
  vehicleIndex?: number,
) {
  const getMedianValue = (index?: number) =>
    findMedian(rows.map((row) => Math.max(...listCellValues(row, index))).filter(Boolean)) ?? 0;
  return candidates
    .filter((index) => index !== undefined && isOdometerColumn(rows, index, vehicleIndex))
    .sort((first, second) => getMedianValue(second) - getMedianValue(first))[0];
}

/** The median relative change between consecutive `values`. */
function measureSpread(values: number[]): number {
  const changes = values.map((value, index) =>
    Math.abs(Math.log(value / (values[index - 1] ?? value))),
  );
  return findMedian(changes.slice(1)) ?? 0;
}

/** A unit price stays level while the amount varies. With few rows, it is the smaller number. */
export function isUnitPriceColumn(rows: CsvRow[], index?: number, amountIndex?: number): boolean {
  const pairs = rows
    .map((row) => ({
      price: Math.min(...listCellValues(row, index)),
      amount: Math.min(...listCellValues(row, amountIndex)),
    }))
    .filter(({ price, amount }) => price > 0 && amount > 0);
  const prices = pairs.map(({ price }) => price);
  const ratios = pairs.map(({ price, amount }) => price / amount);
  // Round sums are what people ask for at the pump.
  if (prices.every((price) => price % 10 === 0)) return false;
  if (pairs.length < MIN_SPREAD_ROW_COUNT) return ratios.every((ratio) => ratio < 1);
  return measureSpread(prices) < measureSpread(ratios);
}

/** What a column named "Type" holds: "Partial", "Service" or "Diesel". */
export function findTypeField(rows: CsvRow[], index?: number) {
  if (hasMostly(rows, index, isFillLevel)) return "isFull";
  if (rows.some((row) => findRecordKind(getCell(row, index)))) return "recordKind";
  return hasMostly(rows, index, (cell) => findFuelType(cell) !== null) ? "fuelType" : null;
}

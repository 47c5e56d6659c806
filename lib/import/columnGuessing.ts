import { findRecordKind } from "./cells/costNames";
import { isDateCell } from "./cells/dates";
import { isFillLevel } from "./cells/flags";
import { findFuelType } from "./cells/fuelNames";
import { isBlank } from "./cells/keywords";
import { parseNumberCell } from "./cells/numbers";
import { countReversals, findMedian, groupItems } from "./collections";
import type { CsvRow } from "./csvRows";
import { findHeaderMeaning, type HeaderMeaning } from "./headerNames";
import { type ColumnMapping, type Columns, getCell, type Table } from "./source";

const SAMPLE_ROW_COUNT = 200;
const MAX_ODOMETER_REVERSAL_RATIO = 0.2;
const MIN_SPREAD_ROW_COUNT = 5;

/** The index of the closest header for each meaning. */
export function matchHeaders(header: readonly string[]): Partial<Record<HeaderMeaning, number>> {
  const matches = header.flatMap((name, index) => {
    const match = name === "" ? null : findHeaderMeaning(name);
    return match ? [{ ...match, index }] : [];
  });
  const indexes: Partial<Record<HeaderMeaning, number>> = {};
  for (const { meaning, index } of matches.sort((first, second) => first.rank - second.rank)) {
    indexes[meaning] ??= index;
  }
  return indexes;
}

function hasMostly(rows: CsvRow[], index: number | undefined, isMatch: (cell: string) => boolean) {
  const cells = rows.map((row) => getCell(row, index)).filter((cell) => !isBlank(cell));
  return cells.filter(isMatch).length > cells.length / 2;
}

/** Both values of a cell, since the decimal separator is not known yet. Zero when it is no number. */
function listCellValues(row: CsvRow, index: number | undefined): number[] {
  const cell = getCell(row, index);
  return [parseNumberCell(cell, "point") ?? 0, parseNumberCell(cell, "comma") ?? 0];
}

/** Each vehicle's odometer moves one way through the file; trip distances go up and down. */
function isOdometerColumn(rows: CsvRow[], index: number, vehicleIndex?: number): boolean {
  let reversalCount = 0;
  for (const vehicleRows of groupItems(rows, (row) => getCell(row, vehicleIndex)).values()) {
    const values = vehicleRows.map((row) => Math.max(...listCellValues(row, index)));
    reversalCount += countReversals(values.filter((value) => value > 0));
  }
  return reversalCount <= rows.length * MAX_ODOMETER_REVERSAL_RATIO;
}

/** The median relative change between consecutive `values`. */
function measureSpread(values: number[]): number {
  const changes = values.map((value, index) =>
    Math.abs(Math.log(value / (values[index - 1] ?? value))),
  );
  return findMedian(changes.slice(1)) ?? 0;
}

/** A unit price stays level while the amount varies. With few rows, it is the smaller number. */
function isUnitPriceColumn(rows: CsvRow[], index: number, amountIndex?: number): boolean {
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

function resolveTypeColumn(rows: CsvRow[], index: number): Columns {
  if (hasMostly(rows, index, isFillLevel)) return { isFull: index };
  if (rows.some((row) => findRecordKind(getCell(row, index)))) return { recordKind: index };
  return hasMostly(rows, index, (cell) => findFuelType(cell) !== null) ? { fuelType: index } : {};
}

/** Guesses what a table holds from its headers, and from its cells where a header is vague. */
export function guessColumns(table: Table): ColumnMapping {
  const rows = table.rows.slice(0, SAMPLE_ROW_COUNT);
  const {
    vaguePrice,
    vagueAmount,
    vagueDistance,
    vagueFuel,
    vagueType,
    description,
    ignored,
    day,
    month,
    year,
    ...namedColumns
  } = matchHeaders(table.header);
  const columns: Columns = namedColumns;

  if (columns.date === undefined) {
    const dateIndex = table.header.findIndex((_, index) => hasMostly(rows, index, isDateCell));
    Object.assign(columns, dateIndex >= 0 ? { date: dateIndex } : { day, month, year });
  }

  const isFuelNumeric = hasMostly(
    rows,
    vagueFuel,
    (cell) => parseNumberCell(cell, "point") !== null,
  );
  columns[isFuelNumeric ? "amount" : "fuelType"] ??= vagueFuel;

  if (vagueDistance !== undefined) {
    const isOdometer =
      columns.odometer === undefined && isOdometerColumn(rows, vagueDistance, columns.vehicle);
    columns[isOdometer ? "odometer" : "tripDistance"] ??= vagueDistance;
  }

  const typeColumns = vagueType === undefined ? {} : resolveTypeColumn(rows, vagueType);
  const { amount, unitPrice, isFull, isPartial, fuelType } = { ...typeColumns, ...columns };
  const hasAmountBesideCost =
    vagueAmount !== undefined && (columns.total ?? vaguePrice) !== undefined;
  const hasFuelColumn =
    hasAmountBesideCost ||
    (amount ?? unitPrice ?? isFull ?? isPartial ?? fuelType ?? typeColumns.fuelType) !== undefined;
  const type = columns.type ?? description ?? vagueType ?? columns.title;
  if (!hasFuelColumn && type !== undefined) {
    const total = columns.total ?? vaguePrice ?? vagueAmount;
    const title = columns.title ?? description;
    return { kind: "cost", columns: { ...typeColumns, ...columns, type, total, title } };
  }

  columns[amount === undefined ? "amount" : "total"] ??= vagueAmount;
  if (vaguePrice !== undefined) {
    const isUnitPrice =
      columns.total !== undefined ||
      (unitPrice === undefined && isUnitPriceColumn(rows, vaguePrice, columns.amount));
    columns[isUnitPrice ? "unitPrice" : "total"] ??= vaguePrice;
  }
  columns.notes ??= description;
  columns.fuelType ??= typeColumns.fuelType;
  return { kind: "fuel", columns: { ...typeColumns, ...columns } };
}

import { findRecordKind } from "./cells/costNames";
import { isDateCell } from "./cells/dates";
import { isFillLevel } from "./cells/flags";
import { findFuelType } from "./cells/fuelNames";
import { isBlank } from "./cells/keywords";
import { parseNumberCell } from "./cells/numbers";
import { countReversals, findMedian, groupItems } from "./collections";
import type { CsvRow } from "./csvRows";
import { findHeaderMeaning, type HeaderMeaning } from "./headerNames";
import {
  type ColumnMapping,
  type Columns,
  getCell,
  hasContent,
  isAssignableField,
  type Table,
} from "./source";

const SAMPLE_ROW_COUNT = 200;
const MAX_ODOMETER_REVERSAL_RATIO = 0.2;
const MIN_SPREAD_ROW_COUNT = 5;

type HeaderIndexes = Partial<Record<HeaderMeaning, number>>;

/** The index of the closest header for each meaning. */
export function matchHeaders(header: readonly string[]): HeaderIndexes {
  const matches = header.flatMap((name, index) => {
    const match = name === "" ? null : findHeaderMeaning(name);
    return match ? [{ ...match, index }] : [];
  });
  const indexes: HeaderIndexes = {};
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
function isOdometerColumn(rows: CsvRow[], index?: number, vehicleIndex?: number): boolean {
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
function isUnitPriceColumn(rows: CsvRow[], index?: number, amountIndex?: number): boolean {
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
function findTypeField(rows: CsvRow[], index?: number) {
  if (hasMostly(rows, index, isFillLevel)) return "isFull";
  if (rows.some((row) => findRecordKind(getCell(row, index)))) return "recordKind";
  return hasMostly(rows, index, (cell) => findFuelType(cell) !== null) ? "fuelType" : null;
}

/** Where headers share a meaning, a column with content is preferred. */
function matchTableHeaders({ header, rows }: Table): HeaderIndexes {
  const namesWithContent = header.map((name, index) => (hasContent(rows, index) ? name : ""));
  return { ...matchHeaders(header), ...matchHeaders(namesWithContent) };
}

function guessDateColumns(
  { header, rows }: Table,
  { date, day, month, year }: HeaderIndexes,
): Columns {
  const index =
    date ?? header.findIndex((_, columnIndex) => hasMostly(rows, columnIndex, isDateCell));
  return index >= 0 ? { date: index } : { day, month, year };
}

/** The columns that mean the same in a table of fill-ups and in one of costs. */
function guessSharedColumns(table: Table, indexes: HeaderIndexes): Columns {
  const { rows } = table;
  const { vagueFuel, vagueDistance, vagueType } = indexes;
  const { day, month, year, ...columns }: Columns = Object.fromEntries(
    Object.entries(indexes).filter(([meaning]) => isAssignableField(meaning)),
  );
  const isFuelNumeric = hasMostly(
    rows,
    vagueFuel,
    (cell) => parseNumberCell(cell, "point") !== null,
  );
  columns[isFuelNumeric ? "amount" : "fuelType"] ??= vagueFuel;
  const isOdometer =
    columns.odometer === undefined && isOdometerColumn(rows, vagueDistance, columns.vehicle);
  columns[isOdometer ? "odometer" : "tripDistance"] ??= vagueDistance;
  const typeField = findTypeField(rows, vagueType);
  if (typeField) columns[typeField] ??= vagueType;
  return { ...columns, ...guessDateColumns(table, indexes) };
}

function hasFuelColumn(columns: Columns, { vagueAmount, vaguePrice }: HeaderIndexes): boolean {
  const { amount, unitPrice, isFull, isPartial, fuelType, total } = columns;
  const hasAmountBesideCost = vagueAmount !== undefined && (total ?? vaguePrice) !== undefined;
  return (
    hasAmountBesideCost || (amount ?? unitPrice ?? isFull ?? isPartial ?? fuelType) !== undefined
  );
}

/** Guesses what a table holds from its headers, and from its cells where a header is vague. */
export function guessColumns({ header, rows: allRows }: Table): ColumnMapping {
  const rows = allRows.slice(0, SAMPLE_ROW_COUNT);
  const indexes = matchTableHeaders({ header, rows });
  const { vaguePrice, vagueAmount, vagueType, description } = indexes;
  const columns = guessSharedColumns({ header, rows }, indexes);

  const type = columns.type ?? vagueType ?? description ?? columns.title;
  if (type !== undefined && !hasFuelColumn(columns, indexes)) {
    const total = columns.total ?? vaguePrice ?? vagueAmount;
    return {
      kind: "cost",
      columns: { ...columns, type, total, title: columns.title ?? description },
    };
  }

  columns[columns.amount === undefined ? "amount" : "total"] ??= vagueAmount;
  const isUnitPrice =
    columns.total !== undefined ||
    (columns.unitPrice === undefined && isUnitPriceColumn(rows, vaguePrice, columns.amount));
  columns[isUnitPrice ? "unitPrice" : "total"] ??= vaguePrice;
  columns.notes ??= description;
  return { kind: "fuel", columns };
}

import { isDateCell } from "./cells/dates";
import { parseNumberCell } from "./cells/numbers";
import {
  findOdometerColumn,
  findTypeField,
  hasMostly,
  isUnitPriceColumn,
  MIN_SPREAD_ROW_COUNT,
} from "./columnContents";
import { findHeaderMeaning, type HeaderMeaning } from "./headerNames";
import {
  type ColumnMapping,
  type Columns,
  hasContent,
  isAssignableField,
  type Table,
} from "./source";

const SAMPLE_ROW_COUNT = 200;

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
  const { vagueFuel, vagueDistance, vagueMileage, vagueCost, vagueType } = indexes;
  const { day, month, year, ...columns }: Columns = Object.fromEntries(
    Object.entries(indexes).filter(([meaning]) => isAssignableField(meaning)),
  );
  const isFuelNumeric = hasMostly(
    rows,
    vagueFuel,
    (cell) => parseNumberCell(cell, "point") !== null,
  );
  columns[isFuelNumeric ? "amount" : "fuelType"] ??= vagueFuel;
  columns.total ??= vagueCost;
  columns.odometer ??= findOdometerColumn(rows, [vagueMileage, vagueDistance], columns.vehicle);
  if (vagueDistance !== columns.odometer) columns.tripDistance ??= vagueDistance;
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
  const { vaguePrice, vagueCost, vagueAmount, vagueType, description } = indexes;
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
  const hasLoneCost =
    vagueCost !== undefined && columns.total === vagueCost && columns.unitPrice === undefined;
  if (
    hasLoneCost &&
    rows.length >= MIN_SPREAD_ROW_COUNT &&
    isUnitPriceColumn(rows, vagueCost, columns.amount)
  ) {
    columns.unitPrice = vagueCost;
    columns.total = undefined;
  }
  columns.notes ??= description;
  return { kind: "fuel", columns };
}

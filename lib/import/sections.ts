import { isDateCell } from "./cells/dates";
import { toKeywords } from "./cells/keywords";
import { findDistanceUnit, findQuantityUnit } from "./cells/units";
import { matchHeaders } from "./columnGuessing";
import type { CsvRow } from "./csvRows";
import type { Problem } from "./problems";
import { getCell, type Table } from "./source";

const MAX_HEADER_INDEX = 50;
const MIN_RECORD_CELL_COUNT = 3;
/** Excludes comments such as "# Exported: 2026-01-05". */
const SECTION_MARKER = /^#[^:]+$/;

/** A table under a marker row such as "## Log". Rows before any marker have an empty name. */
export interface Section extends Table {
  name: string;
  line: number;
  /** The rows above the header, such as a title. */
  preamble: CsvRow[];
}

const listFilledCells = ({ cells }: CsvRow) => cells.filter((cell) => cell !== "");

function isRecordRow(row: CsvRow): boolean {
  const cells = listFilledCells(row);
  return cells.length >= MIN_RECORD_CELL_COUNT && cells.some(isDateCell);
}

function countKnownNames(row: CsvRow): number {
  if (isRecordRow(row)) return 0;
  return Object.keys(matchHeaders(row.cells.filter((cell) => !/^\d/.test(cell)))).length;
}

/** The row with the most known column names or, with none, the one above the first record. -1 when there is no header. */
function findHeaderIndex(rows: CsvRow[]): number {
  const topRows = rows.slice(0, MAX_HEADER_INDEX);
  const nameCounts = topRows.map(countKnownNames);
  const maxNameCount = Math.max(...nameCounts);
  if (maxNameCount > 1) return nameCounts.indexOf(maxNameCount);
  const firstRecordIndex = topRows.findIndex(isRecordRow);
  return firstRecordIndex < 0 ? 0 : firstRecordIndex - 1;
}

function isUnitsRow(row: CsvRow | undefined): boolean {
  const cells = row?.cells ?? [];
  return (
    !cells.some((cell) => /^\d/.test(cell)) &&
    cells.some((cell) => findDistanceUnit(cell) ?? findQuantityUnit(cell))
  );
}

/** Finds the header of `rows`. A row of units below it becomes part of the column names. */
export function toSection(rows: CsvRow[], name = "", line = 1): Section {
  const headerIndex = findHeaderIndex(rows);
  const unitsRow = isUnitsRow(rows[headerIndex + 1]) ? rows[headerIndex + 1] : undefined;
  const names = rows[headerIndex]?.cells ?? rows[0]?.cells.map(() => "") ?? [];
  return {
    name,
    line,
    header: names.map((columnName, index) => {
      const unit = getCell(unitsRow, index).replace(/^[([]|[)\]]$/g, "");
      return unit === "" ? columnName : `${columnName} (${unit})`;
    }),
    rows: rows.slice(headerIndex + (unitsRow ? 2 : 1)),
    preamble: rows.slice(0, Math.max(headerIndex, 0)),
  };
}

export function splitSections(rows: CsvRow[]): Section[] {
  const groups: { name: string; line: number; rows: CsvRow[] }[] = [
    { name: "", line: 1, rows: [] },
  ];
  for (const row of rows) {
    const firstCell = getCell(row, 0);
    if (SECTION_MARKER.test(firstCell) && listFilledCells(row).length === 1) {
      groups.push({ name: firstCell.replace(/^#+\s*/, ""), line: row.line, rows: [] });
    } else {
      groups.at(-1)?.rows.push(row);
    }
  }
  return groups
    .filter((group) => group.rows.length > 0)
    .map((group) => toSection(group.rows, group.name, group.line));
}

/** The index of the column that has one of `names`, ignoring case, spacing and a bracketed suffix. */
export function findColumn({ header }: Table, ...names: string[]): number | undefined {
  const toKey = (name: string) => toKeywords(name.replace(/\(.*/, "")).replaceAll(" ", "");
  const keys = names.map(toKey);
  const index = header.findIndex((name) => keys.includes(toKey(name)));
  return index < 0 ? undefined : index;
}

export function hasColumns(table: Table, names: readonly string[]): boolean {
  return names.every((name) => findColumn(table, name) !== undefined);
}

export function reportPreamble({ preamble }: Section): Problem[] {
  return preamble.map((row) => ({
    line: row.line,
    cause: "preamble",
    value: listFilledCells(row).join(" "),
  }));
}

export function reportUnusedSection({ name, line, header, rows }: Section): Problem[] {
  const value = name || header.join(" ").trim();
  return rows.length === 0 ? [] : [{ line, cause: "unusedSection", value, count: rows.length }];
}

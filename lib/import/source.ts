import type { DispensedFuel } from "@/lib/fuel/fuelTypes";
import type { DistanceUnit } from "@/lib/units/units";

import { isBlank } from "./cells/keywords";
import type { QuantityUnit } from "./cells/units";
import type { CsvRow } from "./csvRows";
import type { Problem } from "./problems";

const DATE_PART_FIELDS = ["time", "day", "month", "year"] as const;

/** The fields that the user can assign to columns, in display order. */
export const FIELDS_BY_KIND = {
  fuel: [
    "date",
    "odometer",
    "amount",
    "total",
    "unitPrice",
    "vehicle",
    "isFull",
    "isPartial",
    "missedPrevious",
    "fuelType",
    "location",
    "paymentMethod",
    "notes",
    "amountUnit",
    "tripDistance",
    "currency",
    ...DATE_PART_FIELDS,
  ],
  cost: [
    "date",
    "total",
    "type",
    "odometer",
    "vehicle",
    "title",
    "location",
    "notes",
    "currency",
    ...DATE_PART_FIELDS,
  ],
} as const;

export type MappingKind = keyof typeof FIELDS_BY_KIND;
export type AssignableField = (typeof FIELDS_BY_KIND)[MappingKind][number];
export type Field = AssignableField | "recordKind" | "model" | "needsReview";

/** The zero-based column index of each field that a table has. */
export type Columns = Partial<Record<Field, number>>;

export interface ColumnMapping {
  /** A "cost" table mixes services and expenses. */
  kind: MappingKind;
  columns: Columns;
}

/** Each function turns an app's own code into text that the shared cell parsers accept. */
export type Decoders = Partial<Record<Field, (cell: string, row: CsvRow) => string>>;

export interface Table {
  header: string[];
  rows: CsvRow[];
}

export interface SourceTable extends Table {
  /** A "service" table has one row for each item of a visit. */
  kind: MappingKind | "service" | "expense";
  columns: Columns;
  decoders?: Decoders;
  /** Further columns that the decoders read. */
  decoderIndexes?: (number | undefined)[];
  /** True when an odometer can have three decimals, so "160.125" need not be 160125. */
  hasPreciseOdometer?: boolean;
}

/** What a file says about a vehicle apart from its records. */
export interface VehicleProfile {
  name: string;
  make?: string;
  plate?: string;
  /** The main tank first. Capacities are in stored units. */
  tanks?: { fuelType: DispensedFuel; capacity: number | null }[];
}

export type FormatName = "brim" | "fuelio" | "drivvo" | "fuelly" | "spritmonitor" | "generic";

/** A file's tables in the terms of the one record reader. */
export interface ImportSource {
  format: FormatName;
  tables: SourceTable[];
  profiles?: VehicleProfile[];
  /** Overrides the unit in the headers. */
  distanceUnit?: DistanceUnit;
  /** Overrides the unit in the headers. Null when they state a wrong one. */
  quantityUnit?: QuantityUnit | null;
  problems: Problem[];
}

export function isAssignableField(name: string): boolean {
  return Object.values(FIELDS_BY_KIND)
    .flat()
    .some((field) => field === name);
}

export function getCell(row: CsvRow | undefined, index: number | undefined): string {
  return index === undefined ? "" : (row?.cells[index] ?? "");
}

/** False for a column of only blanks, zeros and noes. */
export function hasContent(rows: readonly CsvRow[], index: number): boolean {
  return rows.some((row) => {
    const cell = getCell(row, index);
    return !isBlank(cell) && !/^(0([.,]0+)?|no|false)$/i.test(cell);
  });
}

export function getFieldText(table: SourceTable, row: CsvRow, field: Field): string {
  const cell = getCell(row, table.columns[field]);
  return table.decoders?.[field]?.(cell, row) ?? cell;
}

export function getFieldHeader({ header, columns }: SourceTable, field: Field): string {
  return header[columns[field] ?? -1] ?? "";
}

function hasSplitDate({ day, month, year }: Columns): boolean {
  return day !== undefined && month !== undefined && year !== undefined;
}

/** The date of `row`, from one column or from separate year, month and day columns. */
export function getDateText({ columns }: SourceTable, row: CsvRow): string {
  if (columns.date !== undefined) return getCell(row, columns.date);
  const year = getCell(row, columns.year).replace(/^\d\d$/, "20$&");
  return `${year} ${getCell(row, columns.month)} ${getCell(row, columns.day)}`.trim();
}

/** The required fields that have no column. */
export function listMissingFields({
  kind,
  columns,
}: Pick<SourceTable, "kind" | "columns">): AssignableField[] {
  const hasField = (field: Field) => columns[field] !== undefined;
  const missingFields: AssignableField[] = [];
  if (!hasField("date") && !hasSplitDate(columns)) missingFields.push("date");
  if (kind !== "fuel" && !hasField("total")) missingFields.push("total");
  if (kind === "fuel" && !hasField("amount") && !(hasField("total") && hasField("unitPrice"))) {
    missingFields.push("amount");
  }
  return missingFields;
}

/** The table whose columns the user may reassign: the only one of a file that has no codes to decode. */
export function findEditableTable({ tables }: ImportSource): SourceTable | undefined {
  return tables.length === 1 ? tables.find(({ decoders }) => !decoders) : undefined;
}

/** Replaces the columns of the editable table. */
export function applyColumnMapping(source: ImportSource, mapping: ColumnMapping): ImportSource {
  return { ...source, tables: source.tables.map((table) => ({ ...table, ...mapping })) };
}

/** Gives the column at `index` to `field`, and takes it from any field that had it. */
export function assignColumn(columns: Columns, field: Field, index: number | undefined): Columns {
  const otherColumns = Object.entries(columns).filter(([, otherIndex]) => otherIndex !== index);
  return { ...Object.fromEntries(otherColumns), [field]: index };
}

import { groupItems } from "./collections";
import { findHeaderMeaning } from "./headerNames";
import type { Problem } from "./problems";
import {
  type Field,
  FIELDS_BY_KIND,
  getFieldHeader,
  getFieldText,
  hasContent,
  type ImportSource,
  type SourceTable,
} from "./source";

function listUsedIndexes({ kind, columns, decoderIndexes = [] }: SourceTable) {
  const hasCosts = kind !== "fuel" || columns.recordKind !== undefined;
  const fields: Field[] = [
    "recordKind",
    "model",
    "needsReview",
    ...(kind === "fuel" ? FIELDS_BY_KIND.fuel : []),
    ...(hasCosts ? FIELDS_BY_KIND.cost : []),
  ];
  return [...fields.map((field) => columns[field]), ...decoderIndexes];
}

/** Tables that share a header, as the fuels of a Drivvo row do, count as one. */
function reportUnusedColumns(tables: SourceTable[]): Problem[] {
  const names = [...groupItems(tables, ({ header }) => header)].flatMap(
    ([header, sharingTables]) => {
      const usedIndexes = sharingTables.flatMap(listUsedIndexes);
      const { rows } = sharingTables[0];
      return header
        .map((name, index) => name || `#${index + 1}`)
        .filter((_, index) => !usedIndexes.includes(index) && hasContent(rows, index));
    },
  );
  const value = [...new Set(names)].sort().join(", ");
  return value === "" ? [] : [{ line: null, cause: "unusedColumns", value }];
}

/** A lone "Price" or "Cost" column can hold unit prices or totals. */
function reportAssumedPrice(table: SourceTable): Problem[] {
  const { total, unitPrice } = table.columns;
  if (table.kind !== "fuel" || (total !== undefined && unitPrice !== undefined)) return [];
  const column = getFieldHeader(table, total === undefined ? "unitPrice" : "total");
  const meaning = findHeaderMeaning(column)?.meaning;
  const isAssumed = meaning === "vaguePrice" || (meaning === "vagueCost" && total === undefined);
  if (!isAssumed) return [];
  return [{ line: null, cause: total === undefined ? "assumedUnitPrice" : "assumedTotal", column }];
}

function reportForeignCurrencies(table: SourceTable, currency: string): Problem[] {
  if (table.columns.currency === undefined) return [];
  return [...groupItems(table.rows, (row) => getFieldText(table, row, "currency").toUpperCase())]
    .filter(([code]) => /^[A-Z]{3}$/.test(code) && code !== currency)
    .map(([value, rows]) => ({
      line: rows[0].line,
      cause: "foreignCurrency",
      value,
      count: rows.length,
    }));
}

/** The problems that concern whole columns. `currency` is the app's ISO 4217 code. */
export function listColumnProblems({ tables, format }: ImportSource, currency: string): Problem[] {
  return [
    ...reportUnusedColumns(tables),
    ...(format === "generic" ? tables.flatMap(reportAssumedPrice) : []),
    ...tables.flatMap((table) => reportForeignCurrencies(table, currency)),
  ];
}

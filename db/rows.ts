import { count, getTableColumns, type Placeholder, type SQL, sql } from "drizzle-orm";
import type { SQLiteColumn, SQLiteInsertValue, SQLiteTable } from "drizzle-orm/sqlite-core";

import type { Database } from "./database";

/** One slice of a long list. */
export interface Page {
  limit: number;
  offset: number;
}

/** Returns `row`, or throws when the lookup of `id` in `tableName` found none. */
export function requireRow<Row>(row: Row | undefined, tableName: string, id: string): Row {
  if (row === undefined) throw new Error(`No row in ${tableName} has id ${id}`);
  return row;
}

export function countRows(database: Database, table: SQLiteTable, condition?: SQL): number {
  return database.select({ value: count() }).from(table).where(condition).get()?.value ?? 0;
}

/** Inserts `row`, or updates the row that has its id. */
export function upsertRow<Table extends SQLiteTable & { id: SQLiteColumn }>(
  database: Database,
  table: Table,
  row: Table["$inferInsert"],
): void {
  database.insert(table).values(row).onConflictDoUpdate({ target: table.id, set: row }).run();
}

/** An insert that takes one complete row each time it runs. */
export function prepareInsert<Table extends SQLiteTable>(
  database: Database,
  table: Table,
): { run(row: Table["$inferSelect"]): unknown } {
  const placeholders: Record<string, Placeholder> = {};
  for (const key of Object.keys(getTableColumns(table))) placeholders[key] = sql.placeholder(key);
  return database
    .insert(table)
    .values(placeholders as SQLiteInsertValue<Table>)
    .prepare();
}

/** Call it inside a transaction. */
export function insertRows<Table extends SQLiteTable>(
  database: Database,
  table: Table,
  rows: readonly Table["$inferSelect"][],
): void {
  const statement = prepareInsert(database, table);
  for (const row of rows) statement.run(row);
}

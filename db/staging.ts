import { getTableColumns, getTableName, sql } from "drizzle-orm";
import { alias, type SQLiteTable } from "drizzle-orm/sqlite-core";

import { yieldToEventLoop } from "@/lib/async/yieldToEventLoop";

import { type Database, runTransaction } from "./database";
import { insertRows } from "./rows";

const BATCH_ROW_COUNT = 500;

/**
 * Collects the rows of a bulk write in TEMP tables, in batches that yield to the event loop, so
 * that the transaction which commits them is short. Call `dropTables` when done, also on failure.
 */
export function createStagingArea(database: Database) {
  const stagedTables: SQLiteTable[] = [];
  const getStagingName = (table: SQLiteTable) => `staged_${getTableName(table)}`;
  const getIdentifier = (table: SQLiteTable) => sql.identifier(getStagingName(table));

  return {
    /** Stage a table once, and after the tables that it references. */
    async stageRows<Table extends SQLiteTable>(
      table: Table,
      rows: readonly Table["$inferSelect"][],
    ): Promise<void> {
      database.run(
        sql`create temp table ${getIdentifier(table)} as select * from ${table} where 0`,
      );
      stagedTables.push(table);
      const stagingTable = alias<SQLiteTable, string>(table, getStagingName(table));
      for (let start = 0; start < rows.length; start += BATCH_ROW_COUNT) {
        if (start > 0) await yieldToEventLoop();
        runTransaction(database, () =>
          insertRows(database, stagingTable, rows.slice(start, start + BATCH_ROW_COUNT)),
        );
      }
    },

    /** Copies the staged rows to their tables. Call it inside a transaction. */
    copyRows(): void {
      for (const table of stagedTables) {
        const names = Object.values(getTableColumns(table)).map(({ name }) => sql.identifier(name));
        const columns = sql.join(names, sql`, `);
        database.run(
          sql`insert into ${table} (${columns}) select ${columns} from ${getIdentifier(table)}`,
        );
      }
    },

    dropTables(): void {
      for (const table of stagedTables.splice(0))
        database.run(sql`drop table temp.${getIdentifier(table)}`);
    },
  };
}

import { sql } from "drizzle-orm";
import { drizzle, type ExpoSQLiteDatabase } from "drizzle-orm/expo-sqlite/driver";

import type { SqliteConnection } from "@/services/sqlite";

import { createCachingClient } from "./statementCache";

/** Drizzle's `transaction` accepts async callbacks, so it is replaced by `runTransaction`. */
export type Database = Omit<ExpoSQLiteDatabase, "transaction">;

type DrizzleClient = Parameters<typeof drizzle>[0];

export function createDatabase(connection: SqliteConnection): Database {
  // The driver is typed for the whole SQLiteDatabase class but calls only prepareSync.
  return drizzle(createCachingClient(connection) as unknown as DrizzleClient);
}

type Synchronous<Result> = Result extends PromiseLike<unknown> ? never : Result;

/**
 * Runs `write` atomically. Calls can be nested.
 * The driver is synchronous: an async callback would commit early, so the type forbids one.
 */
export function runTransaction<Result>(
  database: Database,
  write: () => Synchronous<Result>,
): Result {
  database.run(sql`savepoint write`);
  try {
    const result = write();
    database.run(sql`release write`);
    return result;
  } catch (error) {
    try {
      database.run(sql`rollback to write`);
      database.run(sql`release write`);
    } catch {
      // After a full disk or an I/O error, SQLite has already rolled back and dropped the savepoint.
      throw error;
    }
    throw error;
  }
}

/**
 * Returns a getter that builds a query once per database. In an interpreter, building a Drizzle
 * query costs more than running it, so the queries of everyday screens and saves are built once.
 */
export function cacheQuery<Query>(
  buildQuery: (database: Database) => Query,
): (database: Database) => Query {
  const queries = new WeakMap<Database, Query>();
  return (database) => {
    const query = queries.get(database) ?? buildQuery(database);
    queries.set(database, query);
    return query;
  };
}

import type { SqliteConnection, SqliteStatement, SqliteValue } from "@/services/sqlite";

const MAX_STATEMENT_COUNT = 200;

/**
 * The client that Drizzle's driver runs on. The driver prepares a statement for every query and
 * never finalizes it, so this client reuses statements and finalizes the least recently used.
 */
export function createCachingClient(connection: SqliteConnection) {
  const statements = new Map<string, SqliteStatement>();

  function runStatement<Result>(source: string, execute: (statement: SqliteStatement) => Result) {
    const statement = statements.get(source) ?? connection.prepareSync(source);
    statements.delete(source);
    let result: Result;
    try {
      result = execute(statement);
    } catch (error) {
      // expo-sqlite repeats a statement's last error on finalizing, so this cannot wait for eviction.
      statement.finalizeSync();
      throw error;
    }
    statements.set(source, statement);

    for (const [oldestSource, oldestStatement] of statements) {
      if (statements.size <= MAX_STATEMENT_COUNT) break;
      statements.delete(oldestSource);
      oldestStatement.finalizeSync();
    }
    return result;
  }

  // Rows are read to the end, since a statement left on a row holds a read lock.
  return {
    prepareSync: (source: string) => ({
      executeSync: (params: SqliteValue[]) =>
        runStatement(source, (statement) => {
          const result = statement.executeSync(params);
          const rows = result.getAllSync();
          return { changes: result.changes, getAllSync: () => rows, getFirstSync: () => rows[0] };
        }),
      executeForRawResultSync: (params: SqliteValue[]) =>
        runStatement(source, (statement) => {
          const rows = statement.executeForRawResultSync(params).getAllSync();
          return { getAllSync: () => rows };
        }),
    }),
  };
}

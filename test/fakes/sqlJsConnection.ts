import initSqlJs, { type SqlJsStatic, type Statement } from "sql.js";

import type { SqliteConnection, SqliteValue } from "@/services/sqlite";

const WRITE_PATTERN = /^\s*(insert|update|delete|create|drop|alter)/i;

// In a browser, dev/copyWasm.ts puts the WebAssembly file at the server's root.
const SQL_JS_OPTIONS = {
  useOldExtensionFunctions: false,
  locateFile: (fileName: string, directory: string) =>
    (typeof document === "undefined" ? directory : "/") + fileName,
};

let sqlJsPromise: Promise<SqlJsStatic> | undefined;

interface SqlJsConnection extends SqliteConnection {
  /** The database file. Must not be called inside a transaction. */
  exportBytes(): Uint8Array;
  closeSync(): void;
  /** The file's name in the file system that all sql.js connections share. */
  sqlitePath: string;
}

interface ConnectionOptions {
  /** A database file to start from. */
  bytes?: Uint8Array;
  onWrite?: () => void;
}

/** Real SQLite, compiled to WebAssembly, behind expo-sqlite's synchronous statement API. */
export async function openSqlJsConnection({
  bytes,
  onWrite,
}: ConnectionOptions = {}): Promise<SqlJsConnection> {
  sqlJsPromise ??= initSqlJs(SQL_JS_OPTIONS);
  const sqlite = new (await sqlJsPromise).Database(bytes);
  const statements = new Map<string, Statement>();

  function readRows<Row>(
    source: string,
    params: SqliteValue[],
    readRow: (statement: Statement) => Row,
  ) {
    const statement = statements.get(source) ?? sqlite.prepare(source);
    statements.set(source, statement);
    const rows: Row[] = [];
    try {
      statement.bind(params);
      while (statement.step()) rows.push(readRow(statement));
    } finally {
      statement.reset();
    }
    if (onWrite && WRITE_PATTERN.test(source)) onWrite();
    return { changes: sqlite.getRowsModified(), getAllSync: () => rows };
  }

  return {
    prepareSync: (source) => ({
      executeSync: (params) => readRows(source, params, (statement) => statement.getAsObject()),
      executeForRawResultSync: (params) => readRows(source, params, (statement) => statement.get()),
      finalizeSync() {
        statements.get(source)?.free();
        statements.delete(source);
      },
    }),
    exportBytes() {
      // sql.js frees every statement and reopens the connection, which resets its pragmas.
      const exportedBytes = sqlite.export();
      statements.clear();
      sqlite.run("pragma foreign_keys = on");
      return exportedBytes;
    },
    closeSync: () => sqlite.close(),
    sqlitePath: Reflect.get(sqlite, "filename"),
  };
}

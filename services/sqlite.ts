export type SqliteValue = string | number | Uint8Array | null;

export interface SqliteStatement {
  executeSync(params: SqliteValue[]): { changes: number; getAllSync(): unknown[] };
  executeForRawResultSync(params: SqliteValue[]): { getAllSync(): unknown[] };
  finalizeSync(): void;
}

/** The part of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface SqliteConnection {
  prepareSync(source: string): SqliteStatement;
}

import type { SqliteConnection } from "./sqlite";

export interface DatabaseFile {
  connection: SqliteConnection;
  /** The name under which `ATTACH` and `VACUUM INTO` reach the file while it is open. */
  sqlitePath: string;
  closeFile(): Promise<void>;
}

/** SQLite files other than the app's own database. */
export interface DatabaseFiles {
  /** `uri` is a FileStore URI of an existing file, which may be empty. */
  openFile(uri: string): Promise<DatabaseFile>;
}

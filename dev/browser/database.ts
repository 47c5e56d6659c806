import { createDatabase } from "@/db/database";
import { migrateDatabase } from "@/db/migrate";
import migrations from "@/db/migrations/migrations";
import { openSqlJsConnection } from "@/test/fakes/sqlJsConnection";
import { sql } from "drizzle-orm";
import { get, set, type UseStore } from "idb-keyval";

const STORAGE_KEY = "database";
const SAVE_DELAY_MS = 50;

/** Opens an in-memory SQLite database that is saved to `storage` after each write. */
export async function openBrowserDatabase(storage: UseStore) {
  const bytes = await get<Uint8Array>(STORAGE_KEY, storage);
  let saveTimer: number | undefined;

  const connection = await openSqlJsConnection({ bytes, onWrite: scheduleSave });
  const database = createDatabase(connection);

  function scheduleSave(): void {
    window.clearTimeout(saveTimer);
    saveTimer = window.setTimeout(saveDatabase, SAVE_DELAY_MS);
  }

  async function saveDatabase(): Promise<void> {
    window.clearTimeout(saveTimer);
    // Exporting reopens the connection, which would drop a bulk write's temporary tables.
    if (database.all(sql`select 1 from sqlite_temp_master`).length > 0) return scheduleSave();
    await set(STORAGE_KEY, connection.exportBytes(), storage);
  }

  await migrateDatabase(database, migrations);
  return { database, isNew: bytes === undefined, saveDatabase };
}

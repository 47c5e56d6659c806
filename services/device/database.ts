import { openDatabaseSync } from "expo-sqlite";

import { createDatabase, type Database } from "@/db/database";
import { migrateDatabase } from "@/db/migrate";
import migrations from "@/db/migrations/migrations";
import { excludeDocumentsFromBackup } from "@/modules/backup-exclusion";

let databasePromise: Promise<Database> | null = null;

async function connectDatabase(): Promise<Database> {
  await excludeDocumentsFromBackup();
  // On Android a cached native handle can be closed when the JavaScript runtime is recreated.
  const connection = openDatabaseSync("brim.db", { useNewConnection: true });
  try {
    connection.execSync("PRAGMA journal_mode = WAL; PRAGMA busy_timeout = 5000;");
    const database = createDatabase(connection);
    await migrateDatabase(database, migrations);
    return database;
  } catch (error) {
    connection.closeSync();
    throw error;
  }
}

/** The one connection that the screens and background tasks share. */
export function openDeviceDatabase(): Promise<Database> {
  databasePromise ??= connectDatabase().catch((error: unknown) => {
    databasePromise = null;
    throw error;
  });
  return databasePromise;
}

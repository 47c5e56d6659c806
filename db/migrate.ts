import { sql } from "drizzle-orm";
import type { ExpoSQLiteDatabase } from "drizzle-orm/expo-sqlite/driver";
import { migrate } from "drizzle-orm/expo-sqlite/migrator";

import type { Database } from "./database";

export type Migrations = Parameters<typeof migrate>[1];

/** The number of migrations that have been applied to `database`. */
export function getSchemaVersion(database: Database): number {
  const journalTables = database.all(
    sql`select 1 from sqlite_master where name = '__drizzle_migrations'`,
  );
  return journalTables.length === 0
    ? 0
    : database.all(sql`select 1 from __drizzle_migrations`).length;
}

/** Applies the pending `migrations` in one transaction and leaves foreign keys enabled. */
export async function migrateDatabase(database: Database, migrations: Migrations): Promise<void> {
  const schemaVersion = getSchemaVersion(database);
  const latestVersion = migrations.journal.entries.length;
  if (schemaVersion > latestVersion) {
    throw new Error(
      `Database schema version ${schemaVersion} is newer than the supported version ${latestVersion}`,
    );
  }

  if (schemaVersion < latestVersion) {
    // With foreign keys on, a migration that rebuilds a table would cascade-delete its children.
    database.run(sql`pragma foreign_keys = off`);
    await migrate(database as ExpoSQLiteDatabase, migrations);
    const violations = database.all(sql`pragma foreign_key_check`);
    if (violations.length > 0) {
      throw new Error(
        `Migration to version ${latestVersion} left ${violations.length} foreign key violations`,
      );
    }
  }
  database.run(sql`pragma foreign_keys = on`);
}

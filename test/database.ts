import { readFileSync } from "node:fs";
import path from "node:path";

import { createDatabase, type Database } from "@/db/database";
import { migrateDatabase, type Migrations } from "@/db/migrate";
import journal from "@/db/migrations/meta/_journal.json";

import { openSqlJsConnection } from "./fakes/sqlJsConnection";

/** The app's first `count` migrations, read from disk because Node cannot import SQL files. */
export function readMigrations(count = journal.entries.length): Migrations {
  const entries = journal.entries.slice(0, count);
  const sources = entries.map(({ tag }) => [
    `m${tag.slice(0, 4)}`,
    readFileSync(path.join(__dirname, "../db/migrations", `${tag}.sql`), "utf8"),
  ]);
  return { journal: { entries }, migrations: Object.fromEntries(sources) };
}

export async function openMemoryDatabase(migrations = readMigrations()): Promise<Database> {
  const database = createDatabase(await openSqlJsConnection());
  await migrateDatabase(database, migrations);
  return database;
}

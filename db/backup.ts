import { type SQL, sql } from "drizzle-orm";

import { type Database, runTransaction } from "./database";
import { PHOTO_COLUMNS } from "./photos";
import { pendingSettings } from "./schema/backup";

/** Read from the database itself, so that a table added later is covered without a change here. */
function listTableNames(database: Database): string[] {
  return database
    .values<[string]>(
      sql`select name from sqlite_master where type = 'table' and name not glob 'sqlite_*' and name <> '__drizzle_migrations' order by name`,
    )
    .flat();
}

function listColumnNames(database: Database, tableName: string): string[] {
  return database
    .values<[string]>(sql`select name from pragma_table_info(${tableName}, 'main') order by name`)
    .flat();
}

/** Writes a consistent copy of `database`, including its write-ahead log, to the empty file at `sqlitePath`. */
export function exportDatabase(database: Database, sqlitePath: string): void {
  database.run(sql`vacuum into ${sqlitePath}`);
}

/** True when `staged` has the tables and columns of `database`, intact pages and intact references. */
export function canReplace(database: Database, staged: Database): boolean {
  const describeSchema = (source: Database) =>
    JSON.stringify(listTableNames(source).map((name) => [name, listColumnNames(source, name)]));
  return (
    describeSchema(staged) === describeSchema(database) &&
    staged.values(sql`pragma quick_check`).flat()[0] === "ok" &&
    staged.all(sql`pragma foreign_key_check`).length === 0
  );
}

/** Gives every photo the path that `newPaths` has for its current one. */
export function replacePhotoPaths(database: Database, newPaths: ReadonlyMap<string, string>): void {
  const pathsJson = JSON.stringify(Object.fromEntries(newPaths));
  runTransaction(database, () => {
    for (const { path } of PHOTO_COLUMNS) {
      database.run(sql`
        update ${path.table} set ${sql.identifier(path.name)} = mapping.value
        from json_each(${pathsJson}) mapping where ${path} = mapping.key
      `);
    }
  });
}

function selectColumnList(database: Database, tableName: string): SQL {
  return sql.join(listColumnNames(database, tableName).map(sql.identifier), sql`, `);
}

/** The commit point of a restore: one transaction replaces every row and records the settings. */
export function replaceAllRows(database: Database, stagedPath: string, settingsJson: string): void {
  database.run(sql`attach ${stagedPath} as staged`);
  try {
    // The staged references are already checked, and cascades would delete rows just copied.
    database.run(sql`pragma foreign_keys = off`);
    runTransaction(database, () => {
      for (const tableName of listTableNames(database)) {
        const table = sql.identifier(tableName);
        const columns = selectColumnList(database, tableName);
        database.run(sql`delete from main.${table}`);
        database.run(
          sql`insert into main.${table} (${columns}) select ${columns} from staged.${table}`,
        );
      }
      database.delete(pendingSettings).run();
      database.insert(pendingSettings).values({ json: settingsJson }).run();
    });
  } finally {
    database.run(sql`pragma foreign_keys = on`);
    database.run(sql`detach staged`);
  }
}

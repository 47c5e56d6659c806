import { sql } from "drizzle-orm";

import { restoreBackup } from "@/commands/backup/restoreBackup";
import { shareBackup } from "@/commands/backup/shareBackup";
import { loadSettings } from "@/commands/settings";

import type { TestContext } from "./context";
import { readMigrations } from "./database";
import { listStoredPhotos } from "./records";

const CONTROL = { signal: new AbortController().signal, onProgress() {} };

export async function createBackupBytes(context: TestContext, control = {}) {
  await shareBackup(context, { ...CONTROL, ...control });
  return context.fileStore.readBytes(context.sharing.sharedFiles.at(-1).uri);
}

export async function restoreBytes(context: TestContext, bytes: Uint8Array, options = {}) {
  const file = await context.filePicker.setNextFile("backup.zip", bytes);
  return restoreBackup(context, file, {
    ...CONTROL,
    migrations: readMigrations(),
    confirmRestore: async () => true,
    ...options,
  });
}

/** Every row of every table, with photo paths replaced by the photos' bytes, and the stored settings. */
export async function dumpAppData(context: TestContext) {
  const { database, fileStore } = context;
  const photos = new Map();
  for (const fileName of await listStoredPhotos(context)) {
    photos.set(
      `photos/${fileName}`,
      (await fileStore.readBytes(fileStore.getDocumentUri(`photos/${fileName}`))).join(),
    );
  }

  const tables = {};
  for (const [name] of database.values(sql`select name from sqlite_master where type = 'table'`)) {
    const rows = database.values(sql`select * from ${sql.identifier(name)}`);
    tables[name] = rows
      .map((row) => JSON.stringify(row.map((value) => photos.get(value) ?? value)))
      .sort();
  }
  return {
    tables,
    photoCount: photos.size,
    settings: { ...(await loadSettings(context)), lastBackupDate: null },
  };
}

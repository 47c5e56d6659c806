import { strToU8 } from "fflate";

import { exportDatabase } from "@/db/backup";
import { listPhotoPaths } from "@/db/photos";
import { type TaskControl, trackProgress } from "@/lib/async/progress";
import {
  APP_IDENTIFIER,
  ARCHIVE_VERSION,
  checkEntrySizes,
  ENTRY_NAMES,
  type Manifest,
} from "@/lib/backup/format";
import { writeZip, type ZipInput } from "@/lib/backup/zipWriter";
import { type LocalDate, toLocalDate } from "@/lib/dates/localDate";
import { buildFileName } from "@/lib/text/fileName";

import {
  type BackupContext,
  clearWorkDirectory,
  explainRefusal,
  getWorkUri,
  toByteSource,
} from "./context";

function createJsonInput(name: string, value: unknown): ZipInput {
  const bytes = strToU8(JSON.stringify(value, null, 2));
  return {
    name,
    sizeBytes: bytes.length,
    readRange: async (offset, length) => bytes.subarray(offset, offset + length),
  };
}

/** Null when there is no file at `uri`. */
async function createFileInput(
  { fileStore }: BackupContext,
  name: string,
  uri: string,
): Promise<ZipInput | null> {
  const sizeBytes = await fileStore.getFileSize(uri);
  return sizeBytes === null ? null : { name, ...toByteSource(fileStore, uri, sizeBytes) };
}

/** Copies the database to `uri`, and lists the photos that this copy names. */
async function snapshotDatabase(
  { database, databaseFiles, fileStore }: BackupContext,
  uri: string,
): Promise<Set<string>> {
  await fileStore.writeFile(uri, "");
  const file = await databaseFiles.openFile(uri);
  try {
    exportDatabase(database, file.sqlitePath);
    return new Set(listPhotoPaths(database));
  } finally {
    await file.closeFile();
  }
}

/** Returns the number of photos whose file no longer exists. */
async function writeArchive(
  context: BackupContext,
  archiveUri: string,
  date: LocalDate,
  control: TaskControl,
): Promise<number> {
  const { fileStore, settings } = context;
  const snapshotUri = getWorkUri(fileStore, ENTRY_NAMES.database);
  const photoPaths = await snapshotDatabase(context, snapshotUri);
  const databaseInput = await createFileInput(context, ENTRY_NAMES.database, snapshotUri);
  if (!databaseInput) throw new Error(`The database export at ${snapshotUri} is missing`);

  const photoInputs: ZipInput[] = [];
  for (const path of photoPaths) {
    const input = await createFileInput(context, path, fileStore.getDocumentUri(path));
    if (input) photoInputs.push(input);
  }
  const manifest: Manifest = {
    app: APP_IDENTIFIER,
    archiveVersion: ARCHIVE_VERSION,
    date,
    photoCount: photoInputs.length,
  };
  const inputs = [
    createJsonInput(ENTRY_NAMES.manifest, manifest),
    createJsonInput(ENTRY_NAMES.settings, { ...settings, lastBackupDate: date }),
    databaseInput,
    ...photoInputs,
  ];

  const totalBytes = checkEntrySizes(
    inputs.map(({ sizeBytes }) => sizeBytes),
    fileStore.getFreeBytes(),
  );
  const reportBytes = trackProgress(totalBytes, control);
  await fileStore.writeFile(archiveUri, "");
  await writeZip(inputs, async (chunk) => {
    await fileStore.appendBytes(archiveUri, chunk);
    await reportBytes(chunk.length);
  });
  await fileStore.deleteFile(snapshotUri);
  return photoPaths.size - photoInputs.length;
}

/** Writes every record, setting and photo into one ZIP and opens the share sheet. */
export async function shareBackup(
  context: BackupContext,
  control: TaskControl,
): Promise<{ date: LocalDate; missingPhotoCount: number }> {
  const { fileStore, sharing, clock, translate, logError } = context;
  const date = toLocalDate(clock.getNow());
  const archiveUri = getWorkUri(
    fileStore,
    buildFileName([translate("backup.fileName"), date], "zip"),
  );
  try {
    // An archive is deleted only by the next run, since the receiving app may still be reading it.
    await clearWorkDirectory(fileStore);
    const missingPhotoCount = await writeArchive(context, archiveUri, date, control);
    await sharing.shareFile(archiveUri, "application/zip");
    return { date, missingPhotoCount };
  } catch (error) {
    await clearWorkDirectory(fileStore).catch(logError);
    throw explainRefusal(context, error);
  }
}

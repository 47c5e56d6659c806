import { canReplace, replaceAllRows, replacePhotoPaths } from "@/db/backup";
import { createDatabase, type Database } from "@/db/database";
import { getSchemaVersion, migrateDatabase, type Migrations } from "@/db/migrate";
import { findOpenTrip } from "@/db/openTrip";
import { listPhotoPaths } from "@/db/photos";
import { countRecords, type RecordCount } from "@/db/recordCounts";
import { type TaskControl, trackProgress } from "@/lib/async/progress";
import { yieldToEventLoop } from "@/lib/async/yieldToEventLoop";
import { type Archive, openArchive } from "@/lib/backup/archive";
import { ArchiveError } from "@/lib/backup/format";
import { readZipEntry, type ZipEntry } from "@/lib/backup/zipReader";
import type { LocalDate } from "@/lib/dates/localDate";
import type { Settings } from "@/lib/settings/settings";
import type { PickedFile } from "@/services/filePicker";

import { createPhotoPath, deleteOrphanedPhotos } from "../photos";
import { syncReminders } from "../reminderSync";
import { applyPendingSettings } from "../settings";
import {
  type BackupContext,
  clearWorkDirectory,
  explainRefusal,
  getWorkUri,
  toByteSource,
} from "./context";

export interface RestorePreview {
  backupDate: LocalDate;
  backupCounts: RecordCount[];
  currentCounts: RecordCount[];
}

interface RestoreOptions extends TaskControl {
  migrations: Migrations;
  /** Called once the whole archive has been checked. Nothing is replaced unless it resolves to true. */
  confirmRestore: (preview: RestorePreview) => Promise<boolean>;
}

type Extractor = (entry: ZipEntry, targetUri: string) => Promise<void>;

function createExtractor(
  { fileStore }: BackupContext,
  archive: Archive,
  control: TaskControl,
): Extractor {
  const reportBytes = trackProgress(archive.totalBytes, control);
  return async (entry, targetUri) => {
    await fileStore.writeFile(targetUri, "");
    await readZipEntry(archive.source, entry, async (chunk) => {
      await fileStore.appendBytes(targetUri, chunk);
      await reportBytes(chunk.length);
    });
  };
}

function readStagedVersion(staged: Database): number {
  try {
    return getSchemaVersion(staged);
  } catch (error) {
    throw new ArchiveError("damaged", { cause: String(error) });
  }
}

async function upgradeStagedDatabase(
  database: Database,
  staged: Database,
  migrations: Migrations,
): Promise<void> {
  const found = readStagedVersion(staged);
  const supported = getSchemaVersion(database);
  if (found === 0) throw new ArchiveError("damaged");
  if (found > supported) throw new ArchiveError("newerDatabase", { found, supported });
  await migrateDatabase(staged, migrations);
  if (!canReplace(database, staged)) throw new ArchiveError("damaged");
}

/** Photos get new paths, so the current ones stay untouched and no path from the archive is trusted. */
async function stagePhotos(
  context: BackupContext,
  archive: Archive,
  staged: Database,
  extractEntry: Extractor,
): Promise<void> {
  const newPaths = new Map(listPhotoPaths(staged).map((path) => [path, createPhotoPath(context)]));
  let photoCount = 0;
  for (const [archivedPath, newPath] of newPaths) {
    const entry = archive.entries.get(archivedPath);
    if (!entry) continue;
    await extractEntry(entry, context.fileStore.getDocumentUri(newPath));
    photoCount++;
  }
  if (photoCount !== archive.manifest.photoCount) throw new ArchiveError("damaged");
  replacePhotoPaths(staged, newPaths);
}

/** Returns false when the user declines. */
async function stageAndCommit(
  context: BackupContext,
  archive: Archive,
  options: RestoreOptions,
): Promise<boolean> {
  const { database, databaseFiles, fileStore, generateId, logError } = context;
  const extractEntry = createExtractor(context, archive, options);
  // A unique name keeps SQLite from applying the journal of an interrupted earlier restore.
  const stagedUri = getWorkUri(fileStore, `${generateId()}.sqlite`);
  await extractEntry(archive.databaseEntry, stagedUri);

  const stagedFile = await databaseFiles.openFile(stagedUri);
  try {
    const staged = createDatabase(stagedFile.connection);
    await upgradeStagedDatabase(database, staged, options.migrations);
    await stagePhotos(context, archive, staged, extractEntry);
    const preview = {
      backupDate: archive.manifest.date,
      backupCounts: countRecords(staged),
      currentCounts: countRecords(database),
    };
    if (!(await options.confirmRestore(preview))) return false;

    await yieldToEventLoop();
    replaceAllRows(database, stagedFile.sqlitePath, JSON.stringify(archive.settings));
    return true;
  } finally {
    await stagedFile.closeFile().catch(logError);
  }
}

/**
 * Replaces all data with the backup in `file`, and returns its settings, or null if the user declines.
 * Until one transaction commits, the old data is whole; from then on the new data is. The steps
 * after the commit cannot fail the restore, because start-up repeats them.
 */
export async function restoreBackup(
  context: BackupContext,
  file: PickedFile,
  options: RestoreOptions,
): Promise<Settings | null> {
  const { fileStore, logError } = context;
  try {
    if (findOpenTrip(context.database)) throw new ArchiveError("tripOpen");
    const archive = await openArchive(
      toByteSource(fileStore, file.uri, file.sizeBytes),
      fileStore.getFreeBytes(),
    );
    if (!(await stageAndCommit(context, archive, options))) return null;
    await applyPendingSettings(context).catch(logError);
    await syncReminders(context);
    return archive.settings;
  } catch (error) {
    throw explainRefusal(context, error);
  } finally {
    await deleteOrphanedPhotos(context).catch(logError);
    await clearWorkDirectory(fileStore).catch(logError);
    await fileStore.deleteFile(file.uri).catch(logError);
  }
}

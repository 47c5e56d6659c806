import { runTransaction } from "@/db/database";
import { listPhotoPaths } from "@/db/photos";
import type { PhotoInput } from "@/lib/photos/photoInput";

import type { CommandContext } from "./context";

/** Below the document directory. modules/backup-exclusion names it too. */
export const PHOTO_DIRECTORY = "photos";

type PhotoContext = Pick<CommandContext, "database" | "fileStore" | "generateId" | "logError">;

export function createPhotoPath({ generateId }: PhotoContext): string {
  return `${PHOTO_DIRECTORY}/${generateId()}.jpg`;
}

/** A file that cannot be deleted does not fail the command: the next start-up removes it. */
export async function deletePhotos(
  { fileStore, logError }: PhotoContext,
  paths: readonly (string | null | undefined)[],
): Promise<void> {
  for (const path of paths) {
    if (path) await fileStore.deleteFile(fileStore.getDocumentUri(path)).catch(logError);
  }
}

interface PhotoChange {
  /** The photos that the record has after the write. Nulls are skipped. */
  photos: readonly (PhotoInput | null)[];
  /** The paths that the record has before the write. */
  previousPaths: readonly (string | null | undefined)[];
}

/**
 * Stores newly picked photos, runs `writeRows` in a transaction, and deletes replaced photos.
 * After a failure there is neither a row without its photo nor a photo without its row.
 */
export async function writeWithPhotos(
  context: PhotoContext,
  { photos, previousPaths }: PhotoChange,
  writeRows: (paths: string[]) => undefined,
): Promise<void> {
  const { database, fileStore } = context;
  const paths: string[] = [];
  const createdPaths: string[] = [];
  try {
    for (const photo of photos) {
      if (photo?.kind === "stored") paths.push(photo.path);
      if (photo?.kind === "picked") {
        const path = createPhotoPath(context);
        paths.push(path);
        createdPaths.push(path);
        await fileStore.copyFile(photo.uri, fileStore.getDocumentUri(path));
      }
    }
    runTransaction(database, () => writeRows(paths));
  } catch (error) {
    await deletePhotos(context, createdPaths);
    throw error;
  }
  await deletePhotos(
    context,
    previousPaths.filter((path) => path && !paths.includes(path)),
  );
}

/** Removes the files that no row names. It must not overlap with `writeWithPhotos`. */
export async function deleteOrphanedPhotos(context: PhotoContext): Promise<void> {
  const { database, fileStore } = context;
  const fileNames = await fileStore.listFiles(fileStore.getDocumentUri(PHOTO_DIRECTORY));
  const referencedPaths = new Set(listPhotoPaths(database));
  const storedPaths = fileNames.map((fileName) => `${PHOTO_DIRECTORY}/${fileName}`);
  await deletePhotos(
    context,
    storedPaths.filter((path) => !referencedPaths.has(path)),
  );
}

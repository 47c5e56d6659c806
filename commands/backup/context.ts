import { ArchiveError } from "@/lib/backup/format";
import type { ByteSource } from "@/lib/backup/zipReader";
import { UserFacingError } from "@/lib/errors";
import type { FileStore } from "@/services/fileStore";
import type { Services } from "@/services/services";

import type { CommandContext } from "../context";

export type BackupContext = CommandContext & Pick<Services, "databaseFiles" | "sharing">;

const WORK_DIRECTORY = "backup";

export function getWorkUri(fileStore: FileStore, fileName: string): string {
  return fileStore.getCacheUri(`${WORK_DIRECTORY}/${fileName}`);
}

export async function clearWorkDirectory(fileStore: FileStore): Promise<void> {
  for (const fileName of await fileStore.listFiles(fileStore.getCacheUri(WORK_DIRECTORY))) {
    await fileStore.deleteFile(getWorkUri(fileStore, fileName));
  }
}

export function toByteSource(fileStore: FileStore, uri: string, sizeBytes: number): ByteSource {
  return { sizeBytes, readRange: (offset, length) => fileStore.readRange(uri, offset, length) };
}

/** Gives an ArchiveError its message for the user. Other errors are returned as they are. */
export function explainRefusal({ translate }: CommandContext, error: unknown): unknown {
  return error instanceof ArchiveError
    ? new UserFacingError(translate(`backup.refusals.${error.reason}`, error.values), {
        cause: error,
      })
    : error;
}

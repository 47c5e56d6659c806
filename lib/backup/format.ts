import { z } from "zod";

/** Changes only when the layout of the archive does. The database inside has its own version. */
export const ARCHIVE_VERSION = 1;
export const APP_IDENTIFIER = "brim";

export const ENTRY_NAMES = {
  manifest: "manifest.json",
  settings: "settings.json",
  database: "database.sqlite",
} as const;

/** Backup and restore share these limits, which keep an archive within plain ZIP's 32-bit fields. */
const MAX_ARCHIVE_BYTES = 4_000_000_000;
const MAX_ENTRY_COUNT = 60_000;
export const MAX_JSON_BYTES = 5_000_000;
export const CHUNK_BYTES = 256 * 1024;

/** The fields that every archive version has. */
export const manifestHeaderSchema = z.object({
  app: z.literal(APP_IDENTIFIER),
  archiveVersion: z.number(),
});

export const manifestSchema = manifestHeaderSchema.extend({
  date: z.iso.date(),
  photoCount: z.int().nonnegative(),
});

export type Manifest = z.infer<typeof manifestSchema>;

export type RefusalReason =
  | "notZip"
  | "damaged"
  | "unsafeName"
  | "tooLarge"
  | "foreign"
  | "archiveVersion"
  | "newerDatabase"
  | "noSpace"
  | "tripOpen";

/** An archive that cannot be written or restored. `values` fill in the message for the user. */
export class ArchiveError extends Error {
  constructor(
    readonly reason: RefusalReason,
    readonly values: Record<string, string | number> = {},
  ) {
    super(`Archive refused as ${reason}: ${JSON.stringify(values)}`);
  }
}

/** Throws unless entries of `sizes` are within the limits and fit into `freeBytes`. Returns their total. */
export function checkEntrySizes(sizes: readonly number[], freeBytes: number): number {
  const totalBytes = sizes.reduce((sum, size) => sum + size, 0);
  if (totalBytes > MAX_ARCHIVE_BYTES || sizes.length > MAX_ENTRY_COUNT)
    throw new ArchiveError("tooLarge");
  if (totalBytes > freeBytes)
    throw new ArchiveError("noSpace", { megabytes: Math.ceil((totalBytes - freeBytes) / 1e6) });
  return totalBytes;
}

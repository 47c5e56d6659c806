import { strFromU8 } from "fflate";

import { type Settings, settingsSchema } from "@/lib/settings/settings";

import {
  ARCHIVE_VERSION,
  ArchiveError,
  checkEntrySizes,
  ENTRY_NAMES,
  type Manifest,
  manifestHeaderSchema,
  manifestSchema,
  MAX_JSON_BYTES,
} from "./format";
import { type ByteSource, readZipDirectory, readZipEntry, type ZipEntry } from "./zipReader";

export interface Archive {
  source: ByteSource;
  manifest: Manifest;
  settings: Settings;
  databaseEntry: ZipEntry;
  entries: Map<string, ZipEntry>;
  totalBytes: number;
}

/** Undefined when `entry` is missing, oversized or not JSON, which no schema accepts. */
async function readJsonEntry(source: ByteSource, entry: ZipEntry | undefined): Promise<unknown> {
  if (!entry || entry.sizeBytes > MAX_JSON_BYTES) return undefined;
  const bytes = new Uint8Array(entry.sizeBytes);
  let offset = 0;
  await readZipEntry(source, entry, async (chunk) => {
    bytes.set(chunk, offset);
    offset += chunk.length;
  });
  try {
    return JSON.parse(strFromU8(bytes));
  } catch {
    return undefined;
  }
}

/** Reads and checks everything but the database and the photos. Throws ArchiveError. */
export async function openArchive(source: ByteSource, freeBytes: number): Promise<Archive> {
  const entries = await readZipDirectory(source);
  const manifestJson = await readJsonEntry(source, entries.get(ENTRY_NAMES.manifest));
  const header = manifestHeaderSchema.safeParse(manifestJson).data;
  if (!header) throw new ArchiveError("foreign");
  if (header.archiveVersion !== ARCHIVE_VERSION) {
    throw new ArchiveError("archiveVersion", {
      found: header.archiveVersion,
      supported: ARCHIVE_VERSION,
    });
  }

  const manifest = manifestSchema.safeParse(manifestJson).data;
  const settings = settingsSchema.safeParse(
    await readJsonEntry(source, entries.get(ENTRY_NAMES.settings)),
  ).data;
  const databaseEntry = entries.get(ENTRY_NAMES.database);
  if (!manifest || !settings || !databaseEntry) throw new ArchiveError("damaged");

  const totalBytes = checkEntrySizes(
    [...entries.values()].map(({ sizeBytes }) => sizeBytes),
    freeBytes,
  );
  return { source, manifest, settings, databaseEntry, entries, totalBytes };
}

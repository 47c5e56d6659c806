import CRC32 from "crc-32";
import { Inflate, strFromU8 } from "fflate";

import { ArchiveError, CHUNK_BYTES } from "./format";

// fflate's Unzip is not used: it checks no CRC, accepts a truncated archive, and cuts an entry
// short where its bytes contain a ZIP signature. Field offsets follow PKWARE's APPNOTE, 4.3.
const LOCAL_HEADER = { signature: 0x04034b50, size: 30 };
const DIRECTORY_HEADER = { signature: 0x02014b50, size: 46 };
const END_RECORD = { signature: 0x06054b50, size: 22 };
const METHODS = { stored: 0, deflated: 8 };
const MAX_COMMENT_BYTES = 0xffff;
const MAX_DIRECTORY_BYTES = 16_000_000;
/** Deflate expands at most about 1000 times, so one step yields at most 8 MB. */
const DEFLATED_CHUNK_BYTES = 8192;
const UNSAFE_NAME_PATTERN = /^\/|[\\:\0]|(^|\/)\.\.(\/|$)/;

export interface ByteSource {
  sizeBytes: number;
  readRange: (offset: number, length: number) => Promise<Uint8Array>;
}

export interface ZipEntry {
  method: number;
  crc: number;
  compressedBytes: number;
  sizeBytes: number;
  headerOffset: number;
}

function assertIntact(condition: boolean): asserts condition {
  if (!condition) throw new ArchiveError("damaged");
}

async function readBlock(source: ByteSource, offset: number, length: number) {
  assertIntact(offset + length <= source.sizeBytes);
  const bytes = await source.readRange(offset, length);
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  return {
    bytes,
    readUint16: (position: number) => view.getUint16(position, true),
    readUint32: (position: number) => view.getUint32(position, true),
  };
}

async function readEndRecord(source: ByteSource) {
  if (source.sizeBytes < END_RECORD.size) throw new ArchiveError("notZip");
  const tailLength = Math.min(source.sizeBytes, END_RECORD.size + MAX_COMMENT_BYTES);
  const { readUint16, readUint32 } = await readBlock(
    source,
    source.sizeBytes - tailLength,
    tailLength,
  );
  for (let position = tailLength - END_RECORD.size; position >= 0; position--) {
    if (readUint32(position) !== END_RECORD.signature) continue;
    const directoryBytes = readUint32(position + 12);
    const directoryOffset = readUint32(position + 16);
    // The real record follows the directory; the same signature can occur inside a photo.
    if (directoryOffset + directoryBytes === source.sizeBytes - tailLength + position) {
      return { entryCount: readUint16(position + 10), directoryBytes, directoryOffset };
    }
  }
  const startsLikeZip = (await readBlock(source, 0, 4)).readUint32(0) === LOCAL_HEADER.signature;
  throw new ArchiveError(startsLikeZip ? "damaged" : "notZip");
}

/** The entries of the central directory, by name. */
export async function readZipDirectory(source: ByteSource): Promise<Map<string, ZipEntry>> {
  const { entryCount, directoryBytes, directoryOffset } = await readEndRecord(source);
  assertIntact(directoryBytes <= MAX_DIRECTORY_BYTES);
  const { bytes, readUint16, readUint32 } = await readBlock(
    source,
    directoryOffset,
    directoryBytes,
  );

  const entries = new Map<string, ZipEntry>();
  for (let position = 0; position < directoryBytes;) {
    const nameStart = position + DIRECTORY_HEADER.size;
    assertIntact(
      nameStart <= directoryBytes && readUint32(position) === DIRECTORY_HEADER.signature,
    );
    const nameEnd = nameStart + readUint16(position + 28);
    const name = strFromU8(bytes.subarray(nameStart, nameEnd));
    if (UNSAFE_NAME_PATTERN.test(name)) throw new ArchiveError("unsafeName");
    entries.set(name, {
      method: readUint16(position + 10),
      crc: readUint32(position + 16),
      compressedBytes: readUint32(position + 20),
      sizeBytes: readUint32(position + 24),
      headerOffset: readUint32(position + 42),
    });
    position = nameEnd + readUint16(position + 30) + readUint16(position + 32);
  }
  assertIntact(entries.size === entryCount);
  return entries;
}

function createInflater(): (chunk: Uint8Array) => Uint8Array[] {
  const outputs: Uint8Array[] = [];
  const inflate = new Inflate((output) => outputs.push(output));
  return (chunk) => {
    try {
      inflate.push(chunk);
    } catch (error) {
      throw new ArchiveError("damaged", { cause: String(error) });
    }
    return outputs.splice(0);
  };
}

/** Streams the content of `entry`. It is valid only once the promise has resolved. */
export async function readZipEntry(
  source: ByteSource,
  entry: ZipEntry,
  writeChunk: (chunk: Uint8Array) => Promise<void>,
): Promise<void> {
  const header = await readBlock(source, entry.headerOffset, LOCAL_HEADER.size);
  assertIntact(
    header.readUint32(0) === LOCAL_HEADER.signature &&
      Object.values(METHODS).includes(entry.method),
  );
  const dataOffset =
    entry.headerOffset + LOCAL_HEADER.size + header.readUint16(26) + header.readUint16(28);
  const inflateChunk = entry.method === METHODS.deflated ? createInflater() : null;
  const stepBytes = inflateChunk ? DEFLATED_CHUNK_BYTES : CHUNK_BYTES;

  let crc = 0;
  let sizeBytes = 0;
  for (let offset = 0; offset < entry.compressedBytes; offset += stepBytes) {
    const { bytes } = await readBlock(
      source,
      dataOffset + offset,
      Math.min(stepBytes, entry.compressedBytes - offset),
    );
    for (const chunk of inflateChunk ? inflateChunk(bytes) : [bytes]) {
      sizeBytes += chunk.length;
      assertIntact(sizeBytes <= entry.sizeBytes);
      crc = CRC32.buf(chunk, crc);
      await writeChunk(chunk);
    }
  }
  assertIntact(sizeBytes === entry.sizeBytes && crc >>> 0 === entry.crc);
}

import { Zip, ZipPassThrough } from "fflate";

import { CHUNK_BYTES } from "./format";
import type { ByteSource } from "./zipReader";

export interface ZipInput extends ByteSource {
  name: string;
}

/** Streams `inputs` into an uncompressed ZIP: photos do not compress, and deflating in JavaScript is slow. */
export async function writeZip(
  inputs: readonly ZipInput[],
  writeChunk: (chunk: Uint8Array) => Promise<void>,
): Promise<void> {
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });
  async function flushChunks() {
    for (const chunk of pendingChunks.splice(0)) await writeChunk(chunk);
  }

  for (const { name, sizeBytes, readRange } of inputs) {
    const entry = new ZipPassThrough(name);
    zip.add(entry);
    for (let offset = 0; offset < sizeBytes; offset += CHUNK_BYTES) {
      entry.push(await readRange(offset, Math.min(CHUNK_BYTES, sizeBytes - offset)));
      await flushChunks();
    }
    entry.push(new Uint8Array(), true);
  }
  zip.end();
  await flushChunks();
}

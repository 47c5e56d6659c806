import { bytesToHex } from "@noble/hashes/utils.js";

const ID_BYTES = 8;

export interface RandomSource {
  generateRandomBytes(byteCount: number): Uint8Array;
}

/** Returns `ID_BYTES` random bytes in hexadecimal. */
export function generateId(random: RandomSource): string {
  return bytesToHex(random.generateRandomBytes(ID_BYTES));
}

/** Integers are big-endian. */
export function encodeUint32(value: number): Uint8Array {
  return Uint8Array.of(value >>> 24, value >>> 16, value >>> 8, value);
}

export function decodeUint(bytes: Uint8Array): number {
  return bytes.reduce((value, byte) => value * 256 + byte, 0);
}

export interface ByteReader {
  readBytes(byteCount: number): Uint8Array;
  readUint8(): number;
  readUint32(): number;
  readId(): string;
  readRemainder(): Uint8Array;
}

/** Returns the result of `parse`, or null unless it consumed exactly all of `bytes`. */
export function parseBytes<Value>(
  bytes: Uint8Array,
  parse: (reader: ByteReader) => Value | null,
): Value | null {
  let offset = 0;

  function readBytes(byteCount: number): Uint8Array {
    offset += byteCount;
    return bytes.subarray(offset - byteCount, offset);
  }

  const value = parse({
    readBytes,
    readUint8: () => decodeUint(readBytes(1)),
    readUint32: () => decodeUint(readBytes(4)),
    readId: () => bytesToHex(readBytes(ID_BYTES)),
    readRemainder: () => readBytes(Math.max(bytes.length - offset, 0)),
  });
  return offset === bytes.length ? value : null;
}

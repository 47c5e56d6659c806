import { chacha20poly1305 } from "@noble/ciphers/chacha.js";
import { hkdf } from "@noble/hashes/hkdf.js";
import { sha256 } from "@noble/hashes/sha2.js";
import { utf8ToBytes } from "@noble/hashes/utils.js";

export const KEY_BYTES = 32;
export const NONCE_BYTES = 12;

export interface CipherParameters {
  key: Uint8Array;
  nonce: Uint8Array;
  associatedData?: Uint8Array;
}

/** HKDF-SHA256. Different values of `label` give independent keys. */
export function deriveKey(secret: Uint8Array, label: string, byteCount = KEY_BYTES): Uint8Array {
  return hkdf(sha256, secret, undefined, utf8ToBytes(`brim intercom v1 ${label}`), byteCount);
}

export function encryptBytes(
  plaintext: Uint8Array,
  { key, nonce, associatedData }: CipherParameters,
): Uint8Array {
  return chacha20poly1305(key, nonce, associatedData).encrypt(plaintext);
}

/** Returns null if `ciphertext` fails authentication. */
export function decryptBytes(
  ciphertext: Uint8Array,
  { key, nonce, associatedData }: CipherParameters,
): Uint8Array | null {
  const cipher = chacha20poly1305(key, nonce, associatedData);
  try {
    return cipher.decrypt(ciphertext);
  } catch {
    return null;
  }
}

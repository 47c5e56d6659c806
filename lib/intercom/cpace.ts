// CPACE-RISTR255-SHA512 in the initiator-responder setting of draft-irtf-cfrg-cpace.
import { ristretto255, ristretto255_hasher } from "@noble/curves/ed25519.js";
import { bytesToNumberLE } from "@noble/curves/utils.js";
import { sha512 } from "@noble/hashes/sha2.js";
import { concatBytes, utf8ToBytes } from "@noble/hashes/utils.js";

import type { RandomSource } from "./bytes";

export const SHARE_BYTES = 32;

const GENERATOR_DOMAIN = utf8ToBytes("CPaceRistretto255");
const SESSION_KEY_DOMAIN = utf8ToBytes("CPaceRistretto255_ISK");
/** The largest length whose LEB128 encoding is one byte. */
const MAX_FIELD_BYTES = 127;
const SCALAR_SEED_BYTES = 64;

const { Point } = ristretto255;

/** The draft's `lv_cat`. */
function concatWithLengths(...fields: Uint8Array[]): Uint8Array {
  if (fields.some((field) => field.length > MAX_FIELD_BYTES)) {
    throw new RangeError(`A CPace field exceeds ${MAX_FIELD_BYTES} bytes`);
  }
  return concatBytes(...fields.flatMap((field) => [Uint8Array.of(field.length), field]));
}

export function generateScalar(random: RandomSource): bigint {
  const seed = bytesToNumberLE(random.generateRandomBytes(SCALAR_SEED_BYTES));
  return (seed % (Point.Fn.ORDER - 1n)) + 1n;
}

interface GeneratorInput {
  password: Uint8Array;
  channelId: Uint8Array;
  sessionId: Uint8Array;
}

/** Multiplies the password-dependent generator by `scalar`. */
export function computeShare(
  scalar: bigint,
  { password, channelId, sessionId }: GeneratorInput,
): Uint8Array {
  // The padding and its length byte complete the first hash block.
  const prefixLength = concatWithLengths(GENERATOR_DOMAIN, password).length;
  const padding = new Uint8Array(Math.max(sha512.blockLen - prefixLength - 1, 0));
  const generator = ristretto255_hasher.deriveToCurve?.(
    sha512(concatWithLengths(GENERATOR_DOMAIN, password, padding, channelId, sessionId)),
  );
  if (!generator) throw new Error("ristretto255_hasher.deriveToCurve is undefined");
  return generator.multiply(scalar).toBytes();
}

/** Returns null if `peerShare` is not a valid encoding or is the identity element. */
export function computeSharedPoint(scalar: bigint, peerShare: Uint8Array): Uint8Array | null {
  let peerPoint;
  try {
    peerPoint = Point.fromBytes(peerShare);
  } catch {
    return null;
  }
  return peerPoint.is0() ? null : peerPoint.multiply(scalar).toBytes();
}

interface PartyMessage {
  share: Uint8Array;
  associatedData: Uint8Array;
}

interface Transcript {
  sessionId: Uint8Array;
  initiator: PartyMessage;
  responder: PartyMessage;
}

/** The draft's intermediate session key, ISK. */
export function computeSessionKey(
  sharedPoint: Uint8Array,
  { sessionId, initiator, responder }: Transcript,
): Uint8Array {
  return sha512(
    concatBytes(
      concatWithLengths(SESSION_KEY_DOMAIN, sessionId, sharedPoint),
      concatWithLengths(initiator.share, initiator.associatedData),
      concatWithLengths(responder.share, responder.associatedData),
    ),
  );
}

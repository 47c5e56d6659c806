// The packets and keys of the join handshake:
//   joiner -> member  request       sessionId, CPace share
//   member -> joiner  response      CPace share, encrypted empty text as key confirmation
//   joiner -> member  confirmation  encrypted profile
//   member -> joiner  acceptance    encrypted room key and roster; or refusal, for a full room
import { concatBytes, utf8ToBytes } from "@noble/hashes/utils.js";

import { parseBytes } from "./bytes";
import { computeSessionKey, computeShare } from "./cpace";
import { type CipherParameters, deriveKey, NONCE_BYTES } from "./encryption";
import { PROTOCOL_VERSION } from "./packet";

export const SESSION_ID_BYTES = 16;

const HANDSHAKE_TYPES = ["request", "response", "confirmation", "acceptance", "refusal"] as const;
/** Lower type values belong to room packets. */
const FIRST_TYPE_VALUE = 0x80;
const CHANNEL_ID = utf8ToBytes("brim intercom v1");

type HandshakeType = (typeof HANDSHAKE_TYPES)[number];

export interface HandshakePacket {
  type: HandshakeType;
  body: Uint8Array;
}

function getTypeValue(type: HandshakeType): number {
  return FIRST_TYPE_VALUE + HANDSHAKE_TYPES.indexOf(type);
}

export function encodeHandshakePacket(type: HandshakeType, ...fields: Uint8Array[]): Uint8Array {
  return concatBytes(Uint8Array.of(PROTOCOL_VERSION, getTypeValue(type)), ...fields);
}

/** Returns null if `bytes` is not a handshake packet. */
export function parseHandshakePacket(bytes: Uint8Array): HandshakePacket | null {
  return parseBytes(bytes, (reader) => {
    const version = reader.readUint8();
    const type = HANDSHAKE_TYPES[reader.readUint8() - FIRST_TYPE_VALUE];
    return version === PROTOCOL_VERSION && type ? { type, body: reader.readRemainder() } : null;
  });
}

export function computeCodeShare(scalar: bigint, code: string, sessionId: Uint8Array): Uint8Array {
  return computeShare(scalar, { password: utf8ToBytes(code), channelId: CHANNEL_ID, sessionId });
}

export function deriveHandshakeKey(
  sharedPoint: Uint8Array,
  transcript: { sessionId: Uint8Array; joinerShare: Uint8Array; memberShare: Uint8Array },
): Uint8Array {
  const sessionKey = computeSessionKey(sharedPoint, {
    sessionId: transcript.sessionId,
    initiator: { share: transcript.joinerShare, associatedData: utf8ToBytes("joiner") },
    responder: { share: transcript.memberShare, associatedData: utf8ToBytes("member") },
  });
  return deriveKey(sessionKey, "handshake");
}

/** The nonce depends only on `type`: encrypt at most one text per `key` and `type`. */
export function getHandshakeCipher(key: Uint8Array, type: HandshakeType): CipherParameters {
  return { key, nonce: new Uint8Array(NONCE_BYTES).fill(getTypeValue(type)) };
}

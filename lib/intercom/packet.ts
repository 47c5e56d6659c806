// Layout in bytes: version 1, type 1, TTL 1, senderId 8, counter 4, encrypted message, tag 16.
import { concatBytes, hexToBytes } from "@noble/hashes/utils.js";

import { encodeUint32, parseBytes } from "./bytes";
import { type CipherParameters, decryptBytes, encryptBytes, NONCE_BYTES } from "./encryption";
import { MAX_MEMBER_COUNT } from "./limits";
import { decodeMessage, encodeMessage, type Message, MESSAGE_TYPES } from "./messages";

export const PROTOCOL_VERSION = 1;
/** The hop count of a chain of all members. */
export const MAX_TTL = MAX_MEMBER_COUNT - 1;

const TTL_OFFSET = 2;
const NONCE_OFFSET = 3;

interface PacketHeader {
  ttl: number;
  senderId: string;
  counter: number;
}

interface Packet extends PacketHeader {
  type: Message["type"];
  ciphertext: Uint8Array;
  bytes: Uint8Array;
}

/** The sender id and counter are the nonce. Relays change the TTL, so it is not authenticated. */
function getCipherParameters(key: Uint8Array, bytes: Uint8Array): CipherParameters {
  return {
    key,
    nonce: bytes.slice(NONCE_OFFSET, NONCE_OFFSET + NONCE_BYTES),
    associatedData: bytes.slice(0, TTL_OFFSET),
  };
}

export function encryptPacket(key: Uint8Array, header: PacketHeader, message: Message): Uint8Array {
  const headerBytes = concatBytes(
    Uint8Array.of(PROTOCOL_VERSION, MESSAGE_TYPES.indexOf(message.type), header.ttl),
    hexToBytes(header.senderId),
    encodeUint32(header.counter),
  );
  return concatBytes(
    headerBytes,
    encryptBytes(encodeMessage(message), getCipherParameters(key, headerBytes)),
  );
}

/** Reads the header without authenticating it. Returns null if it is malformed. */
export function parsePacket(bytes: Uint8Array): Packet | null {
  return parseBytes(bytes, (reader) => {
    const version = reader.readUint8();
    const type = MESSAGE_TYPES[reader.readUint8()];
    const ttl = reader.readUint8();
    if (version !== PROTOCOL_VERSION || !type || ttl < 1 || ttl > MAX_TTL) return null;
    const senderId = reader.readId();
    const counter = reader.readUint32();
    return { type, ttl, senderId, counter, ciphertext: reader.readRemainder(), bytes };
  });
}

/** Returns null if `packet` was altered, belongs to another room or holds a malformed message. */
export function decryptPacket(key: Uint8Array, packet: Packet): Message | null {
  const body = decryptBytes(packet.ciphertext, getCipherParameters(key, packet.bytes));
  return body && decodeMessage(packet.type, body);
}

export function decrementTtl(packet: Packet): Uint8Array {
  const bytes = packet.bytes.slice();
  bytes[TTL_OFFSET] = packet.ttl - 1;
  return bytes;
}

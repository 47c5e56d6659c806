import { concatBytes, hexToBytes } from "@noble/hashes/utils.js";

import { type ByteReader, encodeUint32, parseBytes } from "./bytes";
import {
  encodeProfile,
  encodeRevision,
  encodeRoster,
  type MemberProfile,
  readProfile,
  readRevision,
  readRoster,
  type Roster,
  type RosterRevision,
} from "./roster";

const AAC_LC_CODEC_ID = 1;

export type Message =
  | { type: "probe"; challenge: string }
  | { type: "probeReply"; challenge: string }
  | { type: "heartbeat"; revision: RosterRevision; bluetoothNeighborIds: string[] }
  | { type: "roster"; roster: Roster }
  | { type: "admissionRequest"; profile: MemberProfile }
  | { type: "admissionRefusal"; memberId: string }
  | { type: "leave" }
  /** `frameIndex` counts all of the sender's frames, across bursts. */
  | { type: "voice"; frameIndex: number; frame: Uint8Array }
  | { type: "burstEnd"; nextFrameIndex: number };

/** Indexed by wire value. */
export const MESSAGE_TYPES: Message["type"][] = [
  "probe",
  "probeReply",
  "heartbeat",
  "roster",
  "admissionRequest",
  "admissionRefusal",
  "leave",
  "voice",
  "burstEnd",
];

export function encodeMessage(message: Message): Uint8Array {
  switch (message.type) {
    case "probe":
    case "probeReply":
      return hexToBytes(message.challenge);
    case "heartbeat":
      return concatBytes(
        encodeRevision(message.revision),
        Uint8Array.of(message.bluetoothNeighborIds.length),
        hexToBytes(message.bluetoothNeighborIds.join("")),
      );
    case "roster":
      return encodeRoster(message.roster);
    case "admissionRequest":
      return encodeProfile(message.profile);
    case "admissionRefusal":
      return hexToBytes(message.memberId);
    case "leave":
      return new Uint8Array();
    case "voice":
      return concatBytes(
        Uint8Array.of(AAC_LC_CODEC_ID),
        encodeUint32(message.frameIndex),
        message.frame,
      );
    case "burstEnd":
      return encodeUint32(message.nextFrameIndex);
  }
}

function readMessage(type: Message["type"], reader: ByteReader): Message | null {
  switch (type) {
    case "probe":
    case "probeReply":
      return { type, challenge: reader.readId() };
    case "heartbeat":
      return {
        type,
        revision: readRevision(reader),
        bluetoothNeighborIds: Array.from({ length: reader.readUint8() }, reader.readId),
      };
    case "roster": {
      const roster = readRoster(reader);
      return roster && { type, roster };
    }
    case "admissionRequest":
      return { type, profile: readProfile(reader) };
    case "admissionRefusal":
      return { type, memberId: reader.readId() };
    case "leave":
      return { type };
    case "voice":
      if (reader.readUint8() !== AAC_LC_CODEC_ID) return null;
      return { type, frameIndex: reader.readUint32(), frame: reader.readRemainder() };
    case "burstEnd":
      return { type, nextFrameIndex: reader.readUint32() };
  }
}

/** Returns null if `body` is malformed. */
export function decodeMessage(type: Message["type"], body: Uint8Array): Message | null {
  return parseBytes(body, (reader) => readMessage(type, reader));
}

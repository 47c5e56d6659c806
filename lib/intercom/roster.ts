import { concatBytes, hexToBytes, utf8ToBytes } from "@noble/hashes/utils.js";

import type { WifiKind } from "@/services/intercomDevice";

import { type ByteReader, encodeUint32 } from "./bytes";
import { MAX_MEMBER_COUNT } from "./limits";

const MAX_NAME_BYTES = 120;
/** Indexed by wire value. */
const WIFI_KINDS: WifiKind[] = ["none", "direct", "peerToPeer"];

export interface MemberProfile {
  /** Random for each session, so a packet counter never restarts under the same id. */
  id: string;
  name: string;
  wifiKind: WifiKind;
}

export interface RosterRevision {
  sequence: number;
  authorId: string;
}

export interface Roster {
  revision: RosterRevision;
  /** In order of admission. */
  members: MemberProfile[];
}

/** A total order, so the parts of a split group agree on one roster when they merge. */
export function isNewerRevision(revision: RosterRevision, other: RosterRevision): boolean {
  return revision.sequence === other.sequence
    ? revision.authorId < other.authorId
    : revision.sequence > other.sequence;
}

/** Cuts `name` at a code point boundary to at most `MAX_NAME_BYTES` of UTF-8. */
export function truncateName(name: string): string {
  const characters = Array.from(name).slice(0, MAX_NAME_BYTES);
  while (utf8ToBytes(characters.join("")).length > MAX_NAME_BYTES) characters.pop();
  return characters.join("");
}

/** Maps member ids to names, numbering repeated ones: "Rider", "Rider 2". */
export function getDisplayNames(members: MemberProfile[]): Map<string, string> {
  const countsByName = new Map<string, number>();
  const namesById = new Map<string, string>();
  for (const { id, name } of members) {
    const count = (countsByName.get(name) ?? 0) + 1;
    countsByName.set(name, count);
    namesById.set(id, count === 1 ? name : `${name} ${count}`);
  }
  return namesById;
}

export function encodeProfile({ id, name, wifiKind }: MemberProfile): Uint8Array {
  const nameBytes = utf8ToBytes(name);
  return concatBytes(
    hexToBytes(id),
    Uint8Array.of(WIFI_KINDS.indexOf(wifiKind), nameBytes.length),
    nameBytes,
  );
}

export function readProfile(reader: ByteReader): MemberProfile {
  const id = reader.readId();
  const wifiKind = WIFI_KINDS[reader.readUint8()] ?? "none";
  const nameBytes = reader.readBytes(reader.readUint8());
  return { id, wifiKind, name: truncateName(new TextDecoder().decode(nameBytes)) };
}

export function encodeRevision({ sequence, authorId }: RosterRevision): Uint8Array {
  return concatBytes(encodeUint32(sequence), hexToBytes(authorId));
}

export function readRevision(reader: ByteReader): RosterRevision {
  return { sequence: reader.readUint32(), authorId: reader.readId() };
}

export function encodeRoster({ revision, members }: Roster): Uint8Array {
  return concatBytes(
    encodeRevision(revision),
    Uint8Array.of(members.length),
    ...members.map(encodeProfile),
  );
}

export function readRoster(reader: ByteReader): Roster | null {
  const revision = readRevision(reader);
  const memberCount = reader.readUint8();
  if (memberCount > MAX_MEMBER_COUNT) return null;
  return { revision, members: Array.from({ length: memberCount }, () => readProfile(reader)) };
}

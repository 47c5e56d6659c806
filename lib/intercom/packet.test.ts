import fc from "fast-check";

import { MAX_PACKET_BYTES } from "./limits";
import { decodeMessage, encodeMessage, MESSAGE_TYPES } from "./messages";
import { decrementTtl, decryptPacket, encryptPacket, parsePacket } from "./packet";
import { truncateName } from "./roster";

const FUZZ_OPTIONS = { numRuns: 2000 };
const KEY = new Uint8Array(32).fill(7);
const ID = "0123456789abcdef";
const HEADER = { ttl: 7, senderId: ID, counter: 0xfedcba98 };
const TTL_OFFSET = 2;
const revision = { sequence: 3, authorId: ID };
const profile = { id: ID, name: truncateName("রাইডার🏍".repeat(20)), wifiKind: "peerToPeer" };
const FULL_ROSTER = { type: "roster", roster: { revision, members: Array(8).fill(profile) } };
const VOICE = { type: "voice", frameIndex: 70_000, frame: new Uint8Array(128).fill(9) };
const MESSAGES = [
  { type: "probe", challenge: ID },
  { type: "probeReply", challenge: ID },
  { type: "heartbeat", revision, bluetoothNeighborIds: [ID, ID] },
  FULL_ROSTER,
  { type: "admissionRequest", profile },
  { type: "admissionRefusal", memberId: ID },
  { type: "leave" },
  VOICE,
  { type: "burstEnd", nextFrameIndex: 12 },
];
const validPackets = fc.constantFrom(
  ...MESSAGES.map((message) => encryptPacket(KEY, HEADER, message)),
);

function decodePacket(bytes, key = KEY) {
  const packet = parsePacket(bytes);
  return packet && decryptPacket(key, packet);
}

test.each(MESSAGES)("a $type message survives encryption", (message) => {
  expect(decodePacket(encryptPacket(KEY, HEADER, message))).toEqual(message);
});

test("a full roster with the longest names fits in one packet", () => {
  expect(encryptPacket(KEY, HEADER, FULL_ROSTER).length).toBeLessThanOrEqual(MAX_PACKET_BYTES);
});

test("a relayed packet still authenticates", () => {
  const relayedBytes = decrementTtl(parsePacket(encryptPacket(KEY, HEADER, VOICE)));
  expect(decodePacket(relayedBytes)).toEqual(VOICE);
});

test("another room's packet is dropped", () => {
  expect(decodePacket(encryptPacket(KEY, HEADER, VOICE), new Uint8Array(32))).toBeNull();
});

test.each([0, 8])("a packet with a TTL of %i is dropped", (ttl) => {
  expect(decodePacket(encryptPacket(KEY, { ...HEADER, ttl }, VOICE))).toBeNull();
});

test("a roster of nine members is dropped", () => {
  const message = { type: "roster", roster: { revision, members: Array(9).fill(profile) } };
  expect(decodeMessage("roster", encodeMessage(message))).toBeNull();
});

describe("fuzzing", () => {
  test("random bytes after a valid version, type and TTL are dropped", () => {
    const typeValues = fc.nat(MESSAGE_TYPES.length - 1);
    const property = fc.property(
      typeValues,
      fc.uint8Array({ maxLength: 80, size: "max" }),
      (type, tail) => {
        return decodePacket(Uint8Array.of(1, type, 7, ...tail)) === null;
      },
    );
    fc.assert(property, FUZZ_OPTIONS);
  });

  test("a packet with any bit flipped outside its TTL is dropped", () => {
    const property = fc.property(validPackets, fc.nat(), fc.nat(7), (packet, position, bit) => {
      const offset = position % packet.length;
      fc.pre(offset !== TTL_OFFSET);
      const bytes = packet.slice();
      bytes[offset] ^= 1 << bit;
      return decodePacket(bytes) === null;
    });
    fc.assert(property, FUZZ_OPTIONS);
  });

  test("a truncated packet is dropped", () => {
    const property = fc.property(validPackets, fc.nat(), (packet, position) => {
      return decodePacket(packet.subarray(0, position % packet.length)) === null;
    });
    fc.assert(property, FUZZ_OPTIONS);
  });

  test("a random message body is either dropped or decoded as its type", () => {
    const types = fc.constantFrom(...MESSAGE_TYPES);
    const property = fc.property(
      types,
      fc.uint8Array({ maxLength: 60, size: "max" }),
      (type, body) => {
        const message = decodeMessage(type, body);
        return message === null || message.type === type;
      },
    );
    fc.assert(property, FUZZ_OPTIONS);
  });
});

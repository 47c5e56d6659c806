import fc from "fast-check";

import { createReassembler, fragmentPacket } from "./fragmentation";
import { MAX_PACKET_BYTES } from "./limits";

const reassemblePackets = (datagrams) => datagrams.map(createReassembler()).filter(Boolean);

test("any packet is reassembled at any datagram size", () => {
  const packets = fc.uint8Array({ minLength: 1, maxLength: MAX_PACKET_BYTES, size: "max" });
  fc.assert(
    fc.property(packets, fc.integer({ min: 20, max: 512 }), (packet, maxDatagramBytes) => {
      expect(reassemblePackets(fragmentPacket(packet, 300, maxDatagramBytes))).toEqual([packet]);
    }),
  );
});

test("a lost fragment loses only its own packet", () => {
  const nextPacket = new Uint8Array(40).fill(2);
  const [first, , third] = fragmentPacket(new Uint8Array(40), 1, 20);
  const datagrams = [first, third, ...fragmentPacket(nextPacket, 2, 20)];
  expect(reassemblePackets(datagrams)).toEqual([nextPacket]);
});

test("fragments of different packets are not joined", () => {
  const [first] = fragmentPacket(new Uint8Array(30), 1, 20);
  const [, second] = fragmentPacket(new Uint8Array(30), 2, 20);
  expect(reassemblePackets([first, second])).toEqual([]);
});

test("a packet over the size limit is dropped", () => {
  const datagrams = fragmentPacket(new Uint8Array(MAX_PACKET_BYTES + 1), 1, 182);
  expect(reassemblePackets(datagrams)).toEqual([]);
});

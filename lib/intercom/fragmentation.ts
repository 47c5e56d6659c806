// Layout of a datagram in bytes: packetId 1, fragmentIndex 1, fragmentCount 1, payload.
import { concatBytes } from "@noble/hashes/utils.js";

import { MAX_PACKET_BYTES } from "./limits";

const HEADER_BYTES = 3;

/** Only the low byte of `packetId` is sent. */
export function fragmentPacket(
  packet: Uint8Array,
  packetId: number,
  maxDatagramBytes: number,
): Uint8Array[] {
  const payloadBytes = maxDatagramBytes - HEADER_BYTES;
  const fragmentCount = Math.ceil(packet.length / payloadBytes);
  return Array.from({ length: fragmentCount }, (_, index) =>
    concatBytes(
      Uint8Array.of(packetId, index, fragmentCount),
      packet.subarray(index * payloadBytes, (index + 1) * payloadBytes),
    ),
  );
}

/**
 * Returns a function that takes one link's datagrams and returns each completed packet. Only
 * Bluetooth links need several fragments, and they keep the order, so it holds one partial packet.
 */
export function createReassembler(): (datagram: Uint8Array) => Uint8Array | null {
  let partial: { packetId?: number; nextIndex: number; bytes: Uint8Array } | null = null;

  return function reassemblePacket(datagram) {
    if (datagram.length <= HEADER_BYTES) return null;
    const [packetId, index, fragmentCount] = datagram;
    const payload = datagram.subarray(HEADER_BYTES);
    const previous = index === 0 ? { packetId, nextIndex: 0, bytes: new Uint8Array() } : partial;
    partial = null;

    if (!previous || previous.packetId !== packetId || previous.nextIndex !== index) return null;
    if (previous.bytes.length + payload.length > MAX_PACKET_BYTES) return null;

    const bytes = concatBytes(previous.bytes, payload);
    if (index + 1 === fragmentCount) return bytes;
    partial = { packetId, nextIndex: index + 1, bytes };
    return null;
  };
}

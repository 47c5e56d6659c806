import type { LinkDescription, LinkKind } from "@/services/intercomDevice";

import { generateId } from "./bytes";
import type { SessionContext } from "./context";
import { createReassembler, fragmentPacket } from "./fragmentation";
import { MAX_BLUETOOTH_LINK_COUNT, MAX_MEMBER_COUNT } from "./limits";

const LINK_TIMEOUT_MS = 6000;
const MAX_LINK_COUNTS: Record<LinkKind, number> = {
  bluetooth: MAX_BLUETOOTH_LINK_COUNT,
  // A member's new link can open before its previous one has timed out.
  wifi: 2 * MAX_MEMBER_COUNT,
};

export interface Link extends LinkDescription {
  /** The random value that the peer must echo under the room key. */
  challenge: string;
  /** Null until the peer has echoed `challenge`. */
  memberId: string | null;
  /** The time of the last probe reply, or of opening. */
  lastReplyMs: number;
  reassemblePacket(datagram: Uint8Array): Uint8Array | null;
}

export type LinkTable = ReturnType<typeof createLinkTable>;

/** The open links of a session, which carry whole packets. */
export function createLinkTable({ device, getNowMs }: SessionContext) {
  const links = new Map<string, Link>();
  let sentPacketCount = 0;

  function listLinks(kind?: LinkKind): Link[] {
    return Array.from(links.values()).filter((link) => !kind || link.kind === kind);
  }

  function closeLink(link: Link): void {
    links.delete(link.linkId);
    device.closeLink(link.linkId);
  }

  return {
    listLinks,
    closeLink,
    findLink: (linkId: string) => links.get(linkId),
    removeLink: (linkId: string) => void links.delete(linkId),

    addLink({ linkId, kind, maxPayloadBytes, peerId }: LinkDescription): void {
      if (listLinks(kind).length >= MAX_LINK_COUNTS[kind]) return device.closeLink(linkId);
      links.set(linkId, {
        linkId,
        kind,
        maxPayloadBytes,
        peerId,
        challenge: generateId(device),
        memberId: null,
        lastReplyMs: getNowMs(),
        reassemblePacket: createReassembler(),
      });
    },

    sendPacket(link: Link, packet: Uint8Array, isVoice = false): void {
      for (const datagram of fragmentPacket(packet, sentPacketCount++, link.maxPayloadBytes)) {
        device.sendDatagram(link.linkId, datagram, isVoice);
      }
    },

    closeExpiredLinks(): void {
      for (const link of listLinks()) {
        if (getNowMs() - link.lastReplyMs >= LINK_TIMEOUT_MS) closeLink(link);
      }
    },
  };
}

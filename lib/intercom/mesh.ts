import type { SessionContext } from "./context";
import { deriveKey } from "./encryption";
import { selectBestLinks } from "./linkSelection";
import type { Link, LinkTable } from "./linkTable";
import type { Message } from "./messages";
import { decrementTtl, decryptPacket, encryptPacket, MAX_TTL, parsePacket } from "./packet";
import type { PeerConnector } from "./peerConnector";
import { createReplayFilter } from "./replayFilter";

const PROBE_INTERVAL_MS = 500;

/** Every message but the probes, which stay on one link. */
export type RoomMessage = Exclude<Message, { type: "probe" | "probeReply" }>;
export type BroadcastMessage = (message: RoomMessage) => void;

interface MeshOptions {
  links: LinkTable;
  connector: PeerConnector;
  roomKey: Uint8Array;
  /** Called once per message. `neighborId` is the member that delivered it. */
  onMessage(message: RoomMessage, senderId: string, neighborId: string): void;
  onLinkVerified(): void;
}

/** Verifies links with the room key, and floods encrypted messages over them. */
export function createMesh({ self, getNowMs }: SessionContext, options: MeshOptions) {
  const { links, connector } = options;
  const packetKey = deriveKey(options.roomKey, "packet");
  const replayFilter = createReplayFilter();
  const nextProbeTimesMs = new WeakMap<Link, number>();
  let counter = 0;

  function encryptMessage(message: Message, ttl: number): Uint8Array {
    return encryptPacket(packetKey, { ttl, senderId: self.id, counter: ++counter }, message);
  }

  function floodPacket(bytes: Uint8Array, message: Message, excludedIds: string[]): void {
    for (const [memberId, link] of selectBestLinks(links.listLinks(), getNowMs())) {
      if (!excludedIds.includes(memberId)) links.sendPacket(link, bytes, message.type === "voice");
    }
  }

  function sendProbe(link: Link): void {
    nextProbeTimesMs.set(link, getNowMs() + PROBE_INTERVAL_MS);
    links.sendPacket(link, encryptMessage({ type: "probe", challenge: link.challenge }, 1));
  }

  function answerProbe(link: Link, challenge: string): void {
    links.sendPacket(link, encryptMessage({ type: "probeReply", challenge }, 1));
    if (link.memberId === null) sendProbe(link);
  }

  function handleProbeReply(link: Link, challenge: string, senderId: string): void {
    if (challenge !== link.challenge) return;
    link.lastReplyMs = getNowMs();
    if (link.memberId === senderId) return;
    link.memberId = senderId;
    connector.recordMember(link);
    options.onLinkVerified();
  }

  /** The side that connected closes the link, since only it can avoid connecting again. */
  function closeForeignLink(link: Link): void {
    if (link.memberId !== null || link.peerId === undefined) return;
    connector.deferPeer(link);
    links.closeLink(link);
  }

  return {
    broadcastMessage(message: RoomMessage): void {
      floodPacket(encryptMessage(message, MAX_TTL), message, []);
    },

    handlePacket(link: Link, bytes: Uint8Array): void {
      const packet = parsePacket(bytes);
      if (!packet) return;
      const { senderId } = packet;
      if (senderId === self.id || replayFilter.isReplay(senderId, packet.counter)) return;
      const message = decryptPacket(packetKey, packet);
      if (!message) return closeForeignLink(link);

      if (message.type === "probe" || message.type === "probeReply") {
        replayFilter.recordCounter(senderId, packet.counter);
        if (message.type === "probe") answerProbe(link, message.challenge);
        else handleProbeReply(link, message.challenge, senderId);
      } else if (link.memberId !== null) {
        replayFilter.recordCounter(senderId, packet.counter);
        if (packet.ttl > 1) floodPacket(decrementTtl(packet), message, [senderId, link.memberId]);
        options.onMessage(message, senderId, link.memberId);
      }
    },

    handleTick(): void {
      for (const link of links.listLinks()) {
        if (getNowMs() >= (nextProbeTimesMs.get(link) ?? 0)) sendProbe(link);
      }
    },
  };
}

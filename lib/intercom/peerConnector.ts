import type { SessionContext } from "./context";
import { MAX_BLUETOOTH_LINK_COUNT } from "./limits";
import type { Link, LinkTable } from "./linkTable";
import { setMostRecent } from "./lruMap";

const CONNECT_INTERVAL_MS = 500;
const RETRY_DELAY_MS = 2000;
const FOREIGN_PEER_DELAY_MS = 30_000;
const DISCOVERY_TIMEOUT_MS = 3000;
const MAX_PEER_COUNT = 128;

interface Peer {
  id: string;
  /** Advertisements identify no room or member, so this is null until a link has been verified. */
  memberId: string | null;
  discoveredAtMs: number;
  retryAtMs: number;
}

/** Returns the priority of connecting to a peer. Higher is sooner, and 0 is never. */
type GetPeerPriority = (memberId: string | null) => number;

export type PeerConnector = ReturnType<typeof createPeerConnector>;

/** Tracks the phones in Bluetooth range, and connects to them one at a time. */
export function createPeerConnector({ device, getNowMs }: SessionContext, links: LinkTable) {
  const peers = new Map<string, Peer>();
  let nextConnectMs = 0;

  function updatePeer({ peerId }: Link, changes: Partial<Peer>): void {
    const peer = peerId === undefined ? undefined : peers.get(peerId);
    if (peer) Object.assign(peer, changes);
  }

  return {
    recordDiscovery(id: string): void {
      const peer = peers.get(id) ?? { id, memberId: null, retryAtMs: 0 };
      setMostRecent(peers, id, { ...peer, discoveredAtMs: getNowMs() }, MAX_PEER_COUNT);
    },

    recordMember(link: Link): void {
      updatePeer(link, { memberId: link.memberId, retryAtMs: getNowMs() + RETRY_DELAY_MS });
    },

    /** Delays the next connection to a peer that has not shown that it belongs to this room. */
    deferPeer(link: Link): void {
      updatePeer(link, { memberId: null, retryAtMs: getNowMs() + FOREIGN_PEER_DELAY_MS });
    },

    connectNextPeer(getPriority: GetPeerPriority): void {
      const nowMs = getNowMs();
      if (nowMs < nextConnectMs) return;
      nextConnectMs = nowMs + CONNECT_INTERVAL_MS;
      const bluetoothLinks = links.listLinks("bluetooth");
      if (bluetoothLinks.length >= MAX_BLUETOOTH_LINK_COUNT) return;

      const [nextPeer] = Array.from(peers.values())
        .filter((peer) => nowMs - peer.discoveredAtMs < DISCOVERY_TIMEOUT_MS)
        .filter((peer) => nowMs >= peer.retryAtMs && getPriority(peer.memberId) > 0)
        .filter((peer) => !bluetoothLinks.some((link) => link.peerId === peer.id))
        .sort(
          (first, second) =>
            getPriority(second.memberId) - getPriority(first.memberId) ||
            first.retryAtMs - second.retryAtMs,
        );
      if (!nextPeer) return;
      nextPeer.retryAtMs = nowMs + RETRY_DELAY_MS;
      device.connectPeer(nextPeer.id);
    },
  };
}

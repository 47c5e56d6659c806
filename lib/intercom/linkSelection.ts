import type { Link } from "./linkTable";

/** UDP reports no disconnection, so a Wi-Fi link is up only while it answers probes. */
const WIFI_REPLY_TIMEOUT_MS = 1200;

function getPriority(link: Link, nowMs: number): number {
  if (link.kind === "bluetooth") return 1;
  return nowMs - link.lastReplyMs < WIFI_REPLY_TIMEOUT_MS ? 2 : 0;
}

/** Maps each neighbor's member id to its best link: Wi-Fi when it is up, otherwise Bluetooth. */
export function selectBestLinks(links: Link[], nowMs: number): Map<string, Link> {
  const bestLinks = new Map<string, Link>();
  for (const link of links) {
    if (link.memberId === null) continue;
    const bestLink = bestLinks.get(link.memberId);
    if (!bestLink || getPriority(link, nowMs) > getPriority(bestLink, nowMs)) {
      bestLinks.set(link.memberId, link);
    }
  }
  return bestLinks;
}

export function listNeighborIds(links: Link[]): string[] {
  return Array.from(new Set(links.flatMap((link) => link.memberId ?? [])));
}

/** Finds a link that this phone opened to a member to which it has a preferred Bluetooth link. */
export function findDuplicateLink(bluetoothLinks: Link[], selfId: string): Link | undefined {
  return bluetoothLinks.find((link) => {
    const { memberId, peerId } = link;
    if (memberId === null || peerId === undefined) return false;
    // When each side opened one link, the one opened by the lower member id stays.
    return bluetoothLinks.some(
      (other) =>
        other !== link &&
        other.memberId === memberId &&
        (other.peerId !== undefined || memberId < selfId),
    );
  });
}

/** Orders the edges of the mesh identically on every phone. */
export function getEdgeKey(firstId: string, secondId: string): string {
  return firstId < secondId ? firstId + secondId : secondId + firstId;
}

export function hasPath(
  sourceId: string,
  targetId: string,
  getNeighborIds: (memberId: string) => string[],
): boolean {
  const reachedIds = new Set([sourceId]);
  for (const memberId of reachedIds) {
    for (const neighborId of getNeighborIds(memberId)) reachedIds.add(neighborId);
  }
  return reachedIds.has(targetId);
}

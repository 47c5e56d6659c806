import type { WifiConfig } from "@/services/intercomDevice";

import type { SessionContext } from "./context";
import { TARGET_BLUETOOTH_LINK_COUNT } from "./limits";
import { findDuplicateLink, getEdgeKey, hasPath, listNeighborIds } from "./linkSelection";
import type { Link, LinkTable } from "./linkTable";
import type { Membership } from "./membership";
import type { PeerConnector } from "./peerConnector";
import type { Presence } from "./presence";
import { deriveWifiCredentials, selectWifiRole } from "./wifi";

/** With fewer links than this, a phone also connects to members that are at the target. */
const MIN_LINK_COUNT = 2;
const SURPLUS_TIMEOUT_MS = 4000;
const PEER_PRIORITIES = { none: 0, reachableMember: 1, unknownPeer: 2, unreachableMember: 3 };

interface TopologyOptions {
  links: LinkTable;
  connector: PeerConnector;
  membership: Membership;
  presence: Presence;
  roomKey: Uint8Array;
}

/** Decides which Bluetooth links a member opens and closes, and its Wi-Fi role. */
export function createTopology(
  { device, self, getNowMs }: SessionContext,
  { links, connector, membership, presence, roomKey }: TopologyOptions,
) {
  const wifiCredentials = deriveWifiCredentials(roomKey);
  let wifiRole: WifiConfig["role"] = "none";
  let lastWithinTargetMs = 0;

  /**
   * Whether other edges also reach the member of `link`. At first only edges with lower keys
   * count: that keeps the minimum spanning tree, so phones that close links at the same time cannot
   * split the group. A phone that is still above the target after a timeout counts every edge.
   */
  function isRedundant({ memberId }: Link, ownNeighborIds: string[]): boolean {
    if (memberId === null) return false;
    const linkKey = getEdgeKey(self.id, memberId);
    const hasTimedOut = getNowMs() - lastWithinTargetMs >= SURPLUS_TIMEOUT_MS;
    const isUsable = (edgeKey: string) => (hasTimedOut ? edgeKey !== linkKey : edgeKey < linkKey);
    return hasPath(self.id, memberId, (id) => {
      const neighborIds = id === self.id ? ownNeighborIds : presence.getNeighborIds(id);
      return neighborIds.filter((neighborId) => isUsable(getEdgeKey(id, neighborId)));
    });
  }

  function closeSurplusLink(): void {
    const bluetoothLinks = links.listLinks("bluetooth");
    const neighborIds = listNeighborIds(bluetoothLinks);
    let surplusLink = findDuplicateLink(bluetoothLinks, self.id);
    if (neighborIds.length <= TARGET_BLUETOOTH_LINK_COUNT) lastWithinTargetMs = getNowMs();
    else surplusLink ??= bluetoothLinks.find((link) => isRedundant(link, neighborIds));
    if (surplusLink) links.closeLink(surplusLink);
  }

  function getPeerPriority(memberId: string | null): number {
    const bluetoothLinks = links.listLinks("bluetooth");
    const isBelowTarget = bluetoothLinks.length < TARGET_BLUETOOTH_LINK_COUNT;

    if (memberId === null || !membership.hasMember(memberId)) {
      const isSplit = membership.listMembers().some(({ id }) => !presence.isReachable(id));
      return isBelowTarget || isSplit ? PEER_PRIORITIES.unknownPeer : PEER_PRIORITIES.none;
    }
    if (listNeighborIds(bluetoothLinks).includes(memberId)) return PEER_PRIORITIES.none;
    if (!presence.isReachable(memberId)) return PEER_PRIORITIES.unreachableMember;
    if (bluetoothLinks.length < MIN_LINK_COUNT) return PEER_PRIORITIES.reachableMember;

    const isPeerBelowTarget =
      presence.getNeighborIds(memberId).length < TARGET_BLUETOOTH_LINK_COUNT;
    return isBelowTarget && isPeerBelowTarget
      ? PEER_PRIORITIES.reachableMember
      : PEER_PRIORITIES.none;
  }

  function updateWifiRole(): void {
    const role = selectWifiRole({
      self,
      members: membership.listMembers(),
      wifiNeighborIds: listNeighborIds(links.listLinks("wifi")),
      isLost: presence.isLost,
    });
    if (role === wifiRole) return;
    wifiRole = role;
    device.configureWifi({ ...wifiCredentials, role });
  }

  return {
    handleTick(): void {
      closeSurplusLink();
      connector.connectNextPeer(getPeerPriority);
      updateWifiRole();
    },
  };
}

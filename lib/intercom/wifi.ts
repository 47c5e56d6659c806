import { bytesToHex } from "@noble/hashes/utils.js";

import type { WifiConfig } from "@/services/intercomDevice";

import { deriveKey } from "./encryption";
import type { MemberProfile } from "./roster";

/** The name and the tag are broadcast, so they derive from `roomKey` and never from the code. */
export function deriveWifiCredentials(roomKey: Uint8Array): Omit<WifiConfig, "role"> {
  return {
    networkName: `DIRECT-br-${bytesToHex(deriveKey(roomKey, "wifi name", 6))}`,
    passphrase: bytesToHex(deriveKey(roomKey, "wifi passphrase", 16)),
    serviceTag: bytesToHex(deriveKey(roomKey, "bonjour tag", 8)),
  };
}

interface WifiRoleInput {
  self: MemberProfile;
  /** In order of admission. */
  members: MemberProfile[];
  wifiNeighborIds: string[];
  isLost(memberId: string): boolean;
}

export function selectWifiRole({
  self,
  members,
  wifiNeighborIds,
  isLost,
}: WifiRoleInput): WifiConfig["role"] {
  const compatibleIds = members
    .filter(({ wifiKind }) => wifiKind === self.wifiKind)
    .map(({ id }) => id);
  const otherIds = compatibleIds.filter((id) => id !== self.id);
  if (self.wifiKind === "none" || otherIds.length === 0) return "none";

  // Browsing slows Apple's peer-to-peer links, so it stops once every iPhone is linked.
  if (self.wifiKind === "peerToPeer") {
    return otherIds.every((id) => wifiNeighborIds.includes(id)) ? "owner" : "client";
  }

  // An isolated client keeps searching for the group instead of starting an empty one.
  const presentIds = compatibleIds.filter((id) => !isLost(id));
  const [ownerId] = presentIds.length > 1 ? presentIds : compatibleIds;
  return ownerId === self.id ? "owner" : "client";
}

import type { LinkKind } from "@/services/intercomDevice";
import type { MemberSignal } from "@/services/intercomTransport";

import type { SessionContext } from "./context";

const LOST_TIMEOUT_MS = 10_000;
/** Two missed heartbeats. */
const WEAK_TIMEOUT_MS = 5000;
/** One missed heartbeat. */
const UNREACHABLE_TIMEOUT_MS = 2500;

interface PresenceRecord {
  /** The time of the member's last message, or of its addition to the roster. */
  lastSeenMs: number;
  /** The neighbor that delivered the last heartbeat. Null before the first message. */
  relayId: string | null;
  bluetoothNeighborIds: string[];
}

export type Presence = ReturnType<typeof createPresence>;

/** Records when and how each member of the roster was last heard. */
export function createPresence({ self, getNowMs }: SessionContext) {
  let records = new Map<string, PresenceRecord>();

  function getUnseenMs(memberId: string): number {
    if (memberId === self.id) return 0;
    return getNowMs() - (records.get(memberId)?.lastSeenMs ?? -Infinity);
  }

  const getRelayId = (memberId: string) => records.get(memberId)?.relayId ?? null;
  const isLost = (memberId: string) => getUnseenMs(memberId) >= LOST_TIMEOUT_MS;
  const isReachable = (memberId: string) =>
    memberId === self.id ||
    (getRelayId(memberId) !== null && getUnseenMs(memberId) < UNREACHABLE_TIMEOUT_MS);

  return {
    getUnseenMs,
    getRelayId,
    isLost,
    isReachable,

    setMemberIds(memberIds: string[]): void {
      const initialRecord = { lastSeenMs: getNowMs(), relayId: null, bluetoothNeighborIds: [] };
      records = new Map(memberIds.map((id) => [id, records.get(id) ?? { ...initialRecord }]));
    },

    recordMessage(memberId: string, relayId: string): void {
      const record = records.get(memberId);
      if (!record) return;
      record.lastSeenMs = getNowMs();
      record.relayId ??= relayId;
    },

    recordHeartbeat(memberId: string, relayId: string, bluetoothNeighborIds: string[]): void {
      const record = records.get(memberId);
      if (record) Object.assign(record, { relayId, bluetoothNeighborIds });
    },

    getNeighborIds(memberId: string): string[] {
      const record = records.get(memberId);
      return record && isReachable(memberId) ? record.bluetoothNeighborIds : [];
    },

    getSignal(memberId: string, directLinkKind: LinkKind | undefined): MemberSignal {
      const relayId = getRelayId(memberId);
      if (isLost(memberId)) return "lost";
      if (relayId === null) return "connecting";
      if (getUnseenMs(memberId) >= WEAK_TIMEOUT_MS) return "weak";
      if (directLinkKind) return directLinkKind;
      if (relayId !== memberId) return "relayed";
      // The direct link has just closed. The next heartbeat shows whether another path exists.
      return isReachable(memberId) ? "bluetooth" : "weak";
    },
  };
}

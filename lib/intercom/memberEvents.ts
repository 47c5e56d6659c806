import type { IntercomEvent, RoomMember } from "@/services/intercomTransport";

function isConnected(member: RoomMember | undefined): boolean {
  return member !== undefined && !["self", "connecting", "lost"].includes(member.signal);
}

/** The `memberSeen` and `memberLost` events that lead from `previousMembers` to `members`. */
export function listMemberEvents(
  previousMembers: RoomMember[],
  members: RoomMember[],
): IntercomEvent[] {
  return members.flatMap((member): IntercomEvent[] => {
    const previous = previousMembers.find(({ id }) => id === member.id);
    if (isConnected(member) && !isConnected(previous)) {
      return [{ type: "memberSeen", member, wasLost: previous?.signal === "lost" }];
    }
    return member.signal === "lost" && isConnected(previous)
      ? [{ type: "memberLost", member }]
      : [];
  });
}

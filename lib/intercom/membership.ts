import type { SessionContext } from "./context";
import { MAX_MEMBER_COUNT } from "./limits";
import type { BroadcastMessage } from "./mesh";
import type { Presence } from "./presence";
import { isNewerRevision, type MemberProfile, type Roster } from "./roster";

interface MembershipOptions {
  initialRoster: Roster;
  presence: Presence;
  broadcastMessage: BroadcastMessage;
  /** Called when this phone, as the host, refuses `memberId`. */
  onRefusal(memberId: string): void;
}

export type Membership = ReturnType<typeof createMembership>;

/**
 * The roster and its host. Only the host edits the roster, which serializes concurrent joins.
 * The host is derived, not elected: it is the earliest admitted member that is not lost.
 */
export function createMembership(
  { self }: SessionContext,
  { initialRoster, presence, broadcastMessage, onRefusal }: MembershipOptions,
) {
  let roster = initialRoster;
  /** Members that have left but are still in `roster`. */
  let departedIds: string[] = [];

  const listMembers = () => roster.members.filter(({ id }) => !departedIds.includes(id));
  const hasMember = (memberId: string) => listMembers().some(({ id }) => id === memberId);
  const getHostId = () => (listMembers().find(({ id }) => !presence.isLost(id)) ?? self).id;

  function setRoster(nextRoster: Roster): void {
    const memberIds = nextRoster.members.map(({ id }) => id);
    roster = nextRoster;
    departedIds = departedIds.filter((id) => memberIds.includes(id));
    presence.setMemberIds(memberIds);
  }

  function publishRoster(members: MemberProfile[]): void {
    setRoster({ revision: { sequence: roster.revision.sequence + 1, authorId: self.id }, members });
    broadcastMessage({ type: "roster", roster });
  }

  /** In a full room, the member that has been lost for longest gives up its slot. */
  function listRetainedMembers(): MemberProfile[] {
    const members = listMembers();
    if (members.length < MAX_MEMBER_COUNT) return members;
    const [replacedMember] = members
      .filter(({ id }) => presence.isLost(id))
      .sort((first, second) => presence.getUnseenMs(second.id) - presence.getUnseenMs(first.id));
    return members.filter((member) => member !== replacedMember);
  }

  function handleAdmissionRequest(profile: MemberProfile): void {
    if (getHostId() !== self.id) return;
    if (hasMember(profile.id)) return broadcastMessage({ type: "roster", roster });
    const members = listRetainedMembers();
    if (members.length < MAX_MEMBER_COUNT) return publishRoster([...members, profile]);
    broadcastMessage({ type: "admissionRefusal", memberId: profile.id });
    onRefusal(profile.id);
  }

  setRoster(initialRoster);

  return {
    listMembers,
    hasMember,
    getHostId,
    handleAdmissionRequest,
    getRoster: () => roster,

    requestAdmission(profile: MemberProfile): void {
      if (getHostId() === self.id) handleAdmissionRequest(profile);
      else broadcastMessage({ type: "admissionRequest", profile });
    },

    handleRoster(receivedRoster: Roster): void {
      if (isNewerRevision(receivedRoster.revision, roster.revision)) setRoster(receivedRoster);
    },

    handleLeave(memberId: string): void {
      if (hasMember(memberId)) departedIds.push(memberId);
    },

    handleTick(): void {
      if (departedIds.length > 0 && getHostId() === self.id) publishRoster(listMembers());
    },
  };
}

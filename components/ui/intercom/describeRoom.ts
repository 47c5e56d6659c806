import { MAX_MEMBER_COUNT } from "@/lib/intercom/limits";
import { joinDetails } from "@/lib/text/joinDetails";
import type { Translate } from "@/locales";
import type { RoomMember, TourRoom } from "@/services/intercomTransport";

export function formatRiderCount(members: RoomMember[], translate: Translate): string {
  return translate("intercom.riderCount", {
    riderCount: members.length,
    maxCount: MAX_MEMBER_COUNT,
  });
}

/** One line, such as "4 of 8 riders · Tiger is talking". */
export function describeRoom({ members, isMuted }: TourRoom, translate: Translate): string {
  const talker = members.find((member) => member.isTalking);
  return joinDetails(
    formatRiderCount(members, translate),
    isMuted && translate("intercom.room.muted"),
    talker && translate("intercom.member.talkingNamed", { name: talker.name }),
  );
}

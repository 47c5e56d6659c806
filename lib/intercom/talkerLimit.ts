import { MAX_TALKER_COUNT } from "./limits";

/** When too many members start talking at once, the lowest member ids keep the channel. */
export function isWithinTalkerLimit(memberId: string, talkerIds: string[]): boolean {
  return talkerIds.filter((talkerId) => talkerId < memberId).length < MAX_TALKER_COUNT;
}

import type { IntercomDevice } from "@/services/intercomDevice";
import type { IntercomEvent } from "@/services/intercomTransport";

import type { MemberProfile } from "./roster";

/** What every part of the protocol receives for one session. */
export interface SessionContext {
  device: IntercomDevice;
  code: string;
  self: MemberProfile;
  /** The time of the last native tick, which is the protocol's only clock. */
  getNowMs(): number;
  emitEvent(event: IntercomEvent): void;
}

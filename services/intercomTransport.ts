import type { AudioRoute, LinkKind, NotificationTexts, RadioStatus } from "./intercomDevice";

/** "self" is this phone, and a `LinkKind` means a direct link. */
export type MemberSignal = "self" | LinkKind | "relayed" | "connecting" | "weak" | "lost";

export interface RoomMember {
  id: string;
  name: string;
  isHost: boolean;
  isTalking: boolean;
  signal: MemberSignal;
  /** The neighbor that relays the member, if `signal` is "relayed". */
  relayName: string | null;
}

/** "busy", "timedOut" and "captureFailed" briefly report why a transmission was refused or ended. */
export type TalkStatus = "idle" | "talking" | "busy" | "timedOut" | "captureFailed" | "interrupted";

export interface TourRoom {
  code: string;
  members: RoomMember[];
  talkStatus: TalkStatus;
  isMuted: boolean;
  isBluetoothEnabled: boolean;
  audioRoutes: AudioRoute[];
  activeRouteId: string | null;
}

/** "replaced": another rider took this phone's slot while it was lost. */
export type IntercomFailure =
  Exclude<RadioStatus, "ready"> | "roomNotFound" | "roomFull" | "replaced";

export type IntercomState =
  | { status: "idle"; failure: IntercomFailure | null }
  | { status: "searching"; code: string; remainingSeconds: number }
  | { status: "open"; room: TourRoom };

export type IntercomEvent =
  | { type: "stateChanged" }
  | { type: "memberSeen"; member: RoomMember; wasLost: boolean }
  | { type: "memberLost"; member: RoomMember }
  /** A frame was handed to playback. An empty `frame` stands for a missing one. */
  | { type: "audioFrame"; memberId: string; frame: Uint8Array }
  | { type: "error"; error: Error };

export interface SessionOptions {
  riderName: string;
  notificationTexts: NotificationTexts;
}

export interface IntercomTransport {
  generateRoomCode(): string;
  /** A radio that is not ready is reported as the idle state's `failure`. */
  createRoom(code: string, options: SessionOptions): Promise<void>;
  /** Resolves when the search has started. Its result arrives as a state change. */
  joinRoom(code: string, options: SessionOptions): Promise<void>;
  /** Also cancels a search. */
  leaveRoom(): void;
  /** Returns the same object until the next `stateChanged` event. */
  getState(): IntercomState;
  getMembers(): RoomMember[];
  startTalking(): void;
  stopTalking(): void;
  /** Mutes incoming audio. The phone still relays it. */
  setMuted(isMuted: boolean): void;
  setAudioRoute(routeId: string): void;
  /** Returns a function that removes `listener`. */
  addListener(listener: (event: IntercomEvent) => void): () => void;
}

import type { DeviceEvent, IntercomDevice } from "@/services/intercomDevice";
import type {
  IntercomEvent,
  IntercomFailure,
  IntercomState,
  IntercomTransport,
  SessionOptions,
} from "@/services/intercomTransport";

import { listMemberEvents } from "./memberEvents";
import type { Room } from "./room";
import { generateRoomCode } from "./roomCode";
import { createSession, type Session } from "./session";

/** After leaving, the radios stay on for this many ticks to repeat the announcement. */
const LEAVE_TICK_COUNT = 4;

/** Runs the intercom protocol on `device`, one session at a time. */
export function createIntercomTransport(device: IntercomDevice): IntercomTransport {
  const listeners = new Set<(event: IntercomEvent) => void>();
  let state: IntercomState = { status: "idle", failure: null };
  let session: Session | null = null;
  let departure: { room: Room; remainingTickCount: number } | null = null;
  let isStarting = false;

  const getMembers = () => (state.status === "open" ? state.room.members : []);

  function emitEvent(event: IntercomEvent): void {
    for (const listener of listeners) listener(event);
  }

  function setState(nextState: IntercomState): void {
    if (JSON.stringify(nextState) === JSON.stringify(state)) return;
    const previousMembers = getMembers();
    state = nextState;
    emitEvent({ type: "stateChanged" });
    listMemberEvents(previousMembers, getMembers()).forEach(emitEvent);
  }

  function publishSessionState(): void {
    if (session) setState(session.getState());
  }

  function stopSession(failure: IntercomFailure | null): void {
    if (session || departure) device.stopSession();
    session = null;
    departure = null;
    setState({ status: "idle", failure });
  }

  async function startSession(role: "host" | "joiner", code: string, options: SessionOptions) {
    if (session || isStarting) throw new Error("An intercom session is already active");
    stopSession(null);
    isStarting = true;
    try {
      const radioStatus = await device.getRadioStatus();
      if (radioStatus !== "ready") return stopSession(radioStatus);
      const { riderName, notificationTexts } = options;
      session = createSession({ device, role, code, riderName, emitEvent, onFailure: stopSession });
      await device.startSession(notificationTexts);
      publishSessionState();
    } catch (error) {
      stopSession(null);
      throw error;
    } finally {
      isStarting = false;
    }
  }

  function leaveRoom(): void {
    if (!session) return;
    const room = session.getRoom();
    if (!room) return stopSession(null);
    room.transmitter.stopTalking();
    room.announceLeave();
    session = null;
    departure = { room, remainingTickCount: LEAVE_TICK_COUNT };
    setState({ status: "idle", failure: null });
  }

  function handleDeviceEvent(event: DeviceEvent): void {
    if (event.type !== "tick") return session?.handleEvent(event);
    // Until the start has completed, a queued tick can carry the previous session's time.
    if (isStarting) return;
    session?.handleEvent(event);
    publishSessionState();
    if (!departure) return;
    if (--departure.remainingTickCount > 0) departure.room.announceLeave();
    else stopSession(null);
  }

  function updateRoom(update: (room: Room) => void): void {
    const room = session?.getRoom();
    if (!room) return;
    update(room);
    publishSessionState();
  }

  device.setEventListener(handleDeviceEvent);

  return {
    getMembers,
    leaveRoom,
    getState: () => state,
    generateRoomCode: () => generateRoomCode(device),
    createRoom: (code, options) => startSession("host", code, options),
    joinRoom: (code, options) => startSession("joiner", code, options),
    startTalking: () => updateRoom((room) => room.transmitter.startTalking()),
    stopTalking: () => updateRoom((room) => room.transmitter.stopTalking()),
    setMuted: (isMuted) => updateRoom((room) => room.receiver.setMuted(isMuted)),
    setAudioRoute: (routeId) => device.setAudioRoute(routeId),
    addListener(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

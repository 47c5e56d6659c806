import type { DeviceEvent } from "@/services/intercomDevice";
import type { IntercomFailure, IntercomState, TourRoom } from "@/services/intercomTransport";

import { generateId } from "./bytes";
import type { SessionContext } from "./context";
import { KEY_BYTES } from "./encryption";
import { parseHandshakePacket } from "./handshake";
import { type Admission, createJoinInitiator } from "./joinInitiator";
import { JOIN_TIMEOUT_MS } from "./limits";
import { createLinkTable } from "./linkTable";
import { createPeerConnector } from "./peerConnector";
import { createRoom, type Room } from "./room";
import { truncateName } from "./roster";

/** Some headsets send "play" by themselves on connecting, which must not open the microphone. */
const AUTOPLAY_WINDOW_MS = 5000;

interface SessionParameters extends Pick<SessionContext, "device" | "code" | "emitEvent"> {
  role: "host" | "joiner";
  riderName: string;
  onFailure(failure: IntercomFailure): void;
}

export type Session = ReturnType<typeof createSession>;

/** The state machine of one visit to a room, driven only by device events. */
export function createSession(parameters: SessionParameters) {
  const { device, code, emitEvent, onFailure } = parameters;
  const self = {
    id: generateId(device),
    name: truncateName(parameters.riderName),
    wifiKind: device.getWifiKind(),
  };
  const deviceState: Pick<TourRoom, "isBluetoothEnabled" | "audioRoutes" | "activeRouteId"> = {
    isBluetoothEnabled: true,
    audioRoutes: [],
    activeRouteId: null,
  };
  let isAudioInterrupted = false;
  let nowMs = 0;
  let buttonIgnoredUntilMs = 0;
  /** Null while searching. */
  let room: Room | null = null;

  const context: SessionContext = { device, code, self, emitEvent, getNowMs: () => nowMs };
  const links = createLinkTable(context);
  const connector = createPeerConnector(context, links);
  const initiator = createJoinInitiator(context, {
    links,
    connector,
    onAccepted: enterRoom,
    onRefused: () => onFailure("roomFull"),
  });

  function enterRoom(admission: Admission): void {
    const onReplaced = () => onFailure("replaced");
    room = createRoom(context, { ...admission, links, connector, onReplaced });
    room.transmitter.setInterrupted(isAudioInterrupted);
  }

  function handleTick(timeMs: number): void {
    nowMs = timeMs;
    links.closeExpiredLinks();
    if (room) room.handleTick();
    else if (nowMs < JOIN_TIMEOUT_MS) initiator.handleTick();
    else onFailure("roomNotFound");
  }

  function handleDatagram(linkId: string, datagram: Uint8Array): void {
    const link = links.findLink(linkId);
    const bytes = link?.reassemblePacket(datagram);
    if (!link || !bytes) return;
    const handshakePacket = parseHandshakePacket(bytes);
    if (!handshakePacket) room?.handleRoomPacket(link, bytes);
    else if (room) room.handleHandshakePacket(link, handshakePacket);
    else initiator.handlePacket(link, handshakePacket);
  }

  function handleEvent(event: DeviceEvent): void {
    switch (event.type) {
      case "tick":
        return handleTick(event.timeMs);
      case "peerDiscovered":
        return connector.recordDiscovery(event.peerId);
      case "linkOpened":
        return links.addLink(event);
      case "linkClosed":
        return links.removeLink(event.linkId);
      case "datagram":
        return handleDatagram(event.linkId, event.bytes);
      case "encodedFrame":
        return room?.transmitter.handleEncodedFrame(event.bytes);
      case "talkButton":
        if (nowMs < buttonIgnoredUntilMs) return room?.transmitter.stopTalking();
        return room?.transmitter.toggleTalking();
      case "audioInterrupted":
        isAudioInterrupted = event.isInterrupted;
        return room?.transmitter.setInterrupted(isAudioInterrupted);
      case "audioRoutesChanged":
        if (
          deviceState.audioRoutes.length > 0 &&
          event.routes.length > deviceState.audioRoutes.length
        ) {
          buttonIgnoredUntilMs = nowMs + AUTOPLAY_WINDOW_MS;
        }
        deviceState.audioRoutes = event.routes;
        deviceState.activeRouteId = event.activeRouteId;
        return;
      case "bluetoothChanged":
        deviceState.isBluetoothEnabled = event.isEnabled;
        return;
      case "error":
        return emitEvent({ type: "error", error: new Error(event.message) });
    }
  }

  function getState(): IntercomState {
    if (!room) {
      const remainingSeconds = Math.ceil((JOIN_TIMEOUT_MS - nowMs) / 1000);
      return { status: "searching", code, remainingSeconds };
    }
    return {
      status: "open",
      room: {
        ...deviceState,
        code,
        members: room.listMembers(),
        talkStatus: room.transmitter.getStatus(),
        isMuted: room.receiver.isMuted(),
      },
    };
  }

  if (parameters.role === "host") {
    enterRoom({
      roomKey: device.generateRandomBytes(KEY_BYTES),
      roster: { revision: { sequence: 1, authorId: self.id }, members: [self] },
    });
  }

  return { handleEvent, getState, getRoom: () => room };
}

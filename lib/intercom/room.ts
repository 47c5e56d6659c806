import type { RoomMember } from "@/services/intercomTransport";

import type { SessionContext } from "./context";
import type { Admission } from "./joinInitiator";
import { createJoinResponder } from "./joinResponder";
import { listNeighborIds, selectBestLinks } from "./linkSelection";
import type { LinkTable } from "./linkTable";
import { createMembership } from "./membership";
import { createMesh, type RoomMessage } from "./mesh";
import type { PeerConnector } from "./peerConnector";
import { createPresence } from "./presence";
import { getDisplayNames, isNewerRevision } from "./roster";
import { createTopology } from "./topology";
import { createVoiceReceiver } from "./voiceReceiver";
import { createVoiceTransmitter } from "./voiceTransmitter";

const HEARTBEAT_INTERVAL_MS = 2000;

interface RoomOptions extends Admission {
  links: LinkTable;
  connector: PeerConnector;
  /** Called when this phone has lost its slot and the room is full. */
  onReplaced(): void;
}

export type Room = ReturnType<typeof createRoom>;

/** The protocol of an admitted member: connects the mesh to membership and voice. */
export function createRoom(context: SessionContext, options: RoomOptions) {
  const { self, getNowMs } = context;
  const { links, connector, roomKey } = options;
  const mesh = createMesh(context, {
    links,
    connector,
    roomKey,
    onMessage: handleMessage,
    onLinkVerified: sendHeartbeat,
  });
  const { broadcastMessage } = mesh;
  const presence = createPresence(context);
  const membership = createMembership(context, {
    initialRoster: options.roster,
    presence,
    broadcastMessage,
    onRefusal: handleRefusal,
  });
  const responder = createJoinResponder(context, { links, connector, membership, roomKey });
  const topology = createTopology(context, { links, connector, membership, presence, roomKey });
  const receiver = createVoiceReceiver(context, membership.hasMember);
  const { listTalkerIds } = receiver;
  const transmitter = createVoiceTransmitter(context, { broadcastMessage, listTalkerIds });
  let nextHeartbeatMs = 0;

  function sendHeartbeat(): void {
    nextHeartbeatMs = getNowMs() + HEARTBEAT_INTERVAL_MS;
    broadcastMessage({
      type: "heartbeat",
      revision: membership.getRoster().revision,
      bluetoothNeighborIds: listNeighborIds(links.listLinks("bluetooth")),
    });
    // A roster written while this phone was out of range can lack it.
    if (!membership.hasMember(self.id)) membership.requestAdmission(self);
  }

  function handleRefusal(memberId: string): void {
    if (membership.hasMember(memberId)) return;
    if (memberId === self.id) options.onReplaced();
    else responder.refuseJoiner(memberId);
  }

  function handleMessage(message: RoomMessage, senderId: string, neighborId: string): void {
    // A new or returning member should not have to wait for the next regular heartbeat.
    if (membership.hasMember(senderId) && !presence.isReachable(senderId)) nextHeartbeatMs = 0;
    presence.recordMessage(senderId, neighborId);
    switch (message.type) {
      case "heartbeat": {
        const roster = membership.getRoster();
        if (senderId === neighborId && isNewerRevision(roster.revision, message.revision)) {
          broadcastMessage({ type: "roster", roster });
        }
        return presence.recordHeartbeat(senderId, neighborId, message.bluetoothNeighborIds);
      }
      case "roster":
        return membership.handleRoster(message.roster);
      case "admissionRequest":
        return membership.handleAdmissionRequest(message.profile);
      case "admissionRefusal":
        return handleRefusal(message.memberId);
      case "leave":
        return membership.handleLeave(senderId);
      case "voice":
        return receiver.handleFrame(senderId, message.frameIndex, message.frame);
      case "burstEnd":
        return receiver.handleBurstEnd(senderId, message.nextFrameIndex);
    }
  }

  function listMembers(): RoomMember[] {
    const namesById = getDisplayNames(membership.listMembers());
    const bestLinks = selectBestLinks(links.listLinks(), getNowMs());
    const hostId = membership.getHostId();
    const talkerIds = listTalkerIds();
    return Array.from(namesById, ([id, name]) => {
      const isSelf = id === self.id;
      const signal = isSelf ? "self" : presence.getSignal(id, bestLinks.get(id)?.kind);
      const relayId = signal === "relayed" ? presence.getRelayId(id) : null;
      return {
        id,
        name,
        signal,
        isHost: id === hostId,
        isTalking: isSelf ? transmitter.getStatus() === "talking" : talkerIds.includes(id),
        relayName: relayId === null ? null : (namesById.get(relayId) ?? null),
      };
    });
  }

  return {
    receiver,
    transmitter,
    listMembers,
    handleRoomPacket: mesh.handlePacket,
    handleHandshakePacket: responder.handlePacket,
    announceLeave: () => broadcastMessage({ type: "leave" }),

    handleTick(): void {
      receiver.handleTick();
      transmitter.handleTick();
      mesh.handleTick();
      membership.handleTick();
      responder.acceptAdmittedJoiners();
      topology.handleTick();
      if (getNowMs() >= nextHeartbeatMs) sendHeartbeat();
    },
  };
}

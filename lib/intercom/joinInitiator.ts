import { parseBytes } from "./bytes";
import type { SessionContext } from "./context";
import { computeSharedPoint, generateScalar, SHARE_BYTES } from "./cpace";
import { decryptBytes, encryptBytes, KEY_BYTES } from "./encryption";
import {
  computeCodeShare,
  deriveHandshakeKey,
  encodeHandshakePacket,
  getHandshakeCipher,
  type HandshakePacket,
  SESSION_ID_BYTES,
} from "./handshake";
import type { Link, LinkTable } from "./linkTable";
import type { PeerConnector } from "./peerConnector";
import { encodeProfile, readRoster, type Roster } from "./roster";

const RETRANSMIT_INTERVAL_MS = 500;

export interface Admission {
  roomKey: Uint8Array;
  roster: Roster;
}

interface Attempt {
  sessionId: Uint8Array;
  scalar: bigint;
  joinerShare: Uint8Array;
  /** Null until the member has proved that it knows the code. */
  key: Uint8Array | null;
  /** Retransmitted until it is answered. */
  pendingPacket: Uint8Array;
  nextSendMs: number;
}

interface JoinInitiatorOptions {
  links: LinkTable;
  connector: PeerConnector;
  onAccepted(admission: Admission): void;
  onRefused(): void;
}

/** The joiner's side of the handshake. It tries the code once on each link. */
export function createJoinInitiator(context: SessionContext, options: JoinInitiatorOptions) {
  const { device, code, self, getNowMs } = context;
  const { links, connector } = options;
  const attempts = new WeakMap<Link, Attempt>();

  function startAttempt(link: Link): Attempt {
    const sessionId = device.generateRandomBytes(SESSION_ID_BYTES);
    const scalar = generateScalar(device);
    const joinerShare = computeCodeShare(scalar, code, sessionId);
    const pendingPacket = encodeHandshakePacket("request", sessionId, joinerShare);
    const attempt = { sessionId, scalar, joinerShare, key: null, pendingPacket, nextSendMs: 0 };
    attempts.set(link, attempt);
    return attempt;
  }

  /** Returns the handshake key, or null if the member's code differs. */
  function verifyResponse({ scalar, sessionId, joinerShare }: Attempt, body: Uint8Array) {
    const memberShare = body.subarray(0, SHARE_BYTES);
    const sharedPoint = computeSharedPoint(scalar, memberShare);
    if (!sharedPoint) return null;
    const key = deriveHandshakeKey(sharedPoint, { sessionId, joinerShare, memberShare });
    return decryptBytes(body.subarray(SHARE_BYTES), getHandshakeCipher(key, "response")) && key;
  }

  function handleResponse(link: Link, attempt: Attempt, body: Uint8Array): void {
    const key = verifyResponse(attempt, body);
    if (!key) {
      connector.deferPeer(link);
      return links.closeLink(link);
    }
    const profile = encryptBytes(encodeProfile(self), getHandshakeCipher(key, "confirmation"));
    attempt.key = key;
    attempt.pendingPacket = encodeHandshakePacket("confirmation", profile);
    attempt.nextSendMs = 0;
  }

  function handleDecision(key: Uint8Array, { type, body }: HandshakePacket): void {
    const plaintext = decryptBytes(body, getHandshakeCipher(key, type));
    if (!plaintext) return;
    if (type === "refusal") return options.onRefused();
    const admission = parseBytes(plaintext, (reader) => {
      const roomKey = reader.readBytes(KEY_BYTES);
      const roster = readRoster(reader);
      return roster && { roomKey, roster };
    });
    if (admission) options.onAccepted(admission);
  }

  return {
    handlePacket(link: Link, packet: HandshakePacket): void {
      // A peer that is searching too would only occupy a link slot.
      if (packet.type === "request") return links.closeLink(link);
      const attempt = attempts.get(link);
      if (!attempt) return;
      if (attempt.key === null) {
        if (packet.type === "response") handleResponse(link, attempt, packet.body);
      } else if (packet.type === "acceptance" || packet.type === "refusal") {
        handleDecision(attempt.key, packet);
      }
    },

    handleTick(): void {
      connector.connectNextPeer(() => 1);
      for (const link of links.listLinks()) {
        const attempt = attempts.get(link) ?? startAttempt(link);
        if (getNowMs() < attempt.nextSendMs) continue;
        attempt.nextSendMs = getNowMs() + RETRANSMIT_INTERVAL_MS;
        links.sendPacket(link, attempt.pendingPacket);
      }
    },
  };
}

import { concatBytes } from "@noble/hashes/utils.js";

import { parseBytes } from "./bytes";
import type { SessionContext } from "./context";
import { computeSharedPoint, generateScalar, SHARE_BYTES } from "./cpace";
import { decryptBytes, encryptBytes } from "./encryption";
import {
  computeCodeShare,
  deriveHandshakeKey,
  encodeHandshakePacket,
  getHandshakeCipher,
  type HandshakePacket,
  SESSION_ID_BYTES,
} from "./handshake";
import type { Link, LinkTable } from "./linkTable";
import type { Membership } from "./membership";
import type { PeerConnector } from "./peerConnector";
import { encodeRoster, readProfile } from "./roster";

/** Each answered request lets its sender test one code. */
const MAX_UNCONFIRMED_ATTEMPT_COUNT = 10;
const RATE_LIMIT_WINDOW_MS = 60_000;

interface Attempt {
  startedAtMs: number;
  key: Uint8Array;
  responsePacket: Uint8Array;
  /** Null until the joiner has proved that it knows the code. */
  joinerId: string | null;
  /** The acceptance or refusal. Null until the host has decided. */
  decisionPacket: Uint8Array | null;
}

interface JoinResponderOptions {
  links: LinkTable;
  connector: PeerConnector;
  membership: Membership;
  roomKey: Uint8Array;
}

/** A member's side of the handshake. It releases the room key once the host admits the joiner. */
export function createJoinResponder(
  { device, code, getNowMs }: SessionContext,
  { links, connector, membership, roomKey }: JoinResponderOptions,
) {
  const attempts = new WeakMap<Link, Attempt>();
  let recentAttempts: Attempt[] = [];

  function isRateLimited(): boolean {
    recentAttempts = recentAttempts.filter(
      ({ joinerId, startedAtMs }) =>
        joinerId === null && getNowMs() - startedAtMs < RATE_LIMIT_WINDOW_MS,
    );
    return recentAttempts.length >= MAX_UNCONFIRMED_ATTEMPT_COUNT;
  }

  function startAttempt(link: Link, body: Uint8Array): Attempt | null {
    if (body.length !== SESSION_ID_BYTES + SHARE_BYTES || isRateLimited()) return null;
    const sessionId = body.subarray(0, SESSION_ID_BYTES);
    const joinerShare = body.subarray(SESSION_ID_BYTES);
    const scalar = generateScalar(device);
    const sharedPoint = computeSharedPoint(scalar, joinerShare);
    if (!sharedPoint) return null;

    const memberShare = computeCodeShare(scalar, code, sessionId);
    const key = deriveHandshakeKey(sharedPoint, { sessionId, joinerShare, memberShare });
    const keyConfirmation = encryptBytes(new Uint8Array(), getHandshakeCipher(key, "response"));
    const attempt = {
      startedAtMs: getNowMs(),
      key,
      responsePacket: encodeHandshakePacket("response", memberShare, keyConfirmation),
      joinerId: null,
      decisionPacket: null,
    };
    attempts.set(link, attempt);
    recentAttempts.push(attempt);
    connector.deferPeer(link);
    return attempt;
  }

  function sendDecision(link: Link, attempt: Attempt, type: "acceptance" | "refusal"): void {
    const plaintext =
      type === "acceptance"
        ? concatBytes(roomKey, encodeRoster(membership.getRoster()))
        : new Uint8Array();
    const body = encryptBytes(plaintext, getHandshakeCipher(attempt.key, type));
    attempt.decisionPacket = encodeHandshakePacket(type, body);
    links.sendPacket(link, attempt.decisionPacket);
  }

  function handleConfirmation(link: Link, attempt: Attempt, body: Uint8Array): void {
    const plaintext = decryptBytes(body, getHandshakeCipher(attempt.key, "confirmation"));
    const profile = plaintext && parseBytes(plaintext, readProfile);
    if (!profile) return;
    if (attempt.decisionPacket) return links.sendPacket(link, attempt.decisionPacket);
    attempt.joinerId = profile.id;
    membership.requestAdmission(profile);
  }

  function decideAttempts(type: "acceptance" | "refusal", isMatch: (joinerId: string) => boolean) {
    for (const link of links.listLinks()) {
      const attempt = attempts.get(link);
      if (attempt?.joinerId && !attempt.decisionPacket && isMatch(attempt.joinerId)) {
        sendDecision(link, attempt, type);
      }
    }
  }

  return {
    handlePacket(link: Link, { type, body }: HandshakePacket): void {
      const attempt = attempts.get(link) ?? (type === "request" ? startAttempt(link, body) : null);
      if (!attempt) return;
      if (type === "request") links.sendPacket(link, attempt.responsePacket);
      if (type === "confirmation") handleConfirmation(link, attempt, body);
    },

    acceptAdmittedJoiners: () => decideAttempts("acceptance", membership.hasMember),

    refuseJoiner: (memberId: string) =>
      decideAttempts("refusal", (joinerId) => joinerId === memberId),
  };
}

import type { TalkStatus } from "@/services/intercomTransport";

import type { SessionContext } from "./context";
import { MAX_TALKER_COUNT } from "./limits";
import type { BroadcastMessage } from "./mesh";
import { isWithinTalkerLimit } from "./talkerLimit";

const TRANSMISSION_TIMEOUT_MS = 60_000;
const CAPTURE_TIMEOUT_MS = 3000;
/** These statuses return to "idle" after `STATUS_TIMEOUT_MS`. */
const TRANSIENT_STATUSES: TalkStatus[] = ["busy", "timedOut", "captureFailed"];
const STATUS_TIMEOUT_MS = 3000;

interface VoiceTransmitterOptions {
  broadcastMessage: BroadcastMessage;
  /** The other members that are talking. */
  listTalkerIds(): string[];
}

/** Controls the microphone. Frames leave the phone only in the "talking" status. */
export function createVoiceTransmitter(
  { device, self, getNowMs }: SessionContext,
  { broadcastMessage, listTalkerIds }: VoiceTransmitterOptions,
) {
  let status: TalkStatus = "idle";
  let statusStartMs = 0;
  let captureDeadlineMs = 0;
  let nextFrameIndex = 0;

  function setStatus(nextStatus: TalkStatus): void {
    if (status === "talking") {
      device.setTransmissionEnabled(false);
      broadcastMessage({ type: "burstEnd", nextFrameIndex });
    }
    if (nextStatus === "talking") device.setTransmissionEnabled(true);
    status = nextStatus;
    statusStartMs = getNowMs();
  }

  function startTalking(): void {
    if (status === "talking" || status === "interrupted") return;
    captureDeadlineMs = getNowMs() + CAPTURE_TIMEOUT_MS;
    setStatus(listTalkerIds().length < MAX_TALKER_COUNT ? "talking" : "busy");
  }

  function stopTalking(): void {
    if (status === "talking") setStatus("idle");
  }

  return {
    startTalking,
    stopTalking,
    toggleTalking: () => (status === "talking" ? stopTalking() : startTalking()),
    getStatus: () => status,

    setInterrupted(isInterrupted: boolean): void {
      if (isInterrupted) setStatus("interrupted");
      else if (status === "interrupted") setStatus("idle");
    },

    handleEncodedFrame(frame: Uint8Array): void {
      if (status !== "talking") return;
      captureDeadlineMs = getNowMs() + CAPTURE_TIMEOUT_MS;
      broadcastMessage({ type: "voice", frameIndex: nextFrameIndex++, frame });
    },

    handleTick(): void {
      const elapsedMs = getNowMs() - statusStartMs;
      if (status === "talking") {
        if (elapsedMs >= TRANSMISSION_TIMEOUT_MS) setStatus("timedOut");
        else if (getNowMs() >= captureDeadlineMs) setStatus("captureFailed");
        else if (!isWithinTalkerLimit(self.id, listTalkerIds())) setStatus("busy");
      } else if (TRANSIENT_STATUSES.includes(status) && elapsedMs >= STATUS_TIMEOUT_MS) {
        setStatus("idle");
      }
    },
  };
}

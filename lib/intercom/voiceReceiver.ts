import type { SessionContext } from "./context";
import { createJitterBuffer, type JitterBuffer } from "./jitterBuffer";
import { isWithinTalkerLimit } from "./talkerLimit";

/** Ends a burst whose end packet was lost. */
const BURST_TIMEOUT_MS = 1000;

interface VoiceStream {
  buffer: JitterBuffer;
  lastFrameMs: number;
  highestFrameIndex: number;
  /** Frames below this index belong to bursts that have ended. */
  burstStartIndex: number;
  hasNativeStream: boolean;
}

/** Tracks who is talking, and plays their frames through one jitter buffer each. */
export function createVoiceReceiver(
  { device, getNowMs, emitEvent }: SessionContext,
  hasMember: (memberId: string) => boolean,
) {
  const streams = new Map<string, VoiceStream>();
  let isMuted = false;

  function isBurstOpen({ highestFrameIndex, burstStartIndex, lastFrameMs }: VoiceStream): boolean {
    return highestFrameIndex >= burstStartIndex && getNowMs() - lastFrameMs < BURST_TIMEOUT_MS;
  }

  function listTalkerIds(): string[] {
    return Array.from(streams)
      .filter(([, stream]) => isBurstOpen(stream))
      .map(([memberId]) => memberId);
  }

  function playDueFrames(memberId: string, stream: VoiceStream): void {
    const frames = stream.buffer.takeDueFrames(getNowMs(), isBurstOpen(stream));
    if (isMuted) return;
    for (const frame of frames) {
      stream.hasNativeStream = true;
      device.enqueueFrame(memberId, frame);
      emitEvent({ type: "audioFrame", memberId, frame });
    }
  }

  return {
    listTalkerIds,
    isMuted: () => isMuted,

    setMuted(nextIsMuted: boolean): void {
      isMuted = nextIsMuted;
    },

    handleFrame(memberId: string, frameIndex: number, frame: Uint8Array): void {
      if (!hasMember(memberId)) return;
      const stream = streams.get(memberId) ?? {
        buffer: createJitterBuffer(),
        lastFrameMs: 0,
        highestFrameIndex: 0,
        burstStartIndex: 0,
        hasNativeStream: false,
      };
      streams.set(memberId, stream);
      stream.lastFrameMs = getNowMs();
      stream.highestFrameIndex = Math.max(stream.highestFrameIndex, frameIndex);
      if (isWithinTalkerLimit(memberId, listTalkerIds())) {
        stream.buffer.addFrame(frameIndex, frame, getNowMs());
      }
    },

    handleBurstEnd(memberId: string, nextFrameIndex: number): void {
      const stream = streams.get(memberId);
      if (stream) stream.burstStartIndex = Math.max(stream.burstStartIndex, nextFrameIndex);
    },

    handleTick(): void {
      for (const [memberId, stream] of streams) {
        playDueFrames(memberId, stream);
        if (isBurstOpen(stream) || !stream.buffer.isEmpty()) continue;
        if (stream.hasNativeStream) device.endStream(memberId);
        stream.hasNativeStream = false;
        if (!hasMember(memberId)) streams.delete(memberId);
      }
    },
  };
}

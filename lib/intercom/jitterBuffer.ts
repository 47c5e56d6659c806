import { FRAME_DURATION_MS } from "./limits";

const INITIAL_DEPTH = 4;
const MIN_DEPTH = 3;
const MAX_DEPTH = 8;
const MAX_FRAME_COUNT = 32;
/** Frames kept queued in the native player, which cover a late tick. */
const LEAD_FRAME_COUNT = 2;
const SILENT_FRAME = new Uint8Array();

export type JitterBuffer = ReturnType<typeof createJitterBuffer>;

/**
 * Orders and paces one talker's frames. The depth, in frames, grows after each underrun and
 * shrinks after each burst without one.
 */
export function createJitterBuffer() {
  const frames = new Map<number, Uint8Array>();
  let depth = INITIAL_DEPTH;
  let nextIndex = 0;
  let firstArrivalMs = 0;
  /** Null while buffering. */
  let nextReleaseMs: number | null = null;
  let hasUnderrun = false;

  function stopPlayback(isBurstOpen: boolean): void {
    if (isBurstOpen) depth = Math.min(depth + 1, MAX_DEPTH);
    else if (!hasUnderrun) depth = Math.max(depth - 1, MIN_DEPTH);
    hasUnderrun = isBurstOpen;
    nextReleaseMs = null;
  }

  return {
    isEmpty: () => frames.size === 0,

    /** Discards a frame whose turn has passed. */
    addFrame(frameIndex: number, frame: Uint8Array, nowMs: number): void {
      if (frameIndex < nextIndex || frames.size >= MAX_FRAME_COUNT) return;
      if (frames.size === 0) firstArrivalMs = nowMs;
      frames.set(frameIndex, frame);
    },

    /** Removes and returns the frames that are due, with an empty one for each that is missing. */
    takeDueFrames(nowMs: number, isBurstOpen: boolean): Uint8Array[] {
      if (nextReleaseMs === null) {
        const isFilled =
          frames.size >= depth || nowMs - firstArrivalMs >= depth * FRAME_DURATION_MS;
        if (frames.size === 0 || (isBurstOpen && !isFilled)) return [];
        nextIndex = Math.min(...frames.keys());
        // Half a frame of slack keeps tick jitter from postponing a release to the next tick.
        nextReleaseMs = nowMs - (LEAD_FRAME_COUNT - 0.5) * FRAME_DURATION_MS;
      }

      const dueFrames: Uint8Array[] = [];
      for (; nextReleaseMs <= nowMs && frames.size > 0; nextReleaseMs += FRAME_DURATION_MS) {
        // Filling a long gap with silence would delay all later frames.
        const lowestIndex = Math.min(...frames.keys());
        if (lowestIndex - nextIndex > MAX_DEPTH) nextIndex = lowestIndex;
        dueFrames.push(frames.get(nextIndex) ?? SILENT_FRAME);
        frames.delete(nextIndex++);
      }
      if (frames.size === 0 && (nextReleaseMs <= nowMs || !isBurstOpen)) stopPlayback(isBurstOpen);
      return dueFrames;
    },
  };
}

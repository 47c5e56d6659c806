import { type Fix, isFixAccurate, type Trace } from "./trace";

/** A span of recording between pauses, in milliseconds since the epoch. The current one has no end. */
export interface RecordingInterval {
  startMs: number;
  endMs: number | null;
}

export interface Recording {
  intervals: RecordingInterval[];
  trace: Trace;
  lastFix: Fix | null;
}

export type SignalState = "waiting" | "weak" | "good";

const SIGNAL_TIMEOUT_MS = 15_000;

export function findInterval(intervals: readonly RecordingInterval[], timeMs: number) {
  return intervals.find(({ startMs, endMs }) => timeMs >= startMs && timeMs <= (endMs ?? Infinity));
}

export function closeIntervals(intervals: readonly RecordingInterval[], timeMs: number) {
  return intervals.map(({ startMs, endMs }) => ({
    startMs,
    endMs: endMs ?? Math.max(startMs, timeMs),
  }));
}

/** The time recorded up to `nowMs`, without pauses and unbridged gaps. */
export function getRecordedDurationMs({ intervals, trace }: Recording, nowMs: number): number {
  const totalMs = closeIntervals(intervals, nowMs).reduce(
    (sum, { startMs, endMs }) => sum + endMs - startMs,
    0,
  );
  return Math.max(0, totalMs - trace.gapDurationMs);
}

export function getSignalState({ intervals, lastFix }: Recording, nowMs: number): SignalState {
  if (!lastFix || lastFix.timeMs < (intervals.at(-1)?.startMs ?? 0)) return "waiting";
  return isFixAccurate(lastFix) && nowMs - lastFix.timeMs <= SIGNAL_TIMEOUT_MS ? "good" : "weak";
}

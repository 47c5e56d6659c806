import { yieldToEventLoop } from "./yieldToEventLoop";

export interface TaskControl {
  signal: AbortSignal;
  /** Receives a share from 0 to 1, once per whole percent. */
  onProgress: (share: number) => void;
}

export class CancelledError extends Error {}

/**
 * Returns a function to await after each slice of a long task. It reports progress, lets the UI
 * run, and throws CancelledError once `signal` is aborted.
 */
export function trackProgress(
  totalUnits: number,
  { signal, onProgress }: TaskControl,
): (unitCount: number) => Promise<void> {
  let doneUnits = 0;
  let reportedPercent = 0;
  return async (unitCount) => {
    doneUnits += unitCount;
    const percent = Math.min(Math.floor((100 * doneUnits) / totalUnits), 100);
    if (percent > reportedPercent) onProgress(percent / 100);
    reportedPercent = percent;
    await yieldToEventLoop();
    if (signal.aborted) throw new CancelledError(`Cancelled at ${percent}%`);
  };
}

import { setMostRecent } from "./lruMap";

const WINDOW_SIZE = 256;
const MAX_SENDER_COUNT = 256;

interface CounterWindow {
  highestCounter: number;
  /** A ring buffer: each received counter is stored at `counter % WINDOW_SIZE`. */
  counters: Uint32Array;
}

/** A sliding window of the packet counters of each sender. Counters start at 1. */
export function createReplayFilter() {
  const windows = new Map<string, CounterWindow>();

  return {
    isReplay(senderId: string, counter: number): boolean {
      const window = windows.get(senderId);
      if (!window) return false;
      const isTooOld = counter <= window.highestCounter - WINDOW_SIZE;
      return isTooOld || window.counters[counter % WINDOW_SIZE] === counter;
    },

    /** Call this only for an authenticated packet, or a forged `counter` would move the window. */
    recordCounter(senderId: string, counter: number): void {
      const window = windows.get(senderId) ?? {
        highestCounter: 0,
        counters: new Uint32Array(WINDOW_SIZE),
      };
      window.highestCounter = Math.max(window.highestCounter, counter);
      window.counters[counter % WINDOW_SIZE] = counter;
      setMostRecent(windows, senderId, window, MAX_SENDER_COUNT);
    },
  };
}

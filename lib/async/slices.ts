import { yieldToEventLoop } from "./yieldToEventLoop";

/** Shorter than one frame of intercom audio. */
const MAX_BLOCKING_MS = 12;
const ITEMS_PER_SLICE = 50;

/**
 * Calls `handleSlice` for consecutive index ranges from 0 to `length`, each `sliceLength` long at
 * most, and yields to the event loop whenever it has run for MAX_BLOCKING_MS.
 */
export async function forEachSlice(
  length: number,
  sliceLength: number,
  handleSlice: (startIndex: number, endIndex: number) => void,
): Promise<void> {
  let resumedAtMs = performance.now();
  for (let startIndex = 0; startIndex < length; startIndex += sliceLength) {
    if (performance.now() - resumedAtMs >= MAX_BLOCKING_MS) {
      await yieldToEventLoop();
      resumedAtMs = performance.now();
    }
    handleSlice(startIndex, Math.min(startIndex + sliceLength, length));
  }
}

/** Calls `handleItem` for each of `items` in order, and yields as `forEachSlice` does. */
export function forEachInSlices<Item>(
  items: readonly Item[],
  handleItem: (item: Item) => void,
): Promise<void> {
  return forEachSlice(items.length, ITEMS_PER_SLICE, (startIndex, endIndex) =>
    items.slice(startIndex, endIndex).forEach(handleItem),
  );
}

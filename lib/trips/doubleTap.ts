/** Android's own threshold. */
const DOUBLE_TAP_TIMEOUT_MS = 300;

/** True when a press at `nowMs` is the second tap of the one at `previousPressMs`. */
export function isDoubleTap(previousPressMs: number, nowMs: number): boolean {
  return Math.abs(nowMs - previousPressMs) < DOUBLE_TAP_TIMEOUT_MS;
}

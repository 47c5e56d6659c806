/** The fields of a fill-up that efficiency depends on. */
export interface ChainEntry {
  odometerKm: number | null;
  amount: number;
  isFull: boolean;
  missedPrevious: boolean;
  needsReview: boolean;
}

/** The distance between two full fill-ups, and all fuel added after the first. */
export interface Interval {
  distanceKm: number;
  amount: number;
}

/**
 * Returns, for each entry, the interval that it closes or null.
 * `entries` belong to one tank and are ordered by date, then odometer.
 */
export function computeIntervals(entries: readonly ChainEntry[]): (Interval | null)[] {
  let startKm: number | null = null;
  let amount = 0;

  return entries.map((entry) => {
    if (entry.missedPrevious) startKm = null;
    amount += entry.amount;

    // Without a usable odometer, or at the interval's own start, a full fill-up counts as a partial.
    const endKm = entry.isFull && !entry.needsReview ? entry.odometerKm : null;
    if (endKm === null || endKm === startKm) return null;

    const interval = startKm === null ? null : { distanceKm: endKm - startKm, amount };
    startKm = endKm;
    amount = 0;
    return interval;
  });
}

const UNLOGGED_FILL_UP_RATIO = 1.5;

/** True when `interval` is so efficient that a fill-up inside it was probably not logged. */
export function suggestsUnloggedFillUp(interval: Interval, medianKmPerAmount: number): boolean {
  return interval.distanceKm / interval.amount > UNLOGGED_FILL_UP_RATIO * medianKmPerAmount;
}

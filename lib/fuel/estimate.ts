import type { ChainEntry, Interval } from "./intervals";

export const MIN_ESTIMATE_ENTRY_COUNT = 5;

type EstimateEntry = Pick<ChainEntry, "odometerKm" | "amount" | "needsReview">;

/**
 * Estimates consumption for a tank that is never filled: the distance of `entries` over all their
 * amounts but the first. `entries` are consecutive, oldest first, and close no interval.
 */
export function estimateConsumption(entries: readonly EstimateEntry[]): Interval | null {
  const readings = entries.flatMap(({ odometerKm, needsReview }, index) =>
    odometerKm === null || needsReview ? [] : { odometerKm, index },
  );
  const first = readings[0];
  const last = readings.at(-1);
  if (!first || !last || last.index - first.index + 1 < MIN_ESTIMATE_ENTRY_COUNT) return null;

  const distanceKm = last.odometerKm - first.odometerKm;
  const amount = entries
    .slice(first.index + 1, last.index + 1)
    .reduce((sum, entry) => sum + entry.amount, 0);
  return distanceKm > 0 ? { distanceKm, amount } : null;
}

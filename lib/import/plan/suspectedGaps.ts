import { computeIntervals, suggestsUnloggedFillUp } from "@/lib/fuel/intervals";

import { findMedian } from "../collections";
import { type FillUp, type ImportRecord, listChains } from "../records";

/** The odometer may advance this much further than the trip meter before distance is unaccounted for. */
const MAX_ODOMETER_TO_TRIP_RATIO = 1.25;

function exceedsTripMeter(fillUp: FillUp, previous: FillUp | undefined): boolean {
  const { tripKm, odometerKm, needsReview, missedPrevious } = fillUp;
  if (!tripKm || !odometerKm || !previous?.odometerKm) return false;
  if (missedPrevious || needsReview || previous.needsReview) return false;
  return odometerKm - previous.odometerKm > tripKm * MAX_ODOMETER_TO_TRIP_RATIO;
}

/** The fill-ups that probably follow an unlogged one. `records` are oldest first. */
export function findSuspectedGaps(records: readonly ImportRecord[]): FillUp[] {
  return listChains(records).flatMap((chain) => {
    const intervals = computeIntervals(chain);
    const median = findMedian(
      intervals.flatMap((interval) => (interval ? interval.distanceKm / interval.amount : [])),
    );
    return chain.filter((fillUp, index) => {
      const interval = intervals[index];
      if (interval && median !== null && suggestsUnloggedFillUp(interval, median)) return true;
      return exceedsTripMeter(fillUp, chain[index - 1]);
    });
  });
}

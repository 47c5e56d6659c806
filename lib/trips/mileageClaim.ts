import { z } from "zod";

import type { LocalDate, LocalDateTime } from "@/lib/dates/localDate";
import { toMilli } from "@/lib/units/money";
import { type DistanceUnit, KM_PER_UNIT } from "@/lib/units/units";

/** Rates are in currency units per kilometre. */
export const mileageRatesSchema = z.object({
  ratePerKm: z.number().nonnegative(),
  /** Applies past `thresholdKm` in each tax year, which starts on `taxYearStart` (`MM-DD`). */
  secondTier: z
    .object({
      ratePerKm: z.number().nonnegative(),
      thresholdKm: z.number().positive(),
      taxYearStart: z.string().regex(/^\d\d-\d\d$/),
    })
    .nullable(),
});

export type MileageRates = z.infer<typeof mileageRatesSchema>;

export interface ClaimTerms {
  rates: MileageRates;
  /** Trips before this date only count towards the threshold. */
  startDate: LocalDate;
  distanceUnit: DistanceUnit;
  currencyDecimals: number;
}

export interface ClaimedTrip {
  date: LocalDateTime;
  distanceKm: number;
}

export interface MileageClaim<Trip> {
  /** Each with its distance rounded as the report prints it. */
  rows: (Trip & { amountMilli: number })[];
  firstTierKm: number;
  secondTierKm: number;
  totalMilli: number;
}

/** The first day of the tax year that contains `date`. */
export function getTaxYearStart(date: LocalDate, taxYearStart: string): LocalDate {
  const year = Number(date.slice(0, 4)) - (date.slice(5) < taxYearStart ? 1 : 0);
  return `${String(year).padStart(4, "0")}-${taxYearStart}`;
}

/**
 * Prices `trips`, which are ordered oldest first. An amount is the growth of the rounded running
 * total, so rounding errors do not accumulate and the rows add up to the total.
 */
export function computeMileageClaim<Trip extends ClaimedTrip>(
  trips: readonly Trip[],
  { rates: { ratePerKm, secondTier }, startDate, distanceUnit, currencyDecimals }: ClaimTerms,
): MileageClaim<Trip> {
  const precisionKm = KM_PER_UNIT[distanceUnit] / 10;
  const kmByTaxYear = new Map<LocalDate, number>();
  const claim: MileageClaim<Trip> = { rows: [], firstTierKm: 0, secondTierKm: 0, totalMilli: 0 };

  for (const trip of trips) {
    const distanceKm = Math.round(trip.distanceKm / precisionKm) * precisionKm;
    const taxYear = getTaxYearStart(trip.date, secondTier?.taxYearStart ?? "01-01");
    const earlierKm = kmByTaxYear.get(taxYear) ?? 0;
    kmByTaxYear.set(taxYear, earlierKm + distanceKm);
    if (trip.date < startDate) continue;

    const allowanceKm = Math.max(0, (secondTier?.thresholdKm ?? Infinity) - earlierKm);
    claim.firstTierKm += Math.min(distanceKm, allowanceKm);
    claim.secondTierKm += Math.max(0, distanceKm - allowanceKm);
    const total = claim.firstTierKm * ratePerKm + claim.secondTierKm * (secondTier?.ratePerKm ?? 0);
    const totalMilli = toMilli(total, currencyDecimals);
    claim.rows.push({ ...trip, distanceKm, amountMilli: totalMilli - claim.totalMilli });
    claim.totalMilli = totalMilli;
  }
  return claim;
}

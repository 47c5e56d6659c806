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
  startDate: LocalDate;
  /** The distance in the same tax year before `startDate`, which counts towards the threshold. */
  earlierKm: number;
  distanceUnit: DistanceUnit;
  currencyDecimals: number;
}

interface ClaimedTrip {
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

/** A claim prints and prices each distance to a tenth of `distanceUnit`. */
export function getClaimPrecisionKm(distanceUnit: DistanceUnit): number {
  return KM_PER_UNIT[distanceUnit] / 10;
}

/** The first day of the tax year that contains `date`. */
export function getTaxYearStart(date: LocalDate, taxYearStart = "01-01"): LocalDate {
  const year = Number(date.slice(0, 4)) - (date.slice(5) < taxYearStart ? 1 : 0);
  return `${String(year).padStart(4, "0")}-${taxYearStart}`;
}

/**
 * Prices `trips`, which are ordered oldest first. An amount is the growth of the rounded running
 * total, so rounding errors do not accumulate and the rows add up to the total.
 */
export function computeMileageClaim<Trip extends ClaimedTrip>(
  trips: readonly Trip[],
  { rates, startDate, earlierKm, distanceUnit, currencyDecimals }: ClaimTerms,
): MileageClaim<Trip> {
  const { ratePerKm, secondTier } = rates;
  const precisionKm = getClaimPrecisionKm(distanceUnit);
  const getTaxYear = (date: LocalDate) => getTaxYearStart(date, secondTier?.taxYearStart);
  const kmByTaxYear = new Map([[getTaxYear(startDate), earlierKm]]);
  const claim: MileageClaim<Trip> = { rows: [], firstTierKm: 0, secondTierKm: 0, totalMilli: 0 };

  for (const trip of trips) {
    const distanceKm = Math.round(trip.distanceKm / precisionKm) * precisionKm;
    const taxYear = getTaxYear(trip.date);
    const usedKm = kmByTaxYear.get(taxYear) ?? 0;
    kmByTaxYear.set(taxYear, usedKm + distanceKm);

    const allowanceKm = Math.max(0, (secondTier?.thresholdKm ?? Infinity) - usedKm);
    claim.firstTierKm += Math.min(distanceKm, allowanceKm);
    claim.secondTierKm += Math.max(0, distanceKm - allowanceKm);
    const total = claim.firstTierKm * ratePerKm + claim.secondTierKm * (secondTier?.ratePerKm ?? 0);
    const totalMilli = toMilli(total, currencyDecimals);
    claim.rows.push({ ...trip, distanceKm, amountMilli: totalMilli - claim.totalMilli });
    claim.totalMilli = totalMilli;
  }
  return claim;
}

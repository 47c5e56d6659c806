import { countDaysBetween, type LocalDate, type LocalDateTime } from "@/lib/dates/localDate";
import type { DispensedFuel } from "@/lib/fuel/fuelTypes";
import type { AmountUnit } from "@/lib/units/units";

export const REGION_RADIUS_M = 25_000;
export const MAX_PRICE_AGE_DAYS = 30;
const MAX_USUAL_PRICE_RATIO = 1.25;

export interface PriceReport {
  /** The id of the price report or fuel entry, by `source`. */
  id: string;
  source: "report" | "fillUp";
  stationId: string;
  fuelType: DispensedFuel;
  /** Currency units per `amountUnit`. */
  unitPrice: number;
  amountUnit: AmountUnit;
  date: LocalDateTime;
}

export interface RegionalPrice extends Pick<PriceReport, "unitPrice" | "amountUnit"> {
  reportCount: number;
}

export function compareNewestFirst(first: { date: string }, second: { date: string }): number {
  if (first.date === second.date) return 0;
  return first.date > second.date ? -1 : 1;
}

export function isOldPrice({ date }: PriceReport, today: LocalDate): boolean {
  return countDaysBetween(date, today) > MAX_PRICE_AGE_DAYS;
}

export function isUnusualPrice(unitPrice: number, lastUnitPrice: number): boolean {
  return Math.max(unitPrice / lastUnitPrice, lastUnitPrice / unitPrice) > MAX_USUAL_PRICE_RATIO;
}

/**
 * The `reports` of one fuel that are not old, cheapest first. CNG prices per kg and per m³
 * cannot be compared, so only those in the unit of the newest report are kept.
 */
export function rankCurrentPrices(
  reports: readonly PriceReport[],
  today: LocalDate,
): PriceReport[] {
  const current = reports.filter((report) => !isOldPrice(report, today)).sort(compareNewestFirst);
  return current
    .filter(({ amountUnit }) => amountUnit === current[0]?.amountUnit)
    .sort((first, second) => first.unitPrice - second.unitPrice);
}

/** The median of `newestReports`, which has one report per station. Null when all are old. */
export function computeRegionalPrice(
  newestReports: readonly PriceReport[],
  today: LocalDate,
): RegionalPrice | null {
  const ranked = rankCurrentPrices(newestReports, today);
  const lower = ranked[Math.floor((ranked.length - 1) / 2)];
  const upper = ranked[Math.floor(ranked.length / 2)];
  if (!lower || !upper) return null;
  return {
    unitPrice: (lower.unitPrice + upper.unitPrice) / 2,
    amountUnit: lower.amountUnit,
    reportCount: ranked.length,
  };
}

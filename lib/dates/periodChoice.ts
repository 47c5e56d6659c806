import type { Localization } from "@/lib/format/localization";

import { addDays, addMonths, countDaysBetween, type LocalDate } from "./localDate";
import { ALL_TIME, getRecentMonths, type Period } from "./period";

/** Each preset is a number of calendar months that ends with the current one, or `monthsAgo` before it. */
const MONTH_PRESETS = {
  thisMonth: { monthCount: 1, monthsAgo: 0 },
  lastMonth: { monthCount: 1, monthsAgo: 1 },
  threeMonths: { monthCount: 3, monthsAgo: 0 },
  sixMonths: { monthCount: 6, monthsAgo: 0 },
  year: { monthCount: 12, monthsAgo: 0 },
};

export type PeriodPreset = keyof typeof MONTH_PRESETS | "all";

/** A preset, or a custom range. */
export type PeriodChoice = PeriodPreset | Period;

export function resolvePeriod(choice: PeriodChoice, today: LocalDate): Period {
  if (typeof choice !== "string") return choice;
  if (choice === "all") return ALL_TIME;
  const { monthCount, monthsAgo } = MONTH_PRESETS[choice];
  return getRecentMonths(addMonths(today, -monthsAgo), monthCount);
}

/** The period to compare with. It is as long as the part of `choice` that has elapsed. */
export function resolvePreviousPeriod(choice: PeriodChoice, today: LocalDate): Period | null {
  if (choice === "all") return null;
  const { start, end } = resolvePeriod(choice, today);
  if (typeof choice !== "string")
    return { start: addDays(start, -countDaysBetween(start, end)), end: start };

  const { monthCount } = MONTH_PRESETS[choice];
  const elapsedEnd = end > today ? addDays(today, 1) : end;
  return { start: addMonths(start, -monthCount), end: addMonths(elapsedEnd, -monthCount) };
}

export function describePeriod(period: Period, { translate, formatter }: Localization): string {
  if (period.start === ALL_TIME.start) return translate("periods.names.all");
  return `${formatter.formatDate(period.start)} – ${formatter.formatDate(addDays(period.end, -1))}`;
}

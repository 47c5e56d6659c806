import { addCosts, sumAllCosts, type Costs, type MonthlyCosts } from "@/lib/costs/costs";
import type { LocalMonth } from "@/lib/dates/localDate";
import type { Formatter } from "@/lib/format/localization";

const MAX_BAR_COUNT = 13;

export interface SpendBar {
  costs: Costs;
  dateText: string;
  axisLabel: string;
}

/** A month, a quarter, or as many whole years as keep the chart readable. */
export function getMonthsPerBar(monthCount: number): number {
  return (
    [1, 3].find((size) => monthCount <= size * MAX_BAR_COUNT) ??
    12 * Math.ceil(monthCount / 12 / MAX_BAR_COUNT)
  );
}

/** Sums consecutive `months` into bars that are aligned with the calendar. */
export function buildSpendBars(months: readonly MonthlyCosts[], formatter: Formatter): SpendBar[] {
  const monthsPerBar = getMonthsPerBar(months.length);
  const bars = new Map<number, { firstMonth: LocalMonth; lastMonth: LocalMonth; costs: Costs }>();
  for (const { month, costs } of months) {
    const monthIndex = Number(month.slice(0, 4)) * 12 + Number(month.slice(5)) - 1;
    const barIndex = Math.floor(monthIndex / monthsPerBar);
    const bar = bars.get(barIndex);
    bars.set(barIndex, {
      firstMonth: bar?.firstMonth ?? month,
      lastMonth: month,
      costs: bar ? addCosts(bar.costs, costs) : costs,
    });
  }

  const formatAxisLabel =
    monthsPerBar === 1 ? formatter.formatShortMonth : formatter.formatShortMonthAndYear;
  return [...bars.values()].map(({ firstMonth, lastMonth, costs }) => ({
    costs,
    axisLabel: monthsPerBar >= 12 ? formatter.formatYear(firstMonth) : formatAxisLabel(firstMonth),
    dateText: [...new Set([firstMonth, lastMonth])]
      .map(formatter.formatShortMonthAndYear)
      .join(" – "),
  }));
}

/** The average spend of `months`, without those from before the user kept records. */
export function computeMonthlyAverageMilli(
  months: readonly MonthlyCosts[],
  firstRecordedMonth: LocalMonth,
): number {
  const recordedMonths = months.filter(({ month }) => month >= firstRecordedMonth);
  return (
    recordedMonths.reduce((sum, { costs }) => sum + sumAllCosts(costs), 0) / recordedMonths.length
  );
}

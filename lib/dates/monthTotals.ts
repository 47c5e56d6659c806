import { getMonthPart, type LocalMonth } from "./localDate";
import { getMonthSpan, type Period } from "./period";

/**
 * Adds to each record of a page the total of its whole month, including records on other pages.
 * `records` are ordered newest first.
 */
export function attachMonthTotals<Item extends { date: string }>(
  records: Item[],
  sumByMonth: (period: Period) => Map<LocalMonth, number>,
): (Item & { monthTotalMilli: number })[] {
  const newest = records[0];
  const oldest = records.at(-1);
  if (!newest || !oldest) return [];
  const monthTotals = sumByMonth(getMonthSpan(oldest.date, newest.date));
  return records.map((record) => ({
    ...record,
    monthTotalMilli: monthTotals.get(getMonthPart(record.date)) ?? 0,
  }));
}

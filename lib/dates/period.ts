import { addMonths, getMonthPart, type LocalDate, type LocalMonth } from "./localDate";

/** A range of calendar dates. `start` is inclusive and `end` is exclusive. */
export interface Period {
  start: LocalDate;
  end: LocalDate;
}

export const ALL_TIME: Period = { start: "0001-01-01", end: "9999-12-31" };

/** The whole calendar months from the month of `firstDate` to the month of `lastDate`. */
export function getMonthSpan(firstDate: LocalDate, lastDate: LocalDate): Period {
  return {
    start: `${getMonthPart(firstDate)}-01`,
    end: addMonths(`${getMonthPart(lastDate)}-01`, 1),
  };
}

/** The last `monthCount` calendar months, including the month of `today`. */
export function getRecentMonths(today: LocalDate, monthCount: number): Period {
  return getMonthSpan(addMonths(today, 1 - monthCount), today);
}

/** Every month that `period` overlaps, oldest first. */
export function listMonths(period: Period): LocalMonth[] {
  const months: LocalMonth[] = [];
  for (
    let date = `${getMonthPart(period.start)}-01`;
    date < period.end;
    date = addMonths(date, 1)
  ) {
    months.push(getMonthPart(date));
  }
  return months;
}

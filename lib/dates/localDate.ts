import dayjs from "dayjs";

/** A calendar date, `YYYY-MM-DD`. */
export type LocalDate = string;
/** A wall-clock time without a zone, `YYYY-MM-DDTHH:mm:ss`. Sorts as text, also against a LocalDate. */
export type LocalDateTime = string;
/** A calendar month, `YYYY-MM`. */
export type LocalMonth = string;

const MS_PER_DAY = 86_400_000;

export function toLocalDateTime(instant: Date | number): LocalDateTime {
  return dayjs(instant).format("YYYY-MM-DDTHH:mm:ss");
}

export function toLocalDate(instant: Date | number): LocalDate {
  return dayjs(instant).format("YYYY-MM-DD");
}

/** Interprets `value` in the device's current time zone. */
export function toInstant(value: LocalDate | LocalDateTime): Date {
  return dayjs(value).toDate();
}

export function getDatePart(value: LocalDate | LocalDateTime): LocalDate {
  return value.slice(0, 10);
}

export function getMonthPart(value: LocalDate | LocalDateTime): LocalMonth {
  return value.slice(0, 7);
}

// Calendar arithmetic runs on UTC dates, which have no clock changes. It is called thousands of
// times per screen, and Date is an order of magnitude faster than dayjs in an interpreter.
function toUtcMs(date: LocalDate | LocalDateTime): number {
  return Date.parse(getDatePart(date));
}

function fromUtcMs(utcMs: number): LocalDate {
  return getDatePart(new Date(utcMs).toISOString());
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return fromUtcMs(toUtcMs(date) + dayCount * MS_PER_DAY);
}

/** Clamps to the last day of a shorter month: 31 August plus 6 months is 28 February. */
export function addMonths(date: LocalDate, monthCount: number): LocalDate {
  const start = new Date(toUtcMs(date));
  const year = start.getUTCFullYear();
  const month = start.getUTCMonth() + monthCount;
  return fromUtcMs(
    Math.min(Date.UTC(year, month, start.getUTCDate()), Date.UTC(year, month + 1, 0)),
  );
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (toUtcMs(endDate) - toUtcMs(startDate)) / MS_PER_DAY;
}

import dayjs from "dayjs";
import utc from "dayjs/plugin/utc";

dayjs.extend(utc);

/** A calendar date, `YYYY-MM-DD`. */
export type LocalDate = string;
/** A wall-clock time without a zone, `YYYY-MM-DDTHH:mm:ss`. Sorts as text, also against a LocalDate. */
export type LocalDateTime = string;
/** A calendar month, `YYYY-MM`. */
export type LocalMonth = string;

const DATE_FORMAT = "YYYY-MM-DD";

export function toLocalDateTime(instant: Date | number): LocalDateTime {
  return dayjs(instant).format("YYYY-MM-DDTHH:mm:ss");
}

export function toLocalDate(instant: Date | number): LocalDate {
  return dayjs(instant).format(DATE_FORMAT);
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

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return dayjs.utc(date).add(dayCount, "day").format(DATE_FORMAT);
}

/** Clamps to the last day of a shorter month: 31 August plus 6 months is 28 February. */
export function addMonths(date: LocalDate, monthCount: number): LocalDate {
  return dayjs.utc(date).add(monthCount, "month").format(DATE_FORMAT);
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return dayjs.utc(endDate).diff(dayjs.utc(startDate), "day");
}

import { type LocalDate, toInstant, toLocalDate } from "@/lib/dates/localDate";

import type { ReceiptContext, ReceiptRow } from "./receiptFields";
import { DATE_LABEL, EXPIRY_LABEL, MONTH_NAMES } from "./vocabulary";

const EARLIEST_DATE = "2000-01-01";
const MONTH_FIRST_REGIONS = ["US", "CA", "PH", "PR", "GU", "VI", "AS", "MP"];
const YEAR_FIRST_REGIONS = ["SE", "HU", "LT", "CN", "JP", "KR", "TW", "MN"];
const NUMERIC_DATE =
  /(?<!\d[./-]?)(\d{4}|\d{1,2}) ?([./-]) ?(\d{1,2}) ?\2 ?(2[08]\d\d|\d{1,2})(?=\d\d:|\D|$)/g;
const DAY_AND_MONTH_NAME =
  /(?<!\d:?)(\d{1,2})(?:st|nd|rd|th| de)?[ ./-]{0,2}([a-z0]{3}[a-z]{0,7})(?: de)?[ .,/'-]{0,2}(20\d\d|\d\d)(?![\d:]|[.,]\d)/g;
const MONTH_NAME_AND_DAY =
  /(?<![a-z])([a-z]{3,9})[ ./-]{0,2}(\d{1,2})(?:st|nd|rd|th)?[ ,/-]{1,2}(20\d\d)(?!\d)/g;
const TIME = /(?<!\d:?)([01]?\d|2[0-3]):([0-5]\d)(?::\d\d)?(?![\d.,]\d|\d) ?(?:([ap])\.?m)?/;
/** The rows, relative to a date's, in which its time is searched. */
const TIME_ROW_OFFSETS = [0, 1, -1];
/** The weight of a date that is valid only in another order than the locale's. */
const FOREIGN_ORDER_WEIGHT = 0.7;
/** The weight of a date that has a label or a time beside it. */
const LABELLED_WEIGHT = 1.25;

type DateOrder = "dayFirst" | "monthFirst" | "yearFirst";
type DateParts = [year: string, month: string, day: string];

interface DateCandidate {
  date: LocalDate;
  time: string | null;
  /** The weighted sum of the confidences of the rows that print the date. */
  support: number;
}

/** By region, because Intl gives the American order to English in regions that it does not know. */
function getDateOrder(regionCode: string): DateOrder {
  if (YEAR_FIRST_REGIONS.includes(regionCode)) return "yearFirst";
  return MONTH_FIRST_REGIONS.includes(regionCode) ? "monthFirst" : "dayFirst";
}

function toValidDate([year, month, day]: DateParts, latestDate: LocalDate): LocalDate | null {
  // No day, month or short year begins with 6, 8 or 9, which is how a slashed zero is misread.
  const toTwoDigits = (text: string) => text.padStart(2, "0").replace(/^[689]/, "0");
  const date = `${year.length === 2 ? `20${toTwoDigits(year)}` : year.replace(/^28/, "20")}-${toTwoDigits(month)}-${toTwoDigits(day)}`;
  const isInRange = year.length > 1 && date >= EARLIEST_DATE && date <= latestDate;
  // An impossible day or month overflows into another date.
  return isInRange && toLocalDate(toInstant(date)) === date ? date : null;
}

/** For each date in `text`, its possible interpretations, the most likely first. */
function listInterpretations(text: string, order: DateOrder): DateParts[][] {
  const numericDates = [...text.matchAll(NUMERIC_DATE)].map(
    ([, first = "", separator, second = "", third = ""]): DateParts[] => {
      const yearFirst: DateParts = [first, second, third];
      const dayFirst: DateParts = [third, second, first];
      const monthFirst: DateParts = [third, first, second];
      if (first.length === 4) return [yearFirst];
      const yearLast =
        order === "dayFirst" || separator === "." ? [dayFirst, monthFirst] : [monthFirst, dayFirst];
      return order === "yearFirst" && third.length < 4 ? [yearFirst, ...yearLast] : yearLast;
    },
  );
  const namedDates = [
    ...[...text.matchAll(DAY_AND_MONTH_NAME)].map(([, day, name, year]) => ({ day, name, year })),
    ...[...text.matchAll(MONTH_NAME_AND_DAY)].map(([, name, day, year]) => ({ day, name, year })),
  ].flatMap(({ day = "", name = "", year = "" }): DateParts[][] => {
    const monthIndex = MONTH_NAMES.findIndex((pattern) => pattern.test(name.replace("0", "o")));
    return monthIndex < 0 ? [] : [[[year, String(monthIndex + 1), day]]];
  });
  return [...numericDates, ...namedDates];
}

function findTime(text: string): string | null {
  const [, hourText, minute, dayPeriod] = TIME.exec(text) ?? [];
  if (!hourText) return null;
  const hour = dayPeriod ? (Number(hourText) % 12) + (dayPeriod === "p" ? 12 : 0) : hourText;
  return `${String(hour).padStart(2, "0")}:${minute}`;
}

/** True for a row that mentions an expiry whose date has wrapped onto another row. */
function isUndatedExpiry(row: ReceiptRow | undefined): boolean {
  return row !== undefined && EXPIRY_LABEL.test(row.text) && !/\d\/\d/.test(row.text);
}

/** `text` without its numeric dates and its time, whose digits are not costs. */
export function removeDates(text: string): string {
  return text.replace(NUMERIC_DATE, " ").replace(TIME, " ");
}

/** The possible dates of the sale in normalized `rows`, the best supported first. */
export function listDateCandidates(
  rows: readonly ReceiptRow[],
  { locale, today }: ReceiptContext,
): DateCandidate[] {
  const order = getDateOrder(locale.regionCode ?? "");
  const candidates = new Map<LocalDate, DateCandidate>();

  rows.forEach(({ text, confidence }, rowIndex) => {
    for (const interpretations of listInterpretations(text, order)) {
      const isLabelled = DATE_LABEL.test(text) || TIME.test(text);
      const isExpiry =
        EXPIRY_LABEL.test(text) ||
        (!isLabelled && [rows[rowIndex - 1], rows[rowIndex + 1]].some(isUndatedExpiry));
      const dates = interpretations.map((parts) => toValidDate(parts, today));
      const date = dates.find(Boolean);
      if (!date || isExpiry) continue;

      const times = TIME_ROW_OFFSETS.map((offset) => findTime(rows[rowIndex + offset]?.text ?? ""));
      const weight = (dates[0] ? 1 : FOREIGN_ORDER_WEIGHT) * (isLabelled ? LABELLED_WEIGHT : 1);
      const known = candidates.get(date);
      candidates.set(date, {
        date,
        time: known?.time ?? times.find(Boolean) ?? null,
        support: (known?.support ?? 0) + confidence * weight,
      });
    }
  });
  return [...candidates.values()].sort((first, second) => second.support - first.support);
}

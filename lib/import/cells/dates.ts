import { type LocalDate, toLocalDateTime } from "@/lib/dates/localDate";

import { toKeywords } from "./keywords";

export const DATE_ORDERS = ["dmy", "mdy", "ymd"] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export interface ParsedDate {
  day: LocalDate;
  /** `HH:mm:ss`, or null when the cell has no time. */
  time: string | null;
}

const MAX_DATE_LENGTH = 60;
const MIN_YEAR = 1950;
const MAX_YEAR = 2199;
const MS_PER_DAY = 86_400_000;
const SPREADSHEET_EPOCH_MS = Date.UTC(1899, 11, 30);

/** Month names in English, German, Dutch, French, Spanish, Portuguese, Italian and Russian. */
const MONTH_PATTERNS = [
  /^(jan|ene|gen|янв)/,
  /^(fe[bv]|фев)/,
  /^(ma+r|mr[zt]|мар)/,
  /^(a[pbv]r|апр)/,
  /^(ma[iyg]|mei|ма[ия])/,
  /^(jun|juin|giu|июн)/,
  /^(jul|juil|lug|июл)/,
  /^(aug|ago|aou|авг)/,
  /^(se[pt]|сен)/,
  /^(o[ckut]t|окт)/,
  /^(nov|ноя)/,
  /^(de[cz]|dic|дек)/,
];

/** A zone suffix is matched and dropped, since records keep wall-clock time. */
const TIME_PATTERN =
  /(?:^|[T\s,])(\d{1,2}):(\d\d)(?::(\d\d)(?:[.,]\d+)?)?\s*(?:([ap])\.?\s?m\.?)?\s*(?:z|utc|gmt)?(?:[+-]\d\d(?::?\d\d)?)?/i;

/** As in "5.3.2026 14.30". */
const DOTTED_TIME = /\d \d{1,2}(\.\d\d){1,2}$/;

const padNumber = (value: number) => String(value).padStart(2, "0");

/** The time in `cell` as `HH:mm:ss`, or null. */
export function parseTimeCell(cell: string): string | null {
  const match = TIME_PATTERN.exec(cell);
  if (!match) return null;
  const [, hourText, minute, second = "00", meridiem] = match;
  const hour = meridiem
    ? (Number(hourText) % 12) + (meridiem.toLowerCase() === "p" ? 12 : 0)
    : Number(hourText);
  const isValid = hour < 24 && Number(minute) < 60 && Number(second) < 60;
  return isValid ? `${padNumber(hour)}:${minute}:${second}` : null;
}

function buildDay(yearText = "", monthText = "", dayText = ""): LocalDate | null {
  const century = Number(yearText) < MIN_YEAR % 100 ? 2000 : 1900;
  const year = Number(yearText) + (yearText.length === 2 ? century : 0);
  const month = Number(monthText);
  const day = Number(dayText);
  const isInRange = year >= MIN_YEAR && year <= MAX_YEAR && month >= 1 && month <= 12 && day >= 1;
  return isInRange && Date.UTC(year, month - 1, day) < Date.UTC(year, month, 1)
    ? `${year}-${padNumber(month)}-${padNumber(day)}`
    : null;
}

/** The last month name counts, because a weekday can look like one: "mar. 5 janv.". */
function findMonthNumber(text: string): number | undefined {
  return toKeywords(text)
    .split(/[\d ]+/)
    .map((word) => MONTH_PATTERNS.findIndex((pattern) => pattern.test(word)) + 1)
    .findLast((month) => month > 0);
}

function parseDay(text: string, order: DateOrder): LocalDate | null {
  const numbers = text.replace(/^(\d{4})(\d\d)(\d\d)\s*$/, "$1-$2-$3").match(/\d+/g) ?? [];
  const [first = "", second, third] = numbers;
  if (numbers.length === 2) {
    const month = String(findMonthNumber(text) ?? 0);
    return first.length === 4 ? buildDay(first, month, second) : buildDay(second, month, first);
  }
  if (numbers.length !== 3) return null;
  if (first.length === 4 || order === "ymd") return buildDay(first, second, third);
  return order === "dmy" ? buildDay(third, second, first) : buildDay(third, first, second);
}

/** Rewrites a spreadsheet's day number or a Unix timestamp as an ISO date. Other text is unchanged. */
function expandSerialDate(cell: string): string {
  if (/^[2-5]\d{4}([.,]\d+)?$/.test(cell)) {
    const dayCount = Number(cell.replace(",", "."));
    const elapsedMs = Math.round((dayCount * MS_PER_DAY) / 1000) * 1000;
    const isoText = new Date(SPREADSHEET_EPOCH_MS + elapsedMs).toISOString();
    return Number.isInteger(dayCount) ? isoText.slice(0, 10) : isoText;
  }
  return /^1\d{9}(\d{3})?$/.test(cell) ? toLocalDateTime(Number(cell.padEnd(13, "0"))) : cell;
}

/** `order` decides only all-numeric dates that do not start with a four-digit year. */
export function parseDateCell(cell: string, order: DateOrder): ParsedDate | null {
  if (cell.length > MAX_DATE_LENGTH) return null;
  const text = expandSerialDate(cell).replace(DOTTED_TIME, (time) => time.replaceAll(".", ":"));
  const time = parseTimeCell(text);
  const day = parseDay(time ? text.replace(TIME_PATTERN, " ") : text, order);
  return day === null ? null : { day, time };
}

/** True for a date in any order, but not for a bare number. */
export function isDateCell(cell: string): boolean {
  return !/^\d+([.,]\d+)?$/.test(cell) && DATE_ORDERS.some((order) => parseDateCell(cell, order));
}

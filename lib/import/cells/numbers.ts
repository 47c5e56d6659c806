import { CURRENCIES } from "@/constants/currencies";
import { parseNumber } from "@/lib/input/parseNumber";

export const DECIMAL_SEPARATORS = ["point", "comma"] as const;
export type DecimalSeparator = (typeof DECIMAL_SEPARATORS)[number];

const GROUPING_SEPARATORS = { point: [","], comma: ["."] } as const;
const MAX_NUMBER_LENGTH = 40;

const CURRENCY = `[a-z]{0,2}[$¢£¥₠-₿৳฿]|rs|rp|rm|tk|kr|zł|kč|ft|lei|руб|円|元|euros?|${CURRENCIES.map(({ code }) => code).join("|")}`;
const UNIT = "kms?|mi|miles?|l|ltrs?|lit(?:re|er)s?|(?:us |uk |imp )?gal(?:lon)?s?|kwh|kg|m3|км|л";
const PREFIX = new RegExp(`^(?:'|(?:${CURRENCY})\\.?)`, "i");
const SUFFIX = new RegExp(`(?:[.,/]-\\s*)?(?:${CURRENCY})?\\s*(?:/?(?:${UNIT}))?\\.?$`, "i");

/** Digits with a fraction that cannot be a group of thousands. Most cells are like this. */
const PLAIN_NUMBER = /^\d+([.,](\d{1,2}|\d{4,}))?$/;
const EXPONENT_NUMBER = /^\d+([.,]\d+)?e[+-]?\d+$/i;

/**
 * Parses a non-negative number with an optional currency or unit. Returns null for other text.
 * `separator` decides only ambiguous cells such as "1,799".
 */
export function parseNumberCell(cell: string, separator: DecimalSeparator): number | null {
  if (cell === "" || cell.length > MAX_NUMBER_LENGTH) return null;
  if (PLAIN_NUMBER.test(cell) || EXPONENT_NUMBER.test(cell)) return Number(cell.replace(",", "."));
  const digits = /[^\d.,]/.test(cell)
    ? cell.normalize("NFKC").replace(PREFIX, "").replace(SUFFIX, "")
    : cell;
  return parseNumber(digits, GROUPING_SEPARATORS[separator]);
}

/** An app's numeric code, or -1 when `cell` has none. */
export function parseCodeCell(cell: string): number {
  return parseNumberCell(cell, "point") ?? -1;
}

/**
 * The decimal separator that `cell` proves, "ambiguous" when it has two values up to `maxValue`,
 * or null when it has no separator.
 */
export function findSeparatorEvidence(
  cell: string,
  maxValue: number,
): DecimalSeparator | "ambiguous" | null {
  const separators = cell.match(/[.,](?=\d)/g);
  const pointValue = parseNumberCell(cell, "point");
  const commaValue = parseNumberCell(cell, "comma");
  if (!separators || pointValue === null || commaValue === null) return null;

  if (pointValue !== commaValue) {
    if (Math.max(pointValue, commaValue) <= maxValue) return "ambiguous";
    return pointValue < commaValue ? "point" : "comma";
  }
  // The last separator is the decimal one, unless it repeats: "1,234,567".
  const isGrouping = separators.at(-1) === separators.at(-2);
  return separators.at(-1) === (isGrouping ? "," : ".") ? "point" : "comma";
}

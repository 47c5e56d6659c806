/** Code points of zero in Arabic-Indic, Persian, Devanagari, Bengali, Thai, Myanmar and full-width digits. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0x1040, 0xff10];

const POINT_DECIMAL = /^(\d*|[1-9]\d{0,2}(,\d{2,3})*,\d{3})(\.\d*)?$/;
const COMMA_DECIMAL = /^(\d*|[1-9]\d{0,2}(\.\d{3})+)(,\d*)?$/;

type Separator = "." | ",";

function normalizeNumberText(text: string): string {
  const asciiText = text.trim().replace(/[\u0660-\uff19]/g, (character) => {
    const codePoint = character.charCodeAt(0);
    const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
    return zero === undefined ? character : String(codePoint - zero);
  });
  return asciiText.replace(/[\s'’٬](?=\d{3}(\D|$))/g, "").replace("٫", ".");
}

/**
 * Parses a non-negative number typed with either decimal separator and optional grouping.
 * Returns null when `text` is not a number.
 *
 * @param groupingSeparators Decides ambiguous text such as "1,799": its separator groups
 *   thousands if it is listed here, and is the decimal separator otherwise.
 */
export function parseNumber(
  text: string,
  groupingSeparators: readonly Separator[] = [],
): number | null {
  const digits = normalizeNumberText(text);
  if (!/\d/.test(digits)) return null;

  const pointValue = POINT_DECIMAL.test(digits) ? Number(digits.replaceAll(",", "")) : null;
  const commaValue = COMMA_DECIMAL.test(digits)
    ? Number(digits.replaceAll(".", "").replace(",", "."))
    : null;
  if (pointValue === null || commaValue === null) return pointValue ?? commaValue;

  const isGrouped = groupingSeparators.some((separator) => digits.includes(separator));
  return isGrouped ? Math.max(pointValue, commaValue) : Math.min(pointValue, commaValue);
}

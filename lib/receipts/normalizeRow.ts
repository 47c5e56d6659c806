import { normalizeText } from "@/lib/text/search";

const MAX_ROW_LENGTH = 200;

const DIGITS_BY_LOOKALIKE: Record<string, string> = {
  o: "0",
  ø: "0",
  l: "1",
  i: "1",
  "|": "1",
  s: "5",
  b: "8",
};

/** A lookalike of a digit in a position where a letter is not expected. */
const MISREAD_DIGIT = new RegExp(
  [
    /(?<=\d[.,/-]?[oø]*)[oø](?![a-km-np-z])/, // "4O.OO", but not "5-oct"
    /(?<![a-z])[oø](?=[.,]?\d)/, // "O.899"
    /(?<=(?<![.,]\d*)\d)[li|sb](?=\d*[.,]\d)/, // "5l.48"
    /(?<=\d[.,])[li|sb](?=\d)/, // "51.B4"
    /(?<=\d[.,]\d)(?:[li|](?=\d)|[sb](?![a-z]))/, // "1.8l9" and "51.4B", but not "40.5l"
    /(?<![a-z\d])[li|](?=[.,]\d{3}(?![\d.,]))/, // "l.859"
  ]
    .map(({ source }) => source)
    .join("|"),
  "g",
);

/** Lower-cases `text`, and undoes the usual recognition errors inside numbers. */
export function normalizeRow(text: string): string {
  return normalizeText(text.replace(/\s+/g, " ").slice(0, MAX_ROW_LENGTH).normalize("NFKC"))
    .replace(/[–—−~]/g, "-")
    .replace(/(\.\d\d) ?9[/⁄]10/, (_, decimals: string) => `${decimals}9`)
    .replace(/[年月]/g, "-")
    .replace(MISREAD_DIGIT, (character) => DIGITS_BY_LOOKALIKE[character] ?? character)
    .replace(/(?<![\d.,])(\d+) ?([.,])[.,]? ?(?=\d{2,3}(?![\d:/]|[.,]\d))/g, "$1$2");
}

import { normalizeText } from "@/lib/text/search";

const MAX_KEYWORD_TEXT_LENGTH = 200;

/** Pairs of a value and a pattern over `toKeywords` text. The first match wins. */
export type KeywordRules<Value> = readonly (readonly [Value, RegExp])[];

/** Lower-case words without accents or punctuation: "FuelPrice/L" becomes "fuel price per l". */
export function toKeywords(text: string): string {
  const words = text.slice(0, MAX_KEYWORD_TEXT_LENGTH).replace(/([a-z]{2})([A-Z])/g, "$1 $2");
  return normalizeText(words)
    .normalize("NFKC")
    .replaceAll("/", " per ")
    .replace(/[\s!-#%-.:-@[-`{-~]+/g, " ")
    .trim();
}

export function matchKeywords<Value>(rules: KeywordRules<Value>, text: string): Value | null {
  if (text === "") return null;
  const keywords = toKeywords(text);
  return rules.find(([, pattern]) => pattern.test(keywords))?.[0] ?? null;
}

/** True for an empty cell and for what people type in place of a value. */
export function isBlank(cell: string): boolean {
  return cell === "" || /^(n\/?a|null|none|[-–—?]+)$/i.test(cell);
}

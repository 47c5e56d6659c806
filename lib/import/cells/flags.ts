import { type KeywordRules, matchKeywords } from "./keywords";

export type FlagField = "isFull" | "isPartial" | "missedPrevious" | "needsReview";

const FLAG_RULES: KeywordRules<"yes" | "no" | "full" | "partial" | "letterF"> = [
  [
    "yes",
    /^(1( 0+)?|y|yes|t|true|x|✓|✔|✅|j|ja|wahr|s|si|sim|oui|vrai|vero|verdadero|verdadeiro|tak|ano|da|evet|igen|kylla|ya|да|так|ναι|是|はい|예)$/,
  ],
  [
    "no",
    /^(0( 0+)?|n|no|false|nein|falsch|nao|non|faux|falso|nie|ne[ej]?|nei|nu|hayır|nem|ei|tidak|нет|не|ні|οχι|否|いいえ|아니요)$/,
  ],
  ["partial", /^(p$|part|parcial|parzial|teil|half|not full|top ?up|частичн|неполн)/],
  ["full", /^(full|filled|voll?|plein|lleno|pieno|cheio|complet|полн)/],
  ["letterF", /^f$/],
];

export function isAffirmative(cell: string): boolean {
  return matchKeywords(FLAG_RULES, cell) === "yes";
}

/** True for "Full", "Partial" and their initials. */
export function isFillLevel(cell: string): boolean {
  const flag = matchKeywords(FLAG_RULES, cell);
  return flag === "full" || flag === "partial" || flag === "letterF";
}

/**
 * Returns the parser of a yes/no column, which gives null for an unknown word.
 * `distinctCells` decide whether "F" is "false" or "full", and what an empty cell means.
 */
export function createFlagParser(field: FlagField, distinctCells: readonly string[]) {
  const isFillField = field === "isFull" || field === "isPartial";
  const isLetterFFull = isFillField && !distinctCells.some((cell) => /^t$/i.test(cell));

  function parseWord(cell: string): boolean | null {
    const flag = matchKeywords(FLAG_RULES, cell);
    if (flag === "full" || (flag === "letterF" && isLetterFFull)) return field === "isFull";
    if (flag === "partial") return field === "isPartial";
    return flag === null ? null : flag === "yes";
  }

  // Where only the partial fill-ups are marked, the unmarked ones are full.
  const emptyValue = field === "isFull" && !distinctCells.some(parseWord);
  return (cell: string) => (cell === "" ? emptyValue : parseWord(cell));
}

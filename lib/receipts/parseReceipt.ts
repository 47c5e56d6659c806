import { listCostCandidates } from "./costCandidates";
import { listDateCandidates } from "./dates";
import { normalizeRow } from "./normalizeRow";
import { listNumberTokens } from "./numberTokens";
import type { ReceiptContext, ReceiptFields, ReceiptRow } from "./receiptFields";
import { repairCosts } from "./repairedCosts";
import { findBestSupported } from "./support";
import { findVerifiedCosts } from "./verifiedCosts";

const MAX_TEXT_LENGTH = 100_000;
const MIN_DATE_SUPPORT = 0.7;
/** More than one row can give, since no arithmetic checks a date. */
const CERTAIN_DATE_SUPPORT = 1.3;

interface ParsedReceipt {
  fields: ReceiptFields;
  /** True when the costs multiply and the date was read twice, so more passes would add nothing. */
  isCertain: boolean;
}

/** Finds the fields in `rows`, which may hold several recognition passes over one receipt. */
export function parseReceiptRows(
  rows: readonly ReceiptRow[],
  context: ReceiptContext,
): ParsedReceipt {
  const normalizedRows = rows
    .map((row) => ({ ...row, text: normalizeRow(row.text) }))
    .filter(({ text }) => /[a-z\d]/.test(text));
  const tokens = listNumberTokens(normalizedRows);
  const candidates = listCostCandidates(tokens, context.locale.regionCode ?? "");
  const verifiedCosts = findVerifiedCosts(candidates, tokens);
  const sale = findBestSupported(listDateCandidates(normalizedRows, context), MIN_DATE_SUPPORT);

  return {
    fields: {
      ...(verifiedCosts ?? repairCosts(candidates)),
      date: sale?.date ?? null,
      time: sale?.time ?? null,
    },
    isCertain: verifiedCosts !== null && (sale?.support ?? 0) >= CERTAIN_DATE_SUPPORT,
  };
}

/** Finds the fields in a transcription with one printed row per line. */
export function parseReceiptText(text: string, context: ReceiptContext): ReceiptFields {
  if (text.length > MAX_TEXT_LENGTH)
    throw new Error(`Receipt text has ${text.length} characters; the limit is ${MAX_TEXT_LENGTH}`);
  const rows = text.split(/[\r\n]+/).map((line) => ({ text: line, confidence: 1 }));
  return parseReceiptRows(rows, context).fields;
}

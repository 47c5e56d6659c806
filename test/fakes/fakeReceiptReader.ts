import { recognizeReceipt } from "@/lib/receipts/recognizeReceipt";
import type { RecognizedLine } from "@/lib/receipts/rows";
import type { ReceiptReader } from "@/services/receiptReader";

/** The lines of a receipt that prints `rows`. Two spaces start another line in the same row. */
export function layOutLines(rows: readonly string[]): RecognizedLine[] {
  return rows.flatMap((row, rowIndex) =>
    [...row.matchAll(/\S+(?: \S+)*/g)].map(({ 0: text, index }) => ({
      text,
      confidence: 0.95,
      left: index * 10,
      top: rowIndex * 24,
      right: (index + text.length) * 10,
      bottom: rowIndex * 24 + 18,
    })),
  );
}

/** The real passes and parser, with `getRows` in place of native text recognition. */
export function createFakeReceiptReader(
  getRows: () => Promise<string[]> = async () => [],
): ReceiptReader {
  return {
    readReceipt: (_uri, options) =>
      recognizeReceipt(async () => layOutLines(await getRows()), options.context, options),
  };
}

import type { ReceiptContext, ReceiptFields } from "@/lib/receipts/receiptFields";
import type { RecognitionOptions } from "@/lib/receipts/recognizeReceipt";
import type { ScanRegion } from "@/lib/receipts/scanRegion";

interface ReadOptions extends Required<RecognitionOptions> {
  region: ScanRegion;
  context: ReceiptContext;
}

export interface ReceiptReader {
  /** Reads the photo at `uri`. When `signal` aborts, it resolves at once to the fields read so far. */
  readReceipt(uri: string, options: ReadOptions): Promise<ReceiptFields>;
}

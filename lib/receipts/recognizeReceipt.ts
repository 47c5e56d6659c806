import { parseReceiptRows } from "./parseReceipt";
import type { ReceiptContext, ReceiptFields, ReceiptRow } from "./receiptFields";
import { buildRows, type RecognizedLine } from "./rows";

/** How one pass prepares the image. Vision on iOS uses only `pixelCount`. */
export interface RecognitionPass {
  /** The area to which the region is scaled. At most 8 million, as brightness sums are 32-bit. */
  pixelCount: number;
  /** In pixels. Blurring joins the dots of dot-matrix print. */
  blurRadius: number;
  /** In pixels. Each pixel is divided by the mean brightness within this distance. */
  backgroundRadius: number;
  /** Brightness ratios up to this one become black. */
  blackRatio: number;
  /** Brightness ratios from this one become white. */
  whiteRatio: number;
  /** Tesseract's configuration variables. */
  variables: Record<string, string>;
}

const SHARED_SETTINGS = {
  backgroundRadius: 25,
  // Mode 6, a single block, keeps each label in one line with its value.
  variables: { tessedit_pageseg_mode: "6", tessedit_do_invert: "0", user_defined_dpi: "300" },
};

/** Tesseract is sensitive to the size and weight of print, so each pass tries another. */
const RECOGNITION_PASSES: RecognitionPass[] = [
  { pixelCount: 3_000_000, blurRadius: 2, blackRatio: 0.7, whiteRatio: 0.95 },
  { pixelCount: 500_000, blurRadius: 0, blackRatio: 0.6, whiteRatio: 0.95 },
  { pixelCount: 4_000_000, blurRadius: 1, blackRatio: 0.6, whiteRatio: 0.92 },
  { pixelCount: 2_000_000, blurRadius: 2, blackRatio: 0.8, whiteRatio: 0.96 },
  { pixelCount: 1_000_000, blurRadius: 1, blackRatio: 0.6, whiteRatio: 0.95 },
].map((pass) => ({ ...SHARED_SETTINGS, ...pass }));

export interface RecognitionOptions {
  signal?: AbortSignal;
  /** Receives the fraction of the passes that have started. */
  onProgress?: (progress: number) => void;
}

/**
 * Runs passes until their rows together give a certain result. When `signal` aborts, it resolves
 * to the fields from the passes that had finished.
 */
export async function recognizeReceipt(
  recognizeLines: (pass: RecognitionPass) => Promise<RecognizedLine[]>,
  context: ReceiptContext,
  { signal, onProgress }: RecognitionOptions = {},
): Promise<ReceiptFields> {
  const abortPromise = new Promise<RecognizedLine[]>((resolve) =>
    signal?.addEventListener("abort", () => resolve([])),
  );
  const rows: ReceiptRow[] = [];
  let receipt = parseReceiptRows(rows, context);

  for (const [passIndex, pass] of RECOGNITION_PASSES.entries()) {
    if (receipt.isCertain || signal?.aborted) break;
    onProgress?.((passIndex + 1) / RECOGNITION_PASSES.length);
    rows.push(...buildRows(await Promise.race([abortPromise, recognizeLines(pass)])));
    receipt = parseReceiptRows(rows, context);
  }
  return receipt.fields;
}

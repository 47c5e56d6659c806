import type { ReceiptReader } from "@/services/receiptReader";
import { createFakeReceiptReader } from "@/test/fakes/fakeReceiptReader";

const PASS_DURATION_MS = 700;

/** Reads every photo as 30 L for 53.70, today. A photo rotated in the crop step reads as empty. */
export const sampleReceiptReader: ReceiptReader = {
  readReceipt(uri, options) {
    const reader = createFakeReceiptReader(async () => {
      await new Promise((resolve) => setTimeout(resolve, PASS_DURATION_MS));
      return options.region.quarterTurnCount === 0
        ? [`Date ${options.context.today}`, "30.00 L x 1.790", "TOTAL 53.70"]
        : [];
    });
    return reader.readReceipt(uri, options);
  },
};

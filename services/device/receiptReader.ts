import { recognizeReceipt } from "@/lib/receipts/recognizeReceipt";
import { getTextRecognitionModule } from "@/modules/text-recognition";

import type { ReceiptReader } from "../receiptReader";

export const deviceReceiptReader: ReceiptReader = {
  readReceipt(uri, { region, context, ...options }) {
    const recognizer = getTextRecognitionModule();
    options.signal.addEventListener("abort", () => recognizer.cancelRecognition());
    return recognizeReceipt(
      (pass) => recognizer.recognizeLines(uri, region, pass),
      context,
      options,
    );
  },
};

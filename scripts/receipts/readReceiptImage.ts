import path from "node:path";

import sharp from "sharp";
import { createWorker, OEM, type Worker } from "tesseract.js";

import type { ReceiptContext, ReceiptFields } from "@/lib/receipts/receiptFields";
import { type RecognitionPass, recognizeReceipt } from "@/lib/receipts/recognizeReceipt";
import type { RecognizedLine } from "@/lib/receipts/rows";

import { normalizeContrast } from "./contrast";
import { deskewImage } from "./deskew";

/** The file that the Android module bundles. */
const TRAINED_DATA_PATH =
  require.resolve("@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz");

/** Orients, scales, normalizes and levels `image` as the Android module does. Resolves to a PGM file. */
async function prepareImage(image: Buffer, pass: RecognitionPass): Promise<Buffer> {
  const { autoOrient: size } = await sharp(image).metadata();
  const scale = Math.sqrt(pass.pixelCount / size.width / size.height);
  const width = Math.round(size.width * scale);
  const height = Math.round(size.height * scale);
  const pixels = await sharp(image)
    .autoOrient()
    .flatten({ background: "white" })
    .resize(width, height, { kernel: "linear", fit: "fill" })
    .toColourspace("srgb")
    .extractChannel("green")
    .raw()
    .toBuffer();
  const prepared = deskewImage(normalizeContrast({ pixels, width, height }, pass));
  const header = Buffer.from(`P5\n${prepared.width} ${prepared.height}\n255\n`);
  return Buffer.concat([header, prepared.pixels]);
}

async function recognizeLines(
  worker: Worker,
  image: Buffer,
  pass: RecognitionPass,
): Promise<RecognizedLine[]> {
  await worker.setParameters(pass.variables);
  const { data } = await worker.recognize(
    await prepareImage(image, pass),
    {},
    { blocks: true, debug: true },
  );
  return (data.blocks ?? [])
    .flatMap(({ paragraphs }) => paragraphs)
    .flatMap(({ lines }) => lines)
    .map(({ text, confidence, bbox }) => ({
      text,
      confidence: confidence / 100,
      left: bbox.x0,
      top: bbox.y0,
      right: bbox.x1,
      bottom: bbox.y1,
    }));
}

/** Reads an encoded image offline, with Android's trained data, passes and preprocessing. */
export async function readReceiptImage(
  image: Buffer,
  context: ReceiptContext,
): Promise<ReceiptFields> {
  const worker = await createWorker("eng", OEM.LSTM_ONLY, {
    langPath: path.dirname(TRAINED_DATA_PATH),
    cacheMethod: "none",
  });
  try {
    return await recognizeReceipt((pass) => recognizeLines(worker, image, pass), context);
  } finally {
    await worker.terminate();
  }
}

import { readFile } from "node:fs/promises";

import { toLocalDate } from "@/lib/dates/localDate";
import { parseReceiptText } from "@/lib/receipts/parseReceipt";

import type { Inspector } from "./inspector";
import { readReceiptImage } from "../receipts/readReceiptImage";

/** A `.txt` file goes through the parser only. Any other file is read as an image. */
export const inspectReceipt: Inspector = async (filePath, { locale }) => {
  const context = { locale, today: toLocalDate(new Date()) };
  const content = await readFile(filePath);
  if (content.length === 0) throw new Error(`${filePath} is empty`);
  return /\.txt$/i.test(filePath)
    ? parseReceiptText(content.toString(), context)
    : readReceiptImage(content, context);
};

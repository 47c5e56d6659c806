import { printToFileAsync } from "expo-print";

import type { PdfPrinter } from "../pdfPrinter";
import { deviceFileStore } from "./fileStore";

export const devicePdfPrinter: PdfPrinter = {
  async printToFile(html, { width, height, margin }, targetUri) {
    // iOS takes the margins from this option, and Android from the document's @page rule.
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    const { uri } = await printToFileAsync({ html, width, height, margins });
    await deviceFileStore.copyFile(uri, targetUri);
    await deviceFileStore.deleteFile(uri);
  },
};

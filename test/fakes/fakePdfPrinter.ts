import type { FileStore } from "@/services/fileStore";
import type { PdfPrinter } from "@/services/pdfPrinter";

/** Writes the HTML itself to the target file. */
export function createFakePdfPrinter(fileStore: FileStore): PdfPrinter {
  return { printToFile: (html, _layout, targetUri) => fileStore.writeFile(targetUri, html) };
}

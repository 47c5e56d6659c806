/** In points, at 72 per inch. */
export interface PageLayout {
  width: number;
  height: number;
  margin: number;
}

export interface PdfPrinter {
  /** Renders `html` into a PDF file at `targetUri`. */
  printToFile(html: string, layout: PageLayout, targetUri: string): Promise<void>;
}

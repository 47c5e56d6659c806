import { toLocalDate } from "@/lib/dates/localDate";
import { getPageLayout, renderDocument, type Report } from "@/lib/reports/document";
import { buildFileName } from "@/lib/text/fileName";
import type { Services } from "@/services/services";

import type { CommandContext } from "./context";

export type PdfContext = CommandContext & Pick<Services, "pdfPrinter" | "sharing">;

/** Prints `report` on the locale's paper size and opens the share sheet. */
export async function sharePdf(context: PdfContext, report: Report): Promise<void> {
  const { translate, formatter, clock, locale, fileStore, pdfPrinter, sharing } = context;
  const appName = translate("common.appName");
  const footer = translate("reports.footer", {
    date: formatter.formatDate(toLocalDate(clock.getNow())),
  });
  const layout = getPageLayout(locale);
  const fileName = buildFileName([appName, report.title, report.subject, report.periodText], "pdf");
  const uri = fileStore.getCacheUri(`reports/${fileName}`);

  await pdfPrinter.printToFile(renderDocument(report, layout, { appName, footer }), layout, uri);
  await sharing.shareFile(uri, "application/pdf");
}

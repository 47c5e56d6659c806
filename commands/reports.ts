import type { Scope } from "@/db/filters";
import { getExpenseReportData, getVehicleHealth } from "@/db/reports";
import { getVehicle, listVehicles } from "@/db/vehicles";
import { yieldToEventLoop } from "@/lib/async/yieldToEventLoop";
import { toLocalDate } from "@/lib/dates/localDate";
import { describePeriod } from "@/lib/dates/periodChoice";
import { renderExpenseReport } from "@/lib/reports/expenseReport";
import { renderVehicleHealth } from "@/lib/reports/healthReport";
import { html, type Html } from "@/lib/reports/html";
import type { ReportType } from "@/lib/reports/reportTypes";

import { type PdfContext, sharePdf } from "./sharePdf";

async function renderBody(context: PdfContext, type: ReportType, scope: Scope): Promise<Html> {
  const { database, clock } = context;
  const today = toLocalDate(clock.getNow());
  await yieldToEventLoop();
  if (type === "expense")
    return renderExpenseReport(getExpenseReportData(database, scope, today), context);

  const sections: Html[] = [];
  for (const vehicle of listVehicles(database, scope.vehicleId)) {
    if (vehicle.isArchived && scope.vehicleId === null) continue;
    sections.push(
      renderVehicleHealth(getVehicleHealth(database, vehicle, scope.period, today), {
        ...context,
        today,
      }),
    );
    await yieldToEventLoop();
  }
  return html`${sections}`;
}

export async function shareReport(
  context: PdfContext,
  type: ReportType,
  scope: Scope,
): Promise<void> {
  const { database, translate } = context;
  await sharePdf(context, {
    title: translate(`reports.types.${type}.title`),
    subject:
      scope.vehicleId === null
        ? translate("vehicles.all")
        : getVehicle(database, scope.vehicleId).name,
    periodText: describePeriod(scope.period, context),
    body: await renderBody(context, type, scope),
  });
}

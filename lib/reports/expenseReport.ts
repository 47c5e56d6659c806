import type { Totals } from "@/lib/analytics/analytics";
import { buildCostHeadlines } from "@/lib/analytics/headlines";
import { buildSpendBars } from "@/lib/analytics/spendBars";
import { COST_CATEGORIES, type Costs, type MonthlyCosts, sumAllCosts } from "@/lib/costs/costs";
import type { LocalDateTime } from "@/lib/dates/localDate";
import type { Localization } from "@/lib/format/localization";
import { type DispensedFuel, getAmountUnit } from "@/lib/fuel/fuelTypes";
import type { HistoryRecord } from "@/lib/service/historyRecord";
import { joinDetails } from "@/lib/text/joinDetails";
import type { CngUnit } from "@/lib/units/units";

import { renderSpendChart, renderSwatch } from "./charts";
import { renderStats, renderTable, type TableColumn } from "./document";
import { renderHistoryCell } from "./historyCell";
import { html, type Html, type HtmlValue } from "./html";

interface ReportFillUp {
  date: LocalDateTime;
  vehicleName: string;
  fuelType: DispensedFuel;
  cngUnit: CngUnit;
  amount: number;
  unitPrice: number;
  totalMilli: number;
  stationName: string | null;
  methodName: string | null;
}

export interface ExpenseReportData {
  /** True when the items belong to several vehicles. */
  namesVehicles: boolean;
  totals: Totals;
  months: MonthlyCosts[];
  fuelCostsByMethod: { methodName: string | null; costMilli: number }[];
  fillUps: ReportFillUp[];
  historyRecords: HistoryRecord[];
}

function renderShareTable(
  heading: string,
  rows: { label: HtmlValue; costMilli: number }[],
  { translate, formatter }: Localization,
): Html {
  const totalMilli = rows.reduce((sum, { costMilli }) => sum + costMilli, 0);
  return renderTable(
    [
      { heading, kind: "text" },
      { heading: translate("reports.columns.share"), kind: "number" },
      { heading: translate("reports.columns.cost"), kind: "number" },
    ],
    rows.map(({ label, costMilli }) => [
      label,
      formatter.formatPercent(costMilli / (totalMilli || 1)),
      formatter.formatMoney(costMilli),
    ]),
    [translate("reports.total"), "", formatter.formatMoney(totalMilli)],
  );
}

function renderMonthTable(
  { months, totals }: ExpenseReportData,
  { translate, formatter }: Localization,
): Html {
  const headings = [
    ...COST_CATEGORIES.map((category) => translate(`analytics.categories.${category}`)),
    translate("reports.total"),
  ];
  const formatCosts = (costs: Costs) =>
    [...COST_CATEGORIES.map((category) => costs[category]), sumAllCosts(costs)].map(
      formatter.formatMoney,
    );
  return renderTable(
    [
      { heading: translate("reports.columns.month"), kind: "short" },
      ...headings.map((heading): TableColumn => ({ heading, kind: "number" })),
    ],
    months.map(({ month, costs }) => [formatter.formatMonthAndYear(month), ...formatCosts(costs)]),
    [translate("reports.total"), ...formatCosts(totals.costs)],
  );
}

function describeFillUp(fillUp: ReportFillUp, { translate, formatter }: Localization): string {
  const amountUnit = getAmountUnit(fillUp.fuelType, fillUp.cngUnit);
  const purchase = `${formatter.formatAmount(fillUp.amount, amountUnit)} × ${formatter.formatUnitPrice(fillUp.unitPrice, amountUnit)}`;
  return joinDetails(
    translate(`fuel.types.${fillUp.fuelType}`),
    purchase,
    fillUp.stationName,
    fillUp.methodName,
  );
}

function renderItemTable(
  { fillUps, historyRecords, totals, namesVehicles }: ExpenseReportData,
  localization: Localization,
): Html {
  const { translate, formatter } = localization;
  const items = [
    ...fillUps.map((fillUp) => ({
      ...fillUp,
      costMilli: fillUp.totalMilli,
      cell: describeFillUp(fillUp, localization),
    })),
    ...historyRecords.map((record) => ({
      ...record,
      cell: renderHistoryCell(record, localization),
    })),
  ].sort((first, second) => Number(first.date > second.date) - Number(first.date < second.date));

  return renderTable(
    [
      { heading: translate("common.date"), kind: "short" },
      { heading: namesVehicles ? translate("vehicles.label") : "", kind: "text" },
      { heading: translate("reports.columns.item"), kind: "text" },
      { heading: translate("reports.columns.cost"), kind: "number" },
    ],
    items.map((item) => [
      formatter.formatDate(item.date),
      namesVehicles && item.vehicleName,
      item.cell,
      formatter.formatMoney(item.costMilli),
    ]),
    [translate("reports.total"), "", "", formatter.formatMoney(sumAllCosts(totals.costs))],
  );
}

export function renderExpenseReport(data: ExpenseReportData, localization: Localization): Html {
  const { translate, formatter } = localization;
  const { costs } = data.totals;
  const categoryRows = COST_CATEGORIES.map((category) => ({
    label: html`${renderSwatch(category)} ${translate(`analytics.categories.${category}`)}`,
    costMilli: costs[category],
  }));
  const methodRows = [
    ...data.fuelCostsByMethod.map(({ methodName, costMilli }) => ({
      label: methodName ?? translate("reports.noMethod"),
      costMilli,
    })),
    { label: translate("reports.otherPayments"), costMilli: sumAllCosts(costs) - costs.fuel },
  ].filter(({ costMilli }) => costMilli > 0);

  return html`
    ${renderStats(buildCostHeadlines(data.totals, null, localization))}
    <small>${translate("analytics.includes", { unit: formatter.distanceUnitLabel })}</small>
    ${renderSpendChart(buildSpendBars(data.months, formatter), formatter)}
    <div class="columns">
      ${renderShareTable(translate("expenses.category"), categoryRows, localization)}
      ${renderShareTable(translate("reports.columns.method"), methodRows, localization)}
    </div>
    <h2>${translate("reports.byMonth")}</h2>
    ${renderMonthTable(data, localization)}
    <h2>${translate("reports.items")}</h2>
    ${renderItemTable(data, localization)}
  `;
}

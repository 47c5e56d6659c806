import type { FuelPoint, Totals } from "@/lib/analytics/analytics";
import { buildEfficiencyHeadline } from "@/lib/analytics/headlines";
import { buildEfficiencySeries } from "@/lib/analytics/series";
import type { LocalDate } from "@/lib/dates/localDate";
import type { Localization } from "@/lib/format/localization";
import { NO_VALUE } from "@/lib/format/numberFormatter";
import { describeFuels } from "@/lib/fuel/fuelTypes";
import {
  describeInterval,
  describeRemaining,
  getReminderTitle,
  type Reminder,
} from "@/lib/reminders/reminder";
import type { HistoryRecord } from "@/lib/service/historyRecord";
import type { UnitSettings } from "@/lib/settings/unitSettings";
import { joinDetails } from "@/lib/text/joinDetails";
import type { VehicleInput } from "@/lib/vehicles/vehicleForm";

import { renderLineChart } from "./charts";
import { renderStats, renderTable, REPORT_COLORS } from "./document";
import { renderHistoryCell, renderItemCell } from "./historyCell";
import { html, type Html } from "./html";

const STATE_COLORS = {
  ok: REPORT_COLORS.brand,
  dueSoon: REPORT_COLORS.warning,
  overdue: REPORT_COLORS.danger,
};

export interface VehicleHealth {
  vehicle: VehicleInput;
  odometerKm: number;
  totals: Totals;
  fuelPoints: FuelPoint[];
  /** Includes document expiries, which carry no document number. */
  reminders: Reminder[];
  services: HistoryRecord[];
}

type HealthContext = Localization & { settings: UnitSettings; today: LocalDate };

function renderEfficiencyCharts(
  { totals, fuelPoints }: VehicleHealth,
  { translate, formatter, settings }: HealthContext,
) {
  return totals.efficiencies.map((efficiency) => {
    const points = buildEfficiencySeries(
      fuelPoints.filter(({ tank }) => tank === efficiency.tank),
      formatter,
      settings,
    );
    const heading = joinDetails(
      translate("analytics.efficiency"),
      translate(`fuel.types.${efficiency.tank}`),
      formatter.formatEfficiencyUnit(efficiency),
    );
    return points.length > 0 && html`<h3>${heading}</h3>${renderLineChart(points, formatter)}`;
  });
}

function renderReminderTable(reminders: Reminder[], context: HealthContext): Html {
  const { translate, formatter, today } = context;
  if (reminders.length === 0) return html`<small>${translate("reports.none")}</small>`;
  return renderTable(
    [
      { heading: translate("reports.columns.item"), kind: "text" },
      { heading: translate("reports.columns.due"), kind: "number" },
      { heading: translate("reports.columns.state"), kind: "number" },
    ],
    reminders.map((reminder) => {
      const { state, decidedBy, dueDate } = reminder.status;
      const { tense, span } = describeRemaining(reminder.status, today, context);
      return [
        renderItemCell(
          getReminderTitle(reminder, translate),
          reminder.kind === "service" ? describeInterval(reminder, context) : "",
        ),
        decidedBy === "date" && dueDate
          ? formatter.formatDate(dueDate)
          : translate(`reminders.remaining.${tense}`, { span }),
        html`<b style="color: ${STATE_COLORS[state]}">${translate(`reminders.states.${state}`)}</b>`,
      ];
    }),
  );
}

function renderServiceTable({ services, totals }: VehicleHealth, context: HealthContext): Html {
  const { translate, formatter } = context;
  if (services.length === 0) return html`<small>${translate("reports.none")}</small>`;
  return renderTable(
    [
      { heading: translate("common.date"), kind: "short" },
      { heading: translate("odometer.label"), kind: "short" },
      { heading: translate("reports.columns.work"), kind: "text" },
      { heading: translate("reports.columns.cost"), kind: "number" },
    ],
    services.map((service) => [
      formatter.formatDate(service.date),
      service.odometerKm === null || service.needsReview
        ? NO_VALUE
        : formatter.formatDistance(service.odometerKm),
      renderHistoryCell(service, context),
      formatter.formatMoney(service.costMilli),
    ]),
    [
      translate("reports.total"),
      "",
      "",
      formatter.formatMoney(totals.costs.service + totals.costs.parts),
    ],
  );
}

export function renderVehicleHealth(health: VehicleHealth, context: HealthContext): Html {
  const { translate, formatter, settings } = context;
  const { vehicle, totals, reminders } = health;
  const stats = [
    { label: translate("odometer.label"), value: formatter.formatDistance(health.odometerKm) },
    {
      label: translate("reports.drivenInPeriod"),
      value: totals.distanceKm > 0 ? formatter.formatDistance(totals.distanceKm) : NO_VALUE,
    },
    ...totals.efficiencies.map((efficiency) =>
      buildEfficiencyHeadline(efficiency, null, context, settings),
    ),
  ];
  const renderReminders = (kind: Reminder["kind"]) =>
    renderReminderTable(
      reminders.filter((reminder) => reminder.kind === kind),
      context,
    );

  return html`<section>
    <h2>${vehicle.name}</h2>
    <p>${joinDetails(vehicle.make, translate(`vehicles.types.${vehicle.type}`), describeFuels(vehicle, translate), vehicle.plate)}</p>
    ${renderStats(stats)}
    ${renderEfficiencyCharts(health, context)}
    <h3>${translate("reminders.title")}</h3>
    ${renderReminders("service")}
    <h3>${translate("reports.documentExpiries")}</h3>
    ${renderReminders("document")}
    <h3>${translate("service.history.title")}</h3>
    ${renderServiceTable(health, context)}
  </section>`;
}

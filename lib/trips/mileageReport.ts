import type { CsvCell } from "@/lib/csv/writeCsv";
import { getDatePart } from "@/lib/dates/localDate";
import type { Localization } from "@/lib/format/localization";
import { renderStats, renderTable, type TableColumn } from "@/lib/reports/document";
import { type Html, html } from "@/lib/reports/html";
import type { UnitSettings } from "@/lib/settings/unitSettings";
import { joinDetails } from "@/lib/text/joinDetails";
import { fromMilli } from "@/lib/units/money";
import { KM_PER_UNIT } from "@/lib/units/units";

import type { MileageClaim, MileageRates } from "./mileageClaim";
import type { TripInput } from "./tripForm";

type ReportContext = Localization & { settings: UnitSettings };
type ReportClaim = MileageClaim<TripInput & { vehicleName: string }>;
type TierDistances = Pick<ReportClaim, "firstTierKm" | "secondTierKm">;

const MAX_RATE_DECIMALS = 4;

/** "€0.45/km". */
export function formatMileageRate(
  { translate, formatter, settings }: ReportContext,
  ratePerKm: number,
): string {
  return translate("mileage.ratePerUnit", {
    rate: formatter.formatRate(
      ratePerKm * KM_PER_UNIT[settings.distanceUnit],
      formatter.currencyDecimals,
      MAX_RATE_DECIMALS,
    ),
    unit: formatter.distanceUnitLabel,
  });
}

/** The distance claimed at each rate that applies. */
export function listTierStats(
  context: ReportContext,
  { firstTierKm, secondTierKm }: TierDistances,
  { ratePerKm, secondTier }: MileageRates,
) {
  const describeTier = (distanceKm: number, tierRatePerKm: number) => ({
    value: context.formatter.formatDistance(distanceKm, 1),
    label: context.translate("mileage.atRate", { rate: formatMileageRate(context, tierRatePerKm) }),
  });
  const firstStat = describeTier(firstTierKm, ratePerKm);
  return secondTier && secondTierKm > 0
    ? [firstStat, describeTier(secondTierKm, secondTier.ratePerKm)]
    : [firstStat];
}

function listPdfColumns({ translate }: Localization): TableColumn[] {
  return [
    { kind: "short", heading: translate("common.date") },
    { kind: "text", heading: translate("vehicles.label") },
    { kind: "text", heading: translate("trips.form.origin") },
    { kind: "text", heading: translate("trips.form.destination") },
    { kind: "text", heading: translate("trips.purpose") },
    { kind: "number", heading: translate("trips.stats.distance") },
    { kind: "number", heading: translate("mileage.columns.amount") },
  ];
}

export function renderMileageClaim(
  context: ReportContext,
  claim: ReportClaim,
  rates: MileageRates,
): Html {
  const { translate, formatter } = context;
  const total = formatter.formatMoney(claim.totalMilli);
  const stats = renderStats([
    { label: translate("mileage.total"), value: total },
    { label: translate("trips.title"), value: formatter.formatNumber(claim.rows.length) },
    ...listTierStats(context, claim, rates),
  ]);
  const rows = claim.rows.map((trip) => [
    formatter.formatDate(trip.date),
    trip.vehicleName,
    trip.origin,
    trip.destination,
    joinDetails(translate(`trips.purposes.${trip.purpose}`), trip.note),
    formatter.formatDistance(trip.distanceKm, 1),
    formatter.formatMoney(trip.amountMilli),
  ]);
  const totalDistance = formatter.formatDistance(claim.firstTierKm + claim.secondTierKm, 1);
  const totalRow = [translate("mileage.columns.total"), "", "", "", "", totalDistance, total];
  return html`${stats}${renderTable(listPdfColumns(context), rows, totalRow)}
    <p><small>${translate("mileage.rounding")}</small></p>`;
}

/** A header and one row for each trip. There is no total row, so a column can be summed. */
export function listMileageCsvRows(
  { translate, formatter, settings }: ReportContext,
  claim: ReportClaim,
): CsvCell[][] {
  return [
    [
      translate("common.date"),
      translate("vehicles.label"),
      translate("trips.purpose"),
      translate("trips.form.origin"),
      translate("trips.form.destination"),
      translate("trips.form.note"),
      translate("mileage.columns.distanceInUnit", { unit: formatter.distanceUnitLabel }),
      translate("mileage.columns.amountInCurrency", { currency: settings.currency }),
    ],
    ...claim.rows.map((trip) => [
      getDatePart(trip.date),
      trip.vehicleName,
      translate(`trips.purposes.${trip.purpose}`),
      trip.origin,
      trip.destination,
      trip.note,
      trip.distanceKm / KM_PER_UNIT[settings.distanceUnit],
      fromMilli(trip.amountMilli),
    ]),
  ];
}

import { countDaysBetween, getDatePart } from "@/lib/dates/localDate";
import type { Formatter } from "@/lib/format/localization";
import type { UnitSettings } from "@/lib/settings/unitSettings";
import { convertEfficiency, getEfficiencyUnit } from "@/lib/units/efficiency";
import { fromMilli } from "@/lib/units/money";
import { getAmountFactor } from "@/lib/units/units";

import type { FuelPoint } from "./analytics";

const MAX_DAYS_WITHOUT_YEAR = 366;

/** A point of a line chart, on screen or in a report. */
export interface SeriesPoint {
  /** In the user's units. */
  value: number;
  valueText: string;
  dateText: string;
  axisLabel: string;
}

function createDateLabeller(points: readonly FuelPoint[], formatter: Formatter) {
  const dayCount = points[0]
    ? countDaysBetween(points[0].firstDate, points.at(-1)?.lastDate ?? points[0].lastDate)
    : 0;
  return ({ firstDate, lastDate }: FuelPoint) => ({
    axisLabel:
      dayCount > MAX_DAYS_WITHOUT_YEAR
        ? formatter.formatShortMonthAndYear(lastDate)
        : formatter.formatDayAndMonth(lastDate),
    dateText:
      getDatePart(firstDate) === getDatePart(lastDate)
        ? formatter.formatDate(lastDate)
        : `${formatter.formatShortDate(firstDate, lastDate)} – ${formatter.formatDate(lastDate)}`,
  });
}

/** `points` belong to one fuel group. Those that close no interval are left out. */
export function buildEfficiencySeries(
  points: readonly FuelPoint[],
  formatter: Formatter,
  settings: UnitSettings,
): SeriesPoint[] {
  const labelDates = createDateLabeller(points, formatter);
  return points
    .filter(({ intervalKm }) => intervalKm > 0)
    .map((point) => {
      const efficiency = {
        distanceKm: point.intervalKm,
        amount: point.intervalAmount,
        amountUnit: point.amountUnit,
        isEstimate: false,
      };
      return {
        ...labelDates(point),
        value: convertEfficiency(efficiency, getEfficiencyUnit(point.amountUnit, settings)),
        valueText: formatter.formatEfficiency(efficiency),
      };
    });
}

/** The price paid, weighted by amount. `points` belong to one fuel group. */
export function buildPriceSeries(
  points: readonly FuelPoint[],
  formatter: Formatter,
  settings: UnitSettings,
): SeriesPoint[] {
  const labelDates = createDateLabeller(points, formatter);
  return points.map((point) => {
    const unitPrice = fromMilli(point.totalMilli) / point.amount;
    return {
      ...labelDates(point),
      value: unitPrice * getAmountFactor(point.amountUnit, settings.volumeUnit),
      valueText: formatter.formatUnitPrice(unitPrice, point.amountUnit),
    };
  });
}

/** The value axis for `points`, with a margin that also gives a single point a range. */
export function getValueRange(points: readonly SeriesPoint[]): [number, number] {
  const values = points.map(({ value }) => value);
  const min = Math.min(...values);
  const max = Math.max(...values);
  const margin = Math.max((max - min) * 0.2, max * 0.03) || 1;
  return [Math.max(min - margin, 0), max + margin];
}

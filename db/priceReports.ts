import { sql } from "drizzle-orm";

import { addDays, type LocalDate, type LocalDateTime } from "@/lib/dates/localDate";
import { DISPENSED_FUELS, type DispensedFuel, getAmountUnit } from "@/lib/fuel/fuelTypes";
import type { Circle } from "@/lib/geo/bounds";
import type { Coordinates } from "@/lib/geo/coordinates";
import {
  computeRegionalPrice,
  type PriceReport,
  REGION_RADIUS_M,
  type RegionalPrice,
} from "@/lib/stations/prices";
import type { CngUnit } from "@/lib/units/units";

import type { Database } from "./database";
import type { Page } from "./rows";
import { findStationsWithHistory } from "./stations";

export interface PriceFilter {
  fuelType: DispensedFuel;
  today: LocalDate;
}

interface ReportScope {
  stationIds: readonly string[];
  fuelTypes: readonly DispensedFuel[];
  today: LocalDate;
}

type ReportRow = [
  string,
  PriceReport["source"],
  string,
  DispensedFuel,
  number,
  CngUnit,
  LocalDateTime,
];

/** SQLite reads a negative limit as none. */
const ALL_ROWS: Page = { limit: -1, offset: 0 };

/**
 * Merges the newest `depth` typed prices and `depth` fill-ups of each station and fuel, newest first,
 * so the cost does not grow with the history. Free fill-ups and those dated after today do not count.
 */
function listReports(
  database: Database,
  { stationIds, fuelTypes, today }: ReportScope,
  depth: number,
  page = ALL_ROWS,
): PriceReport[] {
  const rows = database.values<ReportRow>(sql`
    with scope (station_id, fuel_type) as (
      select station.value, fuel.value
      from json_each(${JSON.stringify(stationIds)}) station, json_each(${JSON.stringify(fuelTypes)}) fuel
    )
    select report.id, 'report' as source, scope.*, unit_price, cng_unit,
      reported_at as date, report.rowid as row_id
    from scope cross join price_reports report on report.rowid in (
      select rowid from price_reports
      where station_id = scope.station_id and fuel_type = scope.fuel_type
      order by reported_at desc, rowid desc limit ${depth}
    )
    union all
    select entry.id, 'fillUp', scope.*, unit_price, cng_unit, date, entry.rowid
    from scope cross join fuel_entries entry on entry.rowid in (
      select rowid from fuel_entries
      where station_id = scope.station_id and fuel_type = scope.fuel_type
        and date < ${addDays(today, 1)} and unit_price > 0
      order by date desc, rowid desc limit ${depth}
    ) cross join vehicles on vehicles.id = entry.vehicle_id
    order by date desc, source desc, row_id desc limit ${page.limit} offset ${page.offset}
  `);
  return rows.map(([id, source, stationId, fuelType, unitPrice, cngUnit, date]) => ({
    id,
    source,
    stationId,
    fuelType,
    unitPrice,
    amountUnit: getAmountUnit(fuelType, cngUnit),
    date,
  }));
}

export function listStationReports(
  database: Database,
  stationId: string,
  today: LocalDate,
  page: Page,
): PriceReport[] {
  const scope = { stationIds: [stationId], fuelTypes: DISPENSED_FUELS, today };
  return listReports(database, scope, page.offset + page.limit, page);
}

export function findNewestReport(
  database: Database,
  stationId: string,
  { fuelType, today }: PriceFilter,
): PriceReport | undefined {
  return listReports(database, { stationIds: [stationId], fuelTypes: [fuelType], today }, 1)[0];
}

/** The newest report of each station inside `circle`, by station id. */
export function findNewestReports(
  database: Database,
  circle: Circle,
  { fuelType, today }: PriceFilter,
): Map<string, PriceReport> {
  const stationIds = findStationsWithHistory(database, circle).map(({ id }) => id);
  const oldestFirst = listReports(
    database,
    { stationIds, fuelTypes: [fuelType], today },
    1,
  ).reverse();
  return new Map(oldestFirst.map((report) => [report.stationId, report]));
}

export function findRegionalPrice(
  database: Database,
  center: Coordinates,
  filter: PriceFilter,
): RegionalPrice | null {
  const reports = findNewestReports(database, { center, radiusM: REGION_RADIUS_M }, filter);
  return computeRegionalPrice([...reports.values()], filter.today);
}

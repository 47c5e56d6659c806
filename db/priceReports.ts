import { and, desc, eq, gt, lt, sql } from "drizzle-orm";

import { addDays, type LocalDate } from "@/lib/dates/localDate";
import { type DispensedFuel, getAmountUnit } from "@/lib/fuel/fuelTypes";
import type { Circle } from "@/lib/geo/bounds";
import type { Coordinates } from "@/lib/geo/coordinates";
import {
  compareNewestFirst,
  computeRegionalPrice,
  type PriceReport,
  REGION_RADIUS_M,
  type RegionalPrice,
} from "@/lib/stations/prices";

import { cacheQuery, type Database } from "./database";
import { fuelEntries } from "./schema/fuel";
import { priceReports } from "./schema/stations";
import { vehicles } from "./schema/vehicles";
import { findStationsWithHistory } from "./stations";

export interface PriceFilter {
  fuelType: DispensedFuel;
  today: LocalDate;
}

const getReportsQuery = cacheQuery((database) =>
  database
    .select({
      id: priceReports.id,
      unitPrice: priceReports.unitPrice,
      amountUnit: priceReports.amountUnit,
      date: priceReports.reportedAt,
    })
    .from(priceReports)
    .where(
      and(
        eq(priceReports.stationId, sql.placeholder("stationId")),
        eq(priceReports.fuelType, sql.placeholder("fuelType")),
      ),
    )
    .orderBy(desc(priceReports.reportedAt), sql`rowid desc`)
    .limit(sql.placeholder("limit"))
    .prepare(),
);

const getPaidPricesQuery = cacheQuery((database) =>
  database
    .select({
      id: fuelEntries.id,
      unitPrice: fuelEntries.unitPrice,
      cngUnit: vehicles.cngUnit,
      date: fuelEntries.date,
    })
    .from(fuelEntries)
    .innerJoin(vehicles, eq(vehicles.id, fuelEntries.vehicleId))
    .where(
      and(
        eq(fuelEntries.stationId, sql.placeholder("stationId")),
        eq(fuelEntries.fuelType, sql.placeholder("fuelType")),
        lt(fuelEntries.date, sql.placeholder("tomorrow")),
        gt(fuelEntries.unitPrice, 0),
      ),
    )
    .orderBy(desc(fuelEntries.date))
    .limit(sql.placeholder("limit"))
    .prepare(),
);

/** A station's newest prices of one fuel. A fill-up counts unless it was free or is dated after today. */
export function listFuelReports(
  database: Database,
  stationId: string,
  { fuelType, today }: PriceFilter,
  limit: number,
): PriceReport[] {
  const parameters = { stationId, fuelType, limit, tomorrow: addDays(today, 1) };
  const typedPrices = getReportsQuery(database)
    .all(parameters)
    .map((row): PriceReport => ({ ...row, fuelType, source: "report" }));
  const paidPrices = getPaidPricesQuery(database)
    .all(parameters)
    .map(({ cngUnit, ...row }): PriceReport => ({
      ...row,
      fuelType,
      amountUnit: getAmountUnit(fuelType, cngUnit),
      source: "fillUp",
    }));
  return [...typedPrices, ...paidPrices].sort(compareNewestFirst).slice(0, limit);
}

export function findNewestReport(
  database: Database,
  stationId: string,
  filter: PriceFilter,
): PriceReport | undefined {
  return listFuelReports(database, stationId, filter, 1)[0];
}

/** The newest report of each station inside `circle`, by station id. */
export function findNewestReports(
  database: Database,
  circle: Circle,
  filter: PriceFilter,
): Map<string, PriceReport> {
  const reports = new Map<string, PriceReport>();
  for (const { id } of findStationsWithHistory(database, circle)) {
    const report = findNewestReport(database, id, filter);
    if (report) reports.set(id, report);
  }
  return reports;
}

export function findRegionalPrice(
  database: Database,
  center: Coordinates,
  filter: PriceFilter,
): RegionalPrice | null {
  const reports = findNewestReports(database, { center, radiusM: REGION_RADIUS_M }, filter);
  return computeRegionalPrice([...reports.values()], filter.today);
}

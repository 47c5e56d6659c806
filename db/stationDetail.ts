import { and, desc, eq, or, sql } from "drizzle-orm";

import { DISPENSED_FUELS } from "@/lib/fuel/fuelTypes";
import { compareNewestFirst } from "@/lib/stations/prices";
import type { Station } from "@/lib/stations/station";
import type { CngUnit } from "@/lib/units/units";

import { cacheQuery, type Database } from "./database";
import { findNewestReport, findRegionalPrice, type PriceFilter } from "./priceReports";
import type { Page } from "./rows";
import { fuelEntries } from "./schema/fuel";
import { vehicles } from "./schema/vehicles";
import { findOwnStation } from "./stations";

const getFillUpsQuery = cacheQuery((database) =>
  database
    .select({
      id: fuelEntries.id,
      date: fuelEntries.date,
      fuelType: fuelEntries.fuelType,
      amount: fuelEntries.amount,
      totalMilli: fuelEntries.totalMilli,
      vehicleName: vehicles.name,
      cngUnit: vehicles.cngUnit,
    })
    .from(fuelEntries)
    .innerJoin(vehicles, eq(vehicles.id, fuelEntries.vehicleId))
    .where(
      and(
        eq(fuelEntries.stationId, sql.placeholder("stationId")),
        eq(fuelEntries.fuelType, sql.placeholder("fuelType")),
      ),
    )
    .orderBy(desc(fuelEntries.date))
    .limit(sql.placeholder("limit"))
    .prepare(),
);

export type StationFillUp = ReturnType<typeof listStationFillUps>[number];

/** The index is ordered by date within a fuel, so merging per fuel avoids sorting a whole history. */
export function listStationFillUps(database: Database, stationId: string, { limit, offset }: Page) {
  return DISPENSED_FUELS.flatMap((fuelType) =>
    getFillUpsQuery(database).all({ stationId, fuelType, limit: offset + limit }),
  )
    .sort(compareNewestFirst)
    .slice(offset, offset + limit);
}

/** The unit in which the user reports CNG prices: that of their CNG vehicle, else kilograms. */
function getCngUnit(database: Database): CngUnit {
  const vehicle = database
    .select({ cngUnit: vehicles.cngUnit })
    .from(vehicles)
    .where(or(eq(vehicles.fuelType, "cng"), eq(vehicles.secondFuelType, "cng")))
    .orderBy(vehicles.isArchived)
    .limit(1)
    .get();
  return vehicle?.cngUnit ?? "kg";
}

export type StationDetail = ReturnType<typeof getStationDetail>;

/** `station` is a search result. One of the user's own is read again, since it can have been edited. */
export function getStationDetail(database: Database, station: Station, filter: PriceFilter) {
  const ownStation = findOwnStation(database, station.id);
  const currentStation = ownStation ?? station;
  return {
    station: currentStation,
    isOwn: ownStation !== null,
    newestReports: DISPENSED_FUELS.flatMap(
      (fuelType) => findNewestReport(database, station.id, { ...filter, fuelType }) ?? [],
    ),
    regionalPrice: findRegionalPrice(database, currentStation, filter),
    cngUnit: getCngUnit(database),
  };
}

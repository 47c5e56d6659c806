import { and, desc, eq, gt, type SQL, sql } from "drizzle-orm";

import type { LocalDate } from "@/lib/dates/localDate";
import type { FuelSuggestion } from "@/lib/fuel/fuelForm";
import { type DispensedFuel, getAmountUnit, getTank, listTanks } from "@/lib/fuel/fuelTypes";
import type { AmountUnit } from "@/lib/units/units";

import type { Database } from "./database";
import { type Chain, matchChain, NEWEST_FIRST } from "./fuelChain";
import { findNewestReport, type PriceFilter } from "./priceReports";
import { fuelEntries, type FuelEntry, paymentMethods } from "./schema/fuel";
import { type Vehicle, vehicles } from "./schema/vehicles";

/** How many of the newest fill-ups supply the list of recent stations. */
const RECENT_ENTRY_COUNT = 200;

export interface StationChoice {
  stationName: string;
  /** Null for a name that the user typed. */
  stationId: string | null;
}

const MOST_RECENTLY_FILLED_FIRST = [
  desc(sql`(select max(date) from ${fuelEntries} where vehicle_id = vehicles.id)`),
  vehicles.createdAt,
];

export function listActiveVehiclesByUse(database: Database): Vehicle[] {
  return database
    .select()
    .from(vehicles)
    .where(eq(vehicles.isArchived, false))
    .orderBy(...MOST_RECENTLY_FILLED_FIRST)
    .all();
}

/** The active vehicle with the newest fill-up; without fill-ups, the first one added. */
export function findLastUsedVehicleId(database: Database): string | null {
  const vehicle = database
    .select({ id: vehicles.id })
    .from(vehicles)
    .where(eq(vehicles.isArchived, false))
    .orderBy(...MOST_RECENTLY_FILLED_FIRST)
    .limit(1)
    .get();
  return vehicle?.id ?? null;
}

function findNewestEntry(
  database: Database,
  ...conditions: (SQL | undefined)[]
): FuelEntry | undefined {
  return database
    .select()
    .from(fuelEntries)
    .where(and(...conditions))
    .orderBy(...NEWEST_FIRST)
    .limit(1)
    .get();
}

/** The newest unit price of `chain`, skipping free fill-ups. */
export function findLastPaidUnitPrice(database: Database, chain: Chain): number | null {
  return (
    findNewestEntry(database, matchChain(chain), gt(fuelEntries.unitPrice, 0))?.unitPrice ?? null
  );
}

/** The station's newest report in `amountUnit`, else the price last paid at a station of its name. */
export function findStationUnitPrice(
  database: Database,
  { stationId, stationName }: StationChoice,
  filter: PriceFilter,
  amountUnit: AmountUnit,
): number | null {
  const report = stationId === null ? undefined : findNewestReport(database, stationId, filter);
  if (report) return report.amountUnit === amountUnit ? report.unitPrice : null;
  const entry = findNewestEntry(
    database,
    eq(fuelEntries.stationName, stationName),
    eq(fuelEntries.fuelType, filter.fuelType),
  );
  return entry?.unitPrice ?? null;
}

/** The values that a new fill-up of `vehicle` starts with, around the choices already `given`. */
export function getFuelSuggestion(
  database: Database,
  vehicle: Vehicle,
  today: LocalDate,
  given: { fuelType?: DispensedFuel; station?: StationChoice } = {},
): FuelSuggestion {
  const last = findNewestEntry(
    database,
    eq(fuelEntries.vehicleId, vehicle.id),
    given.fuelType && eq(fuelEntries.tank, getTank(given.fuelType)),
  );
  const fuelType = given.fuelType ?? last?.fuelType ?? listTanks(vehicle)[0].defaultFuel;
  const { stationName = null, stationId = null } = given.station ?? last ?? {};
  const amountUnit = getAmountUnit(fuelType, vehicle.cngUnit);
  const stationPrice =
    stationName === null
      ? null
      : findStationUnitPrice(database, { stationId, stationName }, { fuelType, today }, amountUnit);
  const paymentMethod = database
    .select({ id: paymentMethods.id })
    .from(paymentMethods)
    .where(
      and(eq(paymentMethods.id, last?.paymentMethodId ?? ""), eq(paymentMethods.isRemoved, false)),
    )
    .get();

  return {
    fuelType,
    stationName,
    stationId,
    isFull: last?.isFull ?? true,
    paymentMethodId: paymentMethod?.id ?? null,
    unitPrice: stationPrice ?? (last?.fuelType === fuelType ? last.unitPrice : null),
  };
}

/** The stations at which `chain` was filled lately, most recent first. */
export function listRecentStations(database: Database, chain: Chain): StationChoice[] {
  return database.all<StationChoice>(sql`
    select station_name as stationName, station_id as stationId
    from (
      select station_name, station_id, date from ${fuelEntries}
      where ${matchChain(chain)} order by date desc limit ${RECENT_ENTRY_COUNT}
    )
    where station_name is not null group by station_name order by max(date) desc
  `);
}

import { and, desc, eq, gt, type SQL, sql } from "drizzle-orm";

import type { FuelSuggestion } from "@/lib/fuel/fuelForm";
import { type DispensedFuel, getTank, listTanks } from "@/lib/fuel/fuelTypes";

import type { Database } from "./database";
import { type Chain, matchChain, NEWEST_FIRST } from "./fuelChain";
import { fuelEntries, type FuelEntry, paymentMethods } from "./schema/fuel";
import { type Vehicle, vehicles } from "./schema/vehicles";

/** How many of the newest fill-ups supply the list of recent stations. */
const RECENT_ENTRY_COUNT = 200;

export interface StationChoice {
  stationName: string;
  /** Null for a name that the user typed. */
  stationId: string | null;
}

/** The active vehicle with the newest fill-up; without fill-ups, the first one added. */
export function findLastUsedVehicleId(database: Database): string | null {
  const lastFillUpDate = sql`(select max(date) from ${fuelEntries} where vehicle_id = vehicles.id)`;
  const vehicle = database
    .select({ id: vehicles.id })
    .from(vehicles)
    .where(eq(vehicles.isArchived, false))
    .orderBy(desc(lastFillUpDate), vehicles.createdAt)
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

/** The price that any vehicle last paid for `fuelType` at the station named `stationName`. */
export function findStationUnitPrice(
  database: Database,
  stationName: string,
  fuelType: DispensedFuel,
): number | null {
  const entry = findNewestEntry(
    database,
    eq(fuelEntries.stationName, stationName),
    eq(fuelEntries.fuelType, fuelType),
  );
  return entry?.unitPrice ?? null;
}

/** The values that a new fill-up of `vehicle` starts with, around the choices already `given`. */
export function getFuelSuggestion(
  database: Database,
  vehicle: Vehicle,
  given: { fuelType?: DispensedFuel; station?: StationChoice } = {},
): FuelSuggestion {
  const last = findNewestEntry(
    database,
    eq(fuelEntries.vehicleId, vehicle.id),
    given.fuelType && eq(fuelEntries.tank, getTank(given.fuelType)),
  );
  const fuelType = given.fuelType ?? last?.fuelType ?? listTanks(vehicle)[0].defaultFuel;
  const { stationName = null, stationId = null } = given.station ?? last ?? {};
  const stationPrice =
    stationName === null ? null : findStationUnitPrice(database, stationName, fuelType);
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

import { eq, sql } from "drizzle-orm";

import { attachMonthTotals } from "@/lib/dates/monthTotals";

import { sumCategory } from "./costs";
import { cacheQuery, type Database } from "./database";
import { matchScope, type Scope } from "./filters";
import { type Chain, matchChain, NEWEST_FIRST, refreshIntervals } from "./fuelChain";
import { countRows, type Page, prepareInsert, requireRow } from "./rows";
import { fuelEntries, type FuelEntry } from "./schema/fuel";

const getQueries = cacheQuery((database) => ({
  insert: prepareInsert(database, fuelEntries),
  entry: database
    .select()
    .from(fuelEntries)
    .where(eq(fuelEntries.id, sql.placeholder("id")))
    .prepare(),
  page: database
    .select()
    .from(fuelEntries)
    .where(eq(fuelEntries.vehicleId, sql.placeholder("vehicleId")))
    .orderBy(...NEWEST_FIRST)
    .limit(sql.placeholder("limit"))
    .offset(sql.placeholder("offset"))
    .prepare(),
}));

export function getFuelEntry(database: Database, id: string): FuelEntry {
  const entry = getQueries(database).entry.get({ id });
  return requireRow(entry, "fuel_entries", id);
}

/** One page of a vehicle's fill-ups, newest first. */
export function listFuelEntries(database: Database, vehicleId: string, page: Page) {
  const entries = getQueries(database).page.all({ vehicleId, ...page });
  return attachMonthTotals(entries, (period) =>
    sumCategory(database, "fuel", "month", { vehicleId, period }),
  );
}

export function countFuelEntries(database: Database, scope: Scope): number {
  return countRows(database, fuelEntries, matchScope(fuelEntries, scope));
}

export function countChainEntries(database: Database, chain: Chain): number {
  return countRows(database, fuelEntries, matchChain(chain));
}

export function insertFuelEntry(
  database: Database,
  entry: Omit<FuelEntry, "intervalKm" | "intervalAmount">,
): void {
  getQueries(database).insert.run({ ...entry, intervalKm: null, intervalAmount: null });
  refreshIntervals(database, entry);
}

export function removeFuelEntry(database: Database, entry: FuelEntry): void {
  database.delete(fuelEntries).where(eq(fuelEntries.id, entry.id)).run();
  refreshIntervals(database, entry);
}

import { eq } from "drizzle-orm";

import { attachMonthTotals } from "@/lib/dates/monthTotals";

import { sumCategory } from "./costs";
import type { Database } from "./database";
import { matchScope, type Scope } from "./filters";
import { type Chain, matchChain, NEWEST_FIRST, refreshIntervals } from "./fuelChain";
import { countRows, type Page, requireRow } from "./rows";
import { fuelEntries, type FuelEntry } from "./schema/fuel";

export function getFuelEntry(database: Database, id: string): FuelEntry {
  const entry = database.select().from(fuelEntries).where(eq(fuelEntries.id, id)).get();
  return requireRow(entry, "fuel_entries", id);
}

/** One page of a vehicle's fill-ups, newest first. */
export function listFuelEntries(database: Database, vehicleId: string, page: Page) {
  const entries = database
    .select()
    .from(fuelEntries)
    .where(eq(fuelEntries.vehicleId, vehicleId))
    .orderBy(...NEWEST_FIRST)
    .limit(page.limit)
    .offset(page.offset)
    .all();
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

export function insertFuelEntry(database: Database, entry: typeof fuelEntries.$inferInsert): void {
  database.insert(fuelEntries).values(entry).run();
  refreshIntervals(database, entry);
}

export function removeFuelEntry(database: Database, entry: FuelEntry): void {
  database.delete(fuelEntries).where(eq(fuelEntries.id, entry.id)).run();
  refreshIntervals(database, entry);
}

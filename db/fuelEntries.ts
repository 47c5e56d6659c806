import { count, eq } from "drizzle-orm";

import { attachMonthTotals } from "@/lib/dates/monthTotals";

import { sumCategory } from "./costs";
import type { Database } from "./database";
import { matchScope, type Scope } from "./filters";
import { type Chain, matchChain, NEWEST_FIRST, refreshIntervals } from "./fuelChain";
import { type Page, requireRow } from "./rows";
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
  return (
    database
      .select({ value: count() })
      .from(fuelEntries)
      .where(matchScope(fuelEntries, scope))
      .get()?.value ?? 0
  );
}

export function countChainEntries(database: Database, chain: Chain): number {
  return (
    database.select({ value: count() }).from(fuelEntries).where(matchChain(chain)).get()?.value ?? 0
  );
}

export function insertFuelEntry(database: Database, entry: typeof fuelEntries.$inferInsert): void {
  database.insert(fuelEntries).values(entry).run();
  refreshIntervals(database, entry);
}

export function removeFuelEntry(database: Database, entry: FuelEntry): void {
  database.delete(fuelEntries).where(eq(fuelEntries.id, entry.id)).run();
  refreshIntervals(database, entry);
}

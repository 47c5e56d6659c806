import { count, eq } from "drizzle-orm";

import { getMonthPart } from "@/lib/dates/localDate";
import { getMonthSpan } from "@/lib/dates/period";

import { sumCostsByMonth } from "./costs";
import type { Database } from "./database";
import { matchScope, type Scope } from "./filters";
import { type Chain, matchChain, NEWEST_FIRST, refreshIntervals } from "./fuelChain";
import { type Page, requireRow } from "./rows";
import { fuelEntries, type FuelEntry } from "./schema/fuel";

export function getFuelEntry(database: Database, id: string): FuelEntry {
  const entry = database.select().from(fuelEntries).where(eq(fuelEntries.id, id)).get();
  return requireRow(entry, "fuel_entries", id);
}

export interface FuelListEntry extends FuelEntry {
  /** The vehicle's fuel cost in this entry's month, including entries on other pages. */
  monthTotalMilli: number;
}

/** One page of a vehicle's fill-ups, newest first. */
export function listFuelEntries(
  database: Database,
  vehicleId: string,
  page: Page,
): FuelListEntry[] {
  const entries = database
    .select()
    .from(fuelEntries)
    .where(eq(fuelEntries.vehicleId, vehicleId))
    .orderBy(...NEWEST_FIRST)
    .limit(page.limit)
    .offset(page.offset)
    .all();
  const newest = entries[0];
  const oldest = entries.at(-1);
  if (!newest || !oldest) return [];

  const period = getMonthSpan(oldest.date, newest.date);
  const monthTotals = sumCostsByMonth(database, "fuel", { vehicleId, period });
  return entries.map((entry) => ({
    ...entry,
    monthTotalMilli: monthTotals.get(getMonthPart(entry.date)) ?? 0,
  }));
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

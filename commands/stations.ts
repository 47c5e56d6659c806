import { eq } from "drizzle-orm";

import { runTransaction } from "@/db/database";
import { upsertRow } from "@/db/rows";
import { fuelEntries } from "@/db/schema/fuel";
import { priceReports, stations } from "@/db/schema/stations";
import { findOwnStation } from "@/db/stations";
import { toLocalDateTime } from "@/lib/dates/localDate";
import type { DispensedFuel } from "@/lib/fuel/fuelTypes";
import type { Station } from "@/lib/stations/station";
import type { CngUnit } from "@/lib/units/units";

import type { CommandContext } from "./context";
import { requestCurrentPosition } from "./position";

/** Creates one of the user's own stations, or replaces the one with `input.id`, and returns its id. */
export function saveStation(
  { database, generateId }: CommandContext,
  input: Omit<Station, "id"> & { id?: string },
): string {
  const id = input.id ?? generateId();
  runTransaction(database, () => {
    upsertRow(database, stations, { ...input, id, origin: "added" });
    database
      .update(fuelEntries)
      .set({ stationName: input.name })
      .where(eq(fuelEntries.stationId, id))
      .run();
  });
  return id;
}

/** Saves the station of a fill-up at the current position, and returns its id. */
export async function saveStationHere(
  context: CommandContext,
  name: string,
  fuelType: DispensedFuel,
): Promise<string> {
  const { latitude, longitude } = await requestCurrentPosition(context);
  // Listing only `fuelType` would hide a fuel station under every other filter.
  const kinds = fuelType === "electric" ? [fuelType] : [];
  return saveStation(context, { name, latitude, longitude, kinds, address: null });
}

/** Deletes a station and its reports. Its fill-ups keep its name. */
export function deleteStation({ database }: CommandContext, id: string): void {
  runTransaction(database, () => {
    database
      .update(fuelEntries)
      .set({ stationId: null })
      .where(eq(fuelEntries.stationId, id))
      .run();
    database.delete(stations).where(eq(stations.id, id)).run();
  });
}

/** Copies a bundled station to the user's database. Call it before a record refers to `station.id`. */
export function retainStation({ database }: CommandContext, station: Station): void {
  if (findOwnStation(database, station.id)) return;
  upsertRow(database, stations, { ...station, origin: "bundled" });
}

export function reportPrice(
  context: CommandContext,
  station: Station,
  price: { fuelType: DispensedFuel; unitPrice: number; cngUnit: CngUnit },
): void {
  const { database, clock, generateId } = context;
  const reportedAt = toLocalDateTime(clock.getNow());
  runTransaction(database, () => {
    retainStation(context, station);
    database
      .insert(priceReports)
      .values({ ...price, id: generateId(), stationId: station.id, reportedAt })
      .run();
  });
}

export function deletePriceReport({ database }: CommandContext, id: string): void {
  database.delete(priceReports).where(eq(priceReports.id, id)).run();
}

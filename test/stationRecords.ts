import type { CommandContext } from "@/commands/context";
import { reportPrice } from "@/commands/stations";
import { connectStationSet, writeStationSet } from "@/db/stationSet";
import { toInstant } from "@/lib/dates/localDate";
import type { PriceReport } from "@/lib/stations/prices";
import type { Station } from "@/lib/stations/station";
import type { CngUnit } from "@/lib/units/units";

import { createPoint } from "./drives";
import { openSqlJsConnection } from "./fakes/sqlJsConnection";

/** A petrol and diesel station `northM` from the origin of `createPoint`, with `name` as its id. */
export function createStation(name: string, northM = 0, overrides: Partial<Station> = {}): Station {
  return {
    id: name,
    name,
    ...createPoint(0, northM),
    kinds: ["petrol", "diesel"],
    address: null,
    ...overrides,
  };
}

/** Reports a petrol price, by default on the morning of 8 January 2027. */
export function addReport(
  context: CommandContext,
  station: Station,
  unitPrice: number,
  {
    date = "2027-01-08T08:00:00",
    fuelType = "petrol",
    cngUnit = "kg",
  }: Partial<PriceReport & { cngUnit: CngUnit }> = {},
): void {
  const clock = { getNow: () => toInstant(date) };
  reportPrice({ ...context, clock }, station, { fuelType, unitPrice, cngUnit });
}

export async function createStationSet(stations: readonly Station[]) {
  const connection = await openSqlJsConnection();
  writeStationSet(connection, stations, "Test data");
  return connectStationSet(connection);
}

// The bundled station set: a SQLite file of its own, outside the migrations and the backups.
import { sql } from "drizzle-orm";

import type { Station } from "@/lib/stations/station";
import type { SqliteConnection } from "@/services/sqlite";

import { createDatabase, type Database } from "./database";
import { selectStationValues, STATION_COLUMNS } from "./stationRows";

/** Fills the empty database of `connection`. */
export function writeStationSet(
  connection: SqliteConnection,
  stations: readonly Station[],
  attribution: string,
): void {
  const database = createDatabase(connection);
  // Rows are stored in latitude order, so a search reads one range and needs no second index.
  database.run(sql`
    create table stations (
      lat real not null, lon real not null, id text not null,
      name text, kinds text not null, address text,
      primary key (lat, lon, id)
    ) without rowid
  `);
  database.run(sql`insert into stations (${STATION_COLUMNS}) ${selectStationValues(stations)}`);
  database.run(sql`create table metadata (attribution text not null)`);
  database.run(sql`insert into metadata values (${attribution})`);
  database.run(sql`vacuum`);
}

export function connectStationSet(connection: SqliteConnection): Database {
  const stationSet = createDatabase(connection);
  stationSet.run(sql`pragma query_only = on`);
  return stationSet;
}

export function getSetAttribution(stationSet: Database): string {
  return stationSet.get<{ attribution: string }>(sql`select attribution from metadata`).attribution;
}

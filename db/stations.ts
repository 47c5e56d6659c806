import { and, eq, ne, not, sql } from "drizzle-orm";

import type { Circle } from "@/lib/geo/bounds";
import type { NearbyStation, Station } from "@/lib/stations/station";

import type { Database } from "./database";
import { countRows } from "./rows";
import { stations } from "./schema/stations";
import { findStationsWithin, selectStationValues, STATION_COLUMNS } from "./stationRows";

const IS_OWN = ne(stations.origin, "bundled");
const HAS_HISTORY = sql`(
  exists (select 1 from price_reports where station_id = stations.id)
  or exists (select 1 from fuel_entries where station_id = stations.id)
)`;
const IS_UNUSED_IMPORT = and(eq(stations.origin, "imported"), not(HAS_HISTORY));

/** The user's own stations, and the copies of bundled ones that have a report or a fill-up. */
export function findStoredStations(database: Database, circle: Circle): NearbyStation[] {
  return findStationsWithin(database, circle, sql`${IS_OWN} or ${HAS_HISTORY}`);
}

export function findStationsWithHistory(database: Database, circle: Circle): NearbyStation[] {
  return findStationsWithin(database, circle, HAS_HISTORY);
}

/** Null for a station of the bundled set. */
export function findOwnStation(database: Database, id: string): Station | null {
  return (
    database
      .select()
      .from(stations)
      .where(and(eq(stations.id, id), IS_OWN))
      .get() ?? null
  );
}

export function findLastStoredStation(database: Database): Station | null {
  return (
    database
      .select()
      .from(stations)
      .orderBy(sql`rowid desc`)
      .limit(1)
      .get() ?? null
  );
}

export function countUnusedImports(database: Database): number {
  return countRows(database, stations, IS_UNUSED_IMPORT);
}

export function deleteUnusedImports(database: Database): void {
  database.delete(stations).where(IS_UNUSED_IMPORT).run();
}

/** A temporary table that takes an import in batches, so that one statement commits all of it. */
export function createStationStaging(database: Database) {
  database.run(sql`create temp table staged_stations (${STATION_COLUMNS})`);
  return {
    addStations: (batch: readonly Station[]) =>
      database.run(sql`insert into staged_stations ${selectStationValues(batch)}`),
    /** Returns the number of new stations. Existing ones keep the user's edits. */
    commitStations: () =>
      database.run(sql`
        insert or ignore into stations (${STATION_COLUMNS}, origin)
        select ${STATION_COLUMNS}, 'imported' from staged_stations
      `).changes,
    dropTable: () => database.run(sql`drop table staged_stations`),
  };
}

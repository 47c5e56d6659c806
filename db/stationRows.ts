// The user's database and the bundled set each have a `stations` table, and share this code.
// A search maps thousands of rows, so it reads them as arrays instead of through Drizzle's mapper.
import { type SQL, sql } from "drizzle-orm";

import { type Circle, getEnclosingBounds } from "@/lib/geo/bounds";
import { getDistanceM } from "@/lib/geo/coordinates";
import type { NearbyStation, Station } from "@/lib/stations/station";

import type { Database } from "./database";

export const STATION_COLUMNS = sql.raw("id, name, lat, lon, kinds, address");

type StationRow = [string, string | null, number, number, string, string | null];

/** A `select` that yields `stations` as rows of STATION_COLUMNS, from one bound parameter. */
export function selectStationValues(stations: readonly Station[]): SQL {
  const rows = stations.map(({ id, name, latitude, longitude, kinds, address }) => [
    id,
    name,
    latitude,
    longitude,
    kinds,
    address,
  ]);
  return sql`
    select value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5
    from json_each(${JSON.stringify(rows)})
  `;
}

/** The stations inside `circle` that meet `condition`, in no particular order. */
export function findStationsWithin(
  database: Database,
  circle: Circle,
  condition: SQL = sql`true`,
): NearbyStation[] {
  const { west, south, east, north } = getEnclosingBounds(circle);
  const matchesLongitude =
    west > east ? sql`(lon >= ${west} or lon <= ${east})` : sql`lon between ${west} and ${east}`;
  return database
    .values<StationRow>(
      sql`
        select ${STATION_COLUMNS} from stations
        where lat between ${south} and ${north} and ${matchesLongitude} and (${condition})
      `,
    )
    .map(([id, name, latitude, longitude, kindsJson, address]) => ({
      id,
      name,
      latitude,
      longitude,
      kinds: JSON.parse(kindsJson),
      address,
      distanceM: getDistanceM(circle.center, { latitude, longitude }),
    }))
    .filter(({ distanceM }) => distanceM <= circle.radiusM);
}

import { eq, sql } from "drizzle-orm";

import { cacheQuery, type Database } from "./database";
import { matchVehicle } from "./filters";
import { requireRow } from "./rows";
import { type Vehicle, vehicles } from "./schema/vehicles";

export const BY_VEHICLE_NAME = sql`${vehicles.name} collate nocase`;

const getVehicleQuery = cacheQuery((database) =>
  database
    .select()
    .from(vehicles)
    .where(eq(vehicles.id, sql.placeholder("id")))
    .prepare(),
);

export function getVehicle(database: Database, id: string): Vehicle {
  return requireRow(getVehicleQuery(database).get({ id }), "vehicles", id);
}

/** Every vehicle by name, with the archived ones last; or only the one with `vehicleId`. */
export function listVehicles(database: Database, vehicleId: string | null = null): Vehicle[] {
  return database
    .select()
    .from(vehicles)
    .where(matchVehicle(vehicles.id, vehicleId))
    .orderBy(vehicles.isArchived, BY_VEHICLE_NAME)
    .all();
}

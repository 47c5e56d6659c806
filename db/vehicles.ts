import { eq, sql } from "drizzle-orm";

import type { Database } from "./database";
import { requireRow } from "./rows";
import { type Vehicle, vehicles } from "./schema/vehicles";

export const BY_VEHICLE_NAME = sql`${vehicles.name} collate nocase`;

export function getVehicle(database: Database, id: string): Vehicle {
  return requireRow(
    database.select().from(vehicles).where(eq(vehicles.id, id)).get(),
    "vehicles",
    id,
  );
}

/** Every vehicle by name, with the archived ones last. */
export function listVehicles(database: Database): Vehicle[] {
  return database.select().from(vehicles).orderBy(vehicles.isArchived, BY_VEHICLE_NAME).all();
}

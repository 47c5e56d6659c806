import { eq, getTableColumns, type SQL, sql } from "drizzle-orm";

import type { Database } from "./database";
import { matchVehicle } from "./filters";
import { requireRow } from "./rows";
import { documents } from "./schema/documents";
import { vehicles } from "./schema/vehicles";
import { BY_VEHICLE_NAME } from "./vehicles";

export type VaultDocument = ReturnType<typeof selectDocuments>[number];

function selectDocuments(database: Database, condition: SQL | undefined) {
  const photoPaths = sql`(
    select json_group_array(path order by position) from document_photos where document_id = documents.id
  )`.mapWith((json): string[] => JSON.parse(json));
  return database
    .select({ ...getTableColumns(documents), vehicleName: vehicles.name, photoPaths })
    .from(documents)
    .leftJoin(vehicles, eq(vehicles.id, documents.vehicleId))
    .where(condition)
    .orderBy(vehicles.isArchived, BY_VEHICLE_NAME, documents.vehicleId, documents.type)
    .all();
}

/** The documents of one vehicle, or all of them: personal ones first, then by vehicle. */
export function listDocuments(database: Database, vehicleId: string | null): VaultDocument[] {
  return selectDocuments(database, matchVehicle(documents.vehicleId, vehicleId));
}

export function getDocument(database: Database, id: string): VaultDocument {
  return requireRow(selectDocuments(database, eq(documents.id, id))[0], "documents", id);
}

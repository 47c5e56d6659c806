import { and, eq, isNotNull, sql } from "drizzle-orm";

import type { Database } from "./database";
import { documentPhotos } from "./schema/documents";
import { fuelEntries } from "./schema/fuel";
import { expenses, serviceRecords } from "./schema/service";

/** Every column that holds a photo path. A file that none of them names is deleted at start-up. */
export const PHOTO_COLUMNS = [
  { path: fuelEntries.receiptPath, vehicleId: sql`${fuelEntries.vehicleId}` },
  { path: serviceRecords.invoicePath, vehicleId: sql`${serviceRecords.vehicleId}` },
  { path: expenses.photoPath, vehicleId: sql`${expenses.vehicleId}` },
  {
    path: documentPhotos.path,
    vehicleId: sql`(select vehicle_id from documents where id = document_id)`,
  },
];

/** Paths, relative to the document directory, of one vehicle's photos or of all photos. */
export function listPhotoPaths(database: Database, vehicleId?: string): string[] {
  return PHOTO_COLUMNS.flatMap((column) =>
    database
      .select({ path: sql<string>`${column.path}` })
      .from(column.path.table)
      .where(
        and(
          isNotNull(column.path),
          vehicleId === undefined ? undefined : eq(column.vehicleId, vehicleId),
        ),
      )
      .all()
      .map((row) => row.path),
  );
}

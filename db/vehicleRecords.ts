import { count, eq } from "drizzle-orm";

import type { Database } from "./database";
import { listPhotoPaths } from "./photos";
import { documents } from "./schema/documents";
import { fuelEntries } from "./schema/fuel";
import { manualReadings } from "./schema/odometer";
import { reminders } from "./schema/reminders";
import { expenses, serviceRecords } from "./schema/service";

/** The record types that are deleted with their vehicle. */
const RECORD_TABLES = [
  { kind: "fuelEntries", table: fuelEntries },
  { kind: "services", table: serviceRecords },
  { kind: "expenses", table: expenses },
  { kind: "reminders", table: reminders },
  { kind: "documents", table: documents },
  { kind: "readings", table: manualReadings },
] as const;

export interface RecordCount {
  kind: (typeof RECORD_TABLES)[number]["kind"] | "photos";
  count: number;
}

/** How many records of each kind belong to the vehicle. Kinds without records are left out. */
export function countVehicleRecords(database: Database, vehicleId: string): RecordCount[] {
  const counts: RecordCount[] = RECORD_TABLES.map(({ kind, table }) => {
    const row = database
      .select({ value: count() })
      .from(table)
      .where(eq(table.vehicleId, vehicleId))
      .get();
    return { kind, count: row?.value ?? 0 };
  });
  counts.push({ kind: "photos", count: listPhotoPaths(database, vehicleId).length });
  return counts.filter((recordCount) => recordCount.count > 0);
}

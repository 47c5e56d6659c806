import { desc, eq, sql } from "drizzle-orm";

import type { Database } from "./database";
import { manualReadings } from "./schema/odometer";

const RECENT_READING_COUNT = 30;

export type ManualReading = ReturnType<typeof listRecentManualReadings>[number];

export function listRecentManualReadings(database: Database, vehicleId: string) {
  return database
    .select({
      id: manualReadings.id,
      date: manualReadings.date,
      odometerKm: sql<number>`${manualReadings.odometerKm}`,
    })
    .from(manualReadings)
    .where(eq(manualReadings.vehicleId, vehicleId))
    .orderBy(desc(manualReadings.date), desc(manualReadings.odometerKm))
    .limit(RECENT_READING_COUNT)
    .all();
}

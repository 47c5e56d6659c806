import { index, sqliteTable } from "drizzle-orm/sqlite-core";

import { defineReadingColumns } from "./columns";

/** Readings entered through "Update odometer". */
export const manualReadings = sqliteTable("manual_readings", defineReadingColumns(), (table) => [
  index("manual_readings_vehicle_date").on(table.vehicleId, table.date, table.odometerKm),
]);

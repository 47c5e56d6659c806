import { type SQL, sql } from "drizzle-orm";
import { index, integer, real, type SQLiteColumn, text } from "drizzle-orm/sqlite-core";

import { vehicles } from "./vehicles";

/** A reference whose row is deleted with its vehicle. */
export function defineVehicleId() {
  return text("vehicle_id").references(() => vehicles.id, { onDelete: "cascade" });
}

/** The columns of every record type that can carry an odometer reading. */
export function defineReadingColumns() {
  return {
    id: text("id").primaryKey(),
    vehicleId: defineVehicleId().notNull(),
    /** A LocalDateTime for fill-ups and manual readings; a LocalDate for services and expenses. */
    date: text("date").notNull(),
    odometerKm: real("odometer_km"),
    /** Set on an imported row whose odometer is missing or out of order. */
    needsReview: integer("needs_review", { mode: "boolean" }).notNull().default(false),
  };
}

/** Selects the rows whose reading counts. Queries must use this exact text to get the partial index. */
export const HAS_USABLE_READING: SQL = sql`odometer_km is not null and needs_review = 0`;

export function defineReadingIndex(
  tableName: string,
  table: Record<"vehicleId" | "date" | "odometerKm", SQLiteColumn>,
) {
  return index(`${tableName}_reading`)
    .on(table.vehicleId, table.date, table.odometerKm)
    .where(HAS_USABLE_READING);
}

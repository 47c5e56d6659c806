import { sql } from "drizzle-orm";
import { index, integer, real, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { DispensedFuel, Tank } from "@/lib/fuel/fuelTypes";

import { defineReadingColumns, defineReadingIndex } from "./columns";

export const paymentMethods = sqliteTable("payment_methods", {
  id: text("id").primaryKey(),
  name: text("name").notNull(),
  position: integer("position").notNull(),
  /** A removed method is no longer offered, but old entries keep its name. */
  isRemoved: integer("is_removed", { mode: "boolean" }).notNull().default(false),
});

export type PaymentMethod = typeof paymentMethods.$inferSelect;

export const fuelEntries = sqliteTable(
  "fuel_entries",
  {
    ...defineReadingColumns(),
    fuelType: text("fuel_type").$type<DispensedFuel>().notNull(),
    /** Always `getTank(fuelType)`; stored so that it can be indexed. */
    tank: text("tank").$type<Tank>().notNull(),
    /** Litres, kWh, or the vehicle's CNG unit. */
    amount: real("amount").notNull(),
    /** Currency units per unit of `amount`. */
    unitPrice: real("unit_price").notNull(),
    totalMilli: integer("total_milli").notNull(),
    isFull: integer("is_full", { mode: "boolean" }).notNull(),
    missedPrevious: integer("missed_previous", { mode: "boolean" }).notNull(),
    paymentMethodId: text("payment_method_id").references(() => paymentMethods.id),
    stationName: text("station_name"),
    stationId: text("station_id"),
    notes: text("notes"),
    receiptPath: text("receipt_path"),
    ocrConfirmed: integer("ocr_confirmed", { mode: "boolean" }).notNull().default(false),
    /** Milliseconds since the epoch. */
    createdAt: integer("created_at").notNull(),
    /** The full-to-full interval that this entry closes. Derived: see db/fuelChain.ts. */
    intervalKm: real("interval_km"),
    intervalAmount: real("interval_amount"),
  },
  (table) => [
    defineReadingIndex("fuel_entries", table),
    // The trailing columns of these three let SQLite sum without reading the table.
    index("fuel_entries_chain").on(
      table.vehicleId,
      table.tank,
      table.date,
      table.odometerKm,
      table.intervalKm,
      table.intervalAmount,
    ),
    index("fuel_entries_vehicle_date").on(
      table.vehicleId,
      table.date,
      table.odometerKm,
      table.totalMilli,
    ),
    index("fuel_entries_date").on(
      table.date,
      table.totalMilli,
      table.tank,
      table.amount,
      table.intervalKm,
      table.intervalAmount,
    ),
    index("fuel_entries_odometer").on(table.vehicleId, table.tank, table.odometerKm),
    index("fuel_entries_station_name").on(table.stationName, table.fuelType, table.date),
    index("fuel_entries_station")
      .on(table.stationId, table.fuelType, table.date)
      .where(sql`station_id is not null`),
    index("fuel_entries_receipt")
      .on(table.receiptPath)
      .where(sql`receipt_path is not null`),
  ],
);

export type FuelEntry = typeof fuelEntries.$inferSelect;

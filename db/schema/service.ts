import { sql } from "drizzle-orm";
import { index, integer, primaryKey, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { ExpenseCategory } from "@/lib/service/expenseCategories";

import { defineReadingColumns, defineReadingIndex } from "./columns";

/** One workshop visit. Its cost is `laborMilli` plus its parts. */
export const serviceRecords = sqliteTable(
  "service_records",
  {
    ...defineReadingColumns(),
    laborMilli: integer("labor_milli").notNull(),
    workshop: text("workshop"),
    invoicePath: text("invoice_path"),
    notes: text("notes"),
  },
  (table) => [
    defineReadingIndex("service_records", table),
    index("service_records_vehicle_date").on(table.vehicleId, table.date),
    index("service_records_date").on(table.date),
    index("service_records_invoice")
      .on(table.invoicePath)
      .where(sql`invoice_path is not null`),
  ],
);

export type ServiceRecord = typeof serviceRecords.$inferSelect;

function defineServiceId() {
  return text("service_id")
    .notNull()
    .references(() => serviceRecords.id, { onDelete: "cascade" });
}

/** The kinds of work done in a visit; every visit has at least one. */
export const serviceItems = sqliteTable(
  "service_items",
  {
    serviceId: defineServiceId(),
    /** A ServiceType. */
    type: text("type").notNull(),
    position: integer("position").notNull(),
    /** Copied from the visit, so that a reminder finds its newest service with one index lookup. */
    vehicleId: text("vehicle_id").notNull(),
    date: text("date").notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.serviceId, table.type] }),
    index("service_items_vehicle_type").on(table.vehicleId, table.type, table.date),
  ],
);

export const parts = sqliteTable(
  "parts",
  {
    serviceId: defineServiceId(),
    position: integer("position").notNull(),
    name: text("name").notNull(),
    costMilli: integer("cost_milli").notNull(),
  },
  (table) => [primaryKey({ columns: [table.serviceId, table.position] })],
);

export const expenses = sqliteTable(
  "expenses",
  {
    ...defineReadingColumns(),
    category: text("category").$type<ExpenseCategory>().notNull(),
    costMilli: integer("cost_milli").notNull(),
    notes: text("notes"),
    photoPath: text("photo_path"),
  },
  (table) => [
    defineReadingIndex("expenses", table),
    index("expenses_vehicle_date").on(table.vehicleId, table.date, table.costMilli),
    index("expenses_date").on(table.date, table.costMilli),
    index("expenses_photo")
      .on(table.photoPath)
      .where(sql`photo_path is not null`),
  ],
);

export type Expense = typeof expenses.$inferSelect;

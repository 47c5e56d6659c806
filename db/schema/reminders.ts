import { index, integer, real, sqliteTable, text } from "drizzle-orm/sqlite-core";

import { defineVehicleId } from "./columns";

/** The rule of a service reminder. Its state is derived: see db/reminders.ts. */
export const reminders = sqliteTable(
  "reminders",
  {
    id: text("id").primaryKey(),
    vehicleId: defineVehicleId().notNull(),
    /** A ServiceType. */
    type: text("type").notNull(),
    everyKm: real("every_km"),
    everyMonths: integer("every_months"),
    startDate: text("start_date").notNull(),
    startOdometerKm: real("start_odometer_km").notNull(),
    /** True when the start is merely the moment of creation. Then even an older service replaces it. */
    isStartAssumed: integer("is_start_assumed", { mode: "boolean" }).notNull(),
  },
  (table) => [index("reminders_vehicle").on(table.vehicleId)],
);

export type ReminderRule = typeof reminders.$inferSelect;

/** The notifications handed to the system. One whose time has passed counts as delivered. */
export const reminderNotifications = sqliteTable("reminder_notifications", {
  /** The id of the reminder or document, a colon, and the state. */
  id: text("id").primaryKey(),
  /** Milliseconds since the epoch. */
  deliverAt: integer("deliver_at").notNull(),
});

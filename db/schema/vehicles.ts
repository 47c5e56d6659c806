import { integer, real, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { DispensedFuel, FuelType } from "@/lib/fuel/fuelTypes";
import type { CngUnit } from "@/lib/units/units";
import type { VehicleType } from "@/lib/vehicles/vehicleTypes";

export const vehicles = sqliteTable("vehicles", {
  id: text("id").primaryKey(),
  name: text("name").notNull(),
  type: text("type").$type<VehicleType>().notNull(),
  /** The make's name, which selects a bundled logo or a monogram. */
  make: text("make"),
  fuelType: text("fuel_type").$type<FuelType>().notNull(),
  /** Capacities are in the stored unit of their fuel: litres, kWh or `cngUnit`. */
  tankCapacity: real("tank_capacity"),
  secondFuelType: text("second_fuel_type").$type<DispensedFuel>(),
  secondTankCapacity: real("second_tank_capacity"),
  cngUnit: text("cng_unit").$type<CngUnit>().notNull(),
  startOdometerKm: real("start_odometer_km").notNull(),
  plate: text("plate"),
  isArchived: integer("is_archived", { mode: "boolean" }).notNull().default(false),
  /** Milliseconds since the epoch. */
  createdAt: integer("created_at").notNull(),
});

export type Vehicle = typeof vehicles.$inferSelect;

import { index, real, sqliteTable, text } from "drizzle-orm/sqlite-core";

import type { DispensedFuel } from "@/lib/fuel/fuelTypes";
import type { CngUnit } from "@/lib/units/units";

export const stations = sqliteTable(
  "stations",
  {
    id: text("id").primaryKey(),
    name: text("name"),
    latitude: real("lat").notNull(),
    longitude: real("lon").notNull(),
    kinds: text("kinds", { mode: "json" }).$type<DispensedFuel[]>().notNull(),
    address: text("address"),
    /** A "bundled" row is a copy from the station set, so that its reports outlive that set. */
    origin: text("origin").$type<"added" | "imported" | "bundled">().notNull(),
  },
  (table) => [index("stations_position").on(table.latitude, table.longitude)],
);

/** Prices that the user typed. Those of fill-ups are read from `fuel_entries`, never copied here. */
export const priceReports = sqliteTable(
  "price_reports",
  {
    id: text("id").primaryKey(),
    stationId: text("station_id")
      .notNull()
      .references(() => stations.id, { onDelete: "cascade" }),
    fuelType: text("fuel_type").$type<DispensedFuel>().notNull(),
    /** Currency units per litre, kWh or `cngUnit`. */
    unitPrice: real("unit_price").notNull(),
    cngUnit: text("cng_unit").$type<CngUnit>().notNull(),
    /** A LocalDateTime. */
    reportedAt: text("reported_at").notNull(),
  },
  (table) => [index("price_reports_station").on(table.stationId, table.fuelType, table.reportedAt)],
);

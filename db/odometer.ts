import { eq, type Placeholder, type SQL, sql } from "drizzle-orm";

import { ALL_TIME, type Period } from "@/lib/dates/period";
import { MAX_UNCONFIRMED_JUMP_KM } from "@/lib/odometer/readings";

import { cacheQuery, type Database } from "./database";
import { type Scope, selectTotal } from "./filters";
import { requireRow } from "./rows";
import { HAS_USABLE_READING } from "./schema/columns";
import { fuelEntries } from "./schema/fuel";
import { manualReadings } from "./schema/odometer";
import { expenses, serviceRecords } from "./schema/service";
import { vehicles } from "./schema/vehicles";

/** Every table that holds odometer readings. */
export const READING_TABLES = [
  { source: "fuel", table: fuelEntries, hasTime: true },
  { source: "manual", table: manualReadings, hasTime: true },
  { source: "service", table: serviceRecords, hasTime: false },
  { source: "expense", table: expenses, hasTime: false },
] as const;

type PeriodBounds = Record<keyof Period, string | Placeholder | SQL>;
type ReadingColumn = "odometer_km" | "date";

/**
 * `column` of the first or last reading in `period`, or null, for the `vehicles` row of the enclosing query.
 * Usable readings never decrease over time, so this is one index lookup per table.
 */
export function selectEdgeReading(
  column: ReadingColumn,
  edge: "first" | "last",
  period: PeriodBounds,
): SQL {
  const direction = edge === "first" ? "asc" : "desc";
  const lookups = READING_TABLES.map(
    ({ table }) => sql`select (
      select ${sql.raw(column)} from ${table}
      where vehicle_id = vehicles.id and date >= ${period.start} and date < ${period.end}
        and ${HAS_USABLE_READING}
      order by ${sql.raw(`date ${direction}, odometer_km ${direction}`)} limit 1
    ) as value`,
  );
  const aggregate = sql.raw(edge === "first" ? "min" : "max");
  return sql`(select ${aggregate}(value) from (${sql.join(lookups, sql` union all `)}))`;
}

/** The highest reading of the enclosing query's `vehicles` row. */
export function selectCurrentOdometerKm(): SQL<number> {
  return sql`coalesce(${selectEdgeReading("odometer_km", "last", ALL_TIME)}, vehicles.start_odometer_km)`;
}

/**
 * The starting odometer of the enclosing query's `vehicles` row. A zero far below the first
 * reading was left empty, so that reading replaces it.
 */
export function selectInitialOdometerKm(): SQL<number> {
  const firstKm = selectEdgeReading("odometer_km", "first", ALL_TIME);
  return sql`case
    when vehicles.start_odometer_km = 0 and ${firstKm} > ${MAX_UNCONFIRMED_JUMP_KM} then ${firstKm}
    else vehicles.start_odometer_km
  end`;
}

/** `column` of the reading that `period` starts from: the last one before it or, with none, the first one in it. */
export function selectStartReading(column: ReadingColumn, period: PeriodBounds): SQL {
  const lastBefore = selectEdgeReading(column, "last", {
    start: ALL_TIME.start,
    end: period.start,
  });
  return sql`coalesce(${lastBefore}, ${selectEdgeReading(column, "first", period)})`;
}

/** The distance that the enclosing query's `vehicles` row covered in `period`. */
export function selectDistanceKm(period: PeriodBounds): SQL<number> {
  const endKm = selectEdgeReading("odometer_km", "last", period);
  return sql`coalesce(${endKm} - ${selectStartReading("odometer_km", period)}, 0)`;
}

const getQueries = cacheQuery((database) => {
  const isVehicle = eq(vehicles.id, sql.placeholder("vehicleId"));
  const prepareValue = <Value>(value: SQL<Value>, condition?: SQL) =>
    database.select({ value }).from(vehicles).where(condition).prepare();
  const distanceKm = selectTotal(
    selectDistanceKm({ start: sql.placeholder("start"), end: sql.placeholder("end") }),
  );
  return {
    fleetDistance: prepareValue(distanceKm),
    vehicleDistance: prepareValue(distanceKm, isVehicle),
    currentOdometer: prepareValue(selectCurrentOdometerKm(), isVehicle),
    firstReading: prepareValue(
      sql<number | null>`${selectEdgeReading("odometer_km", "first", ALL_TIME)}`,
      isVehicle,
    ),
  };
});

export function getDistanceKm(database: Database, { vehicleId, period }: Scope): number {
  const { fleetDistance, vehicleDistance } = getQueries(database);
  return (
    (vehicleId === null ? fleetDistance : vehicleDistance).get({ vehicleId, ...period })?.value ?? 0
  );
}

export function getCurrentOdometerKm(database: Database, vehicleId: string): number {
  return requireRow(getQueries(database).currentOdometer.get({ vehicleId }), "vehicles", vehicleId)
    .value;
}

export function findFirstReadingKm(database: Database, vehicleId: string): number | null {
  return getQueries(database).firstReading.get({ vehicleId })?.value ?? null;
}

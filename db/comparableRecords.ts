import { and, eq, sql } from "drizzle-orm";

import { getDatePart } from "@/lib/dates/localDate";
import type { ComparableRecord, FileRecord } from "@/lib/import/records";

import type { Database } from "./database";
import { fuelEntries } from "./schema/fuel";
import { manualReadings } from "./schema/odometer";
import { expenses, serviceRecords } from "./schema/service";

const SOURCES = {
  fuel: { table: fuelEntries, totalMilli: sql<number>`total_milli` },
  service: {
    table: serviceRecords,
    totalMilli: sql<number>`labor_milli + (select total(cost_milli) from parts where service_id = service_records.id)`,
  },
  expense: { table: expenses, totalMilli: sql<number>`cost_milli` },
  manual: { table: manualReadings, totalMilli: sql<number>`0` },
};

function selectSharedFields(kind: ComparableRecord["kind"]) {
  const { table, totalMilli } = SOURCES[kind];
  const { date, odometerKm, needsReview } = table;
  return { kind: sql<typeof kind>`${kind}`, date, odometerKm, needsReview, totalMilli };
}

/** Every record of a vehicle that an imported one can duplicate or contradict. */
export function listComparableRecords(database: Database, vehicleId: string): ComparableRecord[] {
  const isOfVehicle = sql`vehicle_id = ${vehicleId}`;
  const { tank, amount } = fuelEntries;
  const { category } = expenses;
  return [
    ...database
      .select({ ...selectSharedFields("fuel"), tank, amount })
      .from(fuelEntries)
      .where(isOfVehicle)
      .all(),
    ...database.select(selectSharedFields("service")).from(serviceRecords).where(isOfVehicle).all(),
    ...database
      .select({ ...selectSharedFields("expense"), category })
      .from(expenses)
      .where(isOfVehicle)
      .all(),
    ...database.select(selectSharedFields("manual")).from(manualReadings).where(isOfVehicle).all(),
  ];
}

/** The ids of the vehicles that have a record of the same kind, day, total and odometer as `record`. */
export function listVehicleIdsWithRecord(database: Database, record: FileRecord): string[] {
  const { table, totalMilli } = SOURCES[record.kind];
  const day = getDatePart(record.date);
  return database
    .selectDistinct({ vehicleId: table.vehicleId })
    .from(table)
    .where(
      and(
        sql`date between ${day} and ${`${day}T24`}`,
        eq(totalMilli, record.totalMilli),
        record.odometerKm ? sql`abs(odometer_km - ${record.odometerKm}) < 1` : undefined,
      ),
    )
    .all()
    .map(({ vehicleId }) => vehicleId);
}

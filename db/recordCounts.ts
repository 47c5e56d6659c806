import type { Database } from "./database";
import { matchVehicle } from "./filters";
import { listPhotoPaths } from "./photos";
import { countRows } from "./rows";
import { documents } from "./schema/documents";
import { fuelEntries } from "./schema/fuel";
import { manualReadings } from "./schema/odometer";
import { reminders } from "./schema/reminders";
import { expenses, serviceRecords } from "./schema/service";
import { priceReports, stations } from "./schema/stations";
import { trips } from "./schema/trips";
import { vehicles } from "./schema/vehicles";

/** The record types that are deleted with their vehicle. */
const RECORD_TABLES = [
  { kind: "fuelEntries", table: fuelEntries },
  { kind: "services", table: serviceRecords },
  { kind: "expenses", table: expenses },
  { kind: "trips", table: trips },
  { kind: "reminders", table: reminders },
  { kind: "documents", table: documents },
  { kind: "readings", table: manualReadings },
] as const;

type VehicleRecordKind = (typeof RECORD_TABLES)[number]["kind"] | "photos";

export interface RecordCount<Kind = VehicleRecordKind | "vehicles" | "stations" | "priceReports"> {
  kind: Kind;
  count: number;
}

function countByKind(
  database: Database,
  vehicleId: string | null,
): RecordCount<VehicleRecordKind>[] {
  return [
    ...RECORD_TABLES.map(({ kind, table }) => ({
      kind,
      count: countRows(database, table, matchVehicle(table.vehicleId, vehicleId)),
    })),
    { kind: "photos", count: listPhotoPaths(database, vehicleId ?? undefined).length },
  ];
}

/** How many records of each kind belong to the vehicle. Kinds without records are left out. */
export function countVehicleRecords(
  database: Database,
  vehicleId: string,
): RecordCount<VehicleRecordKind>[] {
  return countByKind(database, vehicleId).filter(({ count }) => count > 0);
}

/** How many records of every kind the database holds, always in the same order. */
export function countRecords(database: Database): RecordCount[] {
  return [
    { kind: "vehicles", count: countRows(database, vehicles) },
    ...countByKind(database, null),
    { kind: "stations", count: countRows(database, stations) },
    { kind: "priceReports", count: countRows(database, priceReports) },
  ];
}

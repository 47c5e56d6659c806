import { eq, getTableColumns } from "drizzle-orm";

import { ALL_TIME } from "@/lib/dates/period";

import type { Database } from "./database";
import { OLDEST_FIRST } from "./fuelChain";
import { fuelEntries, paymentMethods } from "./schema/fuel";
import { expenses, serviceRecords } from "./schema/service";
import { selectVisitDetails } from "./services";
import { listTrips } from "./trips";

/** The fill-ups, services, expenses and saved trips of a vehicle, each oldest first. */
export function listExportRecords(database: Database, vehicleId: string) {
  return {
    fuel: database
      .select({ ...getTableColumns(fuelEntries), paymentMethod: paymentMethods.name })
      .from(fuelEntries)
      .leftJoin(paymentMethods, eq(fuelEntries.paymentMethodId, paymentMethods.id))
      .where(eq(fuelEntries.vehicleId, vehicleId))
      .orderBy(...OLDEST_FIRST)
      .all(),
    services: database
      .select({ ...getTableColumns(serviceRecords), ...selectVisitDetails("service_records.id") })
      .from(serviceRecords)
      .where(eq(serviceRecords.vehicleId, vehicleId))
      .orderBy(serviceRecords.date)
      .all(),
    expenses: database
      .select()
      .from(expenses)
      .where(eq(expenses.vehicleId, vehicleId))
      .orderBy(expenses.date)
      .all(),
    trips: listTrips(database, { vehicleId, period: ALL_TIME, purpose: null }),
  };
}

export type ExportRecords = ReturnType<typeof listExportRecords>;

import { eq, getTableColumns, sql } from "drizzle-orm";

import type { Part } from "@/lib/service/serviceForm";
import { isBuiltInServiceType, type ServiceType } from "@/lib/service/serviceTypes";

import type { Database } from "./database";
import { insertRows, requireRow } from "./rows";
import {
  type Expense,
  expenses,
  parts,
  serviceItems,
  type ServiceRecord,
  serviceRecords,
} from "./schema/service";

export interface ServiceVisit extends ServiceRecord {
  types: ServiceType[];
  parts: Part[];
}

/** The types and parts of the visit whose id is the SQL expression `serviceId`. */
export function selectVisitDetails(serviceId: string) {
  return {
    types: sql`(
      select json_group_array(type order by position) from service_items where service_id = ${sql.raw(serviceId)}
    )`.mapWith((json): ServiceType[] => JSON.parse(json)),
    parts: sql`(
      select json_group_array(json_object('name', name, 'costMilli', cost_milli) order by position)
      from parts where service_id = ${sql.raw(serviceId)}
    )`.mapWith((json): Part[] => JSON.parse(json)),
  };
}

export function getServiceVisit(database: Database, id: string): ServiceVisit {
  const visit = database
    .select({ ...getTableColumns(serviceRecords), ...selectVisitDetails("service_records.id") })
    .from(serviceRecords)
    .where(eq(serviceRecords.id, id))
    .get();
  return requireRow(visit, "service_records", id);
}

/** The rows of the child tables that belong to `visits`. */
export function toVisitChildRows(visits: readonly ServiceVisit[]) {
  return {
    itemRows: visits.flatMap(({ id, vehicleId, date, types }) =>
      types.map((type, position) => ({ serviceId: id, type, position, vehicleId, date })),
    ),
    partRows: visits.flatMap((visit) =>
      visit.parts.map((part, position) => ({ ...part, serviceId: visit.id, position })),
    ),
  };
}

/** Call it inside a transaction. */
export function insertServiceVisits(database: Database, visits: readonly ServiceVisit[]): void {
  const { itemRows, partRows } = toVisitChildRows(visits);
  insertRows(database, serviceRecords, visits);
  insertRows(database, serviceItems, itemRows);
  insertRows(database, parts, partRows);
}

export function getExpense(database: Database, id: string): Expense {
  return requireRow(
    database.select().from(expenses).where(eq(expenses.id, id)).get(),
    "expenses",
    id,
  );
}

/** The types that the user has named in any service or reminder. */
export function listCustomServiceTypes(database: Database): ServiceType[] {
  const rows = database.values<[ServiceType]>(
    sql`select type from service_items union select type from reminders order by type`,
  );
  return rows.flat().filter((type) => !isBuiltInServiceType(type));
}

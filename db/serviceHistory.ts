import { and, eq, or, type SQL, sql } from "drizzle-orm";

import { type LocalDate, type LocalMonth } from "@/lib/dates/localDate";
import { attachMonthTotals } from "@/lib/dates/monthTotals";
import type { ExpenseCategory } from "@/lib/service/expenseCategories";
import type { HistoryRecord } from "@/lib/service/historyRecord";
import type { ServiceType } from "@/lib/service/serviceTypes";

import type { Database } from "./database";
import { matchScope, matchText, matchVehicle, type Scope } from "./filters";
import type { Page } from "./rows";
import { expenses, parts, serviceItems, serviceRecords } from "./schema/service";
import { selectVisitDetails } from "./services";

/** Services or expenses, optionally of one service type or expense category. */
export interface TypeFilter {
  kind: "service" | "expense";
  type?: string;
}

export interface HistoryFilter extends Scope, Partial<TypeFilter> {
  /** Matched against parts, workshops and notes. */
  searchText?: string;
}

const WHOLE_LIST: Page = { limit: -1, offset: 0 };

function selectRecords({ kind, type, searchText = "", ...scope }: HistoryFilter): SQL {
  const hasItem = sql`exists (select 1 from service_items where service_id = service_records.id and type = ${type})`;
  const hasPart = sql`exists (select 1 from parts where service_id = service_records.id and ${matchText(parts.name, searchText)})`;
  const serviceCondition = and(
    matchScope(serviceRecords, scope),
    kind === "expense" ? sql`false` : undefined,
    type ? hasItem : undefined,
    searchText
      ? or(
          matchText(serviceRecords.workshop, searchText),
          matchText(serviceRecords.notes, searchText),
          hasPart,
        )
      : undefined,
  );
  const expenseCondition = and(
    matchScope(expenses, scope),
    kind === "service" ? sql`false` : undefined,
    type ? eq(sql`category`, type) : undefined,
    searchText ? matchText(expenses.notes, searchText) : undefined,
  );
  return sql`
    select id, vehicle_id, date, odometer_km, needs_review, notes, workshop, null as category,
      labor_milli + (select total(cost_milli) from parts where service_id = service_records.id) as cost_milli
    from service_records where ${serviceCondition}
    union all
    select id, vehicle_id, date, odometer_km, needs_review, notes, null, category, cost_milli
    from expenses where ${expenseCondition}`;
}

/** Services and expenses, newest first. */
export function listHistoryRecords(
  database: Database,
  filter: HistoryFilter,
  page = WHOLE_LIST,
): HistoryRecord[] {
  return database
    .select({
      id: sql<string>`id`,
      vehicleName: sql<string>`(select name from vehicles where id = record.vehicle_id)`,
      date: sql<LocalDate>`date`,
      odometerKm: sql<number | null>`odometer_km`,
      needsReview: sql`needs_review`.mapWith(Boolean),
      category: sql<ExpenseCategory | null>`category`,
      costMilli: sql<number>`cost_milli`,
      workshop: sql<string | null>`workshop`,
      notes: sql<string | null>`notes`,
      ...selectVisitDetails("record.id"),
    })
    .from(
      sql`(${selectRecords(filter)} order by date desc, id limit ${page.limit} offset ${page.offset}) record`,
    )
    .orderBy(sql`date desc, id`)
    .all();
}

/** One page of records, each with the total of all matching records in its month. */
export function listHistoryPage(database: Database, filter: HistoryFilter, page: Page) {
  return attachMonthTotals(
    listHistoryRecords(database, filter, page),
    (period) =>
      new Map(
        database.values<[LocalMonth, number]>(
          sql`select substr(date, 1, 7) as month, total(cost_milli) from (${selectRecords({ ...filter, period })}) group by month`,
        ),
      ),
  );
}

/** The service types and expense categories that occur in the history. */
export function listUsedTypes(
  database: Database,
  vehicleId: string | null,
): { serviceTypes: ServiceType[]; categories: ExpenseCategory[] } {
  const items = database
    .selectDistinct({ type: serviceItems.type })
    .from(serviceItems)
    .where(matchVehicle(serviceItems.vehicleId, vehicleId))
    .all();
  const categories = database
    .selectDistinct({ category: expenses.category })
    .from(expenses)
    .where(matchVehicle(expenses.vehicleId, vehicleId))
    .all();
  return {
    serviceTypes: items.map(({ type }) => type),
    categories: categories.map(({ category }) => category),
  };
}

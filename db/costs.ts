import { sql } from "drizzle-orm";

import { buildCosts, COST_CATEGORIES, type CostCategory, type Costs } from "@/lib/costs/costs";
import type { LocalMonth } from "@/lib/dates/localDate";
import { listMonths } from "@/lib/dates/period";

import type { Database } from "./database";
import { matchScope, type Scope, selectMonth, selectTotal } from "./filters";
import { fuelEntries } from "./schema/fuel";
import { expenses, parts, serviceRecords } from "./schema/service";

/** For each category: the rows to read, the table that dates them, and the column to sum. */
const COST_SOURCES = {
  fuel: { from: fuelEntries, record: fuelEntries, cost: fuelEntries.totalMilli },
  service: { from: serviceRecords, record: serviceRecords, cost: serviceRecords.laborMilli },
  parts: {
    from: sql`${serviceRecords} cross join ${parts} on ${parts.serviceId} = ${serviceRecords.id}`,
    record: serviceRecords,
    cost: parts.costMilli,
  },
  other: { from: expenses, record: expenses, cost: expenses.costMilli },
};

export function getCosts(database: Database, scope: Scope): Costs {
  return buildCosts((category) => {
    const { from, record, cost } = COST_SOURCES[category];
    return database.get<{ costMilli: number }>(
      sql`select ${selectTotal(cost)} as costMilli from ${from} where ${matchScope(record, scope)}`,
    ).costMilli;
  });
}

/** Months without a record of `category` are absent. */
export function sumCostsByMonth(
  database: Database,
  category: CostCategory,
  scope: Scope,
): Map<LocalMonth, number> {
  const { from, record, cost } = COST_SOURCES[category];
  return new Map(
    database.values<[LocalMonth, number]>(sql`
      select ${selectMonth(record.date)} as month, ${selectTotal(cost)} from ${from}
      where ${matchScope(record, scope)} group by month
    `),
  );
}

export interface MonthlyCosts {
  month: LocalMonth;
  costs: Costs;
}

/** One element for every month of the bounded `scope.period`, oldest first. */
export function listMonthlyCosts(database: Database, scope: Scope): MonthlyCosts[] {
  const totals = new Map(
    COST_CATEGORIES.map((category) => [category, sumCostsByMonth(database, category, scope)]),
  );
  return listMonths(scope.period).map((month) => ({
    month,
    costs: buildCosts((category) => totals.get(category)?.get(month) ?? 0),
  }));
}

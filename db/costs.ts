import { sql } from "drizzle-orm";

import {
  buildCosts,
  COST_CATEGORIES,
  type CostCategory,
  type Costs,
  type MonthlyCosts,
} from "@/lib/costs/costs";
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

type Grouping = "month" | "vehicle";

/** Sums `category` by LocalMonth or by vehicle id. Groups without a record are absent. */
export function sumCategory(
  database: Database,
  category: CostCategory,
  grouping: Grouping,
  scope: Scope,
): Map<string, number> {
  const { from, record, cost } = COST_SOURCES[category];
  const groupKey = grouping === "month" ? selectMonth(record.date) : record.vehicleId;
  return new Map(
    database.values<[string, number]>(sql`
      select ${groupKey} as group_key, ${selectTotal(cost)} from ${from}
      where ${matchScope(record, scope)} group by group_key
    `),
  );
}

/** Sums every category, and returns a lookup by LocalMonth or by vehicle id. */
export function sumCosts(
  database: Database,
  grouping: Grouping,
  scope: Scope,
): (groupKey: string) => Costs {
  const sums = new Map(
    COST_CATEGORIES.map((category) => [category, sumCategory(database, category, grouping, scope)]),
  );
  return (groupKey) => buildCosts((category) => sums.get(category)?.get(groupKey) ?? 0);
}

/** One element for every month of the bounded `scope.period`, oldest first. */
export function listMonthlyCosts(database: Database, scope: Scope): MonthlyCosts[] {
  const getMonthCosts = sumCosts(database, "month", scope);
  return listMonths(scope.period).map((month) => ({ month, costs: getMonthCosts(month) }));
}

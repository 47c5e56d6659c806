import { and, type SQL, sql } from "drizzle-orm";

import {
  buildCosts,
  COST_CATEGORIES,
  type CostCategory,
  type Costs,
  type MonthlyCosts,
} from "@/lib/costs/costs";
import { listMonths, type Period } from "@/lib/dates/period";

import type { Database } from "./database";
import { matchScope, matchVehicle, type Scope, selectTotal } from "./filters";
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

function selectMonthRanges(period: Period): SQL {
  // Day 32 sorts after every date and time of its month.
  return sql`
    select value as group_key, max(value, ${period.start}) as range_start, min(value || '-32', ${period.end}) as range_end
    from json_each(${JSON.stringify(listMonths(period))})`;
}

function selectVehicleRanges({ start, end }: Period): SQL {
  return sql`select id as group_key, ${start} as range_start, ${end} as range_end from vehicles`;
}

/** Sums `category` by vehicle id, or by LocalMonth over a bounded `scope.period`. */
export function sumCategory(
  database: Database,
  category: CostCategory,
  grouping: Grouping,
  scope: Scope,
): Map<string, number> {
  const { from, record, cost } = COST_SOURCES[category];
  // One index range per group, which is several times faster than sorting all rows for GROUP BY.
  const groups =
    grouping === "month" ? selectMonthRanges(scope.period) : selectVehicleRanges(scope.period);
  const isOfVehicle =
    grouping === "month"
      ? matchVehicle(record.vehicleId, scope.vehicleId)
      : sql`${record.vehicleId} = group_key`;
  const isInGroup = and(
    isOfVehicle,
    sql`${record.date} >= range_start and ${record.date} < range_end`,
  );
  return new Map(
    database.values<[string, number]>(sql`
      select group_key, (select ${selectTotal(cost)} from ${from} where ${isInGroup}) from (${groups})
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

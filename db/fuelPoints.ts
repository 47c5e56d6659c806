import { and, eq, gte, lt, sql } from "drizzle-orm";

import { type FuelGroup, type FuelPoint, getFuelGroupKey } from "@/lib/analytics/analytics";
import { addDays, countDaysBetween } from "@/lib/dates/localDate";
import { listTanks } from "@/lib/fuel/fuelTypes";

import type { Database } from "./database";
import { matchScope, matchVehicle, type Scope, selectTotal } from "./filters";
import { fuelEntries } from "./schema/fuel";
import { listVehicles } from "./vehicles";

/** Up to this many fill-ups of one vehicle each get their own point. More are summed into buckets. */
const MAX_POINT_COUNT = 24;
/** Across vehicles buckets are longer, so that each holds a similar mix of them. */
const BUCKET_COUNTS = { oneVehicle: 16, allVehicles: 6 };

/** The dates or times at which the buckets of `scope` start, ascending. */
function listBucketStarts(database: Database, scope: Scope): string[] {
  const selectDates = sql`select distinct date from ${fuelEntries} where ${matchScope(fuelEntries, scope)}`;
  const firstDates = database
    .values<[string]>(sql`${selectDates} order by date limit ${MAX_POINT_COUNT + 1}`)
    .flat();
  const isOneVehicle = scope.vehicleId !== null;
  if (isOneVehicle && firstDates.length <= MAX_POINT_COUNT) return firstDates;

  const [firstDate] = firstDates;
  const [lastDate] = database
    .values<[string]>(sql`${selectDates} order by date desc limit 1`)
    .flat();
  if (!firstDate || !lastDate) return [];
  const length = BUCKET_COUNTS[isOneVehicle ? "oneVehicle" : "allVehicles"];
  const daysPerBucket = (countDaysBetween(firstDate, lastDate) + 1) / length;
  return Array.from({ length }, (_, index) =>
    addDays(firstDate, Math.floor(index * daysPerBucket)),
  );
}

function listFuelGroups(database: Database, vehicleId: string | null): FuelGroup[] {
  const tanks = listVehicles(database, vehicleId).flatMap(listTanks);
  return [...new Map(tanks.map((tank) => [getFuelGroupKey(tank), tank])).values()];
}

/** The fill-ups in `scope` as a readable number of points. Those of each fuel are oldest first. */
export function listFuelPoints(database: Database, scope: Scope): FuelPoint[] {
  const bucketStarts = listBucketStarts(database, scope);
  const bucketQuery = database
    .select({
      firstDate: sql<string>`min(date)`,
      lastDate: sql<string>`max(date)`,
      amount: selectTotal(fuelEntries.amount),
      totalMilli: selectTotal(fuelEntries.totalMilli),
      intervalKm: selectTotal(fuelEntries.intervalKm),
      intervalAmount: selectTotal(fuelEntries.intervalAmount),
    })
    .from(fuelEntries)
    .where(
      and(
        matchVehicle(fuelEntries.vehicleId, scope.vehicleId),
        gte(fuelEntries.date, sql.placeholder("start")),
        lt(fuelEntries.date, sql.placeholder("end")),
        eq(fuelEntries.tank, sql.placeholder("tank")),
        sql`(tank <> 'cng' or ${sql.placeholder("amountUnit")} = (select cng_unit from vehicles where id = vehicle_id))`,
      ),
    )
    .prepare();

  return listFuelGroups(database, scope.vehicleId).flatMap(({ tank, amountUnit }) =>
    bucketStarts.flatMap((start, index) => {
      const end = bucketStarts[index + 1] ?? scope.period.end;
      const sums = bucketQuery.get({ start, end, tank, amountUnit });
      return sums?.amount ? { ...sums, tank, amountUnit } : [];
    }),
  );
}

import { sql } from "drizzle-orm";

import {
  type FuelEfficiency,
  type FuelPoint,
  mergeEfficiencies,
  type Totals,
} from "@/lib/analytics/analytics";
import type { VehicleFigures } from "@/lib/analytics/ranking";
import { type MonthlyCosts, sumAllCosts } from "@/lib/costs/costs";
import { getMonthPart, type LocalDate, type LocalMonth } from "@/lib/dates/localDate";
import { ALL_TIME, getMonthSpan, type Period } from "@/lib/dates/period";
import { findTank, getAmountUnit, getTank, type Tank } from "@/lib/fuel/fuelTypes";
import type { CngUnit } from "@/lib/units/units";

import { getCosts, listMonthlyCosts, sumCosts } from "./costs";
import type { Database } from "./database";
import { toAverageEfficiency } from "./efficiency";
import { matchScope, matchVehicle, type Scope } from "./filters";
import { getDistanceKm, READING_TABLES, selectDistanceKm } from "./odometer";
import { fuelEntries } from "./schema/fuel";
import { type Vehicle, vehicles } from "./schema/vehicles";
import { listVehicles } from "./vehicles";

/** Up to this many fill-ups of one vehicle each get their own point. More are summed into buckets. */
const MAX_POINT_COUNT = 24;
/** Across vehicles buckets are longer, so that each holds a similar mix of them. */
const BUCKET_COUNTS = { oneVehicle: 16, allVehicles: 6 };

/** The average of every tank that has fill-ups in `scope`. */
function listTankEfficiencies(
  database: Database,
  scope: Scope,
): (FuelEfficiency & { vehicleId: string })[] {
  const vehiclesById = new Map(
    listVehicles(database, scope.vehicleId).map((vehicle) => [vehicle.id, vehicle]),
  );
  const rows = database.all<{
    vehicleId: string;
    tank: Tank;
    distanceKm: number;
    amount: number;
  }>(sql`
    select vehicle_id as vehicleId, tank, total(interval_km) as distanceKm, total(interval_amount) as amount
    from ${fuelEntries} where ${matchScope(fuelEntries, scope)} group by vehicle_id, tank
  `);
  return rows.flatMap(({ vehicleId, tank, ...sums }) => {
    const vehicle = vehiclesById.get(vehicleId);
    const vehicleTank = vehicle && findTank(vehicle, tank);
    const efficiency =
      vehicleTank &&
      toAverageEfficiency(database, { vehicleId, vehicleTank, period: scope.period }, sums);
    return efficiency ? { ...efficiency, vehicleId, tank } : [];
  });
}

export function getTotals(database: Database, scope: Scope): Totals {
  return {
    costs: getCosts(database, scope),
    distanceKm: getDistanceKm(database, scope),
    efficiencies: mergeEfficiencies(listTankEfficiencies(database, scope)),
  };
}

/** The fill-ups in `scope` as a readable number of points per fuel, oldest first. */
export function listFuelPoints(database: Database, scope: Scope): FuelPoint[] {
  const inScope = sql`from ${fuelEntries} where ${matchScope(fuelEntries, scope)}`;
  const { entryCount, firstDay, lastDay } = database.get<{
    entryCount: number;
    firstDay: number;
    lastDay: number;
  }>(
    sql`select count(*) as entryCount, julianday(min(date)) as firstDay, julianday(max(date)) as lastDay ${inScope}`,
  );
  const isOneVehicle = scope.vehicleId !== null;
  const daysPerBucket =
    (lastDay - firstDay + 1) / BUCKET_COUNTS[isOneVehicle ? "oneVehicle" : "allVehicles"];
  const bucket =
    isOneVehicle && entryCount <= MAX_POINT_COUNT
      ? sql`date, odometer_km`
      : sql`cast((julianday(date) - ${firstDay}) / ${daysPerBucket} as integer)`;

  const rows = database.all<Omit<FuelPoint, "amountUnit"> & { cngUnit: CngUnit }>(sql`
    select tank, iif(tank = 'cng', (select cng_unit from vehicles where id = vehicle_id), 'kg') as cngUnit,
      min(date) as firstDate, max(date) as lastDate, total(amount) as amount, total(total_milli) as totalMilli,
      total(interval_km) as intervalKm, total(interval_amount) as intervalAmount
    ${inScope} group by ${bucket}, tank, cngUnit order by firstDate
  `);
  return rows.map(({ cngUnit, ...point }) => ({
    ...point,
    amountUnit: getAmountUnit(point.tank, cngUnit),
  }));
}

/** The months from the first record to the last, extended to include `today`. */
function getRecordedMonths(database: Database, vehicleId: string | null, today: LocalDate): Period {
  const lookups = READING_TABLES.flatMap(({ table }) =>
    [sql`min(date)`, sql`max(date)`].map(
      (edge) =>
        sql`(select ${edge} from ${table} where ${matchVehicle(table.vehicleId, vehicleId) ?? sql`true`})`,
    ),
  );
  const edgeDates = database
    .values<(string | null)[]>(sql`select ${sql.join(lookups, sql`, `)}`)
    .flat();
  const dates = [today, ...edgeDates.filter((date) => date !== null)].sort();
  return getMonthSpan(dates[0] ?? today, dates.at(-1) ?? today);
}

/** The costs of every month of `scope`. All time starts with the first record. */
export function listScopeMonths(
  database: Database,
  { vehicleId, period }: Scope,
  today: LocalDate,
): MonthlyCosts[] {
  const isAllTime = period.start === ALL_TIME.start;
  return listMonthlyCosts(database, {
    vehicleId,
    period: isAllTime ? getRecordedMonths(database, vehicleId, today) : period,
  });
}

export type FleetVehicle = VehicleFigures & { vehicle: Vehicle };

/** Each vehicle's figures in `period`. An archived vehicle is left out when it has none. */
export function listFleetFigures(database: Database, period: Period): FleetVehicle[] {
  const scope = { vehicleId: null, period };
  const getVehicleCosts = sumCosts(database, "vehicle", scope);
  const efficiencies = new Map(
    listTankEfficiencies(database, scope).map((row) => [`${row.vehicleId}:${row.tank}`, row]),
  );
  return database
    .select({ vehicle: vehicles, distanceKm: selectDistanceKm(period) })
    .from(vehicles)
    .all()
    .map(({ vehicle, distanceKm }) => ({
      vehicle,
      distanceKm,
      costs: getVehicleCosts(vehicle.id),
      efficiency: efficiencies.get(`${vehicle.id}:${getTank(vehicle.fuelType)}`) ?? null,
    }))
    .filter(
      ({ vehicle, distanceKm, costs }) =>
        !vehicle.isArchived || distanceKm + sumAllCosts(costs) > 0,
    );
}

/** The first month that has a record, or else the month of `today`. */
export function getFirstRecordedMonth(
  database: Database,
  vehicleId: string | null,
  today: LocalDate,
): LocalMonth {
  return getMonthPart(getRecordedMonths(database, vehicleId, today).start);
}

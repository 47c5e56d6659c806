import { getTableColumns, sql } from "drizzle-orm";

import type { Costs, MonthlyCosts } from "@/lib/costs/costs";
import type { LocalDate } from "@/lib/dates/localDate";
import { getRecentMonths } from "@/lib/dates/period";
import { MIN_ESTIMATE_ENTRY_COUNT } from "@/lib/fuel/estimate";
import { listTanks, type Tank } from "@/lib/fuel/fuelTypes";
import type { Efficiency } from "@/lib/units/efficiency";

import { getCosts, listMonthlyCosts } from "./costs";
import { cacheQuery, type Database } from "./database";
import { findEstimatedEfficiency } from "./efficiency";
import { countFuelEntries } from "./fuelEntries";
import { getDistanceKm, selectCurrentOdometerKm } from "./odometer";
import { type Vehicle, vehicles } from "./schema/vehicles";
import { BY_VEHICLE_NAME } from "./vehicles";

const TREND_MONTH_COUNT = 6;

export interface GarageVehicle extends Vehicle {
  odometerKm: number;
  lastFillUpDate: string | null;
  /** Of the tank that was filled last. */
  lastEfficiency: Efficiency | null;
}

interface LatestFuelState {
  vehicleId: string;
  tank: Tank;
  date: string;
  intervalKm: number | null;
  intervalAmount: number | null;
  /** How many of the tank's newest entries neither close an interval nor follow a missed fill-up. */
  openEntryCount: number;
}

/** One statement of index lookups, so that the cost does not depend on the number of fill-ups. */
function listLatestFuelStates(database: Database): LatestFuelState[] {
  const newestFirst = sql`order by date desc, odometer_km desc`;
  const latestChain = sql`fuel_entries where vehicle_id = vehicles.id and tank = latest.tank`;
  return database.all<LatestFuelState>(sql`
    select vehicles.id as vehicleId, latest.tank, latest.date,
      closing.interval_km as intervalKm, closing.interval_amount as intervalAmount,
      (select total(interval_km is null and not missed_previous) from (
        select interval_km, missed_previous from ${latestChain}
        ${newestFirst} limit ${MIN_ESTIMATE_ENTRY_COUNT}
      )) as openEntryCount
    from vehicles
    cross join fuel_entries latest on latest.rowid =
      (select rowid from fuel_entries where vehicle_id = vehicles.id ${newestFirst} limit 1)
    left join fuel_entries closing on closing.rowid =
      (select rowid from ${latestChain} and interval_km is not null ${newestFirst} limit 1)
  `);
}

function findLastEfficiency(
  database: Database,
  vehicle: Vehicle,
  state: LatestFuelState,
): Efficiency | null {
  const tank = listTanks(vehicle).find((vehicleTank) => vehicleTank.tank === state.tank);
  if (!tank) return null;
  const estimate =
    state.openEntryCount === MIN_ESTIMATE_ENTRY_COUNT
      ? findEstimatedEfficiency(database, vehicle.id, tank)
      : null;
  if (estimate || state.intervalKm === null || state.intervalAmount === null) return estimate;
  return {
    distanceKm: state.intervalKm,
    amount: state.intervalAmount,
    amountUnit: tank.amountUnit,
    isEstimate: false,
  };
}

const getVehiclesQuery = cacheQuery((database) =>
  database
    .select({ ...getTableColumns(vehicles), odometerKm: selectCurrentOdometerKm() })
    .from(vehicles)
    .orderBy(BY_VEHICLE_NAME)
    .prepare(),
);

export function listGarageVehicles(database: Database): GarageVehicle[] {
  const states = new Map(listLatestFuelStates(database).map((state) => [state.vehicleId, state]));
  return getVehiclesQuery(database)
    .all()
    .map((vehicle) => {
      const state = states.get(vehicle.id);
      return {
        ...vehicle,
        lastFillUpDate: state?.date ?? null,
        lastEfficiency: state ? findLastEfficiency(database, vehicle, state) : null,
      };
    });
}

/** The current month across all vehicles. */
export interface MonthSummary {
  costs: Costs;
  distanceKm: number;
  fillUpCount: number;
  /** The last six months, ending with the current one. */
  trend: MonthlyCosts[];
}

export function getMonthSummary(database: Database, today: LocalDate): MonthSummary {
  const scope = { vehicleId: null, period: getRecentMonths(today, 1) };
  return {
    costs: getCosts(database, scope),
    distanceKm: getDistanceKm(database, scope),
    fillUpCount: countFuelEntries(database, scope),
    trend: listMonthlyCosts(database, {
      ...scope,
      period: getRecentMonths(today, TREND_MONTH_COUNT),
    }),
  };
}

import { sql } from "drizzle-orm";

import { type FuelEfficiency, mergeEfficiencies, type Totals } from "@/lib/analytics/analytics";
import type { VehicleFigures } from "@/lib/analytics/ranking";
import { type MonthlyCosts, sumAllCosts } from "@/lib/costs/costs";
import { getMonthPart, type LocalDate, type LocalMonth } from "@/lib/dates/localDate";
import { ALL_TIME, getMonthSpan, type Period } from "@/lib/dates/period";
import { getTank, listTanks } from "@/lib/fuel/fuelTypes";

import { getCosts, listMonthlyCosts, sumCosts } from "./costs";
import type { Database } from "./database";
import { findAverageEfficiency } from "./efficiency";
import { matchVehicle, type Scope } from "./filters";
import { getDistanceKm, READING_TABLES, selectDistanceKm } from "./odometer";
import { type Vehicle, vehicles } from "./schema/vehicles";
import { listVehicles } from "./vehicles";

/** The average of every tank that has one in `scope`. */
function listTankEfficiencies(
  database: Database,
  { vehicleId, period }: Scope,
): (FuelEfficiency & { vehicleId: string })[] {
  return listVehicles(database, vehicleId).flatMap((vehicle) =>
    listTanks(vehicle).flatMap((vehicleTank) => {
      const efficiency = findAverageEfficiency(database, vehicle.id, vehicleTank, period);
      return efficiency ? { ...efficiency, vehicleId: vehicle.id, tank: vehicleTank.tank } : [];
    }),
  );
}

export function getTotals(database: Database, scope: Scope): Totals {
  return {
    costs: getCosts(database, scope),
    distanceKm: getDistanceKm(database, scope),
    efficiencies: mergeEfficiencies(listTankEfficiencies(database, scope)),
  };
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

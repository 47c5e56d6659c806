import { eq, sql } from "drizzle-orm";

import type { LocalDate } from "@/lib/dates/localDate";
import type { ExpenseReportData } from "@/lib/reports/expenseReport";
import type { VehicleHealth } from "@/lib/reports/healthReport";

import { getTotals, listScopeMonths } from "./analytics";
import type { Database } from "./database";
import { matchScope, type Scope, selectTotal } from "./filters";
import { OLDEST_FIRST } from "./fuelChain";
import { listFuelPoints } from "./fuelPoints";
import { getCurrentOdometerKm } from "./odometer";
import { listReminders } from "./reminders";
import { countRows } from "./rows";
import { fuelEntries, paymentMethods } from "./schema/fuel";
import { expenses, serviceRecords } from "./schema/service";
import { type Vehicle, vehicles } from "./schema/vehicles";
import { listHistoryRecords } from "./serviceHistory";

export function countReportRecords(database: Database, scope: Scope) {
  const countInScope = (table: typeof fuelEntries | typeof serviceRecords | typeof expenses) =>
    countRows(database, table, matchScope(table, scope));
  return {
    fuelEntries: countInScope(fuelEntries),
    services: countInScope(serviceRecords),
    expenses: countInScope(expenses),
  };
}

export function getExpenseReportData(
  database: Database,
  scope: Scope,
  today: LocalDate,
): ExpenseReportData {
  const { date, fuelType, amount, unitPrice, totalMilli, stationName } = fuelEntries;
  const hasMethod = eq(paymentMethods.id, fuelEntries.paymentMethodId);
  return {
    namesVehicles: scope.vehicleId === null,
    totals: getTotals(database, scope),
    months: listScopeMonths(database, scope, today),
    historyRecords: listHistoryRecords(database, scope),
    fuelCostsByMethod: database
      .select({ methodName: paymentMethods.name, costMilli: selectTotal(totalMilli) })
      .from(fuelEntries)
      .leftJoin(paymentMethods, hasMethod)
      .where(matchScope(fuelEntries, scope))
      .groupBy(paymentMethods.id)
      .orderBy(sql`${paymentMethods.position} nulls last`)
      .all(),
    fillUps: database
      .select({
        date,
        fuelType,
        amount,
        unitPrice,
        totalMilli,
        stationName,
        vehicleName: vehicles.name,
        cngUnit: vehicles.cngUnit,
        methodName: paymentMethods.name,
      })
      .from(fuelEntries)
      .innerJoin(vehicles, eq(vehicles.id, fuelEntries.vehicleId))
      .leftJoin(paymentMethods, hasMethod)
      .where(matchScope(fuelEntries, scope))
      .orderBy(...OLDEST_FIRST)
      .all(),
  };
}

export function getVehicleHealth(
  database: Database,
  vehicle: Vehicle,
  period: Scope["period"],
  today: LocalDate,
): VehicleHealth {
  const scope = { vehicleId: vehicle.id, period };
  return {
    vehicle,
    odometerKm: getCurrentOdometerKm(database, vehicle.id),
    totals: getTotals(database, scope),
    fuelPoints: listFuelPoints(database, scope),
    reminders: listReminders(database, today, vehicle.id),
    services: listHistoryRecords(database, { ...scope, kind: "service" }),
  };
}

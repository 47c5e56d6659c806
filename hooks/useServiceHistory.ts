import { type HistoryFilter, listHistoryPage, listUsedTypes } from "@/db/serviceHistory";
import { getExpense, getServiceVisit, listCustomServiceTypes } from "@/db/services";
import { getVehicle } from "@/db/vehicles";

import { useDatabaseQuery, usePagedQuery, useSnapshotQuery } from "./useDatabaseQuery";

export function useServiceHistory(filter: HistoryFilter) {
  return usePagedQuery(["serviceHistory", filter], (database, page) =>
    listHistoryPage(database, filter, page),
  );
}

export function useUsedTypes(vehicleId: string | null) {
  return useDatabaseQuery(["usedTypes", vehicleId], (database) =>
    listUsedTypes(database, vehicleId),
  );
}

export function useCustomServiceTypes() {
  return useDatabaseQuery(["customServiceTypes"], listCustomServiceTypes);
}

/** A record to edit, or a new one for a vehicle. */
export type RecordTarget = { recordId: string } | { vehicleId: string };

export type ServiceSnapshot = NonNullable<ReturnType<typeof useServiceSnapshot>["data"]>;

export function useServiceSnapshot(target: RecordTarget) {
  return useSnapshotQuery(["serviceSnapshot", target], (database) => {
    if ("vehicleId" in target)
      return { stored: null, vehicle: getVehicle(database, target.vehicleId) };
    const stored = getServiceVisit(database, target.recordId);
    return { stored, vehicle: getVehicle(database, stored.vehicleId) };
  });
}

export type ExpenseSnapshot = NonNullable<ReturnType<typeof useExpenseSnapshot>["data"]>;

export function useExpenseSnapshot(target: RecordTarget) {
  return useSnapshotQuery(["expenseSnapshot", target], (database) => {
    if ("vehicleId" in target) return { stored: null, vehicleId: target.vehicleId };
    const stored = getExpense(database, target.recordId);
    return { stored, vehicleId: stored.vehicleId };
  });
}

import { findLastUsedVehicleId } from "@/db/fuelSuggestions";
import { getMonthSummary, listGarageVehicles } from "@/db/garage";
import { findFirstReadingKm } from "@/db/odometer";
import { countRecords, countVehicleRecords } from "@/db/recordCounts";
import { listReminders } from "@/db/reminders";
import { getVehicle, listVehicles } from "@/db/vehicles";
import { getVehicleSummary } from "@/db/vehicleSummary";

import { useDatabaseQuery, useSnapshotQuery } from "./useDatabaseQuery";
import { useToday } from "./useToday";

export function useVehicles() {
  return useDatabaseQuery(["vehicles"], listVehicles);
}

export function useGarage() {
  const today = useToday();
  return useDatabaseQuery(["garage", today], (database) => ({
    vehicles: listGarageVehicles(database),
    month: getMonthSummary(database, today),
    reminders: listReminders(database, today),
    lastUsedVehicleId: findLastUsedVehicleId(database),
  }));
}

export function useRecordCounts() {
  return useDatabaseQuery(["recordCounts"], countRecords);
}

export function useVehicleSummary(vehicleId: string) {
  return useDatabaseQuery(["vehicleSummary", vehicleId], (database) =>
    getVehicleSummary(database, vehicleId),
  );
}

export type VehicleSnapshot = NonNullable<ReturnType<typeof useVehicleSnapshot>["data"]>;

/** What the vehicle form starts from. Null for a new vehicle. */
export function useVehicleSnapshot(vehicleId: string | undefined) {
  return useSnapshotQuery(["vehicleSnapshot", vehicleId], (database) =>
    vehicleId === undefined
      ? null
      : {
          vehicle: getVehicle(database, vehicleId),
          firstReadingKm: findFirstReadingKm(database, vehicleId),
          recordCounts: countVehicleRecords(database, vehicleId),
        },
  );
}

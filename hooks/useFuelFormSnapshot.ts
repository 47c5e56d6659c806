import { getFuelEntry } from "@/db/fuelEntries";
import { getFuelSuggestion, type StationChoice } from "@/db/fuelSuggestions";
import type { FuelEntry } from "@/db/schema/fuel";
import { getVehicle } from "@/db/vehicles";
import { getDatePart, toLocalDateTime } from "@/lib/dates/localDate";
import {
  type FuelFormValues,
  getNewFuelFormValues,
  getStoredFuelFormValues,
} from "@/lib/fuel/fuelForm";
import { type DispensedFuel, getAmountUnit } from "@/lib/fuel/fuelTypes";

import { useServices } from "./useAppInstance";
import { useSnapshotQuery } from "./useDatabaseQuery";
import { useLocalization } from "./useLocalization";

/** An entry to edit, or a new one for a vehicle, optionally at a station. */
export type FuelFormTarget =
  { entryId: string } | { vehicleId: string; station?: StationChoice; fuelType?: DispensedFuel };

export interface FuelFormSnapshot {
  stored: FuelEntry | null;
  initialValues: FuelFormValues;
  /** The station for which the form was opened. */
  station?: StationChoice;
}

export function useFuelFormSnapshot(target: FuelFormTarget) {
  const { codecs } = useLocalization();
  const { clock } = useServices();

  return useSnapshotQuery(["fuelFormSnapshot", target], (database): FuelFormSnapshot => {
    if ("entryId" in target) {
      const stored = getFuelEntry(database, target.entryId);
      const amountUnit = getAmountUnit(
        stored.fuelType,
        getVehicle(database, stored.vehicleId).cngUnit,
      );
      return { stored, initialValues: getStoredFuelFormValues(codecs, amountUnit, stored) };
    }
    const { vehicleId, station } = target;
    const vehicle = getVehicle(database, vehicleId);
    const date = toLocalDateTime(clock.getNow());
    const suggestion = getFuelSuggestion(database, vehicle, getDatePart(date), target);
    const amountUnit = getAmountUnit(suggestion.fuelType, vehicle.cngUnit);
    const initialValues = getNewFuelFormValues(codecs, amountUnit, {
      ...suggestion,
      vehicleId,
      date,
    });
    return { stored: null, initialValues, station };
  });
}

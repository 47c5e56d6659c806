import { useState } from "react";

import type { TripFilter } from "@/db/trips";
import { type PeriodChoice, resolvePeriod } from "@/lib/dates/periodChoice";

import { useToday } from "./useToday";
import { useVehicles } from "./useVehicles";

export interface TripSelection extends Omit<TripFilter, "period"> {
  period: PeriodChoice;
}

/** The state of the filter controls, and the filter that it means today. A deleted vehicle is deselected. */
export function useTripFilter(initialSelection: TripSelection) {
  const [storedSelection, setSelection] = useState(initialSelection);
  const { data: vehicles } = useVehicles();
  const isVehicleMissing = vehicles?.every(({ id }) => id !== storedSelection.vehicleId);
  const selection = isVehicleMissing ? { ...storedSelection, vehicleId: null } : storedSelection;
  const filter: TripFilter = { ...selection, period: resolvePeriod(selection.period, useToday()) };
  const updateSelection = (changes: Partial<TripSelection>) =>
    setSelection({ ...selection, ...changes });
  return { selection, filter, updateSelection };
}

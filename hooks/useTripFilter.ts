import { useState } from "react";

import type { TripFilter } from "@/db/trips";
import { type PeriodChoice, resolvePeriod } from "@/lib/dates/periodChoice";

import { useToday } from "./useToday";

export interface TripSelection extends Omit<TripFilter, "period"> {
  period: PeriodChoice;
}

/** The state of the filter controls, and the filter that it means today. */
export function useTripFilter(initialSelection: TripSelection) {
  const [selection, setSelection] = useState(initialSelection);
  const filter: TripFilter = { ...selection, period: resolvePeriod(selection.period, useToday()) };
  const updateSelection = (changes: Partial<TripSelection>) =>
    setSelection({ ...selection, ...changes });
  return { selection, filter, updateSelection };
}

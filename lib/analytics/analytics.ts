import type { Costs } from "@/lib/costs/costs";
import type { LocalDateTime } from "@/lib/dates/localDate";
import type { Tank } from "@/lib/fuel/fuelTypes";
import type { Efficiency } from "@/lib/units/efficiency";
import type { AmountUnit } from "@/lib/units/units";

/** Figures are only ever combined within one fuel and unit. */
export interface FuelGroup {
  tank: Tank;
  amountUnit: AmountUnit;
}

export type FuelEfficiency = FuelGroup & Efficiency;

export interface Totals {
  costs: Costs;
  distanceKm: number;
  /** Longest distance first. */
  efficiencies: FuelEfficiency[];
}

/** The sums of one fill-up, or of several consecutive ones. */
export interface FuelPoint extends FuelGroup {
  firstDate: LocalDateTime;
  lastDate: LocalDateTime;
  intervalKm: number;
  intervalAmount: number;
  amount: number;
  totalMilli: number;
}

export function getFuelGroupKey({ tank, amountUnit }: FuelGroup): string {
  return `${tank}:${amountUnit}`;
}

/** Adds up the distances and amounts of each fuel group. */
export function mergeEfficiencies(efficiencies: readonly FuelEfficiency[]): FuelEfficiency[] {
  const merged = new Map<string, FuelEfficiency>();
  for (const efficiency of efficiencies) {
    const { tank, amountUnit } = efficiency;
    const sum = merged.get(getFuelGroupKey(efficiency)) ?? {
      tank,
      amountUnit,
      distanceKm: 0,
      amount: 0,
      isEstimate: false,
    };
    sum.distanceKm += efficiency.distanceKm;
    sum.amount += efficiency.amount;
    sum.isEstimate ||= efficiency.isEstimate;
    merged.set(getFuelGroupKey(efficiency), sum);
  }
  return [...merged.values()].sort((first, second) => second.distanceKm - first.distanceKm);
}

import { type AmountUnit, type DistanceUnit, KM_PER_UNIT, LITRES_PER_UNIT } from "./units";

export const EFFICIENCY_FORMATS = ["kmPerL", "lPer100Km", "mpgUs", "mpgUk"] as const;
export type EfficiencyFormat = (typeof EFFICIENCY_FORMATS)[number];

/** A distance and the fuel used to cover it. */
export interface Efficiency {
  distanceKm: number;
  amount: number;
  amountUnit: AmountUnit;
  /** True when the figure comes from partial fill-ups instead of full-to-full intervals. */
  isEstimate: boolean;
}

/** Each function converts from kilometres per stored unit. */
const CONVERTERS = {
  kmPerL: (kmPerL: number) => kmPerL,
  lPer100Km: (kmPerL: number) => 100 / kmPerL,
  mpgUs: (kmPerL: number) => (kmPerL * LITRES_PER_UNIT.usGal) / KM_PER_UNIT.mi,
  mpgUk: (kmPerL: number) => (kmPerL * LITRES_PER_UNIT.ukGal) / KM_PER_UNIT.mi,
  kWhPer100Km: (kmPerKWh: number) => 100 / kmPerKWh,
  miPerKWh: (kmPerKWh: number) => kmPerKWh / KM_PER_UNIT.mi,
  kmPerKg: (kmPerKg: number) => kmPerKg,
  miPerKg: (kmPerKg: number) => kmPerKg / KM_PER_UNIT.mi,
  kmPerM3: (kmPerM3: number) => kmPerM3,
  miPerM3: (kmPerM3: number) => kmPerM3 / KM_PER_UNIT.mi,
};

export type EfficiencyUnit = keyof typeof CONVERTERS;

const NON_LIQUID_UNITS = {
  kWh: { km: "kWhPer100Km", mi: "miPerKWh" },
  kg: { km: "kmPerKg", mi: "miPerKg" },
  m3: { km: "kmPerM3", mi: "miPerM3" },
} as const;

export function getEfficiencyUnit(
  amountUnit: AmountUnit,
  settings: { distanceUnit: DistanceUnit; efficiencyFormat: EfficiencyFormat },
): EfficiencyUnit {
  return amountUnit === "L"
    ? settings.efficiencyFormat
    : NON_LIQUID_UNITS[amountUnit][settings.distanceUnit];
}

type Consumption = Pick<Efficiency, "distanceKm" | "amount">;

export function convertEfficiency(
  { distanceKm, amount }: Consumption,
  unit: EfficiencyUnit,
): number {
  return CONVERTERS[unit](distanceKm / amount);
}

/** A smaller relative change would be shown as 0%. */
export const MIN_NOTABLE_CHANGE = 0.005;

export function isLowerBetter(unit: EfficiencyUnit): boolean {
  return unit === "lPer100Km" || unit === "kWhPer100Km";
}

/** The relative change from `baseline` as read in `unit`. Positive is better in every unit. */
export function computeImprovement(
  current: Consumption,
  baseline: Consumption,
  unit: EfficiencyUnit,
): number {
  const change = convertEfficiency(current, unit) / convertEfficiency(baseline, unit) - 1;
  return isLowerBetter(unit) ? -change : change;
}

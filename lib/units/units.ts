export const DISTANCE_UNITS = ["km", "mi"] as const;
export type DistanceUnit = (typeof DISTANCE_UNITS)[number];

export const VOLUME_UNITS = ["L", "usGal", "ukGal"] as const;
export type VolumeUnit = (typeof VOLUME_UNITS)[number];

export const CNG_UNITS = ["kg", "m3"] as const;
export type CngUnit = (typeof CNG_UNITS)[number];

/** The unit in which an amount of fuel is stored. */
export type AmountUnit = "L" | "kWh" | CngUnit;

export const KM_PER_UNIT: Record<DistanceUnit, number> = { km: 1, mi: 1.609344 };

export const LITRES_PER_UNIT: Record<VolumeUnit, number> = {
  L: 1,
  usGal: 3.785411784,
  ukGal: 4.54609,
};

/** Stored units per displayed unit. Only litres have alternative display units. */
export function getAmountFactor(amountUnit: AmountUnit, volumeUnit: VolumeUnit): number {
  return amountUnit === "L" ? LITRES_PER_UNIT[volumeUnit] : 1;
}

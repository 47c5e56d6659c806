import type { Localization } from "@/lib/format/localization";
import { type DistanceUnit, KM_PER_UNIT } from "@/lib/units/units";

const METRES_PER_UNIT = { m: 1, ft: 0.3048, km: 1000, mi: KM_PER_UNIT.mi * 1000 };

/** The unit for distances below `limitM`, and the multiple to which they are rounded. */
const SMALL_UNITS = {
  km: { unit: "m", limitM: 995, increment: 10 },
  mi: { unit: "ft", limitM: 300, increment: 50 },
} as const;

export interface ShortDistance {
  value: number;
  unit: keyof typeof METRES_PER_UNIT;
}

/** Rounds `distanceM` as a road sign would: 350 m, 1.2 km, 500 ft, 14 mi. */
export function roundDistance(distanceM: number, distanceUnit: DistanceUnit): ShortDistance {
  const { unit, limitM, increment } = SMALL_UNITS[distanceUnit];
  if (distanceM < limitM) {
    return { value: Math.round(distanceM / METRES_PER_UNIT[unit] / increment) * increment, unit };
  }
  const value = distanceM / METRES_PER_UNIT[distanceUnit];
  return { value: Number(value.toFixed(value < 10 ? 1 : 0)), unit: distanceUnit };
}

/** The longest distance up to `maxDistanceM` that is 1, 2 or 5 times a power of ten in its unit. */
export function getScaleDistance(
  maxDistanceM: number,
  distanceUnit: DistanceUnit,
): ShortDistance & { distanceM: number } {
  const unit =
    maxDistanceM < METRES_PER_UNIT[distanceUnit] ? SMALL_UNITS[distanceUnit].unit : distanceUnit;
  const maxValue = maxDistanceM / METRES_PER_UNIT[unit];
  const magnitude = 10 ** Math.floor(Math.log10(maxValue));
  const value = magnitude * ([5, 2].find((factor) => factor * magnitude <= maxValue) ?? 1);
  return { value, unit, distanceM: value * METRES_PER_UNIT[unit] };
}

export function formatShortDistance(
  { translate, formatter }: Localization,
  { value, unit }: ShortDistance,
): string {
  return translate(`map.distance.${unit}`, { value: formatter.formatNumber(value, 0, 1) });
}

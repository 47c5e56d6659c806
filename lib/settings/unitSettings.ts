import type { EfficiencyFormat } from "@/lib/units/efficiency";
import type { DistanceUnit, VolumeUnit } from "@/lib/units/units";

export interface DeviceLocale {
  /** BCP 47, such as "en-GB". */
  languageTag: string;
  regionCode: string | null;
  currencyCode: string | null;
  decimalSeparator: string;
}

export interface UnitSettings {
  distanceUnit: DistanceUnit;
  volumeUnit: VolumeUnit;
  efficiencyFormat: EfficiencyFormat;
  /** ISO 4217 code. */
  currency: string;
}

const KM_PER_LITRE_REGIONS = "BD BR CL DK ID IL IN IT JP KE KR LK MX MY NP PH PK SG TH TW".split(
  " ",
);

export function getDefaultUnitSettings({ regionCode, currencyCode }: DeviceLocale): UnitSettings {
  const currency = currencyCode ?? "USD";
  if (regionCode === "US") {
    return { distanceUnit: "mi", volumeUnit: "usGal", efficiencyFormat: "mpgUs", currency };
  }
  if (regionCode === "GB") {
    return { distanceUnit: "mi", volumeUnit: "L", efficiencyFormat: "mpgUk", currency };
  }
  const efficiencyFormat = KM_PER_LITRE_REGIONS.includes(regionCode ?? "") ? "kmPerL" : "lPer100Km";
  return { distanceUnit: "km", volumeUnit: "L", efficiencyFormat, currency };
}

/** The settings to change when the user picks `volumeUnit`: a gallon preselects its MPG. */
export function selectVolumeUnit(volumeUnit: VolumeUnit): Partial<UnitSettings> {
  if (volumeUnit === "L") return { volumeUnit };
  return { volumeUnit, efficiencyFormat: volumeUnit === "usGal" ? "mpgUs" : "mpgUk" };
}

import { DISPENSED_FUELS, type DispensedFuel } from "@/lib/fuel/fuelTypes";
import type { Coordinates } from "@/lib/geo/coordinates";

/** A row or feature of a station file. Missing text is empty. */
export interface StationRecord {
  /** The one-based line of a CSV row, or number of a GeoJSON feature. */
  recordNumber: number;
  id: string;
  name: string;
  address: string;
  kinds: DispensedFuel[];
  /** Null when the record has no valid position or is not a station. */
  position: Coordinates | null;
}

/** Matches everyday names and the suffixes of OpenStreetMap's `fuel:*` keys. */
const FUEL_PATTERNS: Record<DispensedFuel, RegExp> = {
  petrol: /\b(petrol|gasoline|unleaded|benzine?|e5|(95)?e10|octane_(8\d|9[0-6]))\b/i,
  octane: /\b(octane|premium(?! diesel)|98e5|octane_(9[7-9]|1\d\d))\b/i,
  diesel: /diesel/i,
  cng: /\b(cng|cbg|biogas)\b/i,
  lpg: /\b(lpg|gpl|autogas)\b/i,
  electric: /\b(electric|electricity|ev|charger|charging)\b/i,
};

/** The fuels that `text` names, with any separator and letter case. */
export function parseKinds(text: string): DispensedFuel[] {
  return DISPENSED_FUELS.filter((fuel) => FUEL_PATTERNS[fuel].test(text));
}

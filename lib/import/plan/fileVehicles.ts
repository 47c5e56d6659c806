import { normalizeText } from "@/lib/text/search";

import { toKeywords } from "../cells/keywords";
import { groupItems, memoizeResults } from "../collections";
import type { FileRecord } from "../records";
import type { VehicleProfile } from "../source";

/** One vehicle of a file, with its records. */
export interface FileVehicle {
  /** `toVehicleKey` of its name. Empty when the file gives none. */
  key: string;
  profile: VehicleProfile;
  records: FileRecord[];
}

/** Names that differ only in case, accents or spacing mean one vehicle. */
export function toVehicleKey(name: string): string {
  return normalizeText(name.normalize("NFKC")).replace(/\s+/g, " ");
}

/** The one of `makes` that `text` names, as "FIAT" and "2010 Fiat Punto" name Fiat. */
function findMake(text: string, makes: readonly string[]): string | undefined {
  const keywords = ` ${toKeywords(text)} `;
  return makes.find((make) => keywords.includes(` ${toKeywords(make)} `));
}

export function groupByVehicle(
  records: readonly FileRecord[],
  profiles: VehicleProfile[] = [],
  makes: readonly string[] = [],
): FileVehicle[] {
  const names = new Set([
    ...profiles.map(({ name }) => name),
    ...records.map(({ vehicleName }) => vehicleName),
  ]);
  names.delete("");
  // In a file that names one vehicle, the rows without a name belong to it.
  const [defaultName = ""] = names.size === 1 ? names : [];
  const getKey = memoizeResults((name) => toVehicleKey(name || defaultName));
  return [...groupItems(records, ({ vehicleName }) => getKey(vehicleName))].map(
    ([key, vehicleRecords]) => {
      const { vehicleName, vehicleModel } = vehicleRecords[0];
      const profile = profiles.find(({ name }) => toVehicleKey(name) === key) ?? {
        name: vehicleName || defaultName,
      };
      const make = findMake(profile.make || vehicleModel || profile.name, makes) ?? profile.make;
      return { key, profile: { ...profile, make }, records: vehicleRecords };
    },
  );
}

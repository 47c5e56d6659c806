import { DISPENSED_FUELS, type DispensedFuel, getTank, type Tank } from "@/lib/fuel/fuelTypes";
import type { Circle } from "@/lib/geo/bounds";
import { type Coordinates, getDistanceM } from "@/lib/geo/coordinates";
import type { Translate } from "@/locales";

export const MAX_ADDRESS_LENGTH = 200;

export interface Station extends Coordinates {
  id: string;
  name: string | null;
  /** Empty for a fuel station whose fuels are unknown. */
  kinds: DispensedFuel[];
  address: string | null;
}

export interface NearbyStation extends Station {
  /** From the centre of the search. */
  distanceM: number;
}

export function compareDistance(first: { distanceM: number }, second: { distanceM: number }) {
  return first.distanceM - second.distanceM;
}

export function isCharger({ kinds }: Pick<Station, "kinds">): boolean {
  return kinds.length === 1 && kinds[0] === "electric";
}

/** A station with unknown fuels may sell any fuel but electricity. */
export function maySellFuel({ kinds }: Station, fuelType: DispensedFuel): boolean {
  return kinds.length === 0 ? fuelType !== "electric" : kinds.includes(fuelType);
}

export function mayFillTank(station: Station, tank: Tank): boolean {
  return DISPENSED_FUELS.some((fuel) => getTank(fuel) === tank && maySellFuel(station, fuel));
}

export function getStationName(translate: Translate, station: Station): string {
  return (
    station.name ?? translate(isCharger(station) ? "stations.unnamedCharger" : "stations.unnamed")
  );
}

export function filterStationsWithin(
  stations: readonly Station[],
  { center, radiusM }: Circle,
): NearbyStation[] {
  return stations
    .map((station) => ({ ...station, distanceM: getDistanceM(center, station) }))
    .filter(({ distanceM }) => distanceM <= radiusM);
}

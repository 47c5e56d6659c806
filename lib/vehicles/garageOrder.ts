import { matchesSearch } from "@/lib/text/search";

export const GARAGE_SORTS = ["name", "recent", "odometer"] as const;
export type GarageSort = (typeof GARAGE_SORTS)[number];

interface SortableVehicle {
  name: string;
  make: string | null;
  plate: string | null;
  odometerKm: number;
  lastFillUpDate: string | null;
}

/** Numeric, so that "Van 2" precedes "Van 10". */
const collator = new Intl.Collator(undefined, { numeric: true, sensitivity: "base" });

const COMPARATORS: Record<GarageSort, (first: SortableVehicle, second: SortableVehicle) => number> =
  {
    name: (first, second) => collator.compare(first.name, second.name),
    recent: (first, second) =>
      collator.compare(second.lastFillUpDate ?? "", first.lastFillUpDate ?? ""),
    odometer: (first, second) => second.odometerKm - first.odometerKm,
  };

export function searchAndSortVehicles<Vehicle extends SortableVehicle>(
  vehicles: readonly Vehicle[],
  searchText: string,
  sort: GarageSort,
): Vehicle[] {
  return vehicles
    .filter(({ name, make, plate }) => matchesSearch(searchText, [name, make, plate]))
    .sort(COMPARATORS[sort]);
}

import type { Database } from "@/db/database";
import { findNewestReports, findRegionalPrice, type PriceFilter } from "@/db/priceReports";
import { findLastStoredStation, findStoredStations } from "@/db/stations";
import type { DispensedFuel, Tank } from "@/lib/fuel/fuelTypes";
import { type Bounds, type Circle, containsPoint, getEnclosingCircle } from "@/lib/geo/bounds";
import type { Coordinates } from "@/lib/geo/coordinates";
import { createListings, type StationListing } from "@/lib/stations/listings";
import { mergeStations } from "@/lib/stations/mergeStations";
import type { RegionalPrice } from "@/lib/stations/prices";
import {
  filterStationsWithin,
  mayFillTank,
  maySellFuel,
  type NearbyStation,
} from "@/lib/stations/station";
import type { Services } from "@/services/services";

import { loadStationCache, saveStationCache } from "./stationCache";

const SUGGESTION_RADIUS_M = 150;
/** The zoom limit, from the centre of the visible area to its corner. */
const MAX_SEARCH_RADIUS_M = 50_000;
/** The map adds a margin around the largest, which must stay within the zoom limit. */
const START_RADII_M = [1200, 3000, 7000, 15_000] as const;

type SearchContext = Pick<Services, "stationSource" | "keyValueStore" | "logError"> & {
  database: Database;
};

export interface AreaResults {
  /** "cached" means that the station source failed. "tooWide" has no listings. */
  status: "complete" | "cached" | "tooWide";
  listings: StationListing[];
  regionalPrice: RegionalPrice | null;
}

async function findBundledStations(context: SearchContext, circle: Circle) {
  try {
    return { bundled: await context.stationSource.findNearbyStations(circle), isCached: false };
  } catch (error) {
    context.logError(error);
    const cache = await loadStationCache(context);
    return { bundled: filterStationsWithin(cache?.stations ?? [], circle), isCached: true };
  }
}

async function findStations(context: SearchContext, circle: Circle) {
  const { bundled, isCached } = await findBundledStations(context, circle);
  const stations = mergeStations(findStoredStations(context.database, circle), bundled);
  return { stations, bundled, isCached };
}

/** What the map shows for `bounds`. Distances are measured from `position`. */
export async function searchArea(
  context: SearchContext,
  bounds: Bounds,
  filter: PriceFilter,
  position: Coordinates | null,
): Promise<AreaResults> {
  const circle = getEnclosingCircle(bounds);
  if (circle.radiusM > MAX_SEARCH_RADIUS_M) {
    return { status: "tooWide", listings: [], regionalPrice: null };
  }
  const { stations, bundled, isCached } = await findStations(context, circle);
  if (!isCached) await saveStationCache(context, circle.center, bundled);
  return {
    status: isCached ? "cached" : "complete",
    listings: createListings(
      stations.filter((station) => containsPoint(bounds, station)),
      { ...filter, position, reports: findNewestReports(context.database, circle, filter) },
    ),
    regionalPrice: findRegionalPrice(context.database, circle.center, filter),
  };
}

/**
 * The area on which the map opens: around `position`, else the last search, else a stored station,
 * and wide enough to show a station for `fuelType`. Null when there is none of the three.
 */
export async function findStartCircle(
  context: SearchContext,
  position: Coordinates | null,
  fuelType: DispensedFuel,
): Promise<Circle | null> {
  const origin =
    position ??
    (await loadStationCache(context))?.center ??
    findLastStoredStation(context.database);
  if (!origin) return null;
  const center = { latitude: origin.latitude, longitude: origin.longitude };
  for (const radiusM of START_RADII_M) {
    const { stations } = await findStations(context, { center, radiusM });
    if (stations.some((station) => maySellFuel(station, fuelType))) return { center, radiusM };
  }
  return { center, radiusM: START_RADII_M[0] };
}

/**
 * The nearest station for `tank` within 150 m. It never shows a prompt, and takes a new fix,
 * because the last known position can be that of an earlier stop.
 */
export async function findStationHere(
  context: SearchContext & Pick<Services, "location">,
  tank: Tank,
): Promise<NearbyStation | null> {
  const center = await context.location.getCurrentPosition();
  if (!center) return null;
  const { stations } = await findStations(context, { center, radiusM: SUGGESTION_RADIUS_M });
  return stations.find((station) => mayFillTank(station, tank)) ?? null;
}

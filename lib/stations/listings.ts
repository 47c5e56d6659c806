import type { LocalDate } from "@/lib/dates/localDate";
import type { DispensedFuel } from "@/lib/fuel/fuelTypes";
import { type Coordinates, getDistanceM } from "@/lib/geo/coordinates";

import { type PriceReport, rankCurrentPrices } from "./prices";
import { compareDistance, maySellFuel, type NearbyStation, type Station } from "./station";

export const STATION_ORDERS = ["nearest", "cheapest"] as const;
export type StationOrder = (typeof STATION_ORDERS)[number];

/** A station as the map and its list show it for one fuel. */
export interface StationListing extends Coordinates {
  station: Station;
  /** From the user's position or, without one, from the centre of the search. */
  distanceM: number;
  report: PriceReport | undefined;
  /** Null when `report` is missing, old or in another unit than the other stations'. */
  currentPrice: number | null;
  isCheapest: boolean;
}

interface ListingOptions {
  /** The newest report of `fuelType`, by station id. */
  reports: ReadonlyMap<string, PriceReport>;
  fuelType: DispensedFuel;
  position: Coordinates | null;
  today: LocalDate;
}

/** The `stations` that may sell `fuelType` or have a price for it, nearest first. */
export function createListings(
  stations: readonly NearbyStation[],
  { reports, fuelType, position, today }: ListingOptions,
): StationListing[] {
  const matches = stations.filter(
    (station) => maySellFuel(station, fuelType) || reports.has(station.id),
  );
  const ranked = rankCurrentPrices(
    matches.flatMap(({ id }) => reports.get(id) ?? []),
    today,
  );
  const currentReports = new Set(ranked);
  const lowestPrice = ranked[0]?.unitPrice;
  const hasPriceDifference = lowestPrice !== ranked.at(-1)?.unitPrice;

  return matches
    .map((station) => {
      const report = reports.get(station.id);
      const currentPrice = report && currentReports.has(report) ? report.unitPrice : null;
      return {
        station,
        latitude: station.latitude,
        longitude: station.longitude,
        distanceM: position ? getDistanceM(position, station) : station.distanceM,
        report,
        currentPrice,
        isCheapest: hasPriceDifference && currentPrice === lowestPrice,
      };
    })
    .sort(compareDistance);
}

/** Puts the listings with a current price first, cheapest first. The others keep their order. */
export function sortByPrice(listings: readonly StationListing[]): StationListing[] {
  const getSortKey = ({ currentPrice }: StationListing) => currentPrice ?? Number.MAX_VALUE;
  return [...listings].sort((first, second) => getSortKey(first) - getSortKey(second));
}

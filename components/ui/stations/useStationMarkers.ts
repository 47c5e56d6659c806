import { useMemo } from "react";

import { useLocalization } from "@/hooks/useLocalization";
import type { Localization } from "@/lib/format/localization";
import type { DispensedFuel } from "@/lib/fuel/fuelTypes";
import { type Cluster, clusterPoints } from "@/lib/geo/clusters";
import type { StationListing } from "@/lib/stations/listings";
import { getStationName } from "@/lib/stations/station";
import { joinDetails } from "@/lib/text/joinDetails";
import type { MapMarker } from "@/services/map";

import { getFuelIcon } from "./icons";

/** An old price is left off the map, where there is no room to say that it is old. */
function createMarker(
  { translate, formatter }: Localization,
  { center, items }: Cluster<StationListing>,
  fuelType: DispensedFuel,
): MapMarker {
  const [listing] = items;
  if (!listing || items.length > 1) {
    return {
      id: `cluster ${center.latitude} ${center.longitude}`,
      coordinates: center,
      clusterCount: items.length,
      accessibilityLabel: translate("stations.map.cluster", { count: items.length }),
    };
  }
  const { station, report, currentPrice, isCheapest } = listing;
  const label =
    report && currentPrice !== null
      ? formatter.formatUnitPrice(currentPrice, report.amountUnit)
      : undefined;
  return {
    id: station.id,
    coordinates: center,
    label,
    icon: label ? undefined : getFuelIcon(fuelType),
    isHighlighted: isCheapest,
    accessibilityLabel: joinDetails(getStationName(translate, station), label),
  };
}

/** The nearest of the cheapest stations keeps its own marker at every zoom. */
function clusterListings(
  listings: readonly StationListing[],
  zoom: number,
): Cluster<StationListing>[] {
  const cheapest = listings.find(({ isCheapest }) => isCheapest);
  const clusters = clusterPoints(
    listings.filter((listing) => listing !== cheapest),
    zoom,
  );
  return cheapest ? [...clusters, { center: cheapest, items: [cheapest] }] : clusters;
}

/** One marker for each station or cluster, with the listings that it stands for. */
export function useStationMarkers(
  listings: readonly StationListing[] | undefined,
  zoom: number,
  fuelType: DispensedFuel,
) {
  const localization = useLocalization();
  return useMemo(
    () =>
      clusterListings(listings ?? [], zoom).map((cluster) => ({
        ...createMarker(localization, cluster, fuelType),
        listings: cluster.items,
      })),
    [listings, zoom, fuelType, localization],
  );
}

import type { Circle } from "@/lib/geo/bounds";
import { filterStationsWithin, type Station } from "@/lib/stations/station";

/** Searches `state.stations` by brute force, and rejects while `state.isFailing` is set. */
export function createFakeStationSource(stations: Station[] = [], isFailing = false) {
  const state = { stations, isFailing };
  return {
    state,
    async findNearbyStations(circle: Circle) {
      if (state.isFailing) throw new Error("The fake station source is unavailable");
      return filterStationsWithin(state.stations, circle);
    },
    getAttribution: async () => "Invented stations, for development only.",
  };
}

import { listRecentDestinations } from "@/db/namedLocations";
import { findOpenTrip } from "@/db/openTrip";
import type { Trip } from "@/db/schema/trips";
import {
  findTripDefaults,
  getTrip,
  getTripTotals,
  hasSavedTrips,
  listConsumptionRates,
  listRegularTrips,
  listTripPage,
  type TripFilter,
} from "@/db/trips";
import { listTrackSegments } from "@/db/tripTracks";
import { getVehicle } from "@/db/vehicles";
import { toLocalDateTime } from "@/lib/dates/localDate";
import { getRecordedDurationMs } from "@/lib/trips/recording";
import type { TripInput } from "@/lib/trips/tripForm";

import { useServices } from "./useAppInstance";
import { useDatabaseQuery, usePagedQuery, useSnapshotQuery } from "./useDatabaseQuery";

export function useTripPages(filter: TripFilter) {
  return usePagedQuery(["trips", filter], (database, page) => listTripPage(database, filter, page));
}

export function useTripOverview(filter: TripFilter) {
  return useDatabaseQuery(["tripOverview", filter], (database) => ({
    hasTrips: hasSavedTrips(database),
    totals: getTripTotals(database, filter),
    regularTrips: listRegularTrips(database, filter.vehicleId),
  }));
}

export function useTripDetail(tripId: string) {
  return useDatabaseQuery(["tripDetail", tripId], (database) => ({
    trip: getTrip(database, tripId),
    segments: listTrackSegments(database, tripId),
  }));
}

export function useVehicleName(vehicleId: string): string | undefined {
  return useDatabaseQuery(
    ["vehicleName", vehicleId],
    (database) => getVehicle(database, vehicleId).name,
  ).data;
}

export function useConsumptionRates(vehicleId: string) {
  return (
    useDatabaseQuery(["consumptionRates", vehicleId], (database) =>
      listConsumptionRates(database, vehicleId),
    ).data ?? []
  );
}

export function useRecentDestinations() {
  return useDatabaseQuery(["recentDestinations"], listRecentDestinations);
}

export function useTripDefaults(vehicleId: string | undefined) {
  return useSnapshotQuery(["tripDefaults", vehicleId], (database) =>
    findTripDefaults(database, vehicleId),
  );
}

export interface TripFormSnapshot {
  stored: Trip | null;
  initialInput: TripInput;
}

/** What the trip form starts from. Null when there is no vehicle for a new trip. */
export function useTripFormSnapshot({
  tripId,
  vehicleId,
}: {
  tripId?: string;
  vehicleId?: string;
}) {
  const { clock } = useServices();
  return useSnapshotQuery(
    ["tripFormSnapshot", tripId, vehicleId],
    (database): TripFormSnapshot | null => {
      const now = clock.getNow();
      if (tripId === undefined) {
        const defaults = findTripDefaults(database, vehicleId);
        const blanks = {
          distanceKm: 0,
          durationMs: null,
          origin: null,
          destination: null,
          note: null,
        };
        return (
          defaults && {
            stored: null,
            initialInput: { ...defaults, ...blanks, date: toLocalDateTime(now) },
          }
        );
      }
      const stored = getTrip(database, tripId);
      const openTrip = findOpenTrip(database);
      if (openTrip?.tripId !== tripId) return { stored, initialInput: stored };
      const durationMs = getRecordedDurationMs(openTrip, now.getTime());
      return {
        stored,
        initialInput: { ...stored, durationMs, destination: openTrip.target?.name ?? null },
      };
    },
  );
}

import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";

import { findStartCircle, findStationHere, searchArea } from "@/commands/stationSearch";
import { listActiveVehiclesByUse } from "@/db/fuelSuggestions";
import { listStationReports } from "@/db/priceReports";
import { getStationDetail, listStationFillUps } from "@/db/stationDetail";
import { countUnusedImports } from "@/db/stations";
import type { DispensedFuel, Tank } from "@/lib/fuel/fuelTypes";
import type { Bounds } from "@/lib/geo/bounds";
import type { Coordinates } from "@/lib/geo/coordinates";
import type { Station } from "@/lib/stations/station";

import { useAppInstance, useServices } from "./useAppInstance";
import { useDatabaseQuery, usePagedQuery, useSnapshotQuery } from "./useDatabaseQuery";
import { useToday } from "./useToday";

export function useVehiclesByUse() {
  return useDatabaseQuery(["vehiclesByUse"], listActiveVehiclesByUse);
}

export function useStartCircle(position: Coordinates | null, fuelType: DispensedFuel) {
  const services = useServices();
  return useDatabaseQuery(["stationStartCircle", position, fuelType], (database) =>
    findStartCircle({ ...services, database }, position, fuelType),
  );
}

/** The data is null without `bounds`. */
export function useAreaResults(
  bounds: Bounds | null,
  fuelType: DispensedFuel,
  position: Coordinates | null,
) {
  const { services, database } = useAppInstance();
  const filter = { fuelType, today: useToday() };
  return useQuery({
    queryKey: ["stationArea", bounds, filter, position],
    queryFn: async () => bounds && searchArea({ ...services, database }, bounds, filter, position),
    placeholderData: (previousResults) => previousResults ?? undefined,
    enabled: useIsFocused(),
    // Each pan gives a new key and up to thousands of rows, which are not worth keeping or comparing.
    gcTime: 0,
    structuralSharing: false,
  });
}

/** Looked up once for each opening of a form. */
export function useStationHere(tank: Tank) {
  const services = useServices();
  return useSnapshotQuery(["stationHere", tank], (database) =>
    findStationHere({ ...services, database }, tank),
  );
}

export function useStationDetail(station: Station, fuelType: DispensedFuel) {
  const filter = { fuelType, today: useToday() };
  return useDatabaseQuery(["stationDetail", station, filter], (database) =>
    getStationDetail(database, station, filter),
  );
}

export function useStationReports(stationId: string) {
  const today = useToday();
  return usePagedQuery(["stationReports", stationId, today], (database, page) =>
    listStationReports(database, stationId, today, page),
  );
}

export function useStationFillUps(stationId: string) {
  return usePagedQuery(["stationFillUps", stationId], (database, page) =>
    listStationFillUps(database, stationId, page),
  );
}

export function useUnusedImportCount() {
  return useDatabaseQuery(["unusedStationImports"], countUnusedImports);
}

/** The credit line of the bundled set. Null in a build without one. */
export function useStationAttribution() {
  const { stationSource } = useServices();
  return useSnapshotQuery(["stationAttribution"], () => stationSource.getAttribution());
}

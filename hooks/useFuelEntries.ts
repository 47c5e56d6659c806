import type { Chain } from "@/db/fuelChain";
import { listFuelEntries } from "@/db/fuelEntries";
import { listRecentStations } from "@/db/fuelSuggestions";

import { useDatabaseQuery, usePagedQuery } from "./useDatabaseQuery";

export function useFuelEntries(vehicleId: string) {
  return usePagedQuery(["fuelEntries", vehicleId], (database, page) =>
    listFuelEntries(database, vehicleId, page),
  );
}

export function useRecentStations(chain: Chain) {
  return useDatabaseQuery(["recentStations", chain], (database) =>
    listRecentStations(database, chain),
  );
}

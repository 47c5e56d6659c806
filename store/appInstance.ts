import { QueryCache, QueryClient } from "@tanstack/react-query";

import { loadSettings } from "@/commands/settings";
import { finishInterruptedWrites } from "@/commands/startup";
import { recoverOpenTrip } from "@/commands/tripRecording";
import type { Database } from "@/db/database";
import type { NativeViews } from "@/services/nativeViews";
import type { Services } from "@/services/services";

import { createSettingsStore, type SettingsStore } from "./settingsStore";

/** All state of one running app. None of it is global, so a test can run several apps. */
export interface AppInstance {
  services: Services;
  nativeViews: NativeViews;
  database: Database;
  queryClient: QueryClient;
  settingsStore: SettingsStore;
}

function createQueryClient({ logError }: Services): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError: (error) => logError(error) }),
    // Queries read local data, which only commands change.
    defaultOptions: { queries: { networkMode: "always", staleTime: Infinity, retry: false } },
  });
}

export async function startAppInstance(
  services: Services,
  nativeViews: NativeViews,
): Promise<AppInstance> {
  const database = await services.openDatabase();
  await finishInterruptedWrites({ ...services, database });
  recoverOpenTrip({ ...services, database });
  return {
    services,
    nativeViews,
    database,
    queryClient: createQueryClient(services),
    settingsStore: createSettingsStore(services, await loadSettings(services)),
  };
}

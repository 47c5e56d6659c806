import { useEffect, useState } from "react";
import { AppState } from "react-native";

import { createFixHandler } from "@/commands/tripGuidance";
import { syncTracking } from "@/commands/tripTracking";

import { useAppInstance } from "./useAppInstance";
import { useCommand } from "./useCommand";
import { useErrorToast } from "./useErrorToast";
import { useLocalization } from "./useLocalization";
import { LIVE_TRIP_KEY } from "./useOpenTrip";

/** Records and guides the open trip, whichever screen is showing. Call it once, at the app's root. */
export function useTripTracking(): void {
  const { services, database, queryClient, settingsStore } = useAppInstance();
  const localization = useLocalization();
  const showErrorToast = useErrorToast();
  const runSyncTracking = useCommand(syncTracking);
  const [handleFixes] = useState(createFixHandler);

  // Not through useCommand, which would make every query stale once a second.
  useEffect(
    () =>
      services.location.subscribeToFixes(async (fixes) => {
        const { settings } = settingsStore.getState();
        await handleFixes({ ...services, ...localization, database, settings }, fixes).catch(
          showErrorToast,
        );
        if (AppState.currentState !== "background")
          void queryClient.invalidateQueries({ queryKey: [LIVE_TRIP_KEY] });
      }),
    [database, handleFixes, localization, queryClient, services, settingsStore, showErrorToast],
  );

  // The permission can change in the system settings, and Android starts tracking only in the foreground.
  useEffect(() => {
    const updateTracking = () => void runSyncTracking().catch(showErrorToast);
    updateTracking();
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") updateTracking();
    });
    return () => subscription.remove();
  }, [runSyncTracking, showErrorToast]);
}

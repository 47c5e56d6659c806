import { useIsFocused } from "@react-navigation/native";
import { useQuery, useQueryClient } from "@tanstack/react-query";

import { requestLocationPermission } from "@/commands/tripTracking";
import type { Coordinates } from "@/lib/geo/coordinates";
import { formatShortDistance, roundDistance } from "@/lib/geo/shortDistance";

import { useServices } from "./useAppInstance";
import { useCommand } from "./useCommand";
import { useLocalization } from "./useLocalization";
import { useSettings } from "./useSettings";

const POSITION_MAX_AGE_MS = 60_000;
const CURRENT_POSITION_KEY = ["currentPosition"];

/** `status` is undefined until it has been read. It is read again when the app returns to the foreground. */
export function useLocationPermission() {
  const { location } = useServices();
  const { data: status } = useQuery({
    queryKey: ["locationPermission"],
    queryFn: () => location.getPermissionStatus(),
  });
  return { status, requestPermission: useCommand(requestLocationPermission) };
}

/** The last known position, then a new one. Null while there is none. It never shows a prompt. */
export function useCurrentPosition(): Coordinates | null {
  const { location } = useServices();
  const isGranted = useLocationPermission().status === "granted";
  const options = {
    enabled: isGranted,
    staleTime: POSITION_MAX_AGE_MS,
    subscribed: useIsFocused(),
  };
  const lastKnown = useQuery({
    ...options,
    queryKey: ["lastKnownPosition"],
    queryFn: () => location.getLastKnownPosition(),
  });
  const current = useQuery({
    ...options,
    queryKey: CURRENT_POSITION_KEY,
    queryFn: () => location.getCurrentPosition(),
  });
  return isGranted ? (current.data ?? lastKnown.data ?? null) : null;
}

/** Returns a function that makes `useCurrentPosition` take a new fix. */
export function usePositionRefresh(): () => void {
  const queryClient = useQueryClient();
  return () => void queryClient.invalidateQueries({ queryKey: CURRENT_POSITION_KEY });
}

/** Returns a function that formats metres as a road sign would: 350 m, 1.2 km, 500 ft. */
export function useShortDistanceFormat(): (distanceM: number) => string {
  const localization = useLocalization();
  const { distanceUnit } = useSettings();
  return (distanceM) => formatShortDistance(localization, roundDistance(distanceM, distanceUnit));
}

import type { Coordinates } from "@/lib/geo/coordinates";
import type { Fix } from "@/lib/trips/trace";
import type { FixListener } from "@/services/location";
import type { PermissionStatus } from "@/services/permission";

interface FakeLocationState {
  permission: PermissionStatus;
  position: Coordinates | null;
  isTracking: boolean;
  mapsAppDestinations: Coordinates[];
}

/** A receiver that is driven through `state` and `emitFixes`. Its user accepts the permission prompt. */
export function createFakeLocation() {
  const listeners = new Set<FixListener>();
  const state: FakeLocationState = {
    permission: "undetermined",
    position: null,
    isTracking: false,
    mapsAppDestinations: [],
  };
  const getPosition = async () => (state.permission === "granted" ? state.position : null);

  return {
    state,
    getPermissionStatus: async () => state.permission,
    async requestPermission() {
      if (state.permission === "undetermined") state.permission = "granted";
      return state.permission;
    },
    getLastKnownPosition: getPosition,
    getCurrentPosition: getPosition,
    async startTracking() {
      state.isTracking = true;
    },
    async stopTracking() {
      state.isTracking = false;
    },
    subscribeToFixes(listener: FixListener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    openInMapsApp: async (destination: Coordinates) =>
      void state.mapsAppDestinations.push(destination),
    /** Delivers `fixes` only while tracking is on. */
    async emitFixes(fixes: Fix[]) {
      if (state.isTracking) await Promise.all([...listeners].map((listener) => listener(fixes)));
    },
  };
}

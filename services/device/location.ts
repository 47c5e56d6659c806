import * as Location from "expo-location";
import { defineTask, isTaskRegisteredAsync } from "expo-task-manager";
import { Linking, Platform } from "react-native";

import { recordFixes } from "@/commands/tripTracking";
import { themes } from "@/constants/theme";
import type { Fix } from "@/lib/trips/trace";

import type { FixListener, LocationService } from "../location";
import type { PermissionStatus } from "../permission";
import { openDeviceDatabase } from "./database";

const TASK_NAME = "trip-recording";
const FIX_INTERVAL_MS = 1000;

const listeners = new Set<FixListener>();
let lastTrackingChange = Promise.resolve();

/** Runs changes one at a time: stopping a task that another call has just stopped throws. */
function queueTrackingChange(applyChange: () => Promise<void>): Promise<void> {
  lastTrackingChange = lastTrackingChange.then(applyChange, applyChange);
  return lastTrackingChange;
}

function toPermissionStatus({
  granted,
  canAskAgain,
}: Location.LocationPermissionResponse): PermissionStatus {
  if (granted) return "granted";
  return canAskAgain ? "undetermined" : "denied";
}

/** iOS reports an unknown speed as a negative number, and fractions of a millisecond. */
function toFix({ timestamp, coords }: Location.LocationObject): Fix {
  const { latitude, longitude, accuracy, speed } = coords;
  return {
    latitude,
    longitude,
    timeMs: Math.round(timestamp),
    accuracyM: accuracy,
    speedMps: speed !== null && speed >= 0 ? speed : null,
  };
}

async function isPermissionGranted(): Promise<boolean> {
  return (await Location.getForegroundPermissionsAsync()).granted;
}

export const deviceLocation: LocationService = {
  getPermissionStatus: async () =>
    toPermissionStatus(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () =>
    toPermissionStatus(await Location.requestForegroundPermissionsAsync()),

  async getLastKnownPosition() {
    if (!(await isPermissionGranted())) return null;
    const location = await Location.getLastKnownPositionAsync();
    return location && toFix(location);
  },

  async getCurrentPosition() {
    if (!(await isPermissionGranted()) || !(await Location.hasServicesEnabledAsync())) return null;
    return toFix(
      await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.High,
        mayShowUserSettingsDialog: false,
      }),
    );
  },

  startTracking: ({ title, body }) =>
    queueTrackingChange(() =>
      Location.startLocationUpdatesAsync(TASK_NAME, {
        accuracy: Location.Accuracy.BestForNavigation,
        activityType: Location.ActivityType.AutomotiveNavigation,
        timeInterval: FIX_INTERVAL_MS,
        distanceInterval: 0,
        // The native default is true, and iOS does not resume after such a pause.
        pausesUpdatesAutomatically: false,
        showsBackgroundLocationIndicator: true,
        foregroundService: {
          notificationTitle: title,
          notificationBody: body,
          notificationColor: themes.light.colors.brand,
          killServiceOnDestroy: false,
        },
      }),
    ),

  stopTracking: () =>
    queueTrackingChange(async () => {
      if (await isTaskRegisteredAsync(TASK_NAME))
        await Location.stopLocationUpdatesAsync(TASK_NAME);
    }),

  subscribeToFixes(listener) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },

  async openInMapsApp({ latitude, longitude }) {
    const point = `${latitude.toFixed(6)},${longitude.toFixed(6)}`;
    await Linking.openURL(
      Platform.OS === "ios" ? `maps://?daddr=${point}&dirflg=d` : `geo:${point}?q=${point}`,
    );
  },
};

// At module scope: the system can start this task without mounting the app, and an event for an
// undefined task unregisters it.
defineTask<{ locations: Location.LocationObject[] }>(TASK_NAME, async ({ data, error }) => {
  if (error) throw new Error(`Task ${TASK_NAME} failed with code ${error.code}: ${error.message}`);
  // A negative accuracy marks an invalid position on iOS.
  const fixes = data.locations.map(toFix).filter(({ accuracyM }) => (accuracyM ?? 0) >= 0);
  if (listeners.size > 0) await Promise.all([...listeners].map((listener) => listener(fixes)));
  else await recordFixes({ database: await openDeviceDatabase(), location: deviceLocation }, fixes);
});

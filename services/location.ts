import type { Coordinates } from "@/lib/geo/coordinates";
import type { Fix } from "@/lib/trips/trace";

import type { PermissionStatus } from "./permission";

/** Batches can repeat, overlap and arrive out of order. */
export type FixListener = (fixes: Fix[]) => Promise<void>;

export interface LocationService {
  /** Never shows a prompt. */
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** The system's cached position, at once. Null without one, or without permission. */
  getLastKnownPosition(): Promise<Coordinates | null>;
  /** A new position, which can take seconds. Null without permission or with Location switched off. */
  getCurrentPosition(): Promise<Coordinates | null>;
  /**
   * Delivers a fix about every second, also with the screen off. Needs permission, and the app in
   * the foreground. Android shows `notification` meanwhile. Calling it again is harmless.
   */
  startTracking(notification: { title: string; body: string }): Promise<void>;
  stopTracking(): Promise<void>;
  /** Returns a function that unsubscribes. */
  subscribeToFixes(listener: FixListener): () => void;
  /** Hands `destination` to the phone's maps app. */
  openInMapsApp(destination: Coordinates): Promise<void>;
}

import type { Coordinates } from "@/lib/geo/coordinates";

export const TRIP_PURPOSES = ["business", "commute", "leisure"] as const;
export type TripPurpose = (typeof TRIP_PURPOSES)[number];

export type TripState = "recording" | "paused" | "saved";

export interface Destination extends Coordinates {
  name: string | null;
}

/** A trip that starts or ends this close to a named location takes its name. */
export const NAMED_LOCATION_RADIUS_M = 200;

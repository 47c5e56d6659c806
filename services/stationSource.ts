import type { Circle } from "@/lib/geo/bounds";
import type { NearbyStation } from "@/lib/stations/station";

/** The read-only stations that come with the app. A build can have none. */
export interface StationSource {
  /** In no particular order. */
  findNearbyStations(circle: Circle): Promise<NearbyStation[]>;
  /** The credit that the data's licence requires. Null without a set. */
  getAttribution(): Promise<string | null>;
}

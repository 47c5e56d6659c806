import type { Coordinates } from "@/lib/geo/coordinates";
import type { Route } from "@/lib/guidance/route";

export interface RoutePlanner {
  /** Resolves to null when routing is unavailable. */
  planRoute(origin: Coordinates, destination: Coordinates): Promise<Route | null>;
}

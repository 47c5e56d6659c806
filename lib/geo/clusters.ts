import Supercluster from "supercluster";

import type { Coordinates } from "./coordinates";

const TILE_SIZE_DP = 256;
/** About the width of a price marker. */
const CLUSTER_RADIUS_DP = 64;
/** From this zoom on, every point has its own marker. */
const UNCLUSTERED_ZOOM = 17;

export interface Cluster<Item> {
  center: Coordinates;
  items: Item[];
}

/** Groups the `items` whose markers would overlap at `zoom`. An item apart is a cluster of one. */
export function clusterPoints<Item extends Coordinates>(
  items: readonly Item[],
  zoom: number,
): Cluster<Item>[] {
  if (zoom >= UNCLUSTERED_ZOOM) return items.map((item) => ({ center: item, items: [item] }));

  const level = Math.floor(zoom);
  const index = new Supercluster<{ item: Item }, Record<never, never>>({
    minZoom: level,
    maxZoom: level,
    extent: TILE_SIZE_DP,
    radius: CLUSTER_RADIUS_DP / 2 ** (zoom - level),
  }).load(
    items.map((item) => ({
      type: "Feature",
      properties: { item },
      geometry: { type: "Point", coordinates: [item.longitude, item.latitude] },
    })),
  );
  return index.getClusters([-180, -90, 180, 90], level).map(({ geometry, properties }) => {
    const [longitude = 0, latitude = 0] = geometry.coordinates;
    return {
      center: { latitude, longitude },
      items:
        "item" in properties
          ? [properties.item]
          : index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties.item),
    };
  });
}

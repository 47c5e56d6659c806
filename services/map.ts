import type { IconName } from "@/constants/icons";
import type { Coordinates } from "@/lib/geo/coordinates";

/** What the camera frames. One point recentres the map; several are fitted. */
export interface MapFocus {
  points: readonly Coordinates[];
  /** The least distance to show from edge to edge. */
  minSpanM: number;
}

export interface MapPath {
  /** "primary" is drawn in the brand colour, and "muted" in grey. A map has one path of each at most. */
  variant: "primary" | "muted";
  segments: readonly Coordinates[][];
}

/** A bubble with a `label`, an `icon` or both; a numbered disc with `clusterCount`; otherwise a small ring. */
export interface MapMarker {
  id: string;
  coordinates: Coordinates;
  accessibilityLabel: string;
  label?: string;
  icon?: IconName;
  clusterCount?: number;
  isHighlighted?: boolean;
}

/** In degrees. `west` exceeds `east` across the antimeridian. */
export interface VisibleArea {
  west: number;
  south: number;
  east: number;
  north: number;
  /** Fractional. The world is 256 dp wide at zoom 0. */
  zoom: number;
}

/** A map that fills its parent. */
export interface MapViewProps {
  accessibilityLabel: string;
  /**
   * The camera moves whenever this is a new object, so keep it in state or memoize it.
   * After `onUserMove`, null leaves the camera where the user put it. Before it, null
   * gives the SVG map nothing to show.
   */
  focus: MapFocus | null;
  /** The heights that a banner and a sheet cover. The focus and the map's controls stay between them. */
  topPadding?: number;
  bottomPadding?: number;
  /** The user's position. */
  position?: Coordinates | null;
  /** Later paths are drawn on top. */
  paths?: readonly MapPath[];
  markers?: readonly MapMarker[];
  onMarkerPress?: (markerId: string) => void;
  onPress?: (coordinates: Coordinates) => void;
  /** The user has begun to pan or zoom. */
  onUserMove?: () => void;
  /** Reports the area between the paddings, each time the camera comes to rest. */
  onVisibleAreaChange?: (area: VisibleArea) => void;
}

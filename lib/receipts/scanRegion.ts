/** The part of a photo to read. Edges are fractions of the photo's size after its rotation. */
export interface ScanRegion {
  /** Clockwise, from 0 to 3, on top of the EXIF orientation. */
  quarterTurnCount: number;
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface Corner {
  horizontalEdge: "top" | "bottom";
  verticalEdge: "left" | "right";
}

export const FULL_REGION: ScanRegion = {
  quarterTurnCount: 0,
  left: 0,
  top: 0,
  right: 1,
  bottom: 1,
};

const MIN_SIZE = 0.12;

/** Moves `corner` by fractions of the photo, as far as the photo and the minimum size allow. */
export function moveCorner(
  region: ScanRegion,
  { horizontalEdge, verticalEdge }: Corner,
  offset: { x: number; y: number },
): ScanRegion {
  const limits = {
    left: { min: 0, max: region.right - MIN_SIZE },
    top: { min: 0, max: region.bottom - MIN_SIZE },
    right: { min: region.left + MIN_SIZE, max: 1 },
    bottom: { min: region.top + MIN_SIZE, max: 1 },
  };
  const moveEdge = (edge: keyof typeof limits, distance: number) =>
    Math.min(Math.max(region[edge] + distance, limits[edge].min), limits[edge].max);
  return {
    ...region,
    [verticalEdge]: moveEdge(verticalEdge, offset.x),
    [horizontalEdge]: moveEdge(horizontalEdge, offset.y),
  };
}

/** Turns the photo a quarter clockwise, keeping the same part of it selected. */
export function rotateRegion({
  quarterTurnCount,
  left,
  top,
  right,
  bottom,
}: ScanRegion): ScanRegion {
  return {
    quarterTurnCount: (quarterTurnCount + 1) % 4,
    left: 1 - bottom,
    top: left,
    right: 1 - top,
    bottom: right,
  };
}

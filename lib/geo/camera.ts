import {
  type Coordinates,
  getLongitudeScale,
  METRES_PER_DEGREE,
  wrapAngleDeg,
} from "./coordinates";

const TILE_SIZE = 256;
const MAX_LATITUDE = 85;
const MIN_ZOOM = 2;
const MAX_ZOOM = 18;

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** The Web Mercator point at the centre of a view. The world spans 0 to 1, and 256 dp at zoom 0. */
export interface Camera extends Point {
  zoom: number;
}

export interface Viewport extends Camera, Size {}

export function getWorldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

/** The zoom at which `worldSpan`, a fraction of the world's width, covers `length` dp. */
export function getZoom(length: number, worldSpan: number): number {
  return Math.log2(length / (TILE_SIZE * worldSpan));
}

function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** The shorter way round the world for a horizontal difference. */
function wrapWorldOffset(offsetX: number): number {
  return offsetX - Math.round(offsetX);
}

function toWorldPoint({ latitude, longitude }: Coordinates): Point {
  const latitudeRad = (clampValue(latitude, -MAX_LATITUDE, MAX_LATITUDE) * Math.PI) / 180;
  return { x: longitude / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(latitudeRad)) / (2 * Math.PI) };
}

export function toCoordinates({ x, y }: Point): Coordinates {
  return {
    latitude: (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI,
    longitude: wrapAngleDeg((x - 0.5) * 360),
  };
}

/** The length of the parallel through the world point `point`. */
function getWorldWidthM(point: Point): number {
  return 360 * METRES_PER_DEGREE * getLongitudeScale(toCoordinates(point).latitude);
}

export function getMetresPerDp(camera: Camera): number {
  return getWorldWidthM(camera) / getWorldSize(camera.zoom);
}

export function projectToScreen(viewport: Viewport, coordinates: Coordinates): Point {
  const { x, y } = toWorldPoint(coordinates);
  const worldSize = getWorldSize(viewport.zoom);
  return {
    x: wrapWorldOffset(x - viewport.x) * worldSize + viewport.width / 2,
    y: (y - viewport.y) * worldSize + viewport.height / 2,
  };
}

export function unprojectFromScreen(viewport: Viewport, { x, y }: Point): Coordinates {
  return toCoordinates(
    panCamera(viewport, { x: viewport.width / 2 - x, y: viewport.height / 2 - y }),
  );
}

/** Moves the map's content by `change` dp. */
export function panCamera({ x, y, zoom }: Camera, change: Point): Camera {
  const worldSize = getWorldSize(zoom);
  return { x: x - change.x / worldSize, y: clampValue(y - change.y / worldSize, 0, 1), zoom };
}

/** Magnifies by `scale` around `pivot`, given in dp from the view's centre. */
export function zoomCamera(camera: Camera, scale: number, pivot: Point): Camera {
  const zoom = clampValue(camera.zoom + Math.log2(scale), MIN_ZOOM, MAX_ZOOM);
  return panCamera({ ...panCamera(camera, { x: -pivot.x, y: -pivot.y }), zoom }, pivot);
}

/** The centre and size, in world units, of a box around `points` that spans at least `minSpanM`. */
export function getWorldBox(points: readonly Coordinates[], minSpanM: number): Point & Size {
  const [first, ...others] = points.map(toWorldPoint);
  if (!first) return { x: 0.5, y: 0.5, width: 1, height: 1 };
  const min = { ...first };
  const max = { ...first };
  for (const point of others) {
    const x = first.x + wrapWorldOffset(point.x - first.x);
    min.x = Math.min(min.x, x);
    max.x = Math.max(max.x, x);
    min.y = Math.min(min.y, point.y);
    max.y = Math.max(max.y, point.y);
  }
  const center = { x: (min.x + max.x) / 2, y: (min.y + max.y) / 2 };
  const minSpan = minSpanM / getWorldWidthM(center);
  return {
    ...center,
    width: Math.max(max.x - min.x, minSpan),
    height: Math.max(max.y - min.y, minSpan),
  };
}

/** The closest camera that shows `points`, and at least `minSpanM`, in an area of `size`. */
export function fitCamera(points: readonly Coordinates[], minSpanM: number, size: Size): Camera {
  const { x, y, width, height } = getWorldBox(points, minSpanM);
  return {
    x,
    y,
    zoom: Math.min(getZoom(size.width, width), getZoom(size.height, height), MAX_ZOOM),
  };
}

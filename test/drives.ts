import { type Coordinates, getLongitudeScale, METRES_PER_DEGREE } from "@/lib/geo/coordinates";
import { getLengthM, getPointAt, measurePoints } from "@/lib/guidance/route";
import type { Fix } from "@/lib/trips/trace";

const ORIGIN = { latitude: 53.33, longitude: -6.31 };

/** The point `eastM` and `northM` from a fixed origin. */
export function createPoint(eastM: number, northM: number): Coordinates {
  return {
    latitude: ORIGIN.latitude + northM / METRES_PER_DEGREE,
    longitude: ORIGIN.longitude + eastM / METRES_PER_DEGREE / getLongitudeScale(ORIGIN.latitude),
  };
}

export function createPath(...offsetsM: [east: number, north: number][]): Coordinates[] {
  return offsetsM.map(([eastM, northM]) => createPoint(eastM, northM));
}

/** One exact fix for each second of driving along `path`, including both of its ends. */
export function createDrive(path: readonly Coordinates[], startMs = 0, speedMps = 20): Fix[] {
  const points = measurePoints(path);
  return Array.from(
    { length: Math.ceil(Math.round(getLengthM(points)) / speedMps) + 1 },
    (_, index) => ({
      ...getPointAt(points, index * speedMps),
      timeMs: startMs + index * 1000,
      accuracyM: 5,
      speedMps,
    }),
  );
}

export function formatGpxPoint(
  tagName: string,
  { latitude, longitude }: Coordinates,
  content = "",
) {
  return `<${tagName} lat="${latitude}" lon="${longitude}">${content}</${tagName}>`;
}

export function formatGpxTrack(path: readonly Coordinates[], extensions = "") {
  return `<trk><trkseg>${path.map((point) => formatGpxPoint("trkpt", point)).join("")}${extensions}</trkseg></trk>`;
}

export function formatGpx(content: string) {
  return `<?xml version="1.0"?><gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">${content}</gpx>`;
}

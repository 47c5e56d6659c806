import { z } from "zod";

import { UserFacingError } from "@/lib/errors";
import type { DispensedFuel } from "@/lib/fuel/fuelTypes";
import { getWorldBox, toCoordinates } from "@/lib/geo/camera";
import type { Coordinates } from "@/lib/geo/coordinates";
import { isValidPosition } from "@/lib/geo/coordinateText";
import type { Translate } from "@/locales";

import { isCharger } from "../station";
import { parseKinds, type StationRecord } from "./stationRecord";

/** A feature without an amenity comes from another source than OpenStreetMap. */
const STATION_AMENITIES = ["fuel", "charging_station", ""];

const degreesSchema = z.union([z.number(), z.string().trim().min(1).transform(Number)]);
const vertexSchema = z
  .tuple([degreesSchema, degreesSchema], z.unknown())
  .transform(([longitude, latitude]) => ({ latitude, longitude }));

/** The vertices of a geometry of any depth, from a point to a multipolygon. */
const verticesSchema: z.ZodType<Coordinates[]> = z.union([
  vertexSchema.transform((vertex) => [vertex]),
  z.array(z.lazy(() => verticesSchema)).transform((parts) => parts.flat()),
]);

const featureSchema = z.object({
  id: z.union([z.string(), z.number()]).nullish(),
  properties: z.record(z.string(), z.unknown()).nullish(),
  geometry: z.object({ coordinates: verticesSchema }),
});

const collectionSchema = z.object({
  features: z.array(featureSchema.catch({ geometry: { coordinates: [] } })),
});

type Tags = Record<string, unknown>;

/** The value of the first of `keys` that has one, else empty text. */
function getTag(tags: Tags, ...keys: string[]): string {
  const values = keys.map((key) => tags[key]);
  return String(values.find((value) => value && typeof value !== "object") ?? "");
}

function getKinds(tags: Tags): DispensedFuel[] {
  if (tags.amenity === "charging_station") return ["electric"];
  if (tags.amenity !== "fuel") return parseKinds(JSON.stringify(tags.kinds ?? ""));
  const fuelKeys = Object.keys(tags).filter(
    (key) => key.startsWith("fuel:") && tags[key] === "yes",
  );
  const kinds = parseKinds(fuelKeys.join(" "));
  // A fuel station that lists only its charger also sells fuels, which are unknown.
  return isCharger({ kinds }) ? [] : kinds;
}

function getAddress(tags: Tags): string {
  const fullAddress = getTag(tags, "address", "addr:full");
  const street = getTag(tags, "addr:street", "addr:place");
  if (fullAddress || !street) return fullAddress;
  const streetLine = `${street} ${getTag(tags, "addr:housenumber")}`.trim();
  return [streetLine, getTag(tags, "addr:city")].filter(Boolean).join(", ");
}

function getCenter(vertices: Coordinates[]): Coordinates | null {
  if (!vertices.every(isValidPosition)) return null;
  return vertices.length > 1 ? toCoordinates(getWorldBox(vertices, 0)) : (vertices[0] ?? null);
}

function parseFeatures(bytes: Uint8Array, translate: Translate) {
  try {
    const text = new TextDecoder("utf-8", { fatal: true }).decode(bytes);
    return collectionSchema.parse(JSON.parse(text)).features;
  } catch (cause) {
    throw new UserFacingError(translate("stations.import.errors.notGeoJson"), { cause });
  }
}

export function readGeoJsonRecords(bytes: Uint8Array, translate: Translate): StationRecord[] {
  return parseFeatures(bytes, translate).map(({ id, properties, geometry }, index) => {
    const tags = properties ?? {};
    const isStation = STATION_AMENITIES.includes(getTag(tags, "amenity"));
    return {
      recordNumber: index + 1,
      id: String(id ?? getTag(tags, "@id", "id")),
      name: getTag(tags, "name", "brand", "operator"),
      address: getAddress(tags),
      kinds: getKinds(tags),
      position: isStation ? getCenter(geometry.coordinates) : null,
    };
  });
}

import { XMLParser } from "fast-xml-parser";
import { z } from "zod";

import { UserFacingError } from "@/lib/errors";
import type { Translate } from "@/locales";

const REPEATED_TAGS = new Set(["trk", "trkseg", "trkpt", "rte", "rtept", "rpt", "wpt", "segment"]);

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: "",
  removeNSPrefix: true,
  parseTagValue: false,
  jPath: false,
  attributeValueProcessor: (name, value) =>
    (name === "lat" || name === "lon") && value !== "" ? Number(value) : value,
  // Also enables numeric character references.
  htmlEntities: true,
  isArray: (name, _path, _isLeaf, isAttribute) => !isAttribute && REPEATED_TAGS.has(name),
});

/** An element whose children are all optional. The parser gives an empty element as a string. */
function defineContainer<Shape extends z.ZodRawShape>(shape: Shape) {
  return z.preprocess((value) => (typeof value === "object" ? value : {}), z.object(shape));
}

function defineList<Item extends z.ZodType>(item: Item) {
  return z.array(item).default([]);
}

function defineDegrees(limit: number) {
  return z.number().min(-limit).max(limit);
}

const text = z.string().catch("");
const position = z.object({ lat: defineDegrees(90), lon: defineDegrees(180) });

const describedPoint = position.extend({
  name: text,
  desc: text,
  cmt: text,
  sym: text,
  type: text,
  extensions: defineContainer({
    /** GraphHopper's turn code. */
    sign: text,
    /** BRouter's and OsmAnd's turn code. */
    turn: text,
    /** OsmAnd's index of the track point at which a leg starts. */
    trkpt_idx: text,
    /** Garmin's road geometry up to the next route point. */
    RoutePointExtension: defineContainer({ rpt: defineList(position) }),
  }),
});

const trackSegment = defineContainer({
  trkpt: defineList(position),
  extensions: defineContainer({
    /** OsmAnd's roads, each with its point count and the turn onto it. */
    route: defineContainer({
      segment: defineList(defineContainer({ turnType: text, length: text })),
    }),
  }),
});

const documentSchema = z.object({
  gpx: defineContainer({
    metadata: defineContainer({ name: text }),
    wpt: defineList(describedPoint),
    rte: defineList(defineContainer({ name: text, rtept: defineList(describedPoint) })),
    trk: defineList(defineContainer({ name: text, trkseg: defineList(trackSegment) })),
  }),
});

export type GpxDocument = z.output<typeof documentSchema>["gpx"];
export type GpxTrackSegment = z.output<typeof trackSegment>;
export type GpxPoint = z.output<typeof describedPoint>;

export function toGpxCoordinates({ lat, lon }: z.output<typeof position>) {
  return { latitude: lat, longitude: lon };
}

/** Reads the parts of a GPX 1.0 or 1.1 file that guidance uses. Throws UserFacingError. */
export function parseGpxDocument(xml: string, translate: Translate): GpxDocument {
  if (!/<(\w+:)?gpx[\s>/]/.test(xml)) throw new UserFacingError(translate("guidance.file.notGpx"));
  // The parser accepts unclosed elements, so a truncated file would give a shorter route.
  if (!/<\/(\w+:)?gpx\s*>/.test(xml))
    throw new UserFacingError(translate("guidance.file.incomplete"));

  let tree: unknown;
  try {
    tree = parser.parse(xml);
  } catch (error) {
    throw new UserFacingError(translate("guidance.file.damaged"), { cause: error });
  }
  const { data, error } = documentSchema.safeParse(tree);
  if (error) throw new UserFacingError(translate("guidance.file.badPoint"), { cause: error });
  return data.gpx;
}

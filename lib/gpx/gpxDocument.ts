import { z } from "zod";

import { UserFacingError } from "@/lib/errors";
import type { Translate } from "@/locales";

import { readXmlTree } from "./xmlTree";

/** An element whose children are all optional. The parser gives an empty element as a string. */
function defineContainer<Shape extends z.ZodRawShape>(shape: Shape) {
  return z.preprocess((value) => (typeof value === "object" ? value : {}), z.object(shape));
}

/** A list whose items ITEM_PARSERS has already parsed. */
function defineList<Item extends z.ZodType>() {
  return z.custom<z.output<Item>[]>().default([]);
}

function defineDegrees(limit: number) {
  return z.string().trim().min(1).transform(Number).pipe(z.number().min(-limit).max(limit));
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
    RoutePointExtension: defineContainer({ rpt: defineList<typeof position>() }),
  }),
});

/** An OsmAnd road, with its point count and the turn onto it. */
const road = defineContainer({ turnType: text, length: text });

const trackSegment = defineContainer({
  trkpt: defineList<typeof position>(),
  extensions: defineContainer({
    route: defineContainer({ segment: defineList<typeof road>() }),
  }),
});

const route = defineContainer({ name: text, rtept: defineList<typeof describedPoint>() });
const track = defineContainer({ name: text, trkseg: defineList<typeof trackSegment>() });

const documentSchema = defineContainer({
  metadata: defineContainer({ name: text }),
  wpt: defineList<typeof describedPoint>(),
  rte: defineList<typeof route>(),
  trk: defineList<typeof track>(),
});

/** Each list item is parsed as its element closes, which spreads the work over the slices. */
const ITEM_PARSERS = new Map<string, (element: unknown) => unknown>([
  ["wpt", describedPoint.parse],
  ["rte", route.parse],
  ["rtept", describedPoint.parse],
  ["rpt", position.parse],
  ["trk", track.parse],
  ["trkseg", trackSegment.parse],
  ["trkpt", position.parse],
  ["segment", road.parse],
]);

export type GpxDocument = z.output<typeof documentSchema>;
export type GpxTrackSegment = z.output<typeof trackSegment>;
export type GpxPoint = z.output<typeof describedPoint>;

export function toGpxCoordinates({ lat, lon }: z.output<typeof position>) {
  return { latitude: lat, longitude: lon };
}

/** Reads the parts of a GPX 1.0 or 1.1 file that guidance uses. Throws UserFacingError. */
export async function parseGpxDocument(xml: string, translate: Translate): Promise<GpxDocument> {
  if (!/<(\w+:)?gpx[\s>/]/.test(xml)) throw new UserFacingError(translate("guidance.file.notGpx"));
  const { gpx } = await readXmlTree(xml, ITEM_PARSERS).catch((error: unknown) => {
    if (!(error instanceof z.ZodError)) throw error;
    throw new UserFacingError(translate("guidance.file.badPoint"), { cause: error });
  });
  if (gpx === undefined) {
    const hasEndTag = /<\/(\w+:)?gpx\s*>/.test(xml);
    throw new UserFacingError(
      translate(hasEndTag ? "guidance.file.damaged" : "guidance.file.incomplete"),
    );
  }
  return documentSchema.parse(gpx);
}

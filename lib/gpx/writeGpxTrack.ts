import XMLBuilder from "fast-xml-builder";

import type { TrackPoint } from "@/lib/trips/trace";

const COORDINATE_DECIMALS = 5;

const builder = new XMLBuilder({ ignoreAttributes: false, attributeNamePrefix: "@", format: true });

/** XML 1.0 has no way to write these control characters. */
function removeControlCharacters(text: string): string {
  return text.replace(/[\u0000-\u0008\u000b\u000c\u000e-\u001f]/g, "");
}

interface GpxTrack {
  name: string;
  note: string | null;
  segments: TrackPoint[][];
}

/** A GPX 1.1 document with one track. */
export function writeGpxTrack({ name, note, segments }: GpxTrack): string {
  return builder.build({
    "?xml": { "@version": "1.0", "@encoding": "UTF-8" },
    gpx: {
      "@version": "1.1",
      "@creator": "Brim",
      "@xmlns": "http://www.topografix.com/GPX/1/1",
      trk: {
        name: removeControlCharacters(name),
        desc: note === null ? undefined : removeControlCharacters(note),
        trkseg: segments.map((points) => ({
          trkpt: points.map(({ latitude, longitude, timeMs }) => ({
            "@lat": latitude.toFixed(COORDINATE_DECIMALS),
            "@lon": longitude.toFixed(COORDINATE_DECIMALS),
            time: new Date(timeMs).toISOString(),
          })),
        })),
      },
    },
  });
}

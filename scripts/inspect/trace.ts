import { readFile } from "node:fs/promises";

import Papa from "papaparse";
import { z } from "zod";

import { type Fix, measureDistanceKm } from "@/lib/trips/trace";

import type { Inspector } from "./inspector";

const REQUIRED_COLUMNS = ["time", "lat", "lon"];
const DELIMITERS = [",", ";", "\t", "|"];
const ISO_TIME_PATTERN = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d:\d\d/i;
const MISSING_VALUE_PATTERN = /^(|-|n\/?a|nan|null|none)$/i;

const decimal = z
  .string()
  .min(1)
  .transform((text) => Number(text.replace(",", ".")))
  .pipe(z.number());
/** Receivers report an unknown accuracy or speed as a negative number. */
const measurement = z
  .union([
    z
      .string()
      .regex(MISSING_VALUE_PATTERN)
      .transform(() => null),
    decimal.transform((value) => (value < 0 ? null : value)),
  ])
  .default(null);

const rowSchema = z.object({
  time: z.string().regex(ISO_TIME_PATTERN).transform(Date.parse).pipe(z.number()),
  lat: decimal.pipe(z.number().min(-90).max(90)),
  lon: decimal.pipe(z.number().min(-180).max(180)),
  accuracy: measurement,
  speed: measurement,
});

function isHeader(cells: string[]): boolean {
  return REQUIRED_COLUMNS.every((name) => cells.some((cell) => cell.toLowerCase() === name));
}

function parseFix(header: string[], cells: string[], rowNumber: number): Fix {
  const row = Object.fromEntries(header.map((name, index) => [name.toLowerCase(), cells[index]]));
  const { data, error } = rowSchema.safeParse(row);
  if (error) {
    const column = String(error.issues[0]?.path[0]);
    const expected = column === "time" ? "an ISO 8601 time with seconds" : "a number in range";
    throw new Error(`Row ${rowNumber}: ${column} is "${row[column] ?? ""}"; expected ${expected}`);
  }
  return {
    timeMs: data.time,
    latitude: data.lat,
    longitude: data.lon,
    accuracyM: data.accuracy,
    speedMps: data.speed,
  };
}

/** Reads CSV with the columns time, lat and lon, and optionally accuracy (m) and speed (m/s). */
export function parseTrace(text: string): Fix[] {
  for (const delimiter of DELIMITERS) {
    const rows = Papa.parse<string[]>(text.replace(/\r\n?/g, "\n"), {
      delimiter,
      transform: (cell) => cell.trim(),
    }).data;
    const headerIndex = rows.findIndex(isHeader);
    const header = rows[headerIndex];
    if (!header) continue;
    return rows.flatMap((cells, index) =>
      index > headerIndex && cells.some(Boolean) && !isHeader(cells)
        ? parseFix(header, cells, index + 1)
        : [],
    );
  }
  throw new Error(
    `No header row has the columns ${REQUIRED_COLUMNS.join(", ")}; expected UTF-8 CSV`,
  );
}

export const inspectTrace: Inspector = async (filePath) => {
  const fixes = parseTrace(await readFile(filePath, "utf8"));
  return { distanceKm: Number(measureDistanceKm(fixes).toFixed(3)) };
};

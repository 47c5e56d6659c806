import { readFile, stat } from "node:fs/promises";
import path from "node:path";

import { readRouteFile } from "@/commands/gpxFiles";
import { getLengthM } from "@/lib/guidance/route";
import { createI18n } from "@/locales";

import type { Inspector } from "./inspector";

/** `stepCount` includes the arrival. */
export const inspectRoute: Inspector = async (filePath) => {
  const { points, steps } = await readRouteFile(
    { fileStore: { readBytes: (uri) => readFile(uri) }, translate: createI18n().t },
    { uri: filePath, name: path.basename(filePath), sizeBytes: (await stat(filePath)).size },
  );
  return { distanceKm: Math.round(getLengthM(points)) / 1000, stepCount: steps.length };
};

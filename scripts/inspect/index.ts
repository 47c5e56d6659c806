import { parseArgs } from "node:util";

import { z } from "zod";

import { getDefaultUnitSettings } from "@/lib/settings/unitSettings";
import { DISTANCE_UNITS, VOLUME_UNITS } from "@/lib/units/units";
import { createLocale } from "@/test/context";

import { inspectImport } from "./import";
import type { InspectOptions, Inspector } from "./inspector";
import { inspectReceipt } from "./receipt";
import { inspectRoute } from "./route";
import { inspectTrace } from "./trace";

const INSPECTORS: Record<string, Inspector> = {
  import: inspectImport,
  trace: inspectTrace,
  route: inspectRoute,
  receipt: inspectReceipt,
};

const USAGE = `Usage: npm run -s inspect -- ${Object.keys(INSPECTORS).join("|")} FILE... [--locale TAG] [--distance-unit ${DISTANCE_UNITS.join("|")}] [--volume-unit ${VOLUME_UNITS.join("|")}]`;

const flagsSchema = z.object({
  locale: z.string().optional(),
  "distance-unit": z.enum(DISTANCE_UNITS).optional(),
  "volume-unit": z.enum(VOLUME_UNITS).optional(),
});

/** Units default to those of `--locale`; without it, to kilometres and litres. */
function getOptions(flags: z.infer<typeof flagsSchema>): InspectOptions {
  const locale = createLocale(flags.locale ?? "en");
  const defaults = getDefaultUnitSettings(locale);
  const distanceUnit = flags["distance-unit"] ?? defaults.distanceUnit;
  const volumeUnit = flags["volume-unit"] ?? defaults.volumeUnit;
  return { locale, settings: { ...defaults, distanceUnit, volumeUnit } };
}

/** Runs the app's own readers on files, and prints one JSON line for each. */
async function inspectFiles(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      locale: { type: "string" },
      "distance-unit": { type: "string" },
      "volume-unit": { type: "string" },
    },
  });
  const [kind = "", ...filePaths] = positionals;
  const inspectFile = INSPECTORS[kind];
  const flags = flagsSchema.safeParse(values);
  if (!inspectFile || filePaths.length === 0 || !flags.success) {
    console.error(USAGE);
    process.exit(2);
  }

  for (const filePath of filePaths) {
    try {
      console.log(JSON.stringify(await inspectFile(filePath, getOptions(flags.data))));
    } catch (error) {
      console.log(
        JSON.stringify({ error: error instanceof Error ? error.message : String(error) }),
      );
      process.exitCode = 1;
    }
  }
}

void inspectFiles();

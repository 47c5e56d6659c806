import { createHash } from "node:crypto";
import { mkdir, readdir, readFile, rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { parseArgs } from "node:util";
import { gunzipSync } from "node:zlib";

import { writeStationSet } from "@/db/stationSet";
import { readStationFile } from "@/lib/stations/file/readStationFile";
import { createI18n } from "@/locales";
import { openSqlJsConnection } from "@/test/fakes/sqlJsConnection";

const USAGE =
  "Usage: npm run build:stations -- FILE [--attribution TEXT] [--output-directory PATH]";
const SET_NAME_PATTERN = /^stations_[0-9a-f]+\.db$/;

/** Replaces the set in `outputDirectory`, and returns the path of the new one. */
async function replaceSetFile(outputDirectory: string, bytes: Uint8Array): Promise<string> {
  await mkdir(outputDirectory, { recursive: true });
  for (const fileName of await readdir(outputDirectory)) {
    if (SET_NAME_PATTERN.test(fileName)) await rm(path.join(outputDirectory, fileName));
  }
  const version = createHash("sha256").update(bytes).digest("hex").slice(0, 12);
  const outputPath = path.join(outputDirectory, `stations_${version}.db`);
  await writeFile(outputPath, bytes);
  return outputPath;
}

/** Builds the bundled station set from a CSV or GeoJSON file, which may be gzipped. */
async function buildStationSet(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      attribution: { type: "string", default: "© OpenStreetMap contributors (ODbL 1.0)" },
      "output-directory": { type: "string", default: path.join(__dirname, "../assets/stations") },
    },
  });
  const [inputPath] = positionals;
  if (inputPath === undefined || positionals.length > 1) throw new Error(USAGE);

  const content = await readFile(inputPath);
  const inputBytes = inputPath.endsWith(".gz") ? gunzipSync(content) : content;
  const { stations, warning } = readStationFile(inputBytes, createI18n().t, Infinity);
  if (warning) console.warn(warning);

  const connection = await openSqlJsConnection();
  writeStationSet(connection, stations, values.attribution);
  const bytes = connection.exportBytes();
  const outputPath = await replaceSetFile(values["output-directory"], bytes);
  console.log(`${outputPath}: ${stations.length} stations, ${(bytes.length / 1e6).toFixed(1)} MB`);
  console.log(`Attribution (set with --attribution): ${values.attribution}`);
}

buildStationSet().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});

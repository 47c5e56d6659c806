import assert from "node:assert/strict";
import { readFileSync, statSync } from "node:fs";
import path from "node:path";

import { findFiles, OUTPUT_DIRECTORY, runTool } from "./runTool";

const DEVELOPMENT_SOURCE_PATTERN =
  /^\/?(dev|test|e2e|scripts)\/|node_modules\/(sql|tesseract)\.js\//;

/** Exports the Hermes bundles and checks that no development code is in them. */
export function checkBundles(): void {
  // The Hermes compiler has no Linux build for Arm.
  const hasCompiler = process.platform !== "linux" || process.arch === "x64";
  runTool([
    "expo",
    "export",
    "-p",
    "android",
    "-p",
    "ios",
    "--source-maps",
    ...(hasCompiler ? [] : ["--no-bytecode"]),
  ]);

  for (const platform of ["android", "ios"]) {
    const [mapPath] = findFiles(path.join(OUTPUT_DIRECTORY, "_expo/static/js", platform), ".map");
    assert.ok(mapPath, `The ${platform} export has no source map`);
    const { sources }: { sources: string[] } = JSON.parse(readFileSync(mapPath, "utf8"));
    assert.ok(
      sources.some((source) => /^\/?app\/App\.tsx$/.test(source)),
      `${mapPath} does not list app/App.tsx`,
    );
    assert.deepEqual(
      sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
      [],
    );

    const sizeMegabytes = statSync(mapPath.replace(/\.map$/, "")).size / 1e6;
    console.log(
      `${platform} bundle: ${sizeMegabytes.toFixed(1)} MB, ${sources.length} modules, no development code`,
    );
  }
}

import assert from "node:assert/strict";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { findFiles, runTool } from "./runTool";

const PREBUILD_INPUTS = ["package.json", "app.config.ts", "assets", "modules", "plugins"];

function checkAutolinking(): void {
  for (const platform of ["android", "apple"]) {
    const linkedModules = runTool([
      "expo-modules-autolinking",
      "resolve",
      "--platform",
      platform,
      "--json",
    ]);
    for (const configPath of findFiles("modules", "expo-module.config.json")) {
      const classNames: string[] =
        JSON.parse(readFileSync(configPath, "utf8"))[platform]?.modules ?? [];
      for (const className of classNames) {
        assert.ok(
          linkedModules.includes(className),
          `${className} is not autolinked on ${platform}`,
        );
      }
    }
  }
}

/** Generates both native projects in a temporary copy, which leaves android/ and ios/ untouched. */
export function checkNativeProjects(): void {
  const projectDirectory = mkdtempSync(path.join(tmpdir(), "brim-prebuild-"));
  try {
    for (const input of PREBUILD_INPUTS)
      cpSync(input, path.join(projectDirectory, input), { recursive: true });
    symlinkSync(
      path.resolve("node_modules"),
      path.join(projectDirectory, "node_modules"),
      "junction",
    );
    runTool(["expo", "prebuild", "--no-install"], projectDirectory);

    const manifest = readFileSync(
      path.join(projectDirectory, "android/app/src/main/AndroidManifest.xml"),
      "utf8",
    );
    assert.match(manifest, /android:allowBackup="false"/);
    assert.match(manifest, /android:dataExtractionRules=/);
  } finally {
    rmSync(projectDirectory, { recursive: true });
  }
  checkAutolinking();
  console.log("prebuild and autolinking: both platforms pass");
}

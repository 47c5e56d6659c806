import assert from "node:assert/strict";
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { dependencies } from "@/package.json";

import { checkAndroidPermissions, checkIosPermissions } from "./permissions";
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

function listLibraryManifests(): string[] {
  const packageManifests = Object.keys(dependencies).map(
    (name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`,
  );
  return [...packageManifests.filter(existsSync), ...findFiles("modules", "AndroidManifest.xml")];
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

    const manifestPath = path.join(projectDirectory, "android/app/src/main/AndroidManifest.xml");
    assert.match(
      readFileSync(manifestPath, "utf8"),
      /android:allowBackup="false".*android:dataExtractionRules=/,
    );
    checkAndroidPermissions([manifestPath, ...listLibraryManifests()]);
    checkIosPermissions(path.join(projectDirectory, "ios/Brim"));
  } finally {
    rmSync(projectDirectory, { recursive: true });
  }
  checkAutolinking();
  console.log("prebuild, permissions and autolinking: both platforms pass");
}

import { execFileSync } from "node:child_process";
import { readdirSync } from "node:fs";
import path from "node:path";

export const OUTPUT_DIRECTORY = path.resolve("dist");

/** Runs a command of an installed package and returns its standard output. */
export function runTool(args: string[], workingDirectory = "."): string {
  return execFileSync("npx", ["--no-install", ...args], {
    cwd: workingDirectory,
    encoding: "utf8",
    maxBuffer: Infinity,
    stdio: ["ignore", "pipe", "inherit"],
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
}

export function findFiles(directory: string, suffix: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: "utf8" })
    .filter((filePath) => filePath.endsWith(suffix))
    .map((filePath) => path.join(directory, filePath));
}

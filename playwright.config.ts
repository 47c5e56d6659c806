import { existsSync } from "node:fs";
import path from "node:path";

import { defineConfig, type Project } from "@playwright/test";

const PORT = Number(process.env.E2E_PORT ?? 4310);

/** CHROMIUM_PATH, else the first Chromium or Chrome on PATH, else Playwright's own build. */
function findChromium(): string | undefined {
  const searchPath: string = process.env.PATH ?? "";
  const candidates = searchPath
    .split(path.delimiter)
    .flatMap((directory) =>
      ["chromium", "chromium-browser", "google-chrome"].map((name) => path.join(directory, name)),
    );
  return process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
}

function defineScreenshotProject(width: number, height: number, fontScale = 1): Project {
  const name = fontScale === 1 ? `${width}` : `${width}-large-text`;
  return {
    name: `screenshots-${name}`,
    testDir: "e2e/screens",
    metadata: { outputDirectory: `screenshots/${name}`, fontScale },
    use: { viewport: { width, height }, deviceScaleFactor: 2 },
  };
}

export default defineConfig({
  fullyParallel: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    actionTimeout: 20_000,
    locale: "en-IE",
    timezoneId: "Europe/Dublin",
    viewport: { width: 390, height: 844 },
    contextOptions: { reducedMotion: "reduce" },
    launchOptions: { executablePath: findChromium(), args: ["--enable-unsafe-swiftshader"] },
  },
  projects: [
    { name: "e2e", testDir: "e2e" },
    { name: "bench", testDir: "e2e", testMatch: "*.bench.ts" },
    defineScreenshotProject(390, 844),
    defineScreenshotProject(320, 640),
    defineScreenshotProject(360, 760, 1.3),
  ],
  webServer: {
    command: `npm run export --workspace brim-dev-browser && sirv dev/dist --dev --quiet --host 127.0.0.1 --port ${PORT}`,
    port: PORT,
    timeout: 900_000,
    reuseExistingServer: !process.env.CI,
  },
});

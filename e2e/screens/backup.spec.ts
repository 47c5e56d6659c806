import { readFileSync } from "node:fs";

import { test } from "../fixtures";

test("backup and restore", async ({ app, page }) => {
  await app.openApp();
  for (const name of ["Settings", /^Backup/]) await app.pressControl(name);
  await app.captureState("backup");
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    app.pressControl("Back up now"),
  ]);
  const file = {
    name: "backup.zip",
    mimeType: "application/zip",
    buffer: readFileSync(await download.path()),
  };

  for (const name of [
    "Back",
    "Back",
    /^Blue Hatch/,
    "Edit vehicle",
    "Delete vehicle",
    "Delete",
    "Settings",
    /^Restore a backup/,
  ])
    await app.pressControl(name);
  await app.captureState("restore");
  await app.chooseFile("Choose backup file", { ...file, buffer: file.buffer.subarray(0, 5000) });
  await app.expectText(/damaged or incomplete/);
  await app.captureState("restore-refused");
  await app.chooseFile("Choose backup file", file);
  await app.expectText(/is intact/);
  await app.captureState("restore-confirmation");
  await app.pressControl("Replace everything");
  await app.expectText("Blue Hatch");
});

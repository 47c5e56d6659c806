import { DRIVVO_FILE, FUELIO_FILE } from "../../test/importFiles";
import { type AppDriver, expect, test } from "../fixtures";

const SPREADSHEET = [
  "Our fuel log",
  "Car,Date,Clock,Pumped,Paid,Weather",
  ...["10000", "10480", "10990", "1147", "11950", "13100", ""].map(
    (odometer, index) =>
      `Grandad's Land Rover Defender 110 County,01/0${index + 1}/2026,${odometer},4${index}.5,17636${index}.25,Rain`,
  ),
  "Total,,,304.5,1234542.75,",
];

function chooseCsv(app: AppDriver, name: string, lines: string[]) {
  const file = { name, mimeType: "text/csv", buffer: Buffer.from(lines.join("\n")) };
  return app.chooseFile(/^Choose (a|another) file/, file);
}

test("importing into an empty garage", async ({ app, page }) => {
  await app.openApp("scenario=empty");
  await app.pressControl("Continue");
  await app.pressControl("Import from another app");
  await app.captureState("import-start");

  await chooseCsv(app, "notes.txt", ["Buy milk"]);
  await app.expectText("Couldn't read this file");
  await app.captureState("import-refused");

  await chooseCsv(app, "vehicle-1-sync.csv", FUELIO_FILE);
  await app.expectText("Ready to import");
  await app.captureState("import-preview");
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, 2000);
  await app.captureState("import-skipped");
  await app.pressControl("Import 6 records");
  await app.expectText("6 records imported");
  await app.captureState("import-done");

  await app.pressControl("Settings");
  await app.findControl(/^Import from another app/).scrollIntoViewIfNeeded();
  await app.captureState("import-settings");
  await app.pressControl(/^Import from another app/);
  await chooseCsv(app, "vehicle-1-sync.csv", FUELIO_FILE);
  await app.expectText("Nothing new to import");
  await app.captureState("import-nothing-new");

  await chooseCsv(app, "drivvo.csv", DRIVVO_FILE);
  await app.pressControl(/^Change vehicle/);
  await app.captureState("import-target");
});

test("correcting a spreadsheet's columns", async ({ app, page }) => {
  await app.openApp("scenario=empty");
  await app.pressControl("Continue");
  await app.pressControl("Import from another app");
  await chooseCsv(app, "fuel log.csv", SPREADSHEET);
  await app.expectText("A column is needed for: Fuel amount");
  await app.captureState("import-columns");
  await app.pressControl(/^Fuel amount:/);
  await app.captureState("import-column-options");
  await app.pressControl("Pumped");
  await app.pressControl(/^Odometer:/);
  await app.pressControl("Clock");
  await app.pressControl("Use these columns");

  await app.expectText("Which comes first in its dates?");
  await app.captureState("import-questions");
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, 620);
  await app.captureState("import-vehicle");
  await page.mouse.wheel(0, 2000);
  await app.captureState("import-problems");
});

test("exporting", async ({ app, page }) => {
  await app.openApp();
  await app.pressControl("Settings");
  const download = page.waitForEvent("download");
  await app.pressControl(/^Export for spreadsheets/);
  expect((await download).suggestedFilename()).toMatch(/^Brim-export-.*\.zip$/);
});

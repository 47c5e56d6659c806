import { readFileSync } from "node:fs";

import { addDays, toLocalDate } from "@/lib/dates/localDate";

import { expect, test } from "./fixtures";
import { drawPaperPhoto } from "./photos";

const toPastDate = (dayCount: number) => addDays(toLocalDate(new Date()), -dayCount);
const HISTORY = [
  "Vehicle,Date,Odometer (km),Litres,Total",
  `Blue Hatch,${toPastDate(40)},10000,40,60`,
  `Blue Hatch,${toPastDate(20)},10500,40,60`,
];

test("one owner's figures agree across every feature and survive a restore", async ({
  app,
  page,
}) => {
  async function pressControls(...names: (string | RegExp)[]) {
    for (const name of names) await app.pressControl(name);
  }
  const report = page.locator("iframe[title=Report]");

  await test.step("import a history and set a reminder", async () => {
    await app.openApp("scenario=empty");
    await pressControls("Continue", "Import from another app");
    await app.chooseFile("Choose a file", {
      name: "log.csv",
      mimeType: "text/csv",
      buffer: Buffer.from(HISTORY.join("\n")),
    });
    await pressControls("Import 2 records", "Reminders", "Add reminder", "Oil change");
    await app.fillFields({ Distance: "900" });
    await pressControls("Save reminder", "Turn on notifications", "Back");
  });

  await test.step("a scanned fill-up makes the reminder fire", async () => {
    await pressControls("Fuel", /^Scan receipt/);
    await app.chooseFile("Take a photo", await drawPaperPhoto(page, ["30.00 L", "TOTAL 53.70"]));
    await app.pressControl("Read receipt");
    await app.expectText("3 fields scanned");
    await app.fillFields({ Odometer: "11000" });
    await app.pressControl("Save fill-up");
    // Once in the garage and once in the notification.
    await expect(page.getByText("Oil change in 400 km")).toHaveCount(2);
  });

  await test.step("logging the service resets it", async () => {
    await pressControls(/^Reminders/, "Log service: Oil change");
    await app.fillFields({ Odometer: "11000", Labor: "76.30" });
    await pressControls("Save service", "Back");
    await app.expectText("Oil change in 900 km");
  });

  await test.step("record a trip with a room open", async () => {
    await pressControls(
      "Intercom",
      "Create room",
      "Continue",
      "Hide room",
      "Trips",
      "Start a trip",
      "Start recording",
    );
    await expect(app.findControl("Hold to talk")).toBeVisible();
    await app.expectText(/^0\.2/);
    await app.captureState("trip-recorder-with-room");
    await pressControls("Stop and save", "Back");
  });

  await test.step("report a price", async () => {
    await pressControls("Stations", "Petrol", /^Northgate/, "Report price");
    await app.fillFields({ Price: "1.79" });
    await pressControls("Save price", "Back");
    await app.expectText("Petrol around here");
  });

  await test.step("both reports have the screen's figures", async () => {
    await app.pressControl("Analytics");
    await app.expectText("€250.00");
    await pressControls("Reports", "Create and share PDF");
    await expect(report).toHaveAttribute("srcdoc", /€250\.00.*1,000 km.*€0\.25/);
    await pressControls(/^Health report/, "Create and share PDF");
    await expect(report).toHaveAttribute("srcdoc", /11,000 km.*7\.0 L\/100km/);
    await pressControls("Back", "Garage");
  });

  await test.step("switch to miles, back up, delete the vehicle and restore", async () => {
    await pressControls(
      "Settings",
      /^Units and currency/,
      "Miles",
      "US gallons",
      "Back",
      /^Backup/,
    );
    const [download] = await Promise.all([
      page.waitForEvent("download"),
      app.pressControl("Back up now"),
    ]);
    await pressControls("Back", "Back", /^Blue Hatch/, "Edit vehicle", "Delete vehicle");
    await app.expectText(/3 fill-ups, 1 service, 1 trip, 1 reminder, 1 photo/);
    await pressControls("Delete", "Restore a backup");
    await app.chooseFile("Choose backup file", {
      name: "backup.zip",
      mimeType: "application/zip",
      buffer: readFileSync(await download.path()),
    });
    await pressControls("Replace everything", /^Blue Hatch/);
    await app.expectText("33.6 mpg");
    await app.expectText("6,835 mi");
  });
});

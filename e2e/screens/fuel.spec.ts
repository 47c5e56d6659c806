import type { Page } from "@playwright/test";

import { test } from "../fixtures";
import { drawPaperPhoto } from "../photos";

async function readLastOdometer(page: Page) {
  const hint = await page.getByText(/^Last: /).innerText();
  return Number(hint.split(" ")[1].replace(",", ""));
}

test("fuel form", async ({ app, page }) => {
  await app.openApp();
  await app.pressControl(/^Blue Hatch/);
  await app.pressControl("Add fill-up");
  const lastOdometer = await readLastOdometer(page);
  await app.captureState("fuel-form-new");

  await app.fillFields({ Odometer: String(lastOdometer - 100), Amount: "60" });
  await app.pressControl("Save fill-up");
  await app.expectText(/Too low/);
  await app.captureState("fuel-form-errors");

  await app.fillFields({ Odometer: String(lastOdometer + 900), Amount: "30", Price: "179.9" });
  await app.expectText("Did you miss logging one?");
  await app.captureState("fuel-form-unlogged");
  await app.pressControl("Save fill-up");
  await app.captureState("fuel-form-price-check");
  await app.pressControl("Cancel");

  await app.fillFields({ Odometer: String(lastOdometer + 450), Price: "1.79" });
  await app.captureState("fuel-form-filled");
  await app.pressControl(/Station$/);
  await app.captureState("fuel-form-stations");
  await app.pressControl("Northgate");

  await app.pressControl("Add a photo");
  await app.chooseFile(
    "Take a photo",
    await drawPaperPhoto(page, ["NORTHGATE", "30.00 L", "TOTAL 53.70"]),
  );
  await app.findControl("View photo 1").scrollIntoViewIfNeeded();
  await app.captureState("fuel-form-photo");
  await app.pressControl("View photo 1");
  await app.captureState("photo-viewer");
  await app.pressControl("Close");
  await app.pressControl("Close");
  await app.expectText("Discard your changes?");
  await app.captureState("fuel-form-discard");
  await app.pressControl("Discard changes");
  await app.expectText("Average efficiency");
});

test("editing a charge with the camera denied", async ({ app }) => {
  await app.openApp("scenario=denied");
  await app.pressControl(/^Model 3/);
  await app.captureState("vehicle-detail-ev");
  await app
    .findControl(/kWh · €/)
    .first()
    .click();
  await app.captureState("fuel-form-ev");
  await app.pressControl(/^Vehicle:/);
  await app.captureState("fuel-form-vehicles");
  await app.pressControl("Model 3");
  await app.pressControl("Add a photo");
  await app.pressControl("Take a photo");
  await app.expectText("Camera access is off");
  await app.captureState("fuel-form-camera-denied");
});

import type { Page } from "@playwright/test";

import { type AppDriver, expect, test } from "../fixtures";
import { drawPaperPhoto } from "../photos";

async function openFuelForm(app: AppDriver, query = "") {
  await app.openApp(query);
  await app.pressControl(/^Blue Hatch/);
  await app.pressControl("Add fill-up");
}

async function takePhoto(app: AppDriver, page: Page) {
  await app.pressControl(/^Scan receipt/);
  const photo = await drawPaperPhoto(page, ["CITY FUEL", "30.00 L x 1.790", "TOTAL 53.70"]);
  await app.chooseFile("Take a photo", photo);
}

async function dragCorner(page: Page, name: string, offsetX: number, offsetY: number) {
  const corner = page.getByRole("slider", { name });
  await corner.hover();
  const { x, y, width, height } = await corner.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + offsetX, y + height / 2 + offsetY, { steps: 5 });
  await page.mouse.up();
  await expect(corner).not.toHaveAttribute("aria-valuenow", "0");
}

test("receipt scan", async ({ app, page }) => {
  await openFuelForm(app);
  await app.captureState("receipt-start");

  await takePhoto(app, page);
  await dragCorner(page, "Top left corner", 16, 40);
  await dragCorner(page, "Bottom right corner", -60, -120);
  await app.captureState("receipt-crop");

  await app.pressControl("Read receipt");
  await app.expectText("3 fields scanned");
  await app.captureState("receipt-scanned");

  await app.pressControl("Confirm");
  await app.fillFields({ Amount: "28" });
  await app.pressControl(/^Scan receipt/);
  await app.captureState("receipt-source");
  await app.pressControl("Use the attached photo");
  await app.pressControl("Read receipt");
  await app.expectText("Replace what you entered?");
  await app.captureState("receipt-conflict");
});

test("unreadable receipt", async ({ app, page }) => {
  await openFuelForm(app);
  await takePhoto(app, page);
  await app.pressControl("Rotate");
  await app.captureState("receipt-crop-rotated");

  await app.pressControl("Read receipt");
  await app.captureState("receipt-reading");
  await app.expectText("Couldn't read receipt");
  await app.captureState("receipt-unread");
});

test("camera denied for a scan", async ({ app }) => {
  await openFuelForm(app, "scenario=denied");
  await app.pressControl(/^Scan receipt/);
  await app.pressControl("Take a photo");
  await app.expectText("Camera access is off");
  await app.captureState("receipt-denied");
});

test("draft restored after a restart behind the camera", async ({ app, page }) => {
  await openFuelForm(app);
  await app.fillFields({ Amount: "28" });
  await app.pressControl(/^Scan receipt/);
  await Promise.all([page.waitForEvent("filechooser"), app.pressControl("Take a photo")]);

  await app.openApp();
  await app.expectText("Your entry is back");
  await app.captureState("receipt-restored");
});

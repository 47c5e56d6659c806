import type { Page } from "@playwright/test";

import { COMMUTE_PATH, traceStreets } from "@/dev/sample/town";
import { formatGpx, formatGpxPoint, formatGpxTrack } from "@/test/drives";

import { type AppDriver, expect, test } from "../fixtures";

/** Moves the clock on, so that the replayed drive catches up in one batch. */
async function skipSeconds(page: Page, seconds: number) {
  await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + seconds * 1000);
}

async function openRecorder(app: AppDriver, query = "") {
  await app.openApp(query);
  await app.pressControl("Trips");
  await app.pressControl("Start a trip");
}

async function chooseRoute(app: AppDriver, content: string) {
  await app.pressControl(/^Add a destination/);
  await app.chooseFile(/^Follow a GPX route/, {
    name: "sunday-tour.gpx",
    mimeType: "application/gpx+xml",
    buffer: Buffer.from(formatGpx(content)),
  });
}

test("trip history", async ({ app }) => {
  await app.openApp();
  await app.pressControl(/^Blue Hatch/);
  await app.pressControl("Trips");
  await app.captureState("vehicle-detail-trips");
  await app.pressControl("Back");

  await app.pressControl("Trips");
  await app.captureState("trips");
  await app
    .findControl(/^Office to Airport/)
    .first()
    .click();
  await app.captureState("trip-detail");
  await app.pressControl("Edit trip");
  await app.captureState("trip-form-edit");
  await app.pressControl("Delete trip");
  await app.pressControl("Delete");

  await app.pressControl("Add by hand");
  await app.pressControl("Save trip");
  await app.expectText("Enter the distance");
  await app.captureState("trip-form-errors");
});

test("filters without a match", async ({ app }) => {
  await app.openApp();
  await app.pressControl("Trips");
  await app.pressControl("Leisure");
  await app.pressControl(/^Vehicle:/);
  await app.pressControl("Blue Hatch");
  await app.expectText("No trips match");
  await app.captureState("trips-no-results");
  await app.pressControl("Mileage claim");
  await app.captureState("mileage-claim-empty");
});

test("mileage claim", async ({ app }) => {
  await app.openApp();
  await app.pressControl("Trips");
  await app.pressControl("Mileage claim");
  await app.pressControl("Last month");
  await app.captureState("mileage-claim-no-rate");
  await app.pressControl("Set your rate");
  await app.pressControl("Second rate past a distance");
  await app.fillFields({ Rate: "0.45", "Distance per tax year": "700", "Second rate": "0.25" });
  await app.captureState("mileage-rates");
  await app.pressControl("Save rate");
  await app.expectText(/at €0\.25/);
  await app.captureState("mileage-claim");
});

test("no trips", async ({ app }) => {
  await app.openApp("scenario=empty");
  await app.pressControl("Continue");
  await app.pressControl("Trips");
  await app.captureState("trips-empty");
  await app.pressControl("Start a trip");
  await app.captureState("trip-recorder-no-vehicle");
  await app.pressControl("Add vehicle");
  await app.fillFields({ Name: "Airport Long Wheelbase Refrigerated Van 1" });
  await app.pressControl("Save vehicle");
  await app.pressControl("Start a trip");
  await app.expectText("Allow location");
  await app.captureState("trip-recorder-permission");
});

test("recording with a planned route", async ({ app, page }) => {
  await openRecorder(app);
  await app.captureState("trip-recorder-setup");
  await app.pressControl(/^Add a destination/);
  await app.captureState("trip-recorder-destinations");
  await app.pressControl(/^Office \d/);
  await app.expectText(/5 turns/);
  await app.captureState("trip-recorder-route");

  await app.pressControl("Start recording");
  await app.expectText("Turn right onto Mill Road");
  await skipSeconds(page, 78);
  await app.expectText("Turn left onto Station Street");
  await app.captureState("trip-recorder-guidance");

  await page.mouse.move(160, 200);
  await page.mouse.down();
  await page.mouse.move(220, 260, { steps: 6 });
  await page.mouse.up();
  await app.captureState("trip-recorder-panned");
  await app.pressControl("Recentre the map");

  await app.pressControl("Pause");
  await app.captureState("trip-recorder-paused");
  await app.pressControl("Resume");
  await app.pressControl("Back");
  await app.pressControl("Garage");
  await app.captureState("garage-open-trip");
  await app.pressControl(/^Recording a trip/);
  await app.pressControl("Stop and save");
  await app.expectText("From Home");
  await app.captureState("trip-detail-saved");
});

test("recording without a planner", async ({ app, page }) => {
  await openRecorder(app, "scenario=offline");
  await page
    .getByRole("img", { name: /^Map of your position/ })
    .click({ position: { x: 250, y: 90 } });
  await app.expectText("Routing is unavailable");
  await app.captureState("trip-recorder-routing-unavailable");
  await app.pressControl("Start recording");
  await app.expectText(/^Recording$/);
  await skipSeconds(page, 30);
  await app.expectText(/^0\.[45]$/);
  await app.captureState("trip-recorder-direction");
  await app.pressControl("Discard trip");
  await app.captureState("trip-recorder-discard");
});

test("following a GPX route", async ({ app, page }) => {
  await openRecorder(app, "scenario=offline");
  await chooseRoute(app, formatGpxPoint("wpt", COMMUTE_PATH[0]));
  await app.expectText(/only waypoints/);
  await app.captureState("trip-recorder-file-refused");

  // prettier-ignore
  await chooseRoute(app, formatGpxTrack(traceStreets([[0, 0], [0, 3], [-4, 3]])));
  await app.expectText("sunday-tour.gpx");
  await app.pressControl("Start recording");
  await app.expectText("Turn left");
  await skipSeconds(page, 72);
  await app.expectText("Off route");
  await app.captureState("trip-recorder-off-route");
});

test("reopening the app after it was killed", async ({ app, page }) => {
  await openRecorder(app);
  await app.pressControl("Start recording");
  await app.expectText(/^Recording$/);
  await skipSeconds(page, 150);
  await app.expectText(/^2\.\d$/);
  await app.captureState("trip-recorder-recording");

  await page.goto("about:blank");
  await skipSeconds(page, 3600);
  await app.openApp();
  await app.pressControl(/^Trip paused/);
  await app.expectText("Recording stopped when Brim was closed");
  await expect(app.findControl("Resume")).toBeVisible();
  await app.captureState("trip-recorder-interrupted");
});

for (const [signal, status] of Object.entries({
  none: "Waiting for GPS",
  weak: "Weak GPS signal",
})) {
  test(`recording with signal ${signal}`, async ({ app }) => {
    await openRecorder(app, `gps=${signal}`);
    await app.pressControl("Start recording");
    await app.expectText(status);
    await app.captureState(`trip-recorder-signal-${signal}`);
  });
}

test("recording with location denied", async ({ app }) => {
  await openRecorder(app, "scenario=denied");
  await app.captureState("trip-recorder-denied");
  await app.pressControl("Start without location");
  await app.captureState("trip-recorder-timing");
  await app.pressControl("Stop and save");
  await app.fillFields({ Distance: "18.4" });
  await app.captureState("trip-form-finish");
  await app.pressControl("Save trip");
  await app.findControl(/18\.4/).first().click();
  await app.captureState("trip-detail-manual");
});

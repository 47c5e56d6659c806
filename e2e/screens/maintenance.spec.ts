import { expect, test } from "../fixtures";

test("reminders", async ({ app }) => {
  await app.openApp();
  await app.pressControl(/^Reminders/);
  await app.captureState("reminders");
  await app.pressControl("Add reminder");
  await app.pressControl("Save reminder");
  await app.captureState("reminder-form-errors");
  await app.pressControl("All vehicles");
  await app.pressControl("More");
  await app.captureState("service-types");
  await app.pressControl("Air filter");
  await app.fillFields({ Distance: "20000", Months: "24" });
  await app.pressControl("Save 3 reminders");
  await app.captureState("reminder-permission");
  await app.pressControl("Not now");
  await app.pressControl("Service history");
  await app.captureState("service-history");
  await app.fillFields({ "Search parts, workshops or notes": "clutch" });
  await app.captureState("service-history-no-results");
});

test("reminders with notifications denied", async ({ app }) => {
  await app.openApp("scenario=denied");
  await app.pressControl(/^Reminders/);
  await app.expectText("Notifications are off");
  await app.captureState("reminders-denied");
});

test("service and expense forms", async ({ app }) => {
  await app.openApp();
  await app.pressControl(/^Blue Hatch/);
  await app.pressControl("Service");
  await app.captureState("vehicle-service-tab");
  await app.pressControl(/^Brake check, Tire rotation/);
  await app.captureState("service-form");
  await app.pressControl("Close");
  await app.pressControl("Add expense");
  await app.fillFields({ Cost: "14.50" });
  await app.captureState("expense-form");
});

test("document vault", async ({ app }) => {
  await app.openApp();
  await app.pressControl("Vault");
  await app.captureState("vault");
  await app.pressControl(/^Personal License/i);
  await app.captureState("document-detail");
  await app.pressControl("Show full screen");
  await app.captureState("document-viewer");
  await app.pressControl("Close");
  await app.pressControl("Renew");
  await app.captureState("document-renewal");
  for (const name of ["Close", "Edit document", "Delete document", "Delete", /Parking permit/])
    await app.pressControl(name);
  await app.captureState("document-without-photos");
});

test("a new vehicle's empty states", async ({ app }) => {
  await app.openApp("scenario=empty");
  for (const name of ["Continue", "Add vehicle", "Scooter"]) await app.pressControl(name);
  await app.fillFields({ Name: "Commuter" });
  for (const name of ["Save vehicle", "Vault"]) await app.pressControl(name);
  await app.captureState("vault-empty");
  for (const name of ["Back", "Reminders"]) await app.pressControl(name);
  await app.captureState("reminders-empty");
  for (const name of ["Back", /^Commuter/, "Service"]) await app.pressControl(name);
  await app.captureState("vehicle-service-empty");
});

test("switching a vehicle's tab keeps the scroll position", async ({ app }) => {
  await app.openApp();
  await app.pressControl(/^Blue Hatch/);
  await app.expectText(/ L · €/);
  const serviceTab = app.findControl("Service").last();
  await serviceTab.evaluate((tab) => tab.scrollIntoView());
  const expectedBox = await serviceTab.boundingBox();

  await serviceTab.click({ delay: 200 });

  await app.expectText("All types");
  await expect.poll(() => serviceTab.boundingBox()).toEqual(expectedBox);
});

import { test } from "../fixtures";

test("first run and the first vehicle", async ({ app }) => {
  await app.openApp("scenario=empty");
  await app.captureState("first-run");
  await app.pressControl(/Currency/);
  await app.captureState("first-run-currency");
  await app.fillFields({ Search: "euro" });
  await app.pressControl("Euro");
  await app.pressControl("Continue");
  await app.expectText("Add your first vehicle");
  await app.captureState("garage-empty");

  await app.pressControl("Add vehicle");
  await app.pressControl("Save vehicle");
  await app.expectText("Give the vehicle a name");
  await app.captureState("vehicle-form-error");
  await app.pressControl(/Choose a make/);
  await app.fillFields({ Search: "be" });
  await app.captureState("vehicle-form-makes");
  await app.pressControl("Mercedes-Benz");
  await app.pressControl("CNG");
  await app.fillFields({ Name: "Taxi", "Starting odometer": "10000" });
  await app.captureState("vehicle-form-two-fuels");
  await app.pressControl("Save vehicle");
  await app.expectText("Vehicle saved");
  await app.captureState("garage-new-vehicle");
  await app.pressControl(/Taxi/);
  await app.expectText("No fill-ups yet");
  await app.captureState("vehicle-detail-empty");
});

test("garage and vehicle detail", async ({ app }) => {
  await app.openApp();
  await app.expectText("Blue Hatch");
  await app.captureState("garage");
  await app.pressControl(/^Blue Hatch/);
  await app.captureState("vehicle-detail");
  await app.pressControl("Update odometer");
  await app.fillFields({ Odometer: "90000" });
  await app.pressControl("Save reading");
  await app.captureState("odometer-jump");
  await app.pressControl("Yes, it's right");
  await app.pressControl("Update odometer");
  await app.captureState("odometer-form");
  await app.pressControl("Close");
  await app.pressControl("Edit vehicle");
  await app.pressControl("Delete vehicle");
  await app.expectText(/73 fill-ups/);
  await app.captureState("vehicle-delete");
  await app.pressControl("Cancel");
  await app.pressControl("Archive this vehicle");
  await app.pressControl("Save vehicle");
  await app.pressControl("Back");
  await app.pressControl("Show");
  await app.findControl(/^Blue Hatch/).scrollIntoViewIfNeeded();
  await app.captureState("garage-archived");
});

test("settings", async ({ app }) => {
  await app.openApp();
  await app.pressControl("Settings");
  await app.captureState("settings");
  await app.pressControl(/Units and currency/);
  await app.captureState("settings-units");
  await app.pressControl("Back");
  await app.pressControl(/About Brim/);
  await app.captureState("settings-about");
  await app.pressControl("Back");
  await app.pressControl(/Payment methods/);
  await app.captureState("settings-payment-methods");
  await app.pressControl("Add payment method");
  await app.captureState("settings-payment-method-add");
});

test("recovery screen", async ({ app }) => {
  app.expectedErrors.push(/unable to open database file/);
  await app.openApp("scenario=broken");
  await app.expectText("Brim ran into a problem");
  await app.captureState("recovery");
});

test.describe("in rupees", () => {
  test.use({ locale: "en-IN" });

  test("fleet garage", async ({ app }) => {
    await app.openApp("scenario=fleet");
    await app.expectText("Vehicles");
    await app.captureState("garage-fleet");
    await app.fillFields({ "Search name, make or plate": "tractor" });
    await app.captureState("garage-fleet-no-results");
    await app.fillFields({ "Search name, make or plate": "ford" });
    await app.captureState("garage-fleet-search");
    await app.pressControl(/^Airport/);
    await app.captureState("vehicle-detail-fleet");
  });
});

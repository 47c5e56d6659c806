import { expect, test } from "../fixtures";

test("analytics and reports", async ({ app, page }) => {
  await app.openApp();
  await app.pressControl("Analytics");
  await app.expectText("Monthly spend");
  await app.captureState("analytics");
  await page.getByText("Price paid").evaluate((heading) => heading.scrollIntoView());
  await page.getByTestId("cost-ring").click({ position: { x: 55, y: 8 } });
  await expect(page.getByTestId("cost-ring").locator("..")).toContainText("Other");
  await app.captureState("analytics-spend");
  for (const name of [/^Vehicle:/, "All vehicles"]) await app.pressControl(name);
  await app.captureState("analytics-all-vehicles");
  await app.pressControl("Compare vehicles");
  await app.pressControl("Efficiency");
  await app.captureState("analytics-comparison");
  await app.pressControl(/^Model 3/);
  await app.pressControl("All time");
  await app.captureState("analytics-ev");
  await app.pressControl("Custom");
  await app.captureState("analytics-custom-period");
  await app.pressControl(/^From:/);
  await page
    .locator("input[type=date]")
    .fill(new Date().toLocaleDateString("sv", { timeZone: "Europe/Dublin" }));
  await app.pressControl("Done");
  await app.pressControl("Use these dates");
  await app.expectText("Nothing in this period");
  await app.captureState("analytics-empty");
  await app.pressControl("Reports");
  await app.captureState("reports-empty");
  await app.pressControl("1 year");
  await app.captureState("reports");
});

test("analytics of a two-fuel vehicle with one interval", async ({ app }) => {
  await app.openApp("scenario=empty");
  for (const name of ["Continue", "Analytics"]) await app.pressControl(name);
  await app.captureState("analytics-no-vehicle");
  for (const name of ["Add vehicle", "LPG"]) await app.pressControl(name);
  await app.fillFields({ Name: "Taxi" });
  for (const name of ["Save vehicle", "Garage"]) await app.pressControl(name);
  for (const [fuel, odometer] of [
    ["Petrol", "1000"],
    ["LPG", "1000"],
    ["LPG", "1400"],
  ]) {
    for (const name of ["Fuel", fuel]) await app.pressControl(name);
    await app.fillFields({ Odometer: odometer, Amount: "40", Total: "38" });
    await app.pressControl("Save fill-up");
  }
  await app.pressControl("Analytics");
  await app.expectText("10.0 L/100km");
  await app.captureState("analytics-one-point");
});

test.describe("in rupees", () => {
  test.use({ locale: "en-IN" });

  test("fleet analytics", async ({ app }) => {
    await app.openApp("scenario=fleet");
    for (const name of ["Analytics", "All time"]) await app.pressControl(name);
    await app.expectText("Spend over time");
    await app.captureState("analytics-fleet");
    await app.pressControl("Compare vehicles");
    await app.expectText("No. 1");
    await app.captureState("analytics-fleet-comparison");
    await app.pressControl("Reports");
    await app.expectText(/A PDF holds up to/);
    await app.captureState("reports-too-long");
  });
});

import { test } from "./fixtures";

test("a new vehicle is still there after a reload", async ({ app, page }) => {
  await app.openApp("scenario=empty");
  await app.pressControl("Continue");
  await app.pressControl("Add vehicle");
  await app.fillFields({ Name: "Blue Hatch", "Starting odometer": "10000" });
  await app.pressControl("Save vehicle");
  await page.getByText("Vehicle saved").waitFor();
  await page.getByText("Vehicle saved").waitFor({ state: "hidden" });

  await app.openApp("scenario=empty");

  await app.expectText("10,000 km · Petrol");
});

import { type AppDriver, test } from "../fixtures";

async function openStations(app: AppDriver, query = "") {
  await app.openApp(query);
  await app.pressControl("Stations");
}

function chooseCsv(app: AppDriver, content: string) {
  return app.chooseFile("Choose a file", {
    name: "stations.csv",
    mimeType: "text/csv",
    buffer: Buffer.from(content),
  });
}

test("stations map", async ({ app }) => {
  await app.openApp();
  await app.expectText(/typical for/);
  await app.captureState("weather");
  await app.pressControl("Stations");
  await app.pressControl("Petrol");
  await app.expectText("Petrol around here");
  await app.captureState("stations");
  await app.pressControl("Cheapest");
  await app.pressControl("Expand the list");
  await app.captureState("stations-list");
  await app.pressControl("Show the map");
  await app.pressControl(/stations\. Zoom in$/);
  await app.captureState("stations-cluster");
  await app.pressControl("Electric");
  await app.expectText("No stations here");
  await app.captureState("stations-empty");
  await app.pressControl("Recentre the map");
  await app.expectText("Electric around here");
  await app.captureState("stations-electric");
});

test("stations on the first run", async ({ app }) => {
  await app.openApp("scenario=empty");
  await app.pressControl("Continue");
  await app.pressControl("Stations");
  await app.expectText("No stations yet");
  await app.captureState("stations-first-run");
  await app.pressControl("Allow location");
  await app.expectText("No recent prices");
  await app.captureState("stations-no-prices");
});

test("the zoom limit", async ({ app }) => {
  await openStations(app);
  for (let step = 0; step < 6; step++) await app.pressControl("Zoom out");
  await app.expectText("Zoom in to see stations");
  await app.captureState("stations-zoom-limit");
});

test("station detail and a price report", async ({ app, page }) => {
  await openStations(app);
  await app.pressControl("Petrol");
  await app.pressControl(/^Northgate/);
  await app.captureState("station-detail");
  await app.pressControl("Report price");
  await app.pressControl("Save price");
  await app.expectText("Enter the price");
  await app.fillFields({ Price: "17.9" });
  await app.captureState("station-report");
  await app.pressControl("Save price");
  await app.captureState("station-report-unusual");
  await app.pressControl("Change the price");
  await app.fillFields({ Price: "1.79" });
  await app.pressControl("Save price");
  await app.expectText("€1.790");
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, 500);
  await app.captureState("station-history");
  await app.pressControl("Your fill-ups");
  await app.captureState("station-fill-ups");
});

test("an own station", async ({ app }) => {
  await openStations(app);
  await app.pressControl("Petrol");
  await app.pressControl("Add station");
  await app.pressControl("Save station");
  await app.expectText("Enter a name");
  await app.captureState("station-form");
  await app.fillFields({ Name: "Corner Pump" });
  await app.pressControl("Save station");
  await app.pressControl(/^Corner Pump/);
  await app.captureState("station-detail-new");
  await app.pressControl("Start trip here");
  await app.captureState("station-trip");
  await app.pressControl("Back");
  await app.pressControl("Back");
  await app.pressControl("Garage");
  await app.pressControl(/^Blue Hatch/);
  await app.pressControl("Add fill-up");
  await app.findControl("Use this station").scrollIntoViewIfNeeded();
  await app.captureState("station-suggestion");
});

test("saving the station of a fill-up", async ({ app }) => {
  await app.openApp();
  await app.pressControl(/^Blue Hatch/);
  await app.pressControl("Add fill-up");
  await app.pressControl(/Station$/);
  await app.fillFields({ "Search or type a name": "Corner Pump" });
  await app.pressControl("Use “Corner Pump”");
  await app.findControl("Save this station").scrollIntoViewIfNeeded();
  await app.captureState("station-save-offer");
  await app.pressControl("Save this station");
  await app.expectText("Station saved");
});

test("importing stations", async ({ app }) => {
  await openStations(app);
  await app.pressControl("Petrol");
  await app.pressControl("Import stations");
  await app.captureState("station-import");
  await chooseCsv(app, "date,odometer\n2027-01-01,100");
  await app.expectText(/no “lat” and “lon”/);
  await app.captureState("station-import-refused");
  await chooseCsv(
    app,
    "name,lat,lon\nHarbour Fuels,60.17,24.94\nPark Pumps,60.175,24.95\nNowhere,,",
  );
  await app.expectText("2 stations added");
  await app.captureState("station-import-done");
  await app.pressControl("Show on the map");
  await app.expectText("Harbour Fuels");
});

test("stations and weather offline", async ({ app }) => {
  app.expectedErrors.push(/station source is unavailable/);
  await app.openApp("scenario=offline");
  await app.expectText(/^Last updated/);
  await app.captureState("weather-cached");
  await app.pressControl("Stations");
  await app.expectText(/the last results/);
  await app.captureState("stations-offline");
});

test("stations and weather with location denied", async ({ app }) => {
  await app.openApp("scenario=denied");
  await app.expectText("Driving tips for the season");
  await app.captureState("weather-offer");
  await app.pressControl("Stations");
  await app.expectText(/^Location is off/);
  await app.captureState("stations-denied");
});

import { fireEvent, screen } from "@testing-library/react-native";

import { saveStation } from "@/commands/stations";
import { getEnclosingBounds } from "@/lib/geo/bounds";

import { createTestContext } from "../context";
import { createPoint } from "../drives";
import { addVehicle } from "../records";
import { fillFields, flushUpdates, pressControl, renderApp } from "../renderApp";
import { addReport, createStation } from "../stationRecords";

const cityFuel = createStation("City Fuel", 800);

let context;
let vehicleId;
beforeEach(async () => {
  context = await createTestContext();
  vehicleId = await addVehicle(context);
  context.stationSource.state.stations = [cityFuel];
  context.location.state.permission = "granted";
  context.location.state.position = createPoint(0, 0);
});

async function openStations() {
  const app = await renderApp(context);
  await pressControl("Stations");
  return app;
}

async function submitPrice(text) {
  await openStations();
  await pressControl(/^City Fuel/);
  await pressControl("Report price");
  await fillFields({ Price: text });
  await pressControl("Save price");
}

async function submitFillUp() {
  await fillFields({ Odometer: "10500", Amount: "40", Price: "1.65" });
  await pressControl("Save fill-up");
}

test("acceptance check 12: petrol reported at 1.79 is shown with the current time", async () => {
  await submitPrice("1.79");

  expect(screen.getByText("€1.790 · Petrol")).toBeOnTheScreen();
  expect(screen.getByText(/^per L · Today, 0?9:41/)).toBeOnTheScreen();
});

test("a price far from the last one asks for confirmation", async () => {
  addReport(context, cityFuel, 1.79);
  await submitPrice("17,9");

  expect(screen.getByText("Is €17.90 per L right?")).toBeOnTheScreen();
});

test("a fill-up logged at a station keeps it across a change of fuel", async () => {
  await openStations();
  await pressControl(/^City Fuel/);
  await pressControl("Log fill-up here");
  await pressControl("Octane");
  await submitFillUp();

  expect(screen.getByText("€1.650 · Octane")).toBeOnTheScreen();
});

describe("the map", () => {
  test("clusters the stations of the area that it is moved to", async () => {
    context.stationSource.state.stations.push(createStation("A", 9000), createStation("B", 9100));
    await openStations();
    const bounds = getEnclosingBounds({ center: createPoint(0, 9000), radiusM: 2000 });
    fireEvent(screen.getByLabelText("Map of stations"), "visibleAreaChange", {
      ...bounds,
      zoom: 13,
    });

    expect(await screen.findByLabelText("2 stations. Zoom in")).toBeOnTheScreen();
  });

  test("with location denied, shows the prompt over the last results", async () => {
    (await openStations()).unmount();
    context.location.state.permission = "denied";
    await openStations();

    expect(await screen.findByText(/^Location is off for Brim/)).toBeOnTheScreen();
    expect(screen.getByText("City Fuel")).toBeOnTheScreen();
  });

  test("lists a station added at a map point", async () => {
    await openStations();
    await pressControl("Add station");
    fireEvent(screen.getByLabelText("Map of the station's position"), "press", createPoint(300, 0));
    await fillFields({ Name: "Corner Pump" });
    await pressControl("Save station");

    expect(await screen.findByText("300 m")).toBeOnTheScreen();
  });

  test("drops a deleted station", async () => {
    saveStation(context, createStation("Corner Pump"));
    await openStations();
    for (const name of [/^Corner Pump/, "Edit station", "Delete station", "Delete"])
      await pressControl(name);

    expect(screen.getByText("City Fuel")).toBeOnTheScreen();
    expect(screen.queryByText("Corner Pump")).toBeNull();
  });
});

describe("the fuel form", () => {
  test("suggests the station within 150 m, with its price", async () => {
    addReport(context, cityFuel, 1.79);
    context.location.state.position = createPoint(0, 700);
    await renderApp(context);
    await pressControl("Fuel");
    await pressControl("Use this station");

    expect(screen.getByLabelText("Price")).toHaveDisplayValue("1.790");
  });

  test("saves a typed station with one tap", async () => {
    await renderApp(context);
    await pressControl("Fuel");
    await pressControl(/Add a station/);
    await fillFields({ "Search or type a name": "Corner Pump" });
    await pressControl("Use “Corner Pump”");
    await pressControl("Save this station");
    await submitFillUp();
    await pressControl("Stations");

    expect(await screen.findByLabelText("Corner Pump · €1.650")).toBeOnTheScreen();
  });
});

describe("the weather card", () => {
  const SUMMARY = "Frost · 2°C typical for January";

  test("asks for location only when its offer is pressed", async () => {
    context.location.state.permission = "undetermined";
    await renderApp(context);
    expect(context.location.state.permission).toBe("undetermined");
    await pressControl("Turn on location");

    expect(screen.getByText(SUMMARY)).toBeOnTheScreen();
  });

  test("stays dismissed after a restart", async () => {
    context.location.state.permission = "undetermined";
    const app = await renderApp(context);
    await pressControl("Dismiss");
    app.unmount();
    await renderApp(context);
    await flushUpdates();

    expect(screen.queryByText("Turn on location")).toBeNull();
  });

  test("has a rider's tip for a motorcycle", async () => {
    await addVehicle(context, { id: vehicleId, type: "motorcycle" });
    await renderApp(context);

    expect(await screen.findByText(/^Numb hands/)).toBeOnTheScreen();
  });

  test("shows the cached value with its date while the source is slow", async () => {
    const app = await renderApp(context);
    await screen.findByText(SUMMARY);
    app.unmount();
    context.weatherSource.state.behavior = "slow";
    context.clock.setTime("2027-01-10T08:00:00");
    await renderApp(context);

    expect(screen.getByText("Last updated 8 Jan")).toBeOnTheScreen();
  });

  test("is hidden when the source fails with nothing cached", async () => {
    context.weatherSource.state.behavior = "failing";
    await renderApp(context);
    await flushUpdates();

    expect(context.loggedErrors).toHaveLength(1);
    expect(screen.queryByText(/typical/)).toBeNull();
  });
});

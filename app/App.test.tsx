import { screen } from "@testing-library/react-native";
import { sql } from "drizzle-orm";

import { loadSettings } from "@/commands/settings";
import { createTestContext } from "@/test/context";
import { addFillUps, addVehicle, createPickedPhoto } from "@/test/records";
import { fillFields, pressControl, renderApp } from "@/test/renderApp";

let context;
beforeEach(async () => {
  context = await createTestContext();
  const receipt = await createPickedPhoto(context);
  await addFillUps(context, await addVehicle(context), [
    { odometerKm: 10_000 },
    { odometerKm: 10_500, receipt },
  ]);
});

test("after a failed start-up, retrying opens the existing records", async () => {
  jest.spyOn(context, "openDatabase").mockRejectedValueOnce(new Error("database is locked"));
  // React reports the caught error on the console.
  const consoleError = jest.spyOn(console, "error").mockImplementation(() => {});
  await renderApp(context);
  consoleError.mockRestore();
  expect(screen.getByText("database is locked")).toBeOnTheScreen();

  await pressControl("Try again");

  expect(screen.getByText("Blue Hatch")).toBeOnTheScreen();
});

test("a screen whose query fails shows the cause and recovers on retry", async () => {
  await renderApp(context);
  context.database.run(sql`alter table parts rename to missing`);
  await pressControl(/Blue Hatch/);
  expect(screen.getByText(/no such table: parts/)).toBeOnTheScreen();

  context.database.run(sql`alter table missing rename to parts`);
  await pressControl("Try again");

  expect(screen.getByText("12.5 km/L")).toBeOnTheScreen();
});

test("changing units converts the figures in the garage", async () => {
  await renderApp(context);
  for (const name of ["Settings", /Units and currency/, "Miles", "UK gallons", "Back", "Back"])
    await pressControl(name);
  expect(screen.getByRole("button", { name: /Blue Hatch/ })).toHaveTextContent(/6,524 mi.*35.3mpg/);
});

test("a changed setting is stored", async () => {
  await renderApp(context);
  await pressControl("Settings");
  await pressControl("Dark");
  expect((await loadSettings(context)).appearance).toBe("dark");
});

test("updating the odometer changes the vehicle's header", async () => {
  await renderApp(context);
  await pressControl(/Blue Hatch/);
  await pressControl("Update odometer");
  await fillFields({ Odometer: "10,820" });
  await pressControl("Save reading");
  expect(screen.getByText("10,820 km")).toBeOnTheScreen();
});

test("a large garage is searched by plate", async () => {
  for (let index = 1; index <= 6; index++)
    await addVehicle(context, { name: `Van ${index}`, plate: `FL 100${index}` });
  await renderApp(context);
  await fillFields({ "Search name, make or plate": "fl 1004" });
  expect(screen.getByRole("button", { name: /Van/ })).toHaveTextContent(/Van 4/);
});

describe("editing a vehicle", () => {
  beforeEach(async () => {
    await renderApp(context);
    await pressControl(/Blue Hatch/);
    await pressControl("Edit vehicle");
  });

  test("the delete confirmation counts its records", async () => {
    await pressControl("Delete vehicle");
    expect(screen.getByText(/also deletes 2 fill-ups, 1 photo/)).toBeOnTheScreen();
  });

  test("deleting the only vehicle returns to the empty garage", async () => {
    await pressControl("Delete vehicle");
    await pressControl("Delete");
    expect(screen.getByText("Add your first vehicle")).toBeOnTheScreen();
  });

  test("archiving lists it apart", async () => {
    for (const name of ["Archive this vehicle", "Save vehicle", "Back"]) await pressControl(name);
    expect(screen.getByText("Archived (1)")).toBeOnTheScreen();
  });
});

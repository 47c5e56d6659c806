import { screen } from "@testing-library/react-native";

import { fuelEntries } from "@/db/schema/fuel";

import { createTestContext } from "../context";
import { addFillUps, addVehicle } from "../records";
import { fillFields, pressControl, renderApp } from "../renderApp";

async function openVehicleWithFullFillUps(odometersKm) {
  const context = await createTestContext();
  await addFillUps(
    context,
    await addVehicle(context),
    odometersKm.map((odometerKm) => ({ odometerKm })),
  );
  await renderApp(context);
  await pressControl(/Blue Hatch/);
  return context;
}

async function logFillUp(odometer, amount, level = "Full tank") {
  await pressControl("Add fill-up");
  await fillFields({ Odometer: odometer, Amount: amount });
  await pressControl(level);
  await pressControl("Save fill-up");
}

test("acceptance check 1: the first vehicle appears in the garage", async () => {
  await renderApp(await createTestContext({ settings: { hasCompletedFirstRun: false } }));
  await pressControl("Continue");

  await pressControl("Add vehicle");
  await fillFields({ Name: "Blue Hatch", "Starting odometer": "10000" });
  await pressControl("Save vehicle");

  expect(screen.getByRole("button", { name: /Blue Hatch/ })).toHaveTextContent(/10,000 km/);
});

test("acceptance check 2: 40 L over 500 km shows 12.5 km/L and 8.0 L/100km", async () => {
  await openVehicleWithFullFillUps([10_000]);

  await logFillUp("10500", "40");

  expect(screen.getByText("12.5 km/L")).toBeOnTheScreen();
  expect(screen.getByText("8.0 L/100km")).toBeOnTheScreen();
});

test("acceptance check 3: a partial fill-up between two full ones gives 15.0 km/L", async () => {
  const { clock } = await openVehicleWithFullFillUps([10_000]);

  await logFillUp("10300", "10", "Partial");
  clock.advanceTime(5000);
  await logFillUp("10600", "30");

  expect(screen.getByText("15.0 km/L")).toBeOnTheScreen();
});

test("acceptance check 4: a lower odometer shows an error and saves nothing", async () => {
  const { database } = await openVehicleWithFullFillUps([10_000, 10_500]);

  await logFillUp("10400", "30");

  expect(
    screen.getByText("Too low: the fill-up on 2 Dec 2026 was already at 10,500 km"),
  ).toBeOnTheScreen();
  expect(database.select().from(fuelEntries).all()).toHaveLength(2);
});

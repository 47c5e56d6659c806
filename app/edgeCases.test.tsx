import { screen } from "@testing-library/react-native";

import { findOpenTrip } from "@/db/openTrip";
import { createTestContext } from "@/test/context";
import { addService, addVehicle } from "@/test/records";
import { fillFields, pressControl, renderApp } from "@/test/renderApp";
import { addTrip } from "@/test/tripRecords";

let context;
let vehicleId;
beforeEach(async () => {
  context = await createTestContext();
  vehicleId = await addVehicle(context);
  await addVehicle(context, { name: "Van", startOdometerKm: 90_000 });
});

async function pressControls(...names) {
  for (const name of names) await pressControl(name);
}

test("a double tap on Start leaves the trip recording", async () => {
  await renderApp(context);
  await pressControls("Trips", "Start a trip", "Start recording", "Pause");

  expect(findOpenTrip(context.database).state).toBe("recording");
});

test("a double tap repeats a trip once", async () => {
  for (const date of ["2027-01-04T08:00:00", "2027-01-05T08:00:00"]) {
    await addTrip(context, vehicleId, { origin: "Home", destination: "Office", date });
  }
  await renderApp(context);
  await pressControls("Trips", /again today$/, /again today$/);

  expect(screen.getAllByText(/^8 Jan · Business/)).toHaveLength(1);
});

test("deleting the vehicle of the trip filter shows the other trips", async () => {
  await addTrip(context, await addVehicle(context, { name: "Scooter" }));
  await renderApp(context);
  await pressControls("Trips", /^Vehicle:/, "Blue Hatch", "Garage", /Blue Hatch/);
  await pressControls("Edit vehicle", "Delete vehicle", "Delete", "Trips");

  expect(await screen.findByText(/Business · Scooter/)).toBeOnTheScreen();
});

test("moving a service to another vehicle asks before lowering its starting odometer", async () => {
  await addService(context, vehicleId, { odometerKm: 10_500 });
  await renderApp(context);
  await pressControls(/Blue Hatch/, "Service", /Oil change/, /^Vehicle:/, "Van", "Save service");

  expect(screen.getByText("Lower the starting odometer?")).toBeOnTheScreen();
});

test("text in the hidden odometer field does not block reminders for several vehicles", async () => {
  context.notifier.setPermission("granted");
  await renderApp(context);
  await pressControls("Reminders", "Add reminder", "Oil change");
  await fillFields({ Months: "12", "Odometer then": "unknown" });
  await pressControls("All vehicles", "Save 2 reminders");

  expect(screen.getByText("2 reminders saved")).toBeOnTheScreen();
});

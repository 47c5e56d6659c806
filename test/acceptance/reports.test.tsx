import { screen } from "@testing-library/react-native";

import { createTestContext } from "../context";
import { addExpense, addFillUps, addService, addVehicle } from "../records";
import { pressControl, renderApp } from "../renderApp";
import { readSharedText } from "../sharedFiles";

let context;
beforeEach(async () => {
  context = await createTestContext();
  const vehicleId = await addVehicle(context);
  await addVehicle(context, { name: "Van" });
  await addFillUps(context, vehicleId, [
    { date: "2026-11-01T12:00:00", odometerKm: 10_000 },
    { date: "2026-11-10T12:00:00", odometerKm: 10_500 },
    { date: "2027-01-02T12:00:00", odometerKm: 10_900 },
  ]);
  await addService(context, vehicleId);
  await addExpense(context, vehicleId);
  await renderApp(context);
  await pressControl("Analytics");
});

test("acceptance check 10: the expense PDF is shared and lists the totals", async () => {
  for (const name of ["Reports", "Create and share PDF"]) await pressControl(name);

  expect(context.sharing.sharedFiles).toMatchObject([{ mimeType: "application/pdf" }]);
  expect(await readSharedText(context)).toMatch(/Total.*€180\.00.*€50\.00.*€5\.00.*€235\.00/);
});

test("a failed PDF can be retried", async () => {
  jest.spyOn(context.pdfPrinter, "printToFile").mockRejectedValueOnce(new Error("print failed"));
  for (const name of ["Reports", "Create and share PDF", "Try again"]) await pressControl(name);
  expect(context.sharing.sharedFiles).toHaveLength(1);
});

test("an empty period is announced before generating", async () => {
  for (const name of ["Reports", "Last month"]) await pressControl(name);
  expect(screen.getByText(/Nothing was logged in this period/)).toBeOnTheScreen();
});

test("a tap on a chart point shows its value", async () => {
  await pressControl(/^12.5 km\/L/);
  expect(screen.getByText("12.5 km/L · 10 Nov 2026")).toBeOnTheScreen();
});

test("a row of the comparison opens that vehicle's analytics", async () => {
  for (const name of [/^Vehicle:/, "All vehicles", "Compare vehicles", /Blue Hatch/])
    await pressControl(name);
  expect(screen.getByRole("button", { name: "Vehicle: Blue Hatch" })).toBeOnTheScreen();
});

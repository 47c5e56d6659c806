import { screen } from "@testing-library/react-native";

import { listDocuments } from "@/db/documents";
import { listReminders } from "@/db/reminders";

import { createTestContext } from "../context";
import { addDocument, addReminder, addVehicle } from "../records";
import { fillFields, pressControl, renderApp } from "../renderApp";

let context;
let vehicleId;
beforeEach(async () => {
  context = await createTestContext();
  vehicleId = await addVehicle(context);
});

test("acceptance check 5: fuel at 14600 km makes the oil reminder due soon and notifies", async () => {
  await renderApp(context);
  for (const name of ["Reminders", "Add reminder", "Oil change"]) await pressControl(name);
  await fillFields({ Distance: "5000", "Odometer then": "10000" });
  for (const name of ["Save reminder", "Back", "Fuel"]) await pressControl(name);

  await fillFields({ Odometer: "14600", Amount: "40", Total: "60" });
  await pressControl("Save fill-up");
  await pressControl("Reminders · 1 reminder needs attention");

  expect(screen.getByText("Due soon")).toBeOnTheScreen();
  expect(context.notifier.listDelivered()).toMatchObject([
    { title: "Blue Hatch", body: "Oil change in 400 km" },
  ]);
});

describe("with an overdue reminder", () => {
  beforeEach(() => addReminder(context, vehicleId, { everyMonths: 6, lastDate: "2026-06-01" }));

  test("a notification tap opens it from a cold start", async () => {
    context.notifier.tapNotification(context.notifier.listDelivered()[0]);
    await renderApp(context);
    expect(await screen.findByText("From your notification")).toBeOnTheScreen();
  });

  test("logging its service resets it and says so", async () => {
    await renderApp(context);
    for (const name of [/^Reminders/, "Log service: Oil change"]) await pressControl(name);
    await fillFields({ Odometer: "10200" });
    await pressControl("Save service");
    expect(screen.getByText("Service saved. Reminder reset: Oil change")).toBeOnTheScreen();
    expect(screen.getByText("OK")).toBeOnTheScreen();
  });

  test("a denied permission is explained above the reminders", async () => {
    context.notifier.setPermission("denied");
    await renderApp(context);
    await pressControl(/^Reminders/);
    expect(screen.getByText("Notifications are off")).toBeOnTheScreen();
  });
});

test("the service form totals labor and parts", async () => {
  await renderApp(context);
  for (const name of ["Service", "Add a part"]) await pressControl(name);
  await fillFields({ "Cost of part 1": "12,50", Labor: "40" });
  expect(screen.getByText("Total €52.50")).toBeOnTheScreen();
});

test("an expense adds to the month's total in the garage", async () => {
  await renderApp(context);
  await pressControl("Expense");
  await fillFields({ Cost: "6.40" });
  await pressControl("Save expense");
  expect(screen.getByText("€6.40")).toBeOnTheScreen();
});

test("one tap adds the suggested reminders", async () => {
  await renderApp(context);
  for (const name of [/Blue Hatch/, /Suggested reminders/]) await pressControl(name);
  expect(listReminders(context.database, "2027-01-08")).toHaveLength(4);
});

test("renewing a document moves its expiry on by a year", async () => {
  await addDocument(context, { expiryDate: "2027-02-02" });
  await renderApp(context);
  for (const name of [/^Reminders/, "Renew: Insurance", "Save document"]) await pressControl(name);
  expect(listDocuments(context.database, null)[0].expiryDate).toBe("2028-02-02");
});

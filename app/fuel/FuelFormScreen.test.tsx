import { fireEvent, screen } from "@testing-library/react-native";
import { sql } from "drizzle-orm";

import { addPaymentMethod, removePaymentMethod } from "@/commands/paymentMethods";
import { listFuelEntries } from "@/db/fuelEntries";
import { getVehicle } from "@/db/vehicles";
import { createTestContext } from "@/test/context";
import { addFillUps, addVehicle } from "@/test/records";
import { fillFields, flushUpdates, pickDate, pressControl, renderApp } from "@/test/renderApp";

let context;
let vehicleId;
let paymentMethodId;
const listEntries = () => listFuelEntries(context.database, vehicleId, { limit: 10, offset: 0 });

beforeEach(async () => {
  context = await createTestContext();
  vehicleId = await addVehicle(context);
  paymentMethodId = addPaymentMethod(context, "Fuel card");
  await addFillUps(context, vehicleId, [
    { odometerKm: 10_000, stationName: "Northgate", unitPrice: 1.3 },
    { odometerKm: 10_500, stationName: "City Fuel", unitPrice: 1.5, paymentMethodId },
  ]);
});

describe("a new fill-up", () => {
  beforeEach(async () => {
    await renderApp(context);
    await pressControl("Fuel");
    await fillFields({ Odometer: "10950", Amount: "30" });
  });

  test("takes the last station, price and payment method", async () => {
    await pressControl("Save fill-up");
    expect(listEntries()[0]).toMatchObject({
      odometerKm: 10_950,
      stationName: "City Fuel",
      totalMilli: 45_000,
      paymentMethodId,
    });
  });

  test("previews its efficiency on the save button", () => {
    expect(screen.getByText("15.0 km/L · 20% better than your average")).toBeOnTheScreen();
  });

  test("recalls the last price of a chosen station", async () => {
    await pressControl(/City Fuel/);
    await pressControl("Northgate");
    expect(screen.getByLabelText("Price")).toHaveDisplayValue("1.300");
  });

  test("is saved once on a double tap", async () => {
    const saveButton = screen.getByRole("button", { name: "Save fill-up" });
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await flushUpdates();
    expect([listEntries().length, context.loggedErrors]).toEqual([3, []]);
  });

  test("stays in the form with the cause when saving fails", async () => {
    context.database.run(
      sql`create trigger fail before insert on fuel_entries begin select raise(abort, 'database or disk is full'); end`,
    );
    await pressControl("Save fill-up");
    expect(screen.getByText(/storage is full/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Odometer")).toHaveDisplayValue("10950");
  });

  test("is not saved when a jump of over 5,000 km is declined", async () => {
    await fillFields({ Odometer: "15501" });
    await pressControl("Save fill-up");
    await pressControl("Let me correct it");
    expect(listEntries()).toHaveLength(2);
  });

  test("offers to lower the starting odometer", async () => {
    await pickDate(/^Date:/, "2026-11-01T10:00");
    await fillFields({ Odometer: "9600" });
    await pressControl("Save fill-up");
    await pressControl("Lower it and save");
    expect(getVehicle(context.database, vehicleId).startOdometerKm).toBe(9600);
  });

  test("warns about an amount over 105% of the capacity", async () => {
    await fillFields({ Amount: "47.3" });
    expect(screen.getByText(/more than the tank's 45.00 L/)).toBeOnTheScreen();
  });

  test("offers to read a price typed in cents", async () => {
    await fillFields({ Price: "139.9" });
    await pressControl("Save fill-up");
    await pressControl("Use €1.399");
    expect(listEntries()[0].totalMilli).toBe(41_970);
  });

  test("offers to mark a missed fill-up after an implausible interval", async () => {
    await fillFields({ Odometer: "11400" });
    await pressControl("Yes, I did");
    expect(screen.getByRole("switch", { name: "I missed logging a fill-up" })).toBeChecked();
  });

  test("is kept when the user declines to discard it", async () => {
    await pressControl("Close");
    await pressControl("Keep editing");
    expect(screen.getByLabelText("Amount")).toHaveDisplayValue("30");
  });
});

describe("an existing fill-up", () => {
  async function openNewestEntry() {
    await renderApp(context);
    await pressControl(/Blue Hatch/);
    await pressControl(/City Fuel/);
  }

  test("updates the average when its amount is edited", async () => {
    await openNewestEntry();
    await fillFields({ Amount: "25" });
    await pressControl("Save fill-up");
    expect(screen.getByText("20.0 km/L")).toBeOnTheScreen();
  });

  test("leaves the list when it is deleted", async () => {
    await openNewestEntry();
    await pressControl("Delete fill-up");
    await pressControl("Delete");
    expect(screen.getAllByRole("button", { name: /40.00 L/ })).toHaveLength(1);
  });

  test("keeps a payment method that was removed", async () => {
    removePaymentMethod(context, paymentMethodId);
    await openNewestEntry();
    expect(screen.getByRole("radio", { name: "Fuel card" })).toBeChecked();
  });
});

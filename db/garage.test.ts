import { createTestContext } from "@/test/context";
import { addFillUps, addVehicle } from "@/test/records";

import { listFuelEntries } from "./fuelEntries";
import { getMonthSummary } from "./garage";

const DECEMBER = { date: "2026-12-31T21:30:00", odometerKm: 10_000 };
const JANUARY = [
  { date: "2027-01-02T08:00:00", odometerKm: 10_400 },
  { date: "2027-01-07T08:00:00", odometerKm: 10_900 },
];

async function createGarage(fillUps) {
  const context = await createTestContext();
  const vehicleId = await addVehicle(context);
  await addFillUps(context, vehicleId, fillUps);
  return { database: context.database, vehicleId };
}

test("a month's distance starts at the last reading before it", async () => {
  const { database } = await createGarage([DECEMBER, ...JANUARY]);
  expect(getMonthSummary(database, "2027-01-08").distanceKm).toBe(900);
});

test("without an earlier reading, a month's distance starts at its first reading", async () => {
  const { database } = await createGarage(JANUARY);
  expect(getMonthSummary(database, "2027-01-08").distanceKm).toBe(500);
});

test("a fill-up late on the last day of a month stays in that month", async () => {
  const { database } = await createGarage([DECEMBER, ...JANUARY]);
  expect(getMonthSummary(database, "2027-01-08").trend.map(({ costs }) => costs.fuel)).toEqual([
    0, 0, 0, 0, 60_000, 120_000,
  ]);
});

test("a month's total covers entries beyond the loaded page", async () => {
  const { database, vehicleId } = await createGarage(JANUARY);
  expect(listFuelEntries(database, vehicleId, { limit: 1, offset: 0 })[0].monthTotalMilli).toBe(
    120_000,
  );
});

import fc from "fast-check";

import { buildEfficiencyHeadline } from "@/lib/analytics/headlines";
import { rankVehicles } from "@/lib/analytics/ranking";
import { buildEfficiencySeries } from "@/lib/analytics/series";
import { buildSpendBars, computeMonthlyAverageMilli } from "@/lib/analytics/spendBars";
import { sumAllCosts } from "@/lib/costs/costs";
import { addDays } from "@/lib/dates/localDate";
import { ALL_TIME } from "@/lib/dates/period";
import { resolvePreviousPeriod } from "@/lib/dates/periodChoice";
import { createTestContext } from "@/test/context";
import { addExpense, addFillUp, addFillUps, addService, addVehicle } from "@/test/records";

import { getFirstRecordedMonth, getTotals, listFleetFigures, listScopeMonths } from "./analytics";
import { listEfficiencyDrops } from "./efficiencyDrop";
import { listFuelPoints } from "./fuelPoints";

const TODAY = "2027-01-08";
const EVERYTHING = { vehicleId: null, period: ALL_TIME };

let context;
beforeEach(async () => {
  context = await createTestContext();
});

/** Adds a vehicle that covers 500 km on each of `amounts`. */
async function addVehicleWithIntervals(amounts, { fuelType = "petrol", name = fuelType } = {}) {
  const vehicleId = await addVehicle(context, { fuelType, name });
  await addFillUps(
    context,
    vehicleId,
    [10, ...amounts].map((amount, index) => ({
      amount,
      fuelType,
      odometerKm: 10_000 + index * 500,
    })),
  );
  return vehicleId;
}

test("categories, months, bars and vehicles each sum to the total of the records", () => {
  const recordArbitrary = fc.record({
    kind: fc.constantFrom("fuel", "service", "expense"),
    vehicleIndex: fc.nat(2),
    day: fc.nat(1500),
    costMilli: fc.integer({ min: 2, max: 900_000 }),
  });
  const recordsArbitrary = fc.uniqueArray(recordArbitrary, {
    selector: ({ day }) => day,
    maxLength: 20,
    size: "max",
  });
  const toDate = (day) => addDays("2022-11-01", day);

  return fc.assert(
    fc.asyncProperty(
      recordsArbitrary,
      fc.nat(700),
      fc.integer({ min: 701, max: 1501 }),
      async (records, startDay, endDay) => {
        context = await createTestContext();
        const vehicleIds = [
          await addVehicle(context),
          await addVehicle(context),
          await addVehicle(context, { isArchived: true }),
        ];
        for (const { kind, vehicleIndex, day, costMilli } of records) {
          const [vehicleId, date] = [vehicleIds[vehicleIndex], toDate(day)];
          if (kind === "fuel")
            await addFillUp(context, vehicleId, {
              date: `${date}T23:59:00`,
              odometerKm: day,
              totalMilli: costMilli,
            });
          if (kind === "service")
            await addService(context, vehicleId, {
              date,
              laborMilli: costMilli - 1,
              parts: [{ name: "Washer", costMilli: 1 }],
            });
          if (kind === "expense") await addExpense(context, vehicleId, { date, costMilli });
        }

        const scope = { vehicleId: null, period: { start: toDate(startDay), end: toDate(endDay) } };
        const months = listScopeMonths(context.database, scope, TODAY);
        const breakdowns = [
          [getTotals(context.database, scope)],
          months,
          buildSpendBars(months, context.formatter),
          listFleetFigures(context.database, scope.period),
        ];
        const expectedMilli = records
          .filter(({ day }) => day >= startDay && day < endDay)
          .reduce((sum, { costMilli }) => sum + costMilli, 0);
        for (const rows of breakdowns)
          expect(rows.reduce((sum, { costs }) => sum + sumAllCosts(costs), 0)).toBe(expectedMilli);
      },
    ),
    { numRuns: 25 },
  );
});

test("a month without spend appears as zero", async () => {
  await addExpense(context, await addVehicle(context), { date: "2026-11-05" });
  expect(
    listScopeMonths(context.database, EVERYTHING, TODAY).map(({ costs }) => sumAllCosts(costs)),
  ).toEqual([5000, 0, 0]);
});

test("efficiencies add up within a fuel and never across units", async () => {
  await addVehicleWithIntervals([40]);
  await addVehicleWithIntervals([20]);
  await addVehicleWithIntervals([75], { fuelType: "electric" });
  expect(getTotals(context.database, EVERYTHING).efficiencies).toMatchObject([
    { amountUnit: "L", distanceKm: 1000, amount: 60 },
    { amountUnit: "kWh", distanceKm: 500, amount: 75 },
  ]);
});

test("the efficiency ranking compares like units only", async () => {
  await addVehicleWithIntervals([20], { name: "Frugal" });
  await addVehicleWithIntervals([75], { name: "Electric", fuelType: "electric" });
  await addVehicleWithIntervals([40], { name: "Thirsty" });
  await addVehicle(context, { name: "New" });
  const ranking = rankVehicles(
    listFleetFigures(context.database, ALL_TIME),
    "efficiency",
    context.formatter,
  );
  expect(ranking.map(({ figures, rank }) => [figures.vehicle.name, rank])).toEqual([
    ["Thirsty", 1],
    ["Frugal", 2],
    ["Electric", 1],
    ["New", null],
  ]);
});

test("a partial fill-up has no efficiency point", async () => {
  const vehicleId = await addVehicle(context);
  await addFillUps(context, vehicleId, [
    { odometerKm: 10_000 },
    { odometerKm: 10_300, amount: 10, isFull: false },
    { odometerKm: 10_600, amount: 30 },
  ]);
  expect(
    buildEfficiencySeries(
      listFuelPoints(context.database, { ...EVERYTHING, vehicleId }),
      context.formatter,
      context.settings,
    ),
  ).toMatchObject([{ value: 15 }]);
});

test("CNG in kilograms and in cubic metres get separate points", async () => {
  for (const cngUnit of ["kg", "m3"]) {
    await addFillUp(context, await addVehicle(context, { fuelType: "cng", cngUnit }), {
      fuelType: "cng",
      odometerKm: 10_000,
    });
  }
  expect(listFuelPoints(context.database, EVERYTHING)).toMatchObject([
    { amountUnit: "kg", amount: 40 },
    { amountUnit: "m3", amount: 40 },
  ]);
});

test("a long history is summed into 16 points", async () => {
  const vehicleId = await addVehicleWithIntervals(Array(35).fill(40));
  expect(listFuelPoints(context.database, { ...EVERYTHING, vehicleId })).toHaveLength(16);
});

test.each([
  ["kmPerL", 0.25, false],
  ["lPer100Km", -0.2, true],
])("using less fuel changes %s by %p", (efficiencyFormat, change, isLowerBetter) => {
  const efficiency = {
    tank: "petrol",
    amountUnit: "L",
    distanceKm: 500,
    amount: 40,
    isEstimate: false,
  };
  const previous = { efficiencies: [{ ...efficiency, amount: 50 }] };
  expect(
    buildEfficiencyHeadline(efficiency, previous, context, {
      ...context.settings,
      efficiencyFormat,
    }),
  ).toMatchObject({ change: expect.closeTo(change), isLowerBetter });
});

test.each([
  [50, 1],
  [44, 0],
])(
  "three intervals of %p L after seven of 40 L give %p efficiency drops",
  async (amount, expectedCount) => {
    const vehicleId = await addVehicleWithIntervals([...Array(7).fill(40), amount, amount, amount]);
    expect(listEfficiencyDrops(context.database, vehicleId, context.settings)).toHaveLength(
      expectedCount,
    );
  },
);

test.each([
  ["threeMonths", { start: "2026-08-01", end: "2026-10-09" }],
  ["lastMonth", { start: "2026-11-01", end: "2026-12-01" }],
  [
    { start: "2026-12-11", end: "2026-12-21" },
    { start: "2026-12-01", end: "2026-12-11" },
  ],
])("%j is compared with an equally long earlier period", (choice, expected) => {
  expect(resolvePreviousPeriod(choice, TODAY)).toEqual(expected);
});

test("the monthly average leaves out the months before the first record", async () => {
  const { database } = context;
  const vehicleId = await addVehicle(context);
  await addExpense(context, vehicleId, { date: "2026-12-05", costMilli: 600_000 });
  const period = { start: "2026-08-01", end: "2027-02-01" };
  const months = listScopeMonths(database, { vehicleId, period }, TODAY);
  const firstMonth = getFirstRecordedMonth(database, vehicleId, TODAY);
  expect(computeMonthlyAverageMilli(months, firstMonth)).toBe(300_000);
});

test("a deleted vehicle has no efficiency drop", () => {
  expect(listEfficiencyDrops(context.database, "deleted", context.settings)).toEqual([]);
});

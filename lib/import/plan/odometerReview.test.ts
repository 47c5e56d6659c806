import fc from "fast-check";

import { findOdometerConflict } from "@/db/odometerCheck";
import { addDays } from "@/lib/dates/localDate";
import { createTestContext } from "@/test/context";
import { importCsv } from "@/test/importCsv";
import { addFillUp, addVehicle } from "@/test/records";

import { findOrderedSubsequence } from "./orderedSubsequence";

const buildFile = (odometers) => [
  "Vehicle,Date,Odometer,Litres,Total",
  ...odometers.map(
    (odometer, index) => `Blue Hatch,${addDays("2026-01-01", index)},${odometer},20,30`,
  ),
];

test.each([
  ["too high", [10_000, 104_000, 10_800, 11_200], "3 unorderedOdometer"],
  ["too high before the last", [10_000, 10_400, 108_000, 11_200], "4 unorderedOdometer"],
  ["too low after the first", [10_000, 1040, 10_800, 11_200], "3 unorderedOdometer"],
  ["repeated", [10_000, 10_400, 10_400, 11_200], "4 repeatedOdometer"],
  ["zero on a used vehicle", [0, 10_400, 10_800], "2 missingOdometer"],
])("marks only the odometer that is %s", async (_, odometers, problem) => {
  expect((await importCsv(buildFile(odometers))).problems).toEqual([problem]);
});

test("keeps a first reading of zero on a new vehicle", async () => {
  expect((await importCsv(buildFile([0, 400]))).fillUps[1].intervalKm).toBe(400);
});

test("counts a row without an odometer as a partial", async () => {
  expect((await importCsv(buildFile([10_000, "", 10_800]))).fillUps).toMatchObject([
    { needsReview: false },
    { needsReview: true, odometerKm: null, totalMilli: 30_000 },
    { needsReview: false, intervalKm: 800, intervalAmount: 40 },
  ]);
});

test("marks imported readings, however many, when a stored one contradicts them", async () => {
  const context = await createTestContext();
  await addFillUp(context, await addVehicle(context), {
    date: "2025-12-01T12:00:00",
    odometerKm: 20_000,
  });
  const { fillUps } = await importCsv(buildFile([11_000, 12_000, 21_000]), { context });
  expect(fillUps.map(({ needsReview }) => needsReview)).toEqual([false, true, true, false]);
});

test("leaves no usable reading that the forms would refuse", async () => {
  const row = fc
    .tuple(
      fc.constantFrom("Fuel", "Service", "Expense"),
      fc.integer({ min: 1, max: 4 }),
      fc.nat(3),
      fc.nat(8),
      fc.integer({ min: 1, max: 50 }),
    )
    .map(
      ([kind, day, hour, step, amount]) =>
        `Van,${kind},2026-01-0${day} 1${hour}:00,${step * 100},${amount},30`,
    );
  const file = fc
    .array(row, { maxLength: 15, size: "max" })
    .map((rows) => [
      "Vehicle,Type,Date,Odometer,Litres,Total",
      "Van,Service,2026-01-01,,,1",
      ...rows,
    ]);

  await fc.assert(
    fc.asyncProperty(file, file, async (firstFile, secondFile) => {
      const { context } = await importCsv(firstFile);
      const { vehicles, fillUps, services, expenses } = await importCsv(secondFile, { context });
      for (const record of [...fillUps, ...services, ...expenses]) {
        if (record.needsReview || record.odometerKm === null) continue;
        expect(findOdometerConflict(context.database, record)).toBeNull();
        expect(record.odometerKm).toBeGreaterThanOrEqual(vehicles[0].startOdometerKm);
      }
    }),
  );
});

test("findOrderedSubsequence keeps as many values as an exhaustive search", () => {
  const countLongest = ([first, ...rest], min = 0) =>
    first === undefined
      ? 0
      : Math.max(countLongest(rest, min), first >= min ? 1 + countLongest(rest, first) : 0);
  fc.assert(
    fc.property(fc.array(fc.nat(9)), (values) => {
      const items = values.map((value) => ({ value, weight: 1 }));
      expect(findOrderedSubsequence(items)).toHaveLength(countLongest(values));
    }),
  );
});

import { eq } from "drizzle-orm";

import { createTestContext } from "@/test/context";
import { addFillUp, addFillUps, addVehicle } from "@/test/records";

import { findMedianKmPerAmount } from "./efficiency";
import { OLDEST_FIRST, rebuildIntervals } from "./fuelChain";
import { listGarageVehicles } from "./garage";
import { fuelEntries } from "./schema/fuel";
import { getVehicleSummary } from "./vehicleSummary";

const MISSED = { missedPrevious: true };
const createFull = (odometerKm, amount = 40, overrides = {}) => ({
  odometerKm,
  amount,
  ...overrides,
});
const createPartial = (odometerKm, amount, overrides = {}) =>
  createFull(odometerKm, amount, { isFull: false, ...overrides });
const toKmPerAmount = (interval) =>
  interval?.distanceKm ? Number((interval.distanceKm / interval.amount).toFixed(2)) : null;

let context;
beforeEach(async () => {
  context = await createTestContext();
});

async function logFillUps(fillUps, vehicle = {}) {
  const vehicleId = await addVehicle(context, vehicle);
  await addFillUps(context, vehicleId, fillUps);
  return vehicleId;
}

function listFigures() {
  const entries = context.database
    .select()
    .from(fuelEntries)
    .orderBy(...OLDEST_FIRST)
    .all();
  return entries.map((entry) =>
    toKmPerAmount({ distanceKm: entry.intervalKm, amount: entry.intervalAmount }),
  );
}

const listAverages = (vehicleId) =>
  getVehicleSummary(context.database, vehicleId).tanks.map(({ average }) => toKmPerAmount(average));

test("the average is total distance over total amount", async () => {
  const vehicleId = await logFillUps([
    createFull(10_000),
    createFull(10_500),
    createFull(10_600, 20),
  ]);
  expect(listAverages(vehicleId)).toEqual([10]);
});

test("a missed fill-up restarts the chain", async () => {
  const vehicleId = await logFillUps([
    createFull(10_000),
    createFull(10_500),
    createFull(11_500, 40, MISSED),
    createFull(12_000, 50),
  ]);
  expect(listFigures()).toEqual([null, 12.5, null, 10]);
  expect(listAverages(vehicleId)).toEqual([11.11]);
});

test("a missed fill-up before a partial voids the interval around it", async () => {
  await logFillUps([
    createFull(10_000),
    createPartial(10_300, 10, MISSED),
    createFull(10_600, 30),
    createFull(11_000),
  ]);
  expect(listFigures()).toEqual([null, null, null, 10]);
});

test("a partial has no figure and counts towards the next full fill-up", async () => {
  await logFillUps([createFull(10_000), createPartial(10_557, 3.8), createFull(10_600, 62.1)]);
  expect(listFigures()).toEqual([null, null, 9.1]);
});

test("a trailing partial does not change the average", async () => {
  const vehicleId = await logFillUps([
    createFull(10_000),
    createFull(10_500),
    createPartial(10_900, 5),
  ]);
  expect(listAverages(vehicleId)).toEqual([12.5]);
});

test("the first full fill-up has no figure", async () => {
  await logFillUps([createPartial(10_000, 5), createFull(10_100)]);
  expect(listFigures()).toEqual([null, null]);
});

test("a back-dated fill-up splits its interval", async () => {
  const vehicleId = await logFillUps([
    createFull(10_000, 40, { date: "2026-04-01T12:00:00" }),
    createFull(11_000, 40, { date: "2026-05-01T12:00:00" }),
  ]);
  await addFillUp(context, vehicleId, createFull(10_400, 32, { date: "2026-04-15T12:00:00" }));
  expect(listFigures()).toEqual([null, 12.5, 15]);
});

test("fill-ups with one timestamp are ordered by odometer", async () => {
  const sameTime = { date: "2026-12-20T12:00:00" };
  await logFillUps([
    createFull(10_000),
    createFull(10_900, 40, sameTime),
    createFull(10_500, 40, sameTime),
  ]);
  expect(listFigures()).toEqual([null, 12.5, 10]);
});

test("each tank is measured over all the distance driven", async () => {
  const lpg = { fuelType: "lpg" };
  const vehicleId = await logFillUps(
    [
      createFull(10_000),
      createFull(10_000, 40, lpg),
      createFull(10_400, 40, lpg),
      createFull(10_800, 40, lpg),
      createFull(10_800, 8),
    ],
    { secondFuelType: "lpg" },
  );
  expect(listAverages(vehicleId)).toEqual([100, 10]);
});

test("petrol and octane share a chain", async () => {
  await logFillUps([createFull(10_000), createFull(10_500, 40, { fuelType: "octane" })]);
  expect(listFigures()).toEqual([null, 12.5]);
});

test("a second charge at one reading counts towards the next interval", async () => {
  const electric = { fuelType: "electric" };
  await logFillUps(
    [
      createFull(10_000, 9, electric),
      createFull(10_300, 45, electric),
      createFull(10_300, 5, electric),
      createFull(10_500, 35, electric),
    ],
    electric,
  );
  expect(listFigures()).toEqual([null, 6.67, null, 5]);
});

test("a row marked for review counts as a partial", async () => {
  const vehicleId = await logFillUps([
    createFull(10_000),
    createFull(10_400, 20),
    createFull(10_800, 44),
  ]);
  context.database
    .update(fuelEntries)
    .set({ odometerKm: null, needsReview: true })
    .where(eq(fuelEntries.amount, 20))
    .run();
  rebuildIntervals(context.database, { vehicleId, tank: "petrol" });
  expect(listFigures()).toEqual([null, null, 12.5]);
});

test("the median of an even number of intervals lies between the middle two", async () => {
  const vehicleId = await logFillUps([createFull(10_000), createFull(10_400), createFull(11_000)]);
  expect(findMedianKmPerAmount(context.database, { vehicleId, tank: "petrol" })).toBe(12.5);
});

describe("a tank that is never filled", () => {
  const partials = [10_000, 10_100, 10_200, 10_300, 10_400].map((odometerKm) =>
    createPartial(odometerKm, 2.5),
  );
  const estimate = { distanceKm: 400, amount: 10, isEstimate: true };

  test("five partials give an estimated average", async () => {
    const vehicleId = await logFillUps(partials);
    expect(getVehicleSummary(context.database, vehicleId).tanks[0].average).toMatchObject(estimate);
  });

  test("the garage shows the estimate as the last efficiency", async () => {
    await logFillUps(partials);
    expect(listGarageVehicles(context.database)[0].lastEfficiency).toMatchObject(estimate);
  });

  test("four partials give no estimate", async () => {
    expect(listAverages(await logFillUps(partials.slice(0, 4)))).toEqual([null]);
  });

  test("a missed fill-up among them gives no estimate", async () => {
    expect(listAverages(await logFillUps([...partials, createPartial(10_900, 3, MISSED)]))).toEqual(
      [null],
    );
  });
});

import { listRecentDestinations } from "@/db/namedLocations";
import { listReminders } from "@/db/reminders";
import { getTrip, getTripTotals, listRegularTrips, listTripPage } from "@/db/trips";
import { ALL_TIME } from "@/lib/dates/period";
import { createTestContext } from "@/test/context";
import { createPath, createPoint } from "@/test/drives";
import { addFillUp, addFillUps, addReminder, addVehicle } from "@/test/records";
import { addTrip, recordDrive, startRecording } from "@/test/tripRecords";

import { finishTrip } from "./tripRecording";
import { deleteTrip, repeatTrip } from "./trips";

const ALL_TRIPS = { vehicleId: null, purpose: null, period: ALL_TIME };

let context;
let vehicleId;
beforeEach(async () => {
  context = await createTestContext();
  vehicleId = await addVehicle(context);
});

const saveAndGetTrip = async (overrides) =>
  getTrip(context.database, await addTrip(context, vehicleId, overrides));

async function recordTrip(startOffsetM, endOffsetM, plan) {
  const id = await startRecording(context, vehicleId, plan);
  await recordDrive(context, createPath(startOffsetM, endOffsetM));
  await finishTrip(context);
  return getTrip(context.database, id);
}

test("a vehicle without an average gives no estimate", async () => {
  expect(await saveAndGetTrip()).toMatchObject({ estimatedFuel: [], estimatedCostMilli: null });
});

describe("at 8 L/100km and a last price of 2.00", () => {
  beforeEach(() =>
    addFillUps(context, vehicleId, [{ odometerKm: 10_000 }, { odometerKm: 10_500, unitPrice: 2 }]),
  );

  test("100 km is estimated at 8 L and 16.00", async () => {
    expect(await saveAndGetTrip({ distanceKm: 100 })).toMatchObject({
      estimatedFuel: [{ amount: 8, amountUnit: "L" }],
      estimatedCostMilli: 16_000,
    });
  });

  test("a corrected distance keeps the price of the trip's time", async () => {
    const { id } = await saveAndGetTrip({ distanceKm: 100 });
    await addFillUp(context, vehicleId, { odometerKm: 11_000, unitPrice: 3 });
    expect((await saveAndGetTrip({ id, distanceKm: 50 })).estimatedCostMilli).toBe(8000);
  });
});

describe("after naming the ends of a trip", () => {
  let namedTripId;
  beforeEach(async () => {
    namedTripId = (await recordTrip([0, 0], [0, 2000])).id;
    await saveAndGetTrip({ id: namedTripId, origin: "Home", destination: "Office" });
  });

  test("a trip within 200 m takes the names", async () => {
    expect(await recordTrip([190, 2000], [0, 190])).toMatchObject({
      origin: "Office",
      destination: "Home",
    });
  });

  test("a trip 210 m away does not", async () => {
    expect((await recordTrip([210, 0], [900, 0])).origin).toBeNull();
  });

  test("a suggested name does not spread further", async () => {
    const { id } = await recordTrip([190, 0], [900, 0]);
    await saveAndGetTrip({ id, origin: "Home", note: "Edited" });
    expect((await recordTrip([350, 0], [900, 0])).origin).toBeNull();
  });

  test("a corrected name replaces the old one", async () => {
    await saveAndGetTrip({ id: namedTripId, origin: "Flat" });
    expect((await recordTrip([0, 0], [900, 0])).origin).toBe("Flat");
  });

  test("the end is a recent destination", () => {
    expect(listRecentDestinations(context.database)).toMatchObject([
      { name: "Office", latitude: expect.closeTo(createPoint(0, 2000).latitude, 4) },
    ]);
  });
});

test.each([
  [1900, "City Fuel"],
  [1000, null],
])(
  "a trip towards a station at 2000 m that ends at %p m has the destination %p",
  async (northM, expected) => {
    const target = { ...createPoint(0, 2000), name: "City Fuel" };
    expect((await recordTrip([0, 0], [0, northM], { target })).destination).toBe(expected);
  },
);

test("a repeated trip is a copy dated now", async () => {
  const trip = await saveAndGetTrip({
    origin: "Home",
    destination: "Office",
    note: "Weekly meeting",
  });
  const id = await repeatTrip(context, trip.id);
  expect(getTrip(context.database, id)).toEqual({ ...trip, id, date: "2027-01-08T09:41:00" });
});

test("a regular trip is the newest of those made more than once", async () => {
  const names = { origin: "Home", destination: "Office" };
  const newest = await saveAndGetTrip(names);
  await saveAndGetTrip({ ...names, date: "2027-01-02T08:00:00" });
  await saveAndGetTrip({ origin: "Home", destination: "Airport" });
  expect(listRegularTrips(context.database, null)).toEqual([newest]);
});

describe("filters", () => {
  beforeEach(async () => {
    await saveAndGetTrip({ distanceKm: 1, date: "2026-12-31T23:59:00" });
    await saveAndGetTrip({ distanceKm: 2, purpose: "leisure", date: "2027-01-02T08:00:00" });
    await addTrip(context, await addVehicle(context), { distanceKm: 4 });
  });

  test.each([
    ["nothing", () => ({}), 7],
    ["purpose", () => ({ purpose: "business" }), 5],
    ["vehicle", () => ({ vehicleId }), 3],
    ["period", () => ({ period: { start: "2026-12-01", end: "2027-01-01" } }), 1],
  ])("totals filtered by %s", (_, getFilter, expectedKm) => {
    expect(getTripTotals(context.database, { ...ALL_TRIPS, ...getFilter() }).distanceKm).toBe(
      expectedKm,
    );
  });

  test("the open trip is not listed", async () => {
    await startRecording(context, vehicleId);
    expect(listTripPage(context.database, ALL_TRIPS, { limit: 9, offset: 0 })).toHaveLength(3);
  });

  test("a month's total includes trips on other pages", () => {
    expect(
      listTripPage(context.database, ALL_TRIPS, { limit: 1, offset: 0 })[0].monthDistanceKm,
    ).toBe(6);
  });
});

describe("with a reminder due 1000 km after the last reading", () => {
  beforeEach(async () => {
    await addReminder(context, vehicleId, { everyKm: 5000, lastOdometerKm: 10_000 });
    await addFillUp(context, vehicleId, { odometerKm: 14_000 });
  });

  const getReminderState = () => listReminders(context.database, "2027-01-08")[0].status.state;

  test("a later trip of 600 km sends a notification", async () => {
    await saveAndGetTrip({ distanceKm: 600 });
    expect(context.notifier.listDelivered()).toHaveLength(1);
  });

  test("a trip before the reading does not count twice", async () => {
    await saveAndGetTrip({ distanceKm: 600, date: "2027-01-07T08:00:00" });
    expect(getReminderState()).toBe("ok");
  });

  test("deleting the trip restores the state", async () => {
    const { id } = await saveAndGetTrip({ distanceKm: 1100 });
    expect(getReminderState()).toBe("overdue");
    await deleteTrip(context, id);
    expect(getReminderState()).toBe("ok");
  });
});

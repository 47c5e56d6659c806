import fc from "fast-check";

import { findOpenTrip } from "@/db/openTrip";
import { countVehicleRecords } from "@/db/recordCounts";
import { tripFixes } from "@/db/schema/trips";
import { listLiveSegments } from "@/db/tripFixes";
import { getTrip } from "@/db/trips";
import { listTrackSegments } from "@/db/tripTracks";
import { getLengthM, measurePoints } from "@/lib/guidance/route";
import { getSignalState } from "@/lib/trips/recording";
import { measureDistanceKm } from "@/lib/trips/trace";
import { createTestContext } from "@/test/context";
import { createPath, createPoint } from "@/test/drives";
import { addVehicle } from "@/test/records";
import { addTrip, recordDrive, simulateDrive, startRecording } from "@/test/tripRecords";

import { finishTrip, pauseTrip, recoverOpenTrip, resumeTrip } from "./tripRecording";
import { deleteTrip } from "./trips";
import { recordFixes } from "./tripTracking";
import { deleteVehicle } from "./vehicles";

const HOUR_MS = 3_600_000;
/** Each takes 51 seconds. */
const FIRST_KM = createPath([0, 0], [0, 1000]);
const THIRD_KM = createPath([0, 2000], [0, 3000]);

let context;
let vehicleId;
let tripId;
beforeEach(async () => {
  context = await createTestContext();
  vehicleId = await addVehicle(context);
  tripId = await startRecording(context, vehicleId);
});

async function finishAndGetTrip() {
  await finishTrip(context);
  return getTrip(context.database, tripId);
}

const listStoredFixes = () => context.database.select().from(tripFixes).all();

test("the order and repetition of batches do not change the distance", async () => {
  await deleteTrip(context, tripId);
  const batchIndices = [0, 0, 1, 2, 2, 3, 4, 5];
  await fc.assert(
    fc.asyncProperty(
      fc.shuffledSubarray(batchIndices, { minLength: batchIndices.length }),
      async (order) => {
        tripId = await startRecording(context, vehicleId);
        const fixes = simulateDrive(context, createPath([0, 0], [0, 300], [300, 300], [300, 0]));
        fixes[20] = { ...fixes[20], ...createPoint(900, 900) };
        for (const index of order)
          await recordFixes(context, fixes.slice(index * 8, index * 8 + 10).reverse());
        expect((await finishAndGetTrip()).distanceKm).toBeCloseTo(measureDistanceKm(fixes), 6);
      },
    ),
  );
});

describe("a pause", () => {
  beforeEach(async () => {
    await recordDrive(context, FIRST_KM);
    await pauseTrip(context);
    await recordDrive(context, createPath([0, 1000], [0, 2000]));
    context.clock.advanceTime(60_000);
    await resumeTrip(context);
    await recordDrive(context, THIRD_KM);
  });

  test("adds no distance", async () => {
    expect((await finishAndGetTrip()).distanceKm).toBeCloseTo(2, 3);
  });

  test("adds no time", async () => {
    expect((await finishAndGetTrip()).durationMs).toBe(102_000);
  });

  test("splits the track", async () => {
    await finishTrip(context);
    expect(listTrackSegments(context.database, tripId)).toHaveLength(2);
  });
});

test("a batch from before a pause counts when it arrives after it", async () => {
  const fixes = simulateDrive(context, FIRST_KM);
  await pauseTrip(context);
  await recordFixes(context, fixes);
  expect((await finishAndGetTrip()).distanceKm).toBeCloseTo(1, 3);
});

test.each([
  ["pausing", () => pauseTrip(context)],
  ["finishing", () => finishTrip(context)],
  ["discarding", () => deleteTrip(context, tripId)],
  ["deleting the vehicle", () => deleteVehicle(context, vehicleId)],
])("%s stops the receiver", async (_, runCommand) => {
  expect(context.location.state.isTracking).toBe(true);
  await runCommand();
  expect(context.location.state.isTracking).toBe(false);
});

test("a second trip cannot be opened", async () => {
  await expect(startRecording(context, vehicleId)).rejects.toThrow(/still open/);
});

test("a launch long after the last fix pauses the trip at that fix", async () => {
  await recordDrive(context, FIRST_KM);
  const lastFixMs = context.clock.getNow().getTime();
  context.clock.advanceTime(HOUR_MS);
  recoverOpenTrip(context);
  expect(findOpenTrip(context.database)).toMatchObject({
    state: "paused",
    intervals: [{ endMs: lastFixMs }],
  });
});

test("a launch while fixes still arrive keeps recording", async () => {
  await recordDrive(context, FIRST_KM);
  recoverOpenTrip(context);
  expect(findOpenTrip(context.database).state).toBe("recording");
});

test("hours without a fix add no time when the system restarts the recording", async () => {
  await recordDrive(context, FIRST_KM);
  context.clock.advanceTime(5 * HOUR_MS);
  await recordDrive(context, THIRD_KM);
  expect((await finishAndGetTrip()).durationMs).toBe(101_000);
});

test("the signal is weak once fixes stop", async () => {
  await recordDrive(context, FIRST_KM);
  expect(
    getSignalState(findOpenTrip(context.database), context.clock.getNow().getTime() + 20_000),
  ).toBe("weak");
});

test("the live track of a long trip has at most 400 points", async () => {
  await recordDrive(context, createPath([0, 0], [0, 40_000]));
  const [points] = listLiveSegments(context.database, findOpenTrip(context.database));
  expect(points.length).toBeLessThanOrEqual(400);
});

test("saving removes the raw fixes", async () => {
  await recordDrive(context, FIRST_KM);
  await finishTrip(context);
  expect(listStoredFixes()).toEqual([]);
});

test("a vehicle's trip count includes the open trip", async () => {
  await addTrip(context, vehicleId);
  expect(countVehicleRecords(context.database, vehicleId)).toEqual([{ kind: "trips", count: 2 }]);
});

test("deleting the vehicle while recording leaves no fixes, even from a late batch", async () => {
  await recordDrive(context, FIRST_KM);
  await deleteVehicle(context, vehicleId);
  await recordDrive(context, THIRD_KM);
  expect(listStoredFixes()).toEqual([]);
});

test("a track of several slices is stored whole", async () => {
  const staircase = Array.from({ length: 26 }, (_, index) =>
    createPoint(1000 * Math.floor(index / 2), 1000 * Math.ceil(index / 2)),
  );
  await recordDrive(context, staircase);
  const { distanceKm } = await finishAndGetTrip();
  const [points] = listTrackSegments(context.database, tripId);
  expect(getLengthM(measurePoints(points))).toBeCloseTo(distanceKm * 1000, -2);
});

test("a trip that is discarded while it is being saved stays deleted", async () => {
  await recordDrive(context, FIRST_KM);
  await Promise.all([finishTrip(context), deleteTrip(context, tripId)]);
  expect(countVehicleRecords(context.database, vehicleId)).toEqual([]);
});

import fc from "fast-check";

import { matchChain, OLDEST_FIRST, previewInterval } from "@/db/fuelChain";
import { getFuelEntry } from "@/db/fuelEntries";
import { getCurrentOdometerKm } from "@/db/odometer";
import { fuelEntries } from "@/db/schema/fuel";
import { computeIntervals } from "@/lib/fuel/intervals";
import { OdometerConflictError } from "@/lib/odometer/readings";
import { createTestContext } from "@/test/context";
import {
  addFillUp,
  addFillUps,
  addVehicle,
  createPickedPhoto,
  listStoredPhotos,
} from "@/test/records";

import { deleteFuelEntry } from "./fuelEntries";
import { deleteOrphanedPhotos } from "./photos";

const APRIL_1 = "2026-04-01T12:00:00";
const APRIL_15 = "2026-04-15T12:00:00";
const MAY_1 = "2026-05-01T12:00:00";

let context;
let vehicleId;
let entryIds;
beforeEach(async () => {
  context = await createTestContext();
  vehicleId = await addVehicle(context);
  entryIds = await addFillUps(context, vehicleId, [
    { date: APRIL_1, odometerKm: 10_000 },
    { date: MAY_1, odometerKm: 11_000 },
  ]);
});

describe("odometer order", () => {
  test.each([
    [9900, "belowPrevious", APRIL_1],
    [10_000, "duplicate", APRIL_1],
    [11_000, "duplicate", MAY_1],
    [11_200, "aboveNext", MAY_1],
  ])("%p between 10000 and 11000 is refused as %s", async (odometerKm, kind, date) => {
    await expect(
      addFillUp(context, vehicleId, { date: APRIL_15, odometerKm }),
    ).rejects.toMatchObject({ conflict: { kind, reading: { date } } });
  });

  test("an edit is checked against its neighbours", async () => {
    await expect(
      addFillUp(context, vehicleId, { id: entryIds[0], date: APRIL_1, odometerKm: 11_500 }),
    ).rejects.toThrow(OdometerConflictError);
  });

  test("correcting a mistyped reading restores the current odometer", async () => {
    const id = await addFillUp(context, vehicleId, { odometerKm: 115_000 });
    await addFillUp(context, vehicleId, { id, odometerKm: 11_500 });
    expect(getCurrentOdometerKm(context.database, vehicleId)).toBe(11_500);
  });
});

describe("receipt photos", () => {
  const addWithReceipt = async (fillUp) =>
    addFillUp(context, vehicleId, {
      odometerKm: 11_500,
      receipt: await createPickedPhoto(context),
      ...fillUp,
    });

  test("a refused fill-up leaves no photo", async () => {
    await expect(addWithReceipt({ odometerKm: 1 })).rejects.toThrow();
    expect(await listStoredPhotos(context)).toEqual([]);
  });

  test("a photo that cannot be copied leaves no row", async () => {
    await expect(
      addWithReceipt({ receipt: { kind: "picked", uri: "memory://cache/missing.jpg" } }),
    ).rejects.toThrow();
    expect(context.database.select().from(fuelEntries).all()).toHaveLength(2);
  });

  test("a replaced photo is deleted", async () => {
    const id = await addWithReceipt();
    await addWithReceipt({ id });
    const storedPaths = (await listStoredPhotos(context)).map((fileName) => `photos/${fileName}`);
    expect(storedPaths).toEqual([getFuelEntry(context.database, id).receiptPath]);
  });

  test("deleting a fill-up deletes its photo", async () => {
    await deleteFuelEntry(context, await addWithReceipt());
    expect(await listStoredPhotos(context)).toEqual([]);
  });

  test("the start-up sweep deletes only unreferenced photos", async () => {
    await addWithReceipt();
    const expectedPhotos = await listStoredPhotos(context);
    await context.fileStore.writeFile(
      context.fileStore.getDocumentUri("photos/orphan.jpg"),
      "photo",
    );

    await deleteOrphanedPhotos(context);

    expect(await listStoredPhotos(context)).toEqual(expectedPhotos);
  });
});

describe("after any sequence of adds, edits and deletes", () => {
  // Few distinct days and readings, so that ties and conflicts are common.
  const operationArbitrary = fc.record({
    kind: fc.constantFrom("add", "add", "add", "edit", "delete"),
    targetIndex: fc.nat(),
    day: fc.integer({ min: 10, max: 24 }),
    offsetKm: fc.constantFrom(0, 0, 50, 100),
    fuelType: fc.constantFrom("petrol", "electric", "electric"),
    amount: fc.integer({ min: 1, max: 50 }),
    isFull: fc.constantFrom(true, true, false),
    missedPrevious: fc.constantFrom(false, false, false, false, true),
  });
  const operationsArbitrary = fc.array(operationArbitrary, { minLength: 10, maxLength: 40 });
  const getStoredInterval = ({ intervalKm, intervalAmount }) =>
    intervalKm && { distanceKm: intervalKm, amount: intervalAmount };

  async function applyOperations(operations) {
    const hybridId = await addVehicle(context, { fuelType: "hybrid", secondFuelType: "electric" });
    const ids = [];
    for (const { kind, targetIndex, day, offsetKm, ...fillUp } of operations) {
      if (kind === "delete" && ids.length > 0) {
        await deleteFuelEntry(context, ids.splice(targetIndex % ids.length, 1)[0]);
        continue;
      }
      const id = kind === "edit" ? ids[targetIndex % ids.length] : undefined;
      try {
        const savedId = await addFillUp(context, hybridId, {
          ...fillUp,
          id,
          date: `2026-06-${day}T12:00:00`,
          odometerKm: Math.floor(day / 2) * 100 + offsetKm,
        });
        if (!id) ids.push(savedId);
      } catch (error) {
        if (!(error instanceof OdometerConflictError)) throw error;
      }
    }
    return hybridId;
  }

  test("the stored intervals equal a fresh computation", () =>
    fc.assert(
      fc.asyncProperty(operationsArbitrary, async (operations) => {
        const hybridId = await applyOperations(operations);
        for (const tank of ["petrol", "electric"]) {
          const entries = context.database
            .select()
            .from(fuelEntries)
            .where(matchChain({ vehicleId: hybridId, tank }))
            .orderBy(...OLDEST_FIRST)
            .all();
          expect(entries.map(getStoredInterval)).toEqual(computeIntervals(entries));
        }
      }),
    ));

  test("the preview of the next fill-up equals its saved interval", () =>
    fc.assert(
      fc.asyncProperty(operationsArbitrary, async (operations) => {
        const hybridId = await applyOperations(operations);
        const fillUp = {
          date: "2026-07-01T12:00:00",
          odometerKm: 2000,
          amount: 30,
          isFull: true,
          missedPrevious: false,
        };
        const preview = previewInterval(context.database, {
          ...fillUp,
          vehicleId: hybridId,
          tank: "electric",
        });
        const id = await addFillUp(context, hybridId, { ...fillUp, fuelType: "electric" });
        expect(preview).toEqual(getStoredInterval(getFuelEntry(context.database, id)));
      }),
      { numRuns: 15 },
    ));
});

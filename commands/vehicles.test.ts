import { getFuelEntry } from "@/db/fuelEntries";
import { countVehicleRecords } from "@/db/recordCounts";
import { createTestContext } from "@/test/context";
import { addFillUp, addVehicle, createPickedPhoto, listStoredPhotos } from "@/test/records";

import { deleteVehicle } from "./vehicles";

let context;
let vehicleId;
let entryId;
beforeEach(async () => {
  context = await createTestContext();
  vehicleId = await addVehicle(context);
  entryId = await addFillUp(context, vehicleId, {
    odometerKm: 10_000,
    receipt: await createPickedPhoto(context),
  });
});

test("deleting a vehicle deletes its records", async () => {
  await deleteVehicle(context, vehicleId);
  expect(countVehicleRecords(context.database, vehicleId)).toEqual([]);
});

test("deleting a vehicle deletes only its own photos", async () => {
  const expectedPhotos = await listStoredPhotos(context);
  const otherVehicleId = await addVehicle(context);
  await addFillUp(context, otherVehicleId, {
    odometerKm: 10_000,
    receipt: await createPickedPhoto(context),
  });

  await deleteVehicle(context, otherVehicleId);

  expect(await listStoredPhotos(context)).toEqual(expectedPhotos);
});

test("correcting petrol to diesel relabels the fill-ups", async () => {
  await addVehicle(context, { id: vehicleId, fuelType: "diesel" });
  expect(getFuelEntry(context.database, entryId)).toMatchObject({
    fuelType: "diesel",
    tank: "diesel",
  });
});

test("litres are never relabelled as kilowatt-hours", async () => {
  await expect(addVehicle(context, { id: vehicleId, fuelType: "electric" })).rejects.toThrow(
    /has 1 Petrol fill-up/,
  );
});

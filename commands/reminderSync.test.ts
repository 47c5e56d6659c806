import { listDocuments } from "@/db/documents";
import { createTestContext } from "@/test/context";
import {
  addDocument,
  addFillUp,
  addFillUps,
  addReminder,
  addService,
  addVehicle,
  createPickedPhoto,
  listStoredPhotos,
} from "@/test/records";

import { deleteDocument } from "./documents";
import { syncReminders } from "./reminderSync";
import { deleteVehicle } from "./vehicles";

let context;
let vehicleId;
beforeEach(async () => {
  context = await createTestContext();
  vehicleId = await addVehicle(context);
});

const listBodies = () => context.notifier.listDelivered().map(({ body }) => body);
const listPendingTimes = async () =>
  (await context.notifier.listPendingNotifications()).map(({ time }) => time);

describe("a distance reminder", () => {
  beforeEach(() => addReminder(context, vehicleId, { everyKm: 5000, lastOdometerKm: 10_000 }));

  test("notifies once per change of state", async () => {
    await addFillUps(
      context,
      vehicleId,
      [14_600, 14_900, 15_200, 15_600].map((odometerKm) => ({ odometerKm })),
    );
    expect(listBodies()).toEqual(["Oil change in 400 km", "Oil change was due 200 km ago"]);
  });

  test("notifies again in the cycle after a service", async () => {
    await addFillUps(context, vehicleId, [{ odometerKm: 14_600 }]);
    await addService(context, vehicleId, { odometerKm: 14_700 });
    await addFillUp(context, vehicleId, { odometerKm: 19_400 });
    expect(listBodies()).toEqual(["Oil change in 400 km", "Oil change in 300 km"]);
  });

  test("notifies once when the permission is granted later, even from overlapping recalculations", async () => {
    context.notifier.setPermission("denied");
    await addFillUp(context, vehicleId, { odometerKm: 14_600 });
    context.notifier.setPermission("granted");
    await Promise.all([syncReminders(context), syncReminders(context)]);
    expect(listBodies()).toHaveLength(1);
  });

  test("retries a notification that the system refused", async () => {
    jest
      .spyOn(context.notifier, "showNotification")
      .mockRejectedValueOnce(new Error("unavailable"));
    await addFillUp(context, vehicleId, { odometerKm: 14_600 });
    await syncReminders(context);
    expect(listBodies()).toHaveLength(1);
  });
});

describe("a date reminder", () => {
  beforeEach(() => addReminder(context, vehicleId, { everyMonths: 1 }));

  test("arrives with the app closed", () => {
    context.clock.setTime("2027-02-10T12:00:00");
    expect(listBodies()).toEqual(["Oil change in 14 days", "Oil change was due 1 day ago"]);
  });

  test("is not repeated on the next open", async () => {
    context.clock.setTime("2027-01-26T12:00:00");
    await syncReminders(context);
    expect(listBodies()).toHaveLength(1);
  });

  test("arrives once when the app is opened on its day before the scheduled hour", async () => {
    context.clock.setTime("2027-01-25T07:00:00");
    await syncReminders(context);
    context.clock.setTime("2027-01-25T12:00:00");
    expect(listBodies()).toHaveLength(1);
  });

  test("is cancelled when its vehicle is archived", async () => {
    await addVehicle(context, { id: vehicleId, isArchived: true });
    expect(await listPendingTimes()).toEqual([]);
  });

  test("is cancelled when its vehicle is deleted", async () => {
    await deleteVehicle(context, vehicleId);
    expect(await listPendingTimes()).toEqual([]);
  });
});

describe("a document", () => {
  test("is announced 30 days before its current expiry date", async () => {
    const id = await addDocument(context, { expiryDate: "2027-03-31" });
    await addDocument(context, { id, expiryDate: "2027-05-31" });
    expect(await listPendingTimes()).toEqual([
      new Date("2027-05-01T09:00"),
      new Date("2027-06-01T09:00"),
    ]);
  });

  test("cancels its notifications when it is deleted", async () => {
    await deleteDocument(context, await addDocument(context, { expiryDate: "2027-03-31" }));
    expect(await listPendingTimes()).toEqual([]);
  });

  test("outlives a deleted vehicle, with its photo, only if it is personal", async () => {
    const personalId = await addDocument(context, { photos: [await createPickedPhoto(context)] });
    await addDocument(context, { vehicleId, photos: [await createPickedPhoto(context)] });
    await deleteVehicle(context, vehicleId);
    const photoPaths = (await listStoredPhotos(context)).map((fileName) => `photos/${fileName}`);
    expect(listDocuments(context.database, null)).toMatchObject([{ id: personalId, photoPaths }]);
  });
});

test("only the nearest 60 notifications are pending", async () => {
  for (let everyMonths = 40; everyMonths >= 1; everyMonths--)
    await addReminder(context, vehicleId, { everyMonths });
  const times = await listPendingTimes();
  expect([times.length, new Date(Math.max(...times))]).toEqual([60, new Date("2029-07-09T09:00")]);
});

test("many simultaneous changes are announced together", async () => {
  const vehicleIds = await Promise.all(Array.from({ length: 12 }, () => addVehicle(context)));
  await addReminder(context, vehicleId, { vehicleIds, everyMonths: 1, lastDate: "2026-01-01" });
  expect(listBodies()).toEqual(["12 reminders need attention"]);
});

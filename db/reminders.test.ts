import { deleteService } from "@/commands/services";
import { predictDueDate } from "@/lib/reminders/reminder";
import { createTestContext } from "@/test/context";
import {
  addDocument,
  addFillUp,
  addFillUps,
  addReminder,
  addService,
  addVehicle,
} from "@/test/records";

import { getRecentKmPerDay } from "./recentDriving";
import { listReminders } from "./reminders";

let context;
let vehicleId;
beforeEach(async () => {
  context = await createTestContext();
  vehicleId = await addVehicle(context);
});

const getStatus = (today = "2027-01-08") => listReminders(context.database, today)[0].status;

test.each([
  [14_499, "ok"],
  [14_500, "dueSoon"],
  [15_000, "dueSoon"],
  [15_001, "overdue"],
])("due at 15000 km, the state at %p km is %s", async (odometerKm, expected) => {
  await addReminder(context, vehicleId, { everyKm: 5000 });
  await addFillUp(context, vehicleId, { date: "2027-01-08T12:00:00", odometerKm });
  expect(getStatus().state).toBe(expected);
});

test.each([
  ["2027-02-13", "ok"],
  ["2027-02-14", "dueSoon"],
  ["2027-02-28", "dueSoon"],
  ["2027-03-01", "overdue"],
  ["2029-01-01", "overdue"],
])("due on 28 February 2027, the state on %s is %s", async (today, expected) => {
  await addReminder(context, vehicleId, { everyMonths: 6, lastDate: "2026-08-31" });
  expect(getStatus(today).state).toBe(expected);
});

test.each([
  ["2027-01-28", "ok"],
  ["2027-01-29", "dueSoon"],
  ["2027-03-01", "overdue"],
])("a document that expires on 28 February is, on %s, %s", async (today, expected) => {
  await addDocument(context, { expiryDate: "2027-02-28" });
  expect(getStatus(today).state).toBe(expected);
});

test("twelve months after a leap day is 28 February", async () => {
  await addReminder(context, vehicleId, { everyMonths: 12, lastDate: "2024-02-29" });
  expect(getStatus().dueDate).toBe("2025-02-28");
});

test("with both intervals, the first reached decides", async () => {
  await addReminder(context, vehicleId, { everyKm: 5000, everyMonths: 6, lastDate: "2026-06-01" });
  expect(getStatus()).toMatchObject({ state: "overdue", decidedBy: "date" });
});

test("the predicted date follows recent driving", async () => {
  await addFillUps(context, vehicleId, [
    { date: "2026-12-29T12:00:00", odometerKm: 10_000 },
    { date: "2027-01-08T08:00:00", odometerKm: 10_500 },
  ]);
  await addReminder(context, vehicleId, { everyKm: 1000 });
  const kmPerDay = getRecentKmPerDay(context.database, "2027-01-08", vehicleId).get(vehicleId);
  expect(predictDueDate(getStatus(), kmPerDay, "2027-01-08")).toBe("2027-01-28");
});

test("a reminder created without a last service counts from one logged later for an earlier day", async () => {
  await addReminder(context, vehicleId, { everyMonths: 6 });
  await addService(context, vehicleId, { date: "2026-10-01" });
  expect(getStatus().dueDate).toBe("2027-04-01");
});

test("a service without a reading counts from the odometer on its day", async () => {
  await addFillUps(context, vehicleId, [{ odometerKm: 11_000 }, { odometerKm: 11_400 }]);
  await addService(context, vehicleId, { date: "2026-12-01" });
  await addReminder(context, vehicleId, { everyKm: 5000 });
  expect(getStatus().remainingKm).toBe(4600);
});

describe("last done on 1 June 2026, every 6 months", () => {
  beforeEach(() => addReminder(context, vehicleId, { everyMonths: 6, lastDate: "2026-06-01" }));

  test("a visit that includes the type resets it", async () => {
    const { resetTypes } = await addService(context, vehicleId, {
      types: ["brakeCheck", "oilChange"],
    });
    expect([resetTypes, getStatus().dueDate]).toEqual([["oilChange"], "2027-07-05"]);
  });

  test("a visit of another type does not reset it", async () => {
    await addService(context, vehicleId, { types: ["brakeCheck"] });
    expect(getStatus().dueDate).toBe("2026-12-01");
  });

  test("a back-dated service does not rewind it", async () => {
    const { resetTypes } = await addService(context, vehicleId, { date: "2025-03-01" });
    expect([resetTypes, getStatus().dueDate]).toEqual([[], "2026-12-01"]);
  });

  test("deleting the newest service rewinds it to the one before", async () => {
    await addService(context, vehicleId, { date: "2026-09-01" });
    await deleteService(context, (await addService(context, vehicleId)).id);
    expect(getStatus().dueDate).toBe("2027-03-01");
  });
});

describe("a reminder with no typed odometer", () => {
  test.each([null, "2026-11-01"])(
    "last done on %p, counts from the first reading when the starting odometer was left empty",
    async (lastDate) => {
      await addVehicle(context, { id: vehicleId, startOdometerKm: 0 });
      await addReminder(context, vehicleId, { everyKm: 5000, lastDate });
      await addFillUp(context, vehicleId, { date: "2027-01-09T12:00:00", odometerKm: 85_000 });
      expect(getStatus("2027-01-09").remainingKm).toBe(5000);
    },
  );

  test("recovers when a mistyped reading is corrected", async () => {
    const id = await addFillUp(context, vehicleId, { odometerKm: 105_000 });
    await addReminder(context, vehicleId, { everyKm: 5000 });
    await addFillUp(context, vehicleId, { id, odometerKm: 10_500 });
    expect(getStatus().remainingKm).toBe(5000);
  });

  test("does not count history that is entered afterwards", async () => {
    await addReminder(context, vehicleId, { everyKm: 5000 });
    await addFillUp(context, vehicleId, { date: "2026-06-01T12:00:00", odometerKm: 60_000 });
    expect(getStatus().remainingKm).toBe(5000);
  });
});

test("creating a reminder that a vehicle already has keeps the existing one", async () => {
  await addReminder(context, vehicleId, { everyMonths: 6, lastDate: "2026-08-31" });
  await addReminder(context, vehicleId, { everyMonths: 6 });
  const dueDates = listReminders(context.database, "2027-01-08").map(
    ({ status }) => status.dueDate,
  );
  expect(dueDates).toEqual(["2027-02-28"]);
});

test("the reminder of a brand-new vehicle counts from zero", async () => {
  await addVehicle(context, { id: vehicleId, startOdometerKm: 0 });
  await addReminder(context, vehicleId, { everyKm: 5000 });
  await addFillUp(context, vehicleId, { date: "2027-01-20T12:00:00", odometerKm: 600 });
  expect(getStatus("2027-01-20").remainingKm).toBe(4400);
});

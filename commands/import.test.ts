import { sql } from "drizzle-orm";

import { listPaymentMethods } from "@/db/paymentMethods";
import { listReminders } from "@/db/reminders";
import { createTestContext } from "@/test/context";
import { importCsv, readCsvSource, readGarage } from "@/test/importCsv";
import * as files from "@/test/importFiles";
import { addFillUp, addReminder, addVehicle } from "@/test/records";

import { previewImport, readImportFile } from "./importPreview";
import { addPaymentMethod } from "./paymentMethods";

const HEADER = "Vehicle,Date,Odometer,Litres,Total,Fuel type,Payment";

async function createGarage(vehicle = {}) {
  const context = await createTestContext();
  return { context, vehicleId: await addVehicle(context, vehicle) };
}

test("a preview writes nothing", async () => {
  const context = await createTestContext();
  await previewImport(context, readCsvSource(context, files.DRIVVO_FILE));
  expect(readGarage(context).vehicles).toEqual([]);
});

test("a file over the size limit is refused without being read", async () => {
  const file = { uri: "memory://missing", name: "large.csv", sizeBytes: 21 * 2 ** 20 };
  await expect(readImportFile(await createTestContext(), file)).rejects.toThrow(
    "larger than 20 MB",
  );
});

describe("duplicates", () => {
  test.each(Object.entries(files))("importing %s twice adds nothing", async (_, lines) => {
    const { context } = await importCsv(lines);
    const garage = readGarage(context);
    await importCsv(lines, { context });
    expect(readGarage(context)).toEqual(garage);
  });

  test("a fill-up repeated in one file is imported once", async () => {
    const row = "Van,2026-01-01,1000,40,60";
    const { fillUps, problems } = await importCsv([HEADER, row, row]);
    expect(fillUps).toHaveLength(1);
    expect(problems).toEqual(["3 repeatedFillUp"]);
  });

  test("each stored toll accounts for only one equal toll in the file", async () => {
    const [header, toll] = ["Vehicle,Date,Category,Cost", "Van,2026-01-01,Toll,4.5"];
    const { context } = await importCsv([header, toll, toll]);
    expect((await importCsv([header, toll, toll, toll], { context })).expenses).toHaveLength(3);
  });

  test("a row is still recognised after its odometer was corrected", async () => {
    const lines = [HEADER, "Van,2026-01-01,,40,60"];
    const {
      context,
      fillUps: [{ id, vehicleId, date }],
    } = await importCsv(lines);
    await addFillUp(context, vehicleId, { id, date, odometerKm: 1000 });
    expect((await importCsv(lines, { context })).fillUps).toHaveLength(1);
  });
});

describe("vehicles", () => {
  test("names that differ in case or spacing are one vehicle", async () => {
    const { vehicles } = await importCsv([
      HEADER,
      "Red Van,2026-01-01,1000,40,60",
      "Bike,2026-01-01,50,9,14",
      "red  van,2026-01-09,1500,40,60",
    ]);
    expect(vehicles.map(({ name }) => name)).toEqual(["Bike", "Red Van"]);
  });

  test("rows without a name belong to the only vehicle that the file names", async () => {
    const { vehicles } = await importCsv([
      HEADER,
      ",2026-01-01,1000,40,60",
      "Van,2026-01-09,1500,40,60",
    ]);
    expect(vehicles).toMatchObject([{ name: "Van" }]);
  });

  test("two different files without a name make two vehicles", async () => {
    const { context } = await importCsv(files.DRIVVO_FILE);
    expect((await importCsv(files.SPRITMONITOR_FILE, { context })).vehicles).toHaveLength(2);
  });

  test("a vehicle is found again after it was renamed", async () => {
    const { context } = await importCsv(files.FUELLY_FILE, {
      vehicles: { wagon: { name: "Outback" } },
    });
    expect((await importCsv(files.FUELLY_FILE, { context })).vehicles).toMatchObject([
      { name: "Outback" },
    ]);
  });

  test("equal costs at another odometer do not identify a vehicle", async () => {
    const { context } = await importCsv([HEADER, "Van 1,2026-01-01,1000,40,60"]);
    expect(
      (await importCsv([HEADER, "Van 2,2026-01-01,7000,40,60"], { context })).vehicles,
    ).toHaveLength(2);
  });

  test("records go to the vehicle that the user chose, and lower its starting odometer", async () => {
    const { context, vehicleId } = await createGarage();
    const { vehicles } = await importCsv([HEADER, "Van,2026-01-01,1000,40,60"], {
      context,
      vehicles: { van: { targetId: vehicleId } },
    });
    expect(vehicles).toMatchObject([
      { name: "Blue Hatch", tankCapacity: 45, startOdometerKm: 1000 },
    ]);
  });

  test("an existing vehicle gains the second tank that the file needs", async () => {
    const { context } = await createGarage();
    const { vehicles } = await importCsv([HEADER, "Blue Hatch,2026-01-01,11000,40,36,LPG"], {
      context,
    });
    expect(vehicles).toMatchObject([{ fuelType: "petrol", secondFuelType: "lpg" }]);
  });

  test("a fuel that the vehicle cannot take is not imported", async () => {
    const { context } = await createGarage({ fuelType: "electric" });
    const result = await importCsv([HEADER, "Blue Hatch,2026-01-01,11000,40,60,Diesel"], {
      context,
    });
    expect(result).toMatchObject({ fillUps: [], problems: ["2 missingTank"] });
  });
});

test("a fill-up between stored ones splits their interval", async () => {
  const { context, vehicleId } = await createGarage();
  await addFillUp(context, vehicleId, { date: "2026-04-01T12:00:00", odometerKm: 10_000 });
  await addFillUp(context, vehicleId, { date: "2026-05-01T12:00:00", odometerKm: 11_000 });
  const { fillUps } = await importCsv([HEADER, "Blue Hatch,2026-04-15,10400,32,48"], { context });
  expect(fillUps.map(({ intervalKm }) => intervalKm)).toEqual([null, 400, 600]);
});

test.each([false, true])(
  "a probable unlogged fill-up is reported, and marked if the user agrees: %s",
  async (marksSuspectedGaps) => {
    const rows = [1000, 1500, 2000, 3000].map(
      (odometer, index) => `Van,2026-01-0${index + 1},${odometer},40,60`,
    );
    const { fillUps, problems } = await importCsv([HEADER, ...rows], { marksSuspectedGaps });
    expect(problems).toEqual(["5 suspectedGap"]);
    expect(fillUps[3].missedPrevious).toBe(marksSuspectedGaps);
  },
);

test("an imported oil change counts for the oil reminder", async () => {
  const { context, vehicleId } = await createGarage({ name: "Wagon" });
  await addReminder(context, vehicleId, { everyMonths: 12, lastDate: "2025-01-01" });
  const { services } = await importCsv(files.FUELLY_SERVICES_FILE, { context });
  expect(listReminders(context.database, "2027-01-08")).toMatchObject([
    { lastServiceId: services[0].id },
  ]);
});

test("payment methods are reused by name, or added", async () => {
  const context = await createTestContext();
  addPaymentMethod(context, "Cash");
  const { fillUps } = await importCsv(
    [HEADER, "Van,2026-01-01,1000,40,60,,CASH", "Van,2026-01-09,1500,40,60,,Voucher"],
    { context },
  );
  expect(listPaymentMethods(context.database)).toMatchObject([
    { id: fillUps[0].paymentMethodId, name: "Cash" },
    { id: fillUps[1].paymentMethodId, name: "Voucher" },
  ]);
});

test.each(["vehicles", "fuel_entries", "parts", "expenses"])(
  "a failure while writing %s leaves nothing behind",
  async (table) => {
    const context = await createTestContext();
    const { database } = context;
    database.run(
      sql.raw(
        `create trigger fail before insert on ${table} begin select raise(abort, 'disk is full'); end`,
      ),
    );
    await expect(importCsv(files.DRIVVO_FILE, { context })).rejects.toThrow();
    expect(readGarage(context)).toEqual({ vehicles: [], fillUps: [], services: [], expenses: [] });
    expect(database.all(sql`select name from sqlite_temp_master`)).toEqual([]);
  },
);

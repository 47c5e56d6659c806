import { sql } from "drizzle-orm";
import fc from "fast-check";
import { strToU8, unzipSync, zipSync } from "fflate";

import { createDatabase } from "@/db/database";
import { migrateDatabase } from "@/db/migrate";
import { vehicles } from "@/db/schema/vehicles";
import { listVehicles } from "@/db/vehicles";
import { CancelledError } from "@/lib/async/progress";
import { isBackupDue } from "@/lib/backup/suggestion";
import { createBackupBytes, dumpAppData, restoreBytes } from "@/test/backups";
import { createTestContext } from "@/test/context";
import { readMigrations } from "@/test/database";
import { openSqlJsConnection } from "@/test/fakes/sqlJsConnection";
import {
  addDocument,
  addExpense,
  addFillUps,
  addReminder,
  addService,
  addVehicle,
  createPickedPhoto,
  listStoredPhotos,
} from "@/test/records";
import { addTrip, startRecording } from "@/test/tripRecords";

import { finishInterruptedWrites } from "../startup";

const ZIP_SIGNATURES = Uint8Array.from(
  [
    [7, 8],
    [1, 2],
    [3, 4],
    [5, 6],
  ].flatMap((suffix) => [0x50, 0x4b, ...suffix, ...Array(30).fill(0)]),
);

async function addRecords(
  context,
  { name = "Blue Hatch", amounts = [40, 34.92], photo = ZIP_SIGNATURES },
) {
  const vehicleId = await addVehicle(context, { name });
  const receipt = await createPickedPhoto(context, photo);
  await addFillUps(
    context,
    vehicleId,
    amounts.map((amount, index) => ({ amount, odometerKm: 10_000 + index * 160.9344, receipt })),
  );
  await addService(context, vehicleId, { invoice: receipt, parts: [{ name, costMilli: 1 }] });
  await addExpense(context, vehicleId, { photo: receipt, notes: name });
  await addTrip(context, vehicleId);
  await addReminder(context, vehicleId, { everyMonths: 6 });
  await addDocument(context, { vehicleId, photos: [receipt] });
}

let source;
let target;
let backup;
let oldData;
beforeEach(async () => {
  source = await createTestContext({ settings: { distanceUnit: "mi" } });
  await addRecords(source, {});
  backup = await createBackupBytes(source);
  target = await createTestContext();
  await addRecords(target, { name: "Old Van", amounts: [60], photo: Uint8Array.of(9) });
  oldData = await dumpAppData(target);
});

const repackBackup = (entries) => zipSync({ ...unzipSync(backup), ...entries });

test("any garage comes back identical, photos and settings included", () => {
  const vehicleArbitrary = fc.record({
    name: fc.string({ unit: "grapheme" }),
    amounts: fc.array(fc.double({ min: 0.1, max: 90, noNaN: true }), { maxLength: 4 }),
    photo: fc.uint8Array(),
  });
  return fc.assert(
    fc.asyncProperty(fc.array(vehicleArbitrary, { maxLength: 3 }), async (garage) => {
      const context = await createTestContext({ settings: { currency: "INR" } });
      for (const vehicle of garage) await addRecords(context, vehicle);
      await restoreBytes(target, await createBackupBytes(context));
      expect(await dumpAppData(target)).toEqual(await dumpAppData(context));
    }),
    { numRuns: 10 },
  );
});

test("photos that contain ZIP signatures come back whole", async () => {
  await restoreBytes(target, backup);
  expect(await dumpAppData(target)).toEqual(await dumpAppData(source));
});

test("a backup that was unzipped and compressed again restores", async () => {
  await restoreBytes(target, repackBackup({}));
  expect(await dumpAppData(target)).toEqual(await dumpAppData(source));
});

test("a table added later is covered", async () => {
  for (const { database } of [source, target]) database.run(sql`create table later (value text)`);
  source.database.run(sql`insert into later values ('kept')`);
  await restoreBytes(target, await createBackupBytes(source));
  expect(target.database.values(sql`select value from later`)).toEqual([["kept"]]);
});

test("a backup of the first schema version is migrated", async () => {
  const connection = await openSqlJsConnection();
  const oldDatabase = createDatabase(connection);
  await migrateDatabase(oldDatabase, readMigrations(1));
  oldDatabase.insert(vehicles).values(listVehicles(source.database)).run();

  await restoreBytes(target, await createBackupBytes({ ...source, database: oldDatabase }));

  expect(listVehicles(target.database)).toEqual(listVehicles(source.database));
});

test("restoring replaces the scheduled notifications", async () => {
  await restoreBytes(target, backup);
  expect(await target.notifier.listPendingNotifications()).toEqual(
    await source.notifier.listPendingNotifications(),
  );
});

test("a backup made with a photo file missing still restores", async () => {
  const [fileName, ...remainingNames] = await listStoredPhotos(source);
  await source.fileStore.deleteFile(source.fileStore.getDocumentUri(`photos/${fileName}`));
  await restoreBytes(target, await createBackupBytes(source));
  expect(await listStoredPhotos(target)).toHaveLength(remainingNames.length);
});

test("a backup over the size limit is not written", async () => {
  jest.spyOn(source.fileStore, "getFileSize").mockResolvedValue(1e9);
  await expect(createBackupBytes(source)).rejects.toThrow(/up to 4 GB/);
});

test("a restore is refused while a trip is recording", async () => {
  await startRecording(target, listVehicles(target.database)[0].id);
  await expect(restoreBytes(target, backup)).rejects.toThrow(/Stop it first/);
});

test("a cancelled backup leaves no file", async () => {
  await expect(createBackupBytes(source, { signal: AbortSignal.abort() })).rejects.toThrow(
    CancelledError,
  );
  expect(await source.fileStore.listFiles(source.fileStore.getCacheUri("backup"))).toEqual([]);
});

describe("the old data stays whole", () => {
  function understateDatabaseSize() {
    const bytes = Buffer.from(repackBackup({}));
    bytes.writeUInt32LE(100, bytes.lastIndexOf("database.sqlite") - 22);
    return bytes;
  }

  function createNewerBackup() {
    source.database.run(sql`insert into __drizzle_migrations (hash, created_at) values ('', 9e15)`);
    return createBackupBytes(source);
  }

  test.each([
    ["a CSV file", () => strToU8("Date,Odometer,Litres,Total\n"), /isn't a backup/],
    ["a truncated archive", () => backup.slice(0, -40), /damaged/],
    [
      "another app's ZIP",
      () => zipSync({ "manifest.json": strToU8('{"app":"other"}') }),
      /wasn't made by Brim/,
    ],
    [
      "an entry name that leaves its directory",
      () => repackBackup({ "photos/../../x": Uint8Array.of(1) }),
      /outside itself/,
    ],
    ["an entry that inflates past its declared size", understateDatabaseSize, /damaged/],
    [
      "a database that is not SQLite",
      () => repackBackup({ "database.sqlite": new Uint8Array(4096).fill(1) }),
      /damaged/,
    ],
    [
      "an archive without one of its photos",
      () => zipSync(Object.fromEntries(Object.entries(unzipSync(backup)).slice(0, -1))),
      /damaged/,
    ],
    [
      "another archive version",
      () => repackBackup({ "manifest.json": strToU8('{"app":"brim","archiveVersion":2}') }),
      /archive version 2/,
    ],
    ["a newer database", createNewerBackup, /newer Brim/],
  ])("when %s is refused", async (_name, createBytes, expectedMessage) => {
    await expect(restoreBytes(target, await createBytes())).rejects.toThrow(expectedMessage);
    expect(await dumpAppData(target)).toEqual(oldData);
  });

  test("when a bit of a photo is flipped", async () => {
    const bytes = Buffer.from(backup);
    bytes[bytes.lastIndexOf(ZIP_SIGNATURES) + 10] ^= 1;
    await expect(restoreBytes(target, bytes)).rejects.toThrow(/damaged/);
    expect(await dumpAppData(target)).toEqual(oldData);
  });

  test("when the user declines", async () => {
    await restoreBytes(target, backup, { confirmRestore: async () => false });
    expect(await dumpAppData(target)).toEqual(oldData);
  });

  test("when there is too little free storage", async () => {
    jest.spyOn(target.fileStore, "getFreeBytes").mockReturnValue(1000);
    await expect(restoreBytes(target, backup)).rejects.toThrow(/1 MB more free storage/);
    expect(await dumpAppData(target)).toEqual(oldData);
  });

  test("when the disk fills during the commit", async () => {
    target.database.run(
      sql`create trigger fail before insert on vehicles begin select raise(rollback, 'database or disk is full'); end`,
    );
    await expect(restoreBytes(target, backup)).rejects.toThrow();
    expect(await dumpAppData(target)).toEqual(oldData);
  });
});

test("a flipped bit anywhere in the directory leaves the old or the new data", async () => {
  const newData = await dumpAppData(source);
  await fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 1, max: 600 }),
      fc.nat(7),
      async (distanceFromEnd, bitIndex) => {
        const bytes = backup.slice();
        bytes[bytes.length - distanceFromEnd] ^= 1 << bitIndex;
        await Promise.allSettled([restoreBytes(target, bytes)]);
        expect([oldData, newData]).toContainEqual(await dumpAppData(target));
      },
    ),
    { numRuns: 25 },
  );
});

test("the app dying at any write leaves the old or the new data after a restart", async () => {
  const oldBackup = await createBackupBytes(target);
  const newData = await dumpAppData(source);
  let remainingWrites;
  const limitWrites = (store, names) => ({
    ...store,
    ...Object.fromEntries(
      names.map((name) => [
        name,
        (...args) =>
          --remainingWrites < 0 ? Promise.reject(new Error("killed")) : store[name](...args),
      ]),
    ),
  });
  const dyingApp = {
    ...target,
    fileStore: limitWrites(target.fileStore, ["writeFile", "appendBytes", "deleteFile"]),
    keyValueStore: limitWrites(target.keyValueStore, ["setItem"]),
  };

  let allowedWrites = 0;
  do {
    await restoreBytes(target, oldBackup);
    remainingWrites = allowedWrites++;
    await Promise.allSettled([restoreBytes(dyingApp, backup)]);
    await finishInterruptedWrites(target);
    expect([oldData, newData]).toContainEqual(await dumpAppData(target));
  } while (remainingWrites < 0);
  expect(await dumpAppData(target)).toEqual(newData);
});

test.each([
  [{}, "2026-11-09", true],
  [{}, "2026-11-10", false],
  [{ lastBackupDate: "2026-12-01" }, "2025-01-01", false],
  [{ backupDismissedDate: "2026-12-01" }, "2025-01-01", false],
])(
  "with %j and a first record on %s, a backup is suggested: %p",
  (settings, firstRecordDate, expected) => {
    expect(isBackupDue({ ...source.settings, ...settings }, firstRecordDate, "2027-01-08")).toBe(
      expected,
    );
  },
);

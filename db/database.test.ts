import { sql } from "drizzle-orm";

import { createTestContext } from "@/test/context";
import { openMemoryDatabase, readMigrations } from "@/test/database";
import { addFillUp, addVehicle } from "@/test/records";

import { runTransaction } from "./database";
import { getSchemaVersion, migrateDatabase } from "./migrate";
import { fuelEntries } from "./schema/fuel";
import { vehicles } from "./schema/vehicles";

async function createPopulatedDatabase() {
  const context = await createTestContext();
  await addFillUp(context, await addVehicle(context), { odometerKm: 10_000 });
  return context.database;
}

function appendMigration(statements) {
  const { journal, migrations } = readMigrations();
  const index = journal.entries.length;
  return {
    journal: {
      entries: [
        ...journal.entries,
        { idx: index, when: journal.entries.at(-1).when + 1, tag: "next", breakpoints: true },
      ],
    },
    migrations: {
      ...migrations,
      [`m${String(index).padStart(4, "0")}`]: statements.join("--> statement-breakpoint"),
    },
  };
}

test("a failed transaction is rolled back", async () => {
  const database = await createPopulatedDatabase();
  const deleteAndThrow = () => {
    database.delete(vehicles).run();
    throw new Error("write failed");
  };

  expect(() => runTransaction(database, deleteAndThrow)).toThrow("write failed");
  expect(database.select().from(fuelEntries).all()).toHaveLength(1);
});

test("a prepared query still runs after its statement leaves the cache", async () => {
  const database = await createPopulatedDatabase();
  const query = database.select().from(vehicles).prepare();
  query.all();
  for (let index = 0; index < 500; index++) database.run(sql.raw(`select ${index}`));

  expect(query.all()).toHaveLength(1);
});

test("a migration that rebuilds vehicles keeps their fill-ups", async () => {
  const database = await createPopulatedDatabase();

  await migrateDatabase(
    database,
    appendMigration([
      "create table rebuilt (id text primary key)",
      "insert into rebuilt select id from vehicles",
      "drop table vehicles",
      "alter table rebuilt rename to vehicles",
    ]),
  );

  expect(database.select().from(fuelEntries).all()).toHaveLength(1);
});

test("a populated database of the first schema version upgrades whole", async () => {
  const source = await createPopulatedDatabase();
  const database = await openMemoryDatabase(readMigrations(1));
  for (const table of [vehicles, fuelEntries])
    database.insert(table).values(source.select().from(table).all()).run();

  await migrateDatabase(database, readMigrations());

  expect(getSchemaVersion(database)).toBe(getSchemaVersion(source));
  expect(database.select().from(fuelEntries).all()).toEqual(
    source.select().from(fuelEntries).all(),
  );
});

test("a database from a newer app is refused", async () => {
  const database = await openMemoryDatabase(appendMigration(["create table later (id text)"]));
  await expect(migrateDatabase(database, readMigrations())).rejects.toThrow(/is newer than/);
});

test("migrations are dated in order, since an earlier date would be skipped", () => {
  const dates = readMigrations().journal.entries.map((entry) => entry.when);
  expect(dates).toEqual([...new Set(dates)].sort((first, second) => first - second));
});

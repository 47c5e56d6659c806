import fc from "fast-check";
import { strFromU8, unzipSync } from "fflate";

import { listAcceptedFuels } from "@/lib/fuel/fuelTypes";
import { DISTANCE_UNITS, VOLUME_UNITS } from "@/lib/units/units";
import { createTestContext } from "@/test/context";
import { importCsv, readGarage } from "@/test/importCsv";
import { addExpense, addFillUp, addFillUps, addService, addVehicle } from "@/test/records";
import { addTrip } from "@/test/tripRecords";

import { shareCsvExport } from "./exportCsv";

/** The lines of each shared file, by file name. */
async function exportFiles(context) {
  await shareCsvExport(context);
  const archive = await context.fileStore.readBytes(context.sharing.sharedFiles.at(-1).uri);
  return Object.fromEntries(
    Object.entries(unzipSync(archive)).map(([name, bytes]) => [
      name,
      strFromU8(bytes).trim().split("\r\n"),
    ]),
  );
}

async function createGarage(options) {
  const context = await createTestContext(options);
  const vehicleId = await addVehicle(context);
  await addFillUp(context, vehicleId, {
    odometerKm: 16_093.44,
    amount: 37.85411784,
    unitPrice: 1,
    notes: "=1+1",
  });
  await addService(context, vehicleId, { parts: [{ name: "Filter", costMilli: 12_500 }] });
  await addExpense(context, vehicleId);
  await addTrip(context, vehicleId, {
    date: "2027-01-06T08:00:00",
    purpose: "business",
    distanceKm: 16.09344,
  });
  return context;
}

test("shares the four files in the user's units", async () => {
  const files = await exportFiles(
    await createGarage({ settings: { distanceUnit: "mi", volumeUnit: "usGal" } }),
  );
  expect(files).toEqual({
    "fuel.csv": [
      expect.stringContaining(
        "Vehicle,Date,Odometer (mi),Fuel type,Amount,Unit,Unit price,Total,Currency",
      ),
      expect.stringContaining(
        "Blue Hatch,2027-01-07 12:00:00,10000,Petrol,10,US gal,3.785412,37.85,EUR",
      ),
    ],
    "services.csv": [
      expect.any(String),
      "Blue Hatch,2027-01-05,,Oil change,Filter (€12.50),12.5,50,62.5,EUR,,",
    ],
    "expenses.csv": [expect.any(String), "Blue Hatch,2027-01-05,,Toll,5,EUR,"],
    "trips.csv": [
      expect.stringContaining("Distance (mi)"),
      expect.stringMatching(/^Blue Hatch,2027-01-06 08:00:00,Business,.*,10,/),
    ],
  });
});

test("keeps a note that starts with = as text", async () => {
  expect((await exportFiles(await createGarage()))["fuel.csv"][1]).toContain(`"'=1+1"`);
});

test.each(["fuel.csv", "services.csv", "expenses.csv"])(
  "%s adds nothing to the garage that it came from",
  async (fileName) => {
    const context = await createGarage({ settings: { distanceUnit: "mi", volumeUnit: "ukGal" } });
    const { plan } = await importCsv((await exportFiles(context))[fileName], { context });
    expect(plan.vehicles).toMatchObject([{ records: [] }]);
  },
);

test("the fuel file is still read after a spreadsheet has grouped its thousands", async () => {
  const files = await exportFiles(await createGarage({ settings: { distanceUnit: "mi" } }));
  const { fillUps } = await importCsv(
    files["fuel.csv"].map((line) => line.replace("10000", '"10,000"')),
  );
  expect(fillUps[0].odometerKm).toBeCloseTo(16_093.44);
});

test("keeps two vehicles with one name apart", async () => {
  const context = await createGarage();
  await addFillUp(context, await addVehicle(context), { odometerKm: 50_000 });
  expect((await importCsv((await exportFiles(context))["fuel.csv"])).vehicles).toHaveLength(2);
});

test("the fuel file imports back to the same figures", async () => {
  const options = fc.record({
    languageTag: fc.constantFrom("en-US", "de-DE", "de-CH"),
    settings: fc.record({
      distanceUnit: fc.constantFrom(...DISTANCE_UNITS),
      volumeUnit: fc.constantFrom(...VOLUME_UNITS),
    }),
  });
  const fuelSystem = fc.constantFrom(
    { fuelType: "diesel" },
    { fuelType: "electric" },
    { fuelType: "petrol", secondFuelType: "lpg" },
    { fuelType: "hybrid", secondFuelType: "electric" },
    { fuelType: "cng", secondFuelType: "octane", cngUnit: "m3" },
  );
  const thousandths = fc.integer({ min: 1, max: 90_000 }).map((value) => value / 1000);
  const fillUp = fc.record({
    fuelIndex: fc.nat(),
    amount: thousandths,
    unitPrice: thousandths,
    isFull: fc.boolean(),
    missedPrevious: fc.constantFrom(false, false, true),
    notes: fc.constantFrom(null, "=SUM(A1)", 'a "b"; c,\nd', "-5 °C"),
  });
  const matchFigure = (value) => (typeof value === "number" ? expect.closeTo(value, 3) : value);

  await fc.assert(
    fc.asyncProperty(
      options,
      fuelSystem,
      fc.array(fillUp, { minLength: 1 }),
      async (testOptions, vehicle, fillUps) => {
        const context = await createTestContext(testOptions);
        const fuels = listAcceptedFuels(vehicle);
        await addFillUps(
          context,
          await addVehicle(context, vehicle),
          fillUps.map(({ fuelIndex, ...values }, index) => ({
            ...values,
            fuelType: fuels[fuelIndex % fuels.length],
            odometerKm: 100.125 + index * 300,
          })),
        );
        const expected = readGarage(context).fillUps.map(({ id, vehicleId, createdAt, ...entry }) =>
          Object.fromEntries(
            Object.entries(entry).map(([key, value]) => [key, matchFigure(value)]),
          ),
        );
        const imported = await importCsv((await exportFiles(context))["fuel.csv"], {
          context: await createTestContext({ languageTag: testOptions.languageTag }),
        });
        expect(imported).toMatchObject({ format: "brim", fillUps: expected });
      },
    ),
    { numRuns: 25 },
  );
});

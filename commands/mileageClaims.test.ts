import { createTestContext } from "@/test/context";
import { addVehicle } from "@/test/records";
import { addTrip } from "@/test/tripRecords";

import { getMileageSummary, shareMileageCsv, shareMileagePdf } from "./mileageClaims";

const REQUEST = {
  filter: {
    vehicleId: null,
    purpose: "business",
    period: { start: "2027-01-01", end: "2027-02-01" },
  },
  rates: {
    ratePerKm: 0.45,
    secondTier: { ratePerKm: 0.25, thresholdKm: 1000, taxYearStart: "04-06" },
  },
};

let context;
let vehicleId;
beforeEach(async () => {
  context = await createTestContext();
  vehicleId = await addVehicle(context);
  await addTrip(context, vehicleId, {
    distanceKm: 100.04,
    origin: "Home",
    destination: "<b>Depot</b>",
    note: "=1+1",
  });
});

async function readSharedFile() {
  return new TextDecoder().decode(
    await context.fileStore.readBytes(context.sharing.sharedFiles[0].uri),
  );
}

test.each([
  ["earlier in the tax year uses up the first rate", { date: "2026-04-06T08:00:00" }, 35_000],
  ["in the previous tax year does not count", { date: "2026-04-05T08:00:00" }, 45_000],
  [
    "with another purpose does not count",
    { date: "2026-04-06T08:00:00", purpose: "leisure" },
    45_000,
  ],
])("a trip %s", async (_, overrides, expectedMilli) => {
  await addTrip(context, vehicleId, { distanceKm: 950, ...overrides });
  expect(getMileageSummary(context, REQUEST).totalMilli).toBe(expectedMilli);
});

test("the CSV has one row for each trip", async () => {
  await shareMileageCsv(context, REQUEST);
  expect((await readSharedFile()).trim().split("\r\n")).toEqual([
    "Date,Vehicle,Purpose,From,To,Note,Distance (km),Amount (EUR)",
    `2027-01-07,Blue Hatch,Business,Home,<b>Depot</b>,"'=1+1",100,45`,
  ]);
});

test("the PDF has the total that the screen shows", async () => {
  await addTrip(context, vehicleId, { distanceKm: 10.04 });
  await shareMileagePdf(context, REQUEST);
  expect(getMileageSummary(context, REQUEST).totalMilli).toBe(49_500);
  expect(await readSharedFile()).toContain("€49.50");
});

test("markup in a name stays text in the PDF", async () => {
  await shareMileagePdf(context, REQUEST);
  expect(await readSharedFile()).toContain("&#60;b&#62;Depot");
});

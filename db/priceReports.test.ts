import { deleteFuelEntry } from "@/commands/fuelEntries";
import { retainStation } from "@/commands/stations";
import { createTestContext } from "@/test/context";
import { addFillUp, addVehicle } from "@/test/records";
import { addReport, createStation } from "@/test/stationRecords";

import { findNewestReport, findRegionalPrice, listStationReports } from "./priceReports";

const PETROL = { fuelType: "petrol", today: "2027-01-08" };
const station = createStation("City Fuel");

let context;
beforeEach(async () => {
  context = await createTestContext();
});

describe("the newest price", () => {
  const getNewestPrice = () => findNewestReport(context.database, station.id, PETROL).unitPrice;
  const fillUpAtStation = async (overrides) =>
    addFillUp(context, await addVehicle(context), {
      odometerKm: 10_000,
      stationId: station.id,
      ...overrides,
    });

  beforeEach(() => addReport(context, station, 1.7, { date: "2027-01-01T08:00:00" }));

  test("is that of a later fill-up", async () => {
    await fillUpAtStation({ unitPrice: 1.8 });
    expect(getNewestPrice()).toBe(1.8);
  });

  test("reverts when that fill-up is deleted", async () => {
    await deleteFuelEntry(context, await fillUpAtStation({ unitPrice: 1.8 }));
    expect(getNewestPrice()).toBe(1.7);
  });

  test.each([
    ["free", { unitPrice: 0 }],
    ["back-dated", { date: "2026-12-01T08:00:00" }],
    ["future", { date: "2027-01-09T00:00:00" }],
    ["octane", { fuelType: "octane" }],
  ])("ignores a %s fill-up", async (_name, overrides) => {
    await fillUpAtStation(overrides);
    expect(getNewestPrice()).toBe(1.7);
  });

  test("is the later of two reports within one second", () => {
    addReport(context, station, 1.6, { date: "2027-01-01T08:00:00" });
    expect(getNewestPrice()).toBe(1.6);
  });
});

describe("the regional price", () => {
  const getRegionalPrice = (filter = PETROL) =>
    findRegionalPrice(context.database, station, filter);

  test.each([
    [[1.5, 9, 1.75], 1.75],
    [[1.5, 9, 2, 1], 1.75],
  ])("of %j is the median %d", (prices, unitPrice) => {
    prices.forEach((price, index) => addReport(context, createStation(`s${index}`), price));
    expect(getRegionalPrice()).toEqual({ unitPrice, amountUnit: "L", reportCount: prices.length });
  });

  test("counts only the newest report of a station", () => {
    addReport(context, station, 1.5, { date: "2027-01-02T08:00:00" });
    addReport(context, station, 1.8);
    expect(getRegionalPrice()).toMatchObject({ unitPrice: 1.8, reportCount: 1 });
  });

  test("counts a fill-up", async () => {
    retainStation(context, station);
    await addFillUp(context, await addVehicle(context), {
      odometerKm: 10_000,
      stationId: station.id,
    });
    expect(getRegionalPrice()).toMatchObject({ unitPrice: 1.5, reportCount: 1 });
  });

  test("ends at 25 km", () => {
    addReport(context, createStation("Inside", 24_900), 1.8);
    addReport(context, createStation("Outside", 25_100), 1.5);
    expect(getRegionalPrice()).toMatchObject({ unitPrice: 1.8, reportCount: 1 });
  });

  test("ends at 30 days", () => {
    addReport(context, createStation("Recent"), 1.8, { date: "2026-12-09T00:00:00" });
    addReport(context, createStation("Old"), 1.5, { date: "2026-12-08T23:59:00" });
    expect(getRegionalPrice()).toMatchObject({ unitPrice: 1.8, reportCount: 1 });
  });

  test("never mixes CNG prices per kg and per m³", () => {
    addReport(context, createStation("By mass"), 80, { fuelType: "cng", cngUnit: "kg" });
    addReport(context, station, 43, {
      fuelType: "cng",
      cngUnit: "m3",
      date: "2027-01-02T08:00:00",
    });
    expect(getRegionalPrice({ ...PETROL, fuelType: "cng" })).toEqual({
      unitPrice: 80,
      amountUnit: "kg",
      reportCount: 1,
    });
  });
});

test("a station's reports are paged by date across fuels", () => {
  for (const day of [1, 2, 3, 4, 5]) {
    addReport(context, station, day, {
      fuelType: day % 2 ? "petrol" : "diesel",
      date: `2027-01-0${day}T08:00:00`,
    });
  }
  const page = listStationReports(context.database, station.id, PETROL.today, {
    limit: 2,
    offset: 2,
  });
  expect(page.map(({ unitPrice }) => unitPrice)).toEqual([3, 2]);
});

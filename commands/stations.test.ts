import { getFuelEntry } from "@/db/fuelEntries";
import { findStoredStations } from "@/db/stations";
import { CancelledError } from "@/lib/async/progress";
import { getEnclosingBounds } from "@/lib/geo/bounds";
import { sortByPrice } from "@/lib/stations/listings";
import { createTestContext } from "@/test/context";
import { createPoint } from "@/test/drives";
import { addFillUp, addVehicle } from "@/test/records";
import { addReport, createStation } from "@/test/stationRecords";

import { importStations, removeImportedStations } from "./stationImport";
import { deleteStation, saveStation, saveStationHere } from "./stations";
import { findStartCircle, findStationHere, searchArea } from "./stationSearch";

const center = createPoint(0, 0);
const near = createStation("Near", 200);
const far = createStation("Far", 900);

let context;
let source;
beforeEach(async () => {
  context = await createTestContext();
  source = context.stationSource.state;
  source.stations = [far, near];
});

const searchAround = (fuelType = "petrol", radiusM = 2000) =>
  searchArea(
    context,
    getEnclosingBounds({ center, radiusM }),
    { fuelType, today: "2027-01-08" },
    center,
  );
const listNames = (listings) => listings.map(({ station }) => station.name);
const searchNames = async (...args) => listNames((await searchAround(...args)).listings);

describe("a search", () => {
  test("lists bundled and own stations, nearest first", async () => {
    saveStation(context, createStation("Own", 500));
    expect(await searchNames()).toEqual(["Near", "Own", "Far"]);
  });

  test("ends at the visible area", async () => {
    expect(await searchNames("petrol", 800)).toEqual(["Near"]);
  });

  test("stops at the zoom limit", async () => {
    expect(await searchAround("petrol", 100_000)).toMatchObject({
      status: "tooWide",
      listings: [],
    });
  });

  test("spans the date line", async () => {
    source.stations = [179.99, -179.98].map((longitude) =>
      createStation(`${longitude}`, 0, { latitude: -17, longitude }),
    );
    const bounds = { west: 179.9, south: -17.1, east: -179.9, north: -16.9 };
    const { listings } = await searchArea(
      context,
      bounds,
      { fuelType: "petrol", today: "2027-01-08" },
      null,
    );
    expect(listNames(listings)).toEqual(["179.99", "-179.98"]);
  });

  test.each([
    ["lpg", ["Unknown"]],
    ["electric", ["Charger"]],
  ])("for %s finds %j", async (fuelType, expectedNames) => {
    source.stations.push(
      createStation("Unknown", 300, { kinds: [] }),
      createStation("Charger", 400, { kinds: ["electric"] }),
    );
    expect(await searchNames(fuelType)).toEqual(expectedNames);
  });

  test("ranks an old price after the current ones", async () => {
    addReport(context, near, 1.8);
    addReport(context, far, 1.7);
    addReport(context, createStation("Old"), 1.2, { date: "2026-06-01T08:00:00" });
    expect(listNames(sortByPrice((await searchAround()).listings))).toEqual(["Far", "Near", "Old"]);
  });

  test("gives the cached results when the source fails", async () => {
    const { listings } = await searchAround();
    source.isFailing = true;
    expect(await searchAround()).toMatchObject({ status: "cached", listings });
  });

  test("succeeds when the cache cannot be written", async () => {
    context.keyValueStore.setItem = () => Promise.reject(new Error("ENOSPC"));
    expect(await searchNames()).toEqual(["Near", "Far"]);
  });
});

test.each([
  ["drops the station", []],
  ["gives it another id", [createStation("Renumbered", 210)]],
  ["renames it", [{ ...near, name: "Renamed" }]],
])("a report outlives a set that %s", async (_name, stations) => {
  addReport(context, near, 1.79);
  source.stations = stations;
  expect((await searchAround()).listings).toMatchObject([{ currentPrice: 1.79 }]);
});

test("the map opens wide enough to show the nearest station", async () => {
  source.stations = [createStation("Remote", 6000)];
  expect(await findStartCircle(context, center, "petrol")).toEqual({ center, radiusM: 7000 });
});

describe("the station here", () => {
  beforeEach(() => {
    context.location.state.permission = "granted";
  });

  test.each([
    [55, "petrol", "Near"],
    [45, "petrol", undefined],
    [200, "electric", undefined],
  ])("at %d m north for %s is %s", async (northM, tank, expectedName) => {
    context.location.state.position = createPoint(0, northM);
    expect((await findStationHere(context, tank))?.name).toBe(expectedName);
  });

  test("cannot be saved without a fix", async () => {
    await expect(saveStationHere(context, "Corner Pump", "petrol")).rejects.toThrow(
      "Switch on Location",
    );
  });
});

describe("a fill-up at an own station", () => {
  const own = createStation("Own");
  let entryId;
  beforeEach(async () => {
    const stationId = saveStation(context, own);
    entryId = await addFillUp(context, await addVehicle(context), {
      odometerKm: 10_000,
      stationId,
      stationName: "Own",
    });
  });

  test("follows its renaming", () => {
    saveStation(context, { ...own, name: "Depot" });
    expect(getFuelEntry(context.database, entryId).stationName).toBe("Depot");
  });

  test("keeps the name after its deletion", () => {
    deleteStation(context, own.id);
    expect(getFuelEntry(context.database, entryId)).toMatchObject({
      stationId: null,
      stationName: "Own",
    });
  });
});

describe("an import", () => {
  const listImported = () => findStoredStations(context.database, { center, radiusM: 50_000 });

  async function importRows(rows, signal = new AbortController().signal) {
    const file = await context.filePicker.setNextFile("stations.csv", `id,name,lat,lon\n${rows}`);
    return importStations(context, file, { signal, onProgress: () => {} });
  }

  test("repeated adds nothing", async () => {
    await importRows("1,A,53.3,-6.3");
    expect(await importRows("1,A,53.3,-6.3")).toMatchObject({ addedCount: 0, existingCount: 1 });
  });

  test("keeps apart the stations of two files that reuse an id", async () => {
    await importRows("1,A,53.3,-6.3");
    await importRows("1,B,53.4,-6.3");
    expect(listImported()).toMatchObject([{ name: "A" }, { name: "B" }]);
  });

  test("adds nothing when it is cancelled", async () => {
    await expect(importRows("1,A,53.3,-6.3", AbortSignal.abort())).rejects.toThrow(CancelledError);
    expect(listImported()).toEqual([]);
  });

  test("is removed except for the stations in use", async () => {
    await importRows("1,A,53.3,-6.3\n2,B,53.4,-6.3");
    addReport(context, listImported()[1], 1.79);
    removeImportedStations(context);
    expect(listImported()).toMatchObject([{ name: "B" }]);
  });

  test("refuses a file over 20 MB unread", async () => {
    const file = { uri: "missing", name: "world.csv", sizeBytes: 21e6 };
    await expect(importStations(context, file, {})).rejects.toThrow("20 MB");
  });
});

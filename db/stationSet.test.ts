import { sql } from "drizzle-orm";
import fc from "fast-check";

import { wrapAngleDeg } from "@/lib/geo/coordinates";
import { filterStationsWithin } from "@/lib/stations/station";
import { createStation, createStationSet } from "@/test/stationRecords";

import { findStationsWithin } from "./stationRows";

const listIds = (stations) => stations.map(({ id }) => id).sort();
const generateOffset = (maxDeg) =>
  fc.noBias(fc.integer({ min: -1e5, max: 1e5 })).map((value) => (value / 1e5) * maxDeg);

test.each([
  ["at the equator", 0, 0, 1],
  ["at a high latitude", 70, 25, 3],
  ["across the date line", -17, 180, 1],
  ["around a pole", 89, 0, 180],
])("a search %s matches brute force", async (_name, latitude, longitude, maxLongitudeOffset) => {
  const point = fc.record({
    latitude: generateOffset(1).map((offset) => latitude + offset),
    longitude: generateOffset(maxLongitudeOffset).map((offset) => wrapAngleDeg(longitude + offset)),
  });
  const stations = fc
    .sample(point, 500)
    .map((position, index) => createStation(`s${index}`, 0, position));
  const stationSet = await createStationSet(stations);

  fc.assert(
    fc.property(
      fc.record({ center: point, radiusM: fc.integer({ min: 0, max: 150_000 }) }),
      (circle) => {
        expect(listIds(findStationsWithin(stationSet, circle))).toEqual(
          listIds(filterStationsWithin(stations, circle)),
        );
      },
    ),
  );
});

test("a station is read back with all of its fields", async () => {
  const station = createStation(`O'Neill's "Garage"`, 0, {
    id: "007",
    latitude: 12.97,
    longitude: 77.59,
    address: "1 Main St",
  });
  const stationSet = await createStationSet([station]);

  expect(findStationsWithin(stationSet, { center: station, radiusM: 10 })).toMatchObject([station]);
});

test("the set refuses writes", async () => {
  const stationSet = await createStationSet([createStation("City Fuel")]);

  expect(() => stationSet.run(sql`delete from stations`)).toThrow();
});

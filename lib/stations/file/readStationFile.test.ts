import { createI18n } from "@/locales";

import { readStationFile } from "./readStationFile";

const translate = createI18n().t;
const readText = (text) => readStationFile(new TextEncoder().encode(text), translate);
const CITY_FUEL = {
  id: "s1",
  name: "City Fuel",
  latitude: 12.97,
  longitude: -77.59,
  kinds: ["petrol", "diesel"],
  address: null,
};

describe("CSV", () => {
  test.each([
    ["commas", "id,name,lat,lon,kinds\ns1,City Fuel,12.97,-77.59,petrol|diesel"],
    [
      "semicolons and decimal commas",
      "id;name;lat;lon;kinds\r\ns1;City Fuel;12,97;-77,59;petrol, diesel\r\n",
    ],
    [
      "a title and empty rows",
      "\ufeffMy stations\n\nid,name,lat,lon,kinds\n,,,,\ns1,City Fuel,12.97,-77.59,petrol;diesel",
    ],
    [
      "other headings and spellings",
      "Longitude\tLatitude (deg)\tStation Name\tID\tFuels\n77.59 W\t12.97\tCity Fuel\ts1\tDIESEL / Gasoline",
    ],
  ])("is read with %s", (_name, text) => {
    expect(readText(text)).toEqual({ stations: [CITY_FUEL], warning: null });
  });

  test("a row with every fuel is not split at its bars", () => {
    const { stations } = readText("lat,lon,kinds\n1,2,petrol|octane|diesel|cng|lpg|electric");
    expect(stations[0].kinds).toHaveLength(6);
  });

  test.each(["B,95,2", "B,,", "B,0,0", "B,12,97,77,59"])(
    "the row %s is left out and named",
    (row) => {
      expect(readText(`name,lat,lon\nA,1,2\n${row}`)).toMatchObject({
        stations: [{ name: "A" }],
        warning: expect.stringContaining("Line 3 was left out"),
      });
    },
  );

  test("rows of one station are merged", () => {
    const { stations } = readText("id,lat,lon,kinds\n1,1,2,petrol\n1,1,2,lpg");
    expect(stations).toMatchObject([{ kinds: ["petrol", "lpg"] }]);
  });

  test("an id reused at another position gives a second station", () => {
    expect(readText("id,lat,lon\n1,1,2\n1,3,4").stations).toHaveLength(2);
  });
});

describe("GeoJSON", () => {
  const POINT = { type: "Point", coordinates: [24.9, 60.2] };
  const readFeature = (properties, geometry = POINT) =>
    readText(JSON.stringify({ features: [{ id: "node/1", properties, geometry }] })).stations[0];

  test("the brand stands in for a name, and address tags are joined", () => {
    const tags = {
      brand: "Neste",
      "addr:street": "Kaskentie",
      "addr:housenumber": "2",
      "addr:city": "Turku",
    };
    expect(readFeature(tags)).toMatchObject({
      id: "node/1",
      name: "Neste",
      address: "Kaskentie 2, Turku",
      latitude: 60.2,
    });
  });

  test.each([
    [{ amenity: "charging_station" }, ["electric"]],
    [{ amenity: "fuel" }, []],
    [{ amenity: "fuel", "fuel:electricity": "yes" }, []],
    [
      { amenity: "fuel", "fuel:octane_95": "yes", "fuel:octane_98": "yes", "fuel:lpg": "no" },
      ["petrol", "octane"],
    ],
    [{ kinds: ["diesel", "cng"] }, ["diesel", "cng"]],
  ])("the tags %j give the kinds %j", (tags, expectedKinds) => {
    expect(readFeature(tags).kinds).toEqual(expectedKinds);
  });

  test("coordinates can be text", () => {
    expect(readFeature({}, { type: "Point", coordinates: ["24.9", "60.2"] }).latitude).toBe(60.2);
  });

  test("an outline is placed at its centre", () => {
    const ring = [
      [24, 60],
      [24.002, 60],
      [24.002, 60.002],
      [24, 60],
    ];
    expect(readFeature({}, { type: "Polygon", coordinates: [ring] })).toMatchObject({
      latitude: expect.closeTo(60.001, 5),
      longitude: expect.closeTo(24.001, 5),
    });
  });

  test("another amenity is not a station", () => {
    expect(() => readFeature({ amenity: "cafe" })).toThrow("Feature 1 was left out");
  });
});

test.each([
  ["", "no “lat” and “lon” columns"],
  ["date,odometer\n2027-01-01,100", "no “lat” and “lon” columns"],
  ["name,lat,lon", "no stations"],
  ['{"features": [', "isn't a complete GeoJSON"],
  ['{"elements": []}', "isn't a complete GeoJSON"],
])("the file %j is refused with its cause", (text, expectedMessage) => {
  expect(() => readText(text)).toThrow(expectedMessage);
});

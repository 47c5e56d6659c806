import { parseTrace } from "./trace";

const EXPECTED_FIX = {
  timeMs: 1000,
  latitude: 51.5,
  longitude: -0.25,
  accuracyM: null,
  speedMps: 3.5,
};

test.each([
  ["the plain form", "time,lat,lon,accuracy,speed\n1970-01-01T00:00:01Z,51.5,-0.25,,3.5\n"],
  [
    "a title, semicolons and decimal commas",
    "My drive\r\n\r\nTime;Lat;Lon;Speed\r\n1970-01-01T00:00:01Z;51,5;-0,25;3,5",
  ],
])("%s is read", (_, text) => {
  expect(parseTrace(text)).toEqual([EXPECTED_FIX]);
});

test("a missing latitude is refused with its row", () => {
  expect(() => parseTrace("time,lat,lon\n1970-01-01T00:00:01Z,,0")).toThrow('Row 2: lat is ""');
});

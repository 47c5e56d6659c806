import { parseCoordinatePair } from "./coordinateText";

test.each([
  "53.35, -6.26",
  "53.35,-6.26",
  "5.335E+01, -6.26e0",
  "53.35 -6.26",
  "53,35; -6,26",
  "53,35, −6,26",
  "53.35° N, 6.26° W",
  "53.35 N 6.26 W",
])("%s is a position", (text) => {
  expect(parseCoordinatePair(text)).toEqual({ latitude: 53.35, longitude: -6.26 });
});

test.each(["", "53.35", "91, 0", "0, 181", "6.26 W, 53.35 N", "53,35,6,26", "north, west"])(
  "%j is not a position",
  (text) => {
    expect(parseCoordinatePair(text)).toBeNull();
  },
);

import { roundDistance } from "./shortDistance";

test.each([
  [347, "km", 350, "m"],
  [998, "km", 1, "km"],
  [14_400, "km", 14, "km"],
  [150, "mi", 500, "ft"],
  [800, "mi", 0.5, "mi"],
])("%p m with the unit %s is %p %s", (distanceM, distanceUnit, value, unit) => {
  expect(roundDistance(distanceM, distanceUnit)).toEqual({ value, unit });
});

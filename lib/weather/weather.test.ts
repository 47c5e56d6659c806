import { createTestLocalization } from "@/test/context";

import { findSeasonalWeather } from "./seasonalWeather";
import { formatWeather, getDailyTip } from "./weatherText";

const localization = createTestLocalization();

test.each([
  ["Helsinki", 60.17, 24.94, "2027-01-31", "frost"],
  ["Dhaka", 23.81, 90.41, "2027-07-01", "rain"],
  ["Riyadh", 24.71, 46.68, "2027-07-01", "heat"],
])("%s at %d, %d on %s typically has %s", (_city, latitude, longitude, date, condition) => {
  expect(findSeasonalWeather({ latitude, longitude }, date)).toMatchObject({ condition, date });
});

test("the open ocean has no weather", () => {
  expect(findSeasonalWeather({ latitude: -48, longitude: -123 }, "2027-01-08")).toBeNull();
});

test.each([
  ["IE", 2, "2°C"],
  ["US", 2, "36°F"],
  ["US", -18, "0°F"],
])("in region %s, %d °C reads %s", (regionCode, temperatureC, expectedText) => {
  const weather = { condition: "frost", temperatureC, date: "2027-01-08" };
  expect(formatWeather(localization, weather, regionCode)).toBe(
    `Frost · ${expectedText} typical for January`,
  );
});

test("the tip changes every day", () => {
  const tips = ["2026-12-31", "2027-01-01", "2027-01-02"].map((date) =>
    getDailyTip(localization.translate, "rain", "driver", date),
  );
  expect(new Set(tips).size).toBe(3);
});

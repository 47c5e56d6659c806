import { createLocale } from "@/test/context";

import { getDefaultUnitSettings, selectVolumeUnit } from "./unitSettings";

test.each([
  ["en-US", "mi", "usGal", "mpgUs"],
  ["en-GB", "mi", "L", "mpgUk"],
  ["de-DE", "km", "L", "lPer100Km"],
  ["en-IN", "km", "L", "kmPerL"],
])("%s defaults to %s, %s and %s", (languageTag, distanceUnit, volumeUnit, efficiencyFormat) => {
  expect(getDefaultUnitSettings(createLocale(languageTag))).toMatchObject({
    distanceUnit,
    volumeUnit,
    efficiencyFormat,
  });
});

test("choosing a gallon preselects its MPG", () => {
  expect(selectVolumeUnit("ukGal").efficiencyFormat).toBe("mpgUk");
});

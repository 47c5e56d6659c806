import fc from "fast-check";

import { createTestLocalization } from "@/test/context";

import { preserveStoredValue } from "./codecs";

const metric = createTestLocalization().codecs;
const imperial = createTestLocalization({ settings: { distanceUnit: "mi" } }).codecs;

test.each(["47,671", "47.671", "47 671"])("an odometer accepts the grouping of %p", (text) => {
  expect(metric.distance.parseText(text)).toBe(47_671);
});

test("typed miles are shown unchanged after the record is saved again in kilometres", () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 999_999 }), (miles) => {
      const storedKm = imperial.distance.parseText(String(miles));
      const editCodec = preserveStoredValue(metric.distance, storedKm);
      const resavedKm = editCodec.parseText(editCodec.formatText(storedKm));
      expect(imperial.distance.formatText(resavedKm)).toBe(String(miles));
    }),
  );
});

test.each([
  ["en-IN", "INR", "1,250", 1_250_000],
  ["en-IE", "EUR", "62,82", 62_820],
  ["de-DE", "EUR", "1.250", 1_250_000],
  ["es-CL", "CLP", "47.782", 47_782_000],
  ["en-US", "KWD", "1,250", 1250],
])("in %s and %s, a total of %p is %p thousandths", (languageTag, currency, text, expected) => {
  const { codecs } = createTestLocalization({ languageTag, settings: { currency } });
  expect(codecs.money.parseText(text)).toBe(expected);
});

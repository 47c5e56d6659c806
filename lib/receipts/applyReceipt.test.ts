import { createTestLocalization } from "@/test/context";

import { getScannedTexts } from "./applyReceipt";

function convertReceipt(receipt, { languageTag = "en-IE", volumeUnit = "L" } = {}) {
  const { codecs, locale } = createTestLocalization({ languageTag, settings: { volumeUnit } });
  return getScannedTexts(
    {
      total: null,
      amount: null,
      amountUnit: null,
      unitPrice: null,
      date: null,
      time: null,
      ...receipt,
    },
    {
      codecs,
      amountUnit: "L",
      volumeUnit,
      regionCode: locale.regionCode,
      formDate: "2027-01-08T09:41:00",
    },
  );
}

test.each([
  ["gal", "en-CA", "L", "37.85"],
  ["L", "en-US", "usGal", "2.642"],
  [null, "en-US", "usGal", "10"],
  [null, "en-GB", "ukGal", "2.2"],
  ["gal", "en-GB", "ukGal", "8.327"],
])(
  "converts 10 with unit %s for a user in %s who counts in %s",
  (amountUnit, languageTag, volumeUnit, expected) => {
    expect(convertReceipt({ amount: 10, amountUnit }, { languageTag, volumeUnit }).amount).toBe(
      expected,
    );
  },
);

test("leaves out kWh for a tank that holds litres", () => {
  expect(convertReceipt({ amount: 40, amountUnit: "kWh", unitPrice: 0.5, total: 20 })).toEqual({
    totalMilli: "20.00",
  });
});

test("keeps the form's time of day when the receipt prints none", () => {
  expect(convertReceipt({ date: "2027-01-06" }).date).toBe("2027-01-06T09:41:00");
});

import { createTestLocalization } from "@/test/context";

import { createCostCalculator } from "./costFields";
import { createFuelFormSchema, getNewFuelFormValues, getStoredFuelFormValues } from "./fuelForm";

const INITIAL = {
  vehicleId: "car",
  date: "2027-01-08T09:41:00",
  fuelType: "petrol",
  isFull: true,
  paymentMethodId: null,
  stationName: null,
  stationId: null,
};

function fillForm(edits, { settings, unitPrice = null } = {}) {
  const localization = createTestLocalization({ settings });
  const calculator = createCostCalculator(localization, "L");
  let texts = {
    ...getNewFuelFormValues(localization.codecs, "L", { ...INITIAL, unitPrice }),
    odometerKm: "10500",
  };
  for (const [field, text] of edits)
    texts = { ...texts, ...calculator.editField(texts, field, text) };
  const result = createFuelFormSchema(localization, {
    costTexts: texts,
    amountUnit: "L",
    stored: null,
  }).safeParse(texts);
  return { texts, input: result.data, issues: result.error?.issues };
}

test("amount and price with decimal commas give the total", () => {
  expect(
    fillForm([
      ["amount", "34,92"],
      ["unitPrice", "1,799"],
    ]).input.totalMilli,
  ).toBe(62_820);
});

test("a typed total is kept and gives the price", () => {
  const { texts, input } = fillForm(
    [
      ["amount", "11.308"],
      ["totalMilli", "28.83"],
    ],
    { settings: { volumeUnit: "usGal" } },
  );
  expect([texts.unitPrice, input.totalMilli]).toEqual(["2.550", 28_830]);
});

test("a suggested price and a total give the unrounded amount", () => {
  expect(fillForm([["totalMilli", "50"]], { unitPrice: 1.79 }).input.amount).toBe(50 / 1.79);
});

test("the two fields edited last determine the third", () => {
  const { texts } = fillForm([
    ["amount", "40"],
    ["totalMilli", "60"],
    ["unitPrice", "2"],
  ]);
  expect(texts).toMatchObject({ amount: "30", unitPrice: "2", totalMilli: "60" });
});

test("a total is rounded to the currency's decimals", () => {
  const { input } = fillForm(
    [
      ["amount", "35.42"],
      ["unitPrice", "1349"],
    ],
    { settings: { currency: "CLP" } },
  );
  expect(input.totalMilli).toBe(47_782_000);
});

test("a total of zero is valid", () => {
  expect(
    fillForm([
      ["amount", "20"],
      ["totalMilli", "0"],
    ]).input,
  ).toMatchObject({ unitPrice: 0, totalMilli: 0 });
});

test("an amount of zero is an error at its field", () => {
  const { issues } = fillForm([
    ["amount", "0"],
    ["unitPrice", "1.5"],
  ]);
  expect(issues).toMatchObject([{ path: ["amount"], message: "Must be more than zero" }]);
});

test("saving an unedited entry in other units keeps its exact values", () => {
  const localization = createTestLocalization({
    settings: { distanceUnit: "mi", volumeUnit: "ukGal" },
  });
  const figures = { odometerKm: 10_500, amount: 34.92, unitPrice: 1.799, totalMilli: 62_820 };
  const stored = {
    ...INITIAL,
    ...figures,
    missedPrevious: false,
    notes: null,
    receiptPath: null,
    ocrConfirmed: false,
  };
  const texts = getStoredFuelFormValues(localization.codecs, "L", stored);

  const input = createFuelFormSchema(localization, {
    costTexts: texts,
    amountUnit: "L",
    stored,
  }).parse(texts);

  expect(input).toMatchObject(figures);
});

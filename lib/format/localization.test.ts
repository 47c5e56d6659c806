import { createTestLocalization } from "@/test/context";

const KM_PER_MILE = 1.609344;

test.each([
  [{ efficiencyFormat: "mpgUk" }, 300 * KM_PER_MILE, 40, "L", "34.1 mpg"],
  [{ efficiencyFormat: "mpgUs" }, 300 * KM_PER_MILE, 40, "L", "28.4 mpg"],
  [{ efficiencyFormat: "lPer100Km" }, 1000, 300, "L", "30.0 L/100km"],
  [{}, 300, 45, "kWh", "15.0 kWh/100km"],
  [{ distanceUnit: "mi" }, 200 * KM_PER_MILE, 50, "kWh", "4.0 mi/kWh"],
  [{ efficiencyFormat: "lPer100Km" }, 250, 10, "kg", "25.0 km/kg"],
])("with %j, %p km on %p %s is %s", (settings, distanceKm, amount, amountUnit, expected) => {
  const { formatter } = createTestLocalization({ settings });
  expect(formatter.formatEfficiency({ distanceKm, amount, amountUnit, isEstimate: false })).toBe(
    expected,
  );
});

test("an estimate is labelled", () => {
  const { formatter } = createTestLocalization();
  expect(
    formatter.formatEfficiency({ distanceKm: 400, amount: 10, amountUnit: "L", isEstimate: true }),
  ).toBe("40.0 km/L (est.)");
});

test("money is grouped for the locale", () => {
  const { formatter } = createTestLocalization({
    languageTag: "en-IN",
    settings: { currency: "INR" },
  });
  expect(formatter.formatWholeMoney(1_234_567_000)).toBe("₹12,34,567");
});

test("cost per distance has no value without a distance", () => {
  expect(createTestLocalization().formatter.formatCostPerDistance(60_000, 0)).toBe("—");
});

test("a wall-clock time is shown as stored, even one that a clock change skips", () => {
  const { formatter } = createTestLocalization({ languageTag: "en-GB" });
  expect(formatter.formatTime("2026-03-29T01:30:00")).toMatch(/^0?1:30$/);
});

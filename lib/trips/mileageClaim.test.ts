import { KM_PER_UNIT } from "@/lib/units/units";

import { computeMileageClaim } from "./mileageClaim";

const KM_PER_MILE = KM_PER_UNIT.mi;
const RATES = {
  ratePerKm: 0.45 / KM_PER_MILE,
  secondTier: {
    ratePerKm: 0.25 / KM_PER_MILE,
    thresholdKm: 10_000 * KM_PER_MILE,
    taxYearStart: "04-06",
  },
};

function claimMiles(milesByTrip, terms = {}) {
  const trips = milesByTrip.map(([date, miles]) => ({
    date: `${date}T09:00:00`,
    distanceKm: miles * KM_PER_MILE,
  }));
  return computeMileageClaim(trips, {
    rates: RATES,
    startDate: "2026-01-01",
    earlierKm: 0,
    distanceUnit: "mi",
    currencyDecimals: 2,
    ...terms,
  });
}

test("12,000 mi at 0.45, then 0.25 after 10,000, is 5,000.00", () => {
  expect(claimMiles([["2026-05-01", 12_000]]).totalMilli).toBe(5_000_000);
});

test("the same distance in 960 trips has rows that add up to 5,000.00", () => {
  const { rows } = claimMiles(Array(960).fill(["2026-05-01", 12.5]));
  expect(rows.reduce((sum, row) => sum + row.amountMilli, 0)).toBe(5_000_000);
});

test("without a second rate, all the distance has the first", () => {
  expect(
    claimMiles([["2026-05-01", 12_000]], { rates: { ...RATES, secondTier: null } }).totalMilli,
  ).toBe(5_400_000);
});

test("the threshold starts again on the first day of the tax year", () => {
  const { rows } = claimMiles([
    ["2026-04-04", 10_000],
    ["2026-04-05", 100],
    ["2026-04-06", 100],
  ]);
  expect(rows.slice(1).map((row) => row.amountMilli)).toEqual([25_000, 45_000]);
});

test("a trip is priced at its printed distance", () => {
  expect(claimMiles([["2026-05-01", 10.04]]).totalMilli).toBe(4500);
});

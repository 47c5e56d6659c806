import type { LocalMonth } from "@/lib/dates/localDate";

export const COST_CATEGORIES = ["fuel", "service", "parts", "other"] as const;
/** "service" is labor, and "other" is expenses. */
export type CostCategory = (typeof COST_CATEGORIES)[number];

/** Thousandths of the currency unit, by category. */
export type Costs = Record<CostCategory, number>;

export interface MonthlyCosts {
  month: LocalMonth;
  costs: Costs;
}

export function buildCosts(getCostMilli: (category: CostCategory) => number): Costs {
  return {
    fuel: getCostMilli("fuel"),
    service: getCostMilli("service"),
    parts: getCostMilli("parts"),
    other: getCostMilli("other"),
  };
}

/** The numerator of cost per distance: fuel, labor and parts. */
export function sumRunningCosts(costs: Costs): number {
  return costs.fuel + costs.service + costs.parts;
}

/** Total spend: running costs plus expenses. */
export function sumAllCosts(costs: Costs): number {
  return sumRunningCosts(costs) + costs.other;
}

export function addCosts(first: Costs, second: Costs): Costs {
  return buildCosts((category) => first[category] + second[category]);
}

/** The category at `share`, from 0 to 1, of the categories laid end to end. */
export function findCategoryAtShare(costs: Costs, share: number): CostCategory {
  let remainingMilli = share * sumAllCosts(costs);
  for (const category of COST_CATEGORIES) {
    remainingMilli -= costs[category];
    if (remainingMilli < 0) return category;
  }
  return "other";
}

export const COST_CATEGORIES = ["fuel", "service", "parts", "other"] as const;
/** "service" is labor, and "other" is expenses. */
export type CostCategory = (typeof COST_CATEGORIES)[number];

/** Thousandths of the currency unit, by category. */
export type Costs = Record<CostCategory, number>;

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

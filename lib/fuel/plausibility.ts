import { toMilli } from "@/lib/units/money";

import type { CostField } from "./costFields";

const CAPACITY_TOLERANCE = 1.05;
const MAX_PRICE_RATIO = 20;
const MINOR_UNITS_PER_UNIT = 100;

export function exceedsCapacity(amount: number, capacity: number): boolean {
  return amount > capacity * CAPACITY_TOLERANCE;
}

/** True when `unitPrice` was probably typed in cents or pence. */
export function suggestsMinorUnitPrice(unitPrice: number, lastUnitPrice: number): boolean {
  return unitPrice > lastUnitPrice * MAX_PRICE_RATIO;
}

/** Reads `cost.unitPrice` as cents or pence, and corrects the value that was derived from it. */
export function convertMinorUnitPrice(
  cost: Record<CostField, number>,
  calculatedField: CostField,
  currencyDecimals: number,
): Record<CostField, number> {
  const unitPrice = cost.unitPrice / MINOR_UNITS_PER_UNIT;
  return calculatedField === "amount"
    ? { unitPrice, amount: cost.amount * MINOR_UNITS_PER_UNIT, totalMilli: cost.totalMilli }
    : {
        unitPrice,
        amount: cost.amount,
        totalMilli: toMilli(cost.amount * unitPrice, currencyDecimals),
      };
}

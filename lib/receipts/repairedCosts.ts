import { type CostCandidate, type CostCandidates, MAX_RECEIPT_AMOUNT } from "./costCandidates";
import { type CostRole, EVIDENCE } from "./numberTokens";
import type { ReceiptCosts, ReceiptUnit } from "./receiptFields";
import { findBestSupported } from "./support";

const COST_ROLES = ["total", "amount", "unitPrice"] as const;
const MIN_SUPPORT = 0.9;
const MIN_AMOUNT = 0.5;
const MAX_PACKAGE_SIZE = 5;
const MAX_ITEM_COUNT = 30;
/** Below this price, the rounding of the total makes a derived amount unreliable. */
const MIN_DIVISOR_PRICE = 0.2;

type CostValues = Record<CostRole, number | null>;

/** False for the size of a shop item, such as "1.5L". */
function isPumpAmount({ value, decimalCount }: CostCandidate): boolean {
  return value >= MIN_AMOUNT && (decimalCount >= 2 || value > MAX_PACKAGE_SIZE);
}

/** True when several unlabelled lines add up to `total`, which then includes more than the fuel. */
function isSumOfItems(
  total: CostCandidate,
  totals: readonly CostCandidate[],
  amount: number | undefined,
): boolean {
  const items = totals.filter(
    ({ value, decimalCount, evidence, isSpeculative }) =>
      evidence === EVIDENCE.none &&
      !isSpeculative &&
      decimalCount === 2 &&
      value < total.value &&
      value !== amount,
  );
  return (
    items.length > 1 &&
    items.reduce((sum, { value }) => sum + value, 0).toFixed(2) === total.value.toFixed(2)
  );
}

/** Leaves out item counts, sums of items, and an unlabelled price whose product with `amount` is near another total. */
function listPlausibleTotals(totals: readonly CostCandidate[], amount: CostCandidate | undefined) {
  return totals.filter((total) => {
    const product = total.value * (amount?.value ?? 0);
    const isPrice = totals.some(
      (other) => other !== total && Math.abs(product / other.value - 1) < 0.1,
    );
    if (isPrice || isSumOfItems(total, totals, amount?.value)) return false;
    return total.decimalCount > 0 || total.value > MAX_ITEM_COUNT;
  });
}

/** The value of a role that is trusted without arithmetic: labelled, legible and uncontested. */
function findTrustedCandidate(candidates: readonly CostCandidate[]): CostCandidate | undefined {
  const labelled = candidates.filter(({ evidence, isSpeculative, decimalCount }) => {
    const minEvidence = decimalCount >= 2 ? EVIDENCE.indirect : EVIDENCE.labelled;
    return !isSpeculative && evidence >= minEvidence;
  });
  const decimals = labelled.filter(({ decimalCount }) => decimalCount > 0);
  const preferred = decimals.length > 0 ? decimals : labelled;
  return findBestSupported(
    preferred.filter(({ evidence }) => evidence === preferred[0]?.evidence),
    MIN_SUPPORT,
  );
}

/** Null when the rounding of the total, or of the amount at a preset total, leaves the last digit open. */
function deriveUnitPrice(total: number, amount: number, amountDecimalCount: number): number | null {
  const unitPrice = total / amount;
  const decimalCount = unitPrice < 10 ? 3 : 2;
  const totalStep = Number.isInteger(total) ? unitPrice * 10 ** -amountDecimalCount : 0.01;
  return totalStep / amount / 2 <= 10 ** -decimalCount
    ? Number(unitPrice.toFixed(decimalCount))
    : null;
}

/** The value of `role` that follows from the other two. Null when they do not determine it. */
function deriveValue(
  role: CostRole,
  { amount, unitPrice, total }: CostValues,
  unit: ReceiptUnit | null,
): number | null {
  const amountDecimalCount = unit === "gal" ? 3 : 2;
  switch (role) {
    case "total":
      return amount && unitPrice ? Number((amount * unitPrice).toFixed(2)) : null;
    case "amount":
      return total && unitPrice && unitPrice >= MIN_DIVISOR_PRICE
        ? Number((total / unitPrice).toFixed(amountDecimalCount))
        : null;
    case "unitPrice":
      return total && amount ? deriveUnitPrice(total, amount, amountDecimalCount) : null;
  }
}

/** True when `printed` is `value` with one wrong digit, or without its decimal separator. */
function isMisreadingOf(printed: CostCandidate, value: number): boolean {
  const printedText = printed.value.toFixed(printed.decimalCount);
  if (printed.decimalCount === 0)
    return [2, 3].some((count) => value.toFixed(count).replace(".", "") === printedText);
  const text = value.toFixed(printed.decimalCount);
  const wrongDigits = [...text].filter((digit, index) => digit !== printedText[index]);
  return text.length === printedText.length && wrongDigits.length <= 1;
}

/**
 * The costs of a receipt on which no three numbers multiply. A missing or misread value is derived
 * from the other two. Values that contradict each other without an explanation are left out.
 */
export function repairCosts(candidates: CostCandidates): ReceiptCosts {
  const amount = findTrustedCandidate(candidates.amount.filter(isPumpAmount));
  const trusted = {
    total: findTrustedCandidate(listPlausibleTotals(candidates.total, amount)),
    amount,
    unitPrice: findTrustedCandidate(candidates.unitPrice),
  };
  const costs: ReceiptCosts = {
    total: trusted.total?.value ?? null,
    amount: trusted.amount?.value ?? null,
    amountUnit: trusted.amount?.unit ?? trusted.unitPrice?.unit ?? null,
    unitPrice: trusted.unitPrice?.value ?? null,
  };
  const repairRole = (role: CostRole) => ({
    ...costs,
    [role]: deriveValue(role, costs, costs.amountUnit),
  });

  const missingRole = COST_ROLES.find((role) => costs[role] === null);
  if (missingRole) {
    const repaired = repairRole(missingRole);
    const isPlausible =
      repaired.amount === null ||
      (repaired.amount >= MIN_AMOUNT && repaired.amount <= MAX_RECEIPT_AMOUNT);
    return isPlausible ? repaired : { ...costs, unitPrice: null };
  }

  const getSupport = (role: CostRole) => trusted[role]?.support ?? 0;
  const misreadRoles = COST_ROLES.filter((role) => {
    const printed = trusted[role];
    const value = repairRole(role)[role];
    return printed && value !== null && isMisreadingOf(printed, value);
  });
  const misreadRole = misreadRoles.find((role) =>
    misreadRoles.every((other) => other === role || getSupport(role) < getSupport(other)),
  );
  if (misreadRole) return repairRole(misreadRole);

  const isTotalRepeated = getSupport("total") >= 2 * getSupport("amount");
  return {
    total: isTotalRepeated ? costs.total : null,
    amount: null,
    amountUnit: null,
    unitPrice: null,
  };
}

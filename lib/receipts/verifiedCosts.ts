import { parseNumber } from "@/lib/input/parseNumber";

import type { CostCandidate, CostCandidates } from "./costCandidates";
import { type CostRole, EVIDENCE, type NumberToken } from "./numberTokens";
import type { ReceiptCosts } from "./receiptFields";

const CENT = 0.01;
const EXACT_PRODUCT_SCORE = 1.5;
const MIN_LEGIBLE_SUPPORT = 0.5;

type Combination = Record<CostRole, CostCandidate>;

function getProductError({ amount, unitPrice, total }: Combination): number {
  return Math.abs(amount.value * unitPrice.value - total.value);
}

/** True when the total is the product, rounded or truncated. */
function isExactProduct(combination: Combination): boolean {
  const { value, decimalCount } = combination.total;
  return getProductError(combination) < (decimalCount === 0 && value >= 100 ? 1 : CENT);
}

/** True when the pump stopped at a preset, whole total and rounded the amount instead. */
function isPresetProduct(combination: Combination): boolean {
  const { amount, unitPrice, total } = combination;
  return (
    Number.isInteger(total.value) &&
    amount.decimalCount >= 2 &&
    getProductError(combination) < unitPrice.value * 10 ** -amount.decimalCount
  );
}

/** True when the total was rounded to a five-cent coin or, from 100 up, to a whole unit. */
function isCashRoundedProduct(combination: Combination): boolean {
  const { value } = combination.total;
  if (Number.isInteger(value) && value >= 100) return getProductError(combination) < 0.5 + CENT;
  return getProductError(combination) < 3 * CENT && Math.round(value / CENT) % 5 === 0;
}

/** Prices have three decimals. Amounts have two, or three beside a price that ends in 9. */
function hasPumpDecimals({ amount, unitPrice }: Combination): boolean {
  const endsInNine = ({ value }: CostCandidate) => value.toFixed(3).endsWith("9");
  const hasGallonDecimals =
    amount.decimalCount === 3 && endsInNine(unitPrice) && !endsInNine(amount);
  return unitPrice.decimalCount === 3 && (amount.decimalCount === 2 || hasGallonDecimals);
}

/** Noise is recognized as small whole numbers, which often multiply by coincidence. */
function isIllegibleInteger({ decimalCount, support }: CostCandidate): boolean {
  return decimalCount === 0 && support < MIN_LEGIBLE_SUPPORT;
}

/** Rejects shop lines such as "2 x 1.50 3.00", and numbers that multiply by coincidence. */
function isFuelSale(combination: Combination): boolean {
  const { amount, unitPrice, total } = combination;
  const candidates = [amount, unitPrice, total];
  if (candidates.some(isIllegibleInteger)) return false;
  // With a repeated value, one printed number could be filling two roles.
  if (new Set(candidates.map(({ value }) => value)).size < candidates.length)
    return candidates.every(({ evidence }) => evidence >= EVIDENCE.labelled);
  if (
    amount.decimalCount === 0 &&
    (amount.evidence < EVIDENCE.labelled || total.evidence < EVIDENCE.weak)
  )
    return false;
  if (candidates.some(({ decimalCount }) => decimalCount === 0))
    return Math.min(amount.evidence, unitPrice.evidence) >= EVIDENCE.weak;

  const evidence = amount.evidence + unitPrice.evidence;
  if (isExactProduct(combination))
    return evidence >= EVIDENCE.weak || Boolean(amount.unit) || hasPumpDecimals(combination);
  const isLegible = candidates.every(({ support }) => support >= MIN_LEGIBLE_SUPPORT);
  return isLegible && evidence >= EVIDENCE.indirect && total.evidence >= EVIDENCE.weak;
}

function scoreCombination(combination: Combination): number {
  const candidateScore = Object.values(combination).reduce(
    (sum, { evidence, support, isSpeculative }) =>
      sum + evidence + Math.log2(1 + support) - Number(isSpeculative),
    0,
  );
  return (
    candidateScore +
    (isExactProduct(combination) ? EXACT_PRODUCT_SCORE : 0) +
    Number(hasPumpDecimals(combination)) +
    // Of two products sold by volume, such as diesel and AdBlue, the fuel costs more.
    Math.log10(combination.total.value)
  );
}

/** The labelled total, when one tax or discount line is all that separates it from `lineTotal`. */
function findAdjustedTotal(
  lineTotal: number,
  totals: readonly CostCandidate[],
  tokens: readonly NumberToken[],
): number | undefined {
  const adjustedValues = tokens.flatMap(({ kind, digits }) => {
    const adjustment = kind === "tax" || kind === "discount" ? parseNumber(digits) : null;
    return adjustment ? lineTotal + (kind === "tax" ? adjustment : -adjustment) : [];
  });
  return totals.find(
    ({ value, evidence }) =>
      evidence >= EVIDENCE.labelled &&
      adjustedValues.some((adjustedValue) => Math.abs(adjustedValue - value) < CENT / 2),
  )?.value;
}

/** The best evidenced printed values for which amount × unit price = total. */
export function findVerifiedCosts(
  candidates: CostCandidates,
  tokens: readonly NumberToken[],
): ReceiptCosts | null {
  const sales: Combination[] = [];
  for (const amount of candidates.amount) {
    for (const unitPrice of candidates.unitPrice) {
      for (const total of candidates.total) {
        const combination = { amount, unitPrice, total };
        const isProduct =
          isExactProduct(combination) ||
          isPresetProduct(combination) ||
          isCashRoundedProduct(combination);
        if (isProduct && isFuelSale(combination)) sales.push(combination);
      }
    }
  }
  const [sale] = sales.sort((first, second) => scoreCombination(second) - scoreCombination(first));
  if (!sale) return null;
  return {
    total: findAdjustedTotal(sale.total.value, candidates.total, tokens) ?? sale.total.value,
    amount: sale.amount.value,
    amountUnit: sale.amount.unit ?? sale.unitPrice.unit ?? null,
    unitPrice: sale.unitPrice.value,
  };
}

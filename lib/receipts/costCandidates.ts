import { parseNumber } from "@/lib/input/parseNumber";

import { type CostRole, EVIDENCE, type NumberToken } from "./numberTokens";
import type { ReceiptUnit } from "./receiptFields";

export const MAX_RECEIPT_AMOUNT = 1500;
const MAX_VALUES = { amount: MAX_RECEIPT_AMOUNT, unitPrice: 100_000, total: 20_000_000 };
/** Bounds the search over all combinations of the three roles. */
const MAX_CANDIDATES_PER_ROLE = 24;
const CENT_PRICE_REGIONS = ["AU", "CA", "GB", "IE", "NZ"];
const THREE_DECIMAL_CURRENCY_REGIONS = ["BH", "JO", "KW", "LY", "OM", "TN"];

interface Interpretation {
  value: number;
  decimalCount: number;
  /** True when it differs from the plain meaning of the digits, so arithmetic must confirm it. */
  isSpeculative: boolean;
  unit?: ReceiptUnit | null;
}

type TokenInterpreter = (token: NumberToken) => Interpretation[];

export interface CostCandidate extends Interpretation {
  evidence: number;
  /** The sum of the confidences of the rows that print the value. */
  support: number;
}

export type CostCandidates = Record<CostRole, CostCandidate[]>;

function parseDigits(digits: string, isGrouped = false): Interpretation[] {
  const value = parseNumber(digits, isGrouped ? [".", ","] : []);
  if (value === null) return [];
  const hasDecimals = value !== Number(digits.replace(/\D/g, ""));
  const decimalCount = hasDecimals ? digits.replace(/.*\D/, "").length : 0;
  return [{ value, decimalCount, isSpeculative: false }];
}

function markSpeculative(interpretation: Interpretation): Interpretation {
  return { ...interpretation, isSpeculative: true };
}

function shiftDecimalPoint(interpretation: Interpretation, digitCount: number): Interpretation {
  const decimalCount = interpretation.decimalCount + digitCount;
  const value = Number(`${interpretation.value}e-${digitCount}`);
  return { ...interpretation, value, decimalCount };
}

function interpretAmount({ digits, unit: printedUnit }: NumberToken): Interpretation[] {
  if (printedUnit) return parseDigits(digits);
  const dropLastDigit = (unit: ReceiptUnit) =>
    parseDigits(digits.slice(0, -1)).map((amount) => ({ ...markSpeculative(amount), unit }));
  // A trailing "G" is misread as 6, 0 or 8, and a trailing "l" as 1.
  if (/\.\d{3}[608]$/.test(digits)) return dropLastDigit("gal");
  // After a decimal comma, two decimals and an "l" are far more common than three decimals.
  if (/,\d\d1$/.test(digits)) return dropLastDigit("L");
  return [...parseDigits(digits), ...(/[.,]\d{2,3}1$/.test(digits) ? dropLastDigit("L") : [])];
}

function interpretUnitPrice(
  { digits, isInMinorUnits }: NumberToken,
  regionCode: string,
): Interpretation[] {
  return parseDigits(digits).flatMap((price) => {
    const fromMinorUnits = shiftDecimalPoint(price, 2);
    if (isInMinorUnits && price.value >= 10) return fromMinorUnits;
    if (CENT_PRICE_REGIONS.includes(regionCode) && price.value >= 40 && price.decimalCount === 1)
      return [fromMinorUnits, markSpeculative(price)];
    const alternatives = [
      ...(price.decimalCount === 3 ? parseDigits(digits, true) : []),
      ...(price.value >= 10 && price.decimalCount > 0 ? [fromMinorUnits] : []),
    ];
    return [price, ...alternatives.map(markSpeculative)];
  });
}

function interpretTotal(token: NumberToken, regionCode: string): Interpretation[] {
  const maxDecimalCount = THREE_DECIMAL_CURRENCY_REGIONS.includes(regionCode) ? 3 : 2;
  const { digits, precedingText } = token;
  const totals = parseDigits(digits, maxDecimalCount < 3).filter(
    ({ decimalCount }) => decimalCount <= maxDecimalCount,
  );
  // "1 234,50" is one number, unless arithmetic shows that the 1 is a column of its own.
  const thousands = /(?<![\w.,])\d{1,3} $/.exec(precedingText)?.[0];
  const groupedTotals = thousands ? parseDigits(thousands + digits) : [];
  return groupedTotals.length > 0 ? [...groupedTotals, ...totals.map(markSpeculative)] : totals;
}

/** Adds the values without a leading 1, which is how a colon before the digits is misread. */
function interpretWithMisreadColon(token: NumberToken, interpretToken: TokenInterpreter) {
  const mayStartWithColon = /^1\d/.test(token.digits) && /[a-z)] ?$/.test(token.precedingText);
  const alternatives = mayStartWithColon
    ? interpretToken({ ...token, digits: token.digits.slice(1) })
    : [];
  return [...interpretToken(token), ...alternatives.map(markSpeculative)];
}

function collectCandidates(
  tokens: readonly NumberToken[],
  role: CostRole,
  interpretToken: TokenInterpreter,
): CostCandidate[] {
  const candidates = new Map<number, CostCandidate>();
  for (const token of tokens) {
    const evidence = token.evidence[role];
    for (const interpretation of interpretWithMisreadColon(token, interpretToken)) {
      const { value, decimalCount, isSpeculative } = interpretation;
      const isBareInteger = decimalCount === 0 && evidence === EVIDENCE.none;
      if (value <= 0 || value > MAX_VALUES[role] || isBareInteger) continue;

      const known = candidates.get(value);
      candidates.set(value, {
        value,
        decimalCount: Math.max(decimalCount, known?.decimalCount ?? 0),
        isSpeculative: isSpeculative && (known?.isSpeculative ?? true),
        unit: known?.unit ?? (evidence > EVIDENCE.none ? token.unit : null) ?? interpretation.unit,
        evidence: Math.max(evidence, known?.evidence ?? EVIDENCE.none),
        support: token.confidence + (known?.support ?? 0),
      });
    }
  }
  return [...candidates.values()]
    .sort((first, second) => second.evidence - first.evidence || second.support - first.support)
    .slice(0, MAX_CANDIDATES_PER_ROLE);
}

/** The distinct values that each role could have, the best evidenced first. */
export function listCostCandidates(
  tokens: readonly NumberToken[],
  regionCode: string,
): CostCandidates {
  const saleTokens = tokens.filter(({ kind }) => kind === "sale");
  return {
    amount: collectCandidates(saleTokens, "amount", interpretAmount),
    unitPrice: collectCandidates(saleTokens, "unitPrice", (token) =>
      interpretUnitPrice(token, regionCode),
    ),
    total: collectCandidates(saleTokens, "total", (token) => interpretTotal(token, regionCode)),
  };
}

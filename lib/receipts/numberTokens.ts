import { removeDates } from "./dates";
import type { ReceiptRow, ReceiptUnit } from "./receiptFields";
import * as vocabulary from "./vocabulary";

export type CostRole = "amount" | "unitPrice" | "total";

/** How strongly the text around a number indicates a role. */
export const EVIDENCE = { none: 0, weak: 1, indirect: 2, labelled: 3, fuelTotal: 4 } as const;

export interface NumberToken {
  digits: string;
  /** The row's text before `digits`. */
  precedingText: string;
  kind: "sale" | "tax" | "discount" | "unrelated";
  evidence: Record<CostRole, number>;
  unit: ReceiptUnit | null;
  isInMinorUnits: boolean;
  confidence: number;
}

const NUMBER = /\d+(?:[.,']\d+)*/g;
const ROLE_LABELS: [CostRole, RegExp][] = [
  ["amount", vocabulary.AMOUNT_LABEL],
  ["unitPrice", vocabulary.PRICE_LABEL],
  ["total", vocabulary.TOTAL_LABEL],
];
/** A table's values can be this many rows below its header, after the product's name. */
const MAX_HEADER_DISTANCE = 3;

interface Header {
  roles: CostRole[];
  unit: ReceiptUnit | null;
  rowIndex: number;
}

/** The roles that `text` names, from left to right. */
function listLabelledRoles(text: string): CostRole[] {
  return ROLE_LABELS.map(([role, pattern]) => ({ role, index: text.search(pattern) }))
    .filter(({ index }) => index >= 0)
    .sort((first, second) => first.index - second.index)
    .map(({ role }) => role);
}

/** "Price per litre" is a price, and "Total litres" an amount. */
function findLabelledRole(label: string): CostRole | undefined {
  if (vocabulary.TOTAL_PRICE_LABEL.test(label)) return "total";
  if (vocabulary.PRICE_LABEL.test(label)) return "unitPrice";
  if (vocabulary.AMOUNT_LABEL.test(label) || vocabulary.UNIT_PREFIX.test(label)) return "amount";
  return vocabulary.TOTAL_LABEL.test(label) ? "total" : undefined;
}

function getKind(precedingText: string, digits: string, role?: CostRole): NumberToken["kind"] {
  if (vocabulary.DISCOUNT_LABEL.test(precedingText)) return "discount";
  if (vocabulary.UNRELATED_LABEL.test(precedingText)) return "unrelated";
  if (vocabulary.IDENTIFIER_PREFIX.test(precedingText) && !/\D/.test(digits)) return "unrelated";
  if (role === "amount" || role === "unitPrice") return "sale";
  if (vocabulary.OTHER_SUM_LABEL.test(precedingText)) return "unrelated";
  const isTax =
    vocabulary.TAX_LABEL.test(precedingText) && !vocabulary.TAX_INCLUDED.test(precedingText);
  return isTax ? "tax" : "sale";
}

/** The highest evidence whose condition holds. */
function selectEvidence(...rules: [condition: boolean, evidence: number][]): number {
  return Math.max(...rules.map(([condition, evidence]) => (condition ? evidence : EVIDENCE.none)));
}

function tokenizeRow({ text, confidence }: ReceiptRow, header: Header | null): NumberToken[] {
  const matches = [...text.matchAll(NUMBER)];
  const columns = matches.length === 1 ? matches : matches.filter(([digits]) => /\D/.test(digits));
  let labelStart = 0;

  return matches.flatMap((match) => {
    const [digits] = match;
    const endIndex = match.index + digits.length;
    const precedingText = text.slice(0, match.index);
    const label = precedingText.slice(labelStart);
    const suffix = text.slice(endIndex);
    const perUnitSuffix = vocabulary.PER_UNIT_SUFFIX.exec(suffix)?.[0];
    const unitSuffix = vocabulary.UNIT_SUFFIX.exec(suffix)?.[0];
    const ownSuffix = perUnitSuffix ?? unitSuffix ?? "";
    // A bare integer, such as an octane rating, is part of the next number's label.
    const isColumn = columns.includes(match);
    if (isColumn || ownSuffix) labelStart = endIndex + ownSuffix.length;
    if (/^ ?%/.test(suffix)) return [];

    const isLast = match === (columns.at(-1) ?? matches.at(-1));
    const labelledRole = isColumn || isLast ? findLabelledRole(label) : undefined;
    const suffixRole = perUnitSuffix ? "unitPrice" : unitSuffix && "amount";
    const role = suffixRole || labelledRole;
    const columnRole =
      isColumn && !role ? header?.roles.at(columns.indexOf(match) - columns.length) : undefined;
    const columnEvidence =
      header?.roles.length === columns.length ? EVIDENCE.indirect : EVIDENCE.weak;
    const isMultiplier = vocabulary.MULTIPLIER_PREFIX.test(label);
    const isMoney =
      !role &&
      !isMultiplier &&
      columnRole !== "unitPrice" &&
      (vocabulary.CURRENCY_PREFIX.test(label) || vocabulary.CURRENCY_SUFFIX.test(suffix));
    const isLineTotal = !role && !isMultiplier && columns.length > 1 && /[.,]\d\d$/.test(digits);

    return {
      digits,
      precedingText,
      kind: getKind(precedingText, digits, role),
      evidence: {
        amount: selectEvidence(
          [role === "amount", EVIDENCE.labelled],
          [!role && vocabulary.MULTIPLIER_SUFFIX.test(suffix), EVIDENCE.indirect],
          [columnRole === "amount", columnEvidence],
        ),
        unitPrice: selectEvidence(
          [role === "unitPrice", EVIDENCE.labelled],
          [!role && isMultiplier, EVIDENCE.indirect],
          [columnRole === "unitPrice", columnEvidence],
        ),
        total: selectEvidence(
          [
            (role === "total" || isMoney || isLineTotal) &&
              isLast &&
              vocabulary.FUEL_LABEL.test(precedingText),
            EVIDENCE.fuelTotal,
          ],
          [
            role === "total",
            vocabulary.SUBTOTAL_LABEL.test(label) ? EVIDENCE.indirect : EVIDENCE.labelled,
          ],
          [isColumn && vocabulary.CARD_LABEL.test(label), EVIDENCE.indirect],
          [columnRole === "total", columnEvidence],
          [isMoney, EVIDENCE.weak],
        ),
      },
      unit: columnRole ? (header?.unit ?? null) : vocabulary.findUnit(ownSuffix || label),
      isInMinorUnits: vocabulary.MINOR_UNIT_PRICE.test(
        label + digits + (ownSuffix || suffix.slice(0, 2)),
      ),
      confidence,
    };
  });
}

/** Every number in normalized `rows`, with what its label, suffix and column header say about it. */
export function listNumberTokens(rows: readonly ReceiptRow[]): NumberToken[] {
  let header: Header | null = null;

  return rows.flatMap((row, rowIndex) => {
    const text = removeDates(row.text);
    const maxDistance = header && header.roles.length > 1 ? MAX_HEADER_DISTANCE : 1;
    if (header && rowIndex - header.rowIndex > maxDistance) header = null;
    if (vocabulary.WEIGHED_ITEM.test(text)) return [];
    if (/\d/.test(text)) return tokenizeRow({ ...row, text }, header);

    const roles = listLabelledRoles(text);
    const isHeader = roles.length > 1 || (roles.length === 1 && getKind(text, "") === "sale");
    if (isHeader) header = { roles, unit: vocabulary.findUnit(text), rowIndex };
    return [];
  });
}

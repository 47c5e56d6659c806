import type { Localization } from "@/lib/format/localization";
import { type NumberCodec, preserveStoredValue } from "@/lib/input/codecs";
import { fromMilli, toMilli } from "@/lib/units/money";
import type { AmountUnit } from "@/lib/units/units";

export type CostField = "amount" | "unitPrice" | "totalMilli";

/** The cost fields from most to least recently edited. The last one is calculated. */
export type CostFieldOrder = [CostField, CostField, CostField];

/** The three cost fields of the fuel form, as typed. */
export interface CostTexts extends Record<CostField, string> {
  costFieldOrder: CostFieldOrder;
}

function promoteField(order: CostFieldOrder, editedField: CostField): CostFieldOrder {
  const [newest, middle, oldest] = order;
  if (editedField === newest) return order;
  return editedField === middle ? [middle, newest, oldest] : [oldest, newest, middle];
}

export type CostCalculator = ReturnType<typeof createCostCalculator>;

/**
 * Keeps amount × unit price = total: the two fields edited last determine the third.
 * `stored` holds the values of the entry being edited.
 */
export function createCostCalculator(
  { codecs, formatter }: Localization,
  amountUnit: AmountUnit,
  stored: Record<CostField, number> | null = null,
) {
  const fieldCodecs: Record<CostField, NumberCodec> = {
    amount: preserveStoredValue(codecs.getAmountCodec(amountUnit), stored?.amount),
    unitPrice: preserveStoredValue(codecs.getUnitPriceCodec(amountUnit), stored?.unitPrice),
    totalMilli: preserveStoredValue(codecs.money, stored?.totalMilli),
  };

  /** The unrounded value of the calculated field. Null when the other two do not determine it. */
  function calculateValue(texts: CostTexts): number | null {
    const amount = fieldCodecs.amount.parseText(texts.amount);
    const unitPrice = fieldCodecs.unitPrice.parseText(texts.unitPrice);
    const totalMilli = fieldCodecs.totalMilli.parseText(texts.totalMilli);
    switch (texts.costFieldOrder[2]) {
      case "amount":
        return totalMilli !== null && unitPrice ? fromMilli(totalMilli) / unitPrice : null;
      case "unitPrice":
        return totalMilli !== null && amount ? fromMilli(totalMilli) / amount : null;
      case "totalMilli":
        return amount !== null && unitPrice !== null
          ? toMilli(amount * unitPrice, formatter.currencyDecimals)
          : null;
    }
  }

  function recalculateTexts(texts: CostTexts): CostTexts {
    const { amount, unitPrice, totalMilli, costFieldOrder } = texts;
    const field = costFieldOrder[2];
    const text = fieldCodecs[field].formatText(calculateValue(texts));
    return { amount, unitPrice, totalMilli, costFieldOrder, [field]: text };
  }

  return {
    /** The texts after the user types `text` into `field`. */
    editField(texts: CostTexts, field: CostField, text: string): CostTexts {
      return recalculateTexts({
        ...texts,
        [field]: text,
        costFieldOrder: promoteField(texts.costFieldOrder, field),
      });
    },

    /** The texts with another suggested price, which does not count as an edit. */
    suggestUnitPrice(texts: CostTexts, unitPrice: number | null): CostTexts {
      return recalculateTexts({ ...texts, unitPrice: fieldCodecs.unitPrice.formatText(unitPrice) });
    },

    /** The codec of `field`. The calculated field parses to its unrounded value, unless nothing was edited. */
    getCodec(texts: CostTexts, field: CostField): NumberCodec {
      const isUnedited = texts.costFieldOrder.every(
        (name) => texts[name] === fieldCodecs[name].formatText(stored?.[name]),
      );
      return field === texts.costFieldOrder[2] && !isUnedited
        ? preserveStoredValue(fieldCodecs[field], calculateValue(texts))
        : fieldCodecs[field];
    },
  };
}

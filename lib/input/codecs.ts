import type { DeviceLocale, UnitSettings } from "@/lib/settings/unitSettings";
import { fromMilli, toMilli } from "@/lib/units/money";
import { type AmountUnit, getAmountFactor, KM_PER_UNIT } from "@/lib/units/units";

import { parseNumber } from "./parseNumber";

/** Converts between the text of a field, in the user's units, and the stored value. */
export interface NumberCodec {
  /** Null when `text` is empty or not a number. */
  parseText(text: string): number | null;
  formatText(storedValue: number | null | undefined): string;
}

interface CodecOptions {
  toStored: (typedValue: number) => number;
  toTyped: (storedValue: number) => number;
  minDecimals?: number;
  maxDecimals: number;
  groupingSeparators?: Parameters<typeof parseNumber>[1];
}

export type Codecs = ReturnType<typeof createCodecs>;

export function createCodecs(
  { decimalSeparator }: DeviceLocale,
  settings: UnitSettings,
  currencyDecimals: number,
) {
  function createCodec({ minDecimals = 0, maxDecimals, ...options }: CodecOptions): NumberCodec {
    return {
      parseText(text) {
        const typedValue = parseNumber(text, options.groupingSeparators);
        return typedValue === null ? null : options.toStored(typedValue);
      },
      formatText(storedValue) {
        if (storedValue === null || storedValue === undefined) return "";
        const rounded = Number(options.toTyped(storedValue).toFixed(maxDecimals));
        const padded = rounded.toFixed(minDecimals);
        const text = Number(padded) === rounded ? padded : String(rounded);
        return text.replace(".", decimalSeparator);
      },
    };
  }

  const kmPerUnit = KM_PER_UNIT[settings.distanceUnit];
  const localeGrouping = [decimalSeparator === "," ? "." : ","] as const;

  return {
    count: createCodec({ toStored: Number, toTyped: Number, maxDecimals: 0 }),

    /** Stored in kilometres. */
    distance: createCodec({
      toStored: (distance) => distance * kmPerUnit,
      toTyped: (distanceKm) => distanceKm / kmPerUnit,
      maxDecimals: 1,
      groupingSeparators: [".", ","],
    }),

    /** Stored in currency units per kilometre. */
    distanceRate: createCodec({
      toStored: (rate) => rate / kmPerUnit,
      toTyped: (ratePerKm) => ratePerKm * kmPerUnit,
      minDecimals: currencyDecimals,
      maxDecimals: 4,
      groupingSeparators: currencyDecimals === 0 ? [".", ","] : [],
    }),

    /** Stored in thousandths. "1,250" is 1250 unless the currency has three decimals. */
    money: createCodec({
      toStored: (value) => toMilli(value, currencyDecimals),
      toTyped: fromMilli,
      minDecimals: currencyDecimals,
      maxDecimals: currencyDecimals,
      groupingSeparators: { 0: [".", ","] as const, 3: [] }[currencyDecimals] ?? localeGrouping,
    }),

    /** Stored in `amountUnit`. */
    getAmountCodec(amountUnit: AmountUnit): NumberCodec {
      const factor = getAmountFactor(amountUnit, settings.volumeUnit);
      return createCodec({
        toStored: (amount) => amount * factor,
        toTyped: (amount) => amount / factor,
        maxDecimals: factor === 1 ? 2 : 3,
      });
    },

    /** Stored in currency units per `amountUnit`. "1,799" is 1.799 unless the currency has no decimals. */
    getUnitPriceCodec(amountUnit: AmountUnit): NumberCodec {
      const factor = getAmountFactor(amountUnit, settings.volumeUnit);
      return createCodec({
        toStored: (unitPrice) => unitPrice / factor,
        toTyped: (unitPrice) => unitPrice * factor,
        minDecimals: currencyDecimals === 0 ? 0 : 3,
        maxDecimals: currencyDecimals === 0 ? 2 : 3,
        groupingSeparators: currencyDecimals === 0 ? [".", ","] : [],
      });
    },
  };
}

/**
 * Wraps `codec` so that unedited text parses to exactly `storedValue`.
 * Without it, saving a form would replace the stored value with its rounded display.
 */
export function preserveStoredValue(
  codec: NumberCodec,
  storedValue: number | null | undefined,
): NumberCodec {
  if (storedValue === null || storedValue === undefined) return codec;
  const storedText = codec.formatText(storedValue);
  return {
    ...codec,
    parseText: (text) => (text === storedText ? storedValue : codec.parseText(text)),
  };
}

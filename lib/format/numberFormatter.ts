import { fromMilli } from "@/lib/units/money";

/** Shown instead of a figure that cannot be calculated. */
export const NO_VALUE = "—";

export type NumberFormatter = ReturnType<typeof createNumberFormatter>;

/** Removes the number from formatted money, since Hermes on iOS has no `formatToParts`. */
function getCurrencySymbol(languageTag: string, currency: string): string {
  const options = { minimumFractionDigits: 0, maximumFractionDigits: 0 };
  const zero = new Intl.NumberFormat(languageTag, options).format(0);
  const money = new Intl.NumberFormat(languageTag, { ...options, style: "currency", currency });
  return money.format(0).replace(zero, "").trim();
}

export function createNumberFormatter(languageTag: string, currency: string) {
  // Constructing an Intl.NumberFormat costs far more than using one.
  const formats = new Map<string, Intl.NumberFormat>();

  function getFormat(
    style: "decimal" | "currency" | "percent",
    minDecimals: number,
    maxDecimals: number,
  ) {
    const key = `${style}:${minDecimals}:${maxDecimals}`;
    const format =
      formats.get(key) ??
      new Intl.NumberFormat(languageTag, {
        style,
        currency,
        minimumFractionDigits: minDecimals,
        maximumFractionDigits: maxDecimals,
      });
    formats.set(key, format);
    return format;
  }

  const currencyFormat = new Intl.NumberFormat(languageTag, { style: "currency", currency });

  return {
    currencySymbol: getCurrencySymbol(languageTag, currency),
    currencyDecimals: currencyFormat.resolvedOptions().maximumFractionDigits ?? 2,
    formatNumber: (value: number, minDecimals = 0, maxDecimals = minDecimals) =>
      getFormat("decimal", minDecimals, maxDecimals).format(value),
    formatPercent: (ratio: number) => getFormat("percent", 0, 0).format(ratio),
    formatMoney: (valueMilli: number) => currencyFormat.format(fromMilli(valueMilli)),
    formatWholeMoney: (valueMilli: number) =>
      getFormat("currency", 0, 0).format(fromMilli(valueMilli)),
    /** Formats a price or rate, given in currency units. */
    formatRate: (value: number, minDecimals: number, maxDecimals = minDecimals) =>
      getFormat("currency", minDecimals, maxDecimals).format(value),
  };
}

import type { DeviceLocale } from "@/lib/settings/unitSettings";
import { getLocales } from "expo-localization";

/** Browsers do not report a currency. */
const CURRENCY_BY_REGION: Record<string, string> = {
  AU: "AUD",
  BD: "BDT",
  BR: "BRL",
  CA: "CAD",
  CH: "CHF",
  CL: "CLP",
  GB: "GBP",
  IN: "INR",
  JP: "JPY",
  US: "USD",
};

export function getBrowserLocale(): DeviceLocale {
  const [{ languageTag, regionCode, decimalSeparator }] = getLocales();
  return {
    languageTag,
    regionCode,
    currencyCode: CURRENCY_BY_REGION[regionCode ?? ""] ?? "EUR",
    decimalSeparator: decimalSeparator ?? ".",
  };
}

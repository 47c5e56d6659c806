import { data as isoCurrencies } from "currency-codes";

/** ISO 4217 codes of funds, metals and units of account, in which nobody buys fuel. */
const NON_CIRCULATING_CODES =
  "BOV CHE CHW CLF COU MXV USN UYI UYW XAG XAU XBA XBB XBC XBD XDR XPD XPT XSU XTS XUA XXX".split(
    " ",
  );

export const CURRENCIES = isoCurrencies
  .filter(({ code }) => !NON_CIRCULATING_CODES.includes(code))
  .map(({ code, currency }) => ({ code, name: currency }))
  .sort((first, second) => (first.name < second.name ? -1 : 1));

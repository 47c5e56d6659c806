import { format } from "node:util";

import fc from "fast-check";

fc.configureGlobal({ seed: 20270108, numRuns: 50 });

/** Node has these APIs, and Hermes does not. */
const MISSING_IN_HERMES = [
  [
    Intl,
    "PluralRules RelativeTimeFormat ListFormat DisplayNames Segmenter Locale supportedValuesOf",
  ],
  [Intl.NumberFormat.prototype, "formatToParts formatRange"],
  [Intl.DateTimeFormat.prototype, "formatRange"],
  [Array.prototype, "toSorted"],
  [Array, "fromAsync"],
  [Object, "groupBy"],
  [Map, "groupBy"],
] as const;

for (const [owner, names] of MISSING_IN_HERMES) {
  for (const name of names.split(" ")) Reflect.deleteProperty(owner, name);
}

const consoleMessages: string[] = [];
console.warn = console.error = (...values) => consoleMessages.push(format(...values));

afterEach(() => {
  expect(consoleMessages.splice(0)).toEqual([]);
});

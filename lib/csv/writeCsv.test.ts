import Papa from "papaparse";

import { createLocale } from "@/test/context";

import { writeCsv } from "./writeCsv";

function roundTripCell(cell) {
  return Papa.parse(writeCsv([[cell]], createLocale("en-IE")), { delimiter: "," }).data[0][0];
}

test.each([
  ["en-US", "\ufeffCafé,1234.5,-0.3,\r\n"],
  ["de-DE", "\ufeffCafé;1234,5;-0,3;\r\n"],
  ["de-CH", "\ufeffCafé;1234.5;-0.3;\r\n"],
])("a file for %s has that locale's separators", (languageTag, expected) => {
  expect(writeCsv([["Café", 1234.5, -0.1 - 0.2, null]], createLocale(languageTag))).toBe(expected);
});

test.each(["=1+1", "+1+1", "-1+1", "@SUM(A1)", " =1+1", "=1+1\nsecond line"])(
  "%p stays text",
  (text) => {
    expect(roundTripCell(text)).toBe(`'${text}`);
  },
);

test("separators, quotes and line breaks stay inside their cell", () => {
  const text = 'a, "b";\nc';
  expect(roundTripCell(text)).toBe(text);
});

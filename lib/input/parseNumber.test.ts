import { parseNumber } from "./parseNumber";

test.each([
  ["34,92", 34.92],
  ["34.92", 34.92],
  ["1,799", 1.799],
  [",5", 0.5],
  ["12.", 12],
  [" 40 ", 40],
  ["1,234.5", 1234.5],
  ["1.234,5", 1234.5],
  ["1 234,5", 1234.5],
  ["1'234.5", 1234.5],
  ["12,34,567", 1_234_567],
  ["1.234.567", 1_234_567],
  ["৩৪.৯২", 34.92],
  ["٣٤٫٩٢", 34.92],
])("parses %p as %p", (text, expected) => {
  expect(parseNumber(text)).toBe(expected);
});

test.each(["", ".", "abc", "-5", "1e3", "1.2.3", "12 5", "1,2,3"])("rejects %p", (text) => {
  expect(parseNumber(text)).toBeNull();
});

test("a listed separator before three digits groups thousands", () => {
  expect(parseNumber("47,671", [","])).toBe(47_671);
});

test("a separator after a leading zero is never grouping", () => {
  expect(parseNumber("0,500", [","])).toBe(0.5);
});

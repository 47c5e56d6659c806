import { findExpenseCategory, findServiceType } from "./costNames";
import { parseDateCell } from "./dates";
import { createFlagParser } from "./flags";
import { parseNumberCell } from "./numbers";

test.each([
  ["2026/3/5", null],
  ["20260305", null],
  ["5 March 2026", null],
  ["Thu, Mar 5th, 2026", null],
  ["05-Mär-26", null],
  ["2026年3月5日", null],
  ["46086", null],
  ["5.3.2026 14.30", "14:30:00"],
  ["46086.75", "18:00:00"],
  ["5/3/2026 12:10 AM", "00:10:00"],
  ["5.3.2026, 6:30 pm", "18:30:00"],
  ["2026-03-05T23:30:15.250-05:00", "23:30:15"],
])("reads %s as 5 March 2026", (cell, time) => {
  expect(parseDateCell(cell, "dmy")).toEqual({ day: "2026-03-05", time });
});

test.each(["30/02/2026", "2026-13-01", "5/3", "5/3/202", "2026-03-05 25:00", "Total"])(
  "rejects the date %s",
  (cell) => {
    expect(parseDateCell(cell, "dmy")).toBeNull();
  },
);

test.each([
  ["$1,234.50", 1234.5],
  ["1 234,5 kr", 1234.5],
  ["Rs. 1,23,456", 123_456],
  ["1.459 €/L", 1.459],
  ["2.244E+01", 22.44],
  ["２２．４４", 22.44],
  ["30,- €", 30],
  ["-5", null],
  ["about 20", null],
  ["12k", null],
  ["#DIV/0!", null],
])("reads the number %s as %s", (cell, expected) => {
  expect(parseNumberCell(cell, "point")).toBe(expected);
});

test.each([
  ["F", ["F", "P"], true],
  ["F", ["T", "F"], false],
  ["", ["", "x"], false],
  ["", ["", "no"], true],
  ["maybe", ["maybe"], null],
])("reads the full-tank flag %j among %j as %s", (cell, cells, expected) => {
  expect(createFlagParser("isFull", cells)(cell)).toBe(expected);
});

test.each([
  ["engine_oil", "oilChange"],
  ["Ölwechsel", "oilChange"],
  ["Troca de Óleo", "oilChange"],
  ["Oil Filter", "oilFilter"],
  ["Gear oil change", "transmission"],
  ["Cabin Air Filter", "cabinFilter"],
  ["tire_rotation", "tireRotation"],
  ["Oil Additive", null],
])("maps the service %s to %s", (name, expected) => {
  expect(findServiceType(name)).toBe(expected);
});

test.each([
  ["Parking fine", "fine"],
  ["Мойка", "wash"],
  ["Washer fluid", null],
  ["Parking brake", null],
])("maps the expense %s to %s", (name, expected) => {
  expect(findExpenseCategory(name)).toBe(expected);
});

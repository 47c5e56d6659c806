import { importCsv } from "@/test/importCsv";

const importRow = (row) => importCsv(["Date,Odometer,Litres,Price per litre,Total,Full", row]);

test.each([
  ["missingDate", ",1000,40,1.5,60,yes"],
  ["invalidDate", "2026-02-30,1000,40,1.5,60,yes"],
  ["invalidNumber", "2026-01-01,1000,-40,,60,yes"],
  ["missingAmount", "2026-01-01,1000,0,,60,yes"],
])("skips a row with cause %s", async (cause, row) => {
  expect(await importRow(row)).toMatchObject({ fillUps: [], problems: [`2 ${cause}`] });
});

test.each([
  ["derivedNumber", "2026-01-01,1000,#REF!,1.5,60,yes", { amount: 40 }],
  ["missingCost", "2026-01-01,1000,40,,,yes", { totalMilli: 0 }],
  ["costMismatch", "2026-01-01,1000,40,15,60,yes", { totalMilli: 60_000, unitPrice: 1.5 }],
  ["invalidFlag", "2026-01-01,1000,40,1.5,60,nearly", { isFull: false }],
  ["futureDate", "2062-01-01,1000,40,1.5,60,yes", { date: "2062-01-01T12:00:00" }],
])("keeps and reports a row with cause %s", async (cause, row, expected) => {
  expect(await importRow(row)).toMatchObject({ fillUps: [expected], problems: [`2 ${cause}`] });
});

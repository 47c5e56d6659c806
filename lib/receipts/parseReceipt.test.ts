import fc from "fast-check";

import { RECEIPT_LAYOUTS } from "@/test/receipts";

import { parseReceiptText } from "./parseReceipt";

function parseRows(rows, languageTag = "en-IE") {
  return parseReceiptText(rows.replaceAll(" | ", "\n"), {
    locale: { regionCode: languageTag.slice(3) },
    today: "2027-01-08",
  });
}

describe("costs", () => {
  test.each(RECEIPT_LAYOUTS)("reads %s", (_name, languageTag, rows, expected) => {
    const { total, amount, amountUnit, unitPrice } = parseRows(rows, languageTag);

    expect([total, amount, amountUnit, unitPrice]).toEqual(expected);
  });

  test.each([
    ["O for 0", "4O.OO L | Price 1.3OO | TOTAL 52.OO", [52, 40, 1.3]],
    ["l and B for digits", "Volume 3l.25 | Price l.859 | TOTAL 5B.09", [58.09, 31.25, 1.859]],
    [
      "a trailing G read as 6",
      "UNLD 11.2046 | PRICE/GAL 3.259 | TOTAL 36.51",
      [36.51, 11.204, 3.259],
    ],
    ["a trailing l read as 1", "52,341 1,659 EUR/1 | Summe 86,83", [86.83, 52.34, 1.659]],
    ["a colon read as 1", "Volume 18.25 L | Rate : 104.00 | Amount 1858.00", [858, 8.25, 104]],
    ["spaces around the separator", "31 .25 L | 1, 859 /L | TOTAL 58 . 09", [58.09, 31.25, 1.859]],
    ["a missing total", "Volume 31.25 L | Price 1.859", [58.09, 31.25, 1.859]],
    ["a missing amount", "Price 1.859/L | Total 58.09", [58.09, 31.25, 1.859]],
    ["a missing price", "40.00 L | Total 52.00", [52, 40, 1.3]],
    [
      "a missing price beside shop items",
      "Diesel 40.00 L 52.00 | Sandwich 4.50 | Total 56.50",
      [52, 40, 1.3],
    ],
    [
      "a total rounded to a whole unit",
      "Volume 25.00 L | Rate 108.86 | Total 2722.00",
      [2722, 25, 108.86],
    ],
    [
      "unlabelled lines that add up to the total",
      "Pump 4 52.00 | Volume 40.00 L | Baguette 4.50 | Total 56.50",
      [null, 40, null],
    ],
    ["one wrong digit", "Volume 31.25 L | Price 1.859 | Total 53.09", [58.09, 31.25, 1.859]],
    [
      "a price in tenths of a cent",
      "Gallons 12.345 | Price 3.49 9/10 | Total 43.20",
      [43.2, 12.345, 3.499],
    ],
    ["a missing total with a price in cents", "35.20 L | Price 141.9", [49.95, 35.2, 1.419]],
    [
      "a missing price below a subtotal",
      "40.00 L | Subtotal 56.91 | VAT 13.09 | Total 70.00",
      [70, 40, 1.75],
    ],
    ["a lost decimal point", "Volume 31.25 L | Price 1.859 | Total 5809", [58.09, 31.25, 1.859]],
  ])("repairs %s", (_name, rows, expected) => {
    const { total, amount, unitPrice } = parseRows(rows);

    expect([total, amount, unitPrice]).toEqual(expected);
  });

  test.each([
    ["values that contradict each other", "Volume 31.25 L | Price 1.859 | Total 74.44"],
    ["tax, cash and change", "Total VAT 9.10 | Cash 60.00 | Change 5.40"],
    ["identifiers", "Tel 01 234 5678 | Pump 4 | Receipt no. 88213"],
    ["an item count", "Total items 3"],
    ["empty text", ""],
  ])("reads no cost from %s", (_name, rows) => {
    expect(parseRows(rows)).toMatchObject({ total: null, amount: null, unitPrice: null });
  });

  test("does not take the price for the total of one litre", () => {
    expect(parseRows("1 L | Rate 311.00 | Volume 9.65 L").amount).toBe(9.65);
  });

  test("does not take a bottle's size for the amount", () => {
    expect(parseRows("Cola 1.5L 2.49 | Screenwash 5L 6.99 | Total 9.48").amount).toBeNull();
  });

  test("reads any sale in the presence of cash and change", () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 200, max: 9000 }),
        fc.integer({ min: 1100, max: 2200 }),
        (centilitres, priceMilli) => {
          const [amount, unitPrice] = [centilitres / 100, priceMilli / 1000];
          const total = Number((amount * unitPrice).toFixed(2));
          const rows = `${amount.toFixed(2)} L x ${unitPrice.toFixed(3)} | Total ${total.toFixed(2)} | Cash 200.00 | Change ${(200 - total).toFixed(2)}`;

          expect(parseRows(rows)).toMatchObject({ total, amount, unitPrice });
        },
      ),
    );
  });
});

describe("date", () => {
  test.each([
    ["03/04/26", "en-GB", "2026-04-03"],
    ["03/04/26", "en-US", "2026-03-04"],
    ["03.04.2026", "en-US", "2026-04-03"],
    ["26-04-03", "sv-SE", "2026-04-03"],
    ["2026. 04. 03.", "hu-HU", "2026-04-03"],
    ["12/25/2026", "en-GB", "2026-12-25"],
    ["3-OCT-26", "en-IN", "2026-10-03"],
    ["3. März 2026", "de-DE", "2026-03-03"],
    ["3 de agosto de 2026", "es-ES", "2026-08-03"],
    ["Dec 3, 2026", "en-US", "2026-12-03"],
    ["10:15 Dec 20, 2026", "en-US", "2026-12-20"],
    ["O3/O4/2O26", "en-GB", "2026-04-03"],
    ["03/04/202614:05", "en-GB", "2026-04-03"],
    ["Valid until 01/05/26 | Date 03/04/26", "en-GB", "2026-04-03"],
  ])("reads %s in %s as %s", (rows, languageTag, expected) => {
    expect(parseRows(rows, languageTag).date).toBe(expected);
  });

  test.each([
    ["an impossible day", "31/02/2026"],
    ["a future day", "20/06/2027"],
    ["an expiry on the next row", "Your code expires | 03/04/2026"],
    ["two equally likely days", "03/04/2026 | 05/04/2026"],
  ])("is empty for %s", (_name, rows) => {
    expect(parseRows(rows).date).toBeNull();
  });

  test("reads a 12-hour time beside the date", () => {
    expect(parseRows("Date 03/04/26 | Time 5:07 PM").time).toBe("17:07");
  });
});

test("never throws on recognition noise", () => {
  const noise = fc.string({ unit: fc.constantFrom(..."0123456789./-,: \nlgx@$"), size: "large" });

  fc.assert(fc.property(noise, (text) => expect(() => parseRows(text)).not.toThrow()));
});

test("refuses text beyond the length limit", () => {
  expect(() => parseRows("1".repeat(100_001))).toThrow("the limit is 100000");
});

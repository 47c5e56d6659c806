import { layOutLines } from "@/test/fakes/fakeReceiptReader";

import { buildRows } from "./rows";

const LINES = layOutLines(["Volume                40.00", "Total                 52.00"]);
const EXPECTED_TEXTS = ["Volume 40.00", "Total 52.00"];

test("joins labels and values in any order of recognition", () => {
  expect(buildRows([...LINES].reverse()).map(({ text }) => text)).toEqual(EXPECTED_TEXTS);
});

test("joins the rows of a tilted receipt", () => {
  const slope = 0.11;
  const tiltedLines = LINES.map((line) => ({
    ...line,
    slope,
    top: line.top + slope * line.left,
    bottom: line.bottom + slope * line.right,
  }));

  expect(buildRows(tiltedLines).map(({ text }) => text)).toEqual(EXPECTED_TEXTS);
});

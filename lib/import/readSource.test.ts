import { createTestLocalization } from "@/test/context";
import { importCsv } from "@/test/importCsv";

import { readSource } from "./readSource";

const { translate } = createTestLocalization();

const TEXT = [
  "Date,Odometer (km),Litres,Total,Full",
  "2026-01-13,10000,40.5,60.75,yes",
  "2026-02-03,10500,20.25,30.5,no",
].join("\n");

const replaceDates = (replacement) => TEXT.replace(/2026-(\d\d)-(\d\d)/g, replacement);
const mapLines = (mapLine) => TEXT.split("\n").map(mapLine).join("\n");

test.each([
  ["semicolons and decimal commas", TEXT.replaceAll(",", ";").replaceAll(".", ",")],
  ["tabs", TEXT.replaceAll(",", "\t")],
  ["CR line ends", TEXT.replaceAll("\n", "\r")],
  ["a byte order mark", `\ufeff${TEXT}`],
  ["upper case", TEXT.toUpperCase()],
  ["a title and export details", `My fuel log\nExported,2026-03-01,by hand\n\n${TEXT}`],
  ["a separator line", `sep=;\n${TEXT.replaceAll(",", ";")}`],
  ["empty rows and a total", `${TEXT}\n,,,,\nTotal,,60.75,91.25,`],
  ["quotes after spaces", mapLines((line) => `"${line.replaceAll(",", '", "')}"`)],
  ["reversed columns", mapLines((line) => line.split(",").reverse().join(","))],
  ["units in cells", TEXT.replace("10000,40.5,60.75", '"10,000 km",40.5 L,€60.75')],
  ["day-first dates", replaceDates("$2.$1.2026")],
  ["month-first dates", replaceDates("$1/$2/26")],
])("reads a file with %s", async (_, text) => {
  expect((await importCsv([text])).fillUps).toMatchObject([
    {
      date: "2026-01-13T12:00:00",
      odometerKm: 10_000,
      amount: 40.5,
      totalMilli: 60_750,
      isFull: true,
    },
    {
      date: "2026-02-03T12:00:00",
      odometerKm: 10_500,
      amount: 20.25,
      totalMilli: 30_500,
      isFull: false,
    },
  ]);
});

test("counts empty lines and line breaks in cells towards line numbers", async () => {
  const { problems } = await importCsv([
    "Date,Odometer,Litres,Total,Notes",
    '2026-01-01,100,10,15,"a\nb"',
    "",
    "soon,200,10,15,",
  ]);
  expect(problems).toEqual(["5 invalidDate"]);
});

test("skips a row that an unquoted separator has shifted", async () => {
  expect((await importCsv([TEXT, "2026-03-01,11,000,30,45,yes"])).problems).toEqual([
    "4 extraCells",
  ]);
});

test("names the line of an unclosed quote", async () => {
  await expect(importCsv([TEXT.replace("yes", '"yes')])).rejects.toThrow("line 2 isn't closed");
});

test("refuses text that is not UTF-8", () => {
  expect(() => readSource(Uint8Array.of(0x57, 0xe4, 0x68), translate)).toThrow("CSV UTF-8");
});

test.each(["", "Date,Odometer,Litres", "Dear diary\nI drove today"])(
  "refuses %j, which has no records",
  async (text) => {
    await expect(importCsv([text])).rejects.toThrow("no table of records");
  },
);

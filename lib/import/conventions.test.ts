import { createTestContext } from "@/test/context";
import { importCsv } from "@/test/importCsv";

const HEADER = "Date;Odometer (km);Litres;Total";
const buildFile = (...dates) => [
  HEADER,
  ...dates.map((date, index) => `${date};${index + 1}000;40;60`),
];

describe("date order", () => {
  test("follows a day above 12 against the locale", async () => {
    const { fillUps, questions } = await importCsv(buildFile("01/02/2026", "01/13/2026"));
    expect(fillUps[0].date).toBe("2026-01-02T12:00:00");
    expect(questions).toEqual([]);
  });

  test("follows the sequence of the rows", async () => {
    const dates = ["1/2/2026", "1/9/2026", "2/1/2026", "2/8/2026", "3/3/2026"];
    const { plan, questions } = await importCsv(buildFile(...dates));
    expect(plan.conventions.dateOrder).toBe("mdy");
    expect(questions).toEqual([]);
  });

  test.each([
    ["en-IE", "2026-02-01"],
    ["en-US", "2026-01-02"],
  ])("is asked when ambiguous, preselecting that of %s", async (languageTag, day) => {
    const context = await createTestContext({ languageTag });
    const { fillUps, questions } = await importCsv(buildFile("01/02/2026"), { context });
    expect(questions).toEqual(["dateOrder"]);
    expect(fillUps[0].date).toBe(`${day}T12:00:00`);
  });

  test("takes the user's answer", async () => {
    const { fillUps } = await importCsv(buildFile("01/02/2026"), {
      conventions: { dateOrder: "mdy" },
    });
    expect(fillUps[0].date).toBe("2026-01-02T12:00:00");
  });
});

describe("decimal separator", () => {
  test("is taken from another column", async () => {
    const { fillUps, questions } = await importCsv([HEADER, "2026-01-01;47.671;35,42;47.782"]);
    expect(fillUps).toMatchObject([{ odometerKm: 47_671, amount: 35.42, totalMilli: 47_782_000 }]);
    expect(questions).toEqual([]);
  });

  test("is taken from an amount that no tank would hold", async () => {
    expect((await importCsv([HEADER, "2026-01-01;1000;40,125;60"])).fillUps[0].amount).toBe(40.125);
  });

  test("is asked when no cell settles it", async () => {
    expect((await importCsv([HEADER, "2026-01-01;1000;35;47.782"])).questions).toEqual([
      "decimalSeparator",
    ]);
  });
});

describe("units", () => {
  test("are asked when the file states none", async () => {
    const { questions } = await importCsv([
      "Date;Odometer;Quantity;Total",
      "2026-01-01;1000;10;60",
    ]);
    expect(questions).toEqual(["distanceUnit", "volumeUnit"]);
  });

  test("in a row below the header win over the settings", async () => {
    const { fillUps } = await importCsv([
      "Date;Odometer;Quantity;Total",
      ";mi;UK gal;",
      "2026-01-01;1000;10;60",
    ]);
    expect(fillUps).toMatchObject([{ odometerKm: 1609.344, amount: expect.closeTo(45.4609) }]);
  });

  test("preselect the UK gallon in the UK", async () => {
    const context = await createTestContext({ languageTag: "en-GB" });
    const { plan } = await importCsv(["Date;Odometer;Gallons;Total", "2026-01-01;1000;10;60"], {
      context,
    });
    expect(plan.conventions.volumeUnit).toBe("ukGal");
  });
});

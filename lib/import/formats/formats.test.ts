import { importCsv } from "@/test/importCsv";
import {
  DRIVVO_FILE,
  FUELIO_FILE,
  FUELLY_FILE,
  FUELLY_SERVICES_FILE,
  SPRITMONITOR_FILE,
} from "@/test/importFiles";

test.each([
  ["fuelio", FUELIO_FILE],
  ["drivvo", DRIVVO_FILE],
  ["fuelly", FUELLY_FILE],
  ["fuelly", FUELLY_SERVICES_FILE],
  ["spritmonitor", SPRITMONITOR_FILE],
])("recognises %s", async (format, lines) => {
  expect((await importCsv(lines)).format).toBe(format);
});

describe("Fuelio", () => {
  test("creates the vehicle with both tanks", async () => {
    expect((await importCsv(FUELIO_FILE)).vehicles).toMatchObject([
      {
        name: "Panda",
        make: "Fiat",
        plate: "AB123CD",
        fuelType: "cng",
        tankCapacity: 12,
        secondFuelType: "petrol",
        secondTankCapacity: 35,
        startOdometerKm: 20_000,
      },
    ]);
  });

  test("puts each fill-up in its tank, with Price as the total", async () => {
    expect((await importCsv(FUELIO_FILE)).fillUps).toMatchObject([
      {
        date: "2026-03-01T09:00:00",
        tank: "petrol",
        amount: 30,
        totalMilli: 54_000,
        isFull: false,
      },
      { tank: "cng", amount: 11, totalMilli: 15_400, intervalKm: null },
      { tank: "cng", amount: 10, unitPrice: 1.4, intervalKm: 300, stationName: "Northgate" },
    ]);
  });

  test("maps localised categories by their id", async () => {
    const { services, expenses } = await importCsv(FUELIO_FILE);
    expect(services).toMatchObject([{ types: ["oilChange"], laborMilli: 80_000 }]);
    expect(expenses[0]).toMatchObject({ category: "toll", odometerKm: null, needsReview: false });
  });

  test("lists templates, income, the purchase and other sections as not imported", async () => {
    expect((await importCsv(FUELIO_FILE)).problems).toEqual([
      "19 template",
      "20 income",
      "21 purchase",
      "22 unusedSection",
    ]);
  });

  test("reads a log that was saved without the other sections", async () => {
    const { fillUps } = await importCsv([FUELIO_FILE[4], FUELIO_FILE[5], FUELIO_FILE[7]]);
    expect(fillUps).toMatchObject([
      { tank: "petrol", amount: 30 },
      { tank: "cng", totalMilli: 14_000 },
    ]);
  });
});

describe("Drivvo", () => {
  test("reads the second fuel of a row as its own fill-up", async () => {
    expect((await importCsv(DRIVVO_FILE)).fillUps.slice(2)).toEqual(
      expect.arrayContaining([
        expect.objectContaining({ tank: "lpg", odometerKm: 5900, amount: 40, isFull: true }),
        expect.objectContaining({ tank: "petrol", odometerKm: 5900, amount: 10, isFull: false }),
      ]),
    );
  });

  test("joins the items of a visit", async () => {
    expect((await importCsv(DRIVVO_FILE)).services).toMatchObject([
      {
        types: ["oilChange", "oilFilter"],
        parts: [
          { name: "Oil Change", costMilli: 48_000 },
          { name: "Oil Filter", costMilli: 12_500 },
        ],
        laborMilli: 60_000,
        workshop: "Corner Garage",
      },
    ]);
  });

  test("lists the income section as not imported", async () => {
    const { expenses, problems } = await importCsv(DRIVVO_FILE);
    expect(expenses).toMatchObject([{ category: "insurance", costMilli: 320_500 }]);
    expect(problems).toEqual(["17 unusedSection"]);
  });

  test("reads columns that were reordered by their names", async () => {
    const { services } = await importCsv([
      "##Service",
      "Type of service,Total cost,Odometer (km),Date",
      "Oil Change,48,5600,2026-05-12 12:00:00",
    ]);
    expect(services).toMatchObject([{ odometerKm: 5600, parts: [{ costMilli: 48_000 }] }]);
  });

  test("reads a language that it has no words for by position", async () => {
    const fuelHeaders = "Mafuta,Bei / L,Jumla,Kiasi,Tanki imejaa";
    const unusedFuels = ",0,0,0,Hapana,,0,0,0,Hapana";
    const { fillUps } = await importCsv([
      "##Refuelling",
      `Umbali (km),Tarehe,${fuelHeaders},${fuelHeaders},${fuelHeaders},Ufanisi,Kituo,Sababu,Maelezo`,
      `900,2026-05-10 08:00:00,Petroli,1.5,15,10,Hapana,${unusedFuels},,Bandari,,Safari`,
      `500,2026-05-01 08:00:00,Petroli,1.5,45,30,Ndiyo,${unusedFuels},,,,`,
    ]);
    expect(fillUps).toMatchObject([
      { odometerKm: 500, amount: 30, totalMilli: 45_000, isFull: true },
      { isFull: false, stationName: "Bandari", notes: "Safari" },
    ]);
  });

  test("reads the web export's vehicle names, escapes and litres under a gallon header", async () => {
    const { vehicles, fillUps } = await importCsv([
      "#Refueling",
      `"Vehicle Name",  ${DRIVVO_FILE[1].replaceAll("/ L", "/ gal")}`,
      `"%u0160koda",${DRIVVO_FILE[4]}`,
    ]);
    expect(vehicles).toMatchObject([{ name: "Škoda" }]);
    expect(fillUps).toMatchObject([{ amount: 30 }]);
  });
});

describe("Fuelly", () => {
  test("converts miles and gallons, and reads price as per unit", async () => {
    expect((await importCsv(FUELLY_FILE)).fillUps[1]).toMatchObject({
      date: "2026-04-10T12:00:00",
      amount: expect.closeTo(37.854),
      intervalKm: expect.closeTo(482.803),
      totalMilli: 31_990,
    });
  });

  test("inverts the partial flag", async () => {
    const { fillUps } = await importCsv(FUELLY_FILE);
    expect(fillUps.map(({ isFull }) => isFull)).toEqual([true, true, false]);
  });

  test("maps service codes, and keeps unknown ones as custom types", async () => {
    const { services, expenses, problems } = await importCsv(FUELLY_SERVICES_FILE);
    expect(services).toMatchObject([{ types: ["airFilter", "oilChange", "Wheel bearing"] }]);
    expect(expenses).toMatchObject([{ category: "wash", costMilli: 5500 }]);
    expect(problems).toEqual(["4 purchase"]);
  });
});

describe("Spritmonitor", () => {
  test("decodes fuels and fill-up types", async () => {
    expect((await importCsv(SPRITMONITOR_FILE)).fillUps).toMatchObject([
      { fuelType: "diesel", amount: 42.5, isFull: true },
      { isFull: false, totalMilli: 0 },
      { intervalKm: 900, intervalAmount: 54 },
      { isFull: true, missedPrevious: true, intervalKm: null },
    ]);
  });

  test("lists AdBlue and foreign currencies", async () => {
    expect((await importCsv(SPRITMONITOR_FILE)).problems).toEqual([
      "2 unsupportedFuel",
      "6 foreignCurrency",
    ]);
  });

  test("reads the costs file", async () => {
    const { expenses } = await importCsv([
      "Datum;Km-Stand;Kostenart;Kosten;Währung;Bemerkung",
      "14.03.2026;20500;Versicherung;320,50;EUR;",
    ]);
    expect(expenses).toMatchObject([{ category: "insurance", costMilli: 320_500 }]);
  });

  test("reads the English header", async () => {
    const header =
      "Date;Odometer;Trip;Quantity;Total price;Currency;Type;Tires;Roads;Driving style;Fuel;Note;Consumption";
    const { fillUps } = await importCsv([header, ...SPRITMONITOR_FILE.slice(1)]);
    expect(fillUps).toEqual((await importCsv(SPRITMONITOR_FILE)).fillUps);
  });
});

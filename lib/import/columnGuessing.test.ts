import { importCsv } from "@/test/importCsv";

test.each([
  [
    "Date,Odometer,FuelConsumed,Cost,FuelEconomy,IsFillToFull,MissedFuelUp",
    "1/13/2026,12000,40,60,7.1,True,False",
  ],
  ["Date,Mileage,Liters,PPL,Price", '13/01/2026,"12,000",40,150.0,60'],
  ["Date,Mileage,Litres,Pence per litre", "13/01/2026,12000,40,150.0"],
  ["Date,Odo,Mileage,Qty,Rate,Amount", "2026-01-13,12000,18.2,40,1.5,60"],
  ["Date,Trip km,Total km,Fuel (L),Cost/km,Fuel (€)", "2026-01-13,500,12000,40,0.12,60"],
  ["Date,KM,Mileage,Litres total,Amount", "2026-01-13,12000,18.2,40,60"],
  ["date,odometerKm,litresPumped,fullCost", "2026-01-13,12000,40,60"],
  ["Date,Odometer,Price/L,Total cost", "2026-01-13,12000,1.5,60"],
  ["Tag;Monat;Jahr;Kilometerstand;Liter;€/l;Preis", "13;1;26;12.000;40;1,50;60"],
  ["Fecha;Kilómetros;Litros;Precio;Importe", "13/01/2026;12000;40;1,5;60"],
  ["Date;Kilométrage;Quantité;Prix au litre;Montant", "13/01/2026;12000;40;1,5;60"],
  ["Дата;Пробег;Объём;Цена;Сумма", "13.01.2026;12000;40;1,5;60"],
])("guesses the columns of %s", async (...lines) => {
  expect((await importCsv(lines)).fillUps).toMatchObject([
    {
      date: "2026-01-13T12:00:00",
      odometerKm: 12_000,
      amount: 40,
      unitPrice: 1.5,
      totalMilli: 60_000,
      isFull: true,
    },
  ]);
});

describe("a lone price column", () => {
  const AMOUNTS = [8, 20, 11, 30, 5];
  const buildFile = (column, getPrice) => [
    `Date,Odometer,Litres,${column}`,
    ...AMOUNTS.map(
      (amount, index) => `2026-01-0${index + 1},${index + 1}00,${amount},${getPrice(amount)}`,
    ),
  ];

  test.each([
    ["Price", "assumedUnitPrice", () => 103.5],
    ["Cost", "assumedUnitPrice", () => 103.5],
    ["Price", "assumedTotal", (amount) => amount * 103.5],
  ])("named %s is reported as %s", async (column, cause, getPrice) => {
    const { fillUps, plan } = await importCsv(buildFile(column, getPrice));
    expect(fillUps[0].totalMilli).toBe(828_000);
    expect(plan.problems).toContainEqual({ line: null, cause, column });
  });
});

test("does not take trip distances for an odometer", async () => {
  const { fillUps } = await importCsv([
    "Date,Miles,Litres,Cost",
    "2026-01-01,310,40,60",
    "2026-01-08,290,41,61",
    "2026-01-15,305,42,62",
  ]);
  expect(fillUps.map(({ odometerKm }) => odometerKm)).toEqual([null, null, null]);
});

test("separates the services in a table of fill-ups", async () => {
  const { fillUps, services } = await importCsv([
    "Type,Date,Time,Vehicle,Odometer,Filled Up,Cost/Gallon,Gallons,Total Cost,Services",
    "Gas,2026-01-01,4:30 PM,Van,1000,Partial,$3.00,10,$30.00,",
    "Service,2026-01-05,9:00 AM,Van,1100,,,,$45.00,Engine Oil",
  ]);
  expect(fillUps).toMatchObject([
    { date: "2026-01-01T16:30:00", isFull: false, totalMilli: 30_000 },
  ]);
  expect(services).toMatchObject([{ types: ["oilChange"], laborMilli: 45_000 }]);
});

test("reads a table without fuel columns as costs", async () => {
  const { services, expenses } = await importCsv([
    "Date,Category,Amount",
    "2026-01-01,Brake pads,120",
    "2026-01-02,Parking,4",
  ]);
  expect(services).toMatchObject([{ types: ["brakeCheck"], laborMilli: 120_000 }]);
  expect(expenses).toMatchObject([{ category: "parking", costMilli: 4000 }]);
});

test("names the field that has no column", async () => {
  await expect(importCsv(["Date,A,B", "2026-01-01,1000,40"])).rejects.toThrow(
    "A column is needed for: Fuel amount",
  );
});

test("lists the columns that it leaves out", async () => {
  const { plan } = await importCsv([
    "Date,Odometer,Litres,Cost,Weather",
    "2026-01-01,1000,40,60,Rain",
  ]);
  expect(plan.problems).toEqual([{ line: null, cause: "unusedColumns", value: "Weather" }]);
});

test.each(["Cost type", "Cost category", "Cost title"])(
  "%p is not taken for the cost",
  async (heading) => {
    const { expenses } = await importCsv([`Date,${heading},Paid`, "2026-03-14,Insurance,320.50"]);
    expect(expenses).toMatchObject([{ category: "insurance", costMilli: 320_500 }]);
  },
);

import type { DispensedFuel } from "@/lib/fuel/fuelTypes";
import { type DistanceUnit, LITRES_PER_UNIT } from "@/lib/units/units";

import { isAffirmative } from "../cells/flags";
import { parseCodeCell, parseNumberCell } from "../cells/numbers";
import { findQuantityUnit, isVolumeUnit, type QuantityUnit } from "../cells/units";
import { guessColumns } from "../columnGuessing";
import type { CsvRow } from "../csvRows";
import { findColumn, hasColumns, reportUnusedSection, type Section } from "../sections";
import { getCell, type ImportSource, type SourceTable } from "../source";

const DISTANCE_UNITS: Record<number, DistanceUnit> = { 0: "km", 1: "mi" };
const FUEL_UNITS: Record<number, QuantityUnit> = { 0: "L", 1: "usGal", 2: "ukGal", 4: "kg" };
/** Keyed by the hundreds of a fuel code. Ethanol (3) and flex fuel (7) go in the petrol tank. */
const FUELS: Record<number, DispensedFuel> = {
  1: "petrol",
  2: "diesel",
  3: "petrol",
  4: "lpg",
  5: "cng",
  6: "electric",
  7: "petrol",
};
const ADBLUE_CODES = [216, 217];
/** The built-in categories, whose names in the file are localised. */
const COST_CATEGORIES: Record<number, string> = {
  1: "Service",
  2: "Maintenance",
  4: "Registration",
  5: "Parking",
  6: "Wash",
  7: "Toll",
  8: "Fine",
  31: "Insurance",
};

const decodeFuel = (cell: string) => FUELS[Math.floor(parseCodeCell(cell) / 100)];

function readVehicle(section: Section | undefined) {
  const getValue = (name: string) =>
    getCell(section?.rows.at(-1), section && findColumn(section, name));

  function readTank(tankNumber: number, unitColumn: string) {
    const unit = FUEL_UNITS[parseCodeCell(getValue(unitColumn))] ?? null;
    const capacity = parseNumberCell(getValue(`Tank${tankNumber}Capacity`), "point");
    return {
      unit,
      fuelType: decodeFuel(getValue(`Tank${tankNumber}Type`)),
      capacity: capacity ? capacity * (isVolumeUnit(unit) ? LITRES_PER_UNIT[unit] : 1) : null,
    };
  }

  const tanks = [readTank(1, "FuelUnit"), readTank(2, "FuelUnitTank2")];
  return {
    name: getValue("Name"),
    make: getValue("Make"),
    plate: getValue("Plate"),
    distanceUnit: DISTANCE_UNITS[parseCodeCell(getValue("DistUnit"))],
    tanks: parseCodeCell(getValue("TankCount")) === 2 ? tanks : tanks.slice(0, 1),
  };
}

function describeLog(log: Section, { tanks }: ReturnType<typeof readVehicle>): SourceTable {
  const { columns } = guessColumns(log);
  const tankColumn = findColumn(log, "TankNumber");
  const getTankIndex = (row: CsvRow) => (parseCodeCell(getCell(row, tankColumn)) === 2 ? 1 : 0);
  // The header of the volume column describes the first tank only.
  const units = [
    tanks[0]?.unit ?? findQuantityUnit(log.header[columns.amount ?? -1] ?? ""),
    tanks[1]?.unit,
  ];
  return {
    ...log,
    kind: "fuel",
    columns: {
      ...columns,
      total: findColumn(log, "Price"),
      unitPrice: findColumn(log, "VolumePrice"),
      amountUnit: tankColumn,
    },
    decoders: {
      amountUnit: (_, row) => units[getTankIndex(row)] ?? "",
      fuelType: (cell, row) =>
        ADBLUE_CODES.includes(parseCodeCell(cell))
          ? "AdBlue"
          : (decodeFuel(cell) ?? tanks[getTankIndex(row)]?.fuelType ?? ""),
    },
  };
}

function describeCosts(costs: Section, categories: Section | undefined): SourceTable {
  const idColumn = categories && findColumn(categories, "CostTypeID");
  const nameColumn = categories && findColumn(categories, "Name");
  const categoryNames = new Map(
    categories?.rows.map((row) => [
      parseCodeCell(getCell(row, idColumn)),
      getCell(row, nameColumn),
    ]),
  );
  const templateColumn = findColumn(costs, "isTemplate");
  return {
    ...costs,
    kind: "cost",
    columns: {
      title: findColumn(costs, "CostTitle"),
      date: findColumn(costs, "Date", "Data"),
      odometer: findColumn(costs, "Odo"),
      type: findColumn(costs, "CostTypeID"),
      notes: findColumn(costs, "Notes"),
      total: findColumn(costs, "Cost"),
      recordKind: findColumn(costs, "isIncome"),
    },
    decoderIndexes: [templateColumn],
    decoders: {
      type: (cell) =>
        COST_CATEGORIES[parseCodeCell(cell)] ?? categoryNames.get(parseCodeCell(cell)) ?? "",
      recordKind(cell, row) {
        if (isAffirmative(getCell(row, templateColumn))) return "template";
        return isAffirmative(cell) ? "income" : "";
      },
    },
  };
}

/** Sections are identified by their columns, so a log saved without its marker is recognised too. */
export function recognizeFuelio(sections: Section[]): ImportSource | null {
  const findSection = (...names: string[]) =>
    sections.find((section) => hasColumns(section, names));
  const log = findSection("Full", "Price", "latitude", "Missed");
  const costs = findSection("CostTitle", "CostTypeID");
  if (!log && !costs) return null;

  const vehicleSection = findSection("DistUnit", "FuelUnit");
  const categories = findSection("CostTypeID", "Name");
  const usedSections = [log, costs, vehicleSection, categories];
  const vehicle = readVehicle(vehicleSection);
  const tanks = vehicle.tanks.flatMap(({ fuelType, capacity }) =>
    fuelType ? [{ fuelType, capacity }] : [],
  );
  return {
    format: "fuelio",
    tables: [log && describeLog(log, vehicle), costs && describeCosts(costs, categories)].filter(
      (table) => table !== undefined,
    ),
    profiles: [{ ...vehicle, tanks }],
    distanceUnit: vehicle.distanceUnit,
    problems: sections
      .filter((section) => !usedSections.includes(section))
      .flatMap(reportUnusedSection),
  };
}

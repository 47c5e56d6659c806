import { findRecordKind } from "../cells/costNames";
import { isDateCell } from "../cells/dates";
import { toKeywords } from "../cells/keywords";
import { findDistanceUnit } from "../cells/units";
import { guessColumns, matchHeaders } from "../columnGuessing";
import { reportUnusedSection, type Section } from "../sections";
import {
  type Columns,
  type Decoders,
  getCell,
  getFieldHeader,
  type ImportSource,
  type SourceTable,
  type VehicleProfile,
} from "../source";

const REFUELLING_MARKER = /^(refuell?ing|(re)?abastecim|riforniment|tankowani|betankung|заправк)/;
const VEHICLE_MARKER = /^(vehic|veic|fahrzeug|pojazd|автомоб|транспорт)/;

// Indexes count from the odometer column, which the web export precedes with the vehicle's name.
const DATE_INDEX = 1;
/** A row has up to three fuels, each with these five columns. */
const FUEL_GROUP_INDEXES = [2, 7, 12] as const;
const FUEL_GROUP = { fuelType: 0, unitPrice: 1, total: 2, amount: 3, isFull: 4 };
const COST_COLUMNS = { total: 2, type: 3 };

/** The trailing columns by column count, for headers in a language that `matchHeaders` lacks. */
const TEXT_COLUMNS: Record<"fuel" | "service" | "expense", Record<number, Columns>> = {
  fuel: {
    21: { location: 18, notes: 20 },
    29: { location: 23, paymentMethod: 26, notes: 27 },
    30: { location: 24, paymentMethod: 26, notes: 28 },
  },
  service: {
    6: { location: 4, notes: 5 },
    9: { location: 4, notes: 7 },
    12: { location: 4, notes: 7, title: 8 },
  },
  expense: {
    7: { location: 4, notes: 6 },
    10: { location: 4, notes: 8 },
    13: { location: 4, notes: 8, title: 9 },
  },
};

const decodeEscapes = (cell: string) =>
  cell.replace(/%u([\da-f]{4})/gi, (_, code: string) => String.fromCharCode(parseInt(code, 16)));

const TEXT_DECODERS: Decoders = Object.fromEntries(
  ["vehicle", "fuelType", "type", "title", "location", "paymentMethod", "notes"].map((field) => [
    field,
    decodeEscapes,
  ]),
);

const isNonZero = (cell: string) => /[1-9]/.test(cell);

function shiftColumns(columns: Columns, offset: number): Columns {
  return Object.fromEntries(
    Object.entries(columns).map(([field, index]) => [field, index + offset]),
  );
}

/** The index of the odometer column, or undefined when the columns are not in Drivvo's order. */
function findOffset({ header, rows }: Section): number | undefined {
  return [0, 1].find(
    (offset) =>
      matchHeaders(header).date === offset + DATE_INDEX ||
      rows.slice(0, 10).some((row) => isDateCell(getCell(row, offset + DATE_INDEX))),
  );
}

/** The same volume header three times identifies the refuelling table in any language. */
function hasFuelGroups(section: Section): boolean {
  const offset = findOffset(section) ?? 0;
  const names = FUEL_GROUP_INDEXES.map(
    (index) => section.header[offset + index + FUEL_GROUP.amount],
  );
  return names.every((name) => name && name === names[0]);
}

function findSectionKind(section: Section) {
  if (hasFuelGroups(section)) return "fuel";
  // Drivvo's markers are single words, unlike a title such as "# Service history".
  if (section.name.includes(" ")) return null;
  if (REFUELLING_MARKER.test(toKeywords(section.name))) return "fuel";
  const kind = findRecordKind(section.name);
  return kind === "service" || kind === "expense" ? kind : null;
}

function splitFuelGroups(table: SourceTable & Section, offset: number): SourceTable[] {
  const groups = FUEL_GROUP_INDEXES.slice(0, hasFuelGroups(table) ? undefined : 1).map((index) =>
    shiftColumns(FUEL_GROUP, offset + index),
  );
  // An unused third fuel is never full, so its flag is the word for "no" in the file's language.
  const singleFuelRow = table.rows.find((row) => !isNonZero(getCell(row, groups[2]?.amount)));
  const noWord = getCell(singleFuelRow, groups[2]?.isFull).toLowerCase();
  const decodeFlag = (cell: string) =>
    String(cell !== "" && !cell.toLowerCase().startsWith(noWord));

  return groups.map((group, index) => ({
    ...table,
    rows: table.rows.filter((row) => index === 0 || isNonZero(getCell(row, group.amount))),
    columns: { ...table.columns, ...group },
    decoders: { ...TEXT_DECODERS, isFull: noWord === "" ? undefined : decodeFlag },
  }));
}

function describeSection(section: Section): SourceTable[] {
  const kind = findSectionKind(section);
  if (kind === null || section.rows.length === 0) return [];
  const offset = findOffset(section);
  if (offset === undefined)
    return [{ ...section, kind, columns: guessColumns(section).columns, decoders: TEXT_DECODERS }];

  const { location, paymentMethod, notes, title } = matchHeaders(section.header);
  const columnCount = section.header.findLastIndex((name) => name !== "") + 1 - offset;
  const textColumns =
    notes === undefined || location === undefined
      ? { location, notes, ...shiftColumns(TEXT_COLUMNS[kind][columnCount] ?? {}, offset) }
      : { location, notes, title, paymentMethod };
  const columns = {
    ...textColumns,
    vehicle: offset > 0 ? 0 : undefined,
    odometer: offset,
    date: offset + DATE_INDEX,
  };
  return kind === "fuel"
    ? splitFuelGroups({ ...section, kind, columns }, offset)
    : [
        {
          ...section,
          kind,
          columns: { ...columns, ...shiftColumns(COST_COLUMNS, offset) },
          decoders: TEXT_DECODERS,
        },
      ];
}

function readProfiles({ header, rows }: Section): VehicleProfile[] {
  const makeIndex = header.findIndex((name) => /^(manufacturer|make|marca)$/i.test(name));
  const plateIndex = header.findIndex((name) => /plate|placa/i.test(name));
  return rows.map((row) => ({
    name: decodeEscapes(getCell(row, 0)),
    make: decodeEscapes(getCell(row, makeIndex)),
    plate: decodeEscapes(getCell(row, plateIndex)),
  }));
}

/** The web export writes "gal" in its headers even when the values are litres. */
function isMetricWebExport(table: SourceTable): boolean {
  return (
    table.columns.vehicle !== undefined &&
    findDistanceUnit(getFieldHeader(table, "odometer")) === "km"
  );
}

export function recognizeDrivvo(sections: Section[]): ImportSource | null {
  const tables = sections.flatMap(describeSection);
  if (tables.length === 0) return null;

  const vehicles = sections.find(({ name }) => VEHICLE_MARKER.test(toKeywords(name)));
  return {
    format: "drivvo",
    tables,
    profiles: vehicles && readProfiles(vehicles),
    quantityUnit: tables.some(isMetricWebExport) ? null : undefined,
    problems: sections
      .filter((section) => section !== vehicles && findSectionKind(section) === null)
      .flatMap(reportUnusedSection),
  };
}

import type { DeviceLocale, UnitSettings } from "@/lib/settings/unitSettings";
import {
  DISTANCE_UNITS,
  type DistanceUnit,
  VOLUME_UNITS,
  type VolumeUnit,
} from "@/lib/units/units";

import { DATE_ORDERS, type DateOrder, parseDateCell } from "./cells/dates";
import { DECIMAL_SEPARATORS, type DecimalSeparator, findSeparatorEvidence } from "./cells/numbers";
import {
  findDistanceUnit,
  findQuantityUnit,
  getUnitSuffix,
  isVolumeUnit,
  type QuantityUnit,
} from "./cells/units";
import { countReversals, groupItems, rankByFrequency } from "./collections";
import {
  getDateText,
  getFieldHeader,
  getFieldText,
  type ImportSource,
  type SourceTable,
} from "./source";

/** How a file writes its values. */
export interface Conventions {
  dateOrder: DateOrder;
  decimalSeparator: DecimalSeparator;
  distanceUnit: DistanceUnit;
  volumeUnit: VolumeUnit;
}

/** The values that the file's evidence leaves open. With more than one, the user is asked. */
export type ConventionOptions = { [Name in keyof Conventions]: readonly Conventions[Name][] };

type NumberField = "amount" | "unitPrice" | "total" | "odometer" | "tripDistance";

const SEPARATOR_SAMPLE_COUNT = 500;
/** No tank takes this much, so an amount of "40,125" has a decimal comma. */
const MAX_PLAUSIBLE_AMOUNT = 2000;
const MAX_DATE_REVERSAL_RATIO = 0.1;

/** The orders that read the most dates, without those that scramble each vehicle's rows. */
function listDateOrders({ tables }: ImportSource): DateOrder[] {
  const cellsByVehicle = tables.flatMap((table) =>
    [...groupItems(table.rows, (row) => getFieldText(table, row, "vehicle")).values()].map((rows) =>
      rows.map((row) => getDateText(table, row)).filter((cell) => !/^\d{4}/.test(cell)),
    ),
  );
  const readings = DATE_ORDERS.map((order) => {
    const daysByVehicle = cellsByVehicle.map((cells) =>
      cells.flatMap((cell) => parseDateCell(cell, order)?.day ?? []),
    );
    const reversalCount = daysByVehicle.reduce((sum, days) => sum + countReversals(days), 0);
    return { order, days: daysByVehicle.flat(), reversalCount };
  });
  const maxDayCount = Math.max(...readings.map(({ days }) => days.length));
  const maxReversalCount = Math.max(1, maxDayCount * MAX_DATE_REVERSAL_RATIO);
  const candidates = readings.filter(({ days }) => days.length === maxDayCount);
  const sequential = candidates.filter(({ reversalCount }) => reversalCount <= maxReversalCount);
  const remaining = sequential.length > 0 ? sequential : candidates;
  const isUnanimous = new Set(remaining.map(({ days }) => days.join())).size === 1;
  return remaining.slice(0, isUnanimous ? 1 : undefined).map(({ order }) => order);
}

function listSeparatorEvidence(table: SourceTable, field: NumberField) {
  const maxValue = field === "amount" ? MAX_PLAUSIBLE_AMOUNT : Infinity;
  return table.rows
    .map((row) => getFieldText(table, row, field))
    .filter((cell) => cell.includes(".") || cell.includes(","))
    .slice(0, SEPARATOR_SAMPLE_COUNT)
    .map((cell) => findSeparatorEvidence(cell, maxValue));
}

/** The decimal separator that most of the unambiguous cells of a column use. */
export function findColumnSeparator(
  table: SourceTable,
  field: NumberField,
): DecimalSeparator | undefined {
  return rankByFrequency(listSeparatorEvidence(table, field)).find(
    (evidence) => evidence !== "ambiguous",
  );
}

function listDecimalSeparators({ tables }: ImportSource): readonly DecimalSeparator[] {
  const fields: NumberField[] = ["amount", "unitPrice", "total"];
  if (tables.some((table) => table.hasPreciseOdometer)) fields.push("odometer");
  const evidence = rankByFrequency(
    tables.flatMap((table) => fields.flatMap((field) => listSeparatorEvidence(table, field))),
  );
  const separator = evidence.find((value) => value !== "ambiguous");
  return separator === undefined && evidence.length > 0
    ? DECIMAL_SEPARATORS
    : [separator ?? "point"];
}

function listDistanceUnits({ tables, distanceUnit }: ImportSource): readonly DistanceUnit[] {
  const texts = tables.flatMap((table) => [
    getFieldHeader(table, "odometer"),
    ...table.rows.slice(0, 1).map((row) => getFieldText(table, row, "odometer")),
    getFieldHeader(table, "tripDistance"),
  ]);
  const unit = distanceUnit ?? texts.map(findDistanceUnit).find(Boolean);
  return unit ? [unit] : DISTANCE_UNITS;
}

/** The unit of fuel for the rows of `table` that state none themselves. */
export function findTableQuantityUnit(
  { quantityUnit }: ImportSource,
  table: SourceTable,
): QuantityUnit | null {
  if (quantityUnit !== undefined) return quantityUnit;
  return (
    findQuantityUnit(getFieldHeader(table, "amount")) ??
    findQuantityUnit(getFieldHeader(table, "unitPrice"))
  );
}

/** Empty when the file has no liquid fuel. */
function listVolumeUnits(source: ImportSource): readonly VolumeUnit[] {
  const units = source.tables
    .filter(({ kind }) => kind === "fuel")
    .flatMap((table) => {
      const tableUnit = findTableQuantityUnit(source, table);
      const texts = table.rows.map(
        (row) =>
          getFieldText(table, row, "amountUnit") ||
          getUnitSuffix(getFieldText(table, row, "amount")),
      );
      return [...new Set(texts)].map((text) => findQuantityUnit(text) ?? tableUnit);
    });
  if (units.includes(null)) return VOLUME_UNITS;
  return units.includes("gal") ? ["usGal", "ukGal"] : units.filter(isVolumeUnit).slice(0, 1);
}

export function listConventionOptions(source: ImportSource): ConventionOptions {
  return {
    dateOrder: listDateOrders(source),
    decimalSeparator: listDecimalSeparators(source),
    distanceUnit: listDistanceUnits(source),
    volumeUnit: listVolumeUnits(source),
  };
}

/** The conventions that the file does not settle. */
export function listOpenConventions(options: ConventionOptions): (keyof Conventions)[] {
  const names = ["dateOrder", "decimalSeparator", "distanceUnit", "volumeUnit"] as const;
  return names.filter((name) => options[name].length > 1);
}

function getLocaleDateOrder({ languageTag }: DeviceLocale): DateOrder {
  const format = new Intl.DateTimeFormat(languageTag, { calendar: "gregory", timeZone: "UTC" });
  const text = format.format(Date.UTC(2033, 10, 22));
  if (text.startsWith("2033")) return "ymd";
  return text.startsWith("11") ? "mdy" : "dmy";
}

/** For each convention, the first that the file allows of: the user's answer, the phone's default, any. */
export function resolveConventions(
  options: ConventionOptions,
  answers: Partial<Conventions>,
  { locale, settings }: { locale: DeviceLocale; settings: UnitSettings },
): Conventions {
  function selectValue<Name extends keyof Conventions>(
    name: Name,
    defaultValue: Conventions[Name],
    fallback?: Conventions[Name],
  ) {
    const allowed: readonly Conventions[Name][] = options[name];
    const preferences: (Conventions[Name] | undefined)[] = [
      answers[name],
      defaultValue,
      fallback,
      ...allowed,
    ];
    return (
      preferences.find((value) => value !== undefined && allowed.includes(value)) ?? defaultValue
    );
  }
  return {
    dateOrder: selectValue("dateOrder", getLocaleDateOrder(locale)),
    decimalSeparator: selectValue(
      "decimalSeparator",
      locale.decimalSeparator === "," ? "comma" : "point",
    ),
    distanceUnit: selectValue("distanceUnit", settings.distanceUnit),
    volumeUnit: selectValue(
      "volumeUnit",
      settings.volumeUnit,
      locale.regionCode === "GB" ? "ukGal" : "usGal",
    ),
  };
}

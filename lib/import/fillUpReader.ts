import { type DispensedFuel, getAmountUnit } from "@/lib/fuel/fuelTypes";
import { MAX_AMOUNT } from "@/lib/input/fieldSchemas";
import { toMilli } from "@/lib/units/money";

import { findFuelType } from "./cells/fuelNames";
import { toKeywords } from "./cells/keywords";
import { parseNumberCell } from "./cells/numbers";
import { findQuantityUnit, getUnitSuffix, type QuantityUnit } from "./cells/units";
import { findMedian, memoizeResults } from "./collections";
import type { Conventions } from "./conventions";
import type { CsvRow } from "./csvRows";
import { type FieldReader, type ReadOptions, SkippedRowError } from "./fieldReader";
import type { FileFillUp } from "./records";
import { type Field, getFieldHeader, getFieldText, type SourceTable } from "./source";

const DEFAULT_TIME = "12:00:00";
const PRICE_SAMPLE_ROW_COUNT = 100;
const MINOR_UNIT_HEADER = /\b(ppl|cpl|pence|cents?|ct|[pc] per|p$)|¢/;
/** Amount times unit price may differ from the total by this ratio through rounding alone. */
const ROUNDING_TOLERANCE = 0.01;
/** A larger difference is more than a discount explains, and is reported. */
const MISMATCH_TOLERANCE = 0.25;

const FUELS_BY_UNIT: Partial<Record<QuantityUnit, DispensedFuel>> = {
  kWh: "electric",
  kg: "cng",
  m3: "cng",
};

/** 100 when unit prices are in pence or cents, as the totals or else the header show; otherwise 1. */
function findPriceDivisor(table: SourceTable, { decimalSeparator }: Conventions): number {
  const ratios = table.rows.slice(0, PRICE_SAMPLE_ROW_COUNT).map((row) => {
    const getValue = (field: Field) =>
      parseNumberCell(getFieldText(table, row, field), decimalSeparator) ?? 0;
    return (getValue("amount") * getValue("unitPrice")) / getValue("total");
  });
  const ratio = findMedian(ratios.filter((value) => value > 0 && Number.isFinite(value)));
  const isMinorUnit =
    ratio === null
      ? MINOR_UNIT_HEADER.test(toKeywords(getFieldHeader(table, "unitPrice")))
      : Math.abs(ratio / 100 - 1) < MISMATCH_TOLERANCE;
  return isMinorUnit ? 100 : 1;
}

/** Any two of amount, unit price and total give the third. With all three, amount and total are kept. */
function createFuelCostReader(table: SourceTable, fields: FieldReader, options: ReadOptions) {
  const readAmount = fields.createNumberReader("amount");
  const readUnitPrice = fields.createNumberReader("unitPrice");
  const readTotal = fields.createNumberReader("total");
  const priceDivisor = findPriceDivisor(table, options.conventions);
  const minorUnit = 10 ** -options.currencyDecimals;

  return (row: CsvRow) => {
    const total = readTotal(row);
    const statedPrice = readUnitPrice(row);
    const statedAmount = readAmount(row);
    const isDerivable = [total, statedPrice, statedAmount].filter(Boolean).length === 2;
    if (statedAmount === null) fields.checkMissingNumber(row, "amount", { isDerivable });
    if (statedPrice === null) fields.checkMissingNumber(row, "unitPrice", { isDerivable });
    if (total === null) fields.checkMissingNumber(row, "total", { isDerivable });

    const unitPrice = (statedPrice ?? 0) / priceDivisor;
    const amount = statedAmount || (total && unitPrice ? total / unitPrice : 0);
    if (amount === 0 || amount > MAX_AMOUNT) throw new SkippedRowError({ cause: "missingAmount" });

    if (total === null) {
      if (unitPrice === 0) fields.reportProblem(row, "missingCost", "total");
      return {
        amount,
        unitPrice,
        totalMilli: toMilli(amount * unitPrice, options.currencyDecimals),
      };
    }
    const difference = Math.abs(amount * unitPrice - total);
    if (unitPrice > 0 && difference > total * MISMATCH_TOLERANCE)
      fields.reportProblem(row, "costMismatch", "total");
    const isConsistent = difference <= Math.max(total * ROUNDING_TOLERANCE, minorUnit);
    return {
      amount,
      unitPrice: isConsistent ? unitPrice : total / amount,
      totalMilli: toMilli(total),
    };
  };
}

/** Returns the function that reads a row of `table` as a fill-up, or throws SkippedRowError. */
export function createFillUpReader(
  table: SourceTable,
  fields: FieldReader,
  options: ReadOptions & { tableUnit: QuantityUnit | null },
) {
  const { tableUnit, conventions } = options;
  const readCost = createFuelCostReader(table, fields, options);
  const readOdometerKm = fields.createDistanceReader("odometer");
  const readTripKm = fields.createDistanceReader("tripDistance");
  // Each fallback is the value that cannot produce a wrong efficiency.
  const readIsFull = fields.createFlagReader("isFull", false);
  const readIsPartial = fields.createFlagReader("isPartial", true);
  const readMissedPrevious = fields.createFlagReader("missedPrevious", true);
  const readNeedsReview = fields.createFlagReader("needsReview", true);
  const parseFuelType = memoizeResults(findFuelType);
  const parseUnit = memoizeResults(findQuantityUnit);

  function readUnit(row: CsvRow, fuelType: DispensedFuel | null): FileFillUp["unit"] {
    const rowUnit = parseUnit(
      fields.getText(row, "amountUnit") || getUnitSuffix(fields.getText(row, "amount")),
    );
    // A header in kg or kWh does not describe the liquid fuel of a second tank.
    const isLiquid = fuelType !== null && getAmountUnit(fuelType, "kg") === "L";
    const headerUnit = isLiquid && tableUnit && FUELS_BY_UNIT[tableUnit] ? null : tableUnit;
    const unit = rowUnit ?? headerUnit ?? conventions.volumeUnit;
    if (unit !== "gal") return unit;
    return conventions.volumeUnit === "ukGal" ? "ukGal" : "usGal";
  }

  return (row: CsvRow): FileFillUp => {
    const { day, time } = fields.readDate(row);
    const fuelName = fields.getText(row, "fuelType");
    const fuelType = parseFuelType(fuelName);
    if (fuelType === "unsupported")
      throw new SkippedRowError({ cause: "unsupportedFuel", value: fuelName });
    const unit = readUnit(row, fuelType);
    const { amount, unitPrice, totalMilli } = readCost(row);
    return {
      kind: "fuel",
      line: row.line,
      vehicleName: fields.readText(row, "vehicle") ?? "",
      vehicleModel: fields.getText(row, "model"),
      date: `${day}T${time ?? DEFAULT_TIME}`,
      odometerKm: readOdometerKm(row),
      needsReview: readNeedsReview(row),
      tripKm: readTripKm(row),
      fuelType: fuelType ?? FUELS_BY_UNIT[unit] ?? null,
      amount,
      unit,
      unitPrice,
      totalMilli,
      isFull: readIsFull(row) && !readIsPartial(row),
      missedPrevious: readMissedPrevious(row),
      stationName: fields.readText(row, "location"),
      paymentMethod: fields.readText(row, "paymentMethod"),
      notes: fields.readText(row, "notes"),
    };
  };
}

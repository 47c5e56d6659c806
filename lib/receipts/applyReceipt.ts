import type { LocalDateTime } from "@/lib/dates/localDate";
import type { CostCalculator } from "@/lib/fuel/costFields";
import { listFieldsBySource, SCANNABLE_FIELDS, type ScannableField } from "@/lib/fuel/fieldSources";
import type { FuelFormValues } from "@/lib/fuel/fuelForm";
import type { Codecs } from "@/lib/input/codecs";
import { toMilli } from "@/lib/units/money";
import { type AmountUnit, LITRES_PER_UNIT, type VolumeUnit } from "@/lib/units/units";

import type { ReceiptFields, ReceiptUnit } from "./receiptFields";

/** Where drivers count in imperial gallons although pumps do not. */
const LITRE_PUMP_REGIONS = ["GB", "IE", "CA"];

/** The text of each form field that a receipt fills. */
export type ScannedTexts = Partial<Record<ScannableField, string>>;

interface FormContext {
  codecs: Codecs;
  amountUnit: AmountUnit;
  volumeUnit: VolumeUnit;
  regionCode: string | null;
  /** Supplies the time of day for a receipt that prints none. */
  formDate: LocalDateTime;
}

/** True when the receipt's amount cannot be converted, such as kWh for a petrol tank. */
export function isUnitMismatch(receiptUnit: ReceiptUnit | null, amountUnit: AmountUnit): boolean {
  return receiptUnit !== null && (receiptUnit === "gal" ? "L" : receiptUnit) !== amountUnit;
}

function getStoredUnitsPerPrintedUnit(
  receiptUnit: ReceiptUnit | null,
  { amountUnit, volumeUnit, regionCode }: FormContext,
): number {
  if (amountUnit !== "L" || receiptUnit === "L") return 1;
  const pumpUnit = LITRE_PUMP_REGIONS.includes(regionCode ?? "") ? "L" : volumeUnit;
  return LITRES_PER_UNIT[receiptUnit === "gal" && pumpUnit === "L" ? "usGal" : pumpUnit];
}

/** Converts `receipt` to the user's units. The form calculates the price from the other two. */
export function getScannedTexts(receipt: ReceiptFields, context: FormContext): ScannedTexts {
  const { codecs, amountUnit, formDate } = context;
  const { total, amount, unitPrice, date, time } = receipt;
  const texts: ScannedTexts = {};
  if (date) texts.date = time ? `${date}T${time}:00` : date + formDate.slice(date.length);
  if (total) texts.totalMilli = codecs.money.formatText(toMilli(total));
  if (isUnitMismatch(receipt.amountUnit, amountUnit)) return texts;

  const factor = getStoredUnitsPerPrintedUnit(receipt.amountUnit, context);
  if (amount) texts.amount = codecs.getAmountCodec(amountUnit).formatText(amount * factor);
  if (unitPrice && !(amount && total))
    texts.unitPrice = codecs.getUnitPriceCodec(amountUnit).formatText(unitPrice / factor);
  return texts;
}

/** `values` with `texts` filled in and marked for confirmation. */
export function applyScannedTexts(
  calculator: CostCalculator,
  values: FuelFormValues,
  texts: ScannedTexts,
): FuelFormValues {
  let result = values;
  for (const field of SCANNABLE_FIELDS) {
    const text = texts[field];
    if (text === undefined) continue;
    result = {
      ...result,
      ...(field === "date" ? { date: text } : calculator.editField(result, field, text)),
      fieldSources: { ...result.fieldSources, [field]: "scanned" },
      hasScan: true,
    };
  }
  return result;
}

/** The fields entered by the user that `texts` would change, directly or by recalculation. */
export function listConflicts(
  calculator: CostCalculator,
  values: FuelFormValues,
  texts: ScannedTexts,
): ScannableField[] {
  const scannedValues = applyScannedTexts(calculator, values, texts);
  return listFieldsBySource(values, "entered").filter((field) => {
    if (field === "date") return values.date.slice(0, -3) !== scannedValues.date.slice(0, -3);
    const { parseText } = calculator.getCodec(values, field);
    return values[field] !== "" && parseText(values[field]) !== parseText(scannedValues[field]);
  });
}

/** The part of `texts` that changes nothing that the user entered. */
export function omitConflicts(
  calculator: CostCalculator,
  values: FuelFormValues,
  texts: ScannedTexts,
): ScannedTexts {
  return SCANNABLE_FIELDS.reduce<ScannedTexts>((keptTexts, field) => {
    const extendedTexts = { ...keptTexts, [field]: texts[field] };
    return listConflicts(calculator, values, extendedTexts).length > 0 ? keptTexts : extendedTexts;
  }, {});
}

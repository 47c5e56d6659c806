import { z } from "zod";

import type { LocalDateTime } from "@/lib/dates/localDate";
import type { Localization } from "@/lib/format/localization";
import { type Codecs, preserveStoredValue } from "@/lib/input/codecs";
import {
  createFieldSchemas,
  MAX_AMOUNT,
  MAX_DISTANCE_KM,
  MAX_MONEY_MILLI,
  MAX_NOTE_LENGTH,
} from "@/lib/input/fieldSchemas";
import { type PhotoInput, toPhotoInput } from "@/lib/photos/photoInput";
import type { AmountUnit } from "@/lib/units/units";

import { type CostFieldOrder, type CostTexts, createCostCalculator } from "./costFields";
import { createFieldSources, type FieldSources, listFieldsBySource } from "./fieldSources";
import { DISPENSED_FUELS, type DispensedFuel } from "./fuelTypes";

/** What a new fill-up takes over from the previous one. */
export interface FuelSuggestion {
  fuelType: DispensedFuel;
  isFull: boolean;
  paymentMethodId: string | null;
  stationName: string | null;
  stationId: string | null;
  unitPrice: number | null;
}

/** A fill-up in stored units. */
export interface FuelEntryInput extends FuelSuggestion {
  vehicleId: string;
  date: LocalDateTime;
  odometerKm: number;
  amount: number;
  unitPrice: number;
  totalMilli: number;
  missedPrevious: boolean;
  notes: string | null;
  receipt: PhotoInput | null;
  ocrConfirmed: boolean;
}

interface StoredFuelEntry extends Omit<FuelEntryInput, "odometerKm" | "receipt"> {
  odometerKm: number | null;
  receiptPath: string | null;
}

export type FuelFormValues = z.input<ReturnType<typeof createFuelFormSchema>>;

interface FuelFormContext {
  costTexts: CostTexts;
  amountUnit: AmountUnit;
  stored: StoredFuelEntry | null;
}

export function createFuelFormSchema(
  localization: Localization,
  { costTexts, amountUnit, stored }: FuelFormContext,
) {
  const { translate, codecs } = localization;
  const fields = createFieldSchemas(translate);
  const calculator = createCostCalculator(localization, amountUnit, stored);

  return z
    .object({
      vehicleId: z.string(),
      fuelType: z.enum(DISPENSED_FUELS),
      date: z.string(),
      odometerKm: fields.createRequiredNumber(
        preserveStoredValue(codecs.distance, stored?.odometerKm),
        { max: MAX_DISTANCE_KM },
        translate("odometer.required"),
      ),
      amount: fields.createRequiredNumber(
        calculator.getCodec(costTexts, "amount"),
        { max: MAX_AMOUNT, isPositive: true },
        translate("fuel.form.amountRequired"),
      ),
      unitPrice: fields.createRequiredNumber(
        calculator.getCodec(costTexts, "unitPrice"),
        { max: Number.MAX_VALUE },
        translate("fuel.form.costRequired"),
      ),
      totalMilli: fields.createRequiredNumber(
        calculator.getCodec(costTexts, "totalMilli"),
        { max: MAX_MONEY_MILLI },
        translate("fuel.form.costRequired"),
      ),
      costFieldOrder: z.custom<CostFieldOrder>(),
      isFull: z.boolean(),
      missedPrevious: z.boolean(),
      paymentMethodId: z.string().nullable(),
      stationName: z.string().nullable(),
      stationId: z.string().nullable(),
      notes: fields.createOptionalText(MAX_NOTE_LENGTH),
      receipt: z.custom<PhotoInput | null>(),
      fieldSources: z.custom<FieldSources>(),
      hasScan: z.boolean(),
    })
    .transform(({ costFieldOrder, fieldSources, hasScan, ...input }): FuelEntryInput => ({
      ...input,
      ocrConfirmed:
        hasScan && listFieldsBySource({ fieldSources, costFieldOrder }, "scanned").length === 0,
    }));
}

export function getNewFuelFormValues(
  codecs: Codecs,
  amountUnit: AmountUnit,
  initial: FuelSuggestion & Pick<FuelEntryInput, "vehicleId" | "date">,
): FuelFormValues {
  return {
    ...initial,
    odometerKm: "",
    amount: "",
    unitPrice: codecs.getUnitPriceCodec(amountUnit).formatText(initial.unitPrice),
    totalMilli: "",
    // With a suggested price, either the amount or the total completes the fill-up.
    costFieldOrder: ["unitPrice", "amount", "totalMilli"],
    missedPrevious: false,
    notes: "",
    receipt: null,
    fieldSources: createFieldSources("suggested"),
    hasScan: false,
  };
}

export function getStoredFuelFormValues(
  codecs: Codecs,
  amountUnit: AmountUnit,
  stored: StoredFuelEntry,
): FuelFormValues {
  return {
    ...stored,
    odometerKm: codecs.distance.formatText(stored.odometerKm),
    amount: codecs.getAmountCodec(amountUnit).formatText(stored.amount),
    unitPrice: codecs.getUnitPriceCodec(amountUnit).formatText(stored.unitPrice),
    totalMilli: codecs.money.formatText(stored.totalMilli),
    // Correcting the price or the total does not change the amount, and so not the efficiency.
    costFieldOrder: ["amount", "totalMilli", "unitPrice"],
    notes: stored.notes ?? "",
    receipt: toPhotoInput(stored.receiptPath),
    fieldSources: createFieldSources("entered"),
    hasScan: stored.ocrConfirmed,
  };
}

import { z } from "zod";

import type { Localization } from "@/lib/format/localization";
import { preserveStoredValue } from "@/lib/input/codecs";
import {
  createFieldSchemas,
  MAX_DISTANCE_KM,
  MAX_MONEY_MILLI,
  MAX_NOTE_LENGTH,
} from "@/lib/input/fieldSchemas";
import type { PhotoInput } from "@/lib/photos/photoInput";

import { EXPENSE_CATEGORIES } from "./expenseCategories";

export type ExpenseInput = z.output<ReturnType<typeof createExpenseFormSchema>>;

export function createExpenseFormSchema(
  { translate, codecs }: Localization,
  stored: { odometerKm: number | null; costMilli: number } | null,
) {
  const fields = createFieldSchemas(translate);
  return z.object({
    vehicleId: z.string(),
    date: z.string(),
    category: z.enum(EXPENSE_CATEGORIES),
    costMilli: fields.createRequiredNumber(
      preserveStoredValue(codecs.money, stored?.costMilli),
      { max: MAX_MONEY_MILLI },
      translate("expenses.costRequired"),
    ),
    odometerKm: fields.createOptionalNumber(
      preserveStoredValue(codecs.distance, stored?.odometerKm),
      { max: MAX_DISTANCE_KM },
    ),
    notes: fields.createOptionalText(MAX_NOTE_LENGTH),
    photo: z.custom<PhotoInput | null>(),
  });
}

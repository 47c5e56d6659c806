import { z } from "zod";

import type { Localization } from "@/lib/format/localization";
import { preserveStoredValue } from "@/lib/input/codecs";
import { createFieldSchemas, MAX_DISTANCE_KM } from "@/lib/input/fieldSchemas";

const MAX_MONTHS = 240;

export type ReminderInput = z.output<ReturnType<typeof createReminderFormSchema>>;

export function createReminderFormSchema(
  { translate, codecs }: Localization,
  stored: { everyKm: number | null; startOdometerKm: number } | null,
) {
  const fields = createFieldSchemas(translate);
  return z
    .object({
      vehicleIds: z.array(z.string()).min(1, translate("reminders.form.vehicleRequired")),
      type: z.string().min(1, translate("reminders.form.typeRequired")),
      everyKm: fields.createOptionalNumber(preserveStoredValue(codecs.distance, stored?.everyKm), {
        max: MAX_DISTANCE_KM,
        isPositive: true,
      }),
      everyMonths: fields
        .createOptionalNumber(codecs.count, { max: MAX_MONTHS, isPositive: true })
        .refine(
          (months) => months === null || Number.isInteger(months),
          translate("reminders.form.wholeMonths"),
        ),
      lastDate: z.string().nullable(),
      lastOdometerKm: fields.createOptionalNumber(
        preserveStoredValue(codecs.distance, stored?.startOdometerKm),
        { max: MAX_DISTANCE_KM },
      ),
    })
    .refine(({ everyKm, everyMonths }) => everyKm !== null || everyMonths !== null, {
      path: ["everyKm"],
      message: translate("reminders.form.intervalRequired"),
    });
}

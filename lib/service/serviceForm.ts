import { z } from "zod";

import type { Localization } from "@/lib/format/localization";
import { type Codecs, preserveStoredValue } from "@/lib/input/codecs";
import {
  createFieldSchemas,
  MAX_DISTANCE_KM,
  MAX_MONEY_MILLI,
  MAX_NOTE_LENGTH,
} from "@/lib/input/fieldSchemas";
import type { PhotoInput } from "@/lib/photos/photoInput";

export interface Part {
  name: string;
  costMilli: number;
}

interface StoredService {
  odometerKm: number | null;
  laborMilli: number;
  parts: Part[];
}

export type ServiceFormValues = z.input<ReturnType<typeof createServiceFormSchema>>;
export type ServiceInput = z.output<ReturnType<typeof createServiceFormSchema>>;

export function createServiceFormSchema(
  { translate, codecs }: Localization,
  stored: StoredService | null,
) {
  const fields = createFieldSchemas(translate);
  const storedCosts = stored
    ? [stored.laborMilli, ...stored.parts.map((part) => part.costMilli)]
    : [];
  const cost = fields
    .createOptionalNumber(storedCosts.reduce(preserveStoredValue, codecs.money), {
      max: MAX_MONEY_MILLI,
    })
    .transform((costMilli) => costMilli ?? 0);
  const part = z
    .object({ name: fields.createOptionalText(), costMilli: cost })
    .refine(({ name, costMilli }) => name !== null || costMilli === 0, {
      path: ["name"],
      message: translate("service.form.partNameRequired"),
    });

  return z.object({
    vehicleId: z.string(),
    date: z.string(),
    types: z.array(z.string()).min(1, translate("service.form.typeRequired")),
    odometerKm: fields
      .createOptionalNumber(preserveStoredValue(codecs.distance, stored?.odometerKm), {
        max: MAX_DISTANCE_KM,
      })
      // An imported service may have come without a reading.
      .refine(
        (odometerKm) => odometerKm !== null || stored?.odometerKm === null,
        translate("odometer.required"),
      ),
    // A row that was left empty is dropped.
    parts: z
      .array(part)
      .transform((rows): Part[] =>
        rows.flatMap(({ name, costMilli }) => (name === null ? [] : { name, costMilli })),
      ),
    laborMilli: cost,
    workshop: fields.createOptionalText(),
    invoice: z.custom<PhotoInput | null>(),
    notes: fields.createOptionalText(MAX_NOTE_LENGTH),
  });
}

/** The running total of the form. Text that is not a number counts as zero. */
export function sumServiceForm(
  { laborMilli, parts }: Pick<ServiceFormValues, "laborMilli" | "parts">,
  codecs: Codecs,
): number {
  return [laborMilli, ...parts.map((part) => part.costMilli)].reduce(
    (sum, text) => sum + (codecs.money.parseText(text) ?? 0),
    0,
  );
}

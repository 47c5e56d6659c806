import { z } from "zod";

import { addMonths, type LocalDate } from "@/lib/dates/localDate";
import { createFieldSchemas } from "@/lib/input/fieldSchemas";
import type { PhotoInput } from "@/lib/photos/photoInput";
import type { Translate } from "@/locales";

import { DOCUMENT_TYPES } from "./documentTypes";

export const MAX_DOCUMENT_PHOTO_COUNT = 10;
const RENEWAL_MONTHS = 12;

export type DocumentInput = z.output<ReturnType<typeof createDocumentFormSchema>>;

export function createDocumentFormSchema(translate: Translate) {
  const fields = createFieldSchemas(translate);
  return z.object({
    type: z.enum(DOCUMENT_TYPES),
    vehicleId: z.string().nullable(),
    name: fields.createOptionalText(),
    number: fields.createOptionalText(),
    expiryDate: z.string().nullable(),
    photos: z.custom<PhotoInput[]>(),
  });
}

/** A year after `expiryDate`, or after `today` when the document has already expired. */
export function suggestRenewedExpiry(expiryDate: LocalDate, today: LocalDate): LocalDate {
  return addMonths(expiryDate > today ? expiryDate : today, RENEWAL_MONTHS);
}

import { z } from "zod";

import type { Translate } from "@/locales";

import type { NumberCodec } from "./codecs";

export const MAX_NAME_LENGTH = 80;
export const MAX_NOTE_LENGTH = 2000;
export const MAX_DISTANCE_KM = 10_000_000;
export const MAX_AMOUNT = 100_000;
export const MAX_MONEY_MILLI = 1e14;

interface NumberLimits {
  /** In the stored unit. */
  max: number;
  isPositive?: boolean;
}

/** Zod schemas that turn a field's text into its stored value, with translated errors. */
export function createFieldSchemas(translate: Translate) {
  const createText = (maxLength: number) =>
    z.string().trim().max(maxLength, translate("common.validation.tooLong", { maxLength }));

  function createOptionalNumber(codec: NumberCodec, { max, isPositive = false }: NumberLimits) {
    const inRange = z.number().max(max, translate("common.validation.tooLarge"));
    return z
      .string()
      .trim()
      .refine(
        (text) => text === "" || codec.parseText(text) !== null,
        translate("common.validation.notNumber"),
      )
      .transform((text) => codec.parseText(text))
      .pipe(
        (isPositive
          ? inRange.positive(translate("common.validation.notPositive"))
          : inRange
        ).nullable(),
      );
  }

  return {
    createRequiredText: (emptyMessage: string) => createText(MAX_NAME_LENGTH).min(1, emptyMessage),
    /** Empty text becomes null. */
    createOptionalText: (maxLength = MAX_NAME_LENGTH) =>
      createText(maxLength).transform((text) => text || null),
    /** Empty text becomes null. */
    createOptionalNumber,
    createRequiredNumber: (codec: NumberCodec, limits: NumberLimits, emptyMessage: string) =>
      createOptionalNumber(codec, limits).pipe(z.number(emptyMessage)),
  };
}

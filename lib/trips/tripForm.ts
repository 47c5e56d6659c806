import { z } from "zod";

import type { Localization } from "@/lib/format/localization";
import { type Codecs, type NumberCodec, preserveStoredValue } from "@/lib/input/codecs";
import { createFieldSchemas, MAX_NOTE_LENGTH } from "@/lib/input/fieldSchemas";
import { parseNumber } from "@/lib/input/parseNumber";

import { TRIP_PURPOSES } from "./trip";

const MS_PER_MINUTE = 60_000;
const MAX_TRIP_DISTANCE_KM = 50_000;
const MAX_TRIP_DURATION_MS = 366 * 24 * 60 * MS_PER_MINUTE;

/** Typed in minutes, stored in milliseconds. */
const durationCodec: NumberCodec = {
  parseText(text) {
    const minutes = parseNumber(text, [".", ","]);
    return minutes === null ? null : Math.round(minutes * MS_PER_MINUTE);
  },
  formatText: (durationMs) =>
    durationMs ? String(Math.max(1, Math.round(durationMs / MS_PER_MINUTE))) : "",
};

type TripFormSchema = ReturnType<typeof createTripFormSchema>;
export type TripInput = z.output<TripFormSchema>;

/** `stored` holds the unrounded figures with which the form opened. */
export function createTripFormSchema(
  { translate, codecs }: Localization,
  stored: { distanceKm: number; durationMs: number | null },
) {
  const fields = createFieldSchemas(translate);
  return z.object({
    vehicleId: z.string(),
    date: z.string(),
    purpose: z.enum(TRIP_PURPOSES),
    distanceKm: fields.createRequiredNumber(
      preserveStoredValue(codecs.distance, stored.distanceKm || null),
      { max: MAX_TRIP_DISTANCE_KM, isPositive: true },
      translate("trips.form.distanceRequired"),
    ),
    durationMs: fields.createOptionalNumber(preserveStoredValue(durationCodec, stored.durationMs), {
      max: MAX_TRIP_DURATION_MS,
    }),
    origin: fields.createOptionalText(),
    destination: fields.createOptionalText(),
    note: fields.createOptionalText(MAX_NOTE_LENGTH),
  });
}

/** A distance of zero gives an empty field. */
export function getTripFormValues(codecs: Codecs, trip: TripInput): z.input<TripFormSchema> {
  return {
    vehicleId: trip.vehicleId,
    date: trip.date,
    purpose: trip.purpose,
    distanceKm: codecs.distance.formatText(trip.distanceKm || null),
    durationMs: durationCodec.formatText(trip.durationMs),
    origin: trip.origin ?? "",
    destination: trip.destination ?? "",
    note: trip.note ?? "",
  };
}

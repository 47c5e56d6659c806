import { z } from "zod";

import { mileageRatesSchema } from "@/lib/trips/mileageClaim";
import { EFFICIENCY_FORMATS } from "@/lib/units/efficiency";
import { DISTANCE_UNITS, VOLUME_UNITS } from "@/lib/units/units";
import { weatherSchema } from "@/lib/weather/weather";

import { type DeviceLocale, getDefaultUnitSettings } from "./unitSettings";

export const APPEARANCES = ["system", "light", "dark"] as const;

/** A field added after a release needs a default, so that older stored settings still parse. */
export const settingsSchema = z.object({
  distanceUnit: z.enum(DISTANCE_UNITS),
  volumeUnit: z.enum(VOLUME_UNITS),
  efficiencyFormat: z.enum(EFFICIENCY_FORMATS),
  currency: z.string().regex(/^[A-Z]{3}$/),
  lastBackupDate: z.iso.date().nullable().default(null),
  backupDismissedDate: z.iso.date().nullable().default(null),
  appearance: z.enum(APPEARANCES).default("system"),
  riderName: z.string().nullable().default(null),
  talkMode: z.enum(["hold", "toggle"]).default("hold"),
  isGuidanceMuted: z.boolean().default(false),
  mileageRates: mileageRatesSchema.nullable().default(null),
  lastWeather: weatherSchema.nullable().default(null),
  isWeatherOfferDismissed: z.boolean().default(false),
  hasCompletedFirstRun: z.boolean().default(false),
});

export type Settings = z.infer<typeof settingsSchema>;

export function getDefaultSettings(locale: DeviceLocale): Settings {
  return settingsSchema.parse(getDefaultUnitSettings(locale));
}

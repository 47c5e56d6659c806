import { z } from "zod";

import type { LocalDate } from "@/lib/dates/localDate";
import type { Localization } from "@/lib/format/localization";
import { type Codecs, preserveStoredValue } from "@/lib/input/codecs";
import { createFieldSchemas, MAX_DISTANCE_KM } from "@/lib/input/fieldSchemas";

import { getTaxYearStart, type MileageRates } from "./mileageClaim";

const MAX_RATE_PER_KM = 1_000_000;

/** By region, where the tax year is not the calendar year. */
const TAX_YEAR_STARTS: Record<string, string> = {
  AU: "07-01",
  BD: "07-01",
  GB: "04-06",
  IN: "04-01",
  NZ: "04-01",
  PK: "07-01",
  ZA: "03-01",
};

export type MileageRatesFormValues = ReturnType<typeof getMileageRatesFormValues>;

export function getMileageRatesFormValues(
  codecs: Codecs,
  stored: MileageRates | null,
  { today, regionCode }: { today: LocalDate; regionCode: string | null },
) {
  const tier = stored?.secondTier;
  return {
    rate: codecs.distanceRate.formatText(stored?.ratePerKm),
    hasSecondTier: Boolean(tier),
    secondRate: codecs.distanceRate.formatText(tier?.ratePerKm),
    threshold: codecs.distance.formatText(tier?.thresholdKm),
    taxYearStartDate: getTaxYearStart(
      today,
      tier?.taxYearStart ?? TAX_YEAR_STARTS[regionCode ?? ""],
    ),
  };
}

export function createMileageRatesSchema(
  { translate, codecs }: Localization,
  stored: MileageRates | null,
) {
  const { createRequiredNumber } = createFieldSchemas(translate);
  const createRate = (storedRate: number | undefined) =>
    createRequiredNumber(
      preserveStoredValue(codecs.distanceRate, storedRate),
      { max: MAX_RATE_PER_KM },
      translate("mileage.rates.rateRequired"),
    );
  const rate = createRate(stored?.ratePerKm);

  const tiers = z.discriminatedUnion("hasSecondTier", [
    z.object({ hasSecondTier: z.literal(false), rate }),
    z.object({
      hasSecondTier: z.literal(true),
      rate,
      secondRate: createRate(stored?.secondTier?.ratePerKm),
      threshold: createRequiredNumber(
        preserveStoredValue(codecs.distance, stored?.secondTier?.thresholdKm),
        { max: MAX_DISTANCE_KM, isPositive: true },
        translate("trips.form.distanceRequired"),
      ),
      taxYearStartDate: z.string(),
    }),
  ]);
  return z
    .preprocess((values: MileageRatesFormValues) => values, tiers)
    .transform((values): MileageRates => ({
      ratePerKm: values.rate,
      secondTier: values.hasSecondTier
        ? {
            ratePerKm: values.secondRate,
            thresholdKm: values.threshold,
            taxYearStart: values.taxYearStartDate.slice(5),
          }
        : null,
    }));
}

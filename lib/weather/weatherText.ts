import { countDaysBetween, type LocalDate } from "@/lib/dates/localDate";
import type { Localization } from "@/lib/format/localization";
import type { Translate } from "@/locales";

import type { Weather } from "./weather";

const FAHRENHEIT_REGIONS = "US AS BS BZ GU KY MP PR PW VI".split(" ");
const EPOCH_DATE = "1970-01-01";

/** Such as "Frost · 2°C typical for January". */
export function formatWeather(
  { translate, formatter }: Localization,
  { condition, temperatureC, date }: Weather,
  regionCode: string | null,
): string {
  const usesFahrenheit = FAHRENHEIT_REGIONS.includes(regionCode ?? "");
  // Adding zero turns -0, which would be printed with its sign, into 0.
  const degrees = Math.round(usesFahrenheit ? temperatureC * 1.8 + 32 : temperatureC) + 0;
  return translate("weather.summary", {
    condition: translate(`weather.conditions.${condition}`),
    temperature: translate(usesFahrenheit ? "weather.fahrenheit" : "weather.celsius", {
      degrees: formatter.formatNumber(degrees),
    }),
    month: formatter.formatMonth(date),
  });
}

/** Cycles through the tips for `condition`, one a day. */
export function getDailyTip(
  translate: Translate,
  condition: Weather["condition"],
  audience: "driver" | "rider",
  today: LocalDate,
): string | undefined {
  const tips = translate(`weather.tips.${audience}.${condition}`, { returnObjects: true });
  return tips[countDaysBetween(EPOCH_DATE, today) % tips.length];
}

import { countDaysBetween, type LocalDate } from "@/lib/dates/localDate";
import type { Localization } from "@/lib/format/localization";
import type { AmountUnit } from "@/lib/units/units";

import { MAX_PRICE_AGE_DAYS, type PriceReport } from "./prices";

/** Such as "per L". */
export function formatPriceUnit({ translate, formatter }: Localization, unit: AmountUnit): string {
  return translate("stations.price.perUnit", { unit: formatter.getAmountUnitLabel(unit) });
}

/** Such as "reported today" or "you paid 6 days ago". */
export function formatReportAge(
  { translate, formatter }: Localization,
  { source, date }: PriceReport,
  today: LocalDate,
): string {
  const count = Math.max(countDaysBetween(date, today), 0);
  const age =
    count > MAX_PRICE_AGE_DAYS
      ? formatter.formatShortDate(date, today)
      : translate("stations.price.age", { count });
  return translate(`stations.price.${source}Age`, { age });
}

/** Such as "Today, 9:41" or "2 Jan, 17:05". */
export function formatReportTime(
  { translate, formatter }: Localization,
  { date }: PriceReport,
  today: LocalDate,
): string {
  const day = date.startsWith(today)
    ? translate("common.today")
    : formatter.formatShortDate(date, today);
  return translate("stations.price.time", { day, time: formatter.formatTime(date) });
}

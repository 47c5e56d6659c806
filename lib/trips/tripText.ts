import type { Localization } from "@/lib/format/localization";
import { NO_VALUE } from "@/lib/format/numberFormatter";
import type { Translate } from "@/locales";

import type { TripEstimate } from "./estimate";
import type { TripPurpose } from "./trip";

interface TripNames {
  origin: string | null;
  destination: string | null;
  purpose: TripPurpose;
}

export function formatTripTitle(
  translate: Translate,
  { origin, destination, purpose }: TripNames,
): string {
  if (origin && destination) return translate("trips.name.both", { origin, destination });
  if (destination) return translate("trips.name.destination", { destination });
  if (origin) return translate("trips.name.origin", { origin });
  return translate(`trips.name.${purpose}`);
}

/** "1 h 5 min". */
export function formatDuration(
  { translate, formatter }: Localization,
  durationMs: number | null,
): string {
  if (!durationMs) return NO_VALUE;
  const totalMinutes = Math.max(1, Math.round(durationMs / 60_000));
  const hours = formatter.formatNumber(Math.floor(totalMinutes / 60));
  const minutes = formatter.formatNumber(totalMinutes % 60);
  return totalMinutes < 60
    ? translate("trips.duration.minutes", { minutes })
    : translate("trips.duration.hours", { hours, minutes });
}

/** "24:08", or "1:24:08" from the first hour. */
export function formatElapsedTime({ formatter }: Localization, durationMs: number): string {
  const totalSeconds = Math.floor(durationMs / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const minutesAndSeconds = [Math.floor(totalSeconds / 60) % 60, totalSeconds % 60]
    .map((value) => formatter.formatNumber(value).padStart(2, formatter.formatNumber(0)))
    .join(":");
  return hours > 0 ? `${formatter.formatNumber(hours)}:${minutesAndSeconds}` : minutesAndSeconds;
}

/** The labelled fuel and cost figures of `estimate`. */
export function listEstimateStats(
  { translate, formatter }: Localization,
  { estimatedFuel, estimatedCostMilli }: TripEstimate,
) {
  const amounts = estimatedFuel.map(({ amount, amountUnit }) =>
    formatter.formatAmount(amount, amountUnit),
  );
  return [
    { label: translate("trips.stats.fuel"), value: amounts.join(" + ") || NO_VALUE },
    {
      label: translate("trips.stats.cost"),
      value: estimatedCostMilli === null ? NO_VALUE : formatter.formatMoney(estimatedCostMilli),
    },
  ];
}

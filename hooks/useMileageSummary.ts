import { getMileageSummary } from "@/commands/mileageClaims";
import type { TripFilter } from "@/db/trips";

import { useDatabaseQuery } from "./useDatabaseQuery";
import { useLocalization } from "./useLocalization";
import { useSettings } from "./useSettings";

const ZERO_RATES = { ratePerKm: 0, secondTier: null };

export type MileageSummary = ReturnType<typeof getMileageSummary>;

/** The claim's totals at the remembered rates. Before a rate is set, its amount is zero. */
export function useMileageSummary(filter: TripFilter) {
  const { formatter } = useLocalization();
  const settings = useSettings();
  const rates = settings.mileageRates ?? ZERO_RATES;
  return useDatabaseQuery(["mileageSummary", filter, settings], (database) =>
    getMileageSummary({ database, settings, formatter }, { filter, rates }),
  );
}

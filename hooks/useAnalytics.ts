import {
  getFirstRecordedMonth,
  getTotals,
  listFleetFigures,
  listScopeMonths,
} from "@/db/analytics";
import { getCosts } from "@/db/costs";
import { listEfficiencyDrops } from "@/db/efficiencyDrop";
import type { Scope } from "@/db/filters";
import { listFuelPoints } from "@/db/fuelPoints";
import { countReportRecords } from "@/db/reports";
import { type PeriodChoice, resolvePeriod, resolvePreviousPeriod } from "@/lib/dates/periodChoice";

import { useDatabaseQuery } from "./useDatabaseQuery";
import { useSettings } from "./useSettings";
import { useToday } from "./useToday";

export type Analytics = NonNullable<ReturnType<typeof useAnalytics>["data"]>;

export function useAnalytics(vehicleId: string | null, periodChoice: PeriodChoice) {
  const today = useToday();
  const settings = useSettings();
  return useDatabaseQuery(["analytics", vehicleId, periodChoice, today, settings], (database) => {
    const scope = { vehicleId, period: resolvePeriod(periodChoice, today) };
    const previousPeriod = resolvePreviousPeriod(periodChoice, today);
    return {
      totals: getTotals(database, scope),
      previousPeriod,
      previousTotals: previousPeriod && getTotals(database, { vehicleId, period: previousPeriod }),
      months: listScopeMonths(database, scope, today),
      firstRecordedMonth: getFirstRecordedMonth(database, vehicleId, today),
      fuelPoints: listFuelPoints(database, scope),
      drops: vehicleId === null ? [] : listEfficiencyDrops(database, vehicleId, settings),
    };
  });
}

export function useFleetFigures(periodChoice: PeriodChoice) {
  const period = resolvePeriod(periodChoice, useToday());
  return useDatabaseQuery(["fleetFigures", period], (database) =>
    listFleetFigures(database, period),
  );
}

export function useReportSummary(scope: Scope) {
  return useDatabaseQuery(["reportSummary", scope], (database) => ({
    counts: countReportRecords(database, scope),
    costs: getCosts(database, scope),
  }));
}

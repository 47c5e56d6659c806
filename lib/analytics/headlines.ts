import { sumAllCosts, sumRunningCosts } from "@/lib/costs/costs";
import type { Localization } from "@/lib/format/localization";
import { NO_VALUE } from "@/lib/format/numberFormatter";
import type { UnitSettings } from "@/lib/settings/unitSettings";
import { convertEfficiency, getEfficiencyUnit, isLowerBetter } from "@/lib/units/efficiency";

import { type FuelEfficiency, getFuelGroupKey, type Totals } from "./analytics";

export interface Headline {
  label: string;
  value: string;
  /** Relative to the previous period. Null when there is nothing to compare with. */
  change: number | null;
  /** Null for a figure where neither direction is better. */
  isLowerBetter: boolean | null;
}

function computeChange(current: number | null, previous: number | null | undefined): number | null {
  return current !== null && previous ? current / previous - 1 : null;
}

export function computeCostPerKm({
  costs,
  distanceKm,
}: Pick<Totals, "costs" | "distanceKm">): number | null {
  return distanceKm > 0 ? sumRunningCosts(costs) / distanceKm : null;
}

/** Spend, distance and cost per distance. */
export function buildCostHeadlines(
  totals: Totals,
  previous: Totals | null,
  { translate, formatter }: Localization,
): Headline[] {
  const { costs, distanceKm } = totals;
  return [
    {
      label: translate("analytics.spend"),
      value: formatter.formatMoney(sumAllCosts(costs)),
      change: computeChange(sumAllCosts(costs), previous && sumAllCosts(previous.costs)),
      isLowerBetter: null,
    },
    {
      label: translate("analytics.distance"),
      value: distanceKm > 0 ? formatter.formatDistance(distanceKm) : NO_VALUE,
      change: computeChange(distanceKm || null, previous?.distanceKm),
      isLowerBetter: null,
    },
    {
      label: translate("units.perUnit", { unit: formatter.distanceUnitLabel }),
      value: formatter.formatCostPerDistance(sumRunningCosts(costs), distanceKm),
      change: computeChange(computeCostPerKm(totals), previous && computeCostPerKm(previous)),
      isLowerBetter: true,
    },
  ];
}

export function buildEfficiencyHeadline(
  efficiency: FuelEfficiency | undefined,
  previous: Totals | null,
  { translate, formatter }: Localization,
  settings: UnitSettings,
): Headline {
  if (!efficiency)
    return {
      label: translate("analytics.efficiency"),
      value: NO_VALUE,
      change: null,
      isLowerBetter: null,
    };
  const unit = getEfficiencyUnit(efficiency.amountUnit, settings);
  const previousEfficiency = previous?.efficiencies.find(
    (other) => getFuelGroupKey(other) === getFuelGroupKey(efficiency),
  );
  return {
    label: translate("vehicles.detail.averageOfFuel", {
      fuel: translate(`fuel.types.${efficiency.tank}`),
    }),
    value: formatter.formatEfficiency(efficiency),
    change: computeChange(
      convertEfficiency(efficiency, unit),
      previousEfficiency && convertEfficiency(previousEfficiency, unit),
    ),
    isLowerBetter: isLowerBetter(unit),
  };
}

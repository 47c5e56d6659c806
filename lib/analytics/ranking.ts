import { type Costs, sumAllCosts, sumRunningCosts } from "@/lib/costs/costs";
import type { Formatter } from "@/lib/format/localization";
import { NO_VALUE } from "@/lib/format/numberFormatter";
import type { Efficiency } from "@/lib/units/efficiency";

import { computeCostPerKm } from "./headlines";

export const RANKING_METRICS = ["costPerDistance", "spend", "distance", "efficiency"] as const;
export type RankingMetric = (typeof RANKING_METRICS)[number];

export interface VehicleFigures {
  costs: Costs;
  distanceKm: number;
  /** Of the main tank. */
  efficiency: Efficiency | null;
}

interface Measure {
  /** Only measures of one group are compared. */
  group: string;
  magnitude: number;
  valueText: string;
}

const UNMEASURED: Measure = { group: NO_VALUE, magnitude: 0, valueText: NO_VALUE };

function measureVehicle(
  figures: VehicleFigures,
  metric: RankingMetric,
  formatter: Formatter,
): Measure {
  const { costs, distanceKm, efficiency } = figures;
  switch (metric) {
    case "spend":
      return {
        group: "",
        magnitude: sumAllCosts(costs),
        valueText: formatter.formatMoney(sumAllCosts(costs)),
      };
    case "distance":
      return distanceKm > 0
        ? { group: "", magnitude: distanceKm, valueText: formatter.formatDistance(distanceKm) }
        : UNMEASURED;
    case "costPerDistance": {
      const magnitude = computeCostPerKm(figures);
      return magnitude === null
        ? UNMEASURED
        : {
            group: "",
            magnitude,
            valueText: formatter.formatCostPerDistance(sumRunningCosts(costs), distanceKm),
          };
    }
    case "efficiency":
      if (!efficiency) return UNMEASURED;
      return {
        group: formatter.formatEfficiencyUnit({ ...efficiency, isEstimate: false }),
        magnitude: efficiency.amount / efficiency.distanceKm,
        valueText: formatter.formatEfficiency(efficiency),
      };
  }
}

export interface RankedVehicle<Figures> extends Measure {
  figures: Figures;
  /** From 1 within the group. Null for a vehicle without the figure. */
  rank: number | null;
  /** The magnitude relative to the largest in the group. */
  share: number;
}

/** Ranks from the highest cost, distance or consumption down. Vehicles without the figure come last. */
export function rankVehicles<Figures extends VehicleFigures>(
  vehicles: readonly Figures[],
  metric: RankingMetric,
  formatter: Formatter,
): RankedVehicle<Figures>[] {
  const measured = vehicles
    .map((figures) => ({ figures, ...measureVehicle(figures, metric, formatter) }))
    .sort((first, second) => second.magnitude - first.magnitude);
  const listMembers = (group: string) => measured.filter((row) => row.group === group);

  const rankedGroups = [...new Set(measured.map(({ group }) => group))]
    .filter((group) => group !== UNMEASURED.group)
    .map(listMembers)
    .sort((first, second) => second.length - first.length);
  return [
    ...rankedGroups.flatMap((members) =>
      members.map((row, index) => ({
        ...row,
        rank: index + 1,
        share: row.magnitude / (members[0]?.magnitude || 1),
      })),
    ),
    ...listMembers(UNMEASURED.group).map((row) => ({ ...row, rank: null, share: 0 })),
  ];
}

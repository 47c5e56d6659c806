import { useState } from "react";

import { ChipSelect, EmptyState, Notice, Text } from "@/components/ui/primitives";
import type { EfficiencyDrop } from "@/db/efficiencyDrop";
import type { Analytics } from "@/hooks/useAnalytics";
import { useLocalization } from "@/hooks/useLocalization";
import { useSettings } from "@/hooks/useSettings";
import { type FuelGroup, getFuelGroupKey } from "@/lib/analytics/analytics";
import { buildCostHeadlines, buildEfficiencyHeadline } from "@/lib/analytics/headlines";
import { buildEfficiencySeries, buildPriceSeries } from "@/lib/analytics/series";
import { sumAllCosts } from "@/lib/costs/costs";
import { describePeriod } from "@/lib/dates/periodChoice";
import { joinDetails } from "@/lib/text/joinDetails";

import { BreakdownChart } from "./BreakdownChart";
import { ChartCard } from "./ChartCard";
import { HeadlineGrid } from "./HeadlineGrid";
import { LineChart } from "./LineChart";
import { SpendChart } from "./SpendChart";

function DropNotice({ drop: { tank, recent, average, decline } }: { drop: EfficiencyDrop }) {
  const { translate, formatter } = useLocalization();
  return (
    <Notice
      tone="warning"
      icon="trending-down"
      title={translate("analytics.drop.title", {
        percent: formatter.formatPercent(decline),
        fuel: translate(`fuel.types.${tank}`),
      })}
      message={translate("analytics.drop.message", {
        context: tank,
        recent: formatter.formatEfficiency(recent),
        average: formatter.formatEfficiency(average),
      })}
    />
  );
}

/** The figures and charts of one scope. With several fuels, chips select the one that is charted. */
export function Overview({ analytics }: { analytics: Analytics }) {
  const localization = useLocalization();
  const { translate, formatter } = localization;
  const settings = useSettings();
  const [pressedKey, setPressedKey] = useState("");
  const { totals, previousTotals, previousPeriod, months, fuelPoints, drops } = analytics;
  const totalMilli = sumAllCosts(totals.costs);

  if (totalMilli === 0 && fuelPoints.length === 0 && totals.distanceKm === 0) {
    return (
      <EmptyState
        size="screen"
        icon="chart-line"
        title={translate("analytics.emptyTitle")}
        message={translate("analytics.emptyMessage")}
      />
    );
  }

  const groups = new Map<string, FuelGroup>(
    [...totals.efficiencies, ...fuelPoints].map((item) => [getFuelGroupKey(item), item]),
  );
  const [defaultKey = ""] = groups.keys();
  const groupKey = groups.has(pressedKey) ? pressedKey : defaultKey;
  const group = groups.get(groupKey);
  const isInGroup = (item: FuelGroup) => getFuelGroupKey(item) === groupKey;
  const points = fuelPoints.filter(isInGroup);
  const efficiencySeries = buildEfficiencySeries(points, formatter, settings);

  const headlines = [
    ...buildCostHeadlines(totals, previousTotals, localization),
    buildEfficiencyHeadline(
      totals.efficiencies.find(isInGroup),
      previousTotals,
      localization,
      settings,
    ),
  ];
  const footnotes = [translate("analytics.includes", { unit: formatter.distanceUnitLabel })];
  if (previousPeriod && headlines.some(({ change }) => change !== null)) {
    footnotes.push(
      translate("analytics.comparedWith", { period: describePeriod(previousPeriod, localization) }),
    );
  }

  return (
    <>
      <HeadlineGrid headlines={headlines} footnote={footnotes.join(" ")} />
      {drops.map((drop) => (
        <DropNotice key={drop.tank} drop={drop} />
      ))}
      {groups.size > 1 && (
        <ChipSelect
          label={translate("fuel.form.fuelType")}
          options={[...groups].map(([value, { tank, amountUnit }]) => ({
            value,
            label: joinDetails(
              translate(`fuel.types.${tank}`),
              tank === "cng" && formatter.getAmountUnitLabel(amountUnit),
            ),
          }))}
          value={groupKey}
          onChange={setPressedKey}
        />
      )}
      {group && (
        <ChartCard
          title={translate("analytics.efficiency")}
          detail={formatter.formatEfficiencyUnit({ ...group, isEstimate: false })}
        >
          {efficiencySeries.length > 0 ? (
            <LineChart points={efficiencySeries} />
          ) : (
            <Text color="onSurfaceVariant">
              {translate("analytics.noEfficiency", { context: group.tank })}
            </Text>
          )}
        </ChartCard>
      )}
      {totalMilli > 0 && (
        <SpendChart months={months} firstRecordedMonth={analytics.firstRecordedMonth} />
      )}
      {totalMilli > 0 && <BreakdownChart costs={totals.costs} />}
      {group && (
        <ChartCard
          title={translate("analytics.pricePaid")}
          detail={joinDetails(
            translate(`fuel.types.${group.tank}`),
            `${formatter.currencySymbol}/${formatter.getAmountUnitLabel(group.amountUnit)}`,
          )}
        >
          <LineChart points={buildPriceSeries(points, formatter, settings)} />
        </ChartCard>
      )}
    </>
  );
}

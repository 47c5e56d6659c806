import { Rect } from "@shopify/react-native-skia";
import { useState } from "react";
import { CartesianChart, StackedBar } from "victory-native";

import { Text } from "@/components/ui/primitives";
import { CATEGORY_COLORS } from "@/constants/theme";
import { useLocalization } from "@/hooks/useLocalization";
import { useTheme } from "@/hooks/useTheme";
import {
  buildSpendBars,
  computeMonthlyAverageMilli,
  getMonthsPerBar,
} from "@/lib/analytics/spendBars";
import {
  buildCosts,
  COST_CATEGORIES,
  type Costs,
  type MonthlyCosts,
  sumAllCosts,
} from "@/lib/costs/costs";
import type { LocalMonth } from "@/lib/dates/localDate";
import { joinDetails } from "@/lib/text/joinDetails";
import { fromMilli } from "@/lib/units/money";

import { ChartCard } from "./ChartCard";
import { ColumnChart, useValueAxis } from "./ColumnChart";

const TOP_CORNERS = { topLeft: 6, topRight: 6 };
/** With fewer bars, each keeps the width that it would have among this many. */
const MIN_BAR_SLOTS = 6;

interface SpendChartProps {
  months: MonthlyCosts[];
  firstRecordedMonth: LocalMonth;
}

export function SpendChart({ months, firstRecordedMonth }: SpendChartProps) {
  const { translate, formatter } = useLocalization();
  const { colors } = useTheme();
  const axisProps = useValueAxis();
  const [pressedIndex, setPressedIndex] = useState<number | null>(null);
  const bars = buildSpendBars(months, formatter);
  const selectedIndex = Math.min(pressedIndex ?? Infinity, bars.length - 1);
  const selectedBar = bars[selectedIndex];
  const maxTotal = fromMilli(Math.max(...bars.map(({ costs }) => sumAllCosts(costs))));

  const describeCosts = (costs: Costs) =>
    joinDetails(
      ...COST_CATEGORIES.map(
        (category) =>
          costs[category] > 0 &&
          `${translate(`analytics.categories.${category}`)} ${formatter.formatMoney(costs[category])}`,
      ),
    );

  return (
    <ChartCard
      title={translate(
        getMonthsPerBar(months.length) === 1 ? "analytics.monthlySpend" : "analytics.spendOverTime",
      )}
      detail={translate("analytics.perMonth", {
        amount: formatter.formatWholeMoney(computeMonthlyAverageMilli(months, firstRecordedMonth)),
      })}
    >
      <ColumnChart
        columns={bars.map(({ axisLabel, costs, dateText }) => ({
          axisLabel,
          text: joinDetails(formatter.formatMoney(sumAllCosts(costs)), dateText),
        }))}
        selectedIndex={selectedIndex}
        onSelect={setPressedIndex}
      >
        {(onChartBoundsChange) => (
          <CartesianChart
            {...axisProps}
            data={bars.map(({ costs }, index) => ({
              index,
              ...buildCosts((category) => fromMilli(costs[category])),
            }))}
            xKey="index"
            yKeys={[...COST_CATEGORIES]}
            domain={{ x: [-0.5, bars.length - 0.5], y: [0, maxTotal || 1] }}
            onChartBoundsChange={onChartBoundsChange}
          >
            {({ points, chartBounds, xScale }) => (
              <>
                <Rect
                  x={xScale(selectedIndex - 0.5)}
                  y={chartBounds.top}
                  width={xScale(1) - xScale(0)}
                  height={chartBounds.bottom - chartBounds.top}
                  color={colors.onSurface}
                  opacity={0.05}
                />
                <StackedBar
                  chartBounds={chartBounds}
                  points={COST_CATEGORIES.map((category) => points[category])}
                  colors={COST_CATEGORIES.map((category) => colors[CATEGORY_COLORS[category]])}
                  barWidth={
                    (0.56 * (chartBounds.right - chartBounds.left)) /
                    Math.max(bars.length, MIN_BAR_SLOTS)
                  }
                  barOptions={({ isEnd }) => ({ roundedCorners: isEnd ? TOP_CORNERS : undefined })}
                />
              </>
            )}
          </CartesianChart>
        )}
      </ColumnChart>
      <Text variant="caption" color="onSurfaceVariant" align="center">
        {(selectedBar && describeCosts(selectedBar.costs)) || translate("analytics.noSpend")}
      </Text>
    </ChartCard>
  );
}

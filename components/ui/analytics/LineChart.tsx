import { useState } from "react";
import { Area, CartesianChart, Line, Scatter } from "victory-native";

import { useTheme } from "@/hooks/useTheme";
import { getValueRange, type SeriesPoint } from "@/lib/analytics/series";
import { joinDetails } from "@/lib/text/joinDetails";

import { ColumnChart, useValueAxis } from "./ColumnChart";

/** `points` is not empty. The newest is selected until the user picks another. */
export function LineChart({ points }: { points: SeriesPoint[] }) {
  const { colors } = useTheme();
  const axisProps = useValueAxis();
  const [pressedIndex, setPressedIndex] = useState<number | null>(null);
  const selectedIndex = Math.min(pressedIndex ?? Infinity, points.length - 1);

  return (
    <ColumnChart
      columns={points.map(({ axisLabel, valueText, dateText }) => ({
        axisLabel,
        text: joinDetails(valueText, dateText),
      }))}
      selectedIndex={selectedIndex}
      onSelect={setPressedIndex}
    >
      {(onChartBoundsChange) => (
        <CartesianChart
          {...axisProps}
          data={points.map(({ value }, index) => ({ index, value }))}
          xKey="index"
          yKeys={["value"]}
          domain={{ x: [-0.5, points.length - 0.5], y: getValueRange(points) }}
          onChartBoundsChange={onChartBoundsChange}
        >
          {({ points: { value: positions }, chartBounds }) => {
            const selection = positions.slice(selectedIndex, selectedIndex + 1);
            return (
              <>
                <Area
                  points={positions}
                  y0={chartBounds.bottom}
                  curveType="monotoneX"
                  color={colors.brand}
                  opacity={0.12}
                />
                <Line
                  points={positions}
                  curveType="monotoneX"
                  color={colors.brand}
                  strokeWidth={2.5}
                  strokeCap="round"
                />
                <Scatter points={selection} radius={7.5} color={colors.cardBackground} />
                <Scatter points={selection} radius={5} color={colors.brand} />
              </>
            );
          }}
        </CartesianChart>
      )}
    </ColumnChart>
  );
}

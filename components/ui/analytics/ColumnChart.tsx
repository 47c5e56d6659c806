import { DashPathEffect, useFont } from "@shopify/react-native-skia";
import { type ReactNode, useState } from "react";
import { Pressable, View } from "react-native";
import type { ChartBounds } from "victory-native";

import { Row, Text } from "@/components/ui/primitives";
import { FONT_ASSETS } from "@/constants/fonts";
import { spacing, typography } from "@/constants/theme";
import { useLocalization } from "@/hooks/useLocalization";
import { defineStyles, useTheme } from "@/hooks/useTheme";

const PLOT_HEIGHT = 132;
const TOOLTIP_HEIGHT = 28;
const LABEL_CHARACTER_WIDTH = 8;

/** The props that give a victory CartesianChart the app's value axis. */
export function useValueAxis() {
  const { formatter } = useLocalization();
  const { colors } = useTheme();
  return {
    padding: { top: spacing.sm, bottom: spacing.sm },
    xAxis: { lineWidth: 0 },
    yAxis: [
      {
        font: useFont(FONT_ASSETS.Nunito_600SemiBold, typography.overline.fontSize),
        tickCount: 3,
        labelColor: colors.onSurfaceVariant,
        labelOffset: spacing.sm,
        lineColor: colors.outline,
        lineWidth: 1,
        linePathEffect: <DashPathEffect intervals={[4, 4]} />,
        formatYLabel: (value: number) => formatter.formatNumber(value, 0, 3),
      },
    ],
  };
}

interface ColumnChartProps {
  /** `text` is the column's value in words, for its tooltip and for screen readers. */
  columns: { axisLabel: string; text: string }[];
  selectedIndex: number;
  onSelect: (index: number) => void;
  /** Renders the chart, with one evenly spaced column per entry of `columns`. */
  children: (onChartBoundsChange: (bounds: ChartBounds) => void) => ReactNode;
}

/**
 * Adds labels, a tooltip and a press target per column to a chart. Victory's own press handling
 * ignores a quick tap, and a canvas is invisible to screen readers.
 */
export function ColumnChart({ columns, selectedIndex, onSelect, children }: ColumnChartProps) {
  const styles = useStyles();
  const [{ left, right }, setBounds] = useState({ left: 0, right: 0 });
  const columnWidth = (right - left) / columns.length;
  const labelWidth =
    LABEL_CHARACTER_WIDTH * Math.max(...columns.map(({ axisLabel }) => axisLabel.length + 1));
  const labelStep = Math.ceil(labelWidth / columnWidth);

  return (
    <View>
      <Row aria-live="polite" style={styles.tooltipRow}>
        <View style={{ flexGrow: selectedIndex + 0.5 }} />
        <Text variant="badge" color="screenBackground" style={styles.tooltip}>
          {columns[selectedIndex]?.text}
        </Text>
        <View style={{ flexGrow: columns.length - selectedIndex - 0.5 }} />
      </Row>
      <View style={styles.plot}>
        {children(setBounds)}
        <View style={[styles.targets, { left }]}>
          {columns.map(({ text }, index) => (
            <Pressable
              key={index}
              role="button"
              aria-label={text}
              onPress={() => onSelect(index)}
              style={styles.target}
            />
          ))}
        </View>
      </View>
      <View aria-hidden style={styles.labels}>
        {columns.map(
          ({ axisLabel }, index) =>
            (columns.length - 1 - index) % labelStep === Math.floor((labelStep - 1) / 2) && (
              <Text
                key={index}
                variant="caption"
                color="onSurfaceVariant"
                align="center"
                allowFontScaling={false}
                style={{
                  position: "absolute",
                  width: labelWidth,
                  left: left + columnWidth * (index + 0.5) - labelWidth / 2,
                }}
              >
                {axisLabel}
              </Text>
            ),
        )}
      </View>
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  tooltipRow: { minHeight: TOOLTIP_HEIGHT, marginTop: -spacing.sm },
  tooltip: {
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: spacing.sm,
    overflow: "hidden",
    backgroundColor: colors.onSurface,
  },
  plot: { height: PLOT_HEIGHT },
  targets: { position: "absolute", top: 0, right: 0, bottom: 0, flexDirection: "row" },
  target: { flex: 1 },
  labels: { height: typography.caption.lineHeight },
}));

import { useState } from "react";
import { type GestureResponderEvent, StyleSheet, View } from "react-native";
import { Pie, PolarChart } from "victory-native";

import { Column, Row, Text } from "@/components/ui/primitives";
import { CATEGORY_COLORS } from "@/constants/theme";
import { useLocalization } from "@/hooks/useLocalization";
import { useTheme } from "@/hooks/useTheme";
import {
  COST_CATEGORIES,
  type CostCategory,
  type Costs,
  findCategoryAtShare,
  sumAllCosts,
} from "@/lib/costs/costs";

import { ChartCard } from "./ChartCard";

const DIAMETER = 124;
/** Slices start at the top and run clockwise. */
const START_DEGREES = -90;

/** A ring of the cost categories. A tap on a slice shows its share. */
export function BreakdownChart({ costs }: { costs: Costs }) {
  const { translate, formatter } = useLocalization();
  const { colors } = useTheme();
  const [selected, setSelected] = useState<CostCategory>("fuel");
  const slices = COST_CATEGORIES.map((category) => ({
    category,
    value: costs[category],
    color: colors[CATEGORY_COLORS[category]],
  }));
  const drawnSlices = slices.filter(({ value }) => value > 0);

  function selectSlice({ nativeEvent: { locationX, locationY } }: GestureResponderEvent) {
    const turns = Math.atan2(locationX - DIAMETER / 2, DIAMETER / 2 - locationY) / (2 * Math.PI);
    setSelected(findCategoryAtShare(costs, (turns + 1) % 1));
  }

  return (
    <ChartCard title={translate("analytics.breakdown")}>
      <Row wraps gap="lg" justify="center">
        <View aria-hidden style={styles.ring}>
          <PolarChart data={drawnSlices} labelKey="category" valueKey="value" colorKey="color">
            <Pie.Chart innerRadius="68%" startAngle={START_DEGREES}>
              {() => (
                <>
                  <Pie.Slice />
                  {drawnSlices.length > 1 && (
                    <Pie.SliceAngularInset
                      angularInset={{
                        angularStrokeWidth: 2,
                        angularStrokeColor: colors.cardBackground,
                      }}
                    />
                  )}
                </>
              )}
            </Pie.Chart>
          </PolarChart>
          <Column align="center" justify="center" style={StyleSheet.absoluteFill}>
            <Text variant="heading" allowFontScaling={false}>
              {formatter.formatPercent(costs[selected] / sumAllCosts(costs))}
            </Text>
            <Text variant="caption" color="onSurfaceVariant" allowFontScaling={false}>
              {translate(`analytics.categories.${selected}`)}
            </Text>
          </Column>
          <View
            testID="cost-ring"
            onStartShouldSetResponder={() => true}
            onResponderRelease={selectSlice}
            style={StyleSheet.absoluteFill}
          />
        </View>
        <Column gap="sm" style={styles.legend}>
          {slices.map(({ category, value, color }) => (
            <Row key={category} accessible gap="sm">
              <View style={[styles.swatch, { backgroundColor: color }]} />
              <Text variant={category === selected ? "control" : "body"} style={styles.name}>
                {translate(`analytics.categories.${category}`)}
              </Text>
              <Text variant="label">{formatter.formatMoney(value)}</Text>
            </Row>
          ))}
        </Column>
      </Row>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  ring: { width: DIAMETER, height: DIAMETER },
  legend: { flexGrow: 1 },
  swatch: { width: 10, height: 10, borderRadius: 3 },
  name: { flexGrow: 1 },
});

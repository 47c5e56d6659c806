import { View } from "react-native";

import { Column, HeroCard, HeroDivider, Row, StatRow, Text } from "@/components/ui/primitives";
import { radii } from "@/constants/theme";
import type { MonthSummary } from "@/db/garage";
import { useLocalization } from "@/hooks/useLocalization";
import { defineStyles } from "@/hooks/useTheme";
import { useToday } from "@/hooks/useToday";
import { type MonthlyCosts, sumAllCosts, sumRunningCosts } from "@/lib/costs/costs";
import { NO_VALUE } from "@/lib/format/numberFormatter";

const BAR_WIDTH = 11;
const MAX_BAR_HEIGHT = 56;
/** A longer total is set smaller, to leave room for the bars. */
const MAX_DISPLAY_LENGTH = 7;

function TrendBars({ trend }: { trend: MonthlyCosts[] }) {
  const styles = useStyles();
  const { translate, formatter } = useLocalization();
  const maxMilli = Math.max(1, ...trend.map(({ costs }) => sumAllCosts(costs)));
  const months = trend
    .map(
      ({ month, costs }) =>
        `${formatter.formatMonth(month)} ${formatter.formatWholeMoney(sumAllCosts(costs))}`,
    )
    .join(", ");
  return (
    <Row
      accessible
      role="img"
      aria-label={translate("garage.month.trend", { months })}
      align="flex-end"
      style={styles.bars}
    >
      {trend.map(({ month, costs }, index) => (
        <View key={month} style={styles.track}>
          <View
            style={[
              styles.bar,
              index === trend.length - 1 && styles.currentBar,
              { height: (MAX_BAR_HEIGHT * sumAllCosts(costs)) / maxMilli },
            ]}
          />
        </View>
      ))}
    </Row>
  );
}

/** This month's spend across all vehicles, beside the last six months. */
export function MonthHero({ summary }: { summary: MonthSummary }) {
  const { translate, formatter } = useLocalization();
  const today = useToday();
  const { costs, distanceKm, fillUpCount, trend } = summary;
  const total = formatter.formatMoney(sumAllCosts(costs));
  const unit = formatter.distanceUnitLabel;
  return (
    <HeroCard>
      <Row wraps gap="sm" align="flex-end" justify="space-between">
        <Column accessible>
          <Text variant="overline" color="onHeroVariant">
            {translate("garage.month.title", { month: formatter.formatMonth(today) })}
          </Text>
          <Text variant={total.length > MAX_DISPLAY_LENGTH ? "title" : "display"} color="onHero">
            {total}
          </Text>
        </Column>
        <TrendBars trend={trend} />
      </Row>
      <HeroDivider />
      <StatRow
        isOnHero
        stats={[
          {
            label: translate("garage.month.driven"),
            value: distanceKm > 0 ? formatter.formatDistance(distanceKm) : NO_VALUE,
          },
          {
            label: translate("units.perUnit", { unit }),
            value: formatter.formatCostPerDistance(sumRunningCosts(costs), distanceKm),
          },
          { label: translate("garage.month.fillUps"), value: formatter.formatNumber(fillUpCount) },
        ]}
      />
      {costs.other > 0 && (
        <Text variant="caption" color="onHeroVariant">
          {translate("garage.month.includes", {
            unit,
            expenses: formatter.formatMoney(costs.other),
          })}
        </Text>
      )}
    </HeroCard>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  bars: { height: MAX_BAR_HEIGHT, gap: 6 },
  track: {
    height: MAX_BAR_HEIGHT,
    justifyContent: "flex-end",
    borderRadius: radii.full,
    overflow: "hidden",
    backgroundColor: colors.heroDecoration,
  },
  bar: { width: BAR_WIDTH, borderRadius: radii.full, backgroundColor: colors.heroMuted },
  currentBar: { backgroundColor: colors.highlight },
}));

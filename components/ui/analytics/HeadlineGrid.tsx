import { StyleSheet, useWindowDimensions } from "react-native";

import { Card, Column, Icon, Row, Text } from "@/components/ui/primitives";
import type { ColorRole } from "@/constants/theme";
import { useLocalization } from "@/hooks/useLocalization";
import type { Headline } from "@/lib/analytics/headlines";
import { MIN_NOTABLE_CHANGE } from "@/lib/units/efficiency";

/** What two heading-sized values need to stay side by side. */
const WINDOW_WIDTH_PER_CHARACTER = 28;

const VERDICT_COLORS = {
  better: "onBrandContainer",
  worse: "warning",
  more: "onSurfaceVariant",
  less: "onSurfaceVariant",
} satisfies Record<string, ColorRole>;

function getVerdict(change: number, isLowerBetter: boolean | null) {
  if (isLowerBetter === null) return change > 0 ? "more" : "less";
  return change < 0 === isLowerBetter ? "better" : "worse";
}

function Change({ change, isLowerBetter }: { change: number; isLowerBetter: boolean | null }) {
  const { translate, formatter } = useLocalization();
  if (Math.abs(change) < MIN_NOTABLE_CHANGE) {
    return (
      <Text variant="badge" color="onSurfaceVariant">
        {translate("analytics.change.same")}
      </Text>
    );
  }
  const verdict = getVerdict(change, isLowerBetter);
  return (
    <Row>
      <Icon
        name={change > 0 ? "arrow-up" : "arrow-down"}
        size={14}
        color={VERDICT_COLORS[verdict]}
      />
      <Text variant="badge" color={VERDICT_COLORS[verdict]}>
        {translate(`analytics.change.${verdict}`, {
          percent: formatter.formatPercent(Math.abs(change)),
        })}
      </Text>
    </Row>
  );
}

/** The period's main figures, each with its change from the previous period. */
export function HeadlineGrid({ headlines, footnote }: { headlines: Headline[]; footnote: string }) {
  const { width } = useWindowDimensions();
  const hasLongValue = headlines.some(
    ({ value }) => value.length * WINDOW_WIDTH_PER_CHARACTER > width,
  );
  return (
    <Card variant="filled">
      <Row wraps gap="md" align="flex-start">
        {headlines.map(({ label, value, change, isLowerBetter }) => (
          <Column key={label} accessible style={styles.cell}>
            <Text variant="caption" color="onSurfaceVariant">
              {label}
            </Text>
            <Text variant={hasLongValue ? "value" : "heading"}>{value}</Text>
            {change !== null && <Change change={change} isLowerBetter={isLowerBetter} />}
          </Column>
        ))}
      </Row>
      <Text variant="caption" color="onSurfaceVariant">
        {footnote}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ cell: { minWidth: "46%" } });

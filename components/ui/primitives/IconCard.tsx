import { StyleSheet } from "react-native";

import type { IconName } from "@/constants/icons";
import { spacing, type Tone } from "@/constants/theme";

import { Card, type CardProps } from "./Card";
import { IconTile } from "./IconTile";
import { Row } from "./Layout";
import type { Option, SelectProps } from "./options";
import { Text } from "./Text";

interface IconCardProps extends Omit<CardProps, "children"> {
  icon: IconName;
  label: string;
  tone?: Tone;
}

/** An icon tile over a label. Cards in a row share its width. */
export function IconCard({ icon, label, tone = "brand", style, ...cardProps }: IconCardProps) {
  return (
    <Card aria-label={label} {...cardProps} style={[styles.card, style]}>
      <IconTile icon={icon} tone={tone} />
      <Text variant="control" align="center">
        {label}
      </Text>
    </Card>
  );
}

interface IconCardSelectProps<Value> extends SelectProps<Value, Required<Option<Value>>> {
  columnCount?: 3 | 4;
}

export function IconCardSelect<Value>({
  label,
  options,
  value,
  onChange,
  columnCount = 3,
}: IconCardSelectProps<Value>) {
  return (
    <Row wraps gap="sm" align="stretch" role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <IconCard
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            haptic="selection"
            icon={option.icon}
            label={option.label}
            tone={isSelected ? "brand" : "neutral"}
            variant={isSelected ? "selected" : "outlined"}
            onPress={() => onChange(option.value)}
            style={columnCount === 3 && styles.third}
          />
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    // A long or enlarged label widens its card instead of breaking.
    minWidth: "20%",
    alignItems: "center",
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: 10,
  },
  third: { minWidth: "30%" },
});

import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View, type ViewProps } from "react-native";

import type { IconName } from "@/constants/icons";
import { radii, spacing, tones, touchTargets } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

const VARIANTS = {
  default: { background: "cardBackground", foreground: "onSurface", border: "outline" },
  selectedFilter: { background: "onSurface", foreground: "screenBackground", border: "onSurface" },
  selectedValue: { ...tones.brand, border: "brand" },
  highlighted: {
    background: "warningContainer",
    foreground: "onSurface",
    border: "warningOutline",
  },
} as const;

interface ChipProps extends Pick<
  TouchableProps,
  "onPress" | "role" | "aria-label" | "aria-checked"
> {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  leading?: ReactNode;
  /** Adds a chevron, for a chip that opens a sheet or picker. */
  opensPicker?: boolean;
}

export function Chip({
  label,
  variant = "default",
  icon,
  leading,
  opensPicker = false,
  ...props
}: ChipProps) {
  const { colors } = useTheme();
  const { background, foreground, border } = VARIANTS[variant];
  return (
    <Touchable aria-label={label} {...props} haptic="selection" style={styles.target}>
      <View
        style={[styles.chip, { backgroundColor: colors[background], borderColor: colors[border] }]}
      >
        {icon ? <Icon name={icon} size={17} color={foreground} /> : leading}
        <Text variant="control" color={foreground} numberOfLines={1}>
          {label}
        </Text>
        {opensPicker && <Icon name="chevron-down" size={17} color={foreground} />}
      </View>
    </Touchable>
  );
}

interface ChipRowProps extends Pick<ViewProps, "role" | "aria-label" | "children"> {
  /** One line that scrolls to the screen's edges. By default chips wrap. */
  scrolls?: boolean;
}

export function ChipRow({ scrolls = false, ...props }: ChipRowProps) {
  if (!scrolls) return <View {...props} style={[styles.row, styles.wrappingRow]} />;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      <View {...props} style={[styles.row, styles.scrollingRow]} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: touchTargets.default, maxWidth: 260, justifyContent: "center" },
  chip: {
    minHeight: 36,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radii.full,
  },
  row: { flexDirection: "row", columnGap: spacing.sm },
  wrappingRow: { flexWrap: "wrap", marginVertical: -spacing.xs },
  scrollingRow: { paddingHorizontal: spacing.lg },
  scrollView: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: -spacing.xs,
  },
});

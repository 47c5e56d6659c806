import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { durationsMs, radii, shadows, spacing, touchTargets } from "@/constants/theme";
import { defineStyles } from "@/hooks/useTheme";

import { Column } from "./Layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A switch whose whole row is the touch target. */
export function SwitchRow({ label, hint, value, onChange }: SwitchRowProps) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: durationsMs.fast }) },
    ],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      haptic="selection"
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Column flex={1}>
        <Text variant="label">{label}</Text>
        {hint ? (
          <Text variant="caption" color="onSurfaceVariant">
            {hint}
          </Text>
        ) : null}
      </Column>
      <View style={[styles.track, value && styles.checkedTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  row: {
    minHeight: touchTargets.default,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
  },
  track: { width: 48, padding: 3, borderRadius: radii.full, backgroundColor: colors.outline },
  checkedTrack: { backgroundColor: colors.brand },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radii.full,
    backgroundColor: colors.onHero,
    boxShadow: shadows.control,
  },
}));

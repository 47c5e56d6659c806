import { View } from "react-native";

import { radii, shadows, spacing, touchTargets } from "@/constants/theme";
import { defineStyles } from "@/hooks/useTheme";

import type { SelectProps } from "./options";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export function SegmentedControl<Value>({ label, options, value, onChange }: SelectProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            haptic="selection"
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text
                variant="control"
                color={isSelected ? "onSurface" : "onSurfaceVariant"}
                align="center"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  track: {
    flexDirection: "row",
    paddingHorizontal: spacing.xs,
    borderRadius: radii.button,
    backgroundColor: colors.controlBackground,
  },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: touchTargets.default,
    paddingVertical: spacing.xs,
  },
  segment: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
    borderRadius: 11,
  },
  selectedSegment: {
    backgroundColor: colors.selectedControlBackground,
    boxShadow: shadows.control,
  },
}));

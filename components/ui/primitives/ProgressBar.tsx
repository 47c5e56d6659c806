import { View } from "react-native";

import { type ColorRole, radii } from "@/constants/theme";
import { defineStyles, useTheme } from "@/hooks/useTheme";

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  /** From 0 to 1; clamped. */
  progress: number;
  color?: ColorRole;
}

export function ProgressBar({ label, progress, color = "brand" }: ProgressBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  track: { borderRadius: radii.full, backgroundColor: colors.controlBackground },
  fill: { height: 6, borderRadius: radii.full },
}));

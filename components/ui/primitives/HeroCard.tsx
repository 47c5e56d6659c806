import { View, type ViewProps } from "react-native";

import { radii, spacing } from "@/constants/theme";
import { defineStyles } from "@/hooks/useTheme";

/** The solid green card that holds a screen's main figure. A screen has at most one. */
export function HeroCard({ style, children, ...props }: ViewProps) {
  const styles = useStyles();
  return (
    <View {...props} style={[styles.card, style]}>
      <View style={styles.ring} />
      {children}
    </View>
  );
}

export function HeroDivider() {
  return <View style={useStyles().divider} />;
}

const useStyles = defineStyles(({ colors }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.xl,
    borderRadius: radii.hero,
    overflow: "hidden",
    backgroundColor: colors.heroBackground,
  },
  ring: {
    position: "absolute",
    top: -110,
    right: -70,
    width: 300,
    height: 300,
    borderRadius: radii.full,
    borderWidth: 36,
    borderColor: colors.heroDecoration,
  },
  divider: { height: 1, opacity: 0.6, backgroundColor: colors.heroMuted },
}));

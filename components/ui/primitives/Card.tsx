import type { ReactNode } from "react";
import { View } from "react-native";

import { radii, spacing } from "@/constants/theme";
import { defineStyles } from "@/hooks/useTheme";

import { Touchable, type TouchableProps } from "./Touchable";

export interface CardProps extends Pick<
  TouchableProps,
  "onPress" | "style" | "role" | "haptic" | "aria-label" | "aria-checked"
> {
  variant?: "outlined" | "filled" | "selected";
  children?: ReactNode;
}

/** A flat container. With `onPress` it is a control, and must not contain another one. */
export function Card({ variant = "outlined", style, children, ...controlProps }: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[variant], style];
  return controlProps.onPress ? (
    <Touchable {...controlProps} style={cardStyle}>
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  card: {
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  outlined: { borderColor: colors.outline, backgroundColor: colors.cardBackground },
  filled: { borderColor: colors.controlBackground, backgroundColor: colors.controlBackground },
  selected: { borderColor: colors.brand, backgroundColor: colors.brandContainer },
}));

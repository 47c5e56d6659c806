import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from "react-native";

import { type ColorRole, typography } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

export const MAX_FONT_SCALE = 1.6;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorRole;
  align?: "center" | "right";
}

export function Text({ variant = "body", color = "onSurface", align, style, ...props }: TextProps) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[styles.base, styles[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  base: { fontVariant: ["tabular-nums"], flexShrink: 1 },
});

import { ActivityIndicator, StyleSheet } from "react-native";

import type { IconName } from "@/constants/icons";
import { radii, spacing, tones, touchTargets } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

import { Icon } from "./Icon";
import { Row } from "./Layout";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

const VARIANTS = {
  primary: { background: "brand", foreground: "onBrand" },
  secondary: tones.neutral,
  danger: tones.danger,
  onHero: { background: "onHero", foreground: "heroBackground" },
} as const;

interface ButtonProps extends Pick<TouchableProps, "onPress" | "disabled" | "style"> {
  label: string;
  /** A second line that previews the result. */
  detail?: string;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  /** "road" is for buttons used while driving or riding. */
  size?: "default" | "road";
  isBusy?: boolean;
}

export function Button({
  label,
  detail,
  icon,
  variant = "primary",
  size,
  isBusy = false,
  style,
  ...props
}: ButtonProps) {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      {...props}
      aria-label={label}
      aria-busy={isBusy}
      accessibilityHint={detail}
      haptic={variant === "primary" ? "light" : undefined}
      style={[
        styles.button,
        size === "road" && styles.road,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      <Row gap="sm" justify="center">
        {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
        {icon && !isBusy && <Icon name={icon} color={foreground} />}
        <Text variant="value" color={foreground} align="center">
          {label}
        </Text>
      </Row>
      {detail ? (
        <Text variant="caption" color={foreground} align="center">
          {detail}
        </Text>
      ) : null}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 54,
    justifyContent: "center",
    paddingHorizontal: spacing.lg,
    paddingVertical: 6,
    borderRadius: radii.button,
  },
  road: { minHeight: touchTargets.road },
});

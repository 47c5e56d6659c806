import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import type { IconName } from "@/constants/icons";
import { radii, spacing, type Tone, tones } from "@/constants/theme";
import { defineStyles, useTheme } from "@/hooks/useTheme";

import { Icon } from "./Icon";
import { Column } from "./Layout";
import { Text } from "./Text";

/** In a lower window, the large illustration would push the buttons out of view. */
const MIN_LARGE_WINDOW_HEIGHT = 740;

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  /** Says what to do next. */
  message: string;
  /** "screen" is centred in a whole screen; "section" sits under other content. */
  size?: "section" | "screen";
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  tone = "brand",
  title,
  message,
  size = "section",
  children,
}: EmptyStateProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { background, foreground } = tones[tone];
  const { height, fontScale } = useWindowDimensions();
  const isLarge = size === "screen" && height / fontScale >= MIN_LARGE_WINDOW_HEIGHT;
  return (
    <Column gap={isLarge ? "xl" : "md"} justify="center" style={styles.container}>
      <View
        style={[
          styles.halo,
          isLarge ? styles.screen : styles.section,
          { backgroundColor: colors[background] },
        ]}
      >
        <Icon name={icon} size={isLarge ? 84 : 34} color={foreground} />
      </View>
      <Column gap={isLarge ? "sm" : "xs"} style={styles.text}>
        <Text role="heading" variant={isLarge ? "title" : "heading"} align="center">
          {title}
        </Text>
        <Text color="onSurfaceVariant" align="center">
          {message}
        </Text>
      </Column>
      {children ? <Column gap="sm">{children}</Column> : null}
    </Column>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  container: { flexGrow: 1, paddingVertical: spacing.xl },
  halo: {
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
    borderColor: colors.controlBackground,
  },
  screen: { marginTop: spacing.xxl, width: 192, height: 192, borderWidth: 16 },
  section: { width: 88, height: 88, borderWidth: 8 },
  text: { paddingHorizontal: spacing.lg },
}));

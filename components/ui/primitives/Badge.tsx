import { StyleSheet } from "react-native";

import type { IconName } from "@/constants/icons";
import { radii, type Tone, tones } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

import { Icon } from "./Icon";
import { Row } from "./Layout";
import { Text } from "./Text";

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = "neutral", icon }: BadgeProps) {
  const { colors } = useTheme();
  const { background, foreground } = tones[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size={13} color={foreground} />}
      <Text variant="badge" color={foreground}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 10, paddingVertical: 3, borderRadius: radii.full },
});

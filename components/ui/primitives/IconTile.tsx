import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { IconName } from "@/constants/icons";
import { radii, type Tone, tones } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

import { Icon } from "./Icon";

interface IconTileProps {
  icon?: IconName;
  tone?: Tone;
  /** Content other than an icon, such as a logo. */
  children?: ReactNode;
}

export function IconTile({ icon, tone = "neutral", children }: IconTileProps) {
  const { colors } = useTheme();
  const { background, foreground } = tones[tone];
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: colors[background] }]}>
      {icon ? <Icon name={icon} color={foreground} /> : children}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 44,
    height: 44,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.field,
  },
});

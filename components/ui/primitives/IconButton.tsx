import { View } from "react-native";

import type { IconName } from "@/constants/icons";
import { radii, spacing, touchTargets } from "@/constants/theme";
import { defineStyles } from "@/hooks/useTheme";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

const MAX_BADGE_COUNT = 99;

interface IconButtonProps extends Pick<TouchableProps, "onPress" | "disabled" | "style"> {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  badgeCount?: number;
}

export function IconButton({ icon, label, badgeCount = 0, style, ...props }: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable {...props} aria-label={label} style={[styles.button, style]}>
      <Icon name={icon} />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Text variant="badge" color="screenBackground" allowFontScaling={false}>
            {badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  button: {
    width: touchTargets.default,
    height: touchTargets.default,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
    backgroundColor: colors.controlBackground,
  },
  badge: {
    position: "absolute",
    top: -2,
    right: -2,
    minWidth: 18,
    height: 18,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.danger,
  },
}));

import { StyleSheet } from "react-native";

import type { IconName } from "@/constants/icons";
import { type ColorRole, touchTargets } from "@/constants/theme";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

interface TextButtonProps extends Pick<TouchableProps, "onPress" | "aria-label" | "style"> {
  label: string;
  icon?: IconName;
  color?: ColorRole;
}

export function TextButton({
  label,
  icon,
  color = "onBrandContainer",
  style,
  ...props
}: TextButtonProps) {
  return (
    <Touchable aria-label={label} {...props} style={[styles.button, style]}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text variant="control" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: touchTargets.default,
    minWidth: touchTargets.default,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 3,
  },
});

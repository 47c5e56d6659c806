import { View, type ViewProps, type ViewStyle } from "react-native";

import { spacing } from "@/constants/theme";

interface LayoutProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle["alignItems"];
  justify?: ViewStyle["justifyContent"];
  flex?: number;
}

export function Column({ gap, align, justify, flex, style, ...props }: LayoutProps) {
  return (
    <View
      {...props}
      style={[
        { gap: gap && spacing[gap], alignItems: align, justifyContent: justify, flex },
        style,
      ]}
    />
  );
}

export function Row({
  align = "center",
  wraps = false,
  style,
  ...props
}: LayoutProps & { wraps?: boolean }) {
  return (
    <Column
      {...props}
      align={align}
      style={[{ flexDirection: "row", flexWrap: wraps ? "wrap" : "nowrap" }, style]}
    />
  );
}

import { MaterialDesignIcons } from "@react-native-vector-icons/material-design-icons";

import type { IconName } from "@/constants/icons";
import type { ColorRole } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** A decorative glyph, hidden from screen readers. */
export function Icon({ name, size = 22, color = "onSurface" }: IconProps) {
  const { colors } = useTheme();
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} />;
}

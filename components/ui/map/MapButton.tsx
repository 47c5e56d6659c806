import type { ComponentProps } from "react";

import { IconButton } from "@/components/ui/primitives";
import { shadows, touchTargets } from "@/constants/theme";
import { defineStyles } from "@/hooks/useTheme";

interface MapButtonProps extends Pick<
  ComponentProps<typeof IconButton>,
  "icon" | "label" | "onPress"
> {
  /** "road" is for buttons used while driving or riding. */
  size?: keyof typeof touchTargets;
}

/** An icon button that floats over a map. */
export function MapButton({ size = "default", ...props }: MapButtonProps) {
  const diameter = touchTargets[size];
  return (
    <IconButton {...props} style={[useStyles().button, { width: diameter, height: diameter }]} />
  );
}

const useStyles = defineStyles(({ colors }) => ({
  button: { backgroundColor: colors.selectedControlBackground, boxShadow: shadows.control },
}));

import { SvgXml } from "react-native-svg";

import { Column, Text } from "@/components/ui/primitives";
import type { ColorRole } from "@/constants/theme";
import { MAKE_LOGOS } from "@/constants/vehicleMakes";
import { useTheme } from "@/hooks/useTheme";

interface MakeLogoProps {
  make: string;
  size: number;
  color?: ColorRole;
}

/** "Royal Enfield" gives "RE" and "Bajaj" gives "B"; an acronym such as "TVS" stays whole. */
function getMonogram(make: string): string {
  if (/^[A-Z]{2,3}$/.test(make)) return make;
  const initials = make.split(/[\s-]+/).map(([initial]) => initial);
  return initials.slice(0, 2).join("").toUpperCase();
}

/** The bundled logo of `make`, or its monogram. */
export function MakeLogo({ make, size, color = "onSurface" }: MakeLogoProps) {
  const { colors } = useTheme();
  const logo = MAKE_LOGOS.get(make);
  const monogram = getMonogram(make);
  return (
    <Column aria-hidden align="center" justify="center" style={{ minWidth: size, height: size }}>
      {logo ? (
        <SvgXml xml={logo} width={size} height={size} fill={colors[color]} />
      ) : (
        <Text
          variant="value"
          color={color}
          allowFontScaling={false}
          style={{ fontSize: size * (0.9 - 0.14 * monogram.length), lineHeight: size }}
        >
          {monogram}
        </Text>
      )}
    </Column>
  );
}

import { View } from "react-native";
import { Circle } from "react-native-svg";

import { Text } from "@/components/ui/primitives";
import { mapColors } from "@/constants/mapColors";
import { useLocalization } from "@/hooks/useLocalization";
import { useSettings } from "@/hooks/useSettings";
import { defineStyles, useTheme } from "@/hooks/useTheme";
import { getMetresPerDp, type Point, type Viewport } from "@/lib/geo/camera";
import { formatShortDistance, getScaleDistance } from "@/lib/geo/shortDistance";

const MAX_SCALE_LENGTH = 120;
const RING_MULTIPLES = [1, 2, 3];

/** A round distance, and its length on the screen. */
function useScale(viewport: Viewport) {
  const metresPerDp = getMetresPerDp(viewport);
  const distance = getScaleDistance(MAX_SCALE_LENGTH * metresPerDp, useSettings().distanceUnit);
  return { distance, length: distance.distanceM / metresPerDp };
}

/** Circles around `center`, one length of the scale bar apart. */
export function DistanceRings({ viewport, center }: { viewport: Viewport; center: Point }) {
  const { scheme } = useTheme();
  const { length } = useScale(viewport);
  return RING_MULTIPLES.map((multiple) => (
    <Circle
      key={multiple}
      cx={center.x}
      cy={center.y}
      r={length * multiple}
      fill="none"
      stroke={mapColors[scheme].ring}
      strokeWidth={1.5}
      strokeOpacity={1.2 - multiple / 4}
      strokeDasharray="1 6"
      strokeLinecap="round"
    />
  ));
}

export function ScaleBar({ viewport }: { viewport: Viewport }) {
  const styles = useStyles();
  const localization = useLocalization();
  const { distance, length } = useScale(viewport);
  return (
    <View aria-hidden style={styles.scale}>
      <Text variant="badge" color="onSurfaceVariant" allowFontScaling={false}>
        {formatShortDistance(localization, distance)}
      </Text>
      <View style={[styles.bar, { width: length }]} />
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  scale: { pointerEvents: "none" },
  bar: { height: 5, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.onSurfaceVariant },
}));

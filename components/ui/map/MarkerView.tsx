import { View } from "react-native";

import { Icon, Text } from "@/components/ui/primitives";
import { mapColors } from "@/constants/mapColors";
import { radii, shadows, spacing, touchTargets } from "@/constants/theme";
import { useLocalization } from "@/hooks/useLocalization";
import { defineStyles } from "@/hooks/useTheme";
import type { MapMarker } from "@/services/map";

/** Fixed, so that both maps can anchor a marker without measuring it. */
export const MARKER_HEIGHT = touchTargets.default;
export const POSITION_DOT_SIZE = 44;

/** The fraction of the marker's height that lies above its coordinates. */
export function getMarkerAnchorY({ label, icon, clusterCount }: MapMarker): number {
  return clusterCount === undefined && (label || icon) ? 1 : 0.5;
}

export function MarkerView({ marker }: { marker: MapMarker }) {
  const styles = useStyles();
  const { formatter } = useLocalization();
  const { label, icon, clusterCount, isHighlighted } = marker;
  if (clusterCount !== undefined) {
    return (
      <View style={styles.cluster}>
        <Text variant="control" color="onBrandContainer" allowFontScaling={false}>
          {formatter.formatNumber(clusterCount)}
        </Text>
      </View>
    );
  }
  if (!label && !icon) {
    return (
      <View style={styles.ringTarget}>
        <View style={styles.ring} />
      </View>
    );
  }

  const fill = isHighlighted ? styles.highlightedFill : styles.fill;
  const color = isHighlighted ? "onBrand" : "onSurface";
  return (
    <View style={styles.marker}>
      <View style={[styles.bubble, fill]}>
        {icon && <Icon name={icon} size={18} color={color} />}
        {label ? (
          <Text
            variant="control"
            color={color}
            numberOfLines={1}
            allowFontScaling={false}
            style={styles.label}
          >
            {label}
          </Text>
        ) : null}
      </View>
      <View style={[styles.pointer, fill]} />
    </View>
  );
}

export function PositionDot() {
  const styles = useStyles();
  return (
    <View style={styles.halo}>
      <View style={styles.dot} />
    </View>
  );
}

const CENTERED_DISC = {
  alignItems: "center",
  justifyContent: "center",
  borderRadius: radii.full,
} as const;

const useStyles = defineStyles(({ colors, scheme }) => ({
  marker: {
    height: MARKER_HEIGHT,
    minWidth: MARKER_HEIGHT,
    alignItems: "center",
    padding: spacing.xs,
  },
  bubble: {
    ...CENTERED_DISC,
    height: 34,
    maxWidth: 150,
    flexDirection: "row",
    paddingHorizontal: spacing.sm,
    boxShadow: shadows.control,
  },
  label: { paddingHorizontal: spacing.xs },
  pointer: {
    position: "absolute",
    bottom: 2,
    width: 9,
    height: 9,
    transform: [{ rotate: "45deg" }],
  },
  fill: { backgroundColor: colors.selectedControlBackground },
  highlightedFill: { backgroundColor: colors.brand },
  cluster: {
    ...CENTERED_DISC,
    height: MARKER_HEIGHT,
    minWidth: MARKER_HEIGHT,
    paddingHorizontal: spacing.sm,
    borderWidth: 2,
    borderColor: colors.brand,
    backgroundColor: colors.brandContainer,
  },
  ringTarget: { ...CENTERED_DISC, width: MARKER_HEIGHT, height: MARKER_HEIGHT },
  ring: {
    ...CENTERED_DISC,
    width: 16,
    height: 16,
    borderWidth: 4,
    borderColor: colors.brand,
    backgroundColor: colors.screenBackground,
  },
  halo: {
    ...CENTERED_DISC,
    width: POSITION_DOT_SIZE,
    height: POSITION_DOT_SIZE,
    backgroundColor: mapColors[scheme].positionHalo,
  },
  dot: {
    ...CENTERED_DISC,
    width: 20,
    height: 20,
    borderWidth: 3,
    borderColor: colors.onHero,
    backgroundColor: mapColors[scheme].position,
  },
}));

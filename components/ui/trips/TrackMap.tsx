import { useMemo } from "react";
import { View } from "react-native";

import { radii } from "@/constants/theme";
import { useAppInstance } from "@/hooks/useAppInstance";
import { useLocalization } from "@/hooks/useLocalization";
import { defineStyles } from "@/hooks/useTheme";
import type { Coordinates } from "@/lib/geo/coordinates";
import type { MapMarker, MapPath } from "@/services/map";

const MIN_SPAN_M = 300;

/** A card with the track of a saved trip. */
export function TrackMap({ segments }: { segments: Coordinates[][] }) {
  const styles = useStyles();
  const { MapView } = useAppInstance().nativeViews;
  const { translate } = useLocalization();
  const focus = useMemo(() => ({ points: segments.flat(), minSpanM: MIN_SPAN_M }), [segments]);
  const paths = useMemo((): MapPath[] => [{ variant: "primary", segments }], [segments]);
  const start = focus.points[0];
  const end = focus.points.at(-1);
  if (!start || !end) return null;

  const markers: MapMarker[] = [
    { id: "start", coordinates: start, accessibilityLabel: translate("trips.detail.start") },
    {
      id: "end",
      coordinates: end,
      icon: "flag-checkered",
      isHighlighted: true,
      accessibilityLabel: translate("trips.detail.end"),
    },
  ];
  return (
    <View style={styles.card}>
      <MapView
        accessibilityLabel={translate("trips.detail.map")}
        focus={focus}
        paths={paths}
        markers={markers}
      />
    </View>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  card: {
    height: 250,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.hero,
    overflow: "hidden",
  },
}));

import { StyleSheet, View } from "react-native";

import { Touchable } from "@/components/ui/primitives";
import { projectToScreen, type Viewport } from "@/lib/geo/camera";
import type { MapViewProps } from "@/services/map";

import { getMarkerAnchorY, MARKER_HEIGHT, MarkerView } from "./MarkerView";

/** Wider than any marker, so that each can be centred in it. */
const SLOT_WIDTH = 180;

interface MarkerLayerProps extends Pick<MapViewProps, "markers" | "onMarkerPress"> {
  viewport: Viewport;
}

export function MarkerLayer({ viewport, markers, onMarkerPress }: MarkerLayerProps) {
  return (
    <View style={styles.layer}>
      {markers?.map((marker) => {
        const { x, y } = projectToScreen(viewport, marker.coordinates);
        const left = x - SLOT_WIDTH / 2;
        const top = y - MARKER_HEIGHT * getMarkerAnchorY(marker);
        if (
          left < -SLOT_WIDTH ||
          left > viewport.width ||
          top < -MARKER_HEIGHT ||
          top > viewport.height
        )
          return null;
        return (
          <View
            key={marker.id}
            style={[styles.slot, { left, top }, marker.isHighlighted && styles.raised]}
          >
            {onMarkerPress ? (
              <Touchable
                aria-label={marker.accessibilityLabel}
                onPress={() => onMarkerPress(marker.id)}
              >
                <MarkerView marker={marker} />
              </Touchable>
            ) : (
              <View accessible role="img" aria-label={marker.accessibilityLabel}>
                <MarkerView marker={marker} />
              </View>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: "absolute", inset: 0, zIndex: 0, pointerEvents: "box-none" },
  slot: {
    position: "absolute",
    width: SLOT_WIDTH,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  raised: { zIndex: 1 },
});

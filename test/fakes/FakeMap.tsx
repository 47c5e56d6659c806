import { Pressable, Text, View } from "react-native";

import type { MapViewProps } from "@/services/map";

/**
 * Lists the markers as buttons. A test fires the map's other events on the labelled view, as in
 * `fireEvent(map, "press", coordinates)`.
 */
export function FakeMap({ accessibilityLabel, markers, onMarkerPress }: MapViewProps) {
  return (
    <View aria-label={accessibilityLabel}>
      {markers?.map((marker) => (
        <Pressable
          key={marker.id}
          role="button"
          aria-label={marker.accessibilityLabel}
          onPress={() => onMarkerPress?.(marker.id)}
        >
          <Text>{marker.clusterCount ?? marker.label}</Text>
        </Pressable>
      ))}
    </View>
  );
}

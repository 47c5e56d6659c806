import Constants from "expo-constants";
import { useEffect, useRef, useState } from "react";
import { Platform, StyleSheet, useWindowDimensions } from "react-native";
import MapView, { type MapStyleElement, Marker, Polyline, type Region } from "react-native-maps";

import {
  getMarkerAnchorY,
  MARKER_HEIGHT,
  MarkerView,
  PositionDot,
} from "@/components/ui/map/MarkerView";
import { mapColors, PATH_COLORS, PATH_WIDTH } from "@/constants/mapColors";
import { durationsMs, type Theme } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";
import { getWorldBox, getZoom, toCoordinates } from "@/lib/geo/camera";
import { getLongitudeScale, wrapAngleDeg } from "@/lib/geo/coordinates";

import type { MapFocus, MapViewProps, VisibleArea } from "../map";

/** Google's map crashes on Android without a key. Apple's needs none. */
export const IS_SYSTEM_MAP_AVAILABLE =
  Platform.OS === "ios" || Constants.expoConfig?.extra?.hasGoogleMapsKey === true;

/** Leaves room for a marker on the outermost focused point. */
const FOCUS_SCALE = 1.5;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function toRegion({ points, minSpanM }: MapFocus): Region {
  const box = getWorldBox(points, minSpanM);
  const center = toCoordinates(box);
  return {
    ...center,
    latitudeDelta: Math.min(
      box.height * 360 * getLongitudeScale(center.latitude) * FOCUS_SCALE,
      90,
    ),
    longitudeDelta: Math.min(box.width * 360 * FOCUS_SCALE, 180),
  };
}

function toVisibleArea(
  { latitude, longitude, latitudeDelta, longitudeDelta }: Region,
  width: number,
): VisibleArea {
  // Android reports a negative delta across the antimeridian.
  const spanDeg = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  return {
    west: wrapAngleDeg(longitude - spanDeg / 2),
    south: latitude - latitudeDelta / 2,
    east: wrapAngleDeg(longitude + spanDeg / 2),
    north: latitude + latitudeDelta / 2,
    zoom: getZoom(width, spanDeg / 360),
  };
}

/** Only Google's map takes a style. Apple's follows `userInterfaceStyle`. */
function createGoogleStyle({ scheme, colors }: Theme): MapStyleElement[] {
  const { land, road, park, water } = mapColors[scheme];
  return [
    { elementType: "geometry", stylers: [{ color: land }] },
    { elementType: "labels.icon", stylers: [{ visibility: "off" }] },
    { elementType: "labels.text.fill", stylers: [{ color: colors.onSurfaceVariant }] },
    { elementType: "labels.text.stroke", stylers: [{ color: land }] },
    { featureType: "road", elementType: "geometry", stylers: [{ color: road }] },
    { featureType: "poi.park", elementType: "geometry", stylers: [{ color: park }] },
    { featureType: "water", elementType: "geometry", stylers: [{ color: water }] },
  ];
}

/** Apple's map on iOS and Google's on Android, as a view only. */
export function SystemMap({
  focus,
  topPadding = 0,
  bottomPadding = 0,
  position,
  paths,
  markers,
  ...props
}: MapViewProps) {
  const theme = useTheme();
  const { width } = useWindowDimensions();
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const [initialRegion] = useState(() => (focus ? toRegion(focus) : undefined));

  useEffect(() => {
    if (isReady && focus) mapRef.current?.animateToRegion(toRegion(focus), durationsMs.slow);
  }, [isReady, focus, topPadding, bottomPadding]);

  return (
    <MapView
      ref={mapRef}
      accessibilityLabel={props.accessibilityLabel}
      style={styles.map}
      initialRegion={initialRegion}
      // Android has no map to pad before it is ready.
      mapPadding={
        isReady ? { top: topPadding, bottom: bottomPadding, left: 0, right: 0 } : undefined
      }
      mapType={Platform.OS === "ios" ? "mutedStandard" : "standard"}
      userInterfaceStyle={theme.scheme}
      customMapStyle={createGoogleStyle(theme)}
      showsPointsOfInterests={false}
      showsBuildings={false}
      toolbarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onPanDrag={() => props.onUserMove?.()}
      // Apple's map has no event for a pinch.
      onTouchStart={({ nativeEvent }) => nativeEvent.touches.length > 1 && props.onUserMove?.()}
      onRegionChangeComplete={(region) => props.onVisibleAreaChange?.(toVisibleArea(region, width))}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== "marker-press") props.onPress?.(nativeEvent.coordinate);
      }}
    >
      {paths?.flatMap(({ variant, segments }, pathIndex) =>
        segments.map((points, segmentIndex) => (
          <Polyline
            key={`${variant}-${segmentIndex}`}
            coordinates={points}
            strokeColor={theme.colors[PATH_COLORS[variant]]}
            strokeWidth={PATH_WIDTH}
            zIndex={pathIndex}
          />
        )),
      )}
      {position && (
        <Marker coordinate={position} anchor={CENTER_ANCHOR}>
          <PositionDot />
        </Marker>
      )}
      {markers?.map((marker) => (
        <Marker
          key={marker.id}
          stopPropagation
          coordinate={marker.coordinates}
          accessibilityLabel={marker.accessibilityLabel}
          // Google's map reads `anchor`, and Apple's reads `centerOffset`.
          anchor={{ x: 0.5, y: getMarkerAnchorY(marker) }}
          centerOffset={{ x: 0, y: (0.5 - getMarkerAnchorY(marker)) * MARKER_HEIGHT }}
          zIndex={marker.isHighlighted ? 2 : 1}
          onPress={() => props.onMarkerPress?.(marker.id)}
        >
          <MarkerView marker={marker} />
        </Marker>
      ))}
    </MapView>
  );
}

const styles = StyleSheet.create({ map: { flex: 1 } });

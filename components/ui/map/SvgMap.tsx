import { useEffect, useEffectEvent, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Svg from "react-native-svg";

import { Column, Icon, Text } from "@/components/ui/primitives";
import { mapColors } from "@/constants/mapColors";
import { spacing } from "@/constants/theme";
import { useLocalization } from "@/hooks/useLocalization";
import { useTheme } from "@/hooks/useTheme";
import {
  panCamera,
  projectToScreen,
  type Size,
  unprojectFromScreen,
  zoomCamera,
} from "@/lib/geo/camera";
import type { MapViewProps } from "@/services/map";

import { MapButton } from "./MapButton";
import { DistanceRings, ScaleBar } from "./MapScale";
import { MarkerLayer } from "./MarkerLayer";
import { POSITION_DOT_SIZE, PositionDot } from "./MarkerView";
import { PathLayer } from "./PathLayer";
import { useSvgCamera } from "./useSvgCamera";

const MIN_HEIGHT_FOR_ZOOM_BUTTONS = 220;

/** The map that needs no tiles and no key. Its roads are the user's recent trips. */
export function SvgMap(props: MapViewProps) {
  const { scheme } = useTheme();
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
      style={[styles.map, { backgroundColor: mapColors[scheme].land }]}
    >
      {size && <MeasuredMap {...props} {...size} />}
    </View>
  );
}

function MeasuredMap({
  width,
  height,
  topPadding = 0,
  bottomPadding = 0,
  ...props
}: MapViewProps & Size) {
  const { focus, position, onPress, onUserMove, onVisibleAreaChange } = props;
  const { translate } = useLocalization();
  const { viewport, moveCamera, hasSubject } = useSvgCamera({
    focus,
    width,
    height,
    topPadding,
    bottomPadding,
  });
  const [gestureCount, setGestureCount] = useState(0);
  const positionPoint = position && projectToScreen(viewport, position);

  const reportVisibleArea = useEffectEvent(() => {
    const { longitude: west, latitude: north } = unprojectFromScreen(viewport, {
      x: 0,
      y: topPadding,
    });
    const { longitude: east, latitude: south } = unprojectFromScreen(viewport, {
      x: width,
      y: height - bottomPadding,
    });
    onVisibleAreaChange?.({ west, south, east, north, zoom: viewport.zoom });
  });
  useEffect(() => {
    if (hasSubject && gestureCount === 0) reportVisibleArea();
  }, [hasSubject, gestureCount, viewport.x, viewport.y, viewport.zoom]);

  function startGesture() {
    setGestureCount((count) => count + 1);
    // Detaches the camera from the focus before `onUserMove` can clear it.
    moveCamera((camera) => camera);
    onUserMove?.();
  }

  function endGesture() {
    setGestureCount((count) => count - 1);
  }

  function zoomAtCenter(scale: number) {
    moveCamera((camera) =>
      zoomCamera(camera, scale, { x: 0, y: (topPadding - bottomPadding) / 2 }),
    );
    onUserMove?.();
  }

  const panAndPinch = Gesture.Simultaneous(
    Gesture.Pan()
      .runOnJS(true)
      .averageTouches(true)
      .onStart(startGesture)
      .onChange(({ changeX, changeY }) =>
        moveCamera((camera) => panCamera(camera, { x: changeX, y: changeY })),
      )
      .onEnd(endGesture),
    Gesture.Pinch()
      .runOnJS(true)
      .onStart(startGesture)
      .onChange(({ scaleChange, focalX, focalY }) => {
        const pivot = { x: focalX - width / 2, y: focalY - height / 2 };
        moveCamera((camera) => zoomCamera(camera, scaleChange, pivot));
      })
      .onEnd(endGesture),
  );
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(spacing.sm)
    .onStart((point) => onPress?.(unprojectFromScreen(viewport, point)));

  if (!hasSubject) {
    return (
      <Column
        flex={1}
        gap="sm"
        align="center"
        justify="center"
        style={{ paddingTop: topPadding, paddingBottom: bottomPadding }}
      >
        <Icon name="map-marker-radius-outline" size={44} color="onSurfaceVariant" />
        <Text variant="caption" color="onSurfaceVariant" align="center">
          {translate("map.noPosition")}
        </Text>
      </Column>
    );
  }

  return (
    <>
      <GestureDetector gesture={panAndPinch}>
        <View collapsable={false} style={styles.map}>
          <GestureDetector gesture={tap}>
            <View accessible collapsable={false} role="img" aria-label={props.accessibilityLabel}>
              <Svg width={width} height={height}>
                <PathLayer viewport={viewport} paths={props.paths} />
                {positionPoint && <DistanceRings viewport={viewport} center={positionPoint} />}
              </Svg>
            </View>
          </GestureDetector>
          {positionPoint && (
            <View style={[styles.position, { left: positionPoint.x, top: positionPoint.y }]}>
              <PositionDot />
            </View>
          )}
          <MarkerLayer
            viewport={viewport}
            markers={props.markers}
            onMarkerPress={props.onMarkerPress}
          />
        </View>
      </GestureDetector>
      <Column gap="sm" style={[styles.controls, { bottom: bottomPadding + spacing.md }]}>
        {height - topPadding - bottomPadding >= MIN_HEIGHT_FOR_ZOOM_BUTTONS && (
          <>
            <MapButton
              icon="plus"
              label={translate("map.zoomIn")}
              onPress={() => zoomAtCenter(2)}
            />
            <MapButton
              icon="minus"
              label={translate("map.zoomOut")}
              onPress={() => zoomAtCenter(0.5)}
            />
          </>
        )}
        <ScaleBar viewport={viewport} />
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: "hidden" },
  position: { position: "absolute", margin: -POSITION_DOT_SIZE / 2, pointerEvents: "none" },
  controls: { position: "absolute", left: spacing.lg, pointerEvents: "box-none" },
});

import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { EmptyState } from "@/components/ui/primitives";
import { useServices } from "@/hooks/useAppInstance";
import { useLocalization } from "@/hooks/useLocalization";

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;

/** Limits `offset` so that an image of `length`, enlarged by `scale`, still covers the view. */
function clampOffset(offset: number, length: number, scale: number): number {
  "worklet";
  const limit = (length * (scale - 1)) / 2;
  return clamp(offset, -limit, limit);
}

/** A photo that fills its parent. Pinch or double-tap zooms, and dragging pans. */
export function ZoomableImage({ uri, label }: { uri: string; label: string }) {
  const { translate } = useLocalization();
  const { fileStore } = useServices();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [hasFailed, setHasFailed] = useState(false);
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => {
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    }),
    Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()));
        offsetY.set(clampOffset(offsetY.get() + changeY, height, scale.get()));
      }),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(({ x, y }) => {
        const isZoomed = scale.get() > 1;
        if (!isZoomed) {
          offsetX.set((width / 2 - x) * (DOUBLE_TAP_SCALE - 1));
          offsetY.set((height / 2 - y) * (DOUBLE_TAP_SCALE - 1));
        }
        scale.set(withTiming(isZoomed ? 1 : DOUBLE_TAP_SCALE));
      }),
  );

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offsetX.get(), width, scale.get()) },
      { translateY: clampOffset(offsetY.get(), height, scale.get()) },
      { scale: scale.get() },
    ],
  }));

  if (hasFailed) {
    return (
      <EmptyState
        icon="image-broken-variant"
        tone="danger"
        title={translate("photos.missing")}
        message={translate("photos.missingHint")}
      />
    );
  }
  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={(event) => setSize(event.nativeEvent.layout)}
        style={styles.viewport}
      >
        <Animated.View style={[styles.image, zoomStyle]}>
          <Image
            accessible
            accessibilityLabel={label}
            source={fileStore.getImageSource(uri)}
            contentFit="contain"
            allowDownscaling={false}
            cachePolicy="memory"
            onError={() => setHasFailed(true)}
            style={styles.image}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: "hidden" },
  image: { flex: 1, pointerEvents: "none" },
});

import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { radii, shadows, touchTargets } from "@/constants/theme";
import { useLocalization } from "@/hooks/useLocalization";
import { defineStyles } from "@/hooks/useTheme";
import { type Corner, moveCorner, type ScanRegion } from "@/lib/receipts/scanRegion";

const CORNERS: Corner[] = [
  { horizontalEdge: "top", verticalEdge: "left" },
  { horizontalEdge: "top", verticalEdge: "right" },
  { horizontalEdge: "bottom", verticalEdge: "left" },
  { horizontalEdge: "bottom", verticalEdge: "right" },
];
/** The fraction of the photo by which one screen reader action moves a corner inwards. */
const ACCESSIBILITY_STEP = 0.05;

interface CropFrameProps {
  /** The displayed size of the photo. */
  width: number;
  height: number;
  region: ScanRegion;
  onChange: (update: (region: ScanRegion) => ScanRegion) => void;
}

function CornerHandle({
  corner,
  width,
  height,
  region,
  onChange,
}: CropFrameProps & { corner: Corner }) {
  const styles = useStyles();
  const { translate } = useLocalization();
  const { horizontalEdge, verticalEdge } = corner;
  const moveHandle = (x: number, y: number) =>
    onChange((current) => moveCorner(current, corner, { x, y }));
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onChange(({ changeX, changeY }) => moveHandle(changeX / width, changeY / height));

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label={translate(`receipts.crop.corner.${horizontalEdge}.${verticalEdge}`)}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(100 * (verticalEdge === "left" ? region.left : 1 - region.right))}
        accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
        onAccessibilityAction={({ nativeEvent }) => {
          const step =
            nativeEvent.actionName === "increment" ? ACCESSIBILITY_STEP : -ACCESSIBILITY_STEP;
          moveHandle(
            verticalEdge === "left" ? step : -step,
            horizontalEdge === "top" ? step : -step,
          );
        }}
        style={[
          styles.handleTarget,
          { left: region[verticalEdge] * width, top: region[horizontalEdge] * height },
        ]}
      >
        <View style={styles.handle} />
      </View>
    </GestureDetector>
  );
}

/** Dims the photo outside `region`, whose corners can be dragged. */
export function CropFrame(props: CropFrameProps) {
  const styles = useStyles();
  const { width, height, region } = props;
  const left = region.left * width;
  const top = region.top * height;
  const right = (1 - region.right) * width;
  const bottom = (1 - region.bottom) * height;

  return (
    <>
      <View
        style={[
          StyleSheet.absoluteFill,
          styles.scrim,
          {
            borderLeftWidth: left,
            borderTopWidth: top,
            borderRightWidth: right,
            borderBottomWidth: bottom,
          },
        ]}
      />
      <View style={[styles.frame, { left, top, right, bottom }]} />
      <View style={styles.handleArea}>
        {CORNERS.map((corner) => (
          <CornerHandle
            key={corner.horizontalEdge + corner.verticalEdge}
            corner={corner}
            {...props}
          />
        ))}
      </View>
    </>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  scrim: { borderColor: colors.screenBackground, opacity: 0.65 },
  frame: { position: "absolute", borderWidth: 2, borderColor: colors.brand },
  // Half a target larger on each side, which centres each handle on its corner.
  handleArea: { position: "absolute", inset: -touchTargets.default / 2 },
  handleTarget: {
    position: "absolute",
    width: touchTargets.default,
    height: touchTargets.default,
    alignItems: "center",
    justifyContent: "center",
  },
  handle: {
    width: 22,
    height: 22,
    borderRadius: radii.full,
    borderWidth: 3,
    borderColor: colors.onHero,
    backgroundColor: colors.brand,
    boxShadow: shadows.control,
  },
}));

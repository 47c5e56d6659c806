import Svg, { Circle, Path } from "react-native-svg";

import { IconTile } from "@/components/ui/primitives";
import { useTheme } from "@/hooks/useTheme";
import { fitCamera, projectToScreen } from "@/lib/geo/camera";
import { decodePath } from "@/lib/geo/paths";
import { buildSvgPath } from "@/lib/geo/svgPath";

const TILE = { width: 44, height: 44 };
const DRAWING = { width: 28, height: 28 };

/** The outline of a track in an icon tile, with a dot at its end. */
export function RouteThumbnail({ encodedPath }: { encodedPath: string }) {
  const { colors } = useTheme();
  const points = decodePath(encodedPath);
  const viewport = { ...fitCamera(points, 1, DRAWING), ...TILE };
  const end = points.at(-1);
  const endPoint = end && projectToScreen(viewport, end);
  return (
    <IconTile tone="brand">
      <Svg {...TILE}>
        <Path
          d={buildSvgPath([points], viewport)}
          fill="none"
          stroke={colors.brand}
          strokeWidth={2.2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {endPoint && <Circle cx={endPoint.x} cy={endPoint.y} r={3.2} fill={colors.brand} />}
      </Svg>
    </IconTile>
  );
}

import { Fragment, useMemo } from "react";
import { G, Path } from "react-native-svg";

import { mapColors, PATH_COLORS, PATH_WIDTH } from "@/constants/mapColors";
import { listRecentPaths } from "@/db/tripTracks";
import { useDatabaseQuery } from "@/hooks/useDatabaseQuery";
import { useTheme } from "@/hooks/useTheme";
import { getWorldSize, type Viewport } from "@/lib/geo/camera";
import { decodePath } from "@/lib/geo/paths";
import { buildSvgPath } from "@/lib/geo/svgPath";
import type { MapPath } from "@/services/map";

const CANVAS_SIZE = 2048;
const CANVAS_STEP = 256;
const GRID_SPACING = 32;

const GRID_PATH = Array.from({ length: CANVAS_SIZE / GRID_SPACING }, (_, index) => {
  const offset = index * GRID_SPACING;
  return `M${offset} 0V${CANVAS_SIZE}M0 ${offset}H${CANVAS_SIZE}`;
}).join("");

/**
 * A square around `viewport` at a whole zoom level, which moves in steps. Paths are built for it,
 * so most frames of a gesture change only a transform.
 */
function useCanvas(viewport: Viewport): Viewport {
  const zoom = Math.floor(viewport.zoom);
  const step = CANVAS_STEP / getWorldSize(zoom);
  const x = Math.round(viewport.x / step) * step;
  const y = Math.round(viewport.y / step) * step;
  return useMemo(() => ({ x, y, zoom, width: CANVAS_SIZE, height: CANVAS_SIZE }), [x, y, zoom]);
}

function getRoadWidth(zoom: number): number {
  return Math.min(Math.max(2 * (zoom - 10), 2), 14);
}

/** The grid, the user's recent trips as roads, and `paths`. */
export function PathLayer({ viewport, paths }: { viewport: Viewport; paths?: readonly MapPath[] }) {
  const { colors, scheme } = useTheme();
  const { grid, road, roadOutline } = mapColors[scheme];
  const canvas = useCanvas(viewport);
  const { data: encodedRoads } = useDatabaseQuery(["recentPaths"], listRecentPaths);
  const roads = useMemo(() => encodedRoads?.map(decodePath) ?? [], [encodedRoads]);
  const roadData = useMemo(() => buildSvgPath(roads, canvas), [roads, canvas]);
  const lines = useMemo(
    () =>
      paths?.map(({ variant, segments }) => ({ variant, data: buildSvgPath(segments, canvas) })),
    [paths, canvas],
  );

  const scale = 2 ** (viewport.zoom - canvas.zoom);
  const worldSize = getWorldSize(viewport.zoom);
  const left = (canvas.x - viewport.x) * worldSize + (viewport.width - CANVAS_SIZE * scale) / 2;
  const top = (canvas.y - viewport.y) * worldSize + (viewport.height - CANVAS_SIZE * scale) / 2;
  const roadWidth = getRoadWidth(viewport.zoom);

  return (
    <G
      transform={`translate(${left} ${top}) scale(${scale})`}
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Path d={GRID_PATH} stroke={grid} strokeWidth={1 / scale} />
      <Path d={roadData} stroke={roadOutline} strokeWidth={(roadWidth + 2) / scale} />
      <Path d={roadData} stroke={road} strokeWidth={roadWidth / scale} />
      {lines?.map(({ variant, data }) => (
        <Fragment key={variant}>
          <Path d={data} stroke={colors.screenBackground} strokeWidth={(PATH_WIDTH + 4) / scale} />
          <Path d={data} stroke={colors[PATH_COLORS[variant]]} strokeWidth={PATH_WIDTH / scale} />
        </Fragment>
      ))}
    </G>
  );
}

import { type Point, projectToScreen, type Size, type Viewport } from "./camera";
import type { Coordinates } from "./coordinates";

const MIN_STEP_DP = 1.5;

function isSegmentOutside(start: Point, end: Point, { width, height }: Size): boolean {
  return (
    Math.max(start.x, end.x) < 0 ||
    Math.max(start.y, end.y) < 0 ||
    Math.min(start.x, end.x) > width ||
    Math.min(start.y, end.y) > height
  );
}

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** SVG path data for `lines`, without the segments that are outside `viewport` or too short to see. */
export function buildSvgPath(
  lines: readonly (readonly Coordinates[])[],
  viewport: Viewport,
): string {
  const commands: string[] = [];
  for (const line of lines) {
    let start: Point | null = null;
    let isConnected = false;
    for (const coordinates of line) {
      const end = projectToScreen(viewport, coordinates);
      start ??= end;
      if (Math.hypot(end.x - start.x, end.y - start.y) < MIN_STEP_DP) continue;
      const isVisible = !isSegmentOutside(start, end, viewport);
      if (isVisible && !isConnected) commands.push(`M${formatPoint(start)}`);
      if (isVisible) commands.push(`L${formatPoint(end)}`);
      isConnected = isVisible;
      start = end;
    }
  }
  return commands.join("");
}

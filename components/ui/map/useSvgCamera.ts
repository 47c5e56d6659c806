import { useMemo, useState } from "react";

import { type Camera, fitCamera, panCamera, type Size, type Viewport } from "@/lib/geo/camera";
import type { MapFocus } from "@/services/map";

import { MARKER_HEIGHT } from "./MarkerView";

/** Leaves room for the zoom buttons, and for a marker on the outermost focused point. */
const FOCUS_MARGIN = { side: 96, top: MARKER_HEIGHT + 12, bottom: 44 };
const MIN_FOCUS_LENGTH = 60;

interface CameraOptions extends Size {
  focus: MapFocus | null;
  topPadding: number;
  bottomPadding: number;
}

/** The camera frames `focus` until the user moves it, and again when `focus` becomes a new object. */
export function useSvgCamera({ focus, width, height, topPadding, bottomPadding }: CameraOptions) {
  const [userMove, setUserMove] = useState<{ camera: Camera; focus: MapFocus | null } | null>(null);

  const focusCamera = useMemo(() => {
    const top = topPadding + FOCUS_MARGIN.top;
    const bottom = bottomPadding + FOCUS_MARGIN.bottom;
    const camera = fitCamera(focus?.points ?? [], focus?.minSpanM ?? 0, {
      width: Math.max(width - 2 * FOCUS_MARGIN.side, MIN_FOCUS_LENGTH),
      height: Math.max(height - top - bottom, MIN_FOCUS_LENGTH),
    });
    return panCamera(camera, { x: 0, y: (top - bottom) / 2 });
  }, [focus, width, height, topPadding, bottomPadding]);

  if (userMove && userMove.focus !== focus) setUserMove(focus ? null : { ...userMove, focus });

  const camera = userMove?.camera ?? focusCamera;
  const viewport: Viewport = { ...camera, width, height };

  function moveCamera(transform: (camera: Camera) => Camera) {
    setUserMove((previous) => ({ camera: transform(previous?.camera ?? focusCamera), focus }));
  }

  return { viewport, moveCamera, hasSubject: focus !== null || userMove !== null };
}

import { useMemo, useState } from "react";

import type { DispensedFuel } from "@/lib/fuel/fuelTypes";
import { getEnclosingBounds } from "@/lib/geo/bounds";
import type { Coordinates } from "@/lib/geo/coordinates";
import type { MapFocus, VisibleArea } from "@/services/map";

import { useCurrentPosition, usePositionRefresh } from "./useLocation";
import { useAreaResults, useStartCircle } from "./useStations";

/** Stands in until the map has reported its visible area. */
const INITIAL_ZOOM = 14;
const REQUESTED_SPAN_M = 2400;

/** The camera of the Stations Map, and the results in its view. It moves to each new `requestedCenter`. */
export function useStationMap(fuelType: DispensedFuel, requestedCenter: Coordinates | undefined) {
  const position = useCurrentPosition();
  const refreshPosition = usePositionRefresh();
  const startQuery = useStartCircle(position, fuelType);
  const startCircle = startQuery.data ?? null;
  const [visibleArea, setVisibleArea] = useState<VisibleArea | null>(null);
  /** Null while the camera follows `startCircle`. Its focus is null after a gesture. */
  const [override, setOverride] = useState<{ focus: MapFocus | null } | null>(null);
  const [appliedCenter, setAppliedCenter] = useState<Coordinates>();

  if (requestedCenter && requestedCenter !== appliedCenter) {
    setAppliedCenter(requestedCenter);
    setOverride({ focus: { points: [requestedCenter], minSpanM: REQUESTED_SPAN_M } });
  }

  const startFocus = useMemo(
    () => startCircle && { points: [startCircle.center], minSpanM: 2 * startCircle.radiusM },
    [startCircle],
  );
  const isFollowing = override === null;
  const bounds = visibleArea ?? (startCircle && getEnclosingBounds(startCircle));
  // Before it has a focus, the system map reports a default region that the user did not choose.
  const searchBounds = isFollowing && !startCircle ? null : bounds;
  const resultsQuery = useAreaResults(searchBounds, fuelType, position);

  return {
    position,
    isFollowing,
    bounds: searchBounds,
    zoom: visibleArea?.zoom ?? INITIAL_ZOOM,
    focus: override ? override.focus : startFocus,
    query: startQuery.data === undefined ? { ...startQuery, data: undefined } : resultsQuery,
    setVisibleArea,
    // The system map reports every frame of a drag, so an unchanged focus must not render again.
    setFocus: (focus: MapFocus | null) =>
      setOverride((previous) => (previous?.focus === focus ? previous : { focus })),
    followPosition() {
      refreshPosition();
      setOverride(null);
    },
  };
}

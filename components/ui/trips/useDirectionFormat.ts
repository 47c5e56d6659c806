import { useLocalization } from "@/hooks/useLocalization";
import { useShortDistanceFormat } from "@/hooks/useLocation";
import {
  type Coordinates,
  getBearingDeg,
  getCompassPoint,
  getDistanceM,
} from "@/lib/geo/coordinates";

/** Returns a function that describes the straight line between two points: "3.2 km north-east". */
export function useDirectionFormat(): (start: Coordinates, end: Coordinates) => string {
  const { translate } = useLocalization();
  const formatDistance = useShortDistanceFormat();
  return (start, end) =>
    translate("guidance.direction", {
      distance: formatDistance(getDistanceM(start, end)),
      compassPoint: translate(`guidance.compass.${getCompassPoint(getBearingDeg(start, end))}`),
    });
}

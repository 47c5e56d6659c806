import { UserFacingError } from "@/lib/errors";
import type { Coordinates } from "@/lib/geo/coordinates";

import type { CommandContext } from "./context";
import { requestLocationPermission } from "./tripTracking";

/** Takes a new fix, after the system's prompt if needed. Throws UserFacingError without one. */
export async function requestCurrentPosition(context: CommandContext): Promise<Coordinates> {
  const { location, translate } = context;
  if ((await requestLocationPermission(context)) !== "granted") {
    throw new UserFacingError(translate("stations.location.notAllowed"));
  }
  const position = await location.getCurrentPosition();
  if (!position) throw new UserFacingError(translate("stations.location.switchedOff"));
  return position;
}

import { skipToken, useQuery } from "@tanstack/react-query";
import { useState } from "react";

import { readRouteFile } from "@/commands/gpxFiles";
import { UserFacingError } from "@/lib/errors";
import type { Coordinates } from "@/lib/geo/coordinates";
import type { Route } from "@/lib/guidance/route";
import type { Destination } from "@/lib/trips/trip";

import { useAction } from "./useAction";
import { useServices } from "./useAppInstance";
import { useLocalization } from "./useLocalization";

/** At most one of these is set. */
interface Choice {
  target?: Destination;
  fileRoute?: Route;
  refusedFile?: { name: string; cause: string };
}

export type TripPlanState = ReturnType<typeof useTripPlan>;

/** The destination or GPX route of a trip that has not started yet. */
export function useTripPlan(origin: Coordinates | null, initialTarget?: Destination) {
  const { routePlanner, filePicker, fileStore } = useServices();
  const { translate } = useLocalization();
  const { runAction, isRunning } = useAction();
  const [{ target, fileRoute, refusedFile }, setChoice] = useState<Choice>({
    target: initialTarget,
  });

  const planning = useQuery({
    queryKey: ["plannedRoute", origin, target],
    queryFn:
      routePlanner && origin && target ? () => routePlanner.planRoute(origin, target) : skipToken,
  });

  async function chooseRouteFile() {
    const file = await filePicker.pickFile();
    if (!file) return;
    try {
      setChoice({ fileRoute: await readRouteFile({ fileStore, translate }, file) });
    } catch (error) {
      if (!(error instanceof UserFacingError)) throw error;
      setChoice({ refusedFile: { name: file.name, cause: error.message } });
    }
  }

  return {
    target: target ?? null,
    route: fileRoute ?? planning.data ?? null,
    refusedFile,
    isReadingFile: isRunning,
    isRoutingUnavailable:
      target !== undefined && (!routePlanner || planning.isError || planning.data === null),
    selectTarget: (destination: Destination) => setChoice({ target: destination }),
    pickRouteFile: () => runAction(chooseRouteFile),
    clearChoice: () => setChoice({}),
  };
}

import { listRecentManualReadings } from "@/db/manualReadings";
import {
  findAdjacentReading,
  findOdometerConflict,
  type ReadingCandidate,
  type ReadingPosition,
} from "@/db/odometerCheck";
import { getVehicle } from "@/db/vehicles";
import { MAX_UNCONFIRMED_JUMP_KM } from "@/lib/odometer/readings";

import { useAppInstance } from "./useAppInstance";
import { useDatabaseQuery } from "./useDatabaseQuery";
import { useDialog } from "./useDialog";
import { useLocalization } from "./useLocalization";

export function usePreviousReading(position: ReadingPosition) {
  return useDatabaseQuery(["previousReading", position], (database) => ({
    reading: findAdjacentReading(database, position, "previous"),
    startOdometerKm: getVehicle(database, position.vehicleId).startOdometerKm,
  }));
}

export function useManualReadings(vehicleId: string) {
  return useDatabaseQuery(["manualReadings", vehicleId], (database) =>
    listRecentManualReadings(database, vehicleId),
  );
}

interface ReviewOptions {
  /** The record's accepted reading before the edit, which needs no second confirmation. */
  storedKm?: number | null;
  /** Receives the message for the odometer field. */
  onConflict: (message: string) => void;
}

/** Returns a function that checks a typed reading with the user. It resolves to true if saving may proceed. */
export function useOdometerReview() {
  const { database } = useAppInstance();
  const { translate, formatter } = useLocalization();
  const { requestConfirmation } = useDialog();
  const formatReading = (odometerKm: number) => formatter.formatDistance(odometerKm, 0, 1);

  return async (
    candidate: ReadingCandidate,
    { storedKm, onConflict }: ReviewOptions,
  ): Promise<boolean> => {
    const conflict = findOdometerConflict(database, candidate);
    if (conflict) {
      const { source, date, odometerKm } = conflict.reading;
      onConflict(
        translate(`odometer.conflict.${conflict.kind}`, {
          source: translate(`odometer.sources.${source}`),
          date: formatter.formatDate(date),
          odometer: formatReading(odometerKm),
        }),
      );
      return false;
    }
    if (candidate.odometerKm === storedKm) return true;

    const { name, startOdometerKm } = getVehicle(database, candidate.vehicleId);
    const odometer = formatReading(candidate.odometerKm);
    const cancelLabel = translate("odometer.correct");
    if (candidate.odometerKm < startOdometerKm) {
      return requestConfirmation({
        title: translate("odometer.belowStart.title"),
        message: translate("odometer.belowStart.message", {
          vehicle: name,
          start: formatReading(startOdometerKm),
          odometer,
        }),
        confirmLabel: translate("odometer.belowStart.confirm"),
        cancelLabel,
      });
    }

    const previousKm =
      findAdjacentReading(database, candidate, "previous")?.odometerKm ?? startOdometerKm;
    const jumpKm = candidate.odometerKm - previousKm;
    // A starting odometer of zero means that the user left it empty.
    if (previousKm === 0 || jumpKm <= MAX_UNCONFIRMED_JUMP_KM) return true;
    return requestConfirmation({
      title: translate("odometer.jump.title", { odometer }),
      message: translate("odometer.jump.message", {
        distance: formatReading(jumpKm),
        previous: formatReading(previousKm),
      }),
      confirmLabel: translate("odometer.jump.confirm"),
      cancelLabel,
    });
  };
}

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
  /** The record before the edit. Its accepted reading needs no second confirmation. */
  stored?: { vehicleId: string; odometerKm: number | null; needsReview: boolean } | null;
  /** Receives the message of a conflict at its odometer field. */
  form: {
    setError(
      name: "odometerKm",
      error: { message: string },
      options: { shouldFocus: boolean },
    ): void;
  };
}

type OptionalReading = Omit<ReadingCandidate, "odometerKm"> & { odometerKm: number | null };

/** Returns a function that checks a typed reading with the user. It resolves to true if saving may proceed. */
export function useOdometerReview() {
  const { database } = useAppInstance();
  const { translate, formatter } = useLocalization();
  const { requestConfirmation } = useDialog();
  const formatReading = (odometerKm: number) => formatter.formatDistance(odometerKm, 0, 1);

  return async (record: OptionalReading, { stored, form }: ReviewOptions): Promise<boolean> => {
    if (record.odometerKm === null) return true;
    const candidate = { ...record, odometerKm: record.odometerKm };
    const conflict = findOdometerConflict(database, candidate);
    if (conflict) {
      const { source, date, odometerKm } = conflict.reading;
      const message = translate(`odometer.conflict.${conflict.kind}`, {
        source: translate(`odometer.sources.${source}`),
        date: formatter.formatDate(date),
        odometer: formatReading(odometerKm),
      });
      form.setError("odometerKm", { message }, { shouldFocus: true });
      return false;
    }
    const isUnchanged =
      candidate.vehicleId === stored?.vehicleId && candidate.odometerKm === stored.odometerKm;
    if (isUnchanged && !stored.needsReview) return true;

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

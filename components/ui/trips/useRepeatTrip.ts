import { useRef } from "react";

import { repeatTrip } from "@/commands/trips";
import { showSuccessToast } from "@/components/ui/primitives";
import type { Trip } from "@/db/schema/trips";
import { useAction } from "@/hooks/useAction";
import { useServices } from "@/hooks/useAppInstance";
import { useCommand } from "@/hooks/useCommand";
import { useLocalization } from "@/hooks/useLocalization";
import { isDoubleTap } from "@/lib/trips/doubleTap";
import { formatTripTitle } from "@/lib/trips/tripText";

/** Returns a function that logs a trip again for today and confirms it in a toast. */
export function useRepeatTrip(): (trip: Trip) => Promise<void> {
  const { translate } = useLocalization();
  const { runAction } = useAction();
  const runRepeatTrip = useCommand(repeatTrip);
  const { clock } = useServices();
  const lastRepeatMsRef = useRef(0);
  return (trip) =>
    runAction(async () => {
      // The write ends before a second tap arrives, so the lock of `runAction` does not catch it.
      if (isDoubleTap(lastRepeatMsRef.current, clock.getNow().getTime())) return;
      await runRepeatTrip(trip.id);
      lastRepeatMsRef.current = clock.getNow().getTime();
      showSuccessToast(translate("trips.repeat.done", { name: formatTripTitle(translate, trip) }));
    });
}

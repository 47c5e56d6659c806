import { repeatTrip } from "@/commands/trips";
import { showSuccessToast } from "@/components/ui/primitives";
import type { Trip } from "@/db/schema/trips";
import { useAction } from "@/hooks/useAction";
import { useCommand } from "@/hooks/useCommand";
import { useLocalization } from "@/hooks/useLocalization";
import { formatTripTitle } from "@/lib/trips/tripText";

/** Returns a function that logs a trip again for today and confirms it in a toast. */
export function useRepeatTrip(): (trip: Trip) => Promise<void> {
  const { translate } = useLocalization();
  const { runAction } = useAction();
  const runRepeatTrip = useCommand(repeatTrip);
  return (trip) =>
    runAction(async () => {
      await runRepeatTrip(trip.id);
      showSuccessToast(translate("trips.repeat.done", { name: formatTripTitle(translate, trip) }));
    });
}

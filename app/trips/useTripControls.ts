import { StackActions, useNavigation } from "@react-navigation/native";

import { finishTrip, pauseTrip, resumeTrip } from "@/commands/tripRecording";
import { deleteTrip } from "@/commands/trips";
import { showSuccessToast } from "@/components/ui/primitives";
import type { OpenTrip } from "@/db/openTrip";
import { useServices } from "@/hooks/useAppInstance";
import { useCommand } from "@/hooks/useCommand";
import { useDialog } from "@/hooks/useDialog";
import { useLocalization } from "@/hooks/useLocalization";
import { isDoubleTap } from "@/lib/trips/doubleTap";

/** A shorter distance would be shown as zero, so the user is asked to type one. */
const MIN_RECORDED_DISTANCE_M = 100;

/** The actions of the recorder's buttons. */
export function useTripControls({ tripId, state, trace, intervals }: OpenTrip) {
  const navigation = useNavigation();
  const { translate, formatter } = useLocalization();
  const { clock } = useServices();
  const { requestConfirmation } = useDialog();
  const runPauseTrip = useCommand(pauseTrip);
  const runResumeTrip = useCommand(resumeTrip);
  const runFinishTrip = useCommand(finishTrip);
  const runDeleteTrip = useCommand(deleteTrip);

  // Pause and Stop appear where Start was, and Resume where Pause was.
  function followsStateChange(): boolean {
    const interval = intervals.at(-1);
    return isDoubleTap(interval?.endMs ?? interval?.startMs ?? 0, clock.getNow().getTime());
  }

  async function togglePause() {
    if (followsStateChange()) return;
    await (state === "paused" ? runResumeTrip() : runPauseTrip());
  }

  async function stopTrip() {
    if (followsStateChange()) return;
    if (trace.distanceM < MIN_RECORDED_DISTANCE_M) {
      await runPauseTrip();
      navigation.dispatch(StackActions.replace("TripForm", { tripId }));
      return;
    }
    await runFinishTrip();
    showSuccessToast(translate("trips.form.saved"));
    // The user can go back while a long track is being saved.
    if (navigation.isFocused()) navigation.dispatch(StackActions.replace("TripDetail", { tripId }));
  }

  async function discardTrip() {
    const isConfirmed = await requestConfirmation({
      title: translate("trips.discard.title"),
      message: translate("trips.discard.message", {
        distance: formatter.formatDistance(trace.distanceM / 1000, 1),
      }),
      confirmLabel: translate("trips.discard.label"),
      cancelLabel: translate("trips.discard.cancel"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runDeleteTrip(tripId);
    showSuccessToast(translate("trips.discard.done"));
    navigation.goBack();
  }

  return { togglePause, stopTrip, discardTrip };
}

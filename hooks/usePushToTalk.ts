import { useCallback, useEffect, useRef } from "react";
import { AppState } from "react-native";

import type { TalkStatus } from "@/services/intercomTransport";

import { useServices } from "./useAppInstance";
import { useSettings } from "./useSettings";

/** Returns the press handlers of a push-to-talk button in the user's talk mode. */
export function usePushToTalk(talkStatus: TalkStatus) {
  const { intercom } = useServices();
  const { talkMode } = useSettings();
  const isHeldRef = useRef(false);

  function startHold(): void {
    isHeldRef.current = true;
    intercom.startTalking();
  }

  const endHold = useCallback(() => {
    if (isHeldRef.current) intercom.stopTalking();
    isHeldRef.current = false;
  }, [intercom]);

  // No release event arrives if the phone locks, or the button unmounts, during a hold.
  useEffect(() => {
    const subscription = AppState.addEventListener("change", endHold);
    return () => {
      subscription.remove();
      endHold();
    };
  }, [endHold]);

  return talkMode === "hold"
    ? { onPressIn: startHold, onPressOut: endHold }
    : { onPress: talkStatus === "talking" ? intercom.stopTalking : intercom.startTalking };
}

import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "./useAppInstance";

/**
 * Says aloud when a rider is lost or back, and logs native intercom errors. Call it once per app.
 * It reacts to transport events and not to renders, so it also works with the screen off.
 */
export function useIntercomAnnouncements(): void {
  const { intercom, speech, logError } = useServices();
  const { t: translate } = useTranslation();

  useEffect(() => {
    function speakUnlessMuted(text: string): void {
      const state = intercom.getState();
      if (state.status !== "open" || state.room.isMuted) return;
      if (state.room.talkStatus !== "interrupted") speech.speakText(text);
    }

    return intercom.addListener((event) => {
      if (event.type === "error") {
        logError(event.error);
      } else if (event.type === "memberLost") {
        speakUnlessMuted(translate("intercom.member.lostNotice", { name: event.member.name }));
      } else if (event.type === "memberSeen" && event.wasLost) {
        speakUnlessMuted(translate("intercom.member.backNotice", { name: event.member.name }));
      }
    });
  }, [intercom, logError, speech, translate]);
}

import type { Notifier } from "@/services/notifier";
import { createFakeNotifier } from "@/test/fakes/fakeNotifier";
import { toast } from "sonner-native";

import type { Scenario } from "./scenario";

/** Long enough for the toast of the save that caused the notification to be read. */
const DELIVERY_DELAY_MS = 2000;

/** A toast stands in for the system's banner. As on a new phone, the permission must be asked first. */
export function createBrowserNotifier(scenario: Scenario): Notifier {
  const notifier = createFakeNotifier(
    { getNow: () => new Date() },
    scenario === "denied" ? "denied" : "undetermined",
  );
  return {
    ...notifier,
    async showNotification(notification) {
      const showToast = () =>
        toast(notification.title, {
          description: notification.body,
          onPress: () => notifier.tapNotification(notification),
        });
      window.setTimeout(showToast, DELIVERY_DELAY_MS);
    },
  };
}

import { useEffect } from "react";
import { AppState } from "react-native";

import { enableNotifications, syncReminders } from "@/commands/reminderSync";

import { useServices } from "./useAppInstance";
import { useCommand } from "./useCommand";
import { useDatabaseQuery } from "./useDatabaseQuery";
import { useDialog } from "./useDialog";
import { useErrorToast } from "./useErrorToast";
import { useLocalization } from "./useLocalization";

export function useNotificationPermission() {
  const { notifier } = useServices();
  return useDatabaseQuery(["notificationPermission"], () => notifier.getPermission()).data;
}

/** Returns a function that explains and requests the permission, unless the user has already decided. */
export function useOfferNotifications(): () => Promise<void> {
  const { notifier } = useServices();
  const { translate } = useLocalization();
  const { requestConfirmation } = useDialog();
  const showErrorToast = useErrorToast();
  const requestNotifications = useCommand(enableNotifications);

  async function offerNotifications() {
    if ((await notifier.getPermission()) !== "undetermined") return;
    const isAccepted = await requestConfirmation({
      title: translate("reminders.permission.title"),
      message: translate("reminders.permission.message"),
      confirmLabel: translate("reminders.permission.allow"),
      cancelLabel: translate("reminders.permission.decline"),
    });
    if (isAccepted) await requestNotifications();
  }

  // The offer follows a successful save, which its failure must not turn into a failed one.
  return () => offerNotifications().catch(showErrorToast);
}

/** Recalculates reminders, and so refreshes every query, on opening and on each return to the foreground. */
export function useForegroundSync(): void {
  const runSync = useCommand(syncReminders);
  useEffect(() => {
    void runSync();
    const subscription = AppState.addEventListener("change", (state) => {
      if (state === "active") void runSync();
    });
    return () => subscription.remove();
  }, [runSync]);
}

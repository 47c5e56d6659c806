import { enableNotifications } from "@/commands/reminderSync";
import { Notice } from "@/components/ui/primitives";
import { useAction } from "@/hooks/useAction";
import { useServices } from "@/hooks/useAppInstance";
import { useCommand } from "@/hooks/useCommand";
import { useLocalization } from "@/hooks/useLocalization";
import { useNotificationPermission } from "@/hooks/useNotifications";

/** Says that notifications are off, and offers to turn them on. */
export function NotificationNotice() {
  const { translate } = useLocalization();
  const { openSystemSettings } = useServices();
  const { runAction } = useAction();
  const permission = useNotificationPermission();
  const requestNotifications = useCommand(enableNotifications);

  switch (permission) {
    case "undetermined":
      return (
        <Notice
          icon="bell-ring-outline"
          message={translate("reminders.permission.message")}
          action={{
            label: translate("reminders.permission.allow"),
            onPress: () => runAction(requestNotifications),
          }}
        />
      );
    case "denied":
      return (
        <Notice
          tone="warning"
          icon="bell-off-outline"
          title={translate("reminders.permission.deniedTitle")}
          message={translate("reminders.permission.deniedMessage")}
          action={{
            label: translate("common.openSettings"),
            onPress: () => runAction(openSystemSettings),
          }}
        />
      );
    default:
      return null;
  }
}

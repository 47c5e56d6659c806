import type { Clock } from "@/services/clock";
import type { LocalNotification, Notifier, PendingNotification } from "@/services/notifier";
import type { PermissionStatus } from "@/services/permission";

type ScheduledNotification = LocalNotification & PendingNotification & { time: Date };

/** A notification centre on `clock`. An undetermined permission is granted on request. */
export function createFakeNotifier(clock: Clock, initialPermission: PermissionStatus = "granted") {
  const delivered: LocalNotification[] = [];
  const pending = new Map<string, ScheduledNotification>();
  let permission = initialPermission;
  let tapListener: ((reminderId: string | null) => void) | null = null;
  let launchNotification: LocalNotification | null = null;

  function deliverDueNotifications() {
    for (const notification of pending.values()) {
      if (notification.time > clock.getNow()) continue;
      pending.delete(notification.id);
      delivered.push(notification);
    }
  }

  const notifier = {
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === "undetermined") permission = "granted";
      return permission;
    },
    showNotification: async (notification) => void delivered.push(notification),
    scheduleNotification: async (notification, time) =>
      void pending.set(notification.id, { ...notification, time }),
    cancelNotification: async (id) => void pending.delete(id),
    async listPendingNotifications() {
      deliverDueNotifications();
      return [...pending.values()];
    },
    subscribeToTaps(listener) {
      tapListener = listener;
      if (launchNotification) listener(launchNotification.reminderId);
      launchNotification = null;
      return () => (tapListener = null);
    },
  } satisfies Notifier;

  return {
    ...notifier,
    setPermission: (status: PermissionStatus) => void (permission = status),
    listDelivered() {
      deliverDueNotifications();
      return delivered;
    },
    /** Before the app runs, this is the tap that launches it. */
    tapNotification(notification: LocalNotification) {
      if (tapListener) tapListener(notification.reminderId);
      else launchNotification = notification;
    },
  };
}

import type { PermissionStatus } from "./permission";

export interface LocalNotification {
  /** A notification replaces a pending one with the same id. */
  id: string;
  title: string;
  body: string;
  /** The reminder to open on a tap. Null opens the list. */
  reminderId: string | null;
}

export interface PendingNotification {
  id: string;
  /** Changes whenever the time or text of the notification does. */
  revision: string;
}

/** Local notifications. Nothing is pushed from a server. */
export interface Notifier {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  showNotification(notification: LocalNotification): Promise<void>;
  scheduleNotification(
    notification: LocalNotification & PendingNotification,
    time: Date,
  ): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  listPendingNotifications(): Promise<PendingNotification[]>;
  /** Also reports the tap that launched the app. Returns a function that unsubscribes. */
  subscribeToTaps(listener: (reminderId: string | null) => void): () => void;
}

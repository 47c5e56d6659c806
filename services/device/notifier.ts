import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { en } from "@/locales/en";

import type { LocalNotification, Notifier } from "../notifier";
import type { PermissionStatus } from "../permission";

const CHANNEL_ID = "reminders";

// Without a handler, a notification that arrives while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android shows its permission prompt only once a channel exists. Creating one again is harmless. */
async function ensureChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: en.reminders.title,
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function toPermissionStatus({
  granted,
  canAskAgain,
  status,
}: Notifications.NotificationPermissionsStatus): PermissionStatus {
  if (granted) return "granted";
  // Before Android 13 there is no prompt: notifications that are off stay off until changed in Settings.
  const hasPrompt =
    Platform.OS === "android" ? Platform.Version >= 33 && canAskAgain : status === "undetermined";
  return hasPrompt ? "undetermined" : "denied";
}

async function requestNotification(
  { id, title, body, ...data }: LocalNotification,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    // iOS accepts only property-list values, so a null is left out.
    content: {
      title,
      body,
      sound: true,
      data: Object.fromEntries(Object.entries(data).filter(([, value]) => value !== null)),
    },
    trigger,
  });
}

function readText({ content }: Notifications.NotificationRequest, key: string): string | null {
  const value = content.data?.[key];
  return typeof value === "string" ? value : null;
}

export const deviceNotifier: Notifier = {
  async getPermission() {
    await ensureChannel();
    return toPermissionStatus(await Notifications.getPermissionsAsync());
  },

  async requestPermission() {
    await ensureChannel();
    return toPermissionStatus(await Notifications.requestPermissionsAsync());
  },

  showNotification: (notification) => requestNotification(notification, { channelId: CHANNEL_ID }),

  scheduleNotification: (notification, date) =>
    requestNotification(notification, {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date,
      channelId: CHANNEL_ID,
    }),

  cancelNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),

  async listPendingNotifications() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map((request) => ({
      id: request.identifier,
      revision: readText(request, "revision") ?? "",
    }));
  },

  subscribeToTaps(listener) {
    function handleResponse({ notification }: Notifications.NotificationResponse) {
      Notifications.clearLastNotificationResponse();
      listener(readText(notification.request, "reminderId"));
    }
    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};

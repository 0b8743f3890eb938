import { PermissionStatus } from "expo";
import * as ExpoNotifications from "expo-notifications";
import { Platform } from "react-native";

import type { LocalNotification, NotificationPermission, Notifications } from "@/services/Notifications";
import type { Unsubscribe } from "@/utils/createStore";

const CHANNEL_ID = "reminders";

/** Android keeps the user's changes to a channel that already exists. */
async function createChannel(): Promise<ExpoNotifications.NotificationChannel | null> {
  if (Platform.OS !== "android") return null;
  return ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: "Reminders",
    importance: ExpoNotifications.AndroidImportance.HIGH,
  });
}

async function getPermission(): Promise<NotificationPermission> {
  const { status, granted, canAskAgain } = await ExpoNotifications.getPermissionsAsync();
  if (!granted && canAskAgain) return "requestable";
  // On Android 13 and later, only `status` reflects the app's notification switch.
  if (status !== PermissionStatus.GRANTED) return "blocked";
  const channel = await createChannel();
  return channel?.importance === ExpoNotifications.AndroidImportance.NONE ? "blocked" : "granted";
}

async function requestPermission(): Promise<void> {
  // Android 13 shows the prompt only after a channel exists.
  await createChannel();
  await ExpoNotifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true }, android: {} });
}

async function listPendingIds(): Promise<string[]> {
  const requests = await ExpoNotifications.getAllScheduledNotificationsAsync();
  return requests.map(({ identifier }) => identifier);
}

async function scheduleNotification({ id, title, body, url, triggerMs }: LocalNotification): Promise<void> {
  await ExpoNotifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { url } },
    trigger: { type: ExpoNotifications.SchedulableTriggerInputTypes.DATE, date: triggerMs, channelId: CHANNEL_ID },
  });
}

function subscribeToTaps(listener: (url: string) => void): Unsubscribe {
  // The library stores a response before it emits the event. Reading only the stored copy reports each tap once.
  function consumeLastResponse(): void {
    const response = ExpoNotifications.getLastNotificationResponse();
    if (!response) return;
    ExpoNotifications.clearLastNotificationResponse();
    const url = response.notification.request.content.data?.url;
    if (typeof url === "string") listener(url);
  }

  const subscription = ExpoNotifications.addNotificationResponseReceivedListener(consumeLastResponse);
  consumeLastResponse();
  return () => subscription.remove();
}

export function createDeviceNotifications(reportError: (error: unknown) => void): Notifications {
  // Without a handler, the library discards a notification that arrives while the app is in the foreground.
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
    handleError: (_notificationId, error) => reportError(error),
  });
  return {
    getPermission,
    requestPermission,
    listPendingIds,
    scheduleNotification,
    cancelNotification: ExpoNotifications.cancelScheduledNotificationAsync,
    subscribeToTaps,
  };
}

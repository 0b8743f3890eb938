import { PermissionStatus } from "expo";
import * as ExpoNotifications from "expo-notifications";

import type { LocalNotification, NotificationPermission, Notifications } from "@/services/Notifications";
import type { Unsubscribe } from "@/utils/createStore";

/** With null, no channel function is called, and Android uses the library's fallback channel. */
type ChannelId = string | null;

/** Android keeps the user's changes to a channel that already exists. */
async function createChannel(channelId: ChannelId): Promise<ExpoNotifications.NotificationChannel | null> {
  if (channelId === null) return null;
  return ExpoNotifications.setNotificationChannelAsync(channelId, {
    name: "Reminders",
    importance: ExpoNotifications.AndroidImportance.HIGH,
  });
}

async function getPermission(channelId: ChannelId): Promise<NotificationPermission> {
  const { status, granted, canAskAgain } = await ExpoNotifications.getPermissionsAsync();
  if (!granted && canAskAgain) return "requestable";
  // On Android 13 and later, only `status` reflects the app's notification switch.
  if (status !== PermissionStatus.GRANTED) return "blocked";
  const channel = await createChannel(channelId);
  return channel?.importance === ExpoNotifications.AndroidImportance.NONE ? "blocked" : "granted";
}

async function requestPermission(channelId: ChannelId): Promise<void> {
  // Android 13 shows the prompt only after a channel exists.
  await createChannel(channelId);
  await ExpoNotifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true }, android: {} });
}

async function listPendingIds(): Promise<string[]> {
  const requests = await ExpoNotifications.getAllScheduledNotificationsAsync();
  return requests.map(({ identifier }) => identifier);
}

async function scheduleNotification(notification: LocalNotification, channelId: ChannelId): Promise<void> {
  const { id, title, body, url, triggerMs } = notification;
  await ExpoNotifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { url } },
    trigger: {
      type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
      date: triggerMs,
      channelId: channelId ?? undefined,
    },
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

export function createDeviceNotifications(channelId: ChannelId, reportError: (error: unknown) => void): Notifications {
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
    getPermission: () => getPermission(channelId),
    requestPermission: () => requestPermission(channelId),
    listPendingIds,
    scheduleNotification: (notification) => scheduleNotification(notification, channelId),
    cancelNotification: ExpoNotifications.cancelScheduledNotificationAsync,
    subscribeToTaps,
  };
}

import type { LocalNotification, NotificationPermission, Notifications } from "@/services/Notifications";
import type { Clock } from "@/services/Services";

export const NOTIFICATION_BEHAVIORS = ["normal", "permissionDenied", "schedulingError"] as const;

export type FakeNotifications = Notifications & {
  behavior: (typeof NOTIFICATION_BEHAVIORS)[number];
  permission: NotificationPermission;
  promptCount: number;
  /** By id. The fake never delivers: a notification stays here until it is cancelled or a test deletes it. */
  pendingNotifications: Map<string, LocalNotification>;
  /** A tap that has no subscriber is held for the next one, as on a cold start. */
  emitTap(url: string): void;
};

export function createFakeNotifications(clock: Clock): FakeNotifications {
  let tapListener: ((url: string) => void) | null = null;
  const unreportedUrls: string[] = [];

  const notifications: FakeNotifications = {
    behavior: "normal",
    permission: "requestable",
    promptCount: 0,
    pendingNotifications: new Map(),
    getPermission: async () => notifications.permission,
    async requestPermission() {
      if (notifications.permission !== "requestable") return;
      notifications.promptCount += 1;
      notifications.permission = notifications.behavior === "permissionDenied" ? "blocked" : "granted";
    },
    listPendingIds: async () => [...notifications.pendingNotifications.keys()],
    async scheduleNotification(notification) {
      if (notifications.behavior === "schedulingError") throw new Error("Fake notification scheduling failed");
      if (notification.triggerMs <= clock.getNowMs()) {
        throw new RangeError(`triggerMs must be in the future, received ${notification.triggerMs}`);
      }
      notifications.pendingNotifications.set(notification.id, notification);
    },
    async cancelNotification(id) {
      notifications.pendingNotifications.delete(id);
    },
    emitTap(url) {
      if (tapListener === null) unreportedUrls.push(url);
      else tapListener(url);
    },
    subscribeToTaps(listener) {
      tapListener = listener;
      for (const url of unreportedUrls.splice(0)) listener(url);
      return () => {
        tapListener = null;
      };
    },
  };
  return notifications;
}

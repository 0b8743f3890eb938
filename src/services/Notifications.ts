import type { Unsubscribe } from "@/utils/createStore";

/** The app can prompt for a `requestable` permission. Only the system settings can change a `blocked` one. */
export type NotificationPermission = "granted" | "requestable" | "blocked";

export type LocalNotification = {
  id: string;
  title: string;
  body: string;
  /** The link that a tap opens. */
  url: string;
  triggerMs: number;
};

export type Notifications = {
  /** Never prompts the user. */
  getPermission(): Promise<NotificationPermission>;
  /** Prompts the user if the permission is `requestable`, and resolves after the answer. */
  requestPermission(): Promise<void>;
  /** Includes notifications that are due but that the system has not delivered yet. */
  listPendingIds(): Promise<string[]>;
  /** Replaces a pending notification that has the same `id`. `triggerMs` must be in the future. */
  scheduleNotification(notification: LocalNotification): Promise<void>;
  cancelNotification(id: string): Promise<void>;
  /** Reports each tap once, including a tap that launched the app. */
  subscribeToTaps(listener: (url: string) => void): Unsubscribe;
};

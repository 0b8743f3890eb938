import * as ExpoNotifications from "expo-notifications";

import { createDeviceNotifications } from "./createDeviceNotifications";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const DAY_URL = "moonwake://day?locationId=river&date=2027-10-18";
const GRANTED_RESPONSE = { status: "granted", granted: true, canAskAgain: true };
const notifications = createDeviceNotifications("reminders", jest.fn());

test("presents a notification that arrives in the foreground", async () => {
  const [handler] = ExpoNotifications.setNotificationHandler.mock.lastCall;

  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
});

test.each([
  [GRANTED_RESPONSE, "granted"],
  [{ status: "undetermined", granted: false, canAskAgain: true }, "requestable"],
  [{ status: "denied", granted: false, canAskAgain: false }, "blocked"],
  [{ status: "denied", granted: true, canAskAgain: true }, "blocked"],
])("the permission response %j is %s", async (response, expected) => {
  ExpoNotifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await notifications.getPermission()).toBe(expected);
});

test("a disabled channel blocks the permission", async () => {
  ExpoNotifications.getPermissionsAsync.mockResolvedValue(GRANTED_RESPONSE);
  ExpoNotifications.setNotificationChannelAsync.mockResolvedValueOnce({
    importance: ExpoNotifications.AndroidImportance.NONE,
  });

  expect(await notifications.getPermission()).toBe("blocked");
});

test("creates the Android channel before the permission request", async () => {
  const calls = [];
  ExpoNotifications.setNotificationChannelAsync.mockImplementationOnce(async () => calls.push("channel"));
  ExpoNotifications.requestPermissionsAsync.mockImplementationOnce(async () => calls.push("request"));

  await notifications.requestPermission();

  expect(calls).toEqual(["channel", "request"]);
});

test("calls no channel function when channelId is null", async () => {
  ExpoNotifications.getPermissionsAsync.mockResolvedValue(GRANTED_RESPONSE);
  ExpoNotifications.setNotificationChannelAsync.mockClear();
  const notificationsWithoutChannel = createDeviceNotifications(null, jest.fn());

  await notificationsWithoutChannel.requestPermission();
  await notificationsWithoutChannel.getPermission();

  expect(ExpoNotifications.setNotificationChannelAsync).not.toHaveBeenCalled();
});

test("schedules a date trigger under the notification's id", async () => {
  await notifications.scheduleNotification({ id: "id", title: "Major", body: "River", url: DAY_URL, triggerMs: 5000 });

  expect(ExpoNotifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: "id",
    content: { title: "Major", body: "River", sound: true, data: { url: DAY_URL } },
    trigger: { type: "date", date: 5000, channelId: "reminders" },
  });
});

test("reports the launching tap once, despite a later event and a second subscription", () => {
  const { addNotificationResponseReceivedListener, clearLastNotificationResponse, getLastNotificationResponse } =
    ExpoNotifications;
  getLastNotificationResponse.mockReturnValue({ notification: { request: { content: { data: { url: DAY_URL } } } } });
  clearLastNotificationResponse.mockImplementation(() => getLastNotificationResponse.mockReturnValue(null));
  const listener = jest.fn();

  notifications.subscribeToTaps(listener);
  const [emitResponseEvent] = addNotificationResponseReceivedListener.mock.lastCall;
  emitResponseEvent();
  notifications.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[DAY_URL]]);
});

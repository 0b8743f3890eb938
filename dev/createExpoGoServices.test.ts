import { createExpoGoServices } from "./createExpoGoServices";

jest.mock("@/services/device/createCoreServices", () => ({ createCoreServices: () => ({ reportError: jest.fn() }) }));
jest.mock("expo", () => ({ PermissionStatus: { GRANTED: "granted" } }));
jest.mock("expo-notifications", () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  getPermissionsAsync: async () => ({ status: "granted", granted: true }),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: () => Promise.reject(new Error("null cannot be cast to NotificationsChannelsProvider")),
  setNotificationHandler: jest.fn(),
}));

test("the notification permission is granted although the channel provider is absent", async () => {
  const { notifications } = createExpoGoServices();

  await notifications.requestPermission();

  expect(await notifications.getPermission()).toBe("granted");
});

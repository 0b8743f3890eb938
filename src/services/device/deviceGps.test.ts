import { getForegroundPermissionsAsync, watchPositionAsync } from "expo-location";
import { Platform } from "react-native";

import { deviceGps } from "./deviceGps";

jest.mock("expo-location", () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));
jest.mock("react-native", () => ({ Platform: {} }));

/** Emits a location as `LocationUtils.swift` exports it, and returns the fixes that the adapter reports. */
async function emitLocation({ platform = "ios", ageMs, accuracy = 5, accuracyAuthorization = "full" }) {
  getForegroundPermissionsAsync.mockResolvedValue({ ios: { accuracy: accuracyAuthorization } });
  Platform.OS = platform;
  const fixes = [];
  await deviceGps.watchPosition((fix) => fixes.push(fix), jest.fn());
  const [, listener] = watchPositionAsync.mock.lastCall;
  listener({ coords: { latitude: 45.5, longitude: -122.6, accuracy }, timestamp: Date.now() - ageMs });
  return fixes;
}

test("reports a fix that is 2 s old", async () => {
  expect(await emitLocation({ ageMs: 2000 })).toEqual([{ lat: 45.5, lon: -122.6, accuracyM: 5 }]);
});

test("ignores a cached fix that is 1 min old on iOS", async () => {
  expect(await emitLocation({ ageMs: 60_000 })).toEqual([]);
});

test("ignores a cached 1,400 m fix that is 10 min old on iOS", async () => {
  expect(await emitLocation({ ageMs: 600_000, accuracy: 1400 })).toEqual([]);
});

test("reports a fix that is 10 min old while Precise Location is off", async () => {
  expect(await emitLocation({ ageMs: 600_000, accuracyAuthorization: "reduced" })).toHaveLength(1);
});

test("ignores a fix that is 1 h old while Precise Location is off", async () => {
  expect(await emitLocation({ ageMs: 3_600_000, accuracyAuthorization: "reduced" })).toEqual([]);
});

test("reports a fix on an Android device whose clock is 1 h fast", async () => {
  expect(await emitLocation({ platform: "android", ageMs: 3_600_000 })).toHaveLength(1);
});

import * as ExpoLocation from "expo-location";
import { Platform } from "react-native";

import type { Gps } from "@/services/Gps";
import { MINUTE_MS, SECOND_MS } from "@/utils/durations";

const WATCH_OPTIONS: ExpoLocation.LocationOptions = {
  accuracy: ExpoLocation.Accuracy.High,
  // Without these, a stationary device does not report that its accuracy has improved.
  distanceInterval: 0,
  timeInterval: SECOND_MS,
  // The refresh on resume must not open Android's location accuracy dialog.
  mayShowUserSettingsDialog: false,
};

const MAX_FIX_AGE_MS = 15 * SECOND_MS;
/** With Precise Location off, iOS reports a region of 1 km or more and updates it only every 15 to 20 minutes. */
const MIN_APPROXIMATE_ACCURACY_M = 1000;
const MAX_APPROXIMATE_FIX_AGE_MS = 20 * MINUTE_MS;

/**
 * Core Location starts with its cached fix, and `LocationsStreamer.swift` passes it on. Android is exempt:
 * its timestamps can come from the satellites, so they are not comparable with a device clock that is set wrong.
 */
function isStaleFix({ coords, timestamp }: ExpoLocation.LocationObject): boolean {
  const isApproximate = (coords.accuracy ?? 0) > MIN_APPROXIMATE_ACCURACY_M;
  const maxAgeMs = isApproximate ? MAX_APPROXIMATE_FIX_AGE_MS : MAX_FIX_AGE_MS;
  return Platform.OS === "ios" && Date.now() - timestamp > maxAgeMs;
}

export const deviceGps: Gps = {
  hasPermission: async () => (await ExpoLocation.getForegroundPermissionsAsync()).granted,
  requestPermission: async () => (await ExpoLocation.requestForegroundPermissionsAsync()).granted,
  hasServicesEnabled: ExpoLocation.hasServicesEnabledAsync,
  async watchPosition(onFix, onError) {
    const subscription = await ExpoLocation.watchPositionAsync(
      WATCH_OPTIONS,
      (location) => {
        const { latitude, longitude, accuracy } = location.coords;
        if (!isStaleFix(location)) onFix({ lat: latitude, lon: longitude, accuracyM: accuracy });
      },
      onError,
    );
    return () => subscription.remove();
  },
};

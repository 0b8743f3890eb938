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
/** With Precise Location off, iOS updates the position only every 15 to 20 minutes. */
const MAX_APPROXIMATE_FIX_AGE_MS = 20 * MINUTE_MS;

/**
 * Core Location starts with its cached fix, and `LocationsStreamer.swift` passes it on. Android is exempt:
 * its timestamps can come from the satellites, so they are not comparable with a device clock that is set wrong.
 */
async function getMaxFixAgeMs(): Promise<number> {
  if (Platform.OS !== "ios") return Infinity;
  const { ios } = await ExpoLocation.getForegroundPermissionsAsync();
  return ios?.accuracy === "reduced" ? MAX_APPROXIMATE_FIX_AGE_MS : MAX_FIX_AGE_MS;
}

export const deviceGps: Gps = {
  hasPermission: async () => (await ExpoLocation.getForegroundPermissionsAsync()).granted,
  requestPermission: async () => (await ExpoLocation.requestForegroundPermissionsAsync()).granted,
  hasServicesEnabled: ExpoLocation.hasServicesEnabledAsync,
  async watchPosition(onFix, onError) {
    const maxAgeMs = await getMaxFixAgeMs();
    const subscription = await ExpoLocation.watchPositionAsync(
      WATCH_OPTIONS,
      ({ coords, timestamp }) => {
        const { latitude, longitude, accuracy } = coords;
        if (Date.now() - timestamp <= maxAgeMs) onFix({ lat: latitude, lon: longitude, accuracyM: accuracy });
      },
      onError,
    );
    return () => subscription.remove();
  },
};

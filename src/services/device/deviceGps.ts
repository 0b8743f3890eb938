import * as ExpoLocation from "expo-location";

import type { Gps } from "@/services/Gps";
import { SECOND_MS } from "@/utils/durations";

const WATCH_OPTIONS: ExpoLocation.LocationOptions = {
  accuracy: ExpoLocation.Accuracy.High,
  // Without these, a stationary device does not report that its accuracy has improved.
  distanceInterval: 0,
  timeInterval: SECOND_MS,
  // The refresh on resume must not open Android's location accuracy dialog.
  mayShowUserSettingsDialog: false,
};

export const deviceGps: Gps = {
  hasPermission: async () => (await ExpoLocation.getForegroundPermissionsAsync()).granted,
  requestPermission: async () => (await ExpoLocation.requestForegroundPermissionsAsync()).granted,
  hasServicesEnabled: ExpoLocation.hasServicesEnabledAsync,
  async watchPosition(onFix, onError) {
    const subscription = await ExpoLocation.watchPositionAsync(
      WATCH_OPTIONS,
      ({ coords }) => onFix({ lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy }),
      onError,
    );
    return () => subscription.remove();
  },
};

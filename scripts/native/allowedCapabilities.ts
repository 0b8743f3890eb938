// Everything that the native projects may request. Block any other Android permission in app.json.

export const ALLOWED_ANDROID_PERMISSIONS = [
  // GPS, while the app is in use
  "android.permission.ACCESS_COARSE_LOCATION",
  "android.permission.ACCESS_FINE_LOCATION",
  // Weather, map tiles and offline detection
  "android.permission.INTERNET",
  "android.permission.ACCESS_NETWORK_STATE",
  // Haptics
  "android.permission.VIBRATE",
  // The alarms of the widget and the reminders after a reboot
  "android.permission.RECEIVE_BOOT_COMPLETED",
  // Local reminders
  "android.permission.POST_NOTIFICATIONS",
  // Punctual reminders and widget updates on Android 12 and later
  "android.permission.SCHEDULE_EXACT_ALARM",
];

export const ALLOWED_IOS_INFO_KEYS = [
  "NSLocationWhenInUseUsageDescription",
  // expo-dev-client adds this key, and a build phase that removes it from Release builds.
  "NSLocalNetworkUsageDescription",
];

export const IOS_APP_GROUP = "group.com.moonwake.app";

export const ALLOWED_IOS_ENTITLEMENTS = { "com.apple.security.application-groups": [IOS_APP_GROUP] };

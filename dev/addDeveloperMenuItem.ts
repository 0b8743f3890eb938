import { requireOptionalNativeModule } from "expo";
import { registerDevMenuItems } from "expo-dev-client";
import { DevSettings } from "react-native";

/** Adds an item to Expo's developer menu, or to React Native's in a client that lacks Expo's. */
export async function addDeveloperMenuItem(name: string, callback: () => void): Promise<void> {
  if (requireOptionalNativeModule("ExpoDevMenu") === null) DevSettings.addMenuItem(name, callback);
  else await registerDevMenuItems([{ name, callback, shouldCollapse: true }]);
}

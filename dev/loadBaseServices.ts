import { isRunningInExpoGo } from "expo";
import { Platform } from "react-native";

import type { Services } from "@/services/Services";

/** The imports are dynamic because a module throws at load time where its native code is absent. */
export async function loadBaseServices(): Promise<Services> {
  if (Platform.OS === "web") {
    const { createBrowserServices } = await import("./browser/createBrowserServices");
    return createBrowserServices();
  }
  if (isRunningInExpoGo()) {
    const { createExpoGoServices } = await import("./createExpoGoServices");
    return createExpoGoServices();
  }
  const { createDeviceServices } = await import("@/services/device/createDeviceServices");
  return createDeviceServices();
}

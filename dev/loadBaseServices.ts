import { isRunningInExpoGo } from "expo";
import { Platform } from "react-native";

import type { Services } from "@/services/Services";

import { createFakeServices } from "./fakes/createFakeServices";

/** The imports are dynamic because a module throws at load time where its native code is absent. */
export async function loadBaseServices(): Promise<Services> {
  if (Platform.OS === "web") {
    const { createBrowserServices } = await import("./browser/createBrowserServices");
    return createBrowserServices();
  }
  if (isRunningInExpoGo()) {
    const { createCoreServices } = await import("@/services/device/createCoreServices");
    return { ...createFakeServices({ getNowMs: Date.now }), ...createCoreServices() };
  }
  const { createDeviceServices } = await import("@/services/device/createDeviceServices");
  return createDeviceServices();
}

import { createCoreServices } from "@/services/device/createCoreServices";
import { createDeviceNotifications } from "@/services/device/createDeviceNotifications";
import type { Services } from "@/services/Services";

import { createFakeWidgetPublisher } from "./fakes/createFakeWidgetPublisher";

/** Expo Go has neither the widgets nor the modules in modules/. */
export function createExpoGoServices(): Services {
  const coreServices = createCoreServices();
  return {
    ...coreServices,
    // In Expo Go on Android, every channel function fails at the cast in NotificationsChannelProviderAccessor.kt.
    notifications: createDeviceNotifications(null, coreServices.reportError),
    exactAlarms: null,
    widgetPublisher: createFakeWidgetPublisher(),
  };
}

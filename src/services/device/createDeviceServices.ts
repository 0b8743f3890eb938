import { requireNativeModule } from "expo";
import { Platform } from "react-native";

import type { ExactAlarms } from "@/services/ExactAlarms";
import type { Services } from "@/services/Services";

import { createCoreServices } from "./createCoreServices";
import { createDeviceNotifications } from "./createDeviceNotifications";
import { createWidgetPublisher } from "./createWidgetPublisher";

export function createDeviceServices(): Services {
  const coreServices = createCoreServices();
  const isAndroid = Platform.OS === "android";
  return {
    ...coreServices,
    notifications: createDeviceNotifications(isAndroid ? "reminders" : null, coreServices.reportError),
    exactAlarms: isAndroid ? requireNativeModule<ExactAlarms>("ExactAlarms") : null,
    widgetPublisher: createWidgetPublisher(),
  };
}

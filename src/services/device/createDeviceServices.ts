import type { Services } from "@/services/Services";

import { createCoreServices } from "./createCoreServices";
import { createWidgetPublisher } from "./createWidgetPublisher";

export function createDeviceServices(): Services {
  return { ...createCoreServices(), widgetPublisher: createWidgetPublisher() };
}

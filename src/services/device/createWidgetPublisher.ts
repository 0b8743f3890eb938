import { requireNativeModule } from "expo";

import type { WidgetPublisher } from "@/services/WidgetPublisher";

type SolunarWidgetModule = { publishEntries(entriesJson: string): Promise<void> };

/** Publishes to the Android widget in modules/solunar-widget. iOS loads createWidgetPublisher.ios.ts instead. */
export function createWidgetPublisher(): WidgetPublisher {
  const nativeModule = requireNativeModule<SolunarWidgetModule>("SolunarWidget");
  return { maxEntryCount: Infinity, publishEntries: (entries) => nativeModule.publishEntries(JSON.stringify(entries)) };
}

import { createWidget } from "expo-widgets";

import { MAX_IOS_WIDGET_ENTRY_COUNT, type WidgetPublisher } from "@/services/WidgetPublisher";
import { WIDGET_COLORS } from "@/theme/widgetColors";

import { IosWidgetLayout } from "./IosWidgetLayout";

/** Publishes to the WidgetKit extension that the expo-widgets plugin in app.json generates. */
export function createWidgetPublisher(): WidgetPublisher {
  const widget = createWidget("SolunarWidget", IosWidgetLayout);
  return {
    maxEntryCount: MAX_IOS_WIDGET_ENTRY_COUNT,
    async publishEntries(entries) {
      widget.updateTimeline(
        entries.map((entry) => ({ date: new Date(entry.startsAtMs), props: { entry, colors: WIDGET_COLORS } })),
      );
    },
  };
}

import { createWidget } from "expo-widgets";

import type { WidgetPublisher } from "@/services/WidgetPublisher";
import { WIDGET_COLORS } from "@/theme/widgetColors";

import { IosWidgetLayout } from "./IosWidgetLayout";

/** Publishes to the WidgetKit extension that the expo-widgets plugin in app.json generates. */
export function createWidgetPublisher(): WidgetPublisher {
  const widget = createWidget("SolunarWidget", IosWidgetLayout);
  return {
    async publishEntries(entries) {
      widget.updateTimeline(
        entries.map((entry) => ({ date: new Date(entry.startsAtMs), props: { entry, colors: WIDGET_COLORS } })),
      );
    },
  };
}

import type { WidgetEntry } from "@/services/WidgetEntry";
import { MAX_IOS_WIDGET_ENTRY_COUNT, type WidgetPublisher } from "@/services/WidgetPublisher";

export type FakeWidgetPublisher = WidgetPublisher & {
  /** The entries of the last successful call. */
  entries: WidgetEntry[];
  publishCount: number;
  failsPublishing: boolean;
};

export function createFakeWidgetPublisher(): FakeWidgetPublisher {
  const publisher: FakeWidgetPublisher = {
    maxEntryCount: MAX_IOS_WIDGET_ENTRY_COUNT,
    entries: [],
    publishCount: 0,
    failsPublishing: false,
    async publishEntries(entries) {
      if (publisher.failsPublishing) throw new Error("Fake widget publisher failed");
      publisher.entries = entries;
      publisher.publishCount += 1;
    },
  };
  return publisher;
}

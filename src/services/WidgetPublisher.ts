import type { WidgetEntry } from "./WidgetEntry";

/** WidgetKit renders and archives a whole timeline at once, in an extension that is limited to 30 MB of memory. */
export const MAX_IOS_WIDGET_ENTRY_COUNT = 80;

export type WidgetPublisher = {
  maxEntryCount: number;
  /** Replaces the timeline of the home-screen widgets. `entries` is in time order and is never empty. */
  publishEntries(entries: WidgetEntry[]): Promise<void>;
};

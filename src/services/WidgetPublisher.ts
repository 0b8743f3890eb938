import type { WidgetEntry } from "./WidgetEntry";

export type WidgetPublisher = {
  /** Replaces the timeline of the home-screen widgets. `entries` is in time order and is never empty. */
  publishEntries(entries: WidgetEntry[]): Promise<void>;
};

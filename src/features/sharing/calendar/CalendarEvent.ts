import type { TimeInterval } from "@/utils/timeInterval";

export const CALENDAR_EVENT_KINDS = ["major", "minor", "shootingHours", "tide"] as const;

export type CalendarEventKind = (typeof CALENDAR_EVENT_KINDS)[number];

/** A tide is an instant: its `endMs` equals its `startMs`. */
export type CalendarEvent = TimeInterval & {
  uid: string;
  kind: CalendarEventKind;
  title: string;
  description: string;
  isInDaylight: boolean;
};

import { CALENDAR_EVENT_KINDS, type CalendarEvent, type CalendarEventKind } from "./CalendarEvent";

export type CalendarOptions = { kinds: readonly CalendarEventKind[]; isDaylightOnly: boolean };

export const DEFAULT_CALENDAR_OPTIONS: CalendarOptions = { kinds: CALENDAR_EVENT_KINDS, isDaylightOnly: true };

/** Returns the events that pass the options, with each `uid` once, in time order. */
export function selectCalendarEvents(
  events: readonly CalendarEvent[],
  { kinds, isDaylightOnly }: CalendarOptions,
): CalendarEvent[] {
  const matches = events.filter(({ kind, isInDaylight }) => kinds.includes(kind) && (isInDaylight || !isDaylightOnly));
  const eventsByUid = new Map(matches.map((event) => [event.uid, event]));
  return [...eventsByUid.values()].sort((first, second) => first.startMs - second.startMs);
}

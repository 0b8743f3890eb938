import { ICalCalendar, ICalEventTransparency } from "ical-generator";

import { buildCalendarEvents } from "./buildCalendarEvents";
import { describeSharedLocation } from "./describeSharedLocation";
import type { SharedDay } from "./SharedDay";

/** Returns an iCalendar (RFC 5545) document with times in UTC. Its events do not mark their time as busy. */
export function buildIcsText(sharedDay: SharedDay, nowMs: number): string {
  const { lat, lon } = sharedDay.location;
  const { coordinatesText } = describeSharedLocation(sharedDay);
  const events = buildCalendarEvents(sharedDay).map((event) => ({
    id: event.uid,
    stamp: new Date(nowMs),
    start: new Date(event.startMs),
    end: new Date(event.endMs),
    summary: event.title,
    description: event.description,
    // Calendar apps pass LOCATION to a map search, where the user's name for a location would match something else.
    location: coordinatesText === null ? null : { title: coordinatesText, geo: { lat, lon } },
    transparency: ICalEventTransparency.TRANSPARENT,
  }));
  const calendar = new ICalCalendar({ prodId: { company: "Moonwake", product: "Moonwake", language: "EN" }, events });
  // ical-generator omits the CRLF that RFC 5545 requires after the last line.
  return `${calendar.toString()}\r\n`;
}

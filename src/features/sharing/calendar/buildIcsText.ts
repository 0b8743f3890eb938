import { foldLines, ICalCalendar, ICalEvent, ICalEventTransparency } from "ical-generator";

import type { SharedContent } from "@/features/sharing/SharedContent";
import { getTideAttribution } from "@/features/sharing/sharedNotes";
import { mapBatches } from "@/utils/mapBatches";
import type { TaskOptions } from "@/utils/TaskOptions";

import type { CalendarEvent } from "./CalendarEvent";

const LAST_LINE = "END:VCALENDAR";
/** RFC 5545 allows 75, and a continuation line starts with a space. */
const MAX_LINE_BYTE_COUNT = 74;
const FULL_ASCII_LINE_PATTERN = new RegExp(`.{${MAX_LINE_BYTE_COUNT}}(?=.)`, "g");

/** `foldLines` creates a `TextEncoder` for each character, so it receives only the long lines that are not ASCII. */
function foldLine(line: string, encoder: TextEncoder): string {
  const byteCount = encoder.encode(line).length;
  if (byteCount <= MAX_LINE_BYTE_COUNT) return line;
  return byteCount === line.length ? line.replace(FULL_ASCII_LINE_PATTERN, "$&\r\n ") : foldLines(line);
}

/** Returns an iCalendar (RFC 5545) document with times in UTC. Its events do not mark their time as busy. */
export async function buildIcsText(
  { location, coordinatesText }: SharedContent,
  events: readonly CalendarEvent[],
  nowMs: number,
  options?: TaskOptions,
): Promise<string> {
  const { lat, lon } = location;
  const encoder = new TextEncoder();
  const calendar = new ICalCalendar({
    prodId: { company: "Moonwake", product: "Moonwake", language: "EN" },
    description: events.some(({ kind }) => kind === "tide") ? getTideAttribution(location) : null,
  });

  function serializeEvent({ uid, startMs, endMs, title, description }: CalendarEvent): string {
    const eventData = {
      id: uid,
      stamp: new Date(nowMs),
      start: new Date(startMs),
      // RFC 5545 requires DTEND to be later than DTSTART, or absent.
      end: endMs > startMs ? new Date(endMs) : null,
      summary: title,
      description,
      // Calendar apps pass LOCATION to a map search, where the user's name for a location would match something else.
      location: coordinatesText === null ? null : { title: coordinatesText, geo: { lat, lon } },
      transparency: ICalEventTransparency.TRANSPARENT,
    };
    const lines = new ICalEvent(eventData, calendar).toString().split("\r\n");
    return lines.map((line) => foldLine(line, encoder)).join("\r\n");
  }

  // `calendar.toString` would serialize a year's 3,000 events in one task, so it writes only the calendar's properties.
  const header = calendar.toString().slice(0, -LAST_LINE.length);
  const eventTexts = await mapBatches(events, (batch) => batch.map(serializeEvent).join(""), options);
  return `${header}${eventTexts.join("")}${LAST_LINE}\r\n`;
}

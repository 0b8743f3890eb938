import * as fc from "fast-check";

import { FAIRBANKS, SAMPLE_NOW, TROMSO } from "@dev/sampleData";
import {
  createContent,
  LEAP_YEAR,
  MARKUP_NAME,
  parseIcsEvents,
  SHOOTING_HOURS,
  TIDAL_BLIND,
} from "@tests/support/sharingFixtures";

import { buildCalendarEvents } from "./buildCalendarEvents";
import { buildIcsText } from "./buildIcsText";
import { DEFAULT_CALENDAR_OPTIONS, selectCalendarEvents } from "./selectCalendarEvents";

const PROPERTY_OPTIONS = { seed: 5545, numRuns: 200 };
const nameArbitrary = fc.string({
  unit: fc.oneof(
    fc.string({ unit: "grapheme", minLength: 1, maxLength: 1 }),
    fc.constantFrom("\\", ";", ",", ":", '"', "'", "<", "&", "^", "n", "N", " ", "🎣"),
  ),
  minLength: 1,
  maxLength: 40,
  size: "max",
});

async function exportText({ kinds = DEFAULT_CALENDAR_OPTIONS.kinds, isDaylightOnly = false, ...options } = {}) {
  const content = await createContent(options);
  const events = selectCalendarEvents(buildCalendarEvents(content), { kinds, isDaylightOnly });
  return buildIcsText(content, events, Date.parse(SAMPLE_NOW));
}

async function exportEvents(options) {
  return parseIcsEvents(await exportText(options));
}

test("has one event for each period, in time order", async () => {
  expect((await exportEvents()).map(({ summary, description }) => [summary, description])).toEqual([
    ["Major period · River", "Moon overhead at 2:15 AM PDT"],
    ["Minor period · River", "Moonset at 10:10 AM PDT"],
    ["Major period · River", "Moon underfoot at 2:41 PM PDT"],
    ["Minor period · River", "Moonrise at 7:06 PM PDT"],
  ]);
});

test("writes UTC times rounded to the minute", async () => {
  const [{ startDate, endDate }] = await exportEvents();

  expect([String(startDate), String(endDate)]).toEqual(["2027-10-17T08:15:00Z", "2027-10-17T10:15:00Z"]);
});

test("does not clip a period that crosses midnight", async () => {
  const { startDate, endDate } = (await exportEvents({ date: "2027-10-13" })).at(-1);

  expect([String(startDate), String(endDate)]).toEqual(["2027-10-14T05:54:00Z", "2027-10-14T07:54:00Z"]);
});

test("writes an identical event, including its UID, on both dates of a period that crosses midnight", async () => {
  const eveningEvent = (await exportEvents({ date: "2027-10-13" })).at(-1);
  const [morningEvent] = await exportEvents({ date: "2027-10-14" });

  expect(String(morningEvent)).toBe(String(eveningEvent));
});

test("does not mark an event's time as busy", async () => {
  expect((await exportEvents())[0].component.getFirstPropertyValue("transp")).toBe("TRANSPARENT");
});

test("omits the coordinates by default", async () => {
  expect(await exportText()).not.toMatch(/GEO|LOCATION|45\.5|122\.6/);
});

test("writes LOCATION and GEO when coordinatesText is set", async () => {
  const [event] = await exportEvents({ coordinatesText: "45.5000° N, 122.6000° W" });

  expect(event.location).toBe("45.5000° N, 122.6000° W");
  expect(event.component.getFirstPropertyValue("geo")).toEqual([45.5, -122.6]);
});

test.each([MARKUP_NAME, `Heron's <b> & "pond"; north`, String.raw`C:\new, pond`, "Pond\nEND:VEVENT"])(
  "preserves the name %j as text",
  async (name) => {
    expect((await exportEvents({ locationName: name }))[0].summary).toBe(`Major period · ${name}`);
  },
);

test("preserves any name through UTF-8 encoding and parsing", async () => {
  const property = fc.asyncProperty(nameArbitrary, async (name) => {
    const fileBytes = new TextEncoder().encode(await exportText({ locationName: name }));

    expect(parseIcsEvents(new TextDecoder().decode(fileBytes))[0].summary).toBe(`Major period · ${name}`);
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test("folds lines to at most 75 octets for any name", async () => {
  const property = fc.asyncProperty(nameArbitrary, async (name) => {
    const lines = (await exportText({ locationName: name })).split("\r\n");

    expect(lines.filter((line) => new TextEncoder().encode(line).length > 75)).toEqual([]);
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test("folds a long ASCII description to at most 75 octets", async () => {
  const lines = (await exportText({ location: TIDAL_BLIND })).split("\r\n");

  expect(lines.filter((line) => line.length > 75)).toEqual([]);
});

test("terminates the last line with CRLF", async () => {
  expect(await exportText()).toMatch(/END:VCALENDAR\r\n$/);
});

test("writes the period UIDs of release 1.0", async () => {
  expect((await exportEvents()).map(({ uid }) => uid)).toEqual([
    "transit-9807-river@moonwake",
    "set-9807-river@moonwake",
    "underfoot-9807-river@moonwake",
    "rise-9808-river@moonwake",
  ]);
});

test("a parser reads back every event of 366 dates", async () => {
  const content = await createContent({ location: TIDAL_BLIND, range: LEAP_YEAR });
  const events = selectCalendarEvents(buildCalendarEvents(content), DEFAULT_CALENDAR_OPTIONS);

  const parsedEvents = parseIcsEvents(await buildIcsText(content, events, 0)).map((event) => ({
    uid: event.uid,
    title: event.summary,
    description: event.description,
    startMs: event.startDate.toJSDate().getTime(),
    endMs: event.endDate.toJSDate().getTime(),
  }));

  expect(events).toMatchObject(parsedEvents);
});

test("each tide and shooting window of 366 dates has its own UID", async () => {
  const events = buildCalendarEvents(await createContent({ location: TIDAL_BLIND, range: LEAP_YEAR }));

  const uids = events.filter(({ kind }) => kind === "tide" || kind === "shootingHours").map(({ uid }) => uid);

  expect(new Set(uids).size).toBe(uids.length);
});

test("writes a period that crosses midnight inside the range once", async () => {
  const events = await exportEvents({ range: { startDate: "2027-10-13", endDate: "2027-10-14" } });

  expect(events.filter(({ startDate }) => String(startDate) === "2027-10-14T05:54:00Z")).toHaveLength(1);
});

test("isDaylightOnly omits a period outside civil dawn to civil dusk", async () => {
  const events = await exportEvents({ kinds: ["major"], isDaylightOnly: true });

  expect(events.map(({ description }) => description)).toEqual(["Moon underfoot at 2:41 PM PDT"]);
});

test("isDaylightOnly omits a tide outside civil dawn to civil dusk", async () => {
  const events = await exportEvents({
    location: TIDAL_BLIND,
    date: "2028-11-03",
    kinds: ["tide"],
    isDaylightOnly: true,
  });

  expect(events.map(({ summary }) => summary.split(" · ")[0])).toEqual(["Low tide 3.5 ft", "High tide 17.7 ft"]);
});

test("writes a tide without DTEND", async () => {
  const [event] = await exportEvents({ location: TIDAL_BLIND, kinds: ["tide"] });

  expect(event.component.hasProperty("dtend")).toBe(false);
});

test("credits the tide data", async () => {
  expect(await exportText({ location: TIDAL_BLIND })).toContain("X-WR-CALDESC:Neaps tide database");
});

test("does not clip a shooting window that ends on the next date", async () => {
  const location = { ...FAIRBANKS, shootingHours: SHOOTING_HOURS };

  const [{ startDate, endDate }] = await exportEvents({ location, date: "2028-06-21", kinds: ["shootingHours"] });

  expect([String(startDate), String(endDate)]).toEqual(["2028-06-21T10:28:00Z", "2028-06-22T09:17:00Z"]);
});

test("has no shooting event on a date without sunrise", async () => {
  const location = { ...TROMSO, shootingHours: SHOOTING_HOURS };

  expect(await exportEvents({ location, date: "2027-12-21", kinds: ["shootingHours"] })).toEqual([]);
});

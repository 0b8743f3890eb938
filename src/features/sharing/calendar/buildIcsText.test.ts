import * as fc from "fast-check";

import { RIVER, SAMPLE_NOW } from "@dev/sampleData";
import { createSharedDay, parseIcsEvents } from "@tests/support/sharingFixtures";

import { buildIcsText } from "./buildIcsText";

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

function exportText(options) {
  return buildIcsText(createSharedDay(options), Date.parse(SAMPLE_NOW));
}

function exportEvents(options) {
  return parseIcsEvents(exportText(options));
}

test("has one event for each period, in time order", () => {
  expect(exportEvents().map(({ summary, description }) => [summary, description])).toEqual([
    ["Major period · River", "Moon overhead at 2:15 AM PDT"],
    ["Minor period · River", "Moonset at 10:10 AM PDT"],
    ["Major period · River", "Moon underfoot at 2:41 PM PDT"],
    ["Minor period · River", "Moonrise at 7:06 PM PDT"],
  ]);
});

test("writes UTC times rounded to the minute", () => {
  const [{ startDate, endDate }] = exportEvents();

  expect([String(startDate), String(endDate)]).toEqual(["2027-10-17T08:15:00Z", "2027-10-17T10:15:00Z"]);
});

test("does not clip a period that crosses midnight", () => {
  const { startDate, endDate } = exportEvents({ date: "2027-10-13" }).at(-1);

  expect([String(startDate), String(endDate)]).toEqual(["2027-10-14T05:54:00Z", "2027-10-14T07:54:00Z"]);
});

test("writes an identical event, including its UID, on both dates of a period that crosses midnight", () => {
  const eveningEvent = exportEvents({ date: "2027-10-13" }).at(-1);
  const [morningEvent] = exportEvents({ date: "2027-10-14" });

  expect(String(morningEvent)).toBe(String(eveningEvent));
});

test("does not mark an event's time as busy", () => {
  expect(exportEvents()[0].component.getFirstPropertyValue("transp")).toBe("TRANSPARENT");
});

test("omits the coordinates by default", () => {
  expect(exportText()).not.toMatch(/GEO|LOCATION|45\.5|122\.6/);
});

test("writes LOCATION and GEO when includesCoordinates is true", () => {
  const [event] = exportEvents({ includesCoordinates: true });

  expect(event.location).toBe("45.5000° N, 122.6000° W");
  expect(event.component.getFirstPropertyValue("geo")).toEqual([45.5, -122.6]);
});

test.each([`Heron's <b> & "pond"; north`, String.raw`C:\new, pond`, "Pond\nEND:VEVENT"])(
  "preserves the name %j as text",
  (name) => {
    expect(exportEvents({ location: { ...RIVER, name } })[0].summary).toBe(`Major period · ${name}`);
  },
);

test("preserves any name through UTF-8 encoding and parsing", () => {
  const property = fc.property(nameArbitrary, (name) => {
    const fileBytes = new TextEncoder().encode(exportText({ location: { ...RIVER, name } }));

    expect(parseIcsEvents(new TextDecoder().decode(fileBytes))[0].summary).toBe(`Major period · ${name}`);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test("folds lines to at most 75 octets for any name", () => {
  const property = fc.property(nameArbitrary, (name) => {
    const lines = exportText({ location: { ...RIVER, name } }).split("\r\n");

    expect(lines.filter((line) => new TextEncoder().encode(line).length > 75)).toEqual([]);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test("terminates the last line with CRLF", () => {
  expect(exportText()).toMatch(/END:VCALENDAR\r\n$/);
});

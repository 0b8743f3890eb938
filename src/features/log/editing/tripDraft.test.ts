import fc from "fast-check";

import { copyLocation } from "@/features/log/copyLocation";
import { MINUTE_MS } from "@/utils/durations";
import { ANNECY, RIVER } from "@dev/sampleData";
import { createTrip, createWeather, parseLocalTime } from "@tests/support/logFixtures";

import { EMPTY_TIME_DRAFT } from "./timeDraft";
import { createTripDraft, parseTripDraft } from "./tripDraft";

const CONTEXT = { original: null, isEndRequired: true, nowMs: parseLocalTime("2027-12-01 09:00"), clockFormat: "12" };

function parseTimes({ date = "2027-10-16", start = "6:30", end = "11", endDate = null, note = "" }, context) {
  const draft = {
    location: copyLocation(RIVER),
    start: { ...EMPTY_TIME_DRAFT, date, text: start },
    end: { ...EMPTY_TIME_DRAFT, date: endDate, text: end },
    note,
  };
  return parseTripDraft(draft, { ...CONTEXT, ...context });
}

test.each([
  ["630", "11", "06:30", "11:00"],
  ["10", "2", "10:00", "14:00"],
  ["3", "715", "15:00", "19:15"],
  ["12:30", "4", "12:30", "16:00"],
  ["4am", "11pm", "04:00", "23:00"],
  ["10pm", "2", "22:00", "2027-10-17 02:00"],
  ["22:00", "24:00", "22:00", "2027-10-17 00:00"],
])("reads %j to %j as %s to %s", (start, end, expectedStart, expectedEnd) => {
  expect(parseTimes({ start, end }).fields).toMatchObject({
    startMs: parseLocalTime(expectedStart),
    endMs: parseLocalTime(expectedEnd),
  });
});

test("reads an ambiguous start as AM while PM is in the future", () => {
  expect(parseTimes({ date: "2027-12-01", start: "3", end: "8" }).fields.startMs).toBe(
    parseLocalTime("2027-12-01 03:00"),
  );
});

test.each([
  [{ date: "2027-11-06", start: "11pm", end: "3am" }, 5],
  [{ date: "2027-03-13", start: "11pm", end: "3am" }, 3],
  [{ date: "2027-11-07", start: "1:45am", end: "1:15am" }, 0.5],
])("%j across a clock change lasts %d hours", (times, expectedHours) => {
  const { startMs, endMs } = parseTimes(times).fields;

  expect((endMs - startMs) / 3_600_000).toBe(expectedHours);
});

test.each([
  [{ start: "9am", end: "8am" }, { end: "endNotAfterStart" }],
  [{ start: "9am", end: "9am" }, { end: "endNotAfterStart" }],
  [{ endDate: "2027-10-15" }, { end: "endNotAfterStart" }],
  [{ endDate: "2027-10-24" }, { end: "tripTooLong" }],
  [{ end: " " }, { end: "timeRequired" }],
  [{ date: "2027-12-01" }, { end: "timeInFuture" }],
  [{ date: "2100-12-31" }, { start: "timeInFuture" }],
  [{ date: "1900-01-01" }, { start: "timeTooEarly" }],
  [{ date: "2027-03-13", start: "11pm", end: "2:30am" }, { end: "timeSkipped" }],
])("%j gives the error %j", (times, expectedErrorCodes) => {
  expect(parseTimes(times)).toMatchObject({ fields: null, errorCodes: expectedErrorCodes });
});

test("returns tripNoteTooLong for 5,001 characters", () => {
  expect(parseTimes({ note: "a".repeat(5001) }).errorCodes.note).toBe("tripNoteTooLong");
});

test("an empty end leaves the trip open unless an end is required", () => {
  expect(parseTimes({ end: "" }, { isEndRequired: false }).fields.endMs).toBeNull();
});

describe("with an entry at 08:00", () => {
  const original = createTrip({ entries: [{ time: "08:00", weather: createWeather("08:00") }] });

  function parseRelocatedEntry(location) {
    const draft = { ...createTripDraft(original, "12"), location: copyLocation(location) };
    return parseTripDraft(draft, { ...CONTEXT, original }).fields.entries[0];
  }

  test.each([
    [{ start: "8:01" }, { start: "startAfterEntry" }],
    [{ end: "7:59" }, { end: "endBeforeEntry" }],
    [{ end: "8:00" }, { end: null }],
  ])("%j gives %j", (times, expectedErrorCodes) => {
    expect(parseTimes(times, { original }).errorCodes).toMatchObject(expectedErrorCodes);
  });

  test("the same location leaves the entry unchanged", () => {
    expect(parseRelocatedEntry(RIVER)).toEqual(original.entries[0]);
  });

  test("a location in another zone keeps the entry's clock time", () => {
    expect(parseRelocatedEntry(ANNECY).timeMs).toBe(parseLocalTime("08:00", ANNECY));
  });

  test("a distant location removes the entry's weather", () => {
    expect(parseRelocatedEntry({ ...RIVER, lat: 44 }).weather).toBeNull();
  });
});

describe("a new start date", () => {
  function parseWithStart(tripFields, startChanges) {
    const original = createTrip(tripFields);
    const draft = createTripDraft(original, "12");
    return parseTripDraft({ ...draft, start: { ...draft.start, ...startChanges } }, { ...CONTEXT, original }).fields;
  }

  test("moves an entry to the same clock time across a clock change", () => {
    const { entries } = parseWithStart({ entries: [{ time: "08:00" }] }, { date: "2027-11-20" });

    expect(entries[0].timeMs).toBe(parseLocalTime("2027-11-20 08:00"));
  });

  test("removes the weather of a moved entry", () => {
    const { entries } = parseWithStart({ entries: [{ weather: createWeather("06:30") }] }, { date: "2027-10-15" });

    expect(entries[0].weather).toBeNull();
  });

  test("moves the end of a trip that lasts over 12 hours", () => {
    const { endMs } = parseWithStart({ start: "05:00", end: "18:00" }, { date: "2027-10-15" });

    expect(endMs).toBe(parseLocalTime("2027-10-15 18:00"));
  });

  test("leaves an entry unchanged if the end keeps its date", () => {
    const { entries } = parseWithStart(
      { start: "00:30", end: "02:00", entries: [{ time: "01:00" }] },
      { date: "2027-10-15", text: "11pm" },
    );

    expect(entries[0].timeMs).toBe(parseLocalTime("01:00"));
  });
});

test.each(["12", "24"])(
  "an unedited draft with a %s-hour clock keeps every time around a clock change",
  (clockFormat) => {
    const trip = createTrip({ start: "2027-11-06 12:00", entries: [{}] });
    const offsetArbitrary = fc.integer({ min: 1, max: 60 }).map((stepCount) => stepCount * 15 * MINUTE_MS);

    fc.assert(
      fc.property(offsetArbitrary, offsetArbitrary, offsetArbitrary, (startOffsetMs, entryOffsetMs, endOffsetMs) => {
        const startMs = trip.startMs + startOffsetMs;
        const timeMs = startMs + entryOffsetMs;
        const times = { startMs, endMs: timeMs + endOffsetMs, entries: [{ ...trip.entries[0], timeMs }] };
        const original = { ...trip, ...times };

        const { fields } = parseTripDraft(createTripDraft(original, clockFormat), {
          ...CONTEXT,
          original,
          clockFormat,
        });

        expect(fields).toMatchObject(times);
      }),
      { seed: 20271107, numRuns: 300 },
    );
  },
);

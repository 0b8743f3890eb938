import { RIVER } from "@dev/sampleData";
import { createTrip, createWeather, parseLocalTime } from "@tests/support/logFixtures";

import { parseCount, parseEntryDraft } from "./entryDraft";
import { EMPTY_TIME_DRAFT } from "./timeDraft";

const NOW = "2027-10-17 09:00";
const OPEN_TRIP = createTrip({ start: "2027-10-17 06:00", end: null });

function parseEntry({ time = "7", ...fields }, context) {
  const draft = { species: "Coho", countText: "1", time: { ...EMPTY_TIME_DRAFT, text: time }, note: "", ...fields };
  return parseEntryDraft(draft, {
    trip: createTrip(),
    original: null,
    cachedWeather: createWeather(NOW),
    nowMs: parseLocalTime(NOW),
    timeFormat: { timeZone: RIVER.timeZone, clockFormat: "12" },
    ...context,
  });
}

test.each([
  [" 3 ", 3],
  ["1,200", 1200],
  ["1.200", 1200],
  ["١٢", 12],
  ["99999", 99_999],
  ["100000", null],
  ["0", null],
  ["1.5", null],
  ["-2", null],
  ["", null],
])("parseCount reads %j as %s", (text, expectedCount) => {
  expect(parseCount(text)).toBe(expectedCount);
});

test.each([
  [{ species: " " }, { species: "speciesRequired" }],
  [{ species: "a".repeat(41) }, { species: "speciesTooLong" }],
  [{ countText: "two" }, { count: "countInvalid" }],
  [{ time: "6:29" }, { time: "entryOutsideTrip" }],
  [{ time: "11:01" }, { time: "entryOutsideTrip" }],
])("%j gives the error %j", (fields, expectedErrorCodes) => {
  expect(parseEntry(fields)).toMatchObject({ fields: null, errorCodes: expectedErrorCodes });
});

test("returns entryNoteTooLong for 501 characters", () => {
  expect(parseEntry({ note: "a".repeat(501) }).errorCodes.note).toBe("entryNoteTooLong");
});

test("returns timeInFuture for a time after now in an open trip", () => {
  expect(parseEntry({ time: "9:01" }, { trip: OPEN_TRIP }).errorCodes.time).toBe("timeInFuture");
});

test("does not move a later time of today to yesterday when the entry starts a trip", () => {
  expect(parseEntry({ time: "10am" }, { trip: null }).errorCodes.time).toBe("firstEntryTooOld");
});

test("puts a time after midnight on the second date of its trip", () => {
  const trip = createTrip({ start: "22:00", end: "2027-10-17 02:00" });

  expect(parseEntry({ time: "115" }, { trip }).fields.timeMs).toBe(parseLocalTime("2027-10-17 01:15"));
});

describe("weather", () => {
  test("is copied from the cache for a new entry at the current time", () => {
    expect(parseEntry({ time: "9" }, { trip: OPEN_TRIP }).fields.weather).toEqual(createWeather(NOW));
  });

  test("is absent for a new entry from earlier in the open trip", () => {
    expect(parseEntry({ time: "8" }, { trip: OPEN_TRIP }).fields.weather).toBeNull();
  });

  test("is absent for a new entry of a finished trip", () => {
    const trip = { ...OPEN_TRIP, endMs: parseLocalTime(NOW) };

    expect(parseEntry({ time: "9" }, { trip }).fields.weather).toBeNull();
  });

  test("is not added by an edit", () => {
    expect(parseEntry({ time: "9" }, { trip: OPEN_TRIP, original: { weather: null } }).fields.weather).toBeNull();
  });

  test.each([
    ["7:30", createWeather("07:00")],
    ["7:31", null],
  ])("that was recorded at 7:00 has the expected value after a move to %s", (time, expectedWeather) => {
    const original = { weather: createWeather("07:00") };

    expect(parseEntry({ time }, { original }).fields.weather).toEqual(expectedWeather);
  });
});

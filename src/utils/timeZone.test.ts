import { HOUR_MS } from "./durations";
import {
  getDateInterval,
  getInstantAtLocalHour,
  getLocalDate,
  getZoneAbbreviation,
  isKnownTimeZone,
  isSkippedDate,
} from "./timeZone";

test.each([
  ["2026-07-01", "America/Los_Angeles", 24],
  ["2026-03-08", "America/Los_Angeles", 23],
  ["2026-11-01", "America/Los_Angeles", 25],
  ["2100-03-14", "America/Los_Angeles", 23],
  ["2026-10-04", "Australia/Lord_Howe", 23.5],
  ["2026-04-04", "America/Santiago", 25],
  ["2025-11-02", "America/Havana", 25],
  ["2011-12-30", "Pacific/Apia", 0],
])("%s in %s lasts %d hours", (date, timeZone, expectedHours) => {
  const { startMs, endMs } = getDateInterval(date, timeZone);

  expect((endMs - startMs) / HOUR_MS).toBe(expectedHours);
});

test("a date whose midnight is skipped starts at 01:00", () => {
  expect(getDateInterval("2026-09-06", "America/Santiago").startMs).toBe(Date.parse("2026-09-06T01:00-03:00"));
});

test.each([
  ["the earlier instant of a repeated time", "2026-11-01", 1.5, "2026-11-01T01:30-07:00"],
  ["the transition for a skipped time", "2026-03-08", 2.5, "2026-03-08T03:00-07:00"],
  ["the new offset after a transition", "2026-03-08", 12, "2026-03-08T12:00-07:00"],
])("getInstantAtLocalHour uses %s", (_, date, hour, expectedTime) => {
  expect(getInstantAtLocalHour(date, hour, "America/Los_Angeles")).toBe(Date.parse(expectedTime));
});

test.each([
  ["Pacific/Kiritimati", "2026-01-02"],
  ["Pacific/Pago_Pago", "2025-12-31"],
])("getLocalDate returns the date in %s", (timeZone, expectedDate) => {
  expect(getLocalDate(Date.parse("2026-01-01T10:30Z"), timeZone)).toBe(expectedDate);
});

test("isSkippedDate is true only for the date that the zone omitted", () => {
  const dates = ["2011-12-29", "2011-12-30", "2011-12-31"];

  expect(dates.filter((date) => isSkippedDate(date, "Pacific/Apia"))).toEqual(["2011-12-30"]);
});

test.each([
  ["Europe/Paris", true],
  ["Mars/Olympus", false],
  ["", false],
  ["constructor", false],
])("isKnownTimeZone(%j) returns %s", (timeZone, expected) => {
  expect(isKnownTimeZone(timeZone)).toBe(expected);
});

test.each([
  ["America/Los_Angeles", "PDT"],
  ["Asia/Kathmandu", "UTC+5:45"],
  ["America/Sao_Paulo", "UTC-3"],
])("getZoneAbbreviation names %s %s in July", (timeZone, expected) => {
  expect(getZoneAbbreviation(Date.UTC(2026, 6, 1), timeZone)).toBe(expected);
});

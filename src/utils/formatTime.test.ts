import { formatCompactTimeRange, formatHour, formatTime, formatTimeRange, formatZonedTimeRange } from "./formatTime";

const timeZone = "America/Los_Angeles";
const parseLocalTime = (time) => Date.parse(`2027-10-17T${time}-07:00`);
const createInterval = (start, end) => ({ startMs: parseLocalTime(start), endMs: parseLocalTime(end) });

describe("formatTime", () => {
  test.each([
    ["00:05", "12", "12:05 AM"],
    ["12:05", "12", "12:05 PM"],
    ["07:29", "24", "07:29"],
  ])("formats %s on the %s-hour clock as %s", (time, clockFormat, expected) => {
    expect(formatTime(parseLocalTime(time), { timeZone, clockFormat })).toBe(expected);
  });

  test.each([
    ["11:59:29", "11:59 AM"],
    ["11:59:30", "12:00 PM"],
  ])("rounds %s to %s", (time, expected) => {
    expect(formatTime(parseLocalTime(time), { timeZone, clockFormat: "12" })).toBe(expected);
  });

  test("never rounds into the next date", () => {
    expect(formatTime(parseLocalTime("23:59:59"), { timeZone, clockFormat: "24" })).toBe("23:59");
  });

  test("never rounds to a time that DST skips", () => {
    expect(formatTime(Date.parse("2026-03-08T01:59:45-08:00"), { timeZone, clockFormat: "24" })).toBe("03:00");
  });

  test("formats a negative timestamp", () => {
    expect(formatTime(Date.parse("1900-01-01T16:36:40-08:00"), { timeZone, clockFormat: "12" })).toBe("4:37 PM");
  });
});

test.each([
  ["07:00", "12", "7 AM"],
  ["07:30", "12", "7:30 AM"],
  ["07:00", "24", "07:00"],
])("formatHour formats %s on the %s-hour clock as %s", (time, clockFormat, expected) => {
  expect(formatHour(parseLocalTime(time), { timeZone, clockFormat })).toBe(expected);
});

test.each([
  ["01:14", "03:14", "12", "1:14–3:14 AM"],
  ["11:15", "13:15", "12", "11:15 AM–1:15 PM"],
  ["22:12", "24:00", "24", "22:12–24:00"],
  ["00:00", "00:00:10", "24", "00:00–00:00"],
])("formatTimeRange formats %s to %s on the %s-hour clock as %s", (start, end, clockFormat, expected) => {
  expect(formatTimeRange(createInterval(start, end), { timeZone, clockFormat })).toBe(expected);
});

test.each([
  ["12", "10:32a–12:32p"],
  ["24", "10:32–12:32"],
])("formatCompactTimeRange on the %s-hour clock returns %s", (clockFormat, expected) => {
  expect(formatCompactTimeRange(createInterval("10:32", "12:32"), { timeZone, clockFormat })).toBe(expected);
});

test.each([
  [formatTimeRange, "12", "1:14 AM CDT–1:14 AM CST"],
  [formatTimeRange, "24", "01:14 CDT–01:14 CST"],
  [formatZonedTimeRange, "12", "1:14 AM CDT–1:14 AM CST"],
  [formatCompactTimeRange, "12", "1:14a CDT–1:14a CST"],
])("%p names both zones across a clock change on the %s-hour clock", (formatRange, clockFormat, expected) => {
  const interval = { startMs: Date.parse("2027-11-07T01:14-05:00"), endMs: Date.parse("2027-11-07T01:14-06:00") };

  expect(formatRange(interval, { timeZone: "America/Chicago", clockFormat })).toBe(expected);
});

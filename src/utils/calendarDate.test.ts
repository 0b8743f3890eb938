import {
  addDays,
  addMonths,
  clampDate,
  countDaysBetween,
  getDateParts,
  getMonthRange,
  getUtcMidnightMs,
  getWeekday,
  isSupportedDate,
  listDates,
} from "./calendarDate";

test.each(["2026-02-30", "2100-02-29", "2026-13-01", "2026-1-1", "2026-01-01T00:00", ""])(
  "getUtcMidnightMs rejects %j",
  (date) => {
    expect(() => getUtcMidnightMs(date)).toThrow(`date must be a calendar date in YYYY-MM-DD format, received ${date}`);
  },
);

test.each([
  ["2028-02-28", 1, "2028-02-29"],
  ["1900-02-28", 1, "1900-03-01"],
  ["2027-01-01", -1, "2026-12-31"],
])("addDays(%s, %d) returns %s", (date, dayCount, expected) => {
  expect(addDays(date, dayCount)).toBe(expected);
});

test.each([
  ["2027-12-15", 1, "2028-01-15"],
  ["2028-01-31", 1, "2028-02-29"],
  ["2028-02-29", -12, "2027-02-28"],
])("addMonths(%s, %d) returns %s", (date, monthCount, expected) => {
  expect(addMonths(date, monthCount)).toBe(expected);
});

test("countDaysBetween is negative when endDate is earlier", () => {
  expect(countDaysBetween("2028-03-01", "2028-02-01")).toBe(-29);
});

test("getDateParts numbers months from 1", () => {
  expect(getDateParts("2027-01-09")).toEqual({ year: 2027, month: 1, dayOfMonth: 9 });
});

test("getWeekday returns 0 for a Sunday", () => {
  expect(getWeekday("2027-10-17")).toBe(0);
});

test.each([
  ["1899-12-31", "1900-01-01"],
  ["2027-10-17", "2027-10-17"],
  ["2101-01-01", "2100-12-31"],
])("clampDate(%s) returns %s", (date, expected) => {
  expect(clampDate(date)).toBe(expected);
});

test.each([
  ["2000-02-10", "2000-02-01", "2000-02-29"],
  ["2100-02-10", "2100-02-01", "2100-02-28"],
  ["2100-12-31", "2100-12-01", "2100-12-31"],
])("getMonthRange(%s) returns %s to %s", (date, startDate, endDate) => {
  expect(getMonthRange(date)).toEqual({ startDate, endDate });
});

test("listDates includes both ends of the range", () => {
  expect(listDates({ startDate: "2027-12-31", endDate: "2028-01-02" })).toEqual([
    "2027-12-31",
    "2028-01-01",
    "2028-01-02",
  ]);
});

test.each([
  ["1900-01-01", true],
  ["2100-12-31", true],
  ["2101-01-01", false],
  ["2027-02-30", false],
  ["tomorrow", false],
])("isSupportedDate(%j) is %s", (text, expected) => {
  expect(isSupportedDate(text)).toBe(expected);
});

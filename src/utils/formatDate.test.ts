import { formatDate, formatDateRange, setDateOrder } from "./formatDate";

test.each([
  ["full", "Sun, Oct 17, 2027"],
  ["spoken", "Sunday, October 17, 2027"],
  ["weekdayMonthDay", "Sun, Oct 17"],
  ["weekdayDay", "Sun 17"],
  ["monthYear", "October 2027"],
])("formatDate with the %s pattern returns %s", (patternName, expected) => {
  expect(formatDate("2027-10-17", patternName)).toBe(expected);
});

test.each([
  ["2027-10-12", "2027-10-18", "Oct 12 – 18, 2027"],
  ["2027-10-28", "2027-11-03", "Oct 28 – Nov 3, 2027"],
  ["2027-12-28", "2028-01-03", "Dec 28, 2027 – Jan 3, 2028"],
  ["2100-12-31", "2100-12-31", "Dec 31, 2100"],
])("formatDateRange formats %s to %s as %s", (startDate, endDate, expected) => {
  expect(formatDateRange({ startDate, endDate })).toBe(expected);
});

describe("with the day first", () => {
  beforeEach(() => setDateOrder("dayFirst"));
  afterEach(() => setDateOrder("monthFirst"));

  test.each([
    ["full", "Thu, 11 Nov 2027"],
    ["spoken", "Thursday, 11 November 2027"],
    ["weekdayMonthDay", "Thu, 11 Nov"],
    ["monthDay", "11 Nov"],
  ])("the pattern %s gives %s", (patternName, expected) => {
    expect(formatDate("2027-11-11", patternName)).toBe(expected);
  });

  test.each([
    ["2027-10-18", "12 – 18 Oct 2027"],
    ["2027-11-02", "12 Oct – 2 Nov 2027"],
    ["2028-01-02", "12 Oct 2027 – 2 Jan 2028"],
  ])("the range to %s is %s", (endDate, expected) => {
    expect(formatDateRange({ startDate: "2027-10-12", endDate })).toBe(expected);
  });
});

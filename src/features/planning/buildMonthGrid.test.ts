import { RIVER } from "@dev/sampleData";

import { buildMonthGrid } from "./buildMonthGrid";

const getCellDates = ({ weeks }) => weeks.flat().map((day) => day && day.date);

test.each([
  [0, "Sun", 5],
  [1, "Mon", 4],
  [2, "Tue", 3],
  [3, "Wed", 2],
  [4, "Thu", 1],
  [5, "Fri", 0],
  [6, "Sat", 6],
])("weekStart %d starts on %s and puts a Friday in column %d", (weekStart, expectedLabel, expectedColumnIndex) => {
  const grid = buildMonthGrid(RIVER, "2027-10-17", weekStart);

  expect(grid.weekdayLabels[0]).toBe(expectedLabel);
  expect(getCellDates(grid).indexOf("2027-10-01")).toBe(expectedColumnIndex);
});

test.each([
  ["2028-02-01", 29, 5],
  ["2026-02-01", 28, 4],
  ["2100-02-01", 28, 5],
  ["2027-10-01", 31, 6],
  ["1900-01-01", 31, 5],
  ["2100-12-31", 31, 5],
])("the month of %s has %d dates in %d full rows", (date, expectedDateCount, expectedRowCount) => {
  const grid = buildMonthGrid(RIVER, date, 0);

  expect(getCellDates(grid).filter(Boolean)).toHaveLength(expectedDateCount);
  expect(grid.weeks.map((week) => week.length)).toEqual(Array(expectedRowCount).fill(7));
});

test("leaves the cell of a skipped date empty", () => {
  const grid = buildMonthGrid({ ...RIVER, timeZone: "Pacific/Apia" }, "2011-12-01", 0);

  expect(getCellDates(grid).slice(-3)).toEqual(["2011-12-29", null, "2011-12-31"]);
});

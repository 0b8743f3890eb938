import { computeShootingWindow } from "@/features/hunting/shootingWindow";
import { computeSolunarDay } from "@/features/solunar/computeSolunarDay";
import { listClippedPeriods } from "@/features/solunar/periods";
import { listDateTideExtremes } from "@/features/tides/listDateTideExtremes";
import { listDates } from "@/utils/calendarDate";
import { APIA, FAIRBANKS, RIVER } from "@dev/sampleData";
import { LEAP_YEAR, SHOOTING_HOURS, TIDAL_BLIND } from "@tests/support/sharingFixtures";

import { buildSeasonRows } from "./buildSeasonRows";

test.each([TIDAL_BLIND, { ...FAIRBANKS, shootingHours: SHOOTING_HOURS }])(
  "returns the values of the Day view for each of 366 dates at $name",
  async (location) => {
    const expectedRows = listDates(LEAP_YEAR).map((date) => ({
      date,
      day: computeSolunarDay(location, date),
      periods: listClippedPeriods(computeSolunarDay(location, date), location.timeZone),
      shootingWindow: computeShootingWindow(location, date, location.shootingHours),
      tideExtremes: listDateTideExtremes(location, date),
    }));

    expect(await buildSeasonRows(location, LEAP_YEAR)).toMatchObject(expectedRows);
  },
);

test("sets clockChangeText on exactly the two transition dates of a year", async () => {
  const rows = await buildSeasonRows(RIVER, LEAP_YEAR);

  expect(rows.filter(({ clockChangeText }) => clockChangeText !== null)).toMatchObject([
    { date: "2028-03-12", clockChangeText: "Clocks change to PDT" },
    { date: "2028-11-05", clockChangeText: "Clocks change to PST" },
  ]);
});

test("returns null for the features that the location lacks", async () => {
  const [row] = await buildSeasonRows(RIVER, { startDate: "2027-10-17", endDate: "2027-10-17" });

  expect(row).toMatchObject({ shootingWindow: null, tideExtremes: null });
});

test("omits a date that the zone skipped", async () => {
  const rows = await buildSeasonRows(APIA, { startDate: "2011-12-29", endDate: "2011-12-31" });

  expect(rows.map(({ date }) => date)).toEqual(["2011-12-29", "2011-12-31"]);
});

test("returns only the given dates, in their order", async () => {
  const dates = ["2028-09-01", "2028-02-29"];

  const rows = await buildSeasonRows(RIVER, { ...LEAP_YEAR, dates });

  expect(rows.map(({ date }) => date)).toEqual(dates);
});

test.each(["1900-01-01", "2100-12-31"])("returns a row for the boundary date %s", async (date) => {
  expect(await buildSeasonRows(TIDAL_BLIND, { startDate: date, endDate: date })).toHaveLength(1);
});

test.each([
  ["2028-01-01", "2029-01-01"],
  ["2028-01-02", "2028-01-01"],
  ["2027-02-30", "2027-03-05"],
  ["2100-12-31", "2101-01-01"],
])("rejects with RangeError for %s to %s", async (startDate, endDate) => {
  await expect(buildSeasonRows(RIVER, { startDate, endDate })).rejects.toThrow(RangeError);
});

test("reports progress until the last batch", async () => {
  const onProgress = jest.fn();

  await buildSeasonRows(RIVER, LEAP_YEAR, { onProgress });

  expect(onProgress.mock.lastCall[0]).toBeGreaterThan(0.9);
});

test("rejects when signal is aborted", async () => {
  const controller = new AbortController();

  const rowsPromise = buildSeasonRows(RIVER, LEAP_YEAR, { signal: controller.signal });
  controller.abort();

  await expect(rowsPromise).rejects.toThrow("signal aborted");
});

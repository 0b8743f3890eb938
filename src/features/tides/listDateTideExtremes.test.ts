import { listDates, MAX_DATE, MIN_DATE } from "@/utils/calendarDate";
import { MINUTE_MS } from "@/utils/durations";
import { getDateInterval, getLocalDate } from "@/utils/timeZone";
import { BLUFF, JUNEAU, PENSACOLA } from "@dev/sampleTideLocations";

import { listDateTideExtremes } from "./listDateTideExtremes";
import { predictTideExtremes } from "./predictTideExtremes";

/** Includes dates of 23 and 25 hours. */
const dates = listDates({ startDate: "2027-01-01", endDate: "2029-12-31" });

test("returns null when tides are off", () => {
  expect(listDateTideExtremes({ ...JUNEAU, tideStationId: undefined }, "2027-10-17")).toBeNull();
});

test("returns one extreme on a date of a diurnal tide", () => {
  expect(listDateTideExtremes(PENSACOLA, "2027-01-10")).toHaveLength(1);
});

test.each([MIN_DATE, MAX_DATE])("returns extremes for %s", (date) => {
  expect(listDateTideExtremes(JUNEAU, date).length).toBeGreaterThanOrEqual(3);
});

describe.each([
  { location: JUNEAU, stepMinutes: 1 },
  { location: BLUFF, stepMinutes: 5 },
])("at $location.tideStationId", ({ location, stepMinutes }) => {
  const listExtremes = (date) => listDateTideExtremes(location, date);

  test(`times are multiples of ${stepMinutes} min`, () => {
    const extremes = dates.flatMap(listExtremes);

    expect(extremes.filter(({ timeMs }) => timeMs % (stepMinutes * MINUTE_MS) !== 0)).toEqual([]);
  });

  test("no time rounds into another date", () => {
    const misdatedExtremes = dates.flatMap((date) =>
      listExtremes(date).filter(({ timeMs }) => getLocalDate(timeMs, location.timeZone) !== date),
    );

    expect(misdatedExtremes).toEqual([]);
  });

  test("each extreme belongs to exactly one date", () => {
    const { startMs } = getDateInterval(dates[0], location.timeZone);
    const { endMs } = getDateInterval(dates.at(-1), location.timeZone);
    const expectedExtremes = predictTideExtremes(location.tideStationId, { startMs, endMs });

    const heightsM = dates.flatMap(listExtremes).map(({ heightM }) => heightM);

    expect(heightsM).toEqual(expectedExtremes.map(({ heightM }) => heightM));
  });
});

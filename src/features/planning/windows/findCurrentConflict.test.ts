import { FAIRBANKS, RIVER } from "@dev/sampleData";
import { JUNEAU } from "@dev/sampleTideLocations";
import { buildSnapshot, NOW_MS } from "@tests/support/weatherFixtures";

import { findBestWindows } from "./findBestWindows";
import { findCurrentConflict } from "./findCurrentConflict";

const QUERY = { snapshot: null, nowMs: NOW_MS, maxWindKph: 40 };

const createInterval = (startTime, endTime) => ({ startMs: Date.parse(startTime), endMs: Date.parse(endTime) });
/** At `RIVER`, sunrise is at 7:31. */
const SUNRISE_INTERVAL = createInterval("2027-10-18T07:15:00-07:00", "2027-10-18T09:15:00-07:00");

test.each([
  [0, "outsideShootingHours"],
  [30, null],
])("a minutesBeforeSunrise of %d gives %s", (minutesBeforeSunrise, expectedConflict) => {
  const location = { ...RIVER, shootingHours: { minutesBeforeSunrise, minutesAfterSunset: 0 } };

  expect(findCurrentConflict(location, SUNRISE_INTERVAL, QUERY)).toBe(expectedConflict);
});

test("returns strongWind for a wind above maxWindKph", () => {
  const snapshot = buildSnapshot({}, () => ({ code: 1, windKph: 41 }));

  expect(findCurrentConflict(RIVER, SUNRISE_INTERVAL, { ...QUERY, snapshot })).toBe("strongWind");
});

test("returns wrongTide around a low if highs are preferred", () => {
  const interval = createInterval("2024-07-26T10:30:00-08:00", "2024-07-26T12:30:00-08:00");

  expect(findCurrentConflict({ ...JUNEAU, preferredTideStages: ["high"] }, interval, QUERY)).toBe("wrongTide");
});

test.each([
  { ...FAIRBANKS, shootingHours: { minutesBeforeSunrise: 120, minutesAfterSunset: 120 } },
  { ...JUNEAU, preferredTideStages: ["high"] },
])("equals the conflict of each result of findBestWindows at $name", (location) => {
  const query = { ...QUERY, nowMs: Date.parse("2027-06-15T12:00:00Z") };
  const windows = findBestWindows(location, query);

  const conflicts = windows.map((window) => findCurrentConflict(location, window, query));

  expect(conflicts).toEqual(windows.map(({ conflict }) => conflict));
});

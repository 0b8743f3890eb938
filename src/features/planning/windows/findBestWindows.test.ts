import { DAY_MS, HOUR_MS } from "@/utils/durations";
import { APIA, RIVER, TROMSO } from "@dev/sampleData";
import { buildSnapshot, NOW_MS } from "@tests/support/weatherFixtures";

import { findBestWindows } from "./findBestWindows";

const SOUTH_STAND = { ...RIVER, preferredWinds: ["S"] };
const SUNRISE_TO_SUNSET = { minutesBeforeSunrise: 0, minutesAfterSunset: 0 };
const MILD_CONDITIONS = { code: 1, windKph: 10, windDirDeg: 180, precipProb: 0 };

function buildConstantSnapshot(overrides) {
  const conditions = { ...MILD_CONDITIONS, ...overrides };
  return buildSnapshot({ current: conditions }, () => conditions);
}

function findWindows(location, queryOverrides) {
  return findBestWindows(location, { snapshot: null, nowMs: NOW_MS, maxWindKph: 40, ...queryOverrides });
}

const findFirstWindow = (location, conditions) =>
  findWindows(location, { snapshot: buildConstantSnapshot(conditions) })[0];

test("returns one window for each half day of 7 dates", () => {
  expect(new Set(findWindows(RIVER).map(({ date, halfDay }) => `${date} ${halfDay}`)).size).toBe(14);
});

test("omits a half day whose candidates have all started", () => {
  const windows = findWindows(RIVER, { nowMs: Date.parse("2027-10-17T13:00:00-07:00") });

  expect(windows.filter(({ date }) => date === "2027-10-17").map(({ halfDay }) => halfDay)).toEqual(["afternoon"]);
});

test.each([
  [{ code: 95 }, "thunderstorm"],
  [{ code: 99, windKph: 60 }, "thunderstorm"],
  [{ windKph: 40.1 }, "strongWind"],
  [{ windKph: 40, gustKph: 70 }, null],
  [{ windDirDeg: 0 }, "wrongWind"],
  [{ windDirDeg: 0, windKph: 1 }, null],
  [{ windDirDeg: null }, null],
  [{ code: null, windKph: null }, null],
])("conditions of %j give the conflict %s", (conditions, expectedConflict) => {
  expect(findFirstWindow(SOUTH_STAND, conditions).conflict).toBe(expectedConflict);
});

test.each([
  ["a preferred wind", SOUTH_STAND, {}, 30],
  ["calm", SOUTH_STAND, { windKph: 1 }, 0],
  ["a precipitation probability of 60%", RIVER, { precipProb: 60 }, -30],
  ["a precipitation probability of 59%", RIVER, { precipProb: 59 }, 0],
])("scores %s", (_, location, conditions, expectedPoints) => {
  expect(findFirstWindow(location, conditions).score - findWindows(RIVER)[0].score).toBeCloseTo(expectedPoints);
});

test("ranks windows with a forecast before those beyond an old snapshot", () => {
  const windows = findWindows(RIVER, {
    snapshot: buildConstantSnapshot({ precipProb: 90 }),
    nowMs: NOW_MS + 5 * DAY_MS,
  });

  expect(windows.map(({ hasForecast }) => hasForecast)).toEqual([...Array(4).fill(true), ...Array(10).fill(false)]);
});

test("ranks windows without a forecast before those with a conflict", () => {
  const windows = findWindows(RIVER, { snapshot: buildConstantSnapshot({ code: 95 }), nowMs: NOW_MS + 5 * DAY_MS });

  expect(windows.map(({ conflict }) => conflict)).toEqual([...Array(10).fill(null), ...Array(4).fill("thunderstorm")]);
});

test("a usable time under 2 hours is the only candidate of its date", () => {
  const windows = findWindows({ ...TROMSO, shootingHours: SUNRISE_TO_SUNSET }, { startDate: "2027-11-26" });

  const durationsMs = windows.filter(({ date }) => date === "2027-11-26").map(({ startMs, endMs }) => endMs - startMs);
  expect(durationsMs.map((durationMs) => durationMs < 2 * HOUR_MS)).toEqual([true]);
});

test("a date without a shooting window has no candidate", () => {
  expect(findWindows({ ...TROMSO, shootingHours: SUNRISE_TO_SUNSET }, { startDate: "2027-12-18" })).toEqual([]);
});

test("ignores preferred tide stages without a station", () => {
  expect(findWindows({ ...RIVER, preferredTideStages: ["high"] })).toEqual(findWindows(RIVER));
});

test.each([
  ["the first supported date", RIVER, "1900-01-01T09:00:00Z", 14],
  ["the last supported date", RIVER, "2100-12-31T09:00:00Z", 2],
  ["a week with a skipped date", APIA, "2011-12-28T11:00:00Z", 12],
])("searches from %s", (_, location, now, expectedCount) => {
  expect(findWindows(location, { nowMs: Date.parse(now) })).toHaveLength(expectedCount);
});

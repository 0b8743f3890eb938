import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/utils/durations";

import { computeIndexTerms } from "./computeIndexTerms";

const LUNATION = { newMoonMs: 0, fullMoonMs: 15 * DAY_MS, nextNewMoonMs: 30 * DAY_MS };
const BASE_TERM = { reason: "base", points: 1 };
const MAJOR = { kind: "major", startMs: 0, endMs: 2 * HOUR_MS };

const createMinor = (startMs) => ({ kind: "minor", startMs, endMs: startMs + HOUR_MS });

function computeTerms(overrides) {
  return computeIndexTerms({ noonMs: 7 * DAY_MS, lunation: LUNATION, periods: [], sunEvents: [], ...overrides });
}

function getPoints(reason, overrides) {
  return computeTerms(overrides).find((term) => term.reason === reason)?.points ?? 0;
}

test("returns only the base term when nothing else scores", () => {
  expect(computeTerms({})).toEqual([BASE_TERM]);
});

test.each([
  ["newMoon", 2, DAY_MS],
  ["newMoon", 1, DAY_MS + 1],
  ["newMoon", 1, 3 * DAY_MS],
  ["newMoon", 0, 3 * DAY_MS + 1],
  ["newMoon", 2, 29 * DAY_MS],
  ["fullMoon", 0, 12 * DAY_MS - 1],
  ["fullMoon", 1, 12 * DAY_MS],
  ["fullMoon", 2, 16 * DAY_MS],
])("%s scores %d when noonMs is %d", (reason, expectedPoints, noonMs) => {
  expect(getPoints(reason, { noonMs })).toBe(expectedPoints);
});

test.each([
  ["sunrise", 0, -30 * MINUTE_MS - 1],
  ["sunrise", 1, -30 * MINUTE_MS],
  ["sunset", 1, HOUR_MS],
  ["sunset", 1, 150 * MINUTE_MS],
  ["sunset", 0, 150 * MINUTE_MS + 1],
  ["civilDawn", 0, HOUR_MS],
])("%s scores %d at %d ms from the start of a major", (kind, expectedPoints, timestampMs) => {
  expect(getPoints(kind, { periods: [MAJOR], sunEvents: [{ kind, timestampMs }] })).toBe(expectedPoints);
});

test.each([
  [0, -2 * HOUR_MS - 1],
  [1, -2 * HOUR_MS],
  [1, HOUR_MS],
  [1, 3 * HOUR_MS],
  [0, 3 * HOUR_MS + 1],
])("majorNearMinor scores %d when the minor starts %d ms after the major", (expectedPoints, startMs) => {
  expect(getPoints("majorNearMinor", { periods: [MAJOR, createMinor(startMs)] })).toBe(expectedPoints);
});

test("scores each term once, for a maximum of 5", () => {
  const terms = computeTerms({
    noonMs: LUNATION.fullMoonMs,
    periods: [MAJOR, createMinor(-HOUR_MS), createMinor(2 * HOUR_MS)],
    sunEvents: [
      { kind: "sunrise", timestampMs: HOUR_MS },
      { kind: "sunset", timestampMs: 2 * HOUR_MS },
    ],
  });

  expect(terms).toEqual([
    BASE_TERM,
    { reason: "fullMoon", points: 2 },
    { reason: "sunrise", points: 1 },
    { reason: "majorNearMinor", points: 1 },
  ]);
});

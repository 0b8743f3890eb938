import * as fc from "fast-check";

import { computeSolunarDay } from "@/features/solunar/computeSolunarDay";
import { addDays } from "@/utils/calendarDate";
import { HOUR_MS, MINUTE_MS } from "@/utils/durations";
import { getLocalDate } from "@/utils/timeZone";
import { FAIRBANKS, RIVER, TROMSO } from "@dev/sampleData";

import { computeShootingWindow, getShootingCountdown } from "./shootingWindow";

const OFFSETS = { minutesBeforeSunrise: 30, minutesAfterSunset: 30 };

test("rounds both bounds inward by less than a minute", () => {
  const property = fc.property(fc.nat(3650), (dayOffset) => {
    const date = addDays("2027-01-01", dayOffset);
    const { sunrise, sunset } = computeSolunarDay(RIVER, date);

    const { startMs, endMs } = computeShootingWindow(RIVER, date, OFFSETS);

    const insetsMs = [startMs - Date.parse(sunrise), Date.parse(sunset) - endMs].map((gapMs) => gapMs + 30 * MINUTE_MS);
    expect(Math.min(...insetsMs)).toBeGreaterThanOrEqual(0);
    expect(Math.max(...insetsMs)).toBeLessThan(MINUTE_MS);
  });

  fc.assert(property, { seed: 7 });
});

test("runs to the sunset after midnight in Fairbanks in June", () => {
  const { endMs } = computeShootingWindow(FAIRBANKS, "2027-06-21", { ...OFFSETS, minutesAfterSunset: 0 });

  expect(getLocalDate(endMs, FAIRBANKS.timeZone)).toBe("2027-06-22");
});

test.each([
  ["2026-12-21", "noSunrise"],
  ["2026-06-21", "noSunrise"],
  ["2026-05-18", "noSunset"],
])("in Tromsø on %s returns %s", (date, errorCode) => {
  expect(computeShootingWindow(TROMSO, date, OFFSETS)).toEqual({ ok: false, errorCode });
});

test("counts to the end of yesterday's window after midnight", () => {
  const nowMs = Date.parse("2027-06-22T00:30:00-08:00");
  const { endMs } = computeShootingWindow(FAIRBANKS, "2027-06-21", OFFSETS);

  expect(getShootingCountdown(FAIRBANKS, OFFSETS, nowMs)).toMatchObject({
    hasStarted: true,
    remainingMs: endMs - nowMs,
  });
});

test("counts to tomorrow's start from the end of today's window", () => {
  const { endMs } = computeShootingWindow(RIVER, "2027-10-17", OFFSETS);
  const { startMs } = computeShootingWindow(RIVER, "2027-10-18", OFFSETS);

  expect(getShootingCountdown(RIVER, OFFSETS, endMs)).toMatchObject({
    hasStarted: false,
    remainingMs: startMs - endMs,
  });
});

test("counts to the later end while two windows overlap", () => {
  const offsets = { minutesBeforeSunrise: 120, minutesAfterSunset: 120 };

  const { remainingMs } = getShootingCountdown(FAIRBANKS, offsets, Date.parse("2027-06-22T02:00:00-08:00"));

  expect(remainingMs).toBeGreaterThan(24 * HOUR_MS);
});

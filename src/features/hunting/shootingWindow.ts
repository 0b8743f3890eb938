import type { ShootingHours } from "@/features/locations/Location";
import { findNextEvent } from "@/features/solunar/findNextEvent";
import type { SolunarLocation } from "@/features/solunar/SolunarDay";
import { addDays, type CalendarDate } from "@/utils/calendarDate";
import { type Countdown, getCountdown } from "@/utils/countdown";
import { DAY_MS, MINUTE_MS } from "@/utils/durations";
import type { TimeInterval } from "@/utils/timeInterval";
import { getDateInterval, getLocalDate } from "@/utils/timeZone";

export type ShootingWindow = ({ ok: true } & TimeInterval) | { ok: false; errorCode: "noSunrise" | "noSunset" };

/** Returns the window from the sunrise of `date` to the next sunset, with the offsets applied and rounded inward. */
export function computeShootingWindow(
  location: SolunarLocation,
  date: CalendarDate,
  offsets: ShootingHours,
): ShootingWindow {
  const dateInterval = getDateInterval(date, location.timeZone);
  const sunriseMs = findNextEvent(location, "sunrise", dateInterval.startMs - 1);
  if (sunriseMs === null || sunriseMs >= dateInterval.endMs) return { ok: false, errorCode: "noSunrise" };
  const sunsetMs = findNextEvent(location, "sunset", sunriseMs);
  if (sunsetMs === null || sunsetMs - sunriseMs > DAY_MS) return { ok: false, errorCode: "noSunset" };
  return {
    ok: true,
    startMs: (Math.ceil(sunriseMs / MINUTE_MS) - offsets.minutesBeforeSunrise) * MINUTE_MS,
    endMs: (Math.floor(sunsetMs / MINUTE_MS) + offsets.minutesAfterSunset) * MINUTE_MS,
  };
}

/** Counts to the end of the open window, which can be yesterday's, or to the start of today's or tomorrow's. */
export function getShootingCountdown(
  location: SolunarLocation,
  offsets: ShootingHours,
  nowMs: number,
): (Countdown & { date: CalendarDate }) | null {
  const today = getLocalDate(nowMs, location.timeZone);
  const remainingWindows = [addDays(today, -1), today, addDays(today, 1)]
    .map((date) => ({ date, ...computeShootingWindow(location, date, offsets) }))
    .filter((shootingWindow) => shootingWindow.ok)
    .filter(({ endMs }) => endMs > nowMs);
  // In a short night two windows overlap, and the later one decides the end.
  const targetWindow = remainingWindows.findLast(({ startMs }) => startMs <= nowMs) ?? remainingWindows[0];
  return targetWindow === undefined ? null : { date: targetWindow.date, ...getCountdown(targetWindow, nowMs) };
}

import { DAY_MS, MINUTE_MS } from "./durations";
import type { TimeInterval } from "./timeInterval";
import { getWallTimeMs } from "./timeZone";

export type ClockFormat = "12" | "24";
export type TimeFormat = { timeZone: string; clockFormat: ClockFormat };

type ClockReading = { hour: number; minute: number };

/** Rounds to the nearest minute, or down where the nearest minute belongs to the next date. */
function readClock(timestampMs: number, timeZone: string): ClockReading {
  const wallTimeMs = getWallTimeMs(timestampMs, timeZone);
  const advancedWallTimeMs = getWallTimeMs(timestampMs + MINUTE_MS / 2, timeZone);
  const midnightMs = Math.floor(wallTimeMs / DAY_MS) * DAY_MS;
  const isSameDate = advancedWallTimeMs >= midnightMs && advancedWallTimeMs < midnightMs + DAY_MS;
  const minuteOfDay = Math.floor(((isSameDate ? advancedWallTimeMs : wallTimeMs) - midnightMs) / MINUTE_MS);
  return { hour: Math.floor(minuteOfDay / 60), minute: minuteOfDay % 60 };
}

function formatDigits({ hour, minute }: ClockReading, clockFormat: ClockFormat): string {
  const hourText = clockFormat === "24" ? String(hour).padStart(2, "0") : String(hour % 12 || 12);
  return `${hourText}:${String(minute).padStart(2, "0")}`;
}

function getMeridiem({ hour }: ClockReading): "AM" | "PM" {
  return hour < 12 ? "AM" : "PM";
}

/** Returns "7:29 AM" or "07:29". */
export function formatTime(timestampMs: number, { timeZone, clockFormat }: TimeFormat): string {
  const reading = readClock(timestampMs, timeZone);
  const digits = formatDigits(reading, clockFormat);
  return clockFormat === "24" ? digits : `${digits} ${getMeridiem(reading)}`;
}

/** Returns "7:29a" or "07:29". */
export function formatCompactTime(timestampMs: number, timeFormat: TimeFormat): string {
  return formatTime(timestampMs, timeFormat).replace(" AM", "a").replace(" PM", "p");
}

/** Returns "7 AM" or "07:00". Minutes other than zero are kept. */
export function formatHour(timestampMs: number, timeFormat: TimeFormat): string {
  return formatTime(timestampMs, timeFormat).replace(":00 ", " ");
}

/** Returns "1:14–3:14 AM", "11:15 AM–1:15 PM" or "22:12–24:00". */
export function formatTimeRange({ startMs, endMs }: TimeInterval, timeFormat: TimeFormat): string {
  const startText = formatTime(startMs, timeFormat);
  const endText = formatTime(endMs, timeFormat);
  if (timeFormat.clockFormat === "24") {
    const endsAtMidnight = endText === "00:00" && startText !== endText;
    return `${startText}–${endsAtMidnight ? "24:00" : endText}`;
  }
  const [startDigits, startMeridiem] = startText.split(" ");
  const [, endMeridiem] = endText.split(" ");
  return `${startMeridiem === endMeridiem ? startDigits : startText}–${endText}`;
}

/** Returns "9:51a–11:51a" or "09:51–11:51". */
export function formatCompactTimeRange(interval: TimeInterval, timeFormat: TimeFormat): string {
  if (timeFormat.clockFormat === "24") return formatTimeRange(interval, timeFormat);
  return `${formatCompactTime(interval.startMs, timeFormat)}–${formatCompactTime(interval.endMs, timeFormat)}`;
}

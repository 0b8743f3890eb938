import { DAY_MS, MINUTE_MS, roundToMinute } from "./durations";
import type { TimeInterval } from "./timeInterval";
import { getWallTimeMs, getZoneAbbreviation } from "./timeZone";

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

/** Returns true if the UTC offset differs between the displayed ends of `interval`. */
function spansClockChange({ startMs, endMs }: TimeInterval, timeZone: string): boolean {
  const [firstMs, lastMs] = [roundToMinute(startMs), roundToMinute(endMs)];
  return getWallTimeMs(lastMs, timeZone) - getWallTimeMs(firstMs, timeZone) !== lastMs - firstMs;
}

/** Formats both ends with `formatEnd`. Across a clock change, each is followed by its zone abbreviation. */
export function formatRangeEnds(
  interval: TimeInterval,
  timeFormat: TimeFormat,
  formatEnd: typeof formatTime,
): [string, string] {
  const { startMs, endMs } = interval;
  const { timeZone } = timeFormat;
  const startText = formatEnd(startMs, timeFormat);
  const clockText = formatEnd(endMs, timeFormat);
  const endText = clockText === "00:00" && startText !== clockText ? "24:00" : clockText;
  if (!spansClockChange(interval, timeZone)) return [startText, endText];
  return [
    `${startText} ${getZoneAbbreviation(roundToMinute(startMs), timeZone)}`,
    `${endText} ${getZoneAbbreviation(roundToMinute(endMs), timeZone)}`,
  ];
}

/** Returns "1:14–3:14 AM", "11:15 AM–1:15 PM", "22:12–24:00" or "1:14 AM CDT–1:14 AM CST". */
export function formatTimeRange(interval: TimeInterval, timeFormat: TimeFormat): string {
  const [startText, endText] = formatRangeEnds(interval, timeFormat, formatTime);
  const suffix = startText.slice(-3);
  const isSameMeridiem = (suffix === " AM" || suffix === " PM") && endText.endsWith(suffix);
  return `${isSameMeridiem ? startText.slice(0, -3) : startText}–${endText}`;
}

/** Returns "1:14–3:14 AM PDT" or "1:14 AM CDT–1:14 AM CST". */
export function formatZonedTimeRange(interval: TimeInterval, timeFormat: TimeFormat): string {
  const { timeZone } = timeFormat;
  const rangeText = formatTimeRange(interval, timeFormat);
  if (spansClockChange(interval, timeZone)) return rangeText;
  return `${rangeText} ${getZoneAbbreviation(roundToMinute(interval.startMs), timeZone)}`;
}

/** Returns "9:51a–11:51a", "09:51–11:51" or "1:14a CDT–1:14a CST". */
export function formatCompactTimeRange(interval: TimeInterval, timeFormat: TimeFormat): string {
  return formatRangeEnds(interval, timeFormat, formatCompactTime).join("–");
}

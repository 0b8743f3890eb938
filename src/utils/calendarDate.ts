import moment from "moment";

import { DAY_MS } from "./durations";

/** A Gregorian date without a time zone, as `YYYY-MM-DD`. String order equals date order. */
export type CalendarDate = string;

/** Includes both `startDate` and `endDate`. */
export type DateRange = { startDate: CalendarDate; endDate: CalendarDate };

export const MIN_DATE: CalendarDate = "1900-01-01";
export const MAX_DATE: CalendarDate = "2100-12-31";

const DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

/** Returns the timestamp of 00:00 UTC on the date in `text`, or null if `text` is not a Gregorian date. */
function parseUtcMidnightMs(text: string): number | null {
  const midnightMs = DATE_PATTERN.test(text) ? Date.parse(text) : NaN;
  // Date.parse rolls a day that the month lacks, such as February 30, into the next month.
  return new Date(midnightMs).getUTCDate() === Number(text.slice(8)) ? midnightMs : null;
}

/** Returns true if `text` is a Gregorian date from `MIN_DATE` to `MAX_DATE`. */
export function isSupportedDate(text: string): boolean {
  return parseUtcMidnightMs(text) !== null && clampDate(text) === text;
}

/** Returns the timestamp of 00:00 UTC on `date`. Throws `RangeError` if `date` is not a Gregorian date. */
export function getUtcMidnightMs(date: CalendarDate): number {
  const midnightMs = parseUtcMidnightMs(date);
  if (midnightMs === null) throw new RangeError(`date must be a calendar date in YYYY-MM-DD format, received ${date}`);
  return midnightMs;
}

/** `month` is 1 for January through 12 for December. */
export function getDateParts(date: CalendarDate): { year: number; month: number; dayOfMonth: number } {
  return { year: Number(date.slice(0, 4)), month: Number(date.slice(5, 7)), dayOfMonth: Number(date.slice(8)) };
}

export function getUtcDate(timestampMs: number): CalendarDate {
  return new Date(timestampMs).toISOString().slice(0, 10);
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return getUtcDate(getUtcMidnightMs(date) + dayCount * DAY_MS);
}

/** Keeps the day of the month, or returns the last day of a month that is too short for it. */
export function addMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return getUtcDate(moment.utc(getUtcMidnightMs(date)).add(monthCount, "months").valueOf());
}

/** Returns the first and last dates of the month that contains `date`. */
export function getMonthRange(date: CalendarDate): DateRange {
  const startDate = `${date.slice(0, 7)}-01`;
  return { startDate, endDate: addDays(addMonths(startDate, 1), -1) };
}

export function listDates({ startDate, endDate }: DateRange): CalendarDate[] {
  const startMs = getUtcMidnightMs(startDate);
  const dateCount = countDaysBetween(startDate, endDate) + 1;
  return Array.from({ length: dateCount }, (_, dayOffset) => getUtcDate(startMs + dayOffset * DAY_MS));
}

/** Returns `endDate` minus `startDate` in days: 0 for equal dates, negative if `endDate` is earlier. */
export function countDaysBetween(startDate: CalendarDate, endDate: CalendarDate): number {
  return (getUtcMidnightMs(endDate) - getUtcMidnightMs(startDate)) / DAY_MS;
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date: CalendarDate): number {
  return new Date(getUtcMidnightMs(date)).getUTCDay();
}

/** Limits `date` to the range from `MIN_DATE` to `MAX_DATE`. */
export function clampDate(date: CalendarDate): CalendarDate {
  if (date < MIN_DATE) return MIN_DATE;
  if (date > MAX_DATE) return MAX_DATE;
  return date;
}

/** Returns the range of `dayCount` dates from `startDate`, or fewer at the end of the supported dates. */
export function createDateRange(startDate: CalendarDate, dayCount: number): DateRange {
  return { startDate, endDate: clampDate(addDays(startDate, dayCount - 1)) };
}

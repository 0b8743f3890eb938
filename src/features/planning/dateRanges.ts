import { addDays, type CalendarDate, clampDate, countDaysBetween, type DateRange } from "@/utils/calendarDate";

export const WEEK_DAY_COUNT = 7;
export const MAX_SEARCH_DAY_COUNT = 366;

export type DateRangeErrorCode = "rangeReversed" | "rangeTooLong";

/** Returns the range of `dayCount` dates from `startDate`, or fewer at the end of the supported dates. */
export function createDateRange(startDate: CalendarDate, dayCount: number): DateRange {
  return { startDate, endDate: clampDate(addDays(startDate, dayCount - 1)) };
}

/** Returns the reason why `findBestDays` rejects the range, or `null` if it is valid. */
export function getRangeErrorCode({ startDate, endDate }: DateRange): DateRangeErrorCode | null {
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  if (dayCount < 1) return "rangeReversed";
  return dayCount > MAX_SEARCH_DAY_COUNT ? "rangeTooLong" : null;
}

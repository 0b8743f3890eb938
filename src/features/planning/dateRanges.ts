import { type CalendarDate, clampDate, countDaysBetween, createDateRange, type DateRange } from "@/utils/calendarDate";

export const WEEK_DAY_COUNT = 7;
export const MAX_SEARCH_DAY_COUNT = 366;

export type DateRangeErrorCode = "rangeReversed" | "rangeTooLong";

export const RANGE_ERROR_MESSAGES: Record<DateRangeErrorCode, string> = {
  rangeReversed: "The last day comes before the first. Pick a later last day.",
  rangeTooLong: `That is more than ${MAX_SEARCH_DAY_COUNT} days. Pick a shorter range.`,
};

/** Returns the 7 dates from `startDate`, limited to the supported dates. */
export function getWeekRange(startDate: CalendarDate): DateRange {
  return createDateRange(clampDate(startDate), WEEK_DAY_COUNT);
}

/** Returns the reason why `findBestDays` rejects the range, or `null` if it is valid. */
export function getRangeErrorCode({ startDate, endDate }: DateRange): DateRangeErrorCode | null {
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  if (dayCount < 1) return "rangeReversed";
  return dayCount > MAX_SEARCH_DAY_COUNT ? "rangeTooLong" : null;
}

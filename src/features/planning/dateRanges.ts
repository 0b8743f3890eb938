import { countDaysBetween, type DateRange } from "@/utils/calendarDate";

export const WEEK_DAY_COUNT = 7;
export const MAX_SEARCH_DAY_COUNT = 366;

export type DateRangeErrorCode = "rangeReversed" | "rangeTooLong";

/** Returns the reason why `findBestDays` rejects the range, or `null` if it is valid. */
export function getRangeErrorCode({ startDate, endDate }: DateRange): DateRangeErrorCode | null {
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  if (dayCount < 1) return "rangeReversed";
  return dayCount > MAX_SEARCH_DAY_COUNT ? "rangeTooLong" : null;
}

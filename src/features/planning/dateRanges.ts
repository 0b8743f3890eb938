import {
  type CalendarDate,
  clampDate,
  countDaysBetween,
  createDateRange,
  type DateRange,
  getWeekday,
} from "@/utils/calendarDate";

export const WEEK_DAY_COUNT = 7;
export const MAX_SEARCH_DAY_COUNT = 366;

const SUNDAY = 0;
const SATURDAY = 6;

type DateRangeErrorCode = "rangeReversed" | "rangeTooLong";

export const RANGE_ERROR_MESSAGES: Record<DateRangeErrorCode, string> = {
  rangeReversed: "The last day comes before the first. Pick a later last day.",
  rangeTooLong: `That is more than ${MAX_SEARCH_DAY_COUNT} days. Pick a shorter range.`,
};

export const RANGE_BOUND_LABELS: Record<keyof DateRange, string> = { startDate: "First day", endDate: "Last day" };

/** Returns the 7 dates from `startDate`, limited to the supported dates. */
export function getWeekRange(startDate: CalendarDate): DateRange {
  return createDateRange(clampDate(startDate), WEEK_DAY_COUNT);
}

/** Returns the reason why `validateDateRange` rejects the range, or `null` if it is valid. */
export function getRangeErrorCode({ startDate, endDate }: DateRange): DateRangeErrorCode | null {
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  if (dayCount < 1) return "rangeReversed";
  return dayCount > MAX_SEARCH_DAY_COUNT ? "rangeTooLong" : null;
}

/** Throws `RangeError` unless `range` spans 1 to `MAX_SEARCH_DAY_COUNT` dates. */
export function validateDateRange(range: DateRange): void {
  if (getRangeErrorCode(range) === null) return;
  throw new RangeError(
    `startDate to endDate must span 1 to ${MAX_SEARCH_DAY_COUNT} dates, received ${range.startDate} to ${range.endDate}`,
  );
}

/** Returns the date at which the picker of `bound` opens. An invalid range needs an end near its start. */
export function getInitialPickerDate(range: DateRange, bound: keyof DateRange): CalendarDate {
  return getRangeErrorCode(range) === null ? range[bound] : range.startDate;
}

export function isWeekend(date: CalendarDate): boolean {
  const weekday = getWeekday(date);
  return weekday === SATURDAY || weekday === SUNDAY;
}

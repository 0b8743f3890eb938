import type { BestDaysSearch } from "@/features/settings/BestDaysSearch";
import { type CalendarDate, clampDate, createDateRange, type DateRange } from "@/utils/calendarDate";

/** Returns the dates that `search` covers. A custom range can be invalid; see `getRangeErrorCode`. */
export function getSearchRange({ dayCount, startDate, customRange }: BestDaysSearch, today: CalendarDate): DateRange {
  const firstDate = startDate ?? clampDate(today);
  if (dayCount === "custom") return customRange ?? { startDate: firstDate, endDate: firstDate };
  return createDateRange(firstDate, dayCount);
}

/** The first change to "custom" initializes `customRange` with the current range. */
export function setSearchDayCount(
  search: BestDaysSearch,
  dayCount: BestDaysSearch["dayCount"],
  today: CalendarDate,
): BestDaysSearch {
  if (dayCount !== "custom") return { ...search, dayCount };
  return { ...search, dayCount, customRange: search.customRange ?? getSearchRange(search, today) };
}

/** Sets one bound of the range. A range of a fixed day count that starts on `today` follows the current date. */
export function setSearchBound(
  search: BestDaysSearch,
  bound: keyof DateRange,
  date: CalendarDate,
  today: CalendarDate,
): BestDaysSearch {
  if (search.dayCount !== "custom" && bound === "startDate") {
    return { ...search, startDate: date === today ? null : clampDate(date) };
  }
  return { ...search, dayCount: "custom", customRange: { ...getSearchRange(search, today), [bound]: clampDate(date) } };
}

import { useMemo } from "react";

import { getWeekRange } from "@/features/planning/dateRanges";
import type { BestDaysQuery } from "@/features/planning/findBestDays";
import { useBestDaysSearch } from "@/features/planning/hooks/useBestDaysSearch";
import type { ShareScope, ShareSelection } from "@/features/sharing/ShareSelection";
import { createDateRange, type DateRange, getMonthRange } from "@/utils/calendarDate";

/** Returns the dates that each scope covers. The ranges of `bestDays` and `custom` can be invalid. */
export function useScopeRanges(
  { date, customRange }: ShareSelection,
  timeZone: string,
): Record<ShareScope, DateRange | BestDaysQuery> {
  const { query } = useBestDaysSearch(timeZone);
  return useMemo(
    () => ({
      day: createDateRange(date, 1),
      week: getWeekRange(date),
      month: getMonthRange(date),
      bestDays: query,
      custom: customRange ?? createDateRange(date, 1),
    }),
    [date, customRange, query],
  );
}

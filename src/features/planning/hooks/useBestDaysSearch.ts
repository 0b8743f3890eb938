import { useMemo } from "react";

import type { BestDaysQuery } from "@/features/planning/findBestDays";
import { getSearchRange, setSearchBound, setSearchDayCount } from "@/features/planning/searchRange";
import type { BestDaysSearch } from "@/features/settings/BestDaysSearch";
import { useSetting, useUpdateSettings } from "@/features/settings/hooks/useSettings";
import { useToday } from "@/hooks/useClock";
import type { CalendarDate, DateRange } from "@/utils/calendarDate";

const MAX_RESULT_COUNT = 10;

type BestDaysSearchControls = {
  /** The argument of `findBestDays`. Its range can be invalid; see `getRangeErrorCode`. */
  query: BestDaysQuery;
  dayCount: BestDaysSearch["dayCount"];
  setDayCount(dayCount: BestDaysSearch["dayCount"]): void;
  setBound(bound: keyof DateRange, date: CalendarDate): void;
  setWeekendsOnly(weekendsOnly: boolean): void;
};

/** Returns the stored search, which is independent of the selected date. */
export function useBestDaysSearch(timeZone: string): BestDaysSearchControls {
  const search = useSetting("bestDaysSearch");
  const updateSettings = useUpdateSettings();
  const today = useToday(timeZone);
  const query = useMemo(
    () => ({
      ...getSearchRange(search, today),
      weekendsOnly: search.weekendsOnly,
      maxResultCount: MAX_RESULT_COUNT,
      includesTies: true,
    }),
    [search, today],
  );
  return {
    query,
    dayCount: search.dayCount,
    setDayCount: (dayCount) => updateSettings({ bestDaysSearch: setSearchDayCount(search, dayCount, today) }),
    setBound: (bound, date) => updateSettings({ bestDaysSearch: setSearchBound(search, bound, date, today) }),
    setWeekendsOnly: (weekendsOnly) => updateSettings({ bestDaysSearch: { ...search, weekendsOnly } }),
  };
}

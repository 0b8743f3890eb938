import { useMemo } from "react";

import type { Location } from "@/features/locations/Location";
import type { BestDaysQuery } from "@/features/planning/findBestDays";
import { useSetting } from "@/features/settings/hooks/useSettings";
import type { SharedLocationTexts } from "@/features/sharing/describeSharedLocation";
import type { SharedContent } from "@/features/sharing/SharedContent";
import type { DateRange } from "@/utils/calendarDate";

import { isBestDaysQuery, type SeasonRowsTask, useSeasonRows } from "./useSeasonRows";

/** `content` is null until `rowsTask` has at least one row. */
export function useSharedContent(
  location: Location,
  range: DateRange | BestDaysQuery,
  { locationName, coordinatesText }: SharedLocationTexts,
): { content: SharedContent | null; rowsTask: SeasonRowsTask } {
  const clockFormat = useSetting("clock");
  const lengthUnit = useSetting("lengthUnit");
  const rowsTask = useSeasonRows(location, range);
  const rows = rowsTask.state.status === "ready" ? rowsTask.state.rows : null;

  const content = useMemo(() => {
    if (rows === null || rows.length === 0) return null;
    const timeFormat = { timeZone: location.timeZone, clockFormat };
    const isRanked = isBestDaysQuery(range);
    return { location, locationName, coordinatesText, range, rows, isRanked, timeFormat, lengthUnit };
  }, [location, locationName, coordinatesText, range, rows, clockFormat, lengthUnit]);
  return { content, rowsTask };
}

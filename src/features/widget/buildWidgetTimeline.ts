import { computeSolunarDays } from "@/features/solunar/computeSolunarDays";
import { findCountdownPeriod, listPeriods } from "@/features/solunar/periods";
import type { Period, SolunarDay } from "@/features/solunar/SolunarDay";
import { MAX_IOS_WIDGET_ENTRY_COUNT } from "@/services/WidgetPublisher";
import { createDateRange, listDates } from "@/utils/calendarDate";
import type { ClockFormat } from "@/utils/formatTime";
import { getDateInterval, getLocalDate } from "@/utils/timeZone";

import { formatWidgetDayText, type WidgetDayText, type WidgetLocation } from "./formatWidgetDayText";

/** The rest of today and 30 whole dates. */
const DEFAULT_DAY_COUNT = 31;

export type WidgetPayload = Pick<SolunarDay, "date" | "index" | "sunrise" | "sunset" | "phaseName"> &
  WidgetDayText & {
    placeName: string;
    /** The period in progress, or else the next to start. Null in a payload that lasts a whole date. */
    nextPeriod: Period | null;
    builtAt: string;
  };

export type WidgetTimelineOptions = {
  clockFormat?: ClockFormat;
  dayCount?: number;
  /** Includes the expiry entry that `buildWidgetEntries` appends. It must be greater than `dayCount`. */
  maxEntryCount?: number;
};

/** Returns the first instant of `day` that is not before `now`, and each later period boundary of that date. */
function listStartTimes(day: SolunarDay, timeZone: string, now: Date): string[] {
  const { startMs, endMs } = getDateInterval(day.date, timeZone);
  const firstTime = new Date(Math.max(startMs, now.getTime())).toISOString();
  const endTime = new Date(endMs).toISOString();
  const times = new Set([firstTime, ...listPeriods(day).flatMap(({ start, end }) => [start, end])]);
  // The string order of UTC ISO times equals their time order.
  return [...times].filter((time) => time >= firstTime && time < endTime).sort();
}

/**
 * Returns a payload for `now` and for each local midnight, in time order. As many of the first dates as
 * `maxEntryCount` allows also have one for every period start and end.
 */
export function buildWidgetTimeline(
  location: WidgetLocation,
  now: Date,
  options: WidgetTimelineOptions = {},
): { startsAt: string; payload: WidgetPayload }[] {
  const { clockFormat = "12", dayCount = DEFAULT_DAY_COUNT, maxEntryCount = MAX_IOS_WIDGET_ENTRY_COUNT } = options;
  const { name: placeName, timeZone } = location;
  const builtAt = now.toISOString();
  // The additional date supplies `nextPeriod` for the end of the last date.
  const dateRange = createDateRange(getLocalDate(now.getTime(), timeZone), dayCount + 1);
  const days = computeSolunarDays(location, listDates(dateRange));
  const maxBoundaryCount = maxEntryCount - dayCount - 1;
  let boundaryCount = 0;

  return days.slice(0, dayCount).flatMap((day, dayIndex) => {
    const { date, index, sunrise, sunset, phaseName } = day;
    const dayText = formatWidgetDayText(day, location, clockFormat);
    const candidatePeriods = days.slice(dayIndex, dayIndex + 2).flatMap(listPeriods);
    const startTimes = listStartTimes(day, timeZone, now);
    boundaryCount += startTimes.length - 1;
    const hasCountdown = boundaryCount <= maxBoundaryCount;
    return (hasCountdown ? startTimes : startTimes.slice(0, 1)).map((startsAt) => {
      const nextPeriod = hasCountdown ? findCountdownPeriod(candidatePeriods, startsAt) : null;
      return {
        startsAt,
        payload: { placeName, date, index, nextPeriod, sunrise, sunset, phaseName, builtAt, ...dayText },
      };
    });
  });
}

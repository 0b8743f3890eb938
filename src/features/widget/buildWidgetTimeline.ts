import { computeSolunarDays } from "@/features/solunar/computeSolunarDays";
import { formatSunTimes, PERIOD_KIND_LABELS } from "@/features/solunar/labels";
import { findCountdownPeriod, listClippedPeriods, listPeriods } from "@/features/solunar/periods";
import type { Period, SolunarDay, SolunarLocation } from "@/features/solunar/SolunarDay";
import type { WidgetDay } from "@/services/WidgetEntry";
import { createDateRange, listDates } from "@/utils/calendarDate";
import { formatDate } from "@/utils/formatDate";
import { type ClockFormat, formatCompactTimeRange, type TimeFormat } from "@/utils/formatTime";
import { getDateInterval, getLocalDate } from "@/utils/timeZone";

/** The rest of today and 30 whole dates. */
const DEFAULT_DAY_COUNT = 31;

type DayText = Pick<WidgetDay, "dateText" | "sunText" | "periods">;

export type WidgetLocation = SolunarLocation & { name: string };

export type WidgetPayload = Pick<SolunarDay, "date" | "index" | "sunrise" | "sunset" | "phaseName"> &
  DayText & {
    placeName: string;
    /** The period in progress, or else the next to start. Null only at the end of the supported date range. */
    nextPeriod: Period | null;
    builtAt: string;
  };

export type WidgetTimelineOptions = { clockFormat?: ClockFormat; dayCount?: number };

function formatDayText(day: SolunarDay, timeFormat: TimeFormat): DayText {
  return {
    dateText: formatDate(day.date, "weekdayMonthDay").toUpperCase(),
    sunText: formatSunTimes(day, timeFormat),
    periods: listClippedPeriods(day, timeFormat.timeZone).map((period) => ({
      kind: period.kind,
      label: PERIOD_KIND_LABELS[period.kind],
      timeText: formatCompactTimeRange(period, timeFormat),
    })),
  };
}

/** Returns the first instant of `day` that is not before `now`, and each later period boundary of that date. */
function listStartTimes(day: SolunarDay, timeZone: string, now: Date): string[] {
  const { startMs, endMs } = getDateInterval(day.date, timeZone);
  const firstTime = new Date(Math.max(startMs, now.getTime())).toISOString();
  const endTime = new Date(endMs).toISOString();
  const times = new Set([firstTime, ...listPeriods(day).flatMap(({ start, end }) => [start, end])]);
  // The string order of UTC ISO times equals their time order.
  return [...times].filter((time) => time >= firstTime && time < endTime).sort();
}

/** Returns the payload for `now`, then one for every period start, period end and local midnight, in time order. */
export function buildWidgetTimeline(
  location: WidgetLocation,
  now: Date,
  { clockFormat = "12", dayCount = DEFAULT_DAY_COUNT }: WidgetTimelineOptions = {},
): { startsAt: string; payload: WidgetPayload }[] {
  const { name: placeName, timeZone } = location;
  const builtAt = now.toISOString();
  // The additional date supplies `nextPeriod` for the end of the last date.
  const dateRange = createDateRange(getLocalDate(now.getTime(), timeZone), dayCount + 1);
  const days = computeSolunarDays(location, listDates(dateRange));

  return days.slice(0, dayCount).flatMap((day, dayIndex) => {
    const { date, index, sunrise, sunset, phaseName } = day;
    const dayText = formatDayText(day, { timeZone, clockFormat });
    const candidatePeriods = days.slice(dayIndex, dayIndex + 2).flatMap(listPeriods);
    return listStartTimes(day, timeZone, now).map((startsAt) => {
      const nextPeriod = findCountdownPeriod(candidatePeriods, startsAt);
      return {
        startsAt,
        payload: { placeName, date, index, nextPeriod, sunrise, sunset, phaseName, builtAt, ...dayText },
      };
    });
  });
}

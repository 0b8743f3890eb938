import { computeSolunarDay } from "@/features/solunar/computeSolunarDay";
import { getPeriodInterval } from "@/features/solunar/periods";
import type { Period, SolunarLocation } from "@/features/solunar/SolunarDay";
import type { WeatherSnapshot } from "@/features/weather/WeatherSnapshot";
import { type CalendarDate, clampDate } from "@/utils/calendarDate";
import { roundToMinute } from "@/utils/durations";
import { getDateInterval, getLocalDate } from "@/utils/timeZone";

import { findForecastHour, type ForecastHour, listForecastHours, listUpcomingHours } from "./forecastRows";

const UPCOMING_HOUR_COUNT = 48;

/** `periodKind` is that of the period in progress at `startMs`. A major takes precedence over a minor. */
export type HourItem = ForecastHour & { isNow: boolean; periodKind: Period["kind"] | null };

/** Rounds the bounds of `period` to the minute, so that the result agrees with their displayed times. */
function isInProgress(period: Period, timestampMs: number): boolean {
  const { startMs, endMs } = getPeriodInterval(period);
  return roundToMinute(startMs) <= timestampMs && timestampMs < roundToMinute(endMs);
}

function listHours(snapshot: WeatherSnapshot, timeZone: string, date: CalendarDate, nowMs: number): ForecastHour[] {
  if (date !== getLocalDate(nowMs, timeZone))
    return listForecastHours(snapshot, getDateInterval(date, timeZone), nowMs);
  const currentHour = findForecastHour(snapshot, nowMs, nowMs);
  return currentHour === null ? [] : [currentHour, ...listUpcomingHours(snapshot, nowMs, UPCOMING_HOUR_COUNT)];
}

/** Returns the hours of `date` that `snapshot` covers. For today, those are `nowMs` and the next 48 hours. */
export function listHourItems(
  snapshot: WeatherSnapshot,
  location: SolunarLocation,
  date: CalendarDate,
  nowMs: number,
): HourItem[] {
  const hours = listHours(snapshot, location.timeZone, date, nowMs);
  const dates = new Set(hours.map(({ startMs }) => clampDate(getLocalDate(startMs, location.timeZone))));
  const days = [...dates].map((date) => computeSolunarDay(location, date));
  const periods = [...days.flatMap((day) => day.majors), ...days.flatMap((day) => day.minors)];
  return hours.map((hour) => ({
    ...hour,
    isNow: hour.startMs === nowMs,
    periodKind: periods.find((period) => isInProgress(period, hour.startMs))?.kind ?? null,
  }));
}

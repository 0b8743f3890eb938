import { computeSolunarDay } from "@/features/solunar/computeSolunarDay";
import { getPeriodInterval } from "@/features/solunar/periods";
import type { Period, SolunarLocation } from "@/features/solunar/SolunarDay";
import type { WeatherSnapshot } from "@/features/weather/WeatherSnapshot";
import { clampDate } from "@/utils/calendarDate";
import { roundToMinute } from "@/utils/durations";
import { getLocalDate } from "@/utils/timeZone";

import { type ForecastHour, listUpcomingHours } from "./forecastRows";
import { getConditionsAt } from "./getConditionsAt";

const UPCOMING_HOUR_COUNT = 48;

/** `periodKind` is that of the period in progress at `startMs`. A major takes precedence over a minor. */
export type HourItem = ForecastHour & { isNow: boolean; periodKind: Period["kind"] | null };

/** Rounds the bounds of `period` to the minute, so that the result agrees with their displayed times. */
function isInProgress(period: Period, timestampMs: number): boolean {
  const { startMs, endMs } = getPeriodInterval(period);
  return roundToMinute(startMs) <= timestampMs && timestampMs < roundToMinute(endMs);
}

/** Returns an item for `nowMs` and for each of the next 48 hours, or none if `snapshot` does not cover `nowMs`. */
export function listHourItems(snapshot: WeatherSnapshot, location: SolunarLocation, nowMs: number): HourItem[] {
  const conditions = getConditionsAt(snapshot, nowMs, nowMs);
  if (conditions === null) return [];
  const hours = [{ ...conditions, startMs: nowMs }, ...listUpcomingHours(snapshot, nowMs, UPCOMING_HOUR_COUNT)];

  const dates = new Set(hours.map(({ startMs }) => clampDate(getLocalDate(startMs, location.timeZone))));
  const days = [...dates].map((date) => computeSolunarDay(location, date));
  const periods = [...days.flatMap((day) => day.majors), ...days.flatMap((day) => day.minors)];
  return hours.map((hour) => ({
    ...hour,
    isNow: hour.startMs === nowMs,
    periodKind: periods.find((period) => isInProgress(period, hour.startMs))?.kind ?? null,
  }));
}

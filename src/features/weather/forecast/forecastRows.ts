import { FORECAST_DAY_COUNT } from "@/features/weather/clients/createOpenMeteoClient";
import type { DailyRow, UsWindRow, WeatherSnapshot } from "@/features/weather/WeatherSnapshot";
import { addDays, type CalendarDate } from "@/utils/calendarDate";
import { HOUR_MS } from "@/utils/durations";
import type { TimeInterval } from "@/utils/timeInterval";

import { type Conditions, getConditionsAt } from "./getConditionsAt";

/** The conditions of the hour that starts at `startMs`. */
export type ForecastHour = Conditions & { startMs: number };

/** Returns true if a forecast fetched on `today` includes `date`. */
export function isForecastDate(date: CalendarDate, today: CalendarDate): boolean {
  return today <= date && date < addDays(today, FORECAST_DAY_COUNT);
}

export function listDailyRows(snapshot: WeatherSnapshot, today: CalendarDate): DailyRow[] {
  return snapshot.daily.filter(({ date }) => isForecastDate(date, today));
}

/** Returns null for a date that is before `today` or outside the forecast. */
export function findDailyRow(
  snapshot: WeatherSnapshot | null,
  date: CalendarDate,
  today: CalendarDate,
): DailyRow | null {
  if (!isForecastDate(date, today)) return null;
  return snapshot?.daily.find((row) => row.date === date) ?? null;
}

/** Returns the forecast hours that start inside `interval`. */
export function listForecastHours(snapshot: WeatherSnapshot, interval: TimeInterval, nowMs: number): ForecastHour[] {
  const start = new Date(interval.startMs).toISOString();
  const end = new Date(interval.endMs).toISOString();
  return snapshot.hourly
    .filter(({ time }) => start <= time && time < end)
    .flatMap(({ time }) => findForecastHour(snapshot, Date.parse(time), nowMs) ?? []);
}

export function findForecastHour(snapshot: WeatherSnapshot, startMs: number, nowMs: number): ForecastHour | null {
  const conditions = getConditionsAt(snapshot, startMs, nowMs);
  return conditions && { ...conditions, startMs };
}

/** Returns at most `maxHourCount` hours that start after `nowMs`. */
export function listUpcomingHours(snapshot: WeatherSnapshot, nowMs: number, maxHourCount: number): ForecastHour[] {
  const startMs = nowMs + 1;
  return listForecastHours(snapshot, { startMs, endMs: startMs + maxHourCount * HOUR_MS }, nowMs);
}

/** Omits the periods that have ended, which even a new response can contain. */
export function listUsWindRows({ usWind = [] }: Pick<WeatherSnapshot, "usWind">, nowMs: number): UsWindRow[] {
  return usWind.filter(({ endTime }) => Date.parse(endTime) > nowMs);
}

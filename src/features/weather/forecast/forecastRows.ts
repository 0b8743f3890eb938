import { FORECAST_DAY_COUNT } from "@/features/weather/clients/createOpenMeteoClient";
import type { DailyRow, UsWindRow, WeatherSnapshot } from "@/features/weather/WeatherSnapshot";
import { addDays, type CalendarDate } from "@/utils/calendarDate";

import type { Conditions } from "./getConditionsAt";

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

/** Returns at most `maxHourCount` hours that start after `nowMs`. */
export function listUpcomingHours({ hourly }: WeatherSnapshot, nowMs: number, maxHourCount: number): ForecastHour[] {
  const now = new Date(nowMs).toISOString();
  const upcomingRows = hourly.filter(({ time }) => time > now);
  return upcomingRows.slice(0, maxHourCount).map(({ time, ...conditions }, index) => {
    const endRow = upcomingRows[index + 1];
    return {
      ...conditions,
      startMs: Date.parse(time),
      precipProb: endRow?.precipProb ?? null,
      gustKph: endRow?.gustKph ?? null,
    };
  });
}

/** Omits the periods that have ended, which even a new response can contain. */
export function listUsWindRows({ usWind = [] }: WeatherSnapshot, nowMs: number): UsWindRow[] {
  return usWind.filter(({ endTime }) => Date.parse(endTime) > nowMs);
}

import type { WeatherSnapshot } from "@/features/weather/WeatherSnapshot";
import type { CalendarDate } from "@/utils/calendarDate";
import { formatPercent, formatTemperature, type Units } from "@/utils/formatUnits";
import { getInstantAtLocalHour, getLocalDate } from "@/utils/timeZone";

import { findDailyRow, findForecastHour, type ForecastHour, listUpcomingHours } from "./forecastRows";
import { getConditionsAt } from "./getConditionsAt";
import { formatPressureTrend, getPressureTrend } from "./pressure";
import { formatDailyWind, formatWind } from "./wind";

/** The local hours that represent a future date. */
const SAMPLE_HOURS = [6, 9, 12, 15, 18];

type DateSummary = {
  code: number | null;
  isDay: boolean | null;
  /** The current temperature for today, and the maximum for a later date. */
  temperatureText: string;
  detailLines: string[];
  hours: ForecastHour[];
};

type SummaryOptions = { date: CalendarDate; nowMs: number; timeZone: string; units: Units };

function summarizeToday(snapshot: WeatherSnapshot, { nowMs, units }: SummaryOptions): DateSummary | null {
  const conditions = getConditionsAt(snapshot, nowMs, nowMs);
  if (conditions === null) return null;
  const trend = getPressureTrend(snapshot, nowMs);
  const pressureText = formatPressureTrend(conditions.pressureHpa, trend, units.pressureUnit);
  return {
    code: conditions.code,
    isDay: conditions.isDay,
    temperatureText: formatTemperature(conditions.tempC, units.tempUnit),
    detailLines: [
      `Wind ${formatWind(conditions, units.windUnit)}`,
      conditions.pressureHpa === null ? `Pressure ${pressureText}` : pressureText,
    ],
    hours: listUpcomingHours(snapshot, nowMs, SAMPLE_HOURS.length),
  };
}

function summarizeOtherDate(snapshot: WeatherSnapshot, options: SummaryOptions): DateSummary | null {
  const { date, nowMs, timeZone, units } = options;
  const row = findDailyRow(snapshot, date, getLocalDate(nowMs, timeZone));
  if (row === null) return null;
  return {
    code: row.code,
    isDay: true,
    temperatureText: formatTemperature(row.maxC, units.tempUnit),
    detailLines: [
      `Low ${formatTemperature(row.minC, units.tempUnit)} · Precip. ${formatPercent(row.precipProb)}`,
      `Wind ${formatDailyWind(row, units.windUnit)}`,
    ],
    hours: SAMPLE_HOURS.flatMap(
      (hour) => findForecastHour(snapshot, getInstantAtLocalHour(date, hour, timeZone), nowMs) ?? [],
    ),
  };
}

/** Returns the content of the Day view's weather card, or null if `snapshot` has no forecast for the date. */
export function summarizeDate(snapshot: WeatherSnapshot, options: SummaryOptions): DateSummary | null {
  const isToday = options.date === getLocalDate(options.nowMs, options.timeZone);
  return isToday ? summarizeToday(snapshot, options) : summarizeOtherDate(snapshot, options);
}

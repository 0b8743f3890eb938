import type { UsWindRow } from "@/features/weather/WeatherSnapshot";
import { type CalendarDate, getUtcDate } from "@/utils/calendarDate";
import { HOUR_MS } from "@/utils/durations";
import { formatDate } from "@/utils/formatDate";
import { formatWindSpeedRange, KPH_PER_WIND_UNIT, MISSING_VALUE_TEXT, type WindUnit } from "@/utils/formatUnits";
import { getWallTimeMs } from "@/utils/timeZone";

import { CALM_TEXT, isCalm } from "./wind";

const SPEED_PATTERN = /^(?:(\d+) to )?(\d+) (mph|km\/h)$/;
const PERIOD_DURATION_MS = 12 * HOUR_MS;

/** Returns "NW 8 to 16 km/h", "Calm" or a dash. A `speedText` in an unknown format is kept, with its own unit. */
export function formatUsWind({ speedText, dirText }: UsWindRow, unit: WindUnit): string {
  if (speedText === null) return MISSING_VALUE_TEXT;
  const prefix = dirText === null ? "" : `${dirText} `;
  const match = SPEED_PATTERN.exec(speedText);
  if (match === null) return prefix + speedText;

  const [, minText, maxText, unitText] = match;
  const kphPerUnit = KPH_PER_WIND_UNIT[unitText === "mph" ? "mph" : "kmh"];
  const minKph = Number(minText ?? maxText) * kphPerUnit;
  const maxKph = Number(maxText) * kphPerUnit;
  return isCalm(maxKph) ? CALM_TEXT : prefix + formatWindSpeedRange(minKph, maxKph, unit);
}

/** Returns "Today", "Tonight" or "Monday night". The provider's own names would be wrong after midnight. */
export function formatUsPeriodName({ endTime }: UsWindRow, today: CalendarDate, timeZone: string): string {
  // The first period starts at the time of the request, so only its end (06:00 or 18:00) identifies it.
  const startWallTimeMs = getWallTimeMs(Date.parse(endTime), timeZone) - PERIOD_DURATION_MS;
  const date = getUtcDate(startWallTimeMs);
  const isNight = new Date(startWallTimeMs).getUTCHours() >= 12;
  if (date < today) return "Overnight";
  if (date === today) return isNight ? "Tonight" : "Today";
  const weekday = formatDate(date, "longWeekday");
  return isNight ? `${weekday} night` : weekday;
}

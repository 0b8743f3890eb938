import { findTopPeriod } from "@/features/hunting/findTopPeriod";
import { describeIndexTerm, formatSunTimes, PERIOD_KIND_LABELS } from "@/features/solunar/labels";
import { listClippedPeriods } from "@/features/solunar/periods";
import type { IndexTerm, Period, SolunarDay, SolunarLocation } from "@/features/solunar/SolunarDay";
import { formatDailyWind } from "@/features/weather/forecast/wind";
import type { DailyRow } from "@/features/weather/WeatherSnapshot";
import { DAY_MS, MINUTE_MS } from "@/utils/durations";
import { formatCount } from "@/utils/formatCount";
import { formatDate } from "@/utils/formatDate";
import { formatDuration } from "@/utils/formatDuration";
import { formatCompactTimeRange, formatTimeRange, type TimeFormat } from "@/utils/formatTime";
import { formatPercent, formatTemperature, type Units } from "@/utils/formatUnits";
import type { TimeInterval } from "@/utils/timeInterval";
import { getDateInterval, getZoneAbbreviation } from "@/utils/timeZone";

import { getSunOverlapMinutes } from "./getSunOverlapMinutes";

type WeekRowDescription = {
  dateText: string;
  sunText: string;
  clockChangeText: string | null;
  periodTexts: Record<Period["kind"], string[]>;
};
type BestDayDescription = { dateText: string; recommendedPeriodText: string; reasonText: string };

/** Returns "Sunday, October 17, 2027, 3 stars, Waning gibbous". */
export function formatSpokenSummary(day: SolunarDay): string {
  return `${formatDate(day.date, "spoken")}, ${formatCount(day.index, "star")}, ${day.phaseName}`;
}

/** Returns "Clocks change to PST" for a date with a UTC offset transition, and otherwise null. */
function describeClockChange({ startMs, endMs }: TimeInterval, timeZone: string): string | null {
  return endMs - startMs === DAY_MS ? null : `Clocks change to ${getZoneAbbreviation(endMs, timeZone)}`;
}

export function describeWeekRow(day: SolunarDay, timeFormat: TimeFormat): WeekRowDescription {
  const dateInterval = getDateInterval(day.date, timeFormat.timeZone);
  const periods = listClippedPeriods(day, timeFormat.timeZone);

  function formatPeriods(kind: Period["kind"]): string[] {
    const periodsOfKind = periods.filter((period) => period.kind === kind);
    return periodsOfKind.length === 0
      ? ["None"]
      : periodsOfKind.map((period) => formatCompactTimeRange(period, timeFormat));
  }

  return {
    dateText: formatDate(day.date, "weekdayDay"),
    sunText: formatSunTimes(day, timeFormat),
    clockChangeText: describeClockChange(dateInterval, timeFormat.timeZone),
    periodTexts: { major: formatPeriods("major"), minor: formatPeriods("minor") },
  };
}

/** Returns "61° / 45° · 20% precip. · NW up to 12 mph". */
export function formatForecast(forecast: DailyRow, { tempUnit, windUnit }: Units): string {
  const temperatureText = [forecast.maxC, forecast.minC].map((tempC) => formatTemperature(tempC, tempUnit)).join(" / ");
  return `${temperatureText} · ${formatPercent(forecast.precipProb)} precip. · ${formatDailyWind(forecast, windUnit)}`;
}

/** Omits the base term, and the sunrise or sunset term, which the overlap minutes state more exactly. */
const RANKING_REASONS: IndexTerm["reason"][] = ["newMoon", "fullMoon", "majorNearMinor"];

function formatRankingReason(day: SolunarDay): string {
  const sentences = day.indexTerms
    .filter(({ reason }) => RANKING_REASONS.includes(reason))
    .map((term) => `${describeIndexTerm(term)}.`);
  const overlapMinutes = getSunOverlapMinutes(day);
  if (overlapMinutes > 0) {
    sentences.push(`${formatDuration(overlapMinutes * MINUTE_MS)} of activity near sunrise or sunset.`);
  }
  return sentences.join(" ") || "No boost from the moon’s phase, sunrise or sunset.";
}

export function describeBestDay(
  location: SolunarLocation,
  day: SolunarDay,
  timeFormat: TimeFormat,
): BestDayDescription {
  const period = findTopPeriod(location, day);
  return {
    dateText: formatDate(day.date, "full"),
    recommendedPeriodText:
      period === null ? "None" : `${PERIOD_KIND_LABELS[period.kind]} ${formatTimeRange(period, timeFormat)}`,
    reasonText: formatRankingReason(day),
  };
}

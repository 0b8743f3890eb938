import { findTopPeriod } from "@/features/hunting/findTopPeriod";
import { formatShootingWindow } from "@/features/hunting/formatShootingWindow";
import { computeShootingWindow } from "@/features/hunting/shootingWindow";
import type { Location } from "@/features/locations/Location";
import { describeIndexTerm, formatSunTimes, PERIOD_KIND_LABELS } from "@/features/solunar/labels";
import { listClippedPeriods } from "@/features/solunar/periods";
import type { IndexTerm, Period, SolunarDay, SolunarLocation } from "@/features/solunar/SolunarDay";
import { listDateTideExtremes } from "@/features/tides/listDateTideExtremes";
import { NO_TIDE_EXTREMES_TEXT, TIDE_KIND_LABELS } from "@/features/tides/tideLabels";
import { formatDailyWind } from "@/features/weather/forecast/wind";
import type { DailyRow } from "@/features/weather/WeatherSnapshot";
import type { CalendarDate } from "@/utils/calendarDate";
import { DAY_MS, MINUTE_MS } from "@/utils/durations";
import { formatCount } from "@/utils/formatCount";
import { formatDate } from "@/utils/formatDate";
import { formatDuration } from "@/utils/formatDuration";
import { formatCompactTime, formatCompactTimeRange, formatTimeRange, type TimeFormat } from "@/utils/formatTime";
import { formatHeight, formatPercent, formatTemperature, type LengthUnit, type Units } from "@/utils/formatUnits";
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
export function describeClockChange({ startMs, endMs }: TimeInterval, timeZone: string): string | null {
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

/** Returns "High 11:12a 1.2 ft" for each extreme of `date`, or null if `location` has no tide station. */
export function formatDateTides(
  location: Location,
  date: CalendarDate,
  timeFormat: TimeFormat,
  lengthUnit: LengthUnit,
): string[] | null {
  const extremes = listDateTideExtremes(location, date);
  if (extremes === null) return null;
  if (extremes.length === 0) return [NO_TIDE_EXTREMES_TEXT];
  return extremes.map(
    ({ kind, timeMs, heightM }) =>
      `${TIDE_KIND_LABELS[kind]} ${formatCompactTime(timeMs, timeFormat)} ${formatHeight(heightM, lengthUnit)}`,
  );
}

/** Returns "7:00a–6:51p", or null if `location` has no shooting hours. */
export function formatDateShootingHours(location: Location, date: CalendarDate, timeFormat: TimeFormat): string | null {
  if (location.shootingHours === undefined) return null;
  const shootingWindow = computeShootingWindow(location, date, location.shootingHours);
  return formatShootingWindow(shootingWindow, date, timeFormat, formatCompactTime);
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
  location: SolunarLocation & Pick<Location, "shootingHours">,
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

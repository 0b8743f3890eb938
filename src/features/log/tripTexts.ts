import { formatZoneLabel } from "@/features/locations/formatZoneLabel";
import { PERIOD_KIND_LABELS } from "@/features/solunar/labels";
import type { LightLevel } from "@/features/solunar/SolunarDay";
import { TIDE_STAGE_LABELS } from "@/features/tides/tideLabels";
import { describeWeatherCode } from "@/features/weather/forecast/describeWeatherCode";
import { formatWind } from "@/features/weather/forecast/wind";
import { HOUR_MS } from "@/utils/durations";
import { formatCount, formatInteger } from "@/utils/formatCount";
import { formatDate } from "@/utils/formatDate";
import { formatDateTime } from "@/utils/formatDateTime";
import { type ClockFormat, formatTime, formatTimeRange, type TimeFormat } from "@/utils/formatTime";
import { formatPressure, formatTemperature, MISSING_VALUE_TEXT, type Units } from "@/utils/formatUnits";
import type { TimeInterval } from "@/utils/timeInterval";
import { getLocalDate, getZoneAbbreviation } from "@/utils/timeZone";

import { formatHourCount } from "./analysis/comparisonTexts";
import type { EntryConditions } from "./analysis/tripConditions";
import { rankSpecies, type SpeciesCount } from "./species";
import { sumBy } from "./sumBy";
import type { Entry, EntryWeather, Trip, TripFields, TripLocation } from "./Trip";

const MAX_SUMMARY_SPECIES_COUNT = 3;

export const LIGHT_LEVEL_LABELS: Record<LightLevel, string> = { day: "Daylight", twilight: "Twilight", night: "Night" };

/** Joins the parts that have a value. */
export function joinDetails(parts: (string | null)[]): string {
  return parts.filter((part) => part !== null && part !== MISSING_VALUE_TEXT).join(" · ");
}

/** Returns "31 trips · 118 hours". An open trip adds no hours. */
export function formatLogTotals(trips: readonly Trip[]): string {
  if (trips.length === 0) return "No trips yet";
  const hoursText = formatHourCount(sumBy(trips, ({ startMs, endMs }) => (endMs ?? startMs) - startMs) / HOUR_MS);
  const tripsText = formatCount(trips.length, "trip");
  return hoursText === "0" ? tripsText : `${tripsText} · ${hoursText} ${hoursText === "1" ? "hour" : "hours"}`;
}

/** Returns "CDT" or "CDT (phone’s time zone)". */
export function formatZone({ timeZone, isDeviceTimeZone }: TripLocation, timeMs: number): string {
  return formatZoneLabel({ timeZone, needsTimeZoneRefresh: isDeviceTimeZone }, timeMs);
}

/** Returns "Sat, Oct 30 · 6:30–11:00 AM" or "Oct 30, 10:00 PM – Oct 31, 2:00 AM", with zones across a clock change. */
function formatDatedRange(interval: TimeInterval, timeFormat: TimeFormat): string {
  const { startMs, endMs } = interval;
  const { timeZone } = timeFormat;
  const startDate = getLocalDate(startMs, timeZone);
  if (startDate === getLocalDate(endMs, timeZone)) {
    const timesText = startMs === endMs ? formatTime(startMs, timeFormat) : formatTimeRange(interval, timeFormat);
    return `${formatDate(startDate, "weekdayMonthDay")} · ${timesText}`;
  }
  const [startZone, endZone] = [getZoneAbbreviation(startMs, timeZone), getZoneAbbreviation(endMs, timeZone)];
  const [startText, endText] = [formatDateTime(startMs, timeFormat), formatDateTime(endMs, timeFormat)];
  return startZone === endZone ? `${startText} – ${endText}` : `${startText} ${startZone} – ${endText} ${endZone}`;
}

/** Returns the range of a finished trip, or "Open since Oct 30, 6:30 AM". */
export function formatTripTimes({ startMs, endMs, location }: TripFields, clockFormat: ClockFormat): string {
  const timeFormat = { timeZone: location.timeZone, clockFormat };
  if (endMs === null) return `Open since ${formatDateTime(startMs, timeFormat)}`;
  return formatDatedRange({ startMs, endMs }, timeFormat);
}

/** Returns "7:12 AM", or "Oct 31, 1:12 AM" after the first date of `trip`. */
export function formatEntryTime({ startMs, location }: Trip, { timeMs }: Entry, clockFormat: ClockFormat): string {
  const { timeZone } = location;
  const isOnStartDate = getLocalDate(timeMs, timeZone) === getLocalDate(startMs, timeZone);
  const timeFormat = { timeZone, clockFormat };
  return isOnStartDate ? formatTime(timeMs, timeFormat) : formatDateTime(timeMs, timeFormat);
}

/** Returns "Entries from Oct 30, 6:40 AM to Oct 30, 7:12 AM", or null if `entries` is empty. */
export function formatEntryRange(entries: readonly Entry[], timeFormat: TimeFormat): string | null {
  if (entries.length === 0) return null;
  const timesMs = entries.map(({ timeMs }) => timeMs);
  const firstText = formatDateTime(Math.min(...timesMs), timeFormat);
  const lastText = formatDateTime(Math.max(...timesMs), timeFormat);
  return firstText === lastText ? `Entry on ${firstText}` : `Entries from ${firstText} to ${lastText}`;
}

/** Returns "Redfish" or "Speckled trout × 2". */
export function formatEntryTitle({ species, count }: SpeciesCount): string {
  return count === 1 ? species : `${species} × ${formatInteger(count)}`;
}

/** Returns "3 Redfish, 1 Flounder", followed by "and 4 more species" where there are many. */
export function summarizeEntries(entries: readonly Entry[]): string {
  if (entries.length === 0) return "Nothing this time";
  const texts = rankSpecies(entries).map(({ species, count }) => `${formatInteger(count)} ${species}`);
  const listText = texts.slice(0, MAX_SUMMARY_SPECIES_COUNT).join(", ");
  const omittedCount = texts.length - MAX_SUMMARY_SPECIES_COUNT;
  return omittedCount > 0 ? `${listText} and ${omittedCount} more species` : listText;
}

/** Returns "Major · rising tide", or an empty string outside the periods and without a tide station. */
export function formatBriefConditions({ periodKind, tideDirection }: EntryConditions): string {
  return joinDetails([periodKind && PERIOD_KIND_LABELS[periodKind], tideDirection && `${tideDirection} tide`]);
}

/** Returns "Major · Daylight · Full moon · Rising tide". */
export function formatConditions({ periodKind, lightLevel, phaseName, tideDirection }: EntryConditions): string {
  return joinDetails([
    periodKind === null ? "Between periods" : PERIOD_KIND_LABELS[periodKind],
    LIGHT_LEVEL_LABELS[lightLevel],
    phaseName,
    tideDirection && TIDE_STAGE_LABELS[tideDirection],
  ]);
}

/** Returns "61° · Clear · NW 7 mph · 30.01 inHg". */
export function formatEntryWeather(weather: EntryWeather, { tempUnit, windUnit, pressureUnit }: Units): string {
  return joinDetails([
    formatTemperature(weather.tempC, tempUnit),
    describeWeatherCode(weather.code).label,
    formatWind(weather, windUnit),
    formatPressure(weather.pressureHpa, pressureUnit),
  ]);
}

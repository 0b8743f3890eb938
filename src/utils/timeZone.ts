import moment from "moment-timezone";

import { type CalendarDate, getUtcDate, getUtcMidnightMs } from "./calendarDate";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "./durations";
import type { TimeInterval } from "./timeInterval";

/** `moment.tz.zone` normalizes the name on every call, which costs more than the offset lookup that follows it. */
const zonesByName = new Map<string, moment.MomentZone>();

/** Midwinter and midsummer of a year that follows every enacted change, so each zone has its present rules. */
const STANDARD_OFFSET_SAMPLES_MS = [Date.UTC(2100, 0, 1), Date.UTC(2100, 6, 1)];

export function isKnownTimeZone(timeZone: string): boolean {
  return moment.tz.zone(timeZone) !== null;
}

function getZone(timeZone: string): moment.MomentZone {
  const cachedZone = zonesByName.get(timeZone);
  if (cachedZone !== undefined) return cachedZone;
  const zone = moment.tz.zone(timeZone);
  if (zone === null) throw new RangeError(`timeZone must be an IANA time zone name, received ${timeZone}`);
  zonesByName.set(timeZone, zone);
  return zone;
}

/** moment-timezone reports minutes west of UTC, and a fraction of a minute for local mean time. */
function getZoneOffsetMs(zone: moment.MomentZone, timestampMs: number): number {
  return Math.round(-zone.utcOffset(timestampMs) * MINUTE_MS);
}

/** Returns the UTC offset of `timeZone` outside daylight saving time. East is positive. */
export function getStandardOffsetMs(timeZone: string): number {
  const zone = getZone(timeZone);
  return Math.min(...STANDARD_OFFSET_SAMPLES_MS.map((timestampMs) => getZoneOffsetMs(zone, timestampMs)));
}

function findFirstInstantMs(zone: moment.MomentZone, wallTimeMs: number): number {
  const offsetBeforeMs = getZoneOffsetMs(zone, wallTimeMs - DAY_MS);
  const offsetAfterMs = getZoneOffsetMs(zone, wallTimeMs + DAY_MS);
  if (offsetBeforeMs === offsetAfterMs) return wallTimeMs - offsetBeforeMs;

  const transitionMs = zone.untils.find((untilMs) => untilMs > wallTimeMs - DAY_MS) ?? Infinity;
  if (wallTimeMs - offsetBeforeMs < transitionMs) return wallTimeMs - offsetBeforeMs;
  return Math.max(transitionMs, wallTimeMs - offsetAfterMs);
}

/** Returns the wall time at `timestampMs`: the local clock reading, encoded as if it were a UTC timestamp. */
export function getWallTimeMs(timestampMs: number, timeZone: string): number {
  return timestampMs + getZoneOffsetMs(getZone(timeZone), timestampMs);
}

/**
 * Returns the first instant at which the local clock reads `hour` on `date`. That is the earlier instant of a
 * repeated reading, and the transition instant for a skipped reading.
 */
export function getInstantAtLocalHour(date: CalendarDate, hour: number, timeZone: string): number {
  return findFirstInstantMs(getZone(timeZone), getUtcMidnightMs(date) + hour * HOUR_MS);
}

export function getLocalDate(timestampMs: number, timeZone: string): CalendarDate {
  return getUtcDate(getWallTimeMs(timestampMs, timeZone));
}

/** Returns the interval from the first instant of `date` to that of the next date. It is empty for a skipped date. */
export function getDateInterval(date: CalendarDate, timeZone: string): TimeInterval {
  const zone = getZone(timeZone);
  const midnightMs = getUtcMidnightMs(date);
  return { startMs: findFirstInstantMs(zone, midnightMs), endMs: findFirstInstantMs(zone, midnightMs + DAY_MS) };
}

/** Returns true if `timeZone` omitted `date` by crossing the date line, as Pacific/Apia did with 2011-12-30. */
export function isSkippedDate(date: CalendarDate, timeZone: string): boolean {
  const { startMs, endMs } = getDateInterval(date, timeZone);
  return startMs === endMs;
}

/** Returns an abbreviation such as "PDT", or "UTC+5:45" for a zone whose abbreviation is numeric. */
export function getZoneAbbreviation(timestampMs: number, timeZone: string): string {
  const abbreviation = getZone(timeZone).abbr(timestampMs);
  const numericMatch = /^([+-])(\d\d)(\d\d)?$/.exec(abbreviation);
  if (numericMatch === null) return abbreviation;
  const [, sign, hours, minutes] = numericMatch;
  return `UTC${sign}${Number(hours)}${minutes === undefined ? "" : `:${minutes}`}`;
}

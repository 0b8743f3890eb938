import { compareEventTimes, findBodyEvents } from "@/features/astronomy/findBodyEvents";
import { getMoonIllumination } from "@/features/astronomy/getMoonIllumination";
import { findLunation } from "@/features/astronomy/moonPhases";
import { type CalendarDate, MAX_DATE, MIN_DATE } from "@/utils/calendarDate";
import { DAY_MS } from "@/utils/durations";
import { getDateInterval, getInstantAtLocalHour } from "@/utils/timeZone";

import { computeIndexTerms } from "./computeIndexTerms";
import { findRecommendedPeriod } from "./findRecommendedPeriod";
import { getInitialLightLevel } from "./getInitialLightLevel";
import { createPeriodIntervals, HALF_DURATIONS_MS, type PeriodInterval } from "./periodIntervals";
import { getPhaseName } from "./phaseNames";
import type { Period, SolunarDay, SolunarEvent, SolunarEventKind, SolunarLocation } from "./SolunarDay";

function assertInRange<Value extends number | string>(
  parameterName: string,
  value: Value,
  min: Value,
  max: Value,
): void {
  const isInRange = typeof value === typeof min && value >= min && value <= max;
  if (!isInRange) throw new RangeError(`${parameterName} must be between ${min} and ${max}, received ${value}`);
}

function formatIsoTime(timestampMs: number): string {
  return new Date(timestampMs).toISOString();
}

function serializePeriod({ kind, trigger, startMs, endMs, peakMs }: PeriodInterval): Period {
  return { kind, start: formatIsoTime(startMs), end: formatIsoTime(endMs), peak: formatIsoTime(peakMs), trigger };
}

function getFirstTimesByKind(events: SolunarEvent[]): Partial<Record<SolunarEventKind, string>> {
  const firstTimes: Partial<Record<SolunarEventKind, string>> = {};
  for (const { kind, time } of events) firstTimes[kind] ??= time;
  return firstTimes;
}

/**
 * Returns the events, periods, phase and activity index of `date` in the time zone of `location`. Throws `RangeError`
 * for an invalid `lat`, `lon`, `timeZone` or `date`.
 */
export function computeSolunarDay(location: SolunarLocation, date: CalendarDate): SolunarDay {
  assertInRange("lat", location.lat, -90, 90);
  assertInRange("lon", location.lon, -180, 180);
  const dateInterval = getDateInterval(date, location.timeZone);
  assertInRange("date", date, MIN_DATE, MAX_DATE);

  const { startMs, endMs } = dateInterval;
  const sunEvents = findBodyEvents("sun", location, startMs, endMs);
  // A moon event on an adjacent date can have a period that overlaps this date.
  const marginMs = HALF_DURATIONS_MS.major;
  const moonEvents = findBodyEvents("moon", location, startMs - marginMs, endMs + marginMs);
  const events = moonEvents
    .filter(({ timestampMs }) => timestampMs >= startMs && timestampMs < endMs)
    .concat(sunEvents)
    .sort(compareEventTimes)
    .map(({ kind, timestampMs }) => ({ kind, time: formatIsoTime(timestampMs) }));
  const firstTimes = getFirstTimesByKind(events);

  const periods = createPeriodIntervals(moonEvents, dateInterval);
  const noonMs = getInstantAtLocalHour(date, 12, location.timeZone);
  const initialLightLevel = getInitialLightLevel(sunEvents, location, noonMs);
  const recommendedPeriod = findRecommendedPeriod(periods, sunEvents, dateInterval, initialLightLevel);

  const lunation = findLunation(noonMs);
  const indexTerms = computeIndexTerms({ noonMs, lunation, periods, sunEvents });

  return {
    locationId: location.id,
    date,
    events,
    initialLightLevel,
    majors: periods.filter(({ kind }) => kind === "major").map(serializePeriod),
    minors: periods.filter(({ kind }) => kind === "minor").map(serializePeriod),
    recommendedPeriod: recommendedPeriod && serializePeriod(recommendedPeriod),
    sunrise: firstTimes.sunrise ?? null,
    sunset: firstTimes.sunset ?? null,
    sunTransit: firstTimes.sunTransit ?? null,
    moonrise: firstTimes.moonrise ?? null,
    moonset: firstTimes.moonset ?? null,
    moonTransit: firstTimes.moonTransit ?? null,
    moonUnderfoot: firstTimes.moonUnderfoot ?? null,
    phaseName: getPhaseName(dateInterval),
    illumination: getMoonIllumination(noonMs),
    isWaxing: noonMs < lunation.fullMoonMs,
    moonAgeDays: (noonMs - lunation.newMoonMs) / DAY_MS,
    index: indexTerms.reduce((sum, { points }) => sum + points, 0),
    indexTerms,
  };
}

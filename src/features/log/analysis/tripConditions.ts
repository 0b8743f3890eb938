import { getRecordedInterval, type Trip } from "@/features/log/Trip";
import { computeSolunarDay } from "@/features/solunar/computeSolunarDay";
import { getLightSpans } from "@/features/solunar/getLightSpans";
import { getPeriodInterval } from "@/features/solunar/periods";
import type { LightLevel, Period, PhaseName, SolunarDay } from "@/features/solunar/SolunarDay";
import { findLocationTideStation } from "@/features/tides/findLocationTideStation";
import { listTideStageIntervals } from "@/features/tides/listTideStageIntervals";
import { clampDate, listDates } from "@/utils/calendarDate";
import { HOUR_MS, MINUTE_MS, roundToMinute } from "@/utils/durations";
import { containsInstant, type TimeInterval } from "@/utils/timeInterval";
import { getDateInterval, getLocalDate } from "@/utils/timeZone";

const SUN_EVENT_MARGIN_MS = HOUR_MS;

export type DateConditions = TimeInterval & { activityIndex: number; phaseName: PhaseName };

/** Every interval is rounded to the minute, as the Day view displays it. Intervals can overlap and exceed the trip. */
type TripConditions = {
  dates: DateConditions[];
  majors: TimeInterval[];
  minors: TimeInterval[];
  daylight: TimeInterval[];
  twilight: TimeInterval[];
  nearSunriseOrSunset: TimeInterval[];
  /** Null if the trip has no tide station. */
  risingTide: TimeInterval[] | null;
};

export type EntryConditions = Pick<DateConditions, "activityIndex" | "phaseName"> & {
  periodKind: Period["kind"] | null;
  lightLevel: LightLevel;
  tideDirection: "rising" | "falling" | null;
};

/** A changed trip is a new object, so a cached value never becomes stale. */
const conditionsByTrip = new WeakMap<Trip, TripConditions>();

function roundInterval({ startMs, endMs }: TimeInterval): TimeInterval {
  return { startMs: roundToMinute(startMs), endMs: roundToMinute(endMs) };
}

function expandInterval({ startMs, endMs }: TimeInterval, marginMs: number): TimeInterval {
  return { startMs: startMs - marginMs, endMs: endMs + marginMs };
}

function listSunEventIntervals({ events }: SolunarDay): TimeInterval[] {
  return events
    .filter(({ kind }) => kind === "sunrise" || kind === "sunset")
    .map(({ time }) => roundToMinute(Date.parse(time)))
    .map((eventMs) => expandInterval({ startMs: eventMs, endMs: eventMs }, SUN_EVENT_MARGIN_MS));
}

function listRisingTideIntervals(trip: Trip): TimeInterval[] | null {
  const station = findLocationTideStation(trip.location);
  // The margin includes an entry at the trip's last instant.
  const interval = expandInterval(getRecordedInterval(trip), MINUTE_MS);
  return station && listTideStageIntervals(station.id, ["rising"], interval).map(roundInterval);
}

function computeTripConditions(trip: Trip): TripConditions {
  const { timeZone } = trip.location;
  // A sunset on the previous date, or a sunrise on the next, can be near the trip.
  const { startMs, endMs } = expandInterval(getRecordedInterval(trip), SUN_EVENT_MARGIN_MS);
  const startDate = clampDate(getLocalDate(startMs, timeZone));
  const endDate = clampDate(getLocalDate(endMs, timeZone));
  const days = listDates({ startDate, endDate }).map((date) => computeSolunarDay(trip.location, date));
  const lightSpans = days.flatMap((day) => getLightSpans(day, getDateInterval(day.date, timeZone)));
  return {
    dates: days.map(({ date, index, phaseName }) => ({
      ...getDateInterval(date, timeZone),
      activityIndex: index,
      phaseName,
    })),
    majors: days.flatMap(({ majors }) => majors.map(getPeriodInterval)).map(roundInterval),
    minors: days.flatMap(({ minors }) => minors.map(getPeriodInterval)).map(roundInterval),
    daylight: lightSpans.filter(({ level }) => level === "day").map(roundInterval),
    twilight: lightSpans.filter(({ level }) => level === "twilight").map(roundInterval),
    nearSunriseOrSunset: days.flatMap(listSunEventIntervals),
    risingTide: listRisingTideIntervals(trip),
  };
}

/** Returns the sun, moon and tide during `trip`, computed from its own copy of the location. */
export function getTripConditions(trip: Trip): TripConditions {
  const conditions = conditionsByTrip.get(trip) ?? computeTripConditions(trip);
  conditionsByTrip.set(trip, conditions);
  return conditions;
}

export function isInAnyInterval(intervals: readonly TimeInterval[], timeMs: number): boolean {
  return intervals.some((interval) => containsInstant(interval, timeMs));
}

function getPeriodKind({ majors, minors }: TripConditions, timeMs: number): EntryConditions["periodKind"] {
  if (isInAnyInterval(majors, timeMs)) return "major";
  return isInAnyInterval(minors, timeMs) ? "minor" : null;
}

function getLightLevel({ daylight, twilight }: TripConditions, timeMs: number): LightLevel {
  if (isInAnyInterval(daylight, timeMs)) return "day";
  return isInAnyInterval(twilight, timeMs) ? "twilight" : "night";
}

function getTideDirection({ risingTide }: TripConditions, timeMs: number): EntryConditions["tideDirection"] {
  if (risingTide === null) return null;
  return isInAnyInterval(risingTide, timeMs) ? "rising" : "falling";
}

/** Throws `RangeError` if `timeMs` is not on a date of `trip`. */
export function getEntryConditions(trip: Trip, timeMs: number): EntryConditions {
  const conditions = getTripConditions(trip);
  const date = conditions.dates.find((dateInterval) => containsInstant(dateInterval, timeMs));
  if (date === undefined) throw new RangeError(`timeMs must be on a date of trip ${trip.id}, received ${timeMs}`);
  return {
    activityIndex: date.activityIndex,
    phaseName: date.phaseName,
    periodKind: getPeriodKind(conditions, timeMs),
    lightLevel: getLightLevel(conditions, timeMs),
    tideDirection: getTideDirection(conditions, timeMs),
  };
}

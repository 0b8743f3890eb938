import * as v from "valibot";

import { coordinatesSchema } from "@/features/coordinates/Coordinates";
import { measurementSchema } from "@/features/weather/WeatherSnapshot";
import { type CalendarDate, getUtcMidnightMs, MAX_DATE, MIN_DATE } from "@/utils/calendarDate";
import { DAY_MS, HOUR_MS } from "@/utils/durations";
import type { TimeInterval } from "@/utils/timeInterval";
import { getLocalDate, isKnownTimeZone } from "@/utils/timeZone";

export const MAX_TRIP_COUNT = 5000;
export const MAX_ENTRY_COUNT = 200;
/** The largest `count` of one entry. */
export const MAX_ANIMAL_COUNT = 99_999;
/** Bounds the number of dates that the analysis computes for one trip. */
export const MAX_TRIP_DAY_COUNT = 7;
export const MAX_TRIP_DURATION_MS = MAX_TRIP_DAY_COUNT * DAY_MS;
/** Notes are counted in UTF-16 code units, which keeps a full trip under the 2 MB that Android can read as one value. */
export const MAX_TRIP_NOTE_LENGTH = 5000;
export const MAX_ENTRY_NOTE_LENGTH = 500;
/** An instant between these bounds is on a supported date in every time zone. */
export const MIN_TIME_MS = getUtcMidnightMs(MIN_DATE) + DAY_MS;
const MAX_TIME_MS = getUtcMidnightMs(MAX_DATE);

const OVERDUE_AFTER_MS = 18 * HOUR_MS;

const nonEmptyTextSchema = v.pipe(v.string(), v.nonEmpty());
const timestampSchema = v.pipe(v.number(), v.minValue(MIN_TIME_MS), v.maxValue(MAX_TIME_MS));

const tripLocationSchema = v.object({
  ...coordinatesSchema.entries,
  /** Groups the trips of one location. That location may no longer exist. */
  id: nonEmptyTextSchema,
  name: nonEmptyTextSchema,
  timeZone: v.pipe(v.string(), v.check(isKnownTimeZone)),
  /** True if the location's own zone was unknown when it was copied. */
  isDeviceTimeZone: v.boolean(),
  tideStationId: v.optional(v.string()),
});

const entryWeatherSchema = v.object({
  /** The instant at which these values were copied from the cache, and which they describe. */
  timeMs: timestampSchema,
  tempC: measurementSchema,
  code: measurementSchema,
  windKph: measurementSchema,
  windDirDeg: measurementSchema,
  pressureHpa: measurementSchema,
});

const entrySchema = v.object({
  id: nonEmptyTextSchema,
  timeMs: timestampSchema,
  species: nonEmptyTextSchema,
  count: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(MAX_ANIMAL_COUNT)),
  note: v.pipe(v.string(), v.maxLength(MAX_ENTRY_NOTE_LENGTH)),
  weather: v.nullable(entryWeatherSchema),
});

const tripObjectSchema = v.object({
  id: nonEmptyTextSchema,
  location: tripLocationSchema,
  startMs: timestampSchema,
  /** Null while the trip is open. */
  endMs: v.nullable(timestampSchema),
  /** True from the entry that started the trip until the user gives its real start. */
  isStartAssumed: v.optional(v.boolean()),
  note: v.pipe(v.string(), v.maxLength(MAX_TRIP_NOTE_LENGTH)),
  entries: v.pipe(
    v.array(entrySchema),
    v.maxLength(MAX_ENTRY_COUNT),
    v.sortItems((first, second) => first.timeMs - second.timeMs),
  ),
  updatedAt: v.pipe(v.string(), v.isoTimestamp()),
});

/** A copy, so that no later change to the location changes the trip. */
export type TripLocation = v.InferOutput<typeof tripLocationSchema>;
export type EntryWeather = v.InferOutput<typeof entryWeatherSchema>;
export type Entry = v.InferOutput<typeof entrySchema>;
/** `entries` are in time order, from `startMs` to `endMs` inclusive. The app records whole minutes. */
export type Trip = v.InferOutput<typeof tripObjectSchema>;
export type TripFields = Omit<Trip, "id" | "updatedAt">;

export const tripSchema = v.pipe(
  tripObjectSchema,
  v.check(hasConsistentTimes, `A trip must contain its entries and last from 0 to ${MAX_TRIP_DAY_COUNT} days`),
);

function hasConsistentTimes(trip: Trip): boolean {
  const { startMs, endMs } = getRecordedInterval(trip);
  const hasValidDuration = endMs >= startMs && endMs - startMs <= MAX_TRIP_DURATION_MS;
  return hasValidDuration && trip.entries.every(({ timeMs }) => timeMs >= startMs && timeMs <= endMs);
}

/** Returns the time that `trip` is known to cover. For an open trip, that ends at its last entry. */
export function getRecordedInterval({ startMs, endMs, entries }: TripFields): TimeInterval {
  return { startMs, endMs: endMs ?? entries[entries.length - 1]?.timeMs ?? startMs };
}

export function getStartDate({ startMs, location }: Trip): CalendarDate {
  return getLocalDate(startMs, location.timeZone);
}

/** Returns true if `trip` has been open for so long that the user has probably forgotten to end it. */
export function isOverdue({ startMs, endMs }: TripFields, nowMs: number): boolean {
  return endMs === null && nowMs - startMs >= OVERDUE_AFTER_MS;
}

export function createOpenTrip(location: TripLocation, startMs: number): TripFields {
  return { location, startMs, endMs: null, note: "", entries: [] };
}

import { getDistanceKm } from "@/features/coordinates/getDistanceKm";
import {
  type Entry,
  getStartDate,
  MAX_TRIP_DURATION_MS,
  MAX_TRIP_NOTE_LENGTH,
  MIN_TIME_MS,
  type Trip,
  type TripFields,
  type TripLocation,
} from "@/features/log/Trip";
import { type CalendarDate, countDaysBetween } from "@/utils/calendarDate";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/utils/durations";
import type { ClockFormat } from "@/utils/formatTime";
import type { TimeInterval } from "@/utils/timeInterval";
import { getInstantAtLocalHour, getLocalDate, getWallTimeMs } from "@/utils/timeZone";

import type { FieldErrorCode } from "./errorMessages";
import {
  createExplicitTimeDraft,
  createTimeDraft,
  EMPTY_TIME_DRAFT,
  listOccurrences,
  resolveTimeDraft,
  type TimeDraft,
} from "./timeDraft";

/** A start without AM or PM is read as the first such time from this hour, so "3" is 3 PM and "5" is 5 AM. */
const EARLIEST_LIKELY_START_HOUR = 4;
/** An end is moved to the next date only within this time of the start. Beyond it, a typing error is more likely. */
const MAX_INFERRED_DURATION_MS = 16 * HOUR_MS;
/** Weather that was recorded farther away than this does not describe the trip's location. */
const MAX_WEATHER_DISTANCE_KM = 25;

export type Boundary = "start" | "end";
type BoundaryDates = Record<Boundary, CalendarDate>;
type TripDraft = { location: TripLocation; start: TimeDraft; end: TimeDraft; note: string };

type TripDraftContext = {
  /** Null for a new trip. */
  original: Trip | null;
  /** If false, an empty end leaves the trip open. */
  isEndRequired: boolean;
  nowMs: number;
  clockFormat: ClockFormat;
};

type ParsedTripDraft = {
  dates: BoundaryDates;
  /** The instant that each field names, even if it has an error. */
  timesMs: Record<Boundary, number | null>;
  entries: Entry[];
  errorCodes: Record<Boundary | "note", FieldErrorCode | null>;
  /** Null if any field has an error. */
  fields: TripFields | null;
};

function getEndBounds(startMs: number): TimeInterval {
  return { startMs: startMs + MINUTE_MS, endMs: startMs + MAX_INFERRED_DURATION_MS };
}

export function createEmptyTripDraft(location: TripLocation, nowMs: number): TripDraft {
  const start = { ...EMPTY_TIME_DRAFT, date: getLocalDate(nowMs, location.timeZone) };
  return { location, start, end: EMPTY_TIME_DRAFT, note: "" };
}

export function createTripDraft({ location, startMs, endMs, note }: Trip, clockFormat: ClockFormat): TripDraft {
  const timeFormat = { timeZone: location.timeZone, clockFormat };
  const end = endMs === null ? EMPTY_TIME_DRAFT : createTimeDraft(endMs, getEndBounds(startMs), timeFormat);
  return { location, start: createExplicitTimeDraft(startMs, timeFormat), end, note };
}

/** Returns the number of days by which `dates` move the whole of a finished `trip`, or 0 if they only resize it. */
function countMovedDays(trip: Trip, dates: BoundaryDates): number {
  if (trip.endMs === null) return 0;
  const startDayCount = countDaysBetween(getStartDate(trip), dates.start);
  const endDayCount = countDaysBetween(getLocalDate(trip.endMs, trip.location.timeZone), dates.end);
  return startDayCount === endDayCount ? startDayCount : 0;
}

/** Returns the entries of `trip` at `location` on `dates`. Like the start and the end, they keep their clock times. */
function moveEntries(trip: Trip, location: TripLocation, dates: BoundaryDates): Entry[] {
  const shiftMs = countMovedDays(trip, dates) * DAY_MS;
  const keepsWeather = getDistanceKm(trip.location, location) <= MAX_WEATHER_DISTANCE_KM;
  return trip.entries.map((entry) => {
    const timesMs = listOccurrences(getWallTimeMs(entry.timeMs, trip.location.timeZone) + shiftMs, location.timeZone);
    const timeMs = timesMs.includes(entry.timeMs) ? entry.timeMs : (timesMs[0] ?? entry.timeMs);
    return { ...entry, timeMs, weather: keepsWeather && timeMs === entry.timeMs ? entry.weather : null };
  });
}

function validateStart(startMs: number, entries: readonly Entry[], nowMs: number): FieldErrorCode | null {
  if (startMs > nowMs) return "timeInFuture";
  if (startMs < MIN_TIME_MS) return "timeTooEarly";
  if (entries.some(({ timeMs }) => timeMs < startMs)) return "startAfterEntry";
  return entries.some(({ timeMs }) => timeMs - startMs > MAX_TRIP_DURATION_MS) ? "tripTooLong" : null;
}

function validateEnd(
  startMs: number | null,
  endMs: number,
  entries: readonly Entry[],
  nowMs: number,
): FieldErrorCode | null {
  // The date of the end is inferred from the start, so it cannot be checked without one.
  if (startMs === null) return null;
  if (endMs <= startMs) return "endNotAfterStart";
  if (endMs > nowMs) return "timeInFuture";
  if (endMs - startMs > MAX_TRIP_DURATION_MS) return "tripTooLong";
  return entries.some(({ timeMs }) => timeMs > endMs) ? "endBeforeEntry" : null;
}

export function parseTripDraft(draft: TripDraft, context: TripDraftContext): ParsedTripDraft {
  const { original, isEndRequired, nowMs, clockFormat } = context;
  const { location } = draft;
  const { timeZone } = location;
  const note = draft.note.trim();

  const startDate = draft.start.date ?? getLocalDate(nowMs, timeZone);
  const startBounds = { startMs: getInstantAtLocalHour(startDate, EARLIEST_LIKELY_START_HOUR, timeZone), endMs: nowMs };
  const start = resolveTimeDraft({ ...draft.start, date: startDate }, startBounds, { timeZone, clockFormat });
  const startMs = start.ok ? start.timeMs : null;

  const end = resolveTimeDraft(draft.end, getEndBounds(startMs ?? startBounds.startMs), { timeZone, clockFormat });
  const endMs = end.ok ? end.timeMs : null;
  const endDate = endMs === null ? (draft.end.date ?? startDate) : getLocalDate(endMs, timeZone);
  const dates = { start: startDate, end: endDate };
  const entries = original === null ? [] : moveEntries(original, location, dates);
  const endErrorCode = end.ok ? validateEnd(startMs, end.timeMs, entries, nowMs) : end.errorCode;

  const errorCodes: ParsedTripDraft["errorCodes"] = {
    start: start.ok ? validateStart(start.timeMs, entries, nowMs) : start.errorCode,
    end: endErrorCode === "timeRequired" && !isEndRequired ? null : endErrorCode,
    note: note.length > MAX_TRIP_NOTE_LENGTH ? "tripNoteTooLong" : null,
  };
  const isValid = startMs !== null && Object.values(errorCodes).every((errorCode) => errorCode === null);
  const fields = isValid ? { location, startMs, endMs, note, entries, isStartAssumed: undefined } : null;
  return { dates, timesMs: { start: startMs, end: endMs }, entries, errorCodes, fields };
}

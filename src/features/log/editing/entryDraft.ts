import { parseLocationName } from "@/features/locations/parseLocationName";
import {
  type Entry,
  type EntryWeather,
  isOverdue,
  MAX_ANIMAL_COUNT,
  MAX_ENTRY_NOTE_LENGTH,
  MAX_TRIP_DURATION_MS,
  type TripFields,
} from "@/features/log/Trip";
import { HOUR_MS, MINUTE_MS } from "@/utils/durations";
import type { TimeFormat } from "@/utils/formatTime";
import { normalizeNumericText } from "@/utils/normalizeNumericText";
import type { TimeInterval } from "@/utils/timeInterval";

import type { FieldErrorCode } from "./errorMessages";
import { createTimeDraft, EMPTY_TIME_DRAFT, resolveTimeDraft, type TimeDraft } from "./timeDraft";

/** Weather describes an entry only if it was recorded this close to the entry's time. */
const MAX_WEATHER_OFFSET_MS = 30 * MINUTE_MS;
/** Under 12 hours, so that a time without AM or PM has one reading. */
const MAX_FIRST_ENTRY_AGE_MS = 12 * HOUR_MS - MINUTE_MS;
/** Digits, with or without a separator between groups of three. */
const COUNT_PATTERN = /^(\d+|[1-9]\d{0,2}([,. ']\d{3})+)$/;
const SPECIES_ERROR_CODES = { nameRequired: "speciesRequired", nameTooLong: "speciesTooLong" } as const;

type EntryDraft = { species: string; countText: string; time: TimeDraft; note: string };
export type EntryFields = Omit<Entry, "id">;

type EntryDraftContext = {
  /** Null if the entry starts a trip. */
  trip: TripFields | null;
  /** Null for a new entry. */
  original: Entry | null;
  /** What the weather cache holds for `nowMs`. */
  cachedWeather: EntryWeather | null;
  nowMs: number;
  timeFormat: TimeFormat;
};

type ParsedEntryDraft = {
  /** The instant that the time field names, even if it has an error. */
  timeMs: number | null;
  errorCodes: Record<"species" | "count" | "time" | "note", FieldErrorCode | null>;
  /** Null if any field has an error. */
  fields: EntryFields | null;
};

/** Returns the interval in which an entry is expected: its trip, or the last 12 hours if it starts one. */
export function getEntryBounds({ trip, nowMs }: EntryDraftContext): TimeInterval {
  if (trip === null) return { startMs: nowMs - MAX_FIRST_ENTRY_AGE_MS, endMs: nowMs };
  const { startMs, endMs } = trip;
  return { startMs, endMs: endMs ?? Math.min(Math.max(nowMs, startMs), startMs + MAX_TRIP_DURATION_MS) };
}

/** A new entry starts with the current time, unless its trip is finished or overdue. */
export function createEntryDraft(context: EntryDraftContext): EntryDraft {
  const { trip, original, nowMs, timeFormat } = context;
  const bounds = getEntryBounds(context);
  if (original === null) {
    const isInProgress = trip === null || (bounds.endMs === nowMs && !isOverdue(trip, nowMs));
    const time = isInProgress ? createTimeDraft(nowMs, bounds, timeFormat) : EMPTY_TIME_DRAFT;
    return { species: "", countText: "1", time, note: "" };
  }
  const { species, count, timeMs, note } = original;
  return { species, countText: String(count), time: createTimeDraft(timeMs, bounds, timeFormat), note };
}

/** Parses "3" or "1,200". Returns null unless `text` is an integer from 1 to `MAX_ANIMAL_COUNT`. */
export function parseCount(text: string): number | null {
  const normalizedText = normalizeNumericText(text);
  if (!COUNT_PATTERN.test(normalizedText)) return null;
  const count = Number(normalizedText.replace(/\D/g, ""));
  return count >= 1 && count <= MAX_ANIMAL_COUNT ? count : null;
}

function validateTime(timeMs: number, { trip, nowMs }: EntryDraftContext): FieldErrorCode | null {
  if (timeMs > nowMs) return "timeInFuture";
  if (trip === null) return nowMs - timeMs > MAX_FIRST_ENTRY_AGE_MS ? "firstEntryTooOld" : null;
  if (timeMs < trip.startMs || timeMs > (trip.endMs ?? nowMs)) return "entryOutsideTrip";
  return timeMs - trip.startMs > MAX_TRIP_DURATION_MS ? "tripTooLong" : null;
}

/** Only a new entry of a trip in progress takes weather from the cache. An edit can keep weather but never add it. */
function selectWeather(timeMs: number, { trip, original, cachedWeather }: EntryDraftContext): EntryWeather | null {
  const isLive = original === null && (trip === null || trip.endMs === null);
  const weather = isLive ? cachedWeather : original?.weather;
  return weather && Math.abs(weather.timeMs - timeMs) <= MAX_WEATHER_OFFSET_MS ? weather : null;
}

export function parseEntryDraft(draft: EntryDraft, context: EntryDraftContext): ParsedEntryDraft {
  const species = parseLocationName(draft.species);
  const count = parseCount(draft.countText);
  const time = resolveTimeDraft(draft.time, getEntryBounds(context), context.timeFormat);
  const timeMs = time.ok ? time.timeMs : null;
  const note = draft.note.trim();

  const errorCodes: ParsedEntryDraft["errorCodes"] = {
    species: species.ok ? null : SPECIES_ERROR_CODES[species.errorCode],
    count: count === null ? "countInvalid" : null,
    time: time.ok ? validateTime(time.timeMs, context) : time.errorCode,
    note: note.length > MAX_ENTRY_NOTE_LENGTH ? "entryNoteTooLong" : null,
  };
  const hasError = Object.values(errorCodes).some((errorCode) => errorCode !== null);
  if (hasError || !species.ok || count === null || timeMs === null) return { timeMs, errorCodes, fields: null };

  const fields = { timeMs, species: species.name, count, note, weather: selectWeather(timeMs, context) };
  return { timeMs, errorCodes, fields };
}

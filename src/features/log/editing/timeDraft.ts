import { type CalendarDate, getUtcMidnightMs, listDates } from "@/utils/calendarDate";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/utils/durations";
import { formatTime, type TimeFormat } from "@/utils/formatTime";
import type { TimeInterval } from "@/utils/timeInterval";
import { getInstantAtLocalHour, getLocalDate, getWallTimeMs } from "@/utils/timeZone";

import { type Meridiem, parseClockTime } from "./parseClockTime";

export const MERIDIEMS = ["AM", "PM"] as const;

/** The state of a time field. Whatever is null is inferred from the bounds in which the time is expected. */
export type TimeDraft = {
  text: string;
  date: CalendarDate | null;
  /** Applies only if `text` fits either half of the day. */
  meridiem: Meridiem | null;
  /** Selects the first (0) or second (1) instant of a time that a clock change repeats. */
  occurrenceIndex: number | null;
};

type TimeErrorCode = "timeRequired" | "timeInvalid" | "timeSkipped";
type TimeResult = { ok: true; timeMs: number } | { ok: false; errorCode: TimeErrorCode };

/** For a time that a clock change skips, `timeMs` is the instant of that change. */
type Candidate = { timeMs: number; isSkipped: boolean };

export const EMPTY_TIME_DRAFT: TimeDraft = { text: "", date: null, meridiem: null, occurrenceIndex: null };

/** Returns the instants at which the local clock reads `wallTimeMs`: none if it is skipped, two if it is repeated. */
export function listOccurrences(wallTimeMs: number, timeZone: string): number[] {
  const offsetsMs = [wallTimeMs - DAY_MS, wallTimeMs + DAY_MS].map(
    (timeMs) => getWallTimeMs(timeMs, timeZone) - timeMs,
  );
  return [...new Set(offsetsMs)]
    .map((offsetMs) => wallTimeMs - offsetMs)
    .filter((timeMs) => getWallTimeMs(timeMs, timeZone) === wallTimeMs);
}

export function getMeridiem(timeMs: number, timeZone: string): Meridiem {
  return new Date(getWallTimeMs(timeMs, timeZone)).getUTCHours() < 12 ? "AM" : "PM";
}

/** Returns the dates from that of `startMs` to that of `endMs`. */
export function listLocalDates({ startMs, endMs }: TimeInterval, timeZone: string): CalendarDate[] {
  return listDates({ startDate: getLocalDate(startMs, timeZone), endDate: getLocalDate(endMs, timeZone) });
}

function listCandidates(date: CalendarDate, timeOfDayMs: number, draft: TimeDraft, timeZone: string): Candidate[] {
  const timesMs = listOccurrences(getUtcMidnightMs(date) + timeOfDayMs, timeZone);
  if (timesMs.length === 0) {
    return [{ timeMs: getInstantAtLocalHour(date, timeOfDayMs / HOUR_MS, timeZone), isSkipped: true }];
  }
  const selectedIndex = timesMs.length > 1 ? draft.occurrenceIndex : null;
  return timesMs
    .filter((_, index) => selectedIndex === null || index === selectedIndex)
    .map((timeMs) => ({ timeMs, isSkipped: false }));
}

/** Returns the earliest instant that `draft` can mean within `bounds`, both ends included, or else the earliest of all. */
export function resolveTimeDraft(draft: TimeDraft, bounds: TimeInterval, timeFormat: TimeFormat): TimeResult {
  const { timeZone, clockFormat } = timeFormat;
  if (draft.text.trim() === "") return { ok: false, errorCode: "timeRequired" };
  const clockTime = parseClockTime(draft.text, clockFormat, draft.meridiem);
  if (clockTime === null) return { ok: false, errorCode: "timeInvalid" };

  const timesOfDayMs = (clockTime.meridiem === null ? MERIDIEMS : [clockTime.meridiem]).map(
    (meridiem) => clockTime.minuteOfHalfDay * MINUTE_MS + (meridiem === "PM" ? DAY_MS / 2 : 0),
  );
  const dates = draft.date === null ? listLocalDates(bounds, timeZone) : [draft.date];
  const candidates = dates.flatMap((date) =>
    timesOfDayMs.flatMap((timeOfDayMs) => listCandidates(date, timeOfDayMs, draft, timeZone)),
  );
  const candidate =
    candidates.find(({ timeMs }) => timeMs >= bounds.startMs && timeMs <= bounds.endMs) ?? candidates[0];
  if (candidate === undefined || candidate.isSkipped) return { ok: false, errorCode: "timeSkipped" };
  return { ok: true, timeMs: candidate.timeMs };
}

/** Returns "6:30" or "18:30". */
function formatDigits(timeMs: number, timeFormat: TimeFormat): string {
  return formatTime(timeMs, timeFormat).replace(/\s[AP]M$/, "");
}

/** Returns the draft that resolves to `timeMs` and leaves the most to inference, so that it follows later `bounds`. */
export function createTimeDraft(timeMs: number, bounds: TimeInterval, timeFormat: TimeFormat): TimeDraft {
  const explicitDraft = createExplicitTimeDraft(timeMs, timeFormat);
  const textDraft = { ...EMPTY_TIME_DRAFT, text: explicitDraft.text };
  for (const draft of [textDraft, { ...textDraft, meridiem: explicitDraft.meridiem }]) {
    const result = resolveTimeDraft(draft, bounds, timeFormat);
    if (result.ok && result.timeMs === timeMs) return draft;
  }
  return explicitDraft;
}

/** Returns a draft that resolves to `timeMs` within any bounds. */
export function createExplicitTimeDraft(timeMs: number, timeFormat: TimeFormat): TimeDraft {
  const { timeZone } = timeFormat;
  return {
    text: formatDigits(timeMs, timeFormat),
    date: getLocalDate(timeMs, timeZone),
    meridiem: getMeridiem(timeMs, timeZone),
    occurrenceIndex: listOccurrences(getWallTimeMs(timeMs, timeZone), timeZone).indexOf(timeMs),
  };
}

/** Rewrites a valid `text` as plain 12-hour digits, because "6pm" or "18:00" would override `meridiem`. */
export function selectMeridiem(draft: TimeDraft, meridiem: Meridiem): TimeDraft {
  const clockTime = parseClockTime(draft.text, "12");
  if (clockTime === null) return { ...draft, meridiem };
  const text = formatDigits(clockTime.minuteOfHalfDay * MINUTE_MS, { timeZone: "UTC", clockFormat: "12" });
  return { ...draft, text, meridiem };
}

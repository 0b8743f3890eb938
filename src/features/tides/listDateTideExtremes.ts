import type { CalendarDate } from "@/utils/calendarDate";
import { MINUTE_MS } from "@/utils/durations";
import type { TimeInterval } from "@/utils/timeInterval";
import { getDateInterval } from "@/utils/timeZone";

import { findLocationTideStation, type TideLocation } from "./findLocationTideStation";
import { predictTideExtremes } from "./predictTideExtremes";
import type { TideExtreme } from "./TideExtreme";

const ESTIMATED_TIME_STEP_MS = 5 * MINUTE_MS;

/** Rounds to the nearest multiple of `stepMs`, or down where that multiple belongs to the next date. */
function roundWithinDate(timeMs: number, stepMs: number, { startMs, endMs }: TimeInterval): number {
  const roundedMs = startMs + Math.round((timeMs - startMs) / stepMs) * stepMs;
  return roundedMs < endMs ? roundedMs : roundedMs - stepMs;
}

/**
 * Returns the highs and lows of `date` with their displayed times: to the minute, or to 5 minutes at an estimated
 * station. A date can have none. Returns null if `location` has no station in use.
 */
export function listDateTideExtremes(
  location: TideLocation & { timeZone: string },
  date: CalendarDate,
): TideExtreme[] | null {
  const station = findLocationTideStation(location);
  if (station === null) return null;
  const dateInterval = getDateInterval(date, location.timeZone);
  const stepMs = station.isEstimated ? ESTIMATED_TIME_STEP_MS : MINUTE_MS;
  return predictTideExtremes(station.id, dateInterval).map(({ kind, timeMs, heightM }) => ({
    kind,
    timeMs: roundWithinDate(timeMs, stepMs, dateInterval),
    heightM,
  }));
}

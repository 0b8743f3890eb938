import type { Location } from "@/features/locations/Location";
import { type CalendarDate, listDates } from "@/utils/calendarDate";
import { getLocalDate } from "@/utils/timeZone";

import { getWeekRange } from "./dateRanges";
import type { BestWindow } from "./windows/BestWindow";
import { compareCandidates } from "./windows/rateCandidate";

/** One compared location with its result from `findBestWindows`. */
export type ComparisonRow = { location: Location; windows: BestWindow[] };
export type Recommendation = { location: Location; window: BestWindow };
export type DateSummary = {
  date: CalendarDate;
  /** Null if every window of the date has a conflict, or none remains. */
  best: Recommendation | null;
  /** The score of `best` as a fraction (0 to 1) of the highest score of any date. */
  relativeScore: number;
};

/** Returns the windows that have no conflict, best first. Tied windows keep the order of `rows`. */
export function listRecommendations(rows: readonly ComparisonRow[]): Recommendation[] {
  return rows
    .flatMap(({ location, windows }) => windows.map((window) => ({ location, window })))
    .filter(({ window }) => window.conflict === null)
    .sort((first, second) => compareCandidates(first.window, second.window));
}

/** Summarizes the next 7 dates of every location in date order. Locations with different current dates give more. */
export function summarizeDates(rows: readonly ComparisonRow[], nowMs: number): DateSummary[] {
  const startDates = new Set(rows.map(({ location }) => getLocalDate(nowMs, location.timeZone)));
  const dates = new Set(Array.from(startDates).flatMap((startDate) => listDates(getWeekRange(startDate))));
  const recommendations = listRecommendations(rows);
  const summaries = Array.from(dates)
    .sort()
    .map((date) => {
      const best = recommendations.find(({ window }) => window.date === date) ?? null;
      return { date, best, score: Math.max(0, best?.window.score ?? 0) };
    });
  const maxScore = Math.max(1, ...summaries.map(({ score }) => score));
  return summaries.map(({ date, best, score }) => ({ date, best, relativeScore: score / maxScore }));
}

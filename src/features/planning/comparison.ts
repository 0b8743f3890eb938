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
  /** The score of `best`, scaled from 0 for the lowest of any date to 1 for the highest. */
  relativeScore: number;
};

/** Returns the windows that have no conflict, best first. Tied windows keep the order of `rows`. */
export function listRecommendations(rows: readonly ComparisonRow[]): Recommendation[] {
  return rows
    .flatMap(({ location, windows }) => windows.map((window) => ({ location, window })))
    .filter(({ window }) => window.conflict === null)
    .sort((first, second) => compareCandidates(first.window, second.window));
}

function normalizeScore(score: number, scores: number[]): number {
  const minScore = Math.min(...scores);
  const maxScore = Math.max(...scores);
  return minScore === maxScore ? 1 : (score - minScore) / (maxScore - minScore);
}

/** Summarizes the next 7 dates of every location in date order. Locations with different current dates give more. */
export function summarizeDates(rows: readonly ComparisonRow[], nowMs: number): DateSummary[] {
  const startDates = new Set(rows.map(({ location }) => getLocalDate(nowMs, location.timeZone)));
  const dates = new Set(Array.from(startDates).flatMap((startDate) => listDates(getWeekRange(startDate))));
  const recommendations = listRecommendations(rows);
  const summaries = Array.from(dates)
    .sort()
    .map((date) => ({ date, best: recommendations.find(({ window }) => window.date === date) ?? null }));
  const scores = summaries.flatMap(({ best }) => best?.window.score ?? []);
  return summaries.map(({ date, best }) => ({
    date,
    best,
    relativeScore: best === null ? 0 : normalizeScore(best.window.score, scores),
  }));
}

import { computeSolunarDays } from "@/features/solunar/computeSolunarDays";
import type { SolunarDay, SolunarLocation } from "@/features/solunar/SolunarDay";
import { type DateRange, listDates } from "@/utils/calendarDate";
import { yieldToEventLoop } from "@/utils/yieldToEventLoop";

import { isWeekend, validateDateRange } from "./dateRanges";
import { getSunOverlapMinutes } from "./getSunOverlapMinutes";

export type BestDaysQuery = DateRange & {
  weekendsOnly: boolean;
  maxResultCount: number;
  /** Also returns the days beyond `maxResultCount` that are tied with the last result. */
  includesTies?: boolean;
};

/** Tied days share a `rank`, and the next rank skips accordingly: 1, 2, 2, 4. */
export type RankedDay = { day: SolunarDay; rank: number; isTied: boolean };

type Candidate = { day: SolunarDay; sunOverlapMinutes: number };

/** Small enough to compute within one frame. */
const BATCH_DATE_COUNT = 31;

function createCandidate(day: SolunarDay): Candidate {
  return { day, sunOverlapMinutes: getSunOverlapMinutes(day) };
}

/** Returns 0 for a tie. */
function compareScores(first: Candidate, second: Candidate): number {
  return second.day.index - first.day.index || second.sunOverlapMinutes - first.sunOverlapMinutes;
}

function compareCandidates(first: Candidate, second: Candidate): number {
  return compareScores(first, second) || (first.day.date < second.day.date ? -1 : 1);
}

function limitCandidates(sortedCandidates: Candidate[], { maxResultCount, includesTies }: BestDaysQuery): Candidate[] {
  const lastCandidate = sortedCandidates[maxResultCount - 1];
  if (!includesTies || lastCandidate === undefined) return sortedCandidates.slice(0, maxResultCount);
  return sortedCandidates.filter((candidate) => compareScores(candidate, lastCandidate) <= 0);
}

function validateQuery({ startDate, endDate, maxResultCount }: BestDaysQuery): void {
  validateDateRange({ startDate, endDate });
  if (!Number.isInteger(maxResultCount) || maxResultCount < 0) {
    throw new RangeError(`maxResultCount must be a non-negative integer, received ${maxResultCount}`);
  }
}

/**
 * Returns the days of the range ranked by activity index, then by `getSunOverlapMinutes`, then by date. Rejects with
 * `RangeError` for an invalid `query`, and with `Error` at the first batch after `signal` is aborted.
 */
export async function findBestDays(
  location: SolunarLocation,
  query: BestDaysQuery,
  signal?: AbortSignal,
): Promise<SolunarDay[]> {
  validateQuery(query);
  const dates = listDates(query).filter((date) => !query.weekendsOnly || isWeekend(date));
  let bestCandidates: Candidate[] = [];
  for (let startIndex = 0; startIndex < dates.length; startIndex += BATCH_DATE_COUNT) {
    if (startIndex > 0) await yieldToEventLoop();
    if (signal?.aborted) throw new Error(`signal aborted the search at ${dates[startIndex]}`);
    const days = computeSolunarDays(location, dates.slice(startIndex, startIndex + BATCH_DATE_COUNT));
    bestCandidates = limitCandidates(bestCandidates.concat(days.map(createCandidate)).sort(compareCandidates), query);
  }
  return bestCandidates.map(({ day }) => day);
}

/** Assigns a rank to each result of `findBestDays`. */
export function rankBestDays(days: SolunarDay[]): RankedDay[] {
  const candidates = days.map(createCandidate);
  return candidates.map((candidate) => {
    const hasEqualScore = (other: Candidate): boolean => compareScores(candidate, other) === 0;
    const firstIndex = candidates.findIndex(hasEqualScore);
    return { day: candidate.day, rank: firstIndex + 1, isTied: candidates.findLastIndex(hasEqualScore) > firstIndex };
  });
}

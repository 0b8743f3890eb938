import { getWeekRange } from "@/features/planning/dateRanges";
import { computeSolunarDays } from "@/features/solunar/computeSolunarDays";
import type { SolunarDay } from "@/features/solunar/SolunarDay";
import { type ConditionSpan, listConditionSpans } from "@/features/weather/forecast/getConditionsAt";
import { getWindVerdict } from "@/features/weather/forecast/preferredWinds";
import type { WeatherSnapshot, Wind } from "@/features/weather/WeatherSnapshot";
import { addDays, type CalendarDate, clampDate, listDates } from "@/utils/calendarDate";
import { MINUTE_MS } from "@/utils/durations";
import {
  areOverlapping,
  containsInstant,
  getMidpointMs,
  getOverlapMs,
  mergeIntervals,
  type TimeInterval,
} from "@/utils/timeInterval";
import { getLocalDate } from "@/utils/timeZone";

import {
  type BestWindow,
  HALF_DAYS,
  type RatedCandidate,
  SOLUNAR_REASONS,
  type SolunarReason,
  type WindowLocation,
} from "./BestWindow";
import { getUsableInterval, listCandidates } from "./candidates";
import { compareCandidates, rateCandidate } from "./rateCandidate";
import {
  getWeatherIntervals,
  listPreferredTideIntervals,
  listSolunarIntervals,
  type SolunarInterval,
  type WindowFactors,
} from "./windowFactors";

export type BestWindowsQuery = {
  snapshot: WeatherSnapshot | null;
  nowMs: number;
  maxWindKph: number;
  /** The first of the 7 dates. It defaults to the location's date at `nowMs`. */
  startDate?: CalendarDate;
};

/** A shorter overlap scores, but is not given as a reason. */
const MIN_REASON_OVERLAP_MS = 15 * MINUTE_MS;

function isPeriod({ reason }: SolunarInterval): boolean {
  return reason === "major" || reason === "minor";
}

function listSolunarReasons(candidate: TimeInterval, intervals: SolunarInterval[]): SolunarReason[] {
  const overlapping = intervals.filter((interval) => getOverlapMs(interval, candidate) >= MIN_REASON_OVERLAP_MS);
  return SOLUNAR_REASONS.filter((reason) => overlapping.some((interval) => interval.reason === reason));
}

function summarizeWeather(
  location: WindowLocation,
  candidate: RatedCandidate,
  dateSpans: ConditionSpan[],
): Pick<BestWindow, "wind" | "precipProb"> {
  const spans = dateSpans.filter((span) => areOverlapping(span, candidate));
  const knownConditions = spans.map(({ conditions }) => conditions).filter((conditions) => conditions !== null);
  const probabilities = knownConditions.map(({ precipProb }) => precipProb).filter((value) => value !== null);

  function findWind(): Wind | null | undefined {
    switch (candidate.conflict) {
      case "strongWind":
        return knownConditions.reduce((strongest, wind) =>
          (wind.windKph ?? 0) > (strongest.windKph ?? 0) ? wind : strongest,
        );
      case "wrongWind":
        return knownConditions.find((wind) => getWindVerdict(location, wind) === "wrong");
      default:
        return spans.find((span) => containsInstant(span, getMidpointMs(candidate)))?.conditions;
    }
  }

  const { windKph = null, windDirDeg = null } = findWind() ?? {};
  return {
    wind: windKph === null ? null : { windKph, windDirDeg },
    precipProb: probabilities.length === 0 ? null : Math.max(...probabilities),
  };
}

function findDateWindows(
  location: WindowLocation,
  day: SolunarDay,
  allSolunarIntervals: SolunarInterval[],
  { snapshot, nowMs, maxWindKph }: BestWindowsQuery,
): BestWindow[] {
  const usableInterval = getUsableInterval(location, day);
  if (usableInterval === null || usableInterval.endMs <= nowMs) return [];

  const solunarIntervals = allSolunarIntervals.filter((interval) => areOverlapping(interval, usableInterval));
  const spans = listConditionSpans(snapshot, usableInterval, nowMs);
  const factors: WindowFactors = {
    activityIndex: day.index,
    periods: mergeIntervals(solunarIntervals.filter(isPeriod)),
    nearSunEvent: mergeIntervals(solunarIntervals.filter((interval) => !isPeriod(interval))),
    preferredTide: listPreferredTideIntervals(location, usableInterval),
    weather: getWeatherIntervals(location, spans, maxWindKph),
  };

  const candidatesByHalfDay = listCandidates(day, usableInterval);
  return HALF_DAYS.flatMap((halfDay) => {
    const candidates = candidatesByHalfDay[halfDay]
      .filter(({ startMs }) => startMs >= nowMs)
      .map((candidate) => rateCandidate(candidate, factors));
    if (candidates.length === 0) return [];
    const best = candidates.reduce((first, second) => (compareCandidates(first, second) <= 0 ? first : second));
    return {
      ...best,
      ...summarizeWeather(location, best, spans),
      date: day.date,
      halfDay,
      activityIndex: day.index,
      solunarReasons: listSolunarReasons(best, solunarIntervals),
    };
  });
}

/**
 * Returns the best candidate of each half day of 7 dates, best first. A half day is omitted if it has no candidate
 * that starts at or after `nowMs`.
 */
export function findBestWindows(location: WindowLocation, query: BestWindowsQuery): BestWindow[] {
  const { startDate, endDate } = getWeekRange(query.startDate ?? getLocalDate(query.nowMs, location.timeZone));
  // Near midnight, the periods and sun events of the adjacent dates score too.
  const paddedDates = listDates({
    startDate: clampDate(addDays(startDate, -1)),
    endDate: clampDate(addDays(endDate, 1)),
  });
  const paddedDays = computeSolunarDays(location, paddedDates);
  const solunarIntervals = paddedDays.flatMap(listSolunarIntervals);
  return paddedDays
    .filter(({ date }) => date >= startDate && date <= endDate)
    .flatMap((day) => findDateWindows(location, day, solunarIntervals, query))
    .sort(compareCandidates);
}

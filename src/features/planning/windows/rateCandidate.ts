import { MINUTE_MS } from "@/utils/durations";
import type { TimeInterval } from "@/utils/timeInterval";

import type { RatedCandidate, WindowConflict } from "./BestWindow";
import type { WindowFactors } from "./windowFactors";

const POINTS_PER_ACTIVITY_INDEX = 15;
const PREFERRED_WIND_POINTS = 30;
const PRECIPITATION_POINTS = -30;

/** Returns the time that `candidate` shares with the disjoint `intervals`. */
function getCoveredMs({ startMs, endMs }: TimeInterval, intervals: TimeInterval[]): number {
  let coveredMs = 0;
  for (const interval of intervals) {
    if (interval.startMs < endMs && interval.endMs > startMs) {
      coveredMs += Math.min(endMs, interval.endMs) - Math.max(startMs, interval.startMs);
    }
  }
  return coveredMs;
}

function isAtLeastHalf(coveredMs: number, { startMs, endMs }: TimeInterval): boolean {
  return coveredMs >= (endMs - startMs) / 2;
}

export function findConflict(
  candidate: TimeInterval,
  { weather, preferredTide }: Pick<WindowFactors, "weather" | "preferredTide">,
): WindowConflict | null {
  if (getCoveredMs(candidate, weather.thunderstorm) > 0) return "thunderstorm";
  if (getCoveredMs(candidate, weather.strongWind) > 0) return "strongWind";
  if (getCoveredMs(candidate, weather.wrongWind) > 0) return "wrongWind";
  if (preferredTide !== null && !isAtLeastHalf(getCoveredMs(candidate, preferredTide), candidate)) return "wrongTide";
  return null;
}

export function rateCandidate(candidate: TimeInterval, factors: WindowFactors): RatedCandidate {
  const { startMs, endMs } = candidate;
  const { weather } = factors;
  const durationMs = endMs - startMs;
  const preferredTideMs = factors.preferredTide === null ? 0 : getCoveredMs(candidate, factors.preferredTide);
  const hasPreferredTide = isAtLeastHalf(preferredTideMs, candidate);
  const hasPreferredWind = getCoveredMs(candidate, weather.preferredWind) === durationMs;
  const isPrecipitationLikely = getCoveredMs(candidate, weather.likelyPrecipitation) > 0;

  const scoredMs =
    getCoveredMs(candidate, factors.periods) + getCoveredMs(candidate, factors.nearSunEvent) + preferredTideMs;
  const fixedPoints =
    POINTS_PER_ACTIVITY_INDEX * factors.activityIndex +
    (hasPreferredWind ? PREFERRED_WIND_POINTS : 0) +
    (isPrecipitationLikely ? PRECIPITATION_POINTS : 0);

  return {
    startMs,
    endMs,
    conflict: findConflict(candidate, factors),
    hasForecast: getCoveredMs(candidate, weather.known) === durationMs,
    hasPreferredWind,
    hasPreferredTide,
    isPrecipitationLikely,
    // Each minute scores one point. A single division keeps equal scores exactly equal.
    score: (scoredMs + fixedPoints * MINUTE_MS) / MINUTE_MS,
  };
}

/** Orders best first: no conflict, then having a forecast, then the higher score, then the earlier start. */
export function compareCandidates(first: RatedCandidate, second: RatedCandidate): number {
  if ((first.conflict === null) !== (second.conflict === null)) return first.conflict === null ? -1 : 1;
  if (first.hasForecast !== second.hasForecast) return first.hasForecast ? -1 : 1;
  return second.score - first.score || first.startMs - second.startMs;
}

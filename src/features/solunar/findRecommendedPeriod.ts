import type { BodyEvent } from "@/features/astronomy/findBodyEvents";
import { areOverlapping, type TimeInterval } from "@/utils/timeInterval";

import { findNearestSunPairing } from "./findNearestSunPairing";
import type { PeriodInterval } from "./periodIntervals";

/**
 * Returns the parts of `dateInterval` from civil dawn to civil dusk. A date with neither event is returned whole, which
 * is correct for every date that has a sunrise or sunset.
 */
function getDawnToDuskIntervals(sunEvents: BodyEvent[], dateInterval: TimeInterval): TimeInterval[] {
  const intervals: TimeInterval[] = [];
  let startMs: number | null = dateInterval.startMs;
  for (const { kind, timestampMs } of sunEvents) {
    if (kind === "civilDawn") startMs = timestampMs;
    if (kind === "civilDusk" && startMs !== null) {
      intervals.push({ startMs, endMs: timestampMs });
      startMs = null;
    }
  }
  if (startMs !== null) intervals.push({ startMs, endMs: dateInterval.endMs });
  return intervals;
}

/**
 * Returns the period nearest a sunrise or sunset among those that overlap civil dawn to civil dusk. Returns `null` if
 * none overlaps, or if the date has neither a sunrise nor a sunset.
 */
export function findRecommendedPeriod(
  periods: PeriodInterval[],
  sunEvents: BodyEvent[],
  dateInterval: TimeInterval,
): PeriodInterval | null {
  const dawnToDuskIntervals = getDawnToDuskIntervals(sunEvents, dateInterval);
  const candidates = periods.filter((period) =>
    dawnToDuskIntervals.some((interval) => areOverlapping(period, interval)),
  );
  return findNearestSunPairing(candidates, sunEvents)?.period ?? null;
}

import type { BodyEvent } from "@/features/astronomy/findBodyEvents";
import { areOverlapping, type TimeInterval } from "@/utils/timeInterval";

import { findNearestSunPairing } from "./findNearestSunPairing";
import type { PeriodInterval } from "./periodIntervals";
import type { LightLevel } from "./SolunarDay";

/** Returns the parts of `dateInterval` from civil dawn to civil dusk. */
function getDawnToDuskIntervals(
  sunEvents: BodyEvent[],
  dateInterval: TimeInterval,
  initialLightLevel: LightLevel,
): TimeInterval[] {
  const intervals: TimeInterval[] = [];
  let startMs = initialLightLevel === "night" ? null : dateInterval.startMs;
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

/** Returns the candidate nearest a sunrise or sunset. If there is neither, returns the major nearest sun transit. */
export function selectRecommendedPeriod(candidates: PeriodInterval[], sunEvents: BodyEvent[]): PeriodInterval | null {
  const sunPairing = findNearestSunPairing(candidates, sunEvents);
  if (sunPairing !== null) return sunPairing.period;

  const transitMs = sunEvents.find(({ kind }) => kind === "sunTransit")?.timestampMs;
  if (transitMs === undefined) return null;
  const majors = candidates
    .filter(({ kind }) => kind === "major")
    .sort((first, second) => Math.abs(first.peakMs - transitMs) - Math.abs(second.peakMs - transitMs));
  return majors[0] ?? null;
}

/** Selects among the periods that overlap civil dawn to civil dusk. */
export function findRecommendedPeriod(
  periods: PeriodInterval[],
  sunEvents: BodyEvent[],
  dateInterval: TimeInterval,
  initialLightLevel: LightLevel,
): PeriodInterval | null {
  const dawnToDuskIntervals = getDawnToDuskIntervals(sunEvents, dateInterval, initialLightLevel);
  const candidates = periods.filter((period) =>
    dawnToDuskIntervals.some((interval) => areOverlapping(period, interval)),
  );
  return selectRecommendedPeriod(candidates, sunEvents);
}

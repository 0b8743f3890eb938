import type { TideStage } from "@/features/locations/Location";
import { HOUR_MS } from "@/utils/durations";
import { areOverlapping, clipInterval, mergeIntervals, type TimeInterval } from "@/utils/timeInterval";

import { listEnclosingExtremes } from "./listEnclosingExtremes";
import { getTideStation } from "./tideStations";

/** The `high` and `low` stages extend this far on each side of their extreme. */
const EXTREME_STAGE_RADIUS_MS = 2 * HOUR_MS;

/** Returns the parts of `interval` in which the tide is in any of `stages`. They are disjoint and in order. */
export function listTideStageIntervals(
  stationId: string,
  stages: readonly TideStage[],
  interval: TimeInterval,
): TimeInterval[] {
  const extremes = listEnclosingExtremes(getTideStation(stationId), {
    startMs: interval.startMs - EXTREME_STAGE_RADIUS_MS,
    endMs: interval.endMs + EXTREME_STAGE_RADIUS_MS,
  });
  const stageIntervals: TimeInterval[] = [];
  extremes.forEach(({ kind, timeMs }, index) => {
    if (stages.includes(kind)) {
      stageIntervals.push({ startMs: timeMs - EXTREME_STAGE_RADIUS_MS, endMs: timeMs + EXTREME_STAGE_RADIUS_MS });
    }
    const nextExtreme = extremes[index + 1];
    if (nextExtreme !== undefined && stages.includes(kind === "low" ? "rising" : "falling")) {
      stageIntervals.push({ startMs: timeMs, endMs: nextExtreme.timeMs });
    }
  });
  const overlappingIntervals = stageIntervals.filter((stageInterval) => areOverlapping(stageInterval, interval));
  return mergeIntervals(overlappingIntervals).map((stageInterval) => clipInterval(stageInterval, interval));
}

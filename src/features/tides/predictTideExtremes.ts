import { containsInstant, type TimeInterval } from "@/utils/timeInterval";

import { listEnclosingExtremes } from "./listEnclosingExtremes";
import type { TideExtreme } from "./TideExtreme";
import { getTideStation } from "./tideStations";

/**
 * Returns the highs and lows in `interval`, in order. Kinds alternate, and no extreme depends on the interval's bounds.
 * Throws `RangeError` for an unknown `stationId`, an invalid interval or a year outside the harmonic table.
 */
export function predictTideExtremes(stationId: string, interval: TimeInterval): TideExtreme[] {
  const extremes = listEnclosingExtremes(getTideStation(stationId), interval);
  return extremes.filter(({ timeMs }) => containsInstant(interval, timeMs));
}

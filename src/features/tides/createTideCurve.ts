import { getIntervalFraction, type TimeInterval } from "@/utils/timeInterval";

import { getHarmonicModel } from "./getHarmonicModel";
import { listEnclosingExtremes } from "./listEnclosingExtremes";
import type { TideExtreme } from "./TideExtreme";
import { removeOffsets } from "./tideOffsets";
import type { TideStation } from "./TideStation";

type TideLevel = { heightM: number; isRising: boolean };

/** Between two extremes, a subordinate station has its reference's curve, stretched to pass through its own extremes. */
function computeHeightM(station: TideStation, previous: TideExtreme, next: TideExtreme, timeMs: number): number {
  const model = getHarmonicModel(station);
  if (station.offsets === null) return model.computeHeightM(timeMs);

  const referenceStart = removeOffsets(previous, station.offsets);
  const referenceEnd = removeOffsets(next, station.offsets);
  const timeFraction = getIntervalFraction({ startMs: previous.timeMs, endMs: next.timeMs }, timeMs);
  const referenceTimeMs = referenceStart.timeMs + timeFraction * (referenceEnd.timeMs - referenceStart.timeMs);
  const referenceRiseM = model.computeHeightM(referenceTimeMs) - referenceStart.heightM;
  const heightFraction = referenceRiseM / (referenceEnd.heightM - referenceStart.heightM);
  // The reference can overshoot where the subordinate station omits a pair of its extremes.
  return previous.heightM + Math.max(0, Math.min(heightFraction, 1)) * (next.heightM - previous.heightM);
}

/** Returns a function that gives the level of the tide at any instant of `interval`, its end included. */
export function createTideCurve(station: TideStation, interval: TimeInterval): (timeMs: number) => TideLevel {
  const extremes = listEnclosingExtremes(station, interval);
  return (timeMs) => {
    const nextIndex = extremes.findIndex((extreme) => extreme.timeMs > timeMs);
    const previous = extremes[nextIndex - 1];
    const next = extremes[nextIndex];
    if (previous === undefined || next === undefined) {
      throw new RangeError(`timeMs must be between ${interval.startMs} and ${interval.endMs}, received ${timeMs}`);
    }
    return { heightM: computeHeightM(station, previous, next, timeMs), isRising: next.kind === "high" };
  };
}

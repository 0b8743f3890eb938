import { DAY_MS } from "@/utils/durations";
import type { TimeInterval } from "@/utils/timeInterval";

import { getHarmonicModel } from "./getHarmonicModel";
import type { TideExtreme } from "./TideExtreme";
import { applyOffsets } from "./tideOffsets";
import type { TideStation } from "./TideStation";

/** Adjacent turning points that differ by less than this are a stand of the tide, not a high and a low. */
const MIN_REFERENCE_RANGE_M = 0.005;

/** Returns how far `extreme` is above `other` if it is a high, or below `other` if it is a low. */
function getProminenceM(extreme: TideExtreme, other: TideExtreme): number {
  return extreme.kind === "high" ? extreme.heightM - other.heightM : other.heightM - extreme.heightM;
}

/**
 * Removes adjacent pairs that are out of time order or whose range is at most `minRangeM`. Keeping the more prominent of
 * two extremes of one kind equals removing the smallest pair first. The first and last results depend on extremes
 * outside `extremes`, so they are removed too.
 */
function removeInsignificantPairs(extremes: readonly TideExtreme[], minRangeM: number): TideExtreme[] {
  const keptExtremes: TideExtreme[] = [];
  for (const extreme of extremes) {
    const lastIndex = keptExtremes.length - 1;
    const previous = keptExtremes[lastIndex];
    if (previous === undefined) {
      keptExtremes.push(extreme);
    } else if (extreme.kind === previous.kind) {
      if (getProminenceM(extreme, previous) > 0) keptExtremes[lastIndex] = extreme;
    } else if (extreme.timeMs > previous.timeMs && getProminenceM(extreme, previous) > minRangeM) {
      keptExtremes.push(extreme);
    }
  }
  return keptExtremes.slice(1, -1);
}

function searchExtremes(station: TideStation, searchInterval: TimeInterval): TideExtreme[] {
  const { offsets } = station;
  const turningPoints = getHarmonicModel(station).listTurningPoints(searchInterval);
  const referenceExtremes = removeInsignificantPairs(turningPoints, MIN_REFERENCE_RANGE_M);
  if (offsets === null) return referenceExtremes;
  // Highs and lows have different offsets, which can put a low above or after the next high.
  const subordinateExtremes = referenceExtremes.map((extreme) => applyOffsets(extreme, offsets));
  return removeInsignificantPairs(subordinateExtremes, 0);
}

/** Returns consecutive extremes: all of those in the interval, at least one before it and at least one after it. */
export function listEnclosingExtremes(station: TideStation, { startMs, endMs }: TimeInterval): TideExtreme[] {
  if (!Number.isFinite(startMs) || !Number.isFinite(endMs) || startMs > endMs) {
    throw new RangeError(`startMs and endMs must be finite and in order, received ${startMs} and ${endMs}`);
  }
  // One day of padding is enough except where the tide is diurnal.
  for (let paddingMs = DAY_MS; ; paddingMs += DAY_MS) {
    const extremes = searchExtremes(station, { startMs: startMs - paddingMs, endMs: endMs + paddingMs });
    if (extremes.some(({ timeMs }) => timeMs < startMs) && extremes.some(({ timeMs }) => timeMs > endMs)) {
      return extremes;
    }
  }
}

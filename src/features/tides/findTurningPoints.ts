import { DAY_MS, MINUTE_MS, SECOND_MS } from "@/utils/durations";

import { type HarmonicTerm, sampleSlopes, sumHarmonicTerms } from "./harmonicTerms";
import type { TideExtreme } from "./TideExtreme";

const GRID_STEP_MS = 30 * MINUTE_MS;
const STEPS_PER_DAY = DAY_MS / GRID_STEP_MS;
/** Newton's method converges quadratically, so the error after a step this small is far smaller than the step. */
const STEP_TOLERANCE_MS = MINUTE_MS;
const HEIGHT_STEPS_PER_M = 10_000;

/**
 * Returns the zero of the slope in the grid step from `startMs`, by Newton's method with bisection as the fallback. The
 * result is rounded to 1 s and 0.1 mm, because JavaScript engines differ in the last bit of a sine.
 */
function refineTurningPoint(
  terms: readonly HarmonicTerm[],
  startMs: number,
  startSlope: number,
  endSlope: number,
): TideExtreme {
  const isHigh = startSlope > 0;
  let lowerBoundMs = startMs;
  let upperBoundMs = startMs + GRID_STEP_MS;
  let estimateMs = startMs + (GRID_STEP_MS * startSlope) / (startSlope - endSlope);
  let heightM = NaN;
  let stepMs = Infinity;
  while (Math.abs(stepMs) > STEP_TOLERANCE_MS) {
    const sum = sumHarmonicTerms(terms, estimateMs);
    const isRising = sum.slopeMPerMs > 0;
    if (isRising === isHigh) lowerBoundMs = estimateMs;
    else upperBoundMs = estimateMs;

    const newtonMs = estimateMs - sum.slopeMPerMs / sum.curvatureMPerMs2;
    const isInBracket = newtonMs >= lowerBoundMs && newtonMs <= upperBoundMs;
    stepMs = (isInBracket ? newtonMs : (lowerBoundMs + upperBoundMs) / 2) - estimateMs;
    estimateMs += stepMs;
    heightM = sum.heightM;
  }
  return {
    kind: isHigh ? "high" : "low",
    timeMs: Math.round(estimateMs / SECOND_MS) * SECOND_MS,
    heightM: Math.round(heightM * HEIGHT_STEPS_PER_M) / HEIGHT_STEPS_PER_M,
  };
}

/** Returns the local maxima and minima of the height, however small, in the UTC day that starts at `dayStartMs`. */
export function findTurningPoints(getTerms: (timeMs: number) => HarmonicTerm[], dayStartMs: number): TideExtreme[] {
  const terms = getTerms(dayStartMs);
  const slopes = sampleSlopes(terms, dayStartMs, GRID_STEP_MS, STEPS_PER_DAY);
  // The last sample is the next day's first, so kinds alternate even where the terms change on 1 January.
  const dayEndMs = dayStartMs + DAY_MS;
  slopes.push(...sampleSlopes(getTerms(dayEndMs), dayEndMs, GRID_STEP_MS, 1));

  const turningPoints: TideExtreme[] = [];
  for (let stepIndex = 0; stepIndex < STEPS_PER_DAY; stepIndex += 1) {
    const startSlope = slopes[stepIndex] ?? 0;
    const endSlope = slopes[stepIndex + 1] ?? 0;
    const isRisingAtStart = startSlope > 0;
    const isRisingAtEnd = endSlope > 0;
    if (isRisingAtStart !== isRisingAtEnd) {
      turningPoints.push(refineTurningPoint(terms, dayStartMs + stepIndex * GRID_STEP_MS, startSlope, endSlope));
    }
  }
  return turningPoints;
}

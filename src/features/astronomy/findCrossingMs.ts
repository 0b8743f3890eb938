import type { AltitudeSample, AltitudeSampler } from "./altitude";

/** Newton's method converges quadratically, so the error after a step this small is far smaller than the step. */
const STEP_TOLERANCE_MS = 2000;

/**
 * Returns the instant at which the altitude equals `targetSinAltitude`, between two consecutive extrema that lie on
 * opposite sides of it. Uses Newton's method, and bisection for a step that would leave the bracket.
 */
export function findCrossingMs(
  sampleAltitude: AltitudeSampler,
  targetSinAltitude: number,
  startExtremum: AltitudeSample,
  endExtremum: AltitudeSample,
): number {
  const isRising = endExtremum.sinAltitude > startExtremum.sinAltitude;
  let lowerBoundMs = startExtremum.timestampMs;
  let upperBoundMs = endExtremum.timestampMs;

  // The first estimate models the altitude between the extrema as half a cosine wave.
  const midpoint = (startExtremum.sinAltitude + endExtremum.sinAltitude) / 2;
  const cosPhase = (targetSinAltitude - midpoint) / (startExtremum.sinAltitude - midpoint);
  let estimateMs = lowerBoundMs + ((upperBoundMs - lowerBoundMs) * Math.acos(cosPhase)) / Math.PI;

  let stepMs = Infinity;
  while (Math.abs(stepMs) > STEP_TOLERANCE_MS) {
    const { sinAltitude, sinAltitudePerMs } = sampleAltitude(estimateMs);
    const isAboveTarget = sinAltitude > targetSinAltitude;
    if (isAboveTarget === isRising) upperBoundMs = estimateMs;
    else lowerBoundMs = estimateMs;

    const newtonMs = estimateMs + (targetSinAltitude - sinAltitude) / sinAltitudePerMs;
    const isInBracket = newtonMs >= lowerBoundMs && newtonMs <= upperBoundMs;
    stepMs = (isInBracket ? newtonMs : (lowerBoundMs + upperBoundMs) / 2) - estimateMs;
    estimateMs += stepMs;
  }
  return estimateMs;
}

import { computeMoonPosition } from "./computeMoonPosition";
import { computeSunPosition } from "./computeSunPosition";
import { type Body, convertToEquatorial, type EclipticPosition, type EquatorialPosition } from "./coordinates";
import { memoizeByIndex } from "./memoizeByIndex";
import { DAY_MS, getDynamicalCenturies } from "./timeScales";

type BodyState = EquatorialPosition & { hourAngleRadPerMs: number; declinationRadPerMs: number };
type Ephemeris = (timestampMs: number) => BodyState;

/** The coefficients of c0 + c1 x + c2 x² + c3 x³. */
type Cubic = { c0: number; c1: number; c2: number; c3: number };

/** Returns the cubic that takes the four values at x = -1, 0, 1 and 2 (Lagrange's formula, chapter 3). */
function fitCubic(before: number, start: number, end: number, after: number): Cubic {
  const c2 = (before + end) / 2 - start;
  const c3 = (after - before) / 6 + (start - end) / 2;
  return { c0: start, c1: end - start - c2 - c3, c2, c3 };
}

function evaluateCubic(cubic: Cubic, x: number): number {
  return cubic.c0 + x * (cubic.c1 + x * (cubic.c2 + x * cubic.c3));
}

function evaluateDerivative(cubic: Cubic, x: number): number {
  return cubic.c1 + x * (2 * cubic.c2 + 3 * x * cubic.c3);
}

/**
 * Evaluates the series only at multiples of `nodeSpacingMs`, and interpolates between those nodes. The nodes are fixed,
 * so the state at an instant does not depend on the date or time zone for which it is requested.
 */
function createEphemeris(computePosition: (centuries: number) => EclipticPosition, nodeSpacingMs: number): Ephemeris {
  const getNode = memoizeByIndex((nodeIndex) => {
    const timestampMs = nodeIndex * nodeSpacingMs;
    return convertToEquatorial(computePosition(getDynamicalCenturies(timestampMs)), timestampMs);
  });

  const getSegment = memoizeByIndex((nodeIndex) => {
    const before = getNode(nodeIndex - 1);
    const start = getNode(nodeIndex);
    const end = getNode(nodeIndex + 1);
    const after = getNode(nodeIndex + 2);
    const fitField = (field: keyof EquatorialPosition): Cubic =>
      fitCubic(before[field], start[field], end[field], after[field]);
    return {
      hourAngle: fitField("greenwichHourAngleRad"),
      declination: fitField("declinationRad"),
      parallax: fitField("parallaxRad"),
    };
  });

  return (timestampMs) => {
    const nodeIndex = Math.floor(timestampMs / nodeSpacingMs);
    const fraction = timestampMs / nodeSpacingMs - nodeIndex;
    const { hourAngle, declination, parallax } = getSegment(nodeIndex);
    return {
      greenwichHourAngleRad: evaluateCubic(hourAngle, fraction),
      declinationRad: evaluateCubic(declination, fraction),
      parallaxRad: evaluateCubic(parallax, fraction),
      hourAngleRadPerMs: evaluateDerivative(hourAngle, fraction) / nodeSpacingMs,
      declinationRadPerMs: evaluateDerivative(declination, fraction) / nodeSpacingMs,
    };
  };
}

export const EPHEMERIDES: Record<Body, Ephemeris> = {
  sun: createEphemeris(computeSunPosition, 4 * DAY_MS),
  moon: createEphemeris(computeMoonPosition, DAY_MS / 2),
};

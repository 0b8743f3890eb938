import { RAD_PER_DEG } from "@/features/astronomy/angles";
import { HOUR_MS } from "@/utils/durations";

import { countPhasors, decodePhasor } from "./data/phasorEncoding";
import { FIRST_TABLE_YEAR, LAST_TABLE_YEAR, loadHarmonicTable } from "./data/tideTables";
import type { TideStation } from "./TideStation";

// Hermes would otherwise look up the global `Math` on every call in the loops below.
const { cos, sin } = Math;

/** Adds `amplitudeM * cos(speedRadPerMs * timeMs + phaseRad)` to the height at the Unix time `timeMs`. */
export type HarmonicTerm = { amplitudeM: number; speedRadPerMs: number; phaseRad: number };

/** The height above chart datum, with its first and second derivatives. */
type HarmonicSum = { heightM: number; slopeMPerMs: number; curvatureMPerMs2: number };

/** Returns the terms `f H cos(speed t + V0 + u - phase lag)` of `station`, or of its reference, for a UTC year. */
export function buildHarmonicTerms(station: TideStation, year: number): HarmonicTerm[] {
  if (!(year >= FIRST_TABLE_YEAR && year <= LAST_TABLE_YEAR)) {
    throw new RangeError(`year must be between ${FIRST_TABLE_YEAR} and ${LAST_TABLE_YEAR}, received ${year}`);
  }
  const { constituentsBySource, stationPhasors } = loadHarmonicTable();
  const encodedConstants = stationPhasors[station.harmonicsIndex] ?? "";
  const yearStartMs = Date.UTC(year, 0, 1);
  return constituentsBySource[station.source]
    .slice(0, countPhasors(encodedConstants))
    .map(({ speedDegPerHour, yearPhasors }, constituentIndex) => {
      const constant = decodePhasor(encodedConstants, constituentIndex);
      const equilibrium = decodePhasor(yearPhasors, year - FIRST_TABLE_YEAR);
      const speedRadPerMs = (speedDegPerHour * RAD_PER_DEG) / HOUR_MS;
      return {
        amplitudeM: equilibrium.magnitude * constant.magnitude,
        speedRadPerMs,
        phaseRad: (equilibrium.angleDeg - constant.angleDeg) * RAD_PER_DEG - speedRadPerMs * yearStartMs,
      };
    })
    .filter(({ amplitudeM }) => amplitudeM > 0);
}

export function sumHeightsM(terms: readonly HarmonicTerm[], timeMs: number): number {
  let heightM = 0;
  for (const { amplitudeM, speedRadPerMs, phaseRad } of terms) {
    heightM += amplitudeM * cos(speedRadPerMs * timeMs + phaseRad);
  }
  return heightM;
}

export function sumHarmonicTerms(terms: readonly HarmonicTerm[], timeMs: number): HarmonicSum {
  let heightM = 0;
  let slopeMPerMs = 0;
  let curvatureMPerMs2 = 0;
  for (const { amplitudeM, speedRadPerMs, phaseRad } of terms) {
    const angleRad = speedRadPerMs * timeMs + phaseRad;
    const termHeightM = amplitudeM * cos(angleRad);
    heightM += termHeightM;
    slopeMPerMs -= amplitudeM * speedRadPerMs * sin(angleRad);
    curvatureMPerMs2 -= termHeightM * speedRadPerMs * speedRadPerMs;
  }
  return { heightM, slopeMPerMs, curvatureMPerMs2 };
}

/**
 * Returns the slope, in metres per millisecond, at `sampleCount` instants `stepMs` apart. The identity
 * `sin(x + d) = 2 cos(d) sin(x) - sin(x - d)` replaces the sine call of each sample with one multiplication.
 */
export function sampleSlopes(
  terms: readonly HarmonicTerm[],
  startMs: number,
  stepMs: number,
  sampleCount: number,
): number[] {
  const slopes = new Array<number>(sampleCount).fill(0);
  for (const { amplitudeM, speedRadPerMs, phaseRad } of terms) {
    const startAngleRad = speedRadPerMs * startMs + phaseRad;
    const stepRad = speedRadPerMs * stepMs;
    const recurrenceFactor = 2 * cos(stepRad);
    let previousSlope = -amplitudeM * speedRadPerMs * sin(startAngleRad - stepRad);
    let slope = -amplitudeM * speedRadPerMs * sin(startAngleRad);
    for (let sampleIndex = 0; sampleIndex < sampleCount; sampleIndex += 1) {
      slopes[sampleIndex] = (slopes[sampleIndex] ?? 0) + slope;
      const nextSlope = recurrenceFactor * slope - previousSlope;
      previousSlope = slope;
      slope = nextSlope;
    }
  }
  return slopes;
}

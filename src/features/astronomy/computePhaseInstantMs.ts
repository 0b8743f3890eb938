import { RAD_PER_DEG } from "./angles";
import { DAY_MS, getDeltaTMs, J2000_MS } from "./timeScales";

/** The mean new moon of 2000-01-06, which has quarter index 0. */
export const EPOCH_NEW_MOON_MS = J2000_MS + 5.09766 * DAY_MS;
export const MEAN_QUARTER_MS = (29.530588861 / 4) * DAY_MS;

type PeriodicRow = [number, number, number, number, number, number];

/** Each row holds the multiples of M, M' and F, then the amplitude in days at new moon, full moon and the quarters. */
const PERIODIC_ROWS: PeriodicRow[] = [
  [0, 1, 0, -0.4072, -0.40614, -0.62801],
  [1, 0, 0, 0.17241, 0.17302, 0.17172],
  [0, 2, 0, 0.01608, 0.01614, 0.00862],
  [0, 0, 2, 0.01039, 0.01043, 0.00804],
  [-1, 1, 0, 0.00739, 0.00734, 0.00454],
  [1, 1, 0, -0.00514, -0.00515, -0.01183],
  [2, 0, 0, 0.00208, 0.00209, 0.00204],
  [0, 1, -2, -0.00111, -0.00111, -0.0018],
  [0, 1, 2, -0.00057, -0.00057, -0.0007],
  [1, 2, 0, 0.00056, 0.00056, 0.00027],
  [0, 3, 0, -0.00042, -0.00042, -0.0004],
  [1, 0, 2, 0.00042, 0.00042, 0.00032],
  [1, 0, -2, 0.00038, 0.00038, 0.00032],
  [-1, 2, 0, -0.00024, -0.00024, -0.00034],
  [2, 1, 0, -0.00007, -0.00007, -0.00028],
];
const PERIODIC_TERMS = PERIODIC_ROWS.map(([sunAnomaly, moonAnomaly, latitudeArgument, newMoon, fullMoon, quarter]) => ({
  sunAnomaly,
  moonAnomaly,
  latitudeArgument,
  amplitudeDays: { newMoon, firstQuarter: quarter, fullMoon, lastQuarter: quarter },
}));

/** The planetary terms that exceed 5 s. */
const PLANETARY_TERMS = [
  { amplitudeDays: 0.000325, phaseDeg: 299.77, degPerLunation: 0.107408 },
  { amplitudeDays: 0.000165, phaseDeg: 251.88, degPerLunation: 0.016321 },
  { amplitudeDays: 0.000164, phaseDeg: 251.83, degPerLunation: 26.651886 },
  { amplitudeDays: 0.000126, phaseDeg: 349.42, degPerLunation: 36.412478 },
  { amplitudeDays: 0.00011, phaseDeg: 84.66, degPerLunation: 18.206239 },
  { amplitudeDays: 0.000062, phaseDeg: 141.74, degPerLunation: 53.303771 },
  { amplitudeDays: 0.00006, phaseDeg: 207.14, degPerLunation: 2.453732 },
];

export type PrincipalPhase = "newMoon" | "firstQuarter" | "fullMoon" | "lastQuarter";

/** `quarterIndex` counts principal phases from `EPOCH_NEW_MOON_MS`, and is negative before it. */
export function getPrincipalPhase(quarterIndex: number): PrincipalPhase {
  const quarterOfLunation = quarterIndex - 4 * Math.floor(quarterIndex / 4);
  if (quarterOfLunation === 0) return "newMoon";
  if (quarterOfLunation === 1) return "firstQuarter";
  return quarterOfLunation === 2 ? "fullMoon" : "lastQuarter";
}

/** Returns the instant of the principal phase with `quarterIndex` (chapter 49). */
export function computePhaseInstantMs(quarterIndex: number): number {
  const phase = getPrincipalPhase(quarterIndex);
  const lunations = quarterIndex / 4;
  const centuries = lunations / 1236.85;
  const centuriesSquared = centuries * centuries;
  const sunAnomalyRad = (2.5534 + 29.1053567 * lunations) * RAD_PER_DEG;
  const moonAnomalyRad = (201.5643 + 385.81693528 * lunations + 0.0107582 * centuriesSquared) * RAD_PER_DEG;
  const latitudeArgumentRad = (160.7108 + 390.67050284 * lunations - 0.0016118 * centuriesSquared) * RAD_PER_DEG;
  const ascendingNodeRad = (124.7746 - 1.56375588 * lunations) * RAD_PER_DEG;
  const eccentricityFactor = 1 - 0.002516 * centuries;

  let correctionDays = 0.00015437 * centuriesSquared - 0.00017 * Math.sin(ascendingNodeRad);
  for (const term of PERIODIC_TERMS) {
    const angleRad =
      term.sunAnomaly * sunAnomalyRad + term.moonAnomaly * moonAnomalyRad + term.latitudeArgument * latitudeArgumentRad;
    correctionDays += term.amplitudeDays[phase] * (term.sunAnomaly === 0 ? 1 : eccentricityFactor) * Math.sin(angleRad);
  }
  for (const term of PLANETARY_TERMS) {
    correctionDays += term.amplitudeDays * Math.sin((term.phaseDeg + term.degPerLunation * lunations) * RAD_PER_DEG);
  }
  const quarterCorrectionDays = 0.00306 - 0.00038 * Math.cos(sunAnomalyRad) + 0.00026 * Math.cos(moonAnomalyRad);
  if (phase === "firstQuarter") correctionDays += quarterCorrectionDays;
  if (phase === "lastQuarter") correctionDays -= quarterCorrectionDays;

  const dynamicalTimeMs = EPOCH_NEW_MOON_MS + quarterIndex * MEAN_QUARTER_MS + correctionDays * DAY_MS;
  return Math.round(dynamicalTimeMs - getDeltaTMs(dynamicalTimeMs));
}

import { RAD_PER_ARCSEC } from "./angles";
import type { EclipticPosition } from "./coordinates";

type TermRow = [amplitude: number, phaseRad: number, radPerMillennium: number];
type Term = { amplitude: number; phaseRad: number; radPerMillennium: number };

function createTerms(rows: TermRow[]): Term[] {
  return rows.map(([amplitude, phaseRad, radPerMillennium]) => ({ amplitude, phaseRad, radPerMillennium }));
}

// The terms of the Earth's VSOP87 longitude that reach 0.4" between 1900 and 2100 (appendix III), in 1e-8 rad.
const CONSTANT_TERMS = createTerms([
  [175347046, 0, 0],
  [3341656, 4.6692568, 6283.07585],
  [34894, 4.6261, 12566.1517],
  [3497, 2.7441, 5753.3849],
  [3418, 2.8289, 3.5231],
  [3136, 3.6277, 77713.7715],
  [2676, 4.4181, 7860.4194],
  [2343, 6.1352, 3930.2097],
  [1324, 0.7425, 11506.7698],
  [1273, 2.0371, 529.691],
  [1199, 1.1096, 1577.3435],
  [990, 5.233, 5884.927],
  [902, 2.045, 26.298],
  [857, 3.508, 398.149],
  [780, 1.179, 5223.694],
  [753, 2.533, 5507.553],
  [505, 4.583, 18849.228],
  [492, 4.205, 775.523],
  [357, 2.92, 0.067],
  [317, 5.849, 11790.629],
  [284, 1.899, 796.298],
  [271, 0.315, 10977.079],
  [243, 0.345, 5486.778],
  [206, 4.806, 2544.314],
  [205, 1.869, 5573.143],
  [202, 2.458, 6069.777],
]);
const LINEAR_TERMS = createTerms([
  [628331966747, 0, 0],
  [206059, 2.678235, 6283.07585],
  [4303, 2.6351, 12566.1517],
]);
const QUADRATIC_AMPLITUDE = 52919;

const KM_PER_AU = 149_597_870.7;
const ABERRATION_AT_1_AU_RAD = 20.4898 * RAD_PER_ARCSEC;

function sumTerms(terms: Term[], millennia: number): number {
  let sum = 0;
  for (const term of terms) sum += term.amplitude * Math.cos(term.phaseRad + term.radPerMillennium * millennia);
  return sum;
}

/** Returns the position of the sun, with aberration, at `centuries` of dynamical time since J2000.0 (chapter 25). */
export function computeSunPosition(centuries: number): EclipticPosition {
  const millennia = centuries / 10;
  const linearSum = sumTerms(LINEAR_TERMS, millennia) + QUADRATIC_AMPLITUDE * millennia;
  const earthLongitudeRad = 1e-8 * (sumTerms(CONSTANT_TERMS, millennia) + linearSum * millennia);
  const distanceAu = 1.00014 + 0.016707 * Math.cos(3.0984635 + 6283.07585 * millennia);
  return {
    longitudeRad: earthLongitudeRad + Math.PI - ABERRATION_AT_1_AU_RAD / distanceAu,
    latitudeRad: 0,
    distanceKm: distanceAu * KM_PER_AU,
  };
}

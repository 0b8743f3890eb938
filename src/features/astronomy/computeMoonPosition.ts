import { RAD_PER_DEG } from "./angles";
import type { EclipticPosition } from "./coordinates";
import { DISTANCE_TERMS, LATITUDE_TERMS, LONGITUDE_TERMS, type MoonTerm } from "./moonTerms";

const MEAN_DISTANCE_KM = 385_000.56;

/** Returns the position of the moon at `centuries` of dynamical time since J2000.0 (chapter 47). */
export function computeMoonPosition(centuries: number): EclipticPosition {
  function evaluateAngleRad(constantDeg: number, linearDeg: number, quadraticDeg: number): number {
    return (constantDeg + centuries * (linearDeg + centuries * quadraticDeg)) * RAD_PER_DEG;
  }

  const meanLongitudeRad = evaluateAngleRad(218.3164477, 481267.88123421, -0.0015786);
  const elongationRad = evaluateAngleRad(297.8501921, 445267.1114034, -0.0018819);
  const sunAnomalyRad = evaluateAngleRad(357.5291092, 35999.0502909, -0.0001536);
  const moonAnomalyRad = evaluateAngleRad(134.9633964, 477198.8675055, 0.0087414);
  const latitudeArgumentRad = evaluateAngleRad(93.272095, 483202.0175233, -0.0036539);
  const venusArgumentRad = evaluateAngleRad(119.75, 131.849, 0);
  const jupiterArgumentRad = evaluateAngleRad(53.09, 479264.29, 0);
  const eccentricityFactor = 1 - 0.002516 * centuries;

  function sumTerms(terms: MoonTerm[], evaluateSinusoid: (angleRad: number) => number): number {
    let sum = 0;
    for (const term of terms) {
      const angleRad =
        term.elongation * elongationRad +
        term.sunAnomaly * sunAnomalyRad +
        term.moonAnomaly * moonAnomalyRad +
        term.latitudeArgument * latitudeArgumentRad;
      // The terms in 2M take the factor squared, which differs from this by less than 0.1".
      sum += term.amplitude * (term.sunAnomaly === 0 ? 1 : eccentricityFactor) * evaluateSinusoid(angleRad);
    }
    return sum;
  }

  const longitudeSum =
    sumTerms(LONGITUDE_TERMS, Math.sin) +
    3958 * Math.sin(venusArgumentRad) +
    1962 * Math.sin(meanLongitudeRad - latitudeArgumentRad) +
    318 * Math.sin(jupiterArgumentRad);
  const latitudeSum =
    sumTerms(LATITUDE_TERMS, Math.sin) -
    2235 * Math.sin(meanLongitudeRad) +
    382 * Math.sin(evaluateAngleRad(313.45, 481266.484, 0)) +
    350 * Math.sin(venusArgumentRad) * Math.cos(latitudeArgumentRad) +
    127 * Math.sin(meanLongitudeRad - moonAnomalyRad) -
    115 * Math.sin(meanLongitudeRad + moonAnomalyRad);

  return {
    longitudeRad: meanLongitudeRad + 1e-6 * longitudeSum * RAD_PER_DEG,
    latitudeRad: 1e-6 * latitudeSum * RAD_PER_DEG,
    distanceKm: MEAN_DISTANCE_KM + sumTerms(DISTANCE_TERMS, Math.cos) / 1000,
  };
}

import { RAD_PER_DEG } from "./angles";
import type { Body, Observer } from "./coordinates";
import { EPHEMERIDES } from "./ephemeris";
import { DAY_MS, J2000_MS } from "./timeScales";

/** A meridian transit, and the maximum (upper transit) or minimum (lower transit) of altitude next to it. */
type Culmination = { isUpper: boolean; transitMs: number; extremumMs: number };

/** Mean sidereal time minus mean longitude, within 13 degrees of the true Greenwich hour angle. */
const MEAN_HOUR_ANGLES: Record<Body, { epochRad: number; radPerMs: number }> = {
  sun: { epochRad: 0, radPerMs: (360 * RAD_PER_DEG) / DAY_MS },
  moon: { epochRad: 62.144 * RAD_PER_DEG, radPerMs: (347.809251 * RAD_PER_DEG) / DAY_MS },
};

/**
 * Within about 1 degree of a pole the altitude can be monotonic for days, and the formula for the offset of an
 * extremum has no solution. A limit below 1 keeps consecutive values of `extremumMs` in order there.
 */
const MAX_SIN_EXTREMUM_OFFSET = 0.99;

/** Returns the culmination at which the continuous local hour angle equals `halfTurnIndex` times pi. */
function findCulmination(body: Body, { lat, lon }: Observer, halfTurnIndex: number): Culmination {
  const getState = EPHEMERIDES[body];
  const isUpper = halfTurnIndex % 2 === 0;
  const targetRad = halfTurnIndex * Math.PI - lon * RAD_PER_DEG;

  // The hour angle is so nearly linear that one Newton step from the mean transit leaves a fraction of a second.
  const { epochRad, radPerMs } = MEAN_HOUR_ANGLES[body];
  const meanTransitMs = J2000_MS + (targetRad - epochRad) / radPerMs;
  const state = getState(meanTransitMs);
  const transitMs = meanTransitMs + (targetRad - state.greenwichHourAngleRad) / state.hourAngleRadPerMs;

  // A changing declination moves the extremum off the meridian, to where the derivative of formula 13.6 is zero.
  const sinOffset =
    (state.declinationRadPerMs / state.hourAngleRadPerMs) *
    ((isUpper ? 1 : -1) * Math.tan(lat * RAD_PER_DEG) - Math.tan(state.declinationRad));
  const offsetRad = Math.asin(Math.max(-MAX_SIN_EXTREMUM_OFFSET, Math.min(MAX_SIN_EXTREMUM_OFFSET, sinOffset)));
  return { isUpper, transitMs, extremumMs: transitMs + offsetRad / state.hourAngleRadPerMs };
}

/** Returns consecutive culminations whose transits and extrema both enclose `startMs` to `endMs`. */
export function findCulminations(body: Body, observer: Observer, startMs: number, endMs: number): Culmination[] {
  const startHourAngleRad = EPHEMERIDES[body](startMs).greenwichHourAngleRad + observer.lon * RAD_PER_DEG;
  let halfTurnIndex = Math.floor(startHourAngleRad / Math.PI);
  let culmination = findCulmination(body, observer, halfTurnIndex);
  const culminations = [culmination];
  if (culmination.extremumMs > startMs) culminations.unshift(findCulmination(body, observer, halfTurnIndex - 1));
  while (culmination.transitMs < endMs || culmination.extremumMs < endMs) {
    halfTurnIndex += 1;
    culmination = findCulmination(body, observer, halfTurnIndex);
    culminations.push(culmination);
  }
  return culminations;
}

import { RAD_PER_ARCMIN, RAD_PER_DEG } from "./angles";
import type { Body, Observer } from "./coordinates";
import { EPHEMERIDES } from "./ephemeris";

/** The sine of the altitude that defines rise and set: that of the sun's centre, or of the moon's upper limb. */
export type AltitudeSample = { timestampMs: number; sinAltitude: number; sinAltitudePerMs: number };
export type AltitudeSampler = (timestampMs: number) => AltitudeSample;

/** Both include 34' of refraction. The sun's adds its 16' semidiameter (chapter 15). */
export const HORIZON_SIN_ALTITUDES: Record<Body, number> = {
  sun: Math.sin(-50 * RAD_PER_ARCMIN),
  moon: Math.sin(-34 * RAD_PER_ARCMIN),
};
export const CIVIL_TWILIGHT_SIN_ALTITUDE = Math.sin(-6 * RAD_PER_DEG);

const EARTH_FLATTENING = 1 / 298.257;
const MOON_TO_EARTH_RADIUS_RATIO = 0.2725;

/** Samples the topocentric altitude without refraction (chapters 13 and 40). It is accurate near the horizon only. */
export function createAltitudeSampler(body: Body, { lat, lon }: Observer): AltitudeSampler {
  const getState = EPHEMERIDES[body];
  const longitudeRad = lon * RAD_PER_DEG;
  const sinLatitude = Math.sin(lat * RAD_PER_DEG);
  const cosLatitude = Math.cos(lat * RAD_PER_DEG);
  // Parallax lowers the body in proportion to the observer's geocentric radius (chapter 11). The moon's semidiameter,
  // which is also proportional to its parallax, raises the upper limb.
  const observerRadiusRatio = 1 - EARTH_FLATTENING * sinLatitude * sinLatitude;
  const parallaxFactor = observerRadiusRatio - (body === "moon" ? MOON_TO_EARTH_RADIUS_RATIO : 0);

  return (timestampMs) => {
    const state = getState(timestampMs);
    const hourAngleRad = state.greenwichHourAngleRad + longitudeRad;
    const cosHourAngle = Math.cos(hourAngleRad);
    const sinDeclination = Math.sin(state.declinationRad);
    const cosDeclination = Math.cos(state.declinationRad);
    const sinGeocentricAltitude = sinLatitude * sinDeclination + cosLatitude * cosDeclination * cosHourAngle;
    return {
      timestampMs,
      sinAltitude: sinGeocentricAltitude - parallaxFactor * state.parallaxRad,
      sinAltitudePerMs:
        state.declinationRadPerMs * (sinLatitude * cosDeclination - cosLatitude * sinDeclination * cosHourAngle) -
        state.hourAngleRadPerMs * cosLatitude * cosDeclination * Math.sin(hourAngleRad),
    };
  };
}

import { createAltitudeSampler, HORIZON_SIN_ALTITUDES } from "./altitude";
import { RAD_PER_DEG } from "./angles";
import type { Body, Observer } from "./coordinates";
import { EPHEMERIDES } from "./ephemeris";

export type HorizontalPosition = {
  /** Clockwise from north, from 0 up to but excluding 360. */
  azimuthDeg: number;
  /** The altitude of the centre without refraction, which is about -0.8 at rise and set. */
  altitudeDeg: number;
  /** True from a rise to the following set. */
  isAboveHorizon: boolean;
};

/** Returns the topocentric position of `body` (chapter 13). */
export function getHorizontalPosition(body: Body, timestampMs: number, observer: Observer): HorizontalPosition {
  const { greenwichHourAngleRad, declinationRad, parallaxRad } = EPHEMERIDES[body](timestampMs);
  const hourAngleRad = greenwichHourAngleRad + observer.lon * RAD_PER_DEG;
  const latitudeRad = observer.lat * RAD_PER_DEG;

  // Components of the vector from the observer to the body, in units of the body's geocentric distance.
  const polar = Math.sin(declinationRad);
  const meridional = Math.cos(declinationRad) * Math.cos(hourAngleRad);
  const east = -Math.cos(declinationRad) * Math.sin(hourAngleRad);
  const north = polar * Math.cos(latitudeRad) - meridional * Math.sin(latitudeRad);
  const up = polar * Math.sin(latitudeRad) + meridional * Math.cos(latitudeRad) - parallaxRad;

  return {
    azimuthDeg: (Math.atan2(east, north) / RAD_PER_DEG + 360) % 360,
    altitudeDeg: Math.atan2(up, Math.hypot(east, north)) / RAD_PER_DEG,
    isAboveHorizon: createAltitudeSampler(body, observer)(timestampMs).sinAltitude > HORIZON_SIN_ALTITUDES[body],
  };
}

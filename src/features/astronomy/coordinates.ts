import { RAD_PER_ARCSEC, RAD_PER_DEG, unwrapAngle } from "./angles";
import { CENTURY_MS, DAY_MS, J2000_MS } from "./timeScales";

export type Body = "sun" | "moon";

/** A point at sea level, in degrees; north and east are positive. */
export type Observer = { lat: number; lon: number };

/** Geocentric, referred to the mean equinox of the date. `longitudeRad` is not reduced to one turn. */
export type EclipticPosition = { longitudeRad: number; latitudeRad: number; distanceKm: number };

/** Geocentric and apparent. `greenwichHourAngleRad` is not reduced to one turn, so it increases continuously. */
export type EquatorialPosition = { greenwichHourAngleRad: number; declinationRad: number; parallaxRad: number };

const EARTH_RADIUS_KM = 6378.14;

/** Applies nutation (chapter 22), rotates to the equator (chapter 13) and applies sidereal time (chapter 12). */
export function convertToEquatorial(position: EclipticPosition, timestampMs: number): EquatorialPosition {
  const days = (timestampMs - J2000_MS) / DAY_MS;
  const centuries = (timestampMs - J2000_MS) / CENTURY_MS;

  const ascendingNodeRad = (125.04452 - 1934.136261 * centuries) * RAD_PER_DEG;
  const sunLongitudeRad = (280.4665 + 36000.7698 * centuries) * RAD_PER_DEG;
  const nutationRad = (-17.2 * Math.sin(ascendingNodeRad) - 1.32 * Math.sin(2 * sunLongitudeRad)) * RAD_PER_ARCSEC;
  const obliquityNutationArcsec = 9.2 * Math.cos(ascendingNodeRad) + 0.57 * Math.cos(2 * sunLongitudeRad);
  const obliquityRad = (84381.448 - 46.815 * centuries + obliquityNutationArcsec) * RAD_PER_ARCSEC;
  const sinObliquity = Math.sin(obliquityRad);
  const cosObliquity = Math.cos(obliquityRad);

  const { latitudeRad, distanceKm } = position;
  const longitudeRad = position.longitudeRad + nutationRad;
  const sinLongitude = Math.sin(longitudeRad);
  const rightAscensionRad = Math.atan2(
    sinLongitude * cosObliquity - Math.tan(latitudeRad) * sinObliquity,
    Math.cos(longitudeRad),
  );
  const sinDeclination = Math.sin(latitudeRad) * cosObliquity + Math.cos(latitudeRad) * sinObliquity * sinLongitude;

  const meanSiderealTimeDeg = 280.46061837 + 360.98564736629 * days + 0.000387933 * centuries * centuries;
  const siderealTimeRad = meanSiderealTimeDeg * RAD_PER_DEG + nutationRad * cosObliquity;

  return {
    greenwichHourAngleRad: siderealTimeRad - unwrapAngle(rightAscensionRad, longitudeRad),
    declinationRad: Math.asin(sinDeclination),
    parallaxRad: EARTH_RADIUS_KM / distanceKm,
  };
}

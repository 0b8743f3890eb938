import { EPHEMERIDES } from "./ephemeris";

/** Returns the illuminated fraction of the moon's disc, from 0 to 1 (chapter 48). */
export function getMoonIllumination(timestampMs: number): number {
  const sun = EPHEMERIDES.sun(timestampMs);
  const moon = EPHEMERIDES.moon(timestampMs);
  const cosElongation =
    Math.sin(sun.declinationRad) * Math.sin(moon.declinationRad) +
    Math.cos(sun.declinationRad) *
      Math.cos(moon.declinationRad) *
      Math.cos(sun.greenwichHourAngleRad - moon.greenwichHourAngleRad);

  // Distances are in units of the distance from the Earth to the sun.
  const moonDistance = sun.parallaxRad / moon.parallaxRad;
  const moonToSunDistance = Math.sqrt(1 + moonDistance * (moonDistance - 2 * cosElongation));
  const cosPhaseAngle = (moonDistance - cosElongation) / moonToSunDistance;
  return (1 + cosPhaseAngle) / 2;
}

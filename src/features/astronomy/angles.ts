export const RAD_PER_DEG = Math.PI / 180;
export const RAD_PER_ARCMIN = RAD_PER_DEG / 60;
export const RAD_PER_ARCSEC = RAD_PER_ARCMIN / 60;
const FULL_TURN_RAD = 2 * Math.PI;

/** Adds whole turns to `angleRad` so that it lies within half a turn of `referenceRad`. */
export function unwrapAngle(angleRad: number, referenceRad: number): number {
  return angleRad + FULL_TURN_RAD * Math.round((referenceRad - angleRad) / FULL_TURN_RAD);
}

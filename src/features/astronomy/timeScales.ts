// Chapter and table numbers in this directory refer to Jean Meeus, Astronomical Algorithms, 2nd edition.

export const DAY_MS = 86_400_000;
/** The epoch J2000.0, 2000-01-01 12:00, as a timestamp. */
export const J2000_MS = 946_728_000_000;
export const CENTURY_MS = 36_525 * DAY_MS;

/** Observed delta T at the start of each decade from 1900 to 2020. */
const DELTA_T_SECONDS_BY_DECADE = [-2.7, 10.4, 21.2, 24.0, 24.3, 29.1, 33.2, 40.2, 50.5, 56.9, 63.8, 66.1, 69.4];
const LAST_DECADE_INDEX = DELTA_T_SECONDS_BY_DECADE.length - 1;
/** The long-term growth of delta T from tidal braking (Morrison and Stephenson, 2004). */
const DELTA_T_SECONDS_PER_DECADE_SQUARED = 0.32;

/** Returns delta T, dynamical time minus universal time (chapter 10). It is extrapolated after 2020. */
export function getDeltaTMs(timestampMs: number): number {
  const decadesSince1900 = Math.max(0, 10 + (10 * (timestampMs - J2000_MS)) / CENTURY_MS);
  const decadeIndex = Math.min(Math.floor(decadesSince1900), LAST_DECADE_INDEX);
  const elapsedDecades = decadesSince1900 - decadeIndex;
  const startSeconds = DELTA_T_SECONDS_BY_DECADE[decadeIndex] ?? NaN;
  const endSeconds = DELTA_T_SECONDS_BY_DECADE[decadeIndex + 1];
  if (endSeconds === undefined) return 1000 * (startSeconds + DELTA_T_SECONDS_PER_DECADE_SQUARED * elapsedDecades ** 2);
  return 1000 * (startSeconds + (endSeconds - startSeconds) * elapsedDecades);
}

/** Returns the Julian centuries of dynamical time since J2000.0, the argument of the position series. */
export function getDynamicalCenturies(timestampMs: number): number {
  return (timestampMs + getDeltaTMs(timestampMs) - J2000_MS) / CENTURY_MS;
}

export type Dms = { degrees: number; minutes: number; seconds: number };

/** Splits an unsigned angle. It is rounded first, so minutes and seconds are always below 60. */
export function convertDegreesToDms(magnitudeDeg: number, secondDecimalCount: number): Dms {
  const unitsPerSecond = 10 ** secondDecimalCount;
  const unitsPerMinute = 60 * unitsPerSecond;
  const unitsPerDegree = 60 * unitsPerMinute;
  const unitCount = Math.round(magnitudeDeg * unitsPerDegree);
  return {
    degrees: Math.floor(unitCount / unitsPerDegree),
    minutes: Math.floor((unitCount % unitsPerDegree) / unitsPerMinute),
    seconds: (unitCount % unitsPerMinute) / unitsPerSecond,
  };
}

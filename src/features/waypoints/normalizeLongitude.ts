/** Returns -180 for 180, which is the same meridian and is outside the range that GPX allows. */
export function normalizeLongitude(lon: number): number {
  return lon === 180 ? -180 : lon;
}

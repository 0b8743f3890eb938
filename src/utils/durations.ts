export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A half-open interval of Unix time: it contains `startMs` and excludes `endMs`. */
export type TimeInterval = { startMs: number; endMs: number };

/** Returns the position of `timestampMs` in `interval`: 0 at its start and 1 at its end. An empty interval gives 0. */
export function getIntervalFraction({ startMs, endMs }: TimeInterval, timestampMs: number): number {
  return startMs === endMs ? 0 : (timestampMs - startMs) / (endMs - startMs);
}

/** A half-open interval of Unix time: it contains `startMs` and excludes `endMs`. */
export type TimeInterval = { startMs: number; endMs: number };

/** Returns the position of `timestampMs` in `interval`: 0 at its start and 1 at its end. An empty interval gives 0. */
export function getIntervalFraction({ startMs, endMs }: TimeInterval, timestampMs: number): number {
  return startMs === endMs ? 0 : (timestampMs - startMs) / (endMs - startMs);
}

/** Returns the time between the facing edges of two intervals, or minus the duration of their overlap. */
export function getGapMs(first: TimeInterval, second: TimeInterval): number {
  return Math.max(first.startMs, second.startMs) - Math.min(first.endMs, second.endMs);
}

export function areOverlapping(first: TimeInterval, second: TimeInterval): boolean {
  return getGapMs(first, second) < 0;
}

export function getOverlapMs(first: TimeInterval, second: TimeInterval): number {
  return Math.max(0, -getGapMs(first, second));
}

export function containsInstant({ startMs, endMs }: TimeInterval, timestampMs: number): boolean {
  return timestampMs >= startMs && timestampMs < endMs;
}

/** Returns the part of `interval` inside `bounds`. If they do not overlap, `endMs` is not after `startMs`. */
export function clipInterval(interval: TimeInterval, bounds: TimeInterval): TimeInterval {
  return { startMs: Math.max(interval.startMs, bounds.startMs), endMs: Math.min(interval.endMs, bounds.endMs) };
}

/** Joins the intervals that overlap or touch, and returns the results in order. */
export function mergeIntervals(intervals: readonly TimeInterval[]): TimeInterval[] {
  const mergedIntervals: TimeInterval[] = [];
  for (const { startMs, endMs } of [...intervals].sort((first, second) => first.startMs - second.startMs)) {
    const previous = mergedIntervals[mergedIntervals.length - 1];
    if (previous !== undefined && startMs <= previous.endMs) previous.endMs = Math.max(previous.endMs, endMs);
    else mergedIntervals.push({ startMs, endMs });
  }
  return mergedIntervals;
}

export function getMidpointMs({ startMs, endMs }: TimeInterval): number {
  return (startMs + endMs) / 2;
}

import { useCallback, useState } from "react";

import { useResumeEffect } from "@/hooks/useResumeEffect";
import { MINUTE_MS } from "@/utils/durations";
import { containsInstant, type TimeInterval } from "@/utils/timeInterval";

const SCRUB_RESOLUTION_MS = 5 * MINUTE_MS;
const STEP_MS = 30 * MINUTE_MS;

/** The functions keep their identity while the cursor moves. */
export type TimelineCursor = {
  cursorMs: number;
  isScrubbed: boolean;
  moveCursor(timestampMs: number): void;
  stepCursor(direction: -1 | 1): void;
  resetCursor(): void;
};

/** Returns the nearest multiple of `SCRUB_RESOLUTION_MS` from the start of `dateInterval` that lies inside it. */
function quantizeTimestamp(timestampMs: number, { startMs, endMs }: TimeInterval): number {
  const offsetMs = Math.round((timestampMs - startMs) / SCRUB_RESOLUTION_MS) * SCRUB_RESOLUTION_MS;
  return Math.min(startMs + Math.max(offsetMs, 0), endMs - SCRUB_RESOLUTION_MS);
}

/** The cursor is at `defaultMs` until it is moved, and returns there on resume and on another date. */
export function useTimelineCursor(dateInterval: TimeInterval, defaultMs: number): TimelineCursor {
  const [scrubbedMs, setScrubbedMs] = useState<number | null>(null);
  const moveCursor = useCallback(
    (timestampMs: number) => setScrubbedMs(quantizeTimestamp(timestampMs, dateInterval)),
    [dateInterval],
  );
  const stepCursor = useCallback(
    (direction: -1 | 1) =>
      setScrubbedMs((previousMs) => quantizeTimestamp((previousMs ?? defaultMs) + direction * STEP_MS, dateInterval)),
    [dateInterval, defaultMs],
  );
  const resetCursor = useCallback(() => setScrubbedMs(null), []);
  useResumeEffect(resetCursor);

  const isScrubbed = scrubbedMs !== null && containsInstant(dateInterval, scrubbedMs);
  if (scrubbedMs !== null && !isScrubbed) setScrubbedMs(null);
  return { cursorMs: isScrubbed ? scrubbedMs : defaultMs, isScrubbed, moveCursor, stepCursor, resetCursor };
}

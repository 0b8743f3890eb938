import { roundToMinute } from "./durations";
import type { TimeInterval } from "./timeInterval";

/** `remainingMs` is the time to the interval's end if it has started, and to its start otherwise. */
export type Countdown = { hasStarted: boolean; remainingMs: number };

/** Rounds the bounds of `interval` to the minute, so that the countdown agrees with the displayed clock times. */
export function getCountdown({ startMs, endMs }: TimeInterval, nowMs: number): Countdown {
  const hasStarted = roundToMinute(startMs) <= nowMs;
  return { hasStarted, remainingMs: roundToMinute(hasStarted ? endMs : startMs) - nowMs };
}

import { MINUTE_MS, type TimeInterval } from "./durations";

/** `remainingMs` is the time to the interval's end if it has started, and to its start otherwise. */
export type Countdown = { hasStarted: boolean; remainingMs: number };

export function roundToMinute(timestampMs: number): number {
  return Math.round(timestampMs / MINUTE_MS) * MINUTE_MS;
}

/** Rounds the bounds of `interval` to the minute, so that the countdown agrees with the displayed clock times. */
export function getCountdown({ startMs, endMs }: TimeInterval, nowMs: number): Countdown {
  const hasStarted = roundToMinute(startMs) <= nowMs;
  return { hasStarted, remainingMs: roundToMinute(hasStarted ? endMs : startMs) - nowMs };
}

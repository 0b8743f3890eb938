import { type Countdown, getCountdown } from "@/utils/countdown";
import { MINUTE_MS } from "@/utils/durations";

import { findCurrentOrNextPeriod, getPeriodInterval } from "./periods";
import type { Period, SolunarLocation } from "./SolunarDay";

export type PeriodCountdown = Countdown & { period: Period };

/** Returns the countdown to the end of the current period or the start of the next, at the start of a minute. */
export function getPeriodCountdown(location: SolunarLocation, minuteStartMs: number): PeriodCountdown | null {
  // A period that ends in the first half of this minute is displayed as having ended.
  const period = findCurrentOrNextPeriod(location, minuteStartMs + MINUTE_MS / 2 - 1);
  return period && { period, ...getCountdown(getPeriodInterval(period), minuteStartMs) };
}

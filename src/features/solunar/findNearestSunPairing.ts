import type { BodyEvent } from "@/features/astronomy/findBodyEvents";

import type { PeriodInterval } from "./periodIntervals";

/** `gapMs` is the time from the sun event to the nearer edge of the period. It is negative inside the period. */
type SunPairing = { period: PeriodInterval; sunEventKind: "sunrise" | "sunset"; gapMs: number };

/** Returns the period and the sunrise or sunset with the smallest gap, or `null` if there is no such pair. */
export function findNearestSunPairing(periods: PeriodInterval[], sunEvents: BodyEvent[]): SunPairing | null {
  let nearestPairing: SunPairing | null = null;
  for (const { kind, timestampMs } of sunEvents) {
    if (kind !== "sunrise" && kind !== "sunset") continue;
    for (const period of periods) {
      const gapMs = Math.max(period.startMs - timestampMs, timestampMs - period.endMs);
      if (nearestPairing === null || gapMs < nearestPairing.gapMs)
        nearestPairing = { period, sunEventKind: kind, gapMs };
    }
  }
  return nearestPairing;
}

import { getPeriodInterval } from "@/features/solunar/periods";
import type { SolunarDay } from "@/features/solunar/SolunarDay";
import { HOUR_MS, MINUTE_MS } from "@/utils/durations";
import { getOverlapMs } from "@/utils/timeInterval";

/** Returns the whole minutes that the periods of `day` spend within an hour of a sunrise or sunset. */
export function getSunOverlapMinutes(day: SolunarDay): number {
  const periods = day.majors.concat(day.minors).map(getPeriodInterval);
  let overlapMs = 0;
  let previousEndMs = -Infinity;
  for (const { kind, time } of day.events) {
    if (kind !== "sunrise" && kind !== "sunset") continue;
    const eventMs = Date.parse(time);
    // Time that is within an hour of two events counts once.
    const sunInterval = { startMs: Math.max(eventMs - HOUR_MS, previousEndMs), endMs: eventMs + HOUR_MS };
    for (const period of periods) overlapMs += getOverlapMs(period, sunInterval);
    previousEndMs = sunInterval.endMs;
  }
  return Math.round(overlapMs / MINUTE_MS);
}

import { areOverlapping, type TimeInterval } from "@/utils/timeInterval";
import { getDateInterval } from "@/utils/timeZone";

import { getLightSpans } from "./getLightSpans";
import type { SolunarDay } from "./SolunarDay";

/** The rule of every "Daylight only" option: true if part of `interval` lies between civil dawn and civil dusk of `day`. */
export function overlapsDaylight(interval: TimeInterval, day: SolunarDay, timeZone: string): boolean {
  const lightSpans = getLightSpans(day, getDateInterval(day.date, timeZone));
  return lightSpans.some((span) => span.level !== "night" && areOverlapping(span, interval));
}

import { addDays, clampDate } from "@/utils/calendarDate";
import type { TimeInterval } from "@/utils/timeInterval";
import { getLocalDate } from "@/utils/timeZone";

import { computeSolunarDay } from "./computeSolunarDay";
import type { Period, SolunarDay, SolunarLocation } from "./SolunarDay";

export function getPeriodInterval({ start, end }: Period): TimeInterval {
  return { startMs: Date.parse(start), endMs: Date.parse(end) };
}

/** Returns the part of `period` that lies inside `dateInterval`. */
export function clipPeriod(period: Period, dateInterval: TimeInterval): TimeInterval {
  const { startMs, endMs } = getPeriodInterval(period);
  return { startMs: Math.max(startMs, dateInterval.startMs), endMs: Math.min(endMs, dateInterval.endMs) };
}

/** Returns the majors and minors of `day` in order of their start. */
export function listPeriods(day: SolunarDay): Period[] {
  return [...day.majors, ...day.minors].sort((first, second) => (first.start < second.start ? -1 : 1));
}

/** Returns the earliest period that ends after `nowMs`, or null at the end of the supported date range. */
export function findCurrentOrNextPeriod(location: SolunarLocation, nowMs: number): Period | null {
  const today = getLocalDate(nowMs, location.timeZone);
  for (const dayOffset of [0, 1]) {
    const day = computeSolunarDay(location, clampDate(addDays(today, dayOffset)));
    const period = listPeriods(day).find(({ end }) => Date.parse(end) > nowMs);
    if (period !== undefined) return period;
  }
  return null;
}

import { addDays, clampDate } from "@/utils/calendarDate";
import { MINUTE_MS } from "@/utils/durations";
import { clipInterval, type TimeInterval } from "@/utils/timeInterval";
import { getDateInterval, getLocalDate } from "@/utils/timeZone";

import { computeSolunarDay } from "./computeSolunarDay";
import type { PeriodInterval } from "./periodIntervals";
import type { Period, SolunarDay, SolunarLocation } from "./SolunarDay";

/** Returns the true instants of `period` as timestamps. */
export function getPeriodInterval({ kind, trigger, start, end, peak }: Period): PeriodInterval {
  return { kind, trigger, startMs: Date.parse(start), endMs: Date.parse(end), peakMs: Date.parse(peak) };
}

/** Returns the unclipped majors and minors of `day` in order of their start. */
export function listPeriods(day: SolunarDay): Period[] {
  return [...day.majors, ...day.minors].sort((first, second) => (first.start < second.start ? -1 : 1));
}

/** Returns the part of `period` inside `bounds`, or null if that is shorter than a minute. */
export function clipPeriod(period: PeriodInterval, bounds: TimeInterval): PeriodInterval | null {
  const { kind, trigger, peakMs } = period;
  const { startMs, endMs } = clipInterval(period, bounds);
  return endMs - startMs < MINUTE_MS ? null : { kind, trigger, startMs, endMs, peakMs };
}

/** Returns the periods of `day` as every list shows them: clipped to the date, in order of their start. */
export function listClippedPeriods(day: SolunarDay, timeZone: string): PeriodInterval[] {
  const dateInterval = getDateInterval(day.date, timeZone);
  return listPeriods(day)
    .map((period) => clipPeriod(getPeriodInterval(period), dateInterval))
    .filter((period) => period !== null);
}

/** Returns the major in progress at the UTC ISO `time`, or else the first of the ordered `periods` to end after it. */
export function findCountdownPeriod(periods: Period[], time: string): Period | null {
  const remainingPeriods = periods.filter(({ end }) => end > time);
  return remainingPeriods.find(({ kind, start }) => kind === "major" && start <= time) ?? remainingPeriods[0] ?? null;
}

/** Returns the period of the countdown at `nowMs`, or null at the end of the supported date range. */
export function findCurrentOrNextPeriod(location: SolunarLocation, nowMs: number): Period | null {
  const today = getLocalDate(nowMs, location.timeZone);
  for (const dayOffset of [0, 1]) {
    const day = computeSolunarDay(location, clampDate(addDays(today, dayOffset)));
    const period = findCountdownPeriod(listPeriods(day), new Date(nowMs).toISOString());
    if (period !== null) return period;
  }
  return null;
}

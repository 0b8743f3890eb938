import type { Location } from "@/features/locations/Location";
import { selectRecommendedPeriod } from "@/features/solunar/findRecommendedPeriod";
import type { PeriodInterval } from "@/features/solunar/periodIntervals";
import { clipPeriod, getPeriodInterval, listPeriods } from "@/features/solunar/periods";
import type { SolunarDay, SolunarLocation } from "@/features/solunar/SolunarDay";
import { clipInterval } from "@/utils/timeInterval";
import { getDateInterval } from "@/utils/timeZone";

import { computeShootingWindow } from "./shootingWindow";

/**
 * Returns the "Top period" of the screens, clipped to the date. If the date has a shooting window, the period is
 * selected among those that overlap it, and is clipped to it.
 */
export function findTopPeriod(
  location: SolunarLocation & Pick<Location, "shootingHours">,
  day: SolunarDay,
): PeriodInterval | null {
  const dateInterval = getDateInterval(day.date, location.timeZone);
  const shootingWindow = location.shootingHours && computeShootingWindow(location, day.date, location.shootingHours);
  if (!shootingWindow?.ok) {
    return day.recommendedPeriod && clipPeriod(getPeriodInterval(day.recommendedPeriod), dateInterval);
  }

  const bounds = clipInterval(shootingWindow, dateInterval);
  const candidates = listPeriods(day)
    .map(getPeriodInterval)
    .filter((period) => clipPeriod(period, bounds) !== null);
  const events = day.events.map(({ kind, time }) => ({ kind, timestampMs: Date.parse(time) }));
  const period = selectRecommendedPeriod(candidates, events);
  return period && clipPeriod(period, bounds);
}

import { computeShootingWindow } from "@/features/hunting/shootingWindow";
import { listConditionSpans } from "@/features/weather/forecast/getConditionsAt";
import { addDays } from "@/utils/calendarDate";
import type { TimeInterval } from "@/utils/timeInterval";
import { getLocalDate } from "@/utils/timeZone";

import type { WindowConflict, WindowLocation } from "./BestWindow";
import type { BestWindowsQuery } from "./findBestWindows";
import { findConflict } from "./rateCandidate";
import { getWeatherIntervals, listPreferredTideIntervals } from "./windowFactors";

export type CurrentConflict = WindowConflict | "outsideShootingHours";

/** Shooting hours can cross midnight at either end, so those of the adjacent dates count too. */
function isOutsideShootingHours(location: WindowLocation, { startMs, endMs }: TimeInterval): boolean {
  const { shootingHours, timeZone } = location;
  if (shootingHours === undefined) return false;
  const date = getLocalDate(startMs, timeZone);
  return [-1, 0, 1]
    .map((dayOffset) => computeShootingWindow(location, addDays(date, dayOffset), shootingHours))
    .every((shootingWindow) => !shootingWindow.ok || startMs < shootingWindow.startMs || endMs > shootingWindow.endMs);
}

/** Checks an earlier result of `findBestWindows` against a forecast and options that can have changed since. */
export function findCurrentConflict(
  location: WindowLocation,
  interval: TimeInterval,
  { snapshot, nowMs, maxWindKph }: BestWindowsQuery,
): CurrentConflict | null {
  if (isOutsideShootingHours(location, interval)) return "outsideShootingHours";
  return findConflict(interval, {
    weather: getWeatherIntervals(location, listConditionSpans(snapshot, interval, nowMs), maxWindKph),
    preferredTide: listPreferredTideIntervals(location, interval),
  });
}

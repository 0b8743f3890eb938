import type { ShootingHours } from "@/features/locations/Location";
import type { CalendarDate } from "@/utils/calendarDate";
import { formatRangeEnds, formatTime, type TimeFormat } from "@/utils/formatTime";
import { getLocalDate } from "@/utils/timeZone";

import type { ShootingWindow } from "./shootingWindow";

const ERROR_MESSAGES = { noSunrise: "No sunrise on this date", noSunset: "No sunset within 24 hours of sunrise" };

/** Returns "7:00 AM–6:51 PM", "2:28 AM–1:17 AM (next day)" or the reason why `date` has no window. */
export function formatShootingWindow(
  shootingWindow: ShootingWindow,
  date: CalendarDate,
  timeFormat: TimeFormat,
  formatEnd = formatTime,
): string {
  if (!shootingWindow.ok) return ERROR_MESSAGES[shootingWindow.errorCode];
  const [startText, endText] = formatRangeEnds(shootingWindow, timeFormat, formatEnd);
  const startSuffix = getLocalDate(shootingWindow.startMs, timeFormat.timeZone) < date ? " (day before)" : "";
  const endSuffix = getLocalDate(shootingWindow.endMs - 1, timeFormat.timeZone) > date ? " (next day)" : "";
  return `${startText}${startSuffix}–${endText}${endSuffix}`;
}

/** Returns "30 min before sunrise to sunset". */
export function formatShootingOffsets({ minutesBeforeSunrise, minutesAfterSunset }: ShootingHours): string {
  const startText = minutesBeforeSunrise === 0 ? "sunrise" : `${minutesBeforeSunrise} min before sunrise`;
  const endText = minutesAfterSunset === 0 ? "sunset" : `${minutesAfterSunset} min after sunset`;
  return `${startText} to ${endText}`;
}

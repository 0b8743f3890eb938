import type { WeatherSnapshot } from "@/features/weather/WeatherSnapshot";
import { floorToMinute } from "@/utils/durations";
import { formatDate } from "@/utils/formatDate";
import { formatAge } from "@/utils/formatDuration";
import { formatTime, type TimeFormat } from "@/utils/formatTime";
import { getLocalDate, getZoneAbbreviation } from "@/utils/timeZone";

/** Rounds down, as the app's clock does, so that a fetch never appears to be in the future. */
function getFetchMinuteMs({ fetchedAt }: WeatherSnapshot): number {
  return floorToMinute(Date.parse(fetchedAt));
}

/** Returns "Updated 4 min ago". */
export function formatSnapshotAge(snapshot: WeatherSnapshot, nowMs: number): string {
  return `Updated ${formatAge(nowMs - getFetchMinuteMs(snapshot))}`;
}

/** Returns "Fetched Sun, Oct 17 at 9:02 AM PDT". */
export function formatFetchTime(snapshot: WeatherSnapshot, timeFormat: TimeFormat): string {
  const fetchedAtMs = getFetchMinuteMs(snapshot);
  const dateText = formatDate(getLocalDate(fetchedAtMs, timeFormat.timeZone), "weekdayMonthDay");
  const zoneText = getZoneAbbreviation(fetchedAtMs, timeFormat.timeZone);
  return `Fetched ${dateText} at ${formatTime(fetchedAtMs, timeFormat)} ${zoneText}`;
}

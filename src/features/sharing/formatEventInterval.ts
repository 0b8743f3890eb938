import { formatDate } from "@/utils/formatDate";
import { formatTime, formatTimeRange, type TimeFormat } from "@/utils/formatTime";
import type { TimeInterval } from "@/utils/timeInterval";
import { getLocalDate } from "@/utils/timeZone";

/** Returns "Oct 17, 1:14–3:14 AM", or "Oct 12, 10:12 PM – Oct 13, 12:12 AM" if `interval` crosses midnight. */
export function formatEventInterval(interval: TimeInterval, timeFormat: TimeFormat): string {
  const { startMs, endMs } = interval;
  const startDateText = formatDate(getLocalDate(startMs, timeFormat.timeZone), "monthDay");
  const endDateText = formatDate(getLocalDate(endMs, timeFormat.timeZone), "monthDay");
  if (startDateText === endDateText) return `${startDateText}, ${formatTimeRange(interval, timeFormat)}`;
  return `${startDateText}, ${formatTime(startMs, timeFormat)} – ${endDateText}, ${formatTime(endMs, timeFormat)}`;
}

import { formatDate } from "@/utils/formatDate";
import { formatDateTime } from "@/utils/formatDateTime";
import { formatTimeRange, type TimeFormat } from "@/utils/formatTime";
import type { TimeInterval } from "@/utils/timeInterval";
import { getLocalDate } from "@/utils/timeZone";

/** Returns "Oct 17, 1:14–3:14 AM", or "Oct 12, 10:12 PM – Oct 13, 12:12 AM" if `interval` crosses midnight. */
export function formatEventInterval(interval: TimeInterval, timeFormat: TimeFormat): string {
  const { startMs, endMs } = interval;
  if (startMs === endMs) return formatDateTime(startMs, timeFormat);
  const startDate = getLocalDate(startMs, timeFormat.timeZone);
  if (startDate === getLocalDate(endMs, timeFormat.timeZone)) {
    return `${formatDate(startDate, "monthDay")}, ${formatTimeRange(interval, timeFormat)}`;
  }
  return `${formatDateTime(startMs, timeFormat)} – ${formatDateTime(endMs, timeFormat)}`;
}

import { formatDate } from "./formatDate";
import { formatTime, type TimeFormat } from "./formatTime";
import { getLocalDate } from "./timeZone";

/** Returns "Oct 17, 7:29 AM" or "Oct 17, 07:29". */
export function formatDateTime(timestampMs: number, timeFormat: TimeFormat): string {
  const dateText = formatDate(getLocalDate(timestampMs, timeFormat.timeZone), "monthDay");
  return `${dateText}, ${formatTime(timestampMs, timeFormat)}`;
}

import { getLightSpans } from "@/features/solunar/getLightSpans";
import { getPolarText } from "@/features/solunar/labels";
import type { SolunarDay } from "@/features/solunar/SolunarDay";
import { formatCount } from "@/utils/formatCount";
import { formatTime, type TimeFormat } from "@/utils/formatTime";
import type { TimeInterval } from "@/utils/timeInterval";

/** Returns the spoken summary of the timeline. */
export function describeTimeline(day: SolunarDay, dateInterval: TimeInterval, timeFormat: TimeFormat): string {
  const daylightRanges = getLightSpans(day, dateInterval)
    .filter(({ level }) => level === "day")
    .map(({ startMs, endMs }) => `${formatTime(startMs, timeFormat)} to ${formatTime(endMs, timeFormat)}`);
  const daylightText = getPolarText(day) ?? `Sun up ${daylightRanges.join(" and ")}`;
  const periodText = `${formatCount(day.majors.length, "major period")}, ${formatCount(day.minors.length, "minor period")}`;
  return `Timeline. ${daylightText}. ${periodText}.`;
}

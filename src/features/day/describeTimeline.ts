import { getLightSpans } from "@/features/solunar/getLightSpans";
import { getPolarText } from "@/features/solunar/labels";
import type { SolunarDay } from "@/features/solunar/SolunarDay";
import type { TimeInterval } from "@/utils/durations";
import { formatCount } from "@/utils/formatCount";
import { formatTime, type TimeFormat } from "@/utils/formatTime";

/** Returns the spoken summary of the timeline. */
export function describeTimeline(day: SolunarDay, dateInterval: TimeInterval, timeFormat: TimeFormat): string {
  const daylightRanges = getLightSpans(day, dateInterval)
    .filter(({ level }) => level === "day")
    .map(({ startMs, endMs }) => `${formatTime(startMs, timeFormat)} to ${formatTime(endMs, timeFormat)}`);
  const daylightText = getPolarText(day) ?? `Sun up ${daylightRanges.join(" and ")}`;
  const periodText = `${formatCount(day.majors.length, "major period")}, ${formatCount(day.minors.length, "minor period")}`;
  return `Timeline. ${daylightText}. ${periodText}.`;
}

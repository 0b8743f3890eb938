import { getLightSpans } from "@/features/solunar/getLightSpans";
import { getPolarText } from "@/features/solunar/labels";
import { listClippedPeriods } from "@/features/solunar/periods";
import { PERIOD_KINDS, type SolunarDay } from "@/features/solunar/SolunarDay";
import { formatCount } from "@/utils/formatCount";
import { formatTime, type TimeFormat } from "@/utils/formatTime";
import type { TimeInterval } from "@/utils/timeInterval";

/** Returns the spoken summary of the timeline. */
export function describeTimeline(day: SolunarDay, dateInterval: TimeInterval, timeFormat: TimeFormat): string {
  const daylightRanges = getLightSpans(day, dateInterval)
    .filter(({ level }) => level === "day")
    .map(({ startMs, endMs }) => `${formatTime(startMs, timeFormat)} to ${formatTime(endMs, timeFormat)}`);
  const daylightText = getPolarText(day) ?? `Sun up ${daylightRanges.join(" and ")}`;
  const periods = listClippedPeriods(day, timeFormat.timeZone);
  const periodText = PERIOD_KINDS.map((kind) =>
    formatCount(periods.filter((period) => period.kind === kind).length, `${kind} period`),
  ).join(", ");
  return `Timeline. ${daylightText}. ${periodText}.`;
}

import type { Body } from "@/features/astronomy/coordinates";
import { getPolarMoonText, getPolarText } from "@/features/solunar/labels";
import type { SolunarDay, SolunarLocation } from "@/features/solunar/SolunarDay";
import { formatCompactTime, formatTime, type TimeFormat } from "@/utils/formatTime";

/** Returns "↑ 7:35a ↓ 6:30p" in time order, or the polar text, and the same for screen readers. */
export function describeRiseAndSet(
  body: Body,
  location: SolunarLocation,
  day: SolunarDay,
  timeFormat: TimeFormat,
): { value: string; spokenValue: string } {
  const polarText = body === "sun" ? getPolarText(day) : getPolarMoonText(day, location);
  if (polarText !== null) return { value: polarText, spokenValue: polarText };

  const events = day.events
    .filter(({ kind }) => kind === `${body}rise` || kind === `${body}set`)
    .map(({ kind, time }) => ({ isRise: kind === `${body}rise`, timeMs: Date.parse(time) }));
  return {
    value: events
      .map(({ isRise, timeMs }) => `${isRise ? "↑" : "↓"}\u00A0${formatCompactTime(timeMs, timeFormat)}`)
      .join(" "),
    spokenValue: events
      .map(({ isRise, timeMs }) => `${isRise ? "rises" : "sets"} ${formatTime(timeMs, timeFormat)}`)
      .join(", "),
  };
}

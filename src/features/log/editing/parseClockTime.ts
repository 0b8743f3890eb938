import type { ClockFormat } from "@/utils/formatTime";
import { normalizeNumericText } from "@/utils/normalizeNumericText";

export type Meridiem = "AM" | "PM";

type ClockTime = {
  /** 0 at 12:00 and 719 at 11:59. */
  minuteOfHalfDay: number;
  /** Null if the time can be in either half of the day. */
  meridiem: Meridiem | null;
};

const NAMED_TIMES = new Map<string, ClockTime>([
  ["NOON", { minuteOfHalfDay: 0, meridiem: "PM" }],
  ["MIDNIGHT", { minuteOfHalfDay: 0, meridiem: "AM" }],
]);

/** Captures the hour, the minutes and the A or P. Seconds and a trailing "h" or "hrs" are accepted and ignored. */
const TIME_PATTERN = /^(\d{1,2})(?: ?[:.,;H]? ?(\d{2})(?::[0-5]\d)?)? ?(?:([AP])\.? ?(?:M\.?)?|H|HRS)?$/;

/** Parses "6:30", "630", "6.30pm", "6 p", "18:30" or "18h30". Returns null for any text that is not a time of day. */
export function parseClockTime(
  text: string,
  clockFormat: ClockFormat,
  selectedMeridiem: Meridiem | null = null,
): ClockTime | null {
  const normalizedText = normalizeNumericText(text);
  const match = TIME_PATTERN.exec(normalizedText);
  if (match === null) return NAMED_TIMES.get(normalizedText) ?? null;

  const [, hourText = "", minuteText = "0", meridiemLetter] = match;
  const [hour, minute] = [Number(hourText), Number(minuteText)];
  if (minute > 59 || hour * 60 + minute > 24 * 60) return null;

  const minuteOfHalfDay = (hour % 12) * 60 + minute;
  const isTwelveHourValue = hour >= 1 && hour <= 12;
  const impliedMeridiem = hour % 24 < 12 ? "AM" : "PM";
  if (meridiemLetter === undefined) {
    if (clockFormat === "24" || !isTwelveHourValue) return { minuteOfHalfDay, meridiem: impliedMeridiem };
    return { minuteOfHalfDay, meridiem: selectedMeridiem ?? (hourText.startsWith("0") ? "AM" : null) };
  }
  const meridiem = meridiemLetter === "A" ? "AM" : "PM";
  return isTwelveHourValue || meridiem === impliedMeridiem ? { minuteOfHalfDay, meridiem } : null;
}

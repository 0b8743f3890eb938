import { formatCompactTime, type TimeFormat } from "@/utils/formatTime";

import type { IndexTerm, Period, SolunarDay } from "./SolunarDay";

const INDEX_LABELS = ["Poor", "Fair", "Average", "Good", "Very good", "Excellent"];

export const MAX_ACTIVITY_INDEX = INDEX_LABELS.length - 1;

export const PERIOD_KIND_LABELS: Record<Period["kind"], string> = { major: "Major", minor: "Minor" };

export const PERIOD_TRIGGER_LABELS: Record<Period["trigger"], string> = {
  transit: "Moon overhead",
  underfoot: "Moon underfoot",
  rise: "Moonrise",
  set: "Moonset",
};

export function getActivityIndexLabel(activityIndex: number): string {
  const label = INDEX_LABELS[activityIndex];
  if (label === undefined) {
    throw new RangeError(`activityIndex must be an integer from 0 to ${MAX_ACTIVITY_INDEX}, received ${activityIndex}`);
  }
  return label;
}

/** Returns the text for a date with neither sunrise nor sunset, or null for any other date. */
export function getPolarText(day: SolunarDay): string | null {
  if (day.sunrise !== null || day.sunset !== null) return null;
  return day.initialLightLevel === "day" ? "Sun up all day" : "Sun down all day";
}

/** Returns "7:29a–6:21p" for a sunrise followed by a sunset, "Set 12:04a · Rise 2:55a" for any other order, or the polar text. */
export function formatSunTimes(day: SolunarDay, timeFormat: TimeFormat): string {
  const events = day.events.filter(({ kind }) => kind === "sunrise" || kind === "sunset");
  const formatEventTime = (time: string): string => formatCompactTime(Date.parse(time), timeFormat);
  if (events.length === 2 && events[0]?.kind === "sunrise") {
    return events.map(({ time }) => formatEventTime(time)).join("–");
  }
  const labelledTimes = events.map(
    ({ kind, time }) => `${kind === "sunrise" ? "Rise" : "Set"} ${formatEventTime(time)}`,
  );
  return getPolarText(day) ?? labelledTimes.join(" · ");
}

export function describeIndexTerm({ reason, points }: IndexTerm): string {
  switch (reason) {
    case "base":
      return "Every day starts with";
    case "newMoon":
    case "fullMoon":
      return `Within ${points === 2 ? "1 day" : "3 days"} of ${reason === "newMoon" ? "new" : "full"} moon`;
    case "sunrise":
    case "sunset":
      return `A period falls near ${reason}`;
    case "majorNearMinor":
      return "A major falls near a minor";
  }
}

/** Returns "Major starts in" or "Minor ends in". */
export function formatCountdownLabel(kind: Period["kind"], hasStarted: boolean): string {
  return `${PERIOD_KIND_LABELS[kind]} ${hasStarted ? "ends" : "starts"} in`;
}

export function formatIllumination({ illumination }: SolunarDay): string {
  return `${Math.round(100 * illumination)}% lit`;
}

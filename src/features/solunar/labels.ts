import type { Observer } from "@/features/astronomy/coordinates";
import { getHorizontalPosition } from "@/features/astronomy/getHorizontalPosition";
import { formatCompactTime, type TimeFormat } from "@/utils/formatTime";
import { getInstantAtLocalHour } from "@/utils/timeZone";

import type { PeriodInterval } from "./periodIntervals";
import type { IndexTerm, Period, SolunarDay, SolunarLocation } from "./SolunarDay";

const INDEX_LABELS = ["Poor", "Fair", "Average", "Good", "Very good", "Excellent"];

export const MAX_ACTIVITY_INDEX = INDEX_LABELS.length - 1;

export const PERIOD_KIND_LABELS: Record<Period["kind"], string> = { major: "Major", minor: "Minor" };

/** `short` omits "Moon" where the context supplies it. */
type TriggerLabels = { full: string; short: string };

const TRIGGER_LABELS: Record<Period["trigger"], TriggerLabels> = {
  transit: { full: "Moon overhead", short: "Overhead" },
  underfoot: { full: "Moon underfoot", short: "Underfoot" },
  rise: { full: "Moonrise", short: "Moonrise" },
  set: { full: "Moonset", short: "Moonset" },
};

/** At high latitudes the moon can transit below the horizon, or pass its lower transit above it. */
export function getTriggerLabel(
  { trigger, peakMs }: PeriodInterval,
  observer: Observer,
  form: keyof TriggerLabels = "full",
): string {
  const { isAboveHorizon } = getHorizontalPosition("moon", peakMs, observer);
  if (trigger === "transit" && !isAboveHorizon) return "Moon highest";
  if (trigger === "underfoot" && isAboveHorizon) return "Moon lowest";
  return TRIGGER_LABELS[trigger][form];
}

/** Returns the text for a date with neither moonrise nor moonset, or null for any other date. */
export function getPolarMoonText(day: SolunarDay, location: SolunarLocation): string | null {
  if (day.moonrise !== null || day.moonset !== null) return null;
  const noonMs = getInstantAtLocalHour(day.date, 12, location.timeZone);
  return getHorizontalPosition("moon", noonMs, location).isAboveHorizon ? "Moon up all day" : "Moon down all day";
}

/** The age is taken at noon, which is still in the previous lunation if the new moon is later on that date. */
export function formatMoonAge({ phaseName, isWaxing, moonAgeDays }: SolunarDay): string {
  return `${(phaseName === "New moon" && !isWaxing ? 0 : moonAgeDays).toFixed(1)} days old`;
}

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

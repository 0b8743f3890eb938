import { computeSolunarDay } from "@/features/solunar/computeSolunarDay";
import { PERIOD_KIND_LABELS } from "@/features/solunar/labels";
import { WIND_VERDICT_LABELS } from "@/features/weather/forecast/preferredWinds";
import { CALM_TEXT, formatCompactWind, formatWind, isCalm } from "@/features/weather/forecast/wind";
import type { CalendarDate } from "@/utils/calendarDate";
import { formatCount } from "@/utils/formatCount";
import { formatRelativeDate } from "@/utils/formatDate";
import { formatTimeRange, type TimeFormat } from "@/utils/formatTime";
import { formatPercent, type WindUnit } from "@/utils/formatUnits";
import { getLocalDate } from "@/utils/timeZone";

import { type BestWindow, HALF_DAYS, type HalfDay, type SolunarReason, type WindowLocation } from "./BestWindow";
import { getUsableInterval, listCandidates } from "./candidates";
import type { CurrentConflict } from "./findCurrentConflict";

export type ReasonKind =
  SolunarReason | "activityIndex" | "preferredTide" | "preferredWind" | "wind" | "precipitation" | "noForecast";
type Reason = { kind: ReasonKind; text: string };
type CellDescription = { title: string; detail: string; spokenText: string };

export const HALF_DAY_LABELS: Record<HalfDay, string> = { morning: "Morning", afternoon: "Afternoon" };

export const CONFLICT_LABELS: Record<CurrentConflict, string> = {
  thunderstorm: "Storms",
  strongWind: "Too windy",
  wrongWind: WIND_VERDICT_LABELS.wrong,
  wrongTide: "Wrong tide",
  outsideShootingHours: "Outside shooting hours",
};

const SOLUNAR_REASON_LABELS: Record<SolunarReason, string> = {
  ...PERIOD_KIND_LABELS,
  sunrise: "Sunrise",
  sunset: "Sunset",
};
const PREFERRED_TIDE_TEXT = "Good tide";
const NO_FORECAST_TEXT = "No forecast";
/** A lower activity index is not a reason to go. */
const MIN_REASON_ACTIVITY_INDEX = 3;

function formatPrecipitation({ precipProb }: BestWindow): string {
  return `${formatPercent(precipProb)} precip.`;
}

function getWindReason({ wind, hasPreferredWind }: BestWindow, windUnit: WindUnit): Reason | null {
  if (wind === null) return null;
  if (hasPreferredWind)
    return { kind: "preferredWind", text: `${WIND_VERDICT_LABELS.good}, ${formatWind(wind, windUnit)}` };
  return { kind: "wind", text: isCalm(wind.windKph) ? CALM_TEXT : `Wind ${formatWind(wind, windUnit)}` };
}

/** Returns the reasons of a window that has no conflict. */
export function listReasons(window: BestWindow, windUnit: WindUnit): Reason[] {
  const reasons: Reason[] = window.solunarReasons.map((kind) => ({ kind, text: SOLUNAR_REASON_LABELS[kind] }));
  if (window.activityIndex >= MIN_REASON_ACTIVITY_INDEX) {
    reasons.push({ kind: "activityIndex", text: formatCount(window.activityIndex, "star") });
  }
  if (window.hasPreferredTide) reasons.push({ kind: "preferredTide", text: PREFERRED_TIDE_TEXT });
  const windReason = getWindReason(window, windUnit);
  if (!window.hasForecast) reasons.push({ kind: "noForecast", text: NO_FORECAST_TEXT });
  else if (windReason !== null) reasons.push(windReason);
  if (window.isPrecipitationLikely) reasons.push({ kind: "precipitation", text: formatPrecipitation(window) });
  return reasons;
}

/** Returns "SW 9 · Major", and one more line each for a preferred tide, precipitation and a missing forecast. */
function formatCompactReasons(window: BestWindow, windUnit: WindUnit): string {
  const { hasForecast, wind, solunarReasons } = window;
  const windTexts = hasForecast && wind !== null ? [formatCompactWind(wind, windUnit)] : [];
  const solunarTexts = solunarReasons.slice(0, 1).map((reason) => SOLUNAR_REASON_LABELS[reason]);
  const lines = [[...windTexts, ...solunarTexts].join(" · ")];
  if (window.hasPreferredTide) lines.push(PREFERRED_TIDE_TEXT);
  if (window.isPrecipitationLikely) lines.push(formatPrecipitation(window));
  if (!hasForecast) lines.push(NO_FORECAST_TEXT);
  return lines.filter((line) => line !== "").join("\n");
}

/** Returns the forecast value behind the conflict of `window`, such as "WNW 12 mph", or "" if it has none. */
function formatConflictDetail(window: BestWindow, windUnit: WindUnit): string {
  if (window.conflict === "thunderstorm") return window.precipProb === null ? "" : formatPrecipitation(window);
  return window.conflict === "wrongTide" || window.wind === null ? "" : formatWind(window.wind, windUnit);
}

export function describeWindowCell(window: BestWindow, timeFormat: TimeFormat, windUnit: WindUnit): CellDescription {
  if (window.conflict !== null) {
    const title = CONFLICT_LABELS[window.conflict];
    const detail = formatConflictDetail(window, windUnit);
    return { title, detail, spokenText: [title, detail].filter(Boolean).join(". ") };
  }
  const timeText = formatTimeRange(window, timeFormat);
  return {
    title: timeText.replace(/ AM/g, "a").replace(/ PM/g, "p"),
    detail: formatCompactReasons(window, windUnit),
    spokenText: [timeText, ...listReasons(window, windUnit).map(({ text }) => text)].join(". "),
  };
}

/** Returns the distinct conflicts of `windows`, such as "Storms · Wrong wind". */
export function formatConflicts(windows: BestWindow[]): string {
  return Object.entries(CONFLICT_LABELS)
    .filter(([conflict]) => windows.some((window) => window.conflict === conflict))
    .map(([, label]) => label)
    .join(" · ");
}

/** Returns "Good wind: morning and afternoon", or null if no recommended window of `date` has a preferred wind. */
export function formatPreferredWindHalfDays(windows: BestWindow[], date: CalendarDate): string | null {
  const matches = windows.filter(
    (window) => window.date === date && window.hasPreferredWind && window.conflict === null,
  );
  const halfDays = HALF_DAYS.filter((halfDay) => matches.some((window) => window.halfDay === halfDay));
  return halfDays.length === 0 ? null : `${WIND_VERDICT_LABELS.good}: ${halfDays.join(" and ")}`;
}

/** Returns "Tomorrow, 7:21–9:21 AM" or "Sat, Nov 6, 7:21–9:21 AM". The date is the one on which `window` starts. */
export function formatWindowTime(window: BestWindow, today: CalendarDate, timeFormat: TimeFormat): string {
  const startDate = getLocalDate(window.startMs, timeFormat.timeZone);
  return `${formatRelativeDate(startDate, today)}, ${formatTimeRange(window, timeFormat)}`;
}

/** Returns the reason why `findBestWindows` has no result for a half day. */
export function describeMissingWindow(
  location: WindowLocation,
  date: CalendarDate,
  halfDay: HalfDay,
  nowMs: number,
): string {
  const day = computeSolunarDay(location, date);
  const usableInterval = getUsableInterval(location, day);
  if (usableInterval === null) return location.shootingHours === undefined ? "No daylight" : "No shooting hours";
  const candidates = listCandidates(day, usableInterval)[halfDay];
  if (candidates.length === 0) return "Too little light";
  return candidates.some(({ startMs }) => startMs >= nowMs) ? "Over 7 days away" : "No time left";
}

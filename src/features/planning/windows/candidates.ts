import { computeShootingWindow } from "@/features/hunting/shootingWindow";
import { getLightSpans } from "@/features/solunar/getLightSpans";
import type { SolunarDay } from "@/features/solunar/SolunarDay";
import { HOUR_MS, MINUTE_MS } from "@/utils/durations";
import { getMidpointMs, mergeIntervals, type TimeInterval } from "@/utils/timeInterval";
import { getDateInterval } from "@/utils/timeZone";

import type { HalfDay, WindowLocation } from "./BestWindow";

const CANDIDATE_DURATION_MS = 2 * HOUR_MS;
const CANDIDATE_STEP_MS = 15 * MINUTE_MS;

function getDurationMs({ startMs, endMs }: TimeInterval): number {
  return endMs - startMs;
}

/**
 * Returns the shooting window of `day` if `location` has shooting hours, and otherwise civil dawn to civil dusk within
 * the date. Returns null if that interval does not exist.
 */
export function getUsableInterval(location: WindowLocation, day: SolunarDay): TimeInterval | null {
  if (location.shootingHours !== undefined) {
    const shootingWindow = computeShootingWindow(location, day.date, location.shootingHours);
    return shootingWindow.ok && getDurationMs(shootingWindow) > 0 ? shootingWindow : null;
  }
  const lightSpans = getLightSpans(day, getDateInterval(day.date, location.timeZone));
  const intervals = mergeIntervals(lightSpans.filter(({ level }) => level !== "night"));
  // A second, shorter interval is twilight that belongs to an adjacent date and crosses midnight.
  return intervals.sort((first, second) => getDurationMs(second) - getDurationMs(first))[0] ?? null;
}

/** Returns the candidates of each half of `day` in time order, including those that have started. */
export function listCandidates(day: SolunarDay, usableInterval: TimeInterval): Record<HalfDay, TimeInterval[]> {
  const durationMs = Math.min(CANDIDATE_DURATION_MS, getDurationMs(usableInterval));
  const lastStartMs = usableInterval.endMs - durationMs;
  const candidates: TimeInterval[] = [];
  for (let startMs = usableInterval.startMs; startMs < lastStartMs; startMs += CANDIDATE_STEP_MS) {
    candidates.push({ startMs, endMs: startMs + durationMs });
  }
  candidates.push({ startMs: lastStartMs, endMs: usableInterval.endMs });

  // A date lacks a sun transit only in a zone that is about 12 hours from solar time.
  const transitMs = day.sunTransit === null ? getMidpointMs(usableInterval) : Date.parse(day.sunTransit);
  return {
    morning: candidates.filter((candidate) => getMidpointMs(candidate) < transitMs),
    afternoon: candidates.filter((candidate) => getMidpointMs(candidate) >= transitMs),
  };
}

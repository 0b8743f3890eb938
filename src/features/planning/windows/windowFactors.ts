import { getPeriodInterval } from "@/features/solunar/periods";
import type { SolunarDay } from "@/features/solunar/SolunarDay";
import { findLocationTideStation } from "@/features/tides/findLocationTideStation";
import { listTideStageIntervals } from "@/features/tides/listTideStageIntervals";
import type { Conditions, ConditionSpan } from "@/features/weather/forecast/getConditionsAt";
import { getWindVerdict } from "@/features/weather/forecast/preferredWinds";
import { HOUR_MS } from "@/utils/durations";
import type { TimeInterval } from "@/utils/timeInterval";

import type { SolunarReason, WindowLocation } from "./BestWindow";

const SUN_EVENT_RADIUS_MS = HOUR_MS;
const MIN_THUNDERSTORM_CODE = 95;
const MAX_THUNDERSTORM_CODE = 99;
const MIN_LIKELY_PRECIP_PROB = 60;

type WeatherFactor = "known" | "thunderstorm" | "strongWind" | "wrongWind" | "preferredWind" | "likelyPrecipitation";

export type SolunarInterval = TimeInterval & { reason: SolunarReason };

/** The times at which each conflict and score term applies on one date. The intervals of each list are disjoint. */
export type WindowFactors = {
  activityIndex: number;
  periods: TimeInterval[];
  nearSunEvent: TimeInterval[];
  /** Null if the location has no tide preference. */
  preferredTide: TimeInterval[] | null;
  weather: Record<WeatherFactor, TimeInterval[]>;
};

/** Returns the unclipped periods of `day`, and the time within an hour of each sunrise and sunset. */
export function listSolunarIntervals(day: SolunarDay): SolunarInterval[] {
  const intervals: SolunarInterval[] = day.majors
    .concat(day.minors)
    .map(getPeriodInterval)
    .map(({ kind, startMs, endMs }) => ({ startMs, endMs, reason: kind }));
  for (const { kind, time } of day.events) {
    if (kind !== "sunrise" && kind !== "sunset") continue;
    const eventMs = Date.parse(time);
    intervals.push({ startMs: eventMs - SUN_EVENT_RADIUS_MS, endMs: eventMs + SUN_EVENT_RADIUS_MS, reason: kind });
  }
  return intervals;
}

/** Returns the parts of `interval` in a preferred stage, or null if `location` has no such stage or no station. */
export function listPreferredTideIntervals(location: WindowLocation, interval: TimeInterval): TimeInterval[] | null {
  const { preferredTideStages = [] } = location;
  const station = preferredTideStages.length === 0 ? null : findLocationTideStation(location);
  return station && listTideStageIntervals(station.id, preferredTideStages, interval);
}

/** A missing value gives no factor, and calm is neither a preferred nor a wrong wind. */
function listWeatherFactors(location: WindowLocation, conditions: Conditions, maxWindKph: number): WeatherFactor[] {
  const { code, windKph, precipProb } = conditions;
  const windVerdict = getWindVerdict(location, conditions);
  const factors: WeatherFactor[] = [];
  if (code !== null || windKph !== null) factors.push("known");
  if (code !== null && code >= MIN_THUNDERSTORM_CODE && code <= MAX_THUNDERSTORM_CODE) factors.push("thunderstorm");
  if (windKph !== null && windKph > maxWindKph) factors.push("strongWind");
  if (windVerdict === "wrong") factors.push("wrongWind");
  if (windVerdict === "good") factors.push("preferredWind");
  if (precipProb !== null && precipProb >= MIN_LIKELY_PRECIP_PROB) factors.push("likelyPrecipitation");
  return factors;
}

/** Returns the intervals in which each factor applies. `spans` must be in time order. */
export function getWeatherIntervals(
  location: WindowLocation,
  spans: ConditionSpan[],
  maxWindKph: number,
): WindowFactors["weather"] {
  const intervalsByFactor: WindowFactors["weather"] = {
    known: [],
    thunderstorm: [],
    strongWind: [],
    wrongWind: [],
    preferredWind: [],
    likelyPrecipitation: [],
  };
  for (const { startMs, endMs, conditions } of spans) {
    if (conditions === null) continue;
    for (const factor of listWeatherFactors(location, conditions, maxWindKph)) {
      const intervals = intervalsByFactor[factor];
      const lastInterval = intervals[intervals.length - 1];
      if (lastInterval?.endMs === startMs) lastInterval.endMs = endMs;
      else intervals.push({ startMs, endMs });
    }
  }
  return intervalsByFactor;
}

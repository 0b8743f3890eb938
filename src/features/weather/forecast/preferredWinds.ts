import { type Location, WIND_DIRECTIONS } from "@/features/locations/Location";
import type { WeatherSnapshot, Wind } from "@/features/weather/WeatherSnapshot";
import { HOUR_MS } from "@/utils/durations";

import { getUpwindBearingDeg, isCalm } from "./wind";

export const WIND_SECTOR_DEG = 360 / WIND_DIRECTIONS.length;

type WindPreference = Pick<Location, "preferredWinds">;

export function hasPreferredWinds({ preferredWinds = [] }: WindPreference): boolean {
  return preferredWinds.length > 0;
}

/** Returns true if `wind` blows from within half a sector of a preferred direction. Calm matches none. */
export function isPreferredWind({ preferredWinds = [] }: WindPreference, wind: Wind): boolean {
  const bearingDeg = getUpwindBearingDeg(wind);
  if (bearingDeg === null) return false;
  const direction = WIND_DIRECTIONS[Math.round(bearingDeg / WIND_SECTOR_DEG) % WIND_DIRECTIONS.length];
  return direction !== undefined && preferredWinds.includes(direction);
}

/** Returns the wind of the hourly row that contains `nowMs`, or null if there is no such row or it lacks the wind. */
export function findCurrentHourWind(snapshot: WeatherSnapshot | null, nowMs: number): Wind | null {
  const now = new Date(nowMs).toISOString();
  const row = snapshot?.hourly.findLast(({ time }) => time <= now);
  if (row === undefined || nowMs - Date.parse(row.time) >= HOUR_MS) return null;
  return isCalm(row.windKph) || getUpwindBearingDeg(row) !== null ? row : null;
}

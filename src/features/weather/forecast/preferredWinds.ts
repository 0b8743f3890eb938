import { type Location, WIND_DIRECTIONS } from "@/features/locations/Location";
import type { Wind } from "@/features/weather/WeatherSnapshot";
import { getCompassPoint } from "@/utils/compass";

import { getUpwindBearingDeg, isCalm } from "./wind";

export const WIND_SECTOR_DEG = 360 / WIND_DIRECTIONS.length;
const COMPASS_POINT_DEG = WIND_SECTOR_DEG / 2;
/** The angle on each side of a preferred direction that `isPreferredWind` accepts. */
export const PREFERRED_WIND_TOLERANCE_DEG = 1.5 * COMPASS_POINT_DEG;

export type WindVerdict = "good" | "wrong" | "calm" | "unknown" | "noPreference";

export const WIND_VERDICT_LABELS: Record<WindVerdict, string> = {
  good: "Good wind",
  wrong: "Wrong wind",
  calm: "Calm",
  unknown: "Wind unknown",
  noPreference: "Any wind",
};

type WindPreference = Pick<Location, "preferredWinds">;

export function hasPreferredWinds({ preferredWinds = [] }: WindPreference): boolean {
  return preferredWinds.length > 0;
}

/**
 * Returns true if the displayed compass point of `wind` is a preferred direction or adjacent to one, so N accepts NNW,
 * N and NNE, and one label never has two verdicts. Calm matches none.
 */
export function isPreferredWind({ preferredWinds = [] }: WindPreference, wind: Wind): boolean {
  const bearingDeg = getUpwindBearingDeg(wind);
  if (bearingDeg === null) return false;
  const points = [-COMPASS_POINT_DEG, 0, COMPASS_POINT_DEG].map((offsetDeg) => getCompassPoint(bearingDeg + offsetDeg));
  return preferredWinds.some((direction) => points.includes(direction));
}

/** `wind` is null where there is no forecast. */
export function getWindVerdict(preference: WindPreference, wind: Wind | null): WindVerdict {
  if (!hasPreferredWinds(preference)) return "noPreference";
  if (wind !== null && isCalm(wind.windKph)) return "calm";
  if (wind === null || getUpwindBearingDeg(wind) === null) return "unknown";
  return isPreferredWind(preference, wind) ? "good" : "wrong";
}

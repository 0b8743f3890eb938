import { getCompassPoint } from "@/utils/compass";
import { formatWindSpeed, type WindUnit } from "@/utils/formatUnits";

import type { Wind } from "./WeatherSnapshot";

const CALM_THRESHOLD_KPH = 2;

export const CALM_TEXT = "Calm";

export function isCalm(windKph: number | null): boolean {
  return windKph !== null && windKph < CALM_THRESHOLD_KPH;
}

/** Returns the bearing that the wind blows from, or null if it is calm or its speed or direction is missing. */
export function getUpwindBearingDeg({ windKph, windDirDeg }: Wind): number | null {
  return windKph === null || isCalm(windKph) ? null : windDirDeg;
}

function prependDirection(wind: Wind, speedText: string): string {
  const bearingDeg = getUpwindBearingDeg(wind);
  return bearingDeg === null ? speedText : `${getCompassPoint(bearingDeg)} ${speedText}`;
}

/** Returns "NW 7 mph", "7 mph" without a direction, "Calm", or a dash without a speed. */
export function formatWind(wind: Wind, unit: WindUnit): string {
  return isCalm(wind.windKph) ? CALM_TEXT : prependDirection(wind, formatWindSpeed(wind.windKph, unit));
}

/** Returns "NW up to 12 mph", because a daily row holds the maximum speed. */
export function formatDailyWind(wind: Wind, unit: WindUnit): string {
  if (wind.windKph === null || isCalm(wind.windKph)) return formatWind(wind, unit);
  return prependDirection(wind, `up to ${formatWindSpeed(wind.windKph, unit)}`);
}

import type { Wind } from "@/features/weather/WeatherSnapshot";
import { getCompassPoint } from "@/utils/compass";
import { convertWindSpeed, formatWindSpeed, MISSING_VALUE_TEXT, type WindUnit } from "@/utils/formatUnits";

const CALM_THRESHOLD_KPH = 2;

export const CALM_TEXT = "Calm";

export function isCalm(windKph: number | null): boolean {
  return windKph !== null && windKph < CALM_THRESHOLD_KPH;
}

/** Returns the bearing that the wind blows from, or null if it is calm or its speed or direction is missing. */
export function getUpwindBearingDeg({ windKph, windDirDeg }: Wind): number | null {
  return windKph === null || isCalm(windKph) ? null : windDirDeg;
}

function formatDirectionAndSpeed({ windKph, windDirDeg }: Wind, formatSpeed: (speedKph: number) => string): string {
  if (windKph === null) return MISSING_VALUE_TEXT;
  if (isCalm(windKph)) return CALM_TEXT;
  return windDirDeg === null ? formatSpeed(windKph) : `${getCompassPoint(windDirDeg)} ${formatSpeed(windKph)}`;
}

/** Returns "NW 7 mph", "7 mph" without a direction, "Calm", or a dash without a speed. */
export function formatWind(wind: Wind, unit: WindUnit): string {
  return formatDirectionAndSpeed(wind, (speedKph) => formatWindSpeed(speedKph, unit));
}

/** Returns "NW 7", for a list whose heading names the unit. */
export function formatCompactWind(wind: Wind, unit: WindUnit): string {
  return formatDirectionAndSpeed(wind, (speedKph) => String(convertWindSpeed(speedKph, unit)));
}

/** Returns "NW up to 12 mph", because a daily row holds the maximum speed. */
export function formatDailyWind(wind: Wind, unit: WindUnit): string {
  return formatDirectionAndSpeed(wind, (speedKph) => `up to ${formatWindSpeed(speedKph, unit)}`);
}

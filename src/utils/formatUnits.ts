type TemperatureUnit = "F" | "C";
export type WindUnit = "mph" | "kmh" | "kn";
export type PressureUnit = "hPa" | "inHg";
export type Units = { tempUnit: TemperatureUnit; windUnit: WindUnit; pressureUnit: PressureUnit };

export const MISSING_VALUE_TEXT = "—";

export const KPH_PER_WIND_UNIT: Record<WindUnit, number> = { mph: 1.609344, kmh: 1, kn: 1.852 };
export const WIND_UNIT_SYMBOLS: Record<WindUnit, string> = { mph: "mph", kmh: "km/h", kn: "kn" };
const HPA_PER_INHG = 33.8639;

/** Returns "51°" or "−4°". */
export function formatTemperature(tempC: number | null, unit: TemperatureUnit): string {
  if (tempC === null) return MISSING_VALUE_TEXT;
  const degrees = Math.round(unit === "F" ? tempC * 1.8 + 32 : tempC);
  return `${degrees < 0 ? "−" : ""}${Math.abs(degrees)}°`;
}

/** Returns the speed in `unit`, rounded to an integer. */
export function convertWindSpeed(speedKph: number, unit: WindUnit): number {
  return Math.round(speedKph / KPH_PER_WIND_UNIT[unit]);
}

/** Returns "7 mph". */
export function formatWindSpeed(speedKph: number | null, unit: WindUnit): string {
  return speedKph === null ? MISSING_VALUE_TEXT : `${convertWindSpeed(speedKph, unit)} ${WIND_UNIT_SYMBOLS[unit]}`;
}

/** Returns "8 to 16 km/h", or one speed if both bounds round to it. */
export function formatWindSpeedRange(minKph: number, maxKph: number, unit: WindUnit): string {
  const minSpeed = convertWindSpeed(minKph, unit);
  const maxText = formatWindSpeed(maxKph, unit);
  return minSpeed === convertWindSpeed(maxKph, unit) ? maxText : `${minSpeed} to ${maxText}`;
}

/** Returns "1016 hPa" or "30.01 inHg". */
export function formatPressure(pressureHpa: number | null, unit: PressureUnit): string {
  if (pressureHpa === null) return MISSING_VALUE_TEXT;
  return unit === "hPa" ? `${Math.round(pressureHpa)} hPa` : `${(pressureHpa / HPA_PER_INHG).toFixed(2)} inHg`;
}

export function formatPercent(percent: number | null): string {
  return percent === null ? MISSING_VALUE_TEXT : `${Math.round(percent)}%`;
}

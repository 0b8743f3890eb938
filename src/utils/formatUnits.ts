import { formatInteger } from "./formatCount";

type TemperatureUnit = "F" | "C";
export type WindUnit = "mph" | "kmh" | "kn";
export type PressureUnit = "hPa" | "inHg";
/** Feet and miles, or metres and kilometres. */
export type LengthUnit = "imperial" | "metric";
export type Units = { tempUnit: TemperatureUnit; windUnit: WindUnit; pressureUnit: PressureUnit };

export const MISSING_VALUE_TEXT = "—";

export const KPH_PER_WIND_UNIT: Record<WindUnit, number> = { mph: 1.609344, kmh: 1, kn: 1.852 };
export const WIND_UNIT_SYMBOLS: Record<WindUnit, string> = { mph: "mph", kmh: "km/h", kn: "kn" };
const HPA_PER_INHG = 33.8639;
const M_PER_FOOT = 0.3048;
const KM_PER_MILE = 1.609344;
export const HEIGHT_UNIT_SYMBOLS: Record<LengthUnit, string> = { imperial: "ft", metric: "m" };

/** Returns the temperature in `unit`, rounded to an integer. */
export function convertTemperature(tempC: number, unit: TemperatureUnit): number {
  return Math.round(unit === "F" ? tempC * 1.8 + 32 : tempC);
}

/** Returns "51°" or "−4°". */
export function formatTemperature(tempC: number | null, unit: TemperatureUnit): string {
  if (tempC === null) return MISSING_VALUE_TEXT;
  const degrees = convertTemperature(tempC, unit);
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

/** Returns the pressure in whole hectopascals, or in inches of mercury to 2 decimals. */
export function convertPressure(pressureHpa: number, unit: PressureUnit): number {
  return unit === "hPa" ? Math.round(pressureHpa) : Number((pressureHpa / HPA_PER_INHG).toFixed(2));
}

/** Returns "1016 hPa" or "30.01 inHg". */
export function formatPressure(pressureHpa: number | null, unit: PressureUnit): string {
  if (pressureHpa === null) return MISSING_VALUE_TEXT;
  return `${convertPressure(pressureHpa, unit).toFixed(unit === "hPa" ? 0 : 2)} ${unit}`;
}

export function formatPercent(percent: number | null): string {
  return percent === null ? MISSING_VALUE_TEXT : `${Math.round(percent)}%`;
}

/** Returns the height in feet to 1 decimal, or in metres to 2. */
export function convertHeight(heightM: number, unit: LengthUnit): number {
  const text = unit === "imperial" ? (heightM / M_PER_FOOT).toFixed(1) : heightM.toFixed(2);
  // The addition turns -0 into 0.
  return Number(text) + 0;
}

/** Returns "1.2 ft" or "−0.14 m". */
export function formatHeight(heightM: number, unit: LengthUnit): string {
  const heightText = convertHeight(heightM, unit).toFixed(unit === "imperial" ? 1 : 2);
  return `${heightText.replace("-", "−")} ${HEIGHT_UNIT_SYMBOLS[unit]}`;
}

/** Returns "26 ft", "0.2 mi" or "14 mi", or "600 m", "2.4 km" or "23 km". */
export function formatDistance(distanceKm: number, unit: LengthUnit): string {
  const isImperial = unit === "imperial";
  const shortDistance = Math.round((1000 * distanceKm) / (isImperial ? M_PER_FOOT : 1));
  if (shortDistance < 1000) return `${shortDistance} ${HEIGHT_UNIT_SYMBOLS[unit]}`;
  const distance = isImperial ? distanceKm / KM_PER_MILE : distanceKm;
  const distanceText = distance < 9.95 ? distance.toFixed(1) : formatInteger(Math.round(distance));
  return `${distanceText} ${isImperial ? "mi" : "km"}`;
}

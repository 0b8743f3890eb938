import type { WeatherSnapshot } from "@/features/weather/WeatherSnapshot";
import { HOUR_MS } from "@/utils/durations";
import { formatPressure, type PressureUnit } from "@/utils/formatUnits";
import type { TimeInterval } from "@/utils/timeInterval";

/** Synoptic reports state the pressure tendency over three hours. */
const TREND_DURATION_MS = 3 * HOUR_MS;
const MIN_TREND_CHANGE_HPA = 1;

type PressureTrend = "rising" | "steady" | "falling";
export type PressureSample = { timestampMs: number; pressureHpa: number };

/** Returns the hourly pressures inside `interval`, without the hours that have none. */
export function listPressureSamples({ hourly }: WeatherSnapshot, interval: TimeInterval): PressureSample[] {
  const start = new Date(interval.startMs).toISOString();
  const end = new Date(interval.endMs).toISOString();
  return hourly
    .filter(({ time }) => start <= time && time < end)
    .flatMap(({ time, pressureHpa }) => (pressureHpa === null ? [] : { timestampMs: Date.parse(time), pressureHpa }));
}

/** Returns the sample of the hour nearest `timestampMs`, if it has one. */
export function findPressureSample(snapshot: WeatherSnapshot, timestampMs: number): PressureSample | undefined {
  return listPressureSamples(snapshot, { startMs: timestampMs - HOUR_MS / 2, endMs: timestampMs + HOUR_MS / 2 })[0];
}

/** Returns the trend over the three hours up to `nowMs`, or null if either pressure is missing. */
export function getPressureTrend(snapshot: WeatherSnapshot, nowMs: number): PressureTrend | null {
  const startSample = findPressureSample(snapshot, nowMs - TREND_DURATION_MS);
  const endSample = findPressureSample(snapshot, nowMs);
  if (startSample === undefined || endSample === undefined) return null;
  // Pressures have one decimal; rounding removes the floating-point error of the subtraction.
  const changeHpa = Number((endSample.pressureHpa - startSample.pressureHpa).toFixed(1));
  if (Math.abs(changeHpa) < MIN_TREND_CHANGE_HPA) return "steady";
  return changeHpa > 0 ? "rising" : "falling";
}

/** Returns "30.01 inHg, falling". */
export function formatPressureTrend(
  pressureHpa: number | null,
  trend: PressureTrend | null,
  unit: PressureUnit,
): string {
  const pressureText = formatPressure(pressureHpa, unit);
  return pressureHpa === null || trend === null ? pressureText : `${pressureText}, ${trend}`;
}

import type { WeatherSnapshot } from "@/features/weather/WeatherSnapshot";
import type { Point } from "@/utils/compass";
import { DAY_MS, HOUR_MS } from "@/utils/durations";
import { getIntervalFraction } from "@/utils/timeInterval";

import { findPressureSample, listPressureSamples, type PressureSample } from "./pressure";

/** The vertical axis spans at least this much, so that steady pressure is drawn flat. */
const MIN_RANGE_HPA = 8;

type PressureChart = {
  /** SVG path data for the 24 hours before `nowPoint` and the 48 hours after it. */
  pastPath: string;
  futurePath: string;
  nowPoint: Point | null;
  minHpa: number;
  maxHpa: number;
};

/** Returns the chart's geometry inside a box of `size`, or null if no hour in its range has a pressure. */
export function buildPressureChart(
  snapshot: WeatherSnapshot,
  nowMs: number,
  size: { width: number; height: number },
): PressureChart | null {
  const interval = { startMs: nowMs - DAY_MS, endMs: nowMs + 2 * DAY_MS };
  const samples = listPressureSamples(snapshot, interval);
  if (samples.length === 0) return null;
  const pressuresHpa = samples.map(({ pressureHpa }) => pressureHpa);
  const minHpa = Math.min(...pressuresHpa);
  const maxHpa = Math.max(...pressuresHpa);
  const rangeHpa = Math.max(maxHpa - minHpa, MIN_RANGE_HPA);

  function getPoint({ timestampMs, pressureHpa }: PressureSample): Point {
    return {
      x: size.width * getIntervalFraction(interval, timestampMs),
      y: size.height * (0.5 - (pressureHpa - (minHpa + maxHpa) / 2) / rangeHpa),
    };
  }

  /** Leaves a gap at each hour that has no sample. */
  function buildPath(pathSamples: PressureSample[]): string {
    const commands = pathSamples.map((sample, index) => {
      const { x, y } = getPoint(sample);
      const isContiguous = pathSamples[index - 1]?.timestampMs === sample.timestampMs - HOUR_MS;
      return `${isContiguous ? "L" : "M"}${x.toFixed(1)} ${y.toFixed(1)}`;
    });
    return commands.join("");
  }

  const nowSample = findPressureSample(snapshot, nowMs);
  const splitMs = nowSample?.timestampMs ?? nowMs;
  return {
    pastPath: buildPath(samples.filter(({ timestampMs }) => timestampMs <= splitMs)),
    futurePath: buildPath(samples.filter(({ timestampMs }) => timestampMs >= splitMs)),
    nowPoint: nowSample === undefined ? null : getPoint(nowSample),
    minHpa,
    maxHpa,
  };
}

import { getIntervalFraction, type TimeInterval } from "@/utils/timeInterval";

import { createTideCurve } from "./createTideCurve";
import { predictTideExtremes } from "./predictTideExtremes";
import type { TideStation } from "./TideStation";

const SEGMENT_COUNT = 72;
/** A date with a smaller range does not fill the chart, so that a weak tide looks flat. */
const MIN_AXIS_RANGE_M = 0.3;

/** Both coordinates run from 0 to 1: `x` from the start of the date, and `y` from the bottom of the height axis. */
type ChartPoint = { x: number; y: number };
type Sample = { timeMs: number; heightM: number };

export function buildTideChart(
  station: TideStation,
  dateInterval: TimeInterval,
): { curvePoints: ChartPoint[]; extremePoints: ChartPoint[] } {
  const getLevel = createTideCurve(station, dateInterval);
  const segmentMs = (dateInterval.endMs - dateInterval.startMs) / SEGMENT_COUNT;
  const samples = Array.from({ length: SEGMENT_COUNT + 1 }, (_, index): Sample => {
    const timeMs = dateInterval.startMs + index * segmentMs;
    return { timeMs, heightM: getLevel(timeMs).heightM };
  });

  const heightsM = samples.map(({ heightM }) => heightM);
  const minHeightM = Math.min(...heightsM);
  const maxHeightM = Math.max(...heightsM);
  const axisRangeM = Math.max(maxHeightM - minHeightM, MIN_AXIS_RANGE_M);
  const axisBottomM = (minHeightM + maxHeightM - axisRangeM) / 2;
  const getChartPoint = ({ timeMs, heightM }: Sample): ChartPoint => ({
    x: getIntervalFraction(dateInterval, timeMs),
    y: (heightM - axisBottomM) / axisRangeM,
  });
  return {
    curvePoints: samples.map(getChartPoint),
    extremePoints: predictTideExtremes(station.id, dateInterval).map(getChartPoint),
  };
}

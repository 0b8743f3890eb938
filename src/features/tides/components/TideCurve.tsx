import { memo, type ReactElement, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { Circle, Path, Svg } from "react-native-svg";

import { buildTideChart } from "@/features/tides/buildTideChart";
import { findLocationTideStation, type TideLocation } from "@/features/tides/findLocationTideStation";
import { useTheme } from "@/theme/ThemeContext";
import type { TimeInterval } from "@/utils/timeInterval";

/** The path is stretched to the component's width. A value near that width keeps the stroke even. */
const PATH_WIDTH = 330;
const DOT_RADIUS = 3;
const TOP_INSET = 4;
const BOTTOM_INSET = 7;

type Props = { location: TideLocation; dateInterval: TimeInterval; height: number };

/** The tide of one date. It is decorative: `TideSummary` has the same facts as text. */
export const TideCurve = memo(function TideCurve({ location, dateInterval, height }: Props): ReactElement | null {
  const { colors } = useTheme();
  const station = findLocationTideStation(location);
  const { startMs, endMs } = dateInterval;
  const chart = useMemo(() => station && buildTideChart(station, { startMs, endMs }), [station, startMs, endMs]);
  if (chart === null) return null;

  const getTop = (y: number): number => TOP_INSET + (1 - y) * (height - TOP_INSET - BOTTOM_INSET);
  const vertices = chart.curvePoints.map(({ x, y }) => `${(x * PATH_WIDTH).toFixed(1)} ${getTop(y).toFixed(1)}`);
  const curvePath = `M${vertices.join("L")}`;

  return (
    <View aria-hidden style={{ height }}>
      <Svg width="100%" height={height} viewBox={`0 0 ${PATH_WIDTH} ${height}`} preserveAspectRatio="none">
        <Path d={`${curvePath}V${height}H0Z`} fill={colors.tide} fillOpacity={0.18} />
        <Path d={curvePath} fill="none" stroke={colors.tide} strokeWidth={2} strokeLinejoin="round" />
      </Svg>
      <Svg width="100%" height={height} style={StyleSheet.absoluteFill}>
        {chart.extremePoints.map(({ x, y }) => (
          <Circle key={x} cx={`${100 * x}%`} cy={getTop(y)} r={DOT_RADIUS} fill={colors.tide} />
        ))}
      </Svg>
    </View>
  );
});

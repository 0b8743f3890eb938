import { memo, type ReactElement, useId } from "react";
import { StyleSheet, View } from "react-native";
import { Defs, LinearGradient, Rect, Stop, Svg } from "react-native-svg";

import { getLightSpans, type LightSpan } from "@/features/solunar/getLightSpans";
import { listClippedPeriods } from "@/features/solunar/periods";
import type { LightLevel, Period, SolunarDay } from "@/features/solunar/SolunarDay";
import type { ColorName } from "@/theme/palettes";
import { useTheme } from "@/theme/ThemeContext";
import { MINUTE_MS } from "@/utils/durations";
import { getIntervalFraction, type TimeInterval } from "@/utils/timeInterval";
import { getDateInterval } from "@/utils/timeZone";

import { PERIOD_COLORS } from "./periodColors";

const LIGHT_COLORS: Record<LightLevel, ColorName> = { night: "night", twilight: "twilight", day: "daylight" };
const PERIOD_HEIGHT_RATIOS: Record<Period["kind"], number> = { major: 0.8, minor: 0.45 };
const MAX_BLEND_MS = 40 * MINUTE_MS;

/** Returns the first and last instant at which `span` has its pure colour. Outside them it blends into its neighbours. */
function getGradientStopTimesMs({ startMs, endMs }: LightSpan, dateInterval: TimeInterval): number[] {
  const blendMs = Math.min(MAX_BLEND_MS, (endMs - startMs) / 2);
  return [
    startMs === dateInterval.startMs ? startMs : startMs + blendMs,
    endMs === dateInterval.endMs ? endMs : endMs - blendMs,
  ];
}

type Props = { day: SolunarDay; timeZone: string; height: number };

/** The daylight and the periods of one date. It is decorative: the caller supplies the spoken summary. */
export const TimelineBar = memo(function TimelineBar({ day, timeZone, height }: Props): ReactElement {
  const { colors } = useTheme();
  const gradientId = useId();
  const dateInterval = getDateInterval(day.date, timeZone);
  const gradientStops = getLightSpans(day, dateInterval).flatMap((span) =>
    getGradientStopTimesMs(span, dateInterval).map((timestampMs) => ({
      offset: getIntervalFraction(dateInterval, timestampMs),
      stopColor: colors[LIGHT_COLORS[span.level]],
    })),
  );

  return (
    <View aria-hidden style={[styles.bar, { borderColor: colors.border, borderRadius: Math.min(height / 2, 10) }]}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={0}>
            {gradientStops.map((stop, index) => (
              <Stop key={index} {...stop} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill={`url(#${gradientId})`} />
        {listClippedPeriods(day, timeZone).map((period) => {
          const { startMs, endMs } = period;
          const startPercent = 100 * getIntervalFraction(dateInterval, startMs);
          const endPercent = 100 * getIntervalFraction(dateInterval, endMs);
          const periodHeight = height * PERIOD_HEIGHT_RATIOS[period.kind];
          return (
            <Rect
              key={period.trigger + period.peakMs}
              x={`${startPercent}%`}
              y={(height - periodHeight) / 2}
              width={`${endPercent - startPercent}%`}
              height={periodHeight}
              rx={Math.min(periodHeight / 3, 6)}
              fill={colors[PERIOD_COLORS[period.kind]]}
              stroke={colors.night}
              strokeWidth={0.75}
            />
          );
        })}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  bar: { borderWidth: 1, overflow: "hidden" },
});

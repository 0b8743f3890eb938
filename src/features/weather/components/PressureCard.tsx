import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Circle, G, Line, Path, Svg } from "react-native-svg";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { SectionLabel } from "@/components/SectionLabel";
import { useSetting } from "@/features/settings/hooks/useSettings";
import { buildPressureChart } from "@/features/weather/forecast/buildPressureChart";
import { formatPressureTrend, getPressureTrend } from "@/features/weather/forecast/pressure";
import type { WeatherSnapshot } from "@/features/weather/WeatherSnapshot";
import { useNowMs } from "@/hooks/useClock";
import { COMPACT_MAX_FONT_SCALE, SPACING } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";
import { addDays, type CalendarDate } from "@/utils/calendarDate";
import { formatDate } from "@/utils/formatDate";
import { formatPressure } from "@/utils/formatUnits";

const PLOT_HEIGHT = 52;
/** The space above and below the plot for the marker. */
const PLOT_MARGIN = 6;
const SVG_HEIGHT = PLOT_HEIGHT + 2 * PLOT_MARGIN;

type Props = { snapshot: WeatherSnapshot; pressureHpa: number | null; today: CalendarDate };

export function PressureCard({ snapshot, pressureHpa, today }: Props): ReactElement {
  const { colors } = useTheme();
  const nowMs = useNowMs();
  const unit = useSetting("pressureUnit");
  const [width, setWidth] = useState(0);
  const chart = buildPressureChart(snapshot, nowMs, { width, height: PLOT_HEIGHT });
  const rangeText = chart && `Low ${formatPressure(chart.minHpa, unit)} · High ${formatPressure(chart.maxHpa, unit)}`;
  const axisLabels = [
    { text: formatDate(addDays(today, -1), "weekday"), style: styles.firstLabel },
    { text: "Now", style: styles.innerLabel },
    { text: formatDate(addDays(today, 1), "weekday"), style: styles.innerLabel },
    { text: formatDate(addDays(today, 2), "weekday"), style: styles.lastLabel },
  ];

  return (
    <Card>
      <View style={styles.heading}>
        <SectionLabel>Pressure</SectionLabel>
        <AppText variant="bodyStrong">
          {formatPressureTrend(pressureHpa, getPressureTrend(snapshot, nowMs), unit)}
        </AppText>
      </View>
      {chart !== null && (
        <View
          accessible
          role="img"
          aria-label={`Pressure from 24 hours ago to 48 hours ahead. ${rangeText}`}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={styles.chart}
        >
          <Svg width="100%" height={SVG_HEIGHT}>
            {[1, 2].map((dayIndex) => (
              <Line
                key={dayIndex}
                x1={(dayIndex * width) / 3}
                x2={(dayIndex * width) / 3}
                y2={SVG_HEIGHT}
                stroke={colors.border}
              />
            ))}
            <G transform={`translate(0 ${PLOT_MARGIN})`} fill="none" strokeLinejoin="round">
              <Path d={chart.pastPath} stroke={colors.textSecondary} strokeWidth={1.5} />
              <Path d={chart.futurePath} stroke={colors.accent} strokeWidth={2.5} />
              {chart.nowPoint !== null && (
                <Circle cx={chart.nowPoint.x} cy={chart.nowPoint.y} r={4.5} fill={colors.textHighlight} />
              )}
            </G>
          </Svg>
          <View style={styles.axis}>
            {axisLabels.map(({ text, style }) => (
              <AppText
                key={text}
                variant="footnote"
                color="textSecondary"
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
                style={style}
              >
                {text}
              </AppText>
            ))}
          </View>
          <AppText variant="footnote" color="textSecondary">
            {rangeText}
          </AppText>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
  },
  chart: { gap: SPACING.xs },
  axis: { flexDirection: "row", marginBottom: SPACING.xs },
  firstLabel: { flex: 1 },
  innerLabel: { flex: 2, textAlign: "center" },
  lastLabel: { flex: 1, textAlign: "right" },
});

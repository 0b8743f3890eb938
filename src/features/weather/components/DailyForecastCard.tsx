import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { WrappingColumn } from "@/components/WrappingColumn";
import { useUnits } from "@/features/settings/hooks/useUnits";
import { describeWeatherCode } from "@/features/weather/forecast/describeWeatherCode";
import { listDailyRows } from "@/features/weather/forecast/forecastRows";
import { formatDailyWind } from "@/features/weather/forecast/wind";
import type { DailyRow, WeatherSnapshot } from "@/features/weather/WeatherSnapshot";
import { MIN_TOUCH_SIZE, SPACING } from "@/theme/metrics";
import { useTheme } from "@/theme/ThemeContext";
import type { CalendarDate } from "@/utils/calendarDate";
import { formatDate } from "@/utils/formatDate";
import { formatPercent, formatTemperature } from "@/utils/formatUnits";

import { PrecipitationChance } from "./PrecipitationChance";
import { TemperatureRangeBar, type TemperatureScale } from "./TemperatureRangeBar";
import { WeatherIcon } from "./WeatherIcon";

type RowProps = { row: DailyRow; isToday: boolean; isSelected: boolean; scale: TemperatureScale; onPress(): void };

function DailyForecastRow({ row, isToday, isSelected, scale, onPress }: RowProps): ReactElement {
  const { colors } = useTheme();
  const { tempUnit, windUnit } = useUnits();
  const { label } = describeWeatherCode(row.code);
  const minText = formatTemperature(row.minC, tempUnit);
  const maxText = formatTemperature(row.maxC, tempUnit);
  const windText = formatDailyWind(row, windUnit);
  const spokenParts = [
    label,
    `low ${minText}`,
    `high ${maxText}`,
    `precipitation ${formatPercent(row.precipProb)}`,
    `wind ${windText}`,
  ];

  return (
    <Touchable
      aria-selected={isSelected}
      accessibilityHint="Shows this day’s hours"
      onPress={onPress}
      aria-label={`${isToday ? "Today" : formatDate(row.date, "longWeekday")}: ${spokenParts.join(", ")}`}
      style={[styles.row, { borderColor: colors.border }]}
    >
      <View style={styles.wrappingLine}>
        <WeatherIcon code={row.code} size={22} />
        <AppText variant="bodyStrong" color={isSelected ? "accent" : "textPrimary"} style={styles.date}>
          {isToday ? "Today" : formatDate(row.date, "weekdayDay")}
        </AppText>
        <WrappingColumn minWidth={120}>
          <View style={styles.line}>
            <AppText color="textSecondary" style={styles.temperature}>
              {minText}
            </AppText>
            <TemperatureRangeBar minC={row.minC} maxC={row.maxC} scale={scale} />
            <AppText variant="bodyStrong" style={styles.temperature}>
              {maxText}
            </AppText>
            <Icon name="chevron-forward" size={16} />
          </View>
        </WrappingColumn>
      </View>
      <View style={styles.wrappingLine}>
        <AppText variant="footnote" color="textSecondary">
          {label}
        </AppText>
        <PrecipitationChance percent={row.precipProb} />
        <AppText variant="footnote" color="wind" style={styles.wind}>
          {windText}
        </AppText>
      </View>
    </Touchable>
  );
}

type Props = {
  snapshot: WeatherSnapshot;
  today: CalendarDate;
  selectedDate: CalendarDate;
  onSelectDate(date: CalendarDate): void;
};

export function DailyForecastCard({ snapshot, today, selectedDate, onSelectDate }: Props): ReactElement | null {
  const rows = listDailyRows(snapshot, today);
  if (rows.length === 0) return null;
  const temperaturesC = rows.flatMap(({ minC, maxC }) => [minC, maxC]).filter((tempC) => tempC !== null);
  const scale = { minC: Math.min(...temperaturesC), maxC: Math.max(...temperaturesC) };
  return (
    <Card title={`${rows.length}-day forecast`}>
      {rows.map((row) => (
        <DailyForecastRow
          key={row.date}
          row={row}
          isToday={row.date === today}
          isSelected={row.date === selectedDate}
          scale={scale}
          onPress={() => onSelectDate(row.date)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, borderTopWidth: StyleSheet.hairlineWidth, paddingTop: SPACING.sm, gap: 2 },
  line: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  wrappingLine: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: SPACING.sm },
  date: { minWidth: 68 },
  temperature: { minWidth: 34, textAlign: "right" },
  wind: { flexGrow: 1, textAlign: "right" },
});

import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Icon } from "@/components/Icon";
import type { Location } from "@/features/locations/Location";
import { describeWeekRow, formatForecast, formatSpokenSummary } from "@/features/planning/dayDescriptions";
import { useTimeFormat } from "@/features/settings/hooks/useSettings";
import { useUnits } from "@/features/settings/hooks/useUnits";
import { ActivityIndexStars } from "@/features/solunar/components/ActivityIndexStars";
import { MoonIcon } from "@/features/solunar/components/MoonIcon";
import { PERIOD_COLORS } from "@/features/solunar/components/periodColors";
import { PERIOD_KIND_LABELS } from "@/features/solunar/labels";
import type { SolunarDay } from "@/features/solunar/SolunarDay";
import { WeatherIcon } from "@/features/weather/components/WeatherIcon";
import { describeWeatherCode } from "@/features/weather/forecast/describeWeatherCode";
import type { DailyRow } from "@/features/weather/WeatherSnapshot";
import { SPACING } from "@/theme/metrics";
import type { CalendarDate } from "@/utils/calendarDate";

import { DayCard } from "./DayCard";

const PERIOD_KINDS = ["major", "minor"] as const;

type Props = {
  location: Location;
  day: SolunarDay;
  forecast: DailyRow | null;
  isHighlighted: boolean;
  onSelectDate(date: CalendarDate): void;
};

export const WeekRow = memo(function WeekRow(props: Props): ReactElement {
  const { location, day, forecast, isHighlighted, onSelectDate } = props;
  const units = useUnits();
  const { dateText, sunText, clockChangeText, periodTexts } = describeWeekRow(day, useTimeFormat(location.timeZone));
  const spokenPeriods = PERIOD_KINDS.map((kind) => `${PERIOD_KIND_LABELS[kind]}: ${periodTexts[kind].join(", ")}`);
  const forecastText = forecast && formatForecast(forecast, units);
  const spokenForecast = forecast === null ? [] : [describeWeatherCode(forecast.code).label, forecastText];
  return (
    <DayCard
      day={day}
      timeZone={location.timeZone}
      spokenLabel={[formatSpokenSummary(day), ...spokenPeriods, `Daylight: ${sunText}`, ...spokenForecast]
        .concat(clockChangeText ?? [])
        .join(". ")}
      isHighlighted={isHighlighted}
      onSelectDate={onSelectDate}
      heading={
        <>
          <MoonIcon size={20} illumination={day.illumination} isWaxing={day.isWaxing} lat={location.lat} />
          <AppText variant="value" style={styles.date}>
            {dateText}
          </AppText>
          <ActivityIndexStars activityIndex={day.index} starSize={15} />
        </>
      }
      accessory={
        <>
          <Icon name="sunny-outline" size={15} />
          <AppText variant="caption" color="textSecondary" style={styles.wrappingText}>
            {sunText}
          </AppText>
        </>
      }
    >
      <View>
        {PERIOD_KINDS.map((kind) => (
          <View key={kind} style={styles.periodRow}>
            <AppText variant="captionStrong" color={PERIOD_COLORS[kind]} style={styles.periodLabel}>
              {PERIOD_KIND_LABELS[kind]}
            </AppText>
            <View style={styles.periodTimes}>
              {periodTexts[kind].map((text, periodIndex) => (
                <AppText key={periodIndex} variant="caption">
                  {text}
                </AppText>
              ))}
            </View>
          </View>
        ))}
      </View>
      {clockChangeText !== null && (
        <AppText variant="captionStrong" color="textHighlight">
          {clockChangeText}
        </AppText>
      )}
      {forecast !== null && (
        <View style={styles.forecast}>
          <WeatherIcon code={forecast.code} size={18} />
          <AppText variant="caption" color="textSecondary" style={styles.wrappingText}>
            {forecastText}
          </AppText>
        </View>
      )}
    </DayCard>
  );
});

const styles = StyleSheet.create({
  forecast: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  date: { minWidth: 62 },
  periodRow: { flexDirection: "row", gap: SPACING.sm },
  periodLabel: { minWidth: 38 },
  periodTimes: { flex: 1, flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.md },
  wrappingText: { flexShrink: 1 },
});
